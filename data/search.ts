import type { Note, NoteSummary } from '@/domain/notes/note';
import type { Sql } from '@/domain/ports/database';
import type { Task } from '@/domain/tasks/task';
import { selectNotes, selectNoteSummaries } from './notes';
import { LIST } from './rows';
import { selectTasks } from './tasks';

/** GLOB skips ahead several times faster than `instr`. Its own wildcards are made text. */
const patternsOf = (words: string[]): string[] =>
  words.map((word) => `*${word.replace(/[*?[]/g, '[$&]')}*`);

const holdsAll = (words: string[]): string =>
  ['deletedAt IS NULL', ...words.map(() => 'searchText GLOB ?')].join(' AND ');

/** Open tasks first, then the most recently changed. */
export function findTasks(sql: Sql, words: string[], limit: number): Promise<Task[]> {
  const order = 'ORDER BY status DESC, updatedAt DESC, manualOrder';
  // Reading the table straight through beats any index, since each row's text must be seen.
  const found = `SELECT rowid FROM tasks NOT INDEXED WHERE ${holdsAll(words)} ${order} LIMIT ?`;
  return selectTasks(sql, `WHERE rowid IN (${found}) ${order}`, [...patternsOf(words), limit]);
}

export type FoundNote = NoteSummary & Pick<Note, 'contentJson'>;

/** Pinned notes first, then the most recently changed. */
export async function findNotes(sql: Sql, words: string[], limit: number): Promise<FoundNote[]> {
  const summaries = await selectNoteSummaries(
    sql,
    `WHERE ${holdsAll(words)} ORDER BY pinned DESC, updatedAt DESC LIMIT ?`,
    [...patternsOf(words), limit],
  );
  const ids = JSON.stringify(summaries.map(({ id }) => id));
  const notes = await selectNotes(sql, `WHERE id IN ${LIST}`, [ids]);
  const contents = new Map(notes.map(({ id, contentJson }) => [id, contentJson]));
  return summaries.map((note) => ({ ...note, contentJson: contents.get(note.id) ?? '' }));
}
