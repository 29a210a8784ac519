import type { ColorCount } from '@/domain/calendar/days';
import type { DateRange } from '@/domain/calendar/period';
import type { NoteSummary } from '@/domain/notes/note';
import type { Sql } from '@/domain/ports/database';
import type { Task } from '@/domain/tasks/task';
import { addDays } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { epochMsAt, toInstant } from '@/domain/time/moment';
import { selectNoteSummaries } from './notes';
import { ACTIVE, selectTasks } from './tasks';

/** Colours with open tasks come first, since a full cell cannot show them all. */
export const countDueByColor = (sql: Sql, { from, to }: DateRange): Promise<ColorCount[]> =>
  sql.all(
    `SELECT dueDate AS date, color, count(*) AS count FROM tasks
     WHERE deletedAt IS NULL AND dueDate BETWEEN ? AND ?
     GROUP BY dueDate, color ORDER BY max(status = 'open') DESC, min(dueTime)`,
    [from, to],
  );

/** The open repeats that can fall again by `date`. */
export const tasksRepeatingBy = (sql: Sql, date: LocalDate): Promise<Task[]> =>
  selectTasks(sql, `WHERE ${ACTIVE} AND repeat IS NOT NULL AND occurrenceDate < ?`, [date]);

export const tasksDueOn = (sql: Sql, date: LocalDate): Promise<Task[]> =>
  selectTasks(sql, 'WHERE deletedAt IS NULL AND dueDate = ?', [date]);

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
