import type { ColorCount, Recurring } from '@/domain/calendar/days';
import type { DateRange } from '@/domain/calendar/period';
import type { NoteSummary } from '@/domain/notes/note';
import type { Sql } from '@/domain/ports/database';
import type { Timeline } from '@/domain/series/series';
import { endOfDay } from '@/domain/series/slot';
import type { TaskColor } from '@/domain/tasks/task';
import type { ShownSeries } from '@/domain/tasks/taskOf';
import { addDays } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { epochMsAt, toInstant } from '@/domain/time/moment';
import { selectNoteSummaries } from './notes';
import { addStored } from './readTimelines';
import { DONE, OPEN_SINGLE, RUNNING, selectSeries, selectStored, SHOWN } from './series';

/**
 * Single tasks and stored occurrences that are open or done. Colours with open ones come first, since
 * a full cell cannot show them all.
 */
export const countDueByColor = (sql: Sql, { from, to }: DateRange): Promise<ColorCount[]> =>
  sql.all(
    `SELECT date, colorRank, count(*) AS count FROM (
       SELECT substr(openFrom, 1, 10) AS date, substr(openFrom, 12) AS time, colorRank, 1 AS isOpen
         FROM series WHERE ${OPEN_SINGLE} AND openFrom BETWEEN ? AND ?
       UNION ALL SELECT dueDate, dueTime, colorRank, status = 'open' FROM occurrences
         WHERE dueDate BETWEEN ? AND ? AND (${DONE} OR status = 'open' AND EXISTS (
           SELECT 1 FROM series WHERE id = seriesId AND isSingle = 0 AND deletedAt IS NULL)))
     GROUP BY date, colorRank ORDER BY max(isOpen) DESC, min(time)`,
    [from, endOfDay(to), from, to],
  );

/** The repeats whose rules may give something in a range. */
export async function recurringIn(sql: Sql, { from, to }: DateRange): Promise<Recurring[]> {
  const rows = await sql.all<{ id: string; color: TaskColor; phases: string; slots: string }>(
    `SELECT id, color, phases, (
       SELECT json_group_array(slot) FROM occurrences
       WHERE seriesId = series.id AND slot BETWEEN ? AND ? AND status <> 'dropped') AS slots
     FROM series WHERE ${RUNNING} AND openFrom < ?`,
    [from, endOfDay(to), from, endOfDay(to)],
  );
  return rows.map(({ id, color, phases, slots }) => ({
    id,
    color,
    phases: JSON.parse(phases),
    storedSlots: JSON.parse(slots),
  }));
}

/** Every series with something due on a day, given those whose rules fall on it. Good for that day only. */
export async function timelinesOn(
  sql: Sql,
  date: LocalDate,
  recurringIds: string[],
): Promise<Timeline<ShownSeries>[]> {
  const day = [date, endOfDay(date)];
  const stored = await selectStored(
    sql,
    `occurrences WHERE dueDate = ? OR (slot BETWEEN ? AND ? AND seriesId IN (
       SELECT value FROM json_each(?) UNION ALL SELECT seriesId FROM occurrences WHERE dueDate = ?))`,
    [date, ...day, JSON.stringify(recurringIds), date],
  );
  const found = await selectSeries(
    sql,
    SHOWN,
    `WHERE id IN (SELECT value FROM json_each(?)
       UNION ALL SELECT id FROM series WHERE ${OPEN_SINGLE} AND openFrom BETWEEN ? AND ?)`,
    [JSON.stringify([...recurringIds, ...stored.map(({ seriesId }) => seriesId)]), ...day],
  );
  return addStored(
    found.map((series) => ({ series, stored: [], from: date })),
    stored,
  );
}

export function notesCreatedOn(sql: Sql, date: LocalDate, zone: string): Promise<NoteSummary[]> {
  const midnights = [date, addDays(date, 1)].map((day) =>
    toInstant(epochMsAt(`${day}T00:00`, zone)),
  );
  return selectNoteSummaries(
    sql,
    'WHERE deletedAt IS NULL AND createdAt >= ? AND createdAt < ? ORDER BY createdAt',
    midnights,
  );
}
