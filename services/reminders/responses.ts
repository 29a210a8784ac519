import { claimResponse } from '@/data/reminderHistory';
import { findActiveInSeries, putTasks } from '@/data/tasks';
import { SNOOZE_MINUTES } from '@/constants/reminders';
import type { ReminderResponse } from '@/domain/ports/reminderScheduler';
import { alarmTarget } from '@/domain/reminders/alarm';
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

/** Acts on a tap or a button once, however often the system delivers it. Needs no screen. */
export async function respondToReminder(
  core: Core,
  response: ReminderResponse,
): Promise<ResponseOutcome> {
  const { alarmId, action, deliveredAt } = response;
  const target = alarmTarget(alarmId);
  const outcome = await commit(core, ['tasks'], async (tx, now): Promise<ResponseOutcome> => {
    const task = target && (await findActiveInSeries(tx, target.seriesId));
    if (!task || !(await claimResponse(tx, `${alarmId} ${action} ${deliveredAt}`, now.epochMs))) {
      return NOTHING;
    }
    if (action === 'open') return { kind: 'open', taskId: task.id };
    const isAlreadyDone = task.repeat && (task.occurrenceDate ?? '') > target.occurrenceDate;
    if (isAlreadyDone) return NOTHING;
    if (action === 'done') return { kind: 'done', completion: await completeIn(tx, task, now) };
    await putTasks(tx, [
      { ...task, snoozedUntil: toInstant(now.epochMs + SNOOZE_MINUTES * MINUTE_MS) },
    ]);
    return { kind: 'snoozed' };
  });
  // The system may stop a background task as soon as it returns, so this sync is waited for.
  await core.reminders.sync();
  // Android leaves a notification on show after one of its buttons is pressed.
  await core.scheduler.dismiss(alarmId).catch(() => undefined);
  return outcome;
}
