import type { Sql, SqlValue } from '@/domain/ports/database';
import { firstLiveDay } from '@/domain/series/listing';
import type { StoredOccurrence, Timeline, Timing } from '@/domain/series/series';
import { BEGINNING, dateOf, earlier, nameIn, UNDATED } from '@/domain/series/slot';
import type { OccurrenceName, Slot } from '@/domain/series/slot';
import type { LocalDate } from '@/domain/time/localDate';
import { LIST } from './rows';
import { selectStored, SERIES } from './series';
import type { Row, Table } from './table';

/** How much of a series' past is needed, besides whatever can be open on `today`. */
export interface Reach {
  today: LocalDate;
  /** Every stored occurrence from this day on. */
  since?: LocalDate;
  /** The same for particular series, by id. */
  sinceOf?: Map<string, LocalDate>;
  /** The stored occurrences of these slots' days. */
  names?: OccurrenceName[];
}

/** Slots from a day on, what is open or renamed, and named days. */
const WITHIN_REACH = `occurrences WHERE rowid IN (
  WITH firstDays AS MATERIALIZED (SELECT key, value FROM json_each(?))
  SELECT recent.rowid FROM firstDays CROSS JOIN occurrences AS recent
    ON seriesId = key AND slot >= value
  UNION ALL SELECT lasting.rowid FROM firstDays
    CROSS JOIN occurrences AS lasting INDEXED BY occurrences_lasting
    WHERE seriesId = key AND (status = 'open' OR formerSlots <> '[]')
  UNION ALL SELECT named.rowid FROM json_each(?) CROSS JOIN occurrences AS named
    ON seriesId = value ->> 0 AND slot BETWEEN value ->> 1 AND (value ->> 1) || '~')`;

export function addStored<Fields extends Timing>(
  timelines: Timeline<Fields>[],
  stored: StoredOccurrence[],
): Timeline<Fields>[] {
  if (stored.length === 0) return timelines;
  const byId = new Map(timelines.map((timeline) => [timeline.series.id, timeline]));
  for (const record of stored) byId.get(record.seriesId)?.stored.push(record);
  return timelines;
}

/** `clauses` is what follows `FROM series`. Two queries, so `sql` must hold the database still. */
export async function selectTimelines<Fields extends Timing>(
  sql: Sql,
  table: Table<Fields>,
  [clauses, params]: [string, SqlValue[]],
  { today, since = UNDATED, sinceOf, names = [] }: Reach,
): Promise<Timeline<Fields>[]> {
  const rows = await sql.all<Row>(
    `SELECT ${table.columns}, openFrom FROM series ${clauses}`,
    params,
  );
  if (rows.length === 0) return [];
  const firstDays: Record<string, LocalDate> = {};
  const timelines = rows.map((row): Timeline<Fields> => {
    const openFrom = (row.openFrom as Slot | null) ?? BEGINNING;
    delete row.openFrom;
    const series = table.fromRow(row);
    const from = earlier(firstLiveDay(series, openFrom, today), sinceOf?.get(series.id) ?? since);
    firstDays[series.id] = from;
    return { series, stored: [], from };
  });
  const days = JSON.stringify(firstDays);
  const named = JSON.stringify(names.map(({ seriesId, slot }) => [seriesId, dateOf(slot)]));
  return addStored(timelines, await selectStored(sql, WITHIN_REACH, [days, named]));
}

export const findTimeline = async (
  sql: Sql,
  id: string,
  reach: Reach,
): Promise<Timeline | undefined> =>
  (await selectTimelines(sql, SERIES, ['WHERE id = ?', [id]], reach))[0];

export async function timelinesById<Fields extends Timing>(
  sql: Sql,
  table: Table<Fields>,
  ids: Iterable<string>,
  reach: Reach,
): Promise<Map<string, Timeline<Fields>>> {
  const list = JSON.stringify([...new Set(ids)]);
  const timelines = await selectTimelines(sql, table, [`WHERE id IN ${LIST}`, [list]], reach);
  return new Map(timelines.map((timeline) => [timeline.series.id, timeline]));
}

/** The series that a task's or an alarm's id names, with what is stored for that slot. */
export async function timelineNamedBy(
  sql: Sql,
  id: string,
  reach: Omit<Reach, 'names'>,
): Promise<{ timeline: Timeline; slot: Slot } | null> {
  const name = nameIn(id);
  const timeline = name && (await findTimeline(sql, name.seriesId, { ...reach, names: [name] }));
  return timeline ? { timeline, slot: name.slot } : null;
}
