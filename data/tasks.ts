import type { Sql, SqlValue } from '@/domain/ports/database';
import { listedOccurrences } from '@/domain/series/listing';
import { countMissed, lapsedBefore } from '@/domain/series/missedCount';
import { storedOccurrences } from '@/domain/series/occurrences';
import type { Timeline, Timing } from '@/domain/series/series';
import { UNDATED } from '@/domain/series/slot';
import type { Task } from '@/domain/tasks/task';
import { taskOf } from '@/domain/tasks/taskOf';
import type { ShownSeries } from '@/domain/tasks/taskOf';
import type { Moment } from '@/domain/time/moment';
import { selectStored, seriesWithIds } from './series';

export const listedTasks = (timelines: Timeline<ShownSeries>[], now: Moment): Task[] =>
  timelines.flatMap((timeline) =>
    listedOccurrences(timeline, now).map((occurrence) => taskOf(timeline.series, occurrence)),
  );

/** Stored occurrences as tasks. `source` is what follows `FROM`. */
export async function selectStoredTasks(
  sql: Sql,
  source: string,
  params: SqlValue[],
  now: Moment,
): Promise<Task[]> {
  const stored = await selectStored(sql, source, params);
  if (stored.length === 0) return [];
  const found = await seriesWithIds(
    sql,
    stored.map(({ seriesId }) => seriesId),
  );
  const byId = new Map(found.map((series) => [series.id, series]));
  return stored.flatMap((record) => {
    const series = byId.get(record.seriesId)!;
    const shown = storedOccurrences({ series, stored: [record], from: UNDATED }, now);
    return shown.map((occurrence) => taskOf(series, occurrence));
  });
}

/** How many occurrences of each series are missed, by its id. */
export async function missedCounts(
  sql: Sql,
  timelines: Timeline<Timing>[],
  now: Moment,
): Promise<Map<string, number>> {
  if (timelines.length === 0) return new Map();
  const bounds = timelines.map(({ series }) => [series.id, lapsedBefore(series, now)] as const);
  const rows = await sql.all<{ answered: number }>(
    `SELECT (SELECT count(*) FROM occurrences INDEXED BY occurrences_answering
       WHERE answersForSlot = 1 AND seriesId = value ->> 0 AND slot < value ->> 1) AS answered
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(bounds)],
  );
  return new Map(
    bounds.map(([id, before], index) => [
      id,
      countMissed(timelines[index]!, before, rows[index]!.answered, now),
    ]),
  );
}
