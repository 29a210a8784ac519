import type { Sql } from '@/domain/ports/database';
import type { DayTally } from '@/domain/statistics/statistics';
import type { LocalDate } from '@/domain/time/localDate';

const DONE =
  "FROM tasks INDEXED BY tasks_by_completion WHERE status = 'done' AND deletedAt IS NULL";

export const tallyCompletions = (sql: Sql): Promise<DayTally[]> =>
  sql.all(
    `SELECT completedOn AS date, count(*) AS count, count(dueDate) AS withDueDate,
       count(*) FILTER (WHERE completedOn <= dueDate) AS onTime
     ${DONE} AND completedOn IS NOT NULL GROUP BY completedOn`,
  );

export async function countCompletedOn(sql: Sql, date: LocalDate): Promise<number> {
  const [row] = await sql.all<{ count: number }>(
    `SELECT count(*) AS count ${DONE} AND completedOn = ?`,
    [date],
  );
  return row?.count ?? 0;
}
