import type { Note, NoteSummary, NoteWithText } from '@/domain/notes/note';
import type { Sql, SqlValue } from '@/domain/ports/database';
import { searchTextOf } from '@/domain/searchText';
import { stepThrough } from '@/domain/steps';
import type { Progress } from '@/domain/steps';
import { upsertRows } from './rows';

const EXCERPT_LENGTH = 200;
const COLUMNS = [
  'id',
  'title',
  'typeface',
  'pinned',
  'createdAt',
  'updatedAt',
  'deletedAt',
] as const;

async function select<Shape extends Note | NoteSummary>(
  sql: Sql,
  column: 'contentJson' | 'excerpt',
  clauses: string,
  params: SqlValue[],
): Promise<Shape[]> {
  const rows = await sql.all<Shape>(
    `SELECT ${COLUMNS.join()}, ${column} FROM notes ${clauses}`,
    params,
  );
  return rows.map((row) => ({ ...row, pinned: Boolean(row.pinned) }));
}

/** `clauses` is what follows `FROM notes`. */
export const selectNotes = (sql: Sql, clauses: string, params: SqlValue[] = []): Promise<Note[]> =>
  select(sql, 'contentJson', clauses, params);

export const selectNoteSummaries = (
  sql: Sql,
  clauses: string,
  params: SqlValue[] = [],
): Promise<NoteSummary[]> => select(sql, 'excerpt', clauses, params);

/** Pinned notes first, then the most recently changed. */
export const listNotes = (sql: Sql, limit: number): Promise<NoteSummary[]> =>
  selectNoteSummaries(sql, 'WHERE deletedAt IS NULL ORDER BY pinned DESC, updatedAt DESC LIMIT ?', [
    limit,
  ]);

export const findNote = async (sql: Sql, id: string): Promise<Note | undefined> =>
  (await selectNotes(sql, 'WHERE id = ?', [id]))[0];

/** Leaves the content unread, so it also works on a note that the editor cannot load. */
export async function setBinned(
  sql: Sql,
  { id, deletedAt, updatedAt }: Pick<Note, 'id' | 'deletedAt' | 'updatedAt'>,
): Promise<void> {
  await sql.run('UPDATE notes SET deletedAt = ?, updatedAt = ? WHERE id = ?', [
    deletedAt,
    updatedAt,
    id,
  ]);
}

export async function putNotes(
  sql: Sql,
  notes: NoteWithText[],
  progress?: Progress,
): Promise<void> {
  const rows = [];
  for (const note of notes) {
    rows.push({
      ...note,
      pinned: Number(note.pinned),
      excerpt: note.text.trimStart().slice(0, EXCERPT_LENGTH),
      searchText: await stepThrough(searchTextOf(note.title, note.text), progress),
    });
  }
  await upsertRows(sql, 'notes', [...COLUMNS, 'excerpt', 'searchText', 'contentJson'], rows);
}
