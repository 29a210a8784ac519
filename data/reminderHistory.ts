import type { Sql } from '@/domain/ports/database';
import type { Deliveries, ReminderResponse } from '@/domain/ports/reminderScheduler';
import { isUnanswered } from '@/domain/reminders/whileAway';
import type { AwayReminder } from '@/domain/reminders/whileAway';
import type { Task } from '@/domain/tasks/task';
import { taskOf } from '@/domain/tasks/taskOf';
import { DAY_MS } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { upsertRows } from './rows';
import { occurrencesNamed } from './tasks';

const RESPONSES_KEPT_MS = 60 * DAY_MS;

export const putAwayReminders = (sql: Sql, reminders: AwayReminder[]): Promise<void> =>
  upsertRows(sql, 'away_reminders', ['seriesId', 'slot', 'due', 'fireAt'], reminders);

export const clearAwayReminders = (sql: Sql): Promise<void> =>
  sql.run('DELETE FROM away_reminders');

/** Reminders that came due while the user was away and still have no answer, latest first. */
export async function unansweredReminders(sql: Sql, now: Moment): Promise<(Task & AwayReminder)[]> {
  const names = await sql.all<AwayReminder>(
    'SELECT seriesId, slot, due, fireAt FROM away_reminders ORDER BY fireAt',
  );
  const tasks = new Map<string, Task & AwayReminder>();
  for (const { name, series, occurrence } of await occurrencesNamed(sql, names, now)) {
    if (!isUnanswered(name, occurrence, now)) continue;
    const { due, fireAt } = name;
    const task = taskOf(series, occurrence);
    tasks.set(task.id, { ...task, due, fireAt });
  }
  return [...tasks.values()].sort((a, b) => b.fireAt - a.fireAt);
}

/** Of each alarm's notifications, the one that was answered last. */
export async function answeredBetween(sql: Sql, fromMs: number, toMs: number): Promise<Deliveries> {
  const rows = await sql.all<{ key: string }>(
    'SELECT key FROM handled_responses WHERE handledAt BETWEEN ? AND ? ORDER BY handledAt',
    [fromMs, toMs],
  );
  const keys = rows.map(({ key }) => key.split(' '));
  return new Map(keys.map(([alarmId = '', , deliveredAt]) => [alarmId, Number(deliveredAt)]));
}

/** True the first time a response is seen, and false after that. */
export async function claimResponse(
  sql: Sql,
  { alarmId, action, deliveredAt }: ReminderResponse,
  nowMs: number,
): Promise<boolean> {
  const key = `${alarmId} ${action} ${deliveredAt}`;
  await sql.run('DELETE FROM handled_responses WHERE handledAt < ?', [nowMs - RESPONSES_KEPT_MS]);
  const inserted = await sql.all(
    'INSERT INTO handled_responses (key, handledAt) VALUES (?, ?) ON CONFLICT DO NOTHING RETURNING key',
    [key, nowMs],
  );
  return inserted.length > 0;
}
