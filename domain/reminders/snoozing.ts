import { REMINDER_MAX_OFFSET_DAYS } from '@/constants/limits';
import { LONG_SNOOZE_MINUTES } from '@/constants/reminders';
import { isUnsettled } from '@/domain/tasks/task';
import type { Task } from '@/domain/tasks/task';
import { DAY_MS } from '@/domain/time/localDate';
import type { Moment, Now } from '@/domain/time/moment';
import { minutesInWords, untilInWords } from './reminderWords';

/** Those that a notification has a button for. */
export const snoozeLengths = (usualMinutes: number): number[] => [
  ...new Set([usualMinutes, LONG_SNOOZE_MINUTES]),
];

/** "Snooze 10 min", "Snooze 1 hour" */
export const snoozeInWords = (minutes: number): string => `Snooze ${minutesInWords(minutes)}`;

export const canSnooze = (task: Task): boolean => isUnsettled(task) && task.dueDate !== null;

export function snoozeError(untilMs: number, nowMs: number): string | undefined {
  if (!(untilMs > nowMs)) return 'That time has passed.';
  return untilMs - nowMs > REMINDER_MAX_OFFSET_DAYS * DAY_MS
    ? `A snooze can last up to ${REMINDER_MAX_OFFSET_DAYS} days.`
    : undefined;
}

type Snoozable = Pick<Task, 'snoozedUntil'>;

/** Null unless its snooze is still to ring. */
export function snoozeAhead({ snoozedUntil }: Snoozable, now: Moment): number | null {
  return snoozedUntil && Date.parse(snoozedUntil) > now.epochMs ? Date.parse(snoozedUntil) : null;
}

/** "Snoozed until 14:30", or nothing once that has passed. */
export function snoozedInWords(task: Snoozable, now: Now): string {
  const untilMs = snoozeAhead(task, now);
  return untilMs === null ? '' : `Snoozed ${untilInWords(untilMs, now)}`;
}
