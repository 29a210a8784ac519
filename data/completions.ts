import type { Sql } from '@/domain/ports/database';
import type { Timing } from '@/domain/series/series';
import { BEGINNING } from '@/domain/series/slot';
import type { DayTally } from '@/domain/statistics/statistics';
import type { Moment } from '@/domain/time/moment';
import { selectTimelines } from './readTimelines';
import { DONE, RUNNING, TIMING_COLUMNS } from './series';
import { defineTable } from './table';
import { missedCounts } from './tasks';

const TIMING = defineTable<Timing>('series', TIMING_COLUMNS);

export const COMPLETED = `FROM occurrences INDEXED BY occurrences_by_completion WHERE ${DONE}`;

export const tallyCompletions = (sql: Sql): Promise<DayTally[]> =>
  sql.all(
    `SELECT completedOn AS date, count(*) AS count, count(dueDate) AS withDueDate,
       count(*) FILTER (WHERE completedOn <= dueDate) AS onTime
     ${COMPLETED} AND completedOn IS NOT NULL GROUP BY completedOn`,
  );

export async function countAllMissed(sql: Sql, now: Moment): Promise<number> {
  const timelines = await selectTimelines(sql, TIMING, [`WHERE ${RUNNING}`, [BEGINNING]], {
    today: now.date,
  });
  return [...(await missedCounts(sql, timelines, now)).values()].reduce(
    (sum, count) => sum + count,
    0,
  );
}
