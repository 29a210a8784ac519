import { ALL_DAY_TIME } from '@/constants/reminders';
import { occurrencesAfter } from '@/domain/repeats/occurrences';
import { addDays, DAY_MINUTES, MINUTE_MS } from '@/domain/time/localDate';
import type { LocalDate, LocalTime } from '@/domain/time/localDate';
import { epochMsAt } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import type { TaskSchedule } from './task';

export interface Occurrence {
  occurrenceDate: LocalDate;
  dueDate: LocalDate;
  dueTime: LocalTime | null;
}

export function ownOccurrence({
  occurrenceDate,
  dueDate,
  dueTime,
}: TaskSchedule): Occurrence | null {
  return occurrenceDate && dueDate ? { occurrenceDate, dueDate, dueTime } : null;
}

/** The occurrences that follow a task's own, from `from` on. Endless unless the rule ends. */
export function* laterOccurrences(task: TaskSchedule, from?: LocalDate): Generator<Occurrence> {
  if (!task.repeat || !task.occurrenceDate) return;
  const after = from && from > task.occurrenceDate ? addDays(from, -1) : task.occurrenceDate;
  for (const date of occurrencesAfter(task.repeat, after)) {
    yield { occurrenceDate: date, dueDate: date, dueTime: task.occurrenceTime };
  }
}

/** An offset of whole days keeps the wall-clock time; any other is elapsed minutes. */
export function reminderEpochMs(due: Occurrence, offsetMin: number, zone: string): number {
  const time = due.dueTime ?? ALL_DAY_TIME;
  if (offsetMin > 0 && offsetMin % DAY_MINUTES === 0) {
    return epochMsAt(`${addDays(due.dueDate, -offsetMin / DAY_MINUTES)}T${time}`, zone);
  }
  return epochMsAt(`${due.dueDate}T${time}`, zone) - offsetMin * MINUTE_MS;
}

/** With a reminder, ringing is what counts, so that a tick never silences one still to come. */
export function hasRungOrComeDue(due: Occurrence, offsetMin: number | null, now: Moment): boolean {
  if (due.dueDate > now.date) return false;
  if (offsetMin === null && due.dueTime === null) return true;
  return reminderEpochMs(due, offsetMin ?? 0, now.zone) <= now.epochMs;
}

export function isOverdue({ dueDate, dueTime }: TaskSchedule, now: Moment): boolean {
  if (!dueDate) return false;
  return dueDate < now.date || (dueDate === now.date && dueTime !== null && dueTime < now.time);
}
