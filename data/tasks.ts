import type { Sql, SqlValue } from '@/domain/ports/database';
import { listedOccurrences } from '@/domain/series/listing';
import { countMissed, lapsedBefore } from '@/domain/series/missedCount';
import { findOccurrence, storedOccurrences } from '@/domain/series/occurrences';
import type { Occurrence } from '@/domain/series/occurrences';
import type { Timeline, Timing } from '@/domain/series/series';
import { UNDATED } from '@/domain/series/slot';
import type { OccurrenceName } from '@/domain/series/slot';
import type { Task } from '@/domain/tasks/task';
import { taskOf } from '@/domain/tasks/taskOf';
import type { ShownSeries } from '@/domain/tasks/taskOf';
import type { Moment } from '@/domain/time/moment';
import { timelinesById } from './readTimelines';
import { selectStored, seriesWithIds, SHOWN } from './series';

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

/** Leaves out those that are gone or in the Bin. */
export async function occurrencesNamed<Name extends OccurrenceName>(
  sql: Sql,
  names: Name[],
  now: Moment,
): Promise<{ name: Name; series: ShownSeries; occurrence: Occurrence }[]> {
  if (names.length === 0) return [];
  const ids = names.map(({ seriesId }) => seriesId);
  const byId = await timelinesById(sql, SHOWN, ids, { today: now.date, names });
  return names.flatMap((name) => {
    const timeline = byId.get(name.seriesId);
    const occurrence = timeline && findOccurrence(timeline, name.slot, now);
    return occurrence ? [{ name, series: timeline.series, occurrence }] : [];
  });
}

export const tasksNamed = async (sql: Sql, names: OccurrenceName[], now: Moment): Promise<Task[]> =>
  (await occurrencesNamed(sql, names, now)).map((found) => taskOf(found.series, found.occurrence));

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
