import { readAlarms } from '@/data/alarms';
import { claimResponse } from '@/data/reminderHistory';
import { findActiveInSeries, putTasks } from '@/data/tasks';
import { SNOOZE_MINUTES } from '@/constants/reminders';
import type { ReminderResponse } from '@/domain/ports/reminderScheduler';
import { alarmId, alarmTarget } from '@/domain/reminders/alarm';
import { hasRung } from '@/domain/reminders/records';
import { MINUTE_MS } from '@/domain/time/localDate';
import { toInstant } from '@/domain/time/moment';
import { commit } from '@/services/core';
import type { Core } from '@/services/core';
import { completeIn } from '@/services/tasks/completion';
import type { Completion } from '@/services/tasks/completion';

export type ResponseOutcome =
  | { kind: 'nothing' }
  | { kind: 'open'; taskId: string }
  | { kind: 'snoozed' }
  | { kind: 'done'; completion: Completion };

const NOTHING: ResponseOutcome = { kind: 'nothing' };

/** After travel today's reminder may have rung ahead of its time, and only a sync finds that out. */
async function mayHaveRungEarly({ db, clock }: Core, seriesId: string): Promise<boolean> {
  const { date, zone, epochMs } = clock.now();
  const [today] = await readAlarms(
    db,
    alarmId({ seriesId, occurrenceDate: date, isSnooze: false }),
  );
  return !!today && !hasRung(today) && (today.zone !== zone || today.fireAt > epochMs);
}

/** Acts on a tap or a button once, however often the system delivers it. Needs no screen. */
export async function respondToReminder(
  core: Core,
  response: ReminderResponse,
): Promise<ResponseOutcome> {
  const { alarmId: id, action, deliveredAt } = response;
  const target = alarmTarget(id);
  if (target && action === 'done' && (await mayHaveRungEarly(core, target.seriesId))) {
    await core.reminders.sync();
  }
  const outcome = await commit(core, ['tasks'], async (tx, now): Promise<ResponseOutcome> => {
    const isFirst = await claimResponse(tx, `${id} ${action} ${deliveredAt}`, now.epochMs);
    const task = isFirst && target && (await findActiveInSeries(tx, target.seriesId));
    if (!task) return NOTHING;
    if (action === 'open') return { kind: 'open', taskId: task.id };
    // The occurrence that rang was done, skipped or moved on: this one is not what the user saw.
    if ((task.occurrenceDate ?? '') > target.occurrenceDate) return NOTHING;
    if (action === 'done') return { kind: 'done', completion: await completeIn(tx, task, now) };
    await putTasks(tx, [
      { ...task, snoozedUntil: toInstant(now.epochMs + SNOOZE_MINUTES * MINUTE_MS) },
    ]);
    return { kind: 'snoozed' };
  });
  // The system may stop a background task as soon as it returns, so this sync is waited for.
  await core.reminders.sync();
  // Android leaves a notification on show after one of its buttons is pressed.
  await core.scheduler.dismiss(id).catch(() => undefined);
  return outcome;
}
