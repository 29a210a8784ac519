import type { DateRange } from '@/domain/calendar/period';
import type { Crowd } from '@/domain/orbit/rings';
import type { Sql } from '@/domain/ports/database';
import { ACTIVE, selectTasks } from './tasks';

/** The open tasks due in `range`, or those with no date when it is null. */
export async function openTasksDue(
  sql: Sql,
  range: DateRange | null,
  limit: number,
): Promise<Crowd> {
  // Worded as the index is, so that it delivers the rows in order.
  const due = range
    ? '(dueDate IS NULL) = 0 AND dueDate BETWEEN ? AND ?'
    : '(dueDate IS NULL) = 1 AND dueDate IS NULL';
  const where = `WHERE ${ACTIVE} AND ${due}`;
  const params = range ? [range.from, range.to] : [];
  const tasks = await selectTasks(sql, `${where} ORDER BY dueDate, dueTime, manualOrder LIMIT ?`, [
    ...params,
    limit,
  ]);
  if (tasks.length < limit) return { tasks, total: tasks.length };
  const [row] = await sql.all<{ total: number }>(
    `SELECT count(*) AS total FROM tasks ${where}`,
    params,
  );
  return { tasks, total: row?.total ?? 0 };
}
