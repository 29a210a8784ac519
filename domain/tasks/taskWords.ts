import { nextReminder } from '@/domain/reminders/taskReminders';
import { nextOccurrences } from '@/domain/repeats/occurrences';
import { repeatInBrief } from '@/domain/repeats/repeatWords';
import { dayAndMonth, onDayAt, shortDate } from '@/domain/time/dateWords';
import type { LocalDate } from '@/domain/time/localDate';
import { momentAt } from '@/domain/time/moment';
import type { Instant, Moment } from '@/domain/time/moment';
import type { TaskSchedule } from './task';

/** "Tue 5 Jan 07:00 · every 2 weeks". The date is left out where a heading already gives it. */
export function scheduleInBrief(
  { dueDate, dueTime, repeat }: TaskSchedule,
  today: LocalDate,
  withDate: boolean,
): string {
  if (!dueDate) return '';
  const when = withDate
    ? `${shortDate(dueDate, today)} ${dueTime ?? ''}`.trim()
    : (dueTime ?? 'All day');
  return repeat ? `${when} · ${repeatInBrief(repeat)}` : when;
}

/** "Then 19 Jan, 2 Feb, 16 Feb" */
export function nextDatesInWords(
  { repeat, occurrenceDate }: TaskSchedule,
  today: LocalDate,
): string | undefined {
  if (!repeat || !occurrenceDate) return undefined;
  const dates = nextOccurrences(repeat, occurrenceDate, 3).map((date) => dayAndMonth(date, today));
  return dates.length > 0 ? `Then ${dates.join(', ')}` : 'This is the last one';
}

/** "Rings tomorrow at 06:50" */
export function ringInWords(task: TaskSchedule, snoozedUntil: Instant | null, now: Moment): string {
  if (!task.dueDate || task.reminderOffsetMin === null) return 'No reminder';
  const snoozeAt = snoozedUntil ? Date.parse(snoozedUntil) : 0;
  const nextAt = nextReminder(task, now.epochMs, now.zone)?.fireAt ?? Infinity;
  const fireAt = snoozeAt > now.epochMs ? Math.min(snoozeAt, nextAt) : nextAt;
  if (fireAt === Infinity) return 'The time for this reminder has passed';
  return `Rings ${onDayAt(momentAt(fireAt, now.zone), now.date)}`;
}
