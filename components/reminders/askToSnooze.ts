import { ask } from '@/components/common/dialogs';
import { pickDate } from '@/components/dates/pickDate';
import { pickTime } from '@/components/dates/pickTime';
import { SILENCED_IN_WORDS } from '@/domain/reminders/reminderWords';
import {
  snoozeAhead,
  snoozedInWords,
  snoozeError,
  snoozeInWords,
  snoozeLengths,
} from '@/domain/reminders/snoozing';
import type { Task } from '@/domain/tasks/task';
import { dueInWords } from '@/domain/tasks/taskWords';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/localDate';
import type { LocalTime } from '@/domain/time/localDate';
import { epochMsAt, momentAt } from '@/domain/time/moment';
import { core } from '@/services/wiring';
import { isSilenced, useReminderHealth } from '@/stores/reminderHealth';
import { useSettings } from '@/stores/settings';
import { snoozeOne } from '@/stores/taskActions';

async function pickEnd(task: Task): Promise<number | undefined> {
  const title = 'Snooze until';
  const now = core.clock.now();
  const offered = momentAt(snoozeAhead(task, now) ?? now.epochMs + HOUR_MS, now.zone);
  const date = await pickDate({ title, current: offered.date });
  if (!date) return undefined;
  const endAt = (time: LocalTime): number => epochMsAt(`${date}T${time}`, now.zone);
  const time = await pickTime({
    title,
    current: offered.time,
    actsOnce: true,
    errorOf: (typed) => snoozeError(endAt(typed), core.clock.now().epochMs),
  });
  return time ? endAt(time) : undefined;
}

/** Snoozes an occurrence for as long as the user says, or ends its snooze. */
export async function askToSnooze(task: Task): Promise<void> {
  const now = core.clock.now();
  const snoozed = snoozedInWords(task, now);
  const lengths = snoozeLengths(useSettings.getState().snoozeMinutes);
  const sentences = [
    `“${task.title}” stays due on ${dueInWords(task, now)}.`,
    snoozed && `${snoozed}.`,
    isSilenced(useReminderHealth.getState()) && SILENCED_IN_WORDS,
  ];
  const answer = await ask<number | 'pick' | 'end'>({
    title: 'Snooze',
    message: sentences.filter(Boolean).join(' '),
    answers: [
      ...lengths.map((value) => ({ value, label: snoozeInWords(value) })),
      { value: 'pick', label: 'Pick a date and time' },
      ...(snoozed ? [{ value: 'end', label: 'End the snooze' } as const] : []),
    ],
    actsOnce: true,
  });
  if (answer === undefined) return;
  if (answer === 'end') return void (await snoozeOne(task, null));
  const untilMs =
    answer === 'pick' ? await pickEnd(task) : core.clock.now().epochMs + answer * MINUTE_MS;
  if (untilMs !== undefined) await snoozeOne(task, untilMs);
}
