import type { Sql } from '@/domain/ports/database';
import type { DayTally } from '@/domain/statistics/statistics';

export const COMPLETED =
  "FROM tasks INDEXED BY tasks_by_completion WHERE status = 'done' AND deletedAt IS NULL";

export const tallyCompletions = (sql: Sql): Promise<DayTally[]> =>
  sql.all(
    `SELECT completedOn AS date, count(*) AS count, count(dueDate) AS withDueDate,
       count(*) FILTER (WHERE completedOn <= dueDate) AS onTime
     ${COMPLETED} AND completedOn IS NOT NULL GROUP BY completedOn`,
  );
