import type { Sql } from '@/domain/ports/database';
import type { MissedReminder } from '@/domain/reminders/missed';
import type { Task } from '@/domain/tasks/task';
import { DAY_MS } from '@/domain/time/localDate';
import { upsertRows } from './rows';
import { ACTIVE, selectTasks } from './tasks';

const RESPONSES_KEPT_MS = 60 * DAY_MS;

export const putMissed = (sql: Sql, missed: MissedReminder[]): Promise<void> =>
  upsertRows(sql, 'missed_reminders', ['seriesId', 'occurrenceDate', 'fireAt'], missed);

export const clearMissed = (sql: Sql): Promise<void> => sql.run('DELETE FROM missed_reminders');

/** Open tasks that still owe the occurrence whose reminder came due, latest reminder first. */
export const tasksWithMissedReminders = (sql: Sql): Promise<Task[]> =>
  selectTasks(
    sql,
    `JOIN missed_reminders AS missed USING (seriesId)
     WHERE ${ACTIVE} AND tasks.dueDate IS NOT NULL AND tasks.occurrenceDate <= missed.occurrenceDate
     ORDER BY missed.fireAt DESC`,
  );

/** True the first time a key is seen, and false after that. */
export async function claimResponse(sql: Sql, key: string, nowMs: number): Promise<boolean> {
  await sql.run('DELETE FROM handled_responses WHERE handledAt < ?', [nowMs - RESPONSES_KEPT_MS]);
  const inserted = await sql.all(
    'INSERT INTO handled_responses (key, handledAt) VALUES (?, ?) ON CONFLICT DO NOTHING RETURNING key',
    [key, nowMs],
  );
  return inserted.length > 0;
}
