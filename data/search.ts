import type { Note, NoteSummary } from '@/domain/notes/note';
import type { Sql } from '@/domain/ports/database';
import { openOccurrences } from '@/domain/series/listing';
import type { Timeline } from '@/domain/series/series';
import type { Task } from '@/domain/tasks/task';
import { taskOf } from '@/domain/tasks/taskOf';
import type { ShownSeries } from '@/domain/tasks/taskOf';
import type { Moment } from '@/domain/time/moment';
import { selectNotes, selectNoteSummaries } from './notes';
import { selectTimelines } from './readTimelines';
import { LIST } from './rows';
import { DONE, OPEN_SINGLE, RUNNING, SHOWN, SKIPPED_SINGLE } from './series';
import { listedTasks, selectStoredTasks } from './tasks';

/** GLOB skips ahead several times faster than `instr`. Its own wildcards are made text. */
const patternsOf = (words: string[]): string[] =>
  words.map((word) => `*${word.replace(/[*?[]/g, '[$&]')}*`);

const holdsAll = (table: string, words: string[]): string =>
  words.map(() => `${table}.searchText GLOB ?`).join(' AND ');

/** Those of the list's rows that show the series' text, or else the first that does. */
function openTasksOf(timeline: Timeline<ShownSeries>, now: Moment): Task[] {
  const listed = listedTasks([timeline], now).filter((task) => !task.hasOwnContent);
  if (listed.length > 0) return listed;
  for (const occurrence of openOccurrences(timeline, now)) {
    if (!occurrence.stored?.own) return [taskOf(timeline.series, occurrence)];
  }
  return [];
}

/** Open tasks first, then the most recently changed. */
export async function findTasks(
  sql: Sql,
  words: string[],
  limit: number,
  now: Moment,
): Promise<Task[]> {
  const patterns = patternsOf(words);
  const running = await selectTimelines(
    sql,
    SHOWN,
    [
      `INDEXED BY open_by_order WHERE openFrom IS NOT NULL AND (${OPEN_SINGLE} OR ${RUNNING})
       AND ${holdsAll('series', words)} ORDER BY updatedAt DESC, manualOrder LIMIT ?`,
      [now.date, ...patterns, limit],
    ],
    { today: now.date },
  );
  const open = running.flatMap((timeline) => openTasksOf(timeline, now));
  if (open.length >= limit) return open;
  // Reading the tables straight through beats any index, since each row's text must be seen.
  const rest = await selectStoredTasks(
    sql,
    `occurrences WHERE rowid IN (SELECT id FROM (
       SELECT occurrences.rowid AS id, occurrences.updatedAt FROM series NOT INDEXED
         CROSS JOIN occurrences ON seriesId = series.id
         WHERE isSingle = 1 AND ${holdsAll('series', words)} AND own IS NULL
           AND (${DONE} OR ${SKIPPED_SINGLE})
       UNION ALL SELECT occurrences.rowid, occurrences.updatedAt FROM occurrences NOT INDEXED
         CROSS JOIN series ON seriesId = series.id
         WHERE ${holdsAll('occurrences', words)} AND occurrences.deletedAt IS NULL
           AND (status = 'done' OR series.deletedAt IS NULL)
       ORDER BY 2 DESC, 1 LIMIT ?))
     ORDER BY updatedAt DESC, rowid`,
    [...patterns, ...patterns, limit - open.length],
    now,
  );
  return [...open, ...rest];
}

export type FoundNote = NoteSummary & Pick<Note, 'contentJson'>;

/** Pinned notes first, then the most recently changed. */
export async function findNotes(sql: Sql, words: string[], limit: number): Promise<FoundNote[]> {
  const summaries = await selectNoteSummaries(
    sql,
    `WHERE deletedAt IS NULL AND ${holdsAll('notes', words)}
     ORDER BY pinned DESC, updatedAt DESC LIMIT ?`,
    [...patternsOf(words), limit],
  );
  const ids = JSON.stringify(summaries.map(({ id }) => id));
  const notes = await selectNotes(sql, `WHERE id IN ${LIST}`, [ids]);
  const contents = new Map(notes.map(({ id, contentJson }) => [id, contentJson]));
  return summaries.map((note) => ({ ...note, contentJson: contents.get(note.id) ?? '' }));
}
