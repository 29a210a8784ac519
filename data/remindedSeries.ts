import type { Sql } from '@/domain/ports/database';
import type { RemindedSeries } from '@/domain/reminders/alarm';
import type { Timeline } from '@/domain/series/series';
import { earlier, UNDATED } from '@/domain/series/slot';
import { addDays } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { selectTimelines } from './readTimelines';
import type { Reach } from './readTimelines';
import { TIMING_COLUMNS } from './series';
import { defineTable } from './table';

const REMINDED = defineTable<RemindedSeries>('series', {
  ...TIMING_COLUMNS,
  title: 'plain',
  keepRemindingMin: 'plain',
  alertStyle: 'plain',
  updatedAt: 'plain',
});

const SERIES_PER_READ = 1000;
/** `ringFrom` can be a day early, and travel can move a ring by up to two more. */
const SLACK_DAYS = 3;

/** Every series that can ring or have rung within `reach`, but of single tasks only about the next `count`. */
export async function readRemindedSeries(
  sql: Sql,
  { count, ...reach }: Reach & { since: LocalDate; count: number },
): Promise<Timeline<RemindedSeries>[]> {
  const { today, names } = reach;
  const [last] = await sql.all<{ ringFrom: LocalDate }>(
    'SELECT ringFrom FROM series WHERE ringFrom > ? AND isSingle = 1 ORDER BY ringFrom LIMIT 1 OFFSET ?',
    [addDays(today, SLACK_DAYS), count],
  );
  const lastDay = last ? addDays(last.ringFrom, SLACK_DAYS) : UNDATED;
  const since = earlier(reach.since, addDays(today, -SLACK_DAYS));
  const timelines: Timeline<RemindedSeries>[] = [];
  for (;;) {
    const clauses = `INDEXED BY series_by_ring WHERE ringFrom IS NOT NULL
      AND (ringFrom <= ? OR isSingle = 0) AND coalesce(openUntil >= ?, TRUE)
      ORDER BY ringFrom LIMIT ${SERIES_PER_READ} OFFSET ?`;
    const page = await selectTimelines(
      sql,
      REMINDED,
      [clauses, [lastDay, since, timelines.length]],
      {
        today,
        since,
        names,
      },
    );
    timelines.push(...page);
    if (page.length < SERIES_PER_READ) return timelines;
  }
}

export const hasReminders = async (sql: Sql): Promise<boolean> =>
  (await sql.all('SELECT 1 FROM series WHERE ringFrom IS NOT NULL LIMIT 1')).length > 0;
