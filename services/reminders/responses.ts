import { readAlarms } from '@/data/alarms';
import { readSettings } from '@/data/preferences';
import { timelineNamedBy } from '@/data/readTimelines';
import { claimResponse } from '@/data/reminderHistory';
import type { Sql } from '@/domain/ports/database';
import type { ReminderResponse } from '@/domain/ports/reminderScheduler';
import { hasRung } from '@/domain/reminders/alarm';
import type { AlarmRecord } from '@/domain/reminders/alarm';
import { cadenceIn, ringId } from '@/domain/reminders/cadence';
import { ringDeliveredAt } from '@/domain/reminders/deliveredRing';
import { occurrenceOfAlarm } from '@/domain/reminders/ringLog';
import { snoozeUntil, tick } from '@/domain/series/actions';
import type { Located } from '@/domain/series/occurrences';
import { occurrenceId } from '@/domain/series/slot';
import { isUnsettled } from '@/domain/tasks/task';
import { MINUTE_MS } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { store } from '@/services/core';
import type { Core } from '@/services/core';
import { applyAction } from '@/services/tasks/acting';
import type { TaskChange } from '@/services/tasks/acting';

export type ResponseOutcome =
  | { kind: 'nothing' }
  | { kind: 'open'; taskId: string }
  | { kind: 'snoozed'; untilMs: number }
  | { kind: 'done'; change: TaskChange };

const NOTHING: ResponseOutcome = { kind: 'nothing' };

/** Starts with the name of the occurrence. `records` are those of the alarm that rang. */
function idOfRing(
  { alarmId, deliveredAt }: ReminderResponse,
  records: AlarmRecord[],
  here: string,
): string {
  const cadence = cadenceIn(alarmId);
  if (!cadence) return alarmId;
  const known = records.find((record) => hasRung(record) && record.fireAt === deliveredAt);
  const armedIn = records.find(({ zone }) => zone !== here)?.zone ?? here;
  return known?.id ?? ringId(ringDeliveredAt(cadence, deliveredAt, { armedIn, here }));
}

async function locateRing(
  sql: Sql,
  response: ReminderResponse,
  now: Moment,
): Promise<Located | null> {
  const records = await readAlarms(sql, response.alarmId);
  const id = idOfRing(response, records, now.zone);
  const named = await timelineNamedBy(sql, id, { today: now.date });
  if (!named) return null;
  const { timeline, slot } = named;
  const occurrence = occurrenceOfAlarm(timeline, slot, records[0], now);
  return occurrence && { timeline, occurrence };
}

async function answer(tx: Sql, response: ReminderResponse, now: Moment): Promise<ResponseOutcome> {
  const { action } = response;
  const isFirst = await claimResponse(tx, response, now.epochMs);
  const found = isFirst && (await locateRing(tx, response, now));
  if (!found) return NOTHING;
  if (action === 'open') return { kind: 'open', taskId: occurrenceId(found.occurrence) };
  if (!isUnsettled(found.occurrence)) return NOTHING;
  if (action === 'done')
    return { kind: 'done', change: (await applyAction(tx, found, tick, now))! };
  const minutes = response.minutes ?? (await readSettings(tx)).snoozeMinutes;
  const untilMs = now.epochMs + minutes * MINUTE_MS;
  const change = await applyAction(tx, found, snoozeUntil(untilMs), now);
  return change ? { kind: 'snoozed', untilMs } : NOTHING;
}

/** Android leaves a notification on show after one of its buttons is pressed. */
async function takeOffShow(
  { scheduler }: Core,
  { alarmId, deliveredAt }: ReminderResponse,
): Promise<void> {
  const shownAt = (await scheduler.onShow()).get(alarmId) ?? Infinity;
  // A response can come again much later, when a new ring has taken its notification's place.
  if (shownAt < deliveredAt + MINUTE_MS / 2) await scheduler.dismiss(alarmId);
}

/**
 * Acts on a tap or a button once, however often the system delivers it. Needs no screen. The system
 * may stop a background task as soon as it returns, so the sync is waited for.
 */
export async function respondToReminder(
  core: Core,
  response: ReminderResponse,
): Promise<ResponseOutcome> {
  const outcome = await store(core, ['tasks'], (tx, now) => answer(tx, response, now));
  const takenOff = takeOffShow(core, response).catch((error: unknown) =>
    core.failures.report("Couldn't take a notification away", error),
  );
  await Promise.all([takenOff, core.reminders.sync()]);
  return outcome;
}
