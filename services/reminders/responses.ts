import { SNOOZE_MINUTES } from '@/constants/reminders';
import { readAlarms } from '@/data/alarms';
import { timelineNamedBy } from '@/data/readTimelines';
import { claimResponse } from '@/data/reminderHistory';
import type { Sql } from '@/domain/ports/database';
import type { ReminderResponse } from '@/domain/ports/reminderScheduler';
import { occurrenceOfAlarm } from '@/domain/reminders/rung';
import { snoozeUntil, tick } from '@/domain/series/actions';
import type { Located } from '@/domain/series/occurrences';
import { occurrenceId } from '@/domain/series/slot';
import { isUnsettled } from '@/domain/tasks/task';
import { MINUTE_MS } from '@/domain/time/localDate';
import { toInstant } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import { commit } from '@/services/core';
import type { Core } from '@/services/core';
import { applyAction } from '@/services/tasks/acting';
import type { TaskChange } from '@/services/tasks/acting';

export type ResponseOutcome =
  | { kind: 'nothing' }
  | { kind: 'open'; taskId: string }
  | { kind: 'snoozed' }
  | { kind: 'done'; change: TaskChange };

const NOTHING: ResponseOutcome = { kind: 'nothing' };

async function locateAlarm(sql: Sql, alarmId: string, now: Moment): Promise<Located | null> {
  const named = await timelineNamedBy(sql, alarmId, { today: now.date });
  if (!named) return null;
  const { timeline, slot } = named;
  const [record] = await readAlarms(sql, alarmId);
  const occurrence = occurrenceOfAlarm(timeline, slot, record, now);
  return occurrence && { timeline, occurrence };
}

async function answer(tx: Sql, response: ReminderResponse, now: Moment): Promise<ResponseOutcome> {
  const { alarmId, action, deliveredAt } = response;
  const isFirst = await claimResponse(tx, `${alarmId} ${action} ${deliveredAt}`, now.epochMs);
  const found = isFirst && (await locateAlarm(tx, alarmId, now));
  if (!found) return NOTHING;
  if (action === 'open') return { kind: 'open', taskId: occurrenceId(found.occurrence) };
  if (!isUnsettled(found.occurrence)) return NOTHING;
  const snooze = snoozeUntil(toInstant(now.epochMs + SNOOZE_MINUTES * MINUTE_MS));
  const change = await applyAction(tx, found, action === 'done' ? tick : snooze, now);
  return change && action === 'done' ? { kind: 'done', change } : { kind: 'snoozed' };
}

/** Acts on a tap or a button once, however often the system delivers it. Needs no screen. */
export async function respondToReminder(
  core: Core,
  response: ReminderResponse,
): Promise<ResponseOutcome> {
  const outcome = await commit(core, ['tasks'], (tx, now) => answer(tx, response, now));
  // The system may stop a background task as soon as it returns, so this sync is waited for.
  await core.reminders.sync();
  // Android leaves a notification on show after one of its buttons is pressed.
  await core.scheduler.dismiss(response.alarmId).catch(() => undefined);
  return outcome;
}
