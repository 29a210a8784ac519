import { nextReminder } from '@/domain/reminders/taskReminders';
import { repeatInWords } from '@/domain/repeats/repeatWords';
import { isOverdue } from '@/domain/tasks/schedule';
import type { TaskFields } from '@/domain/tasks/task';
import { shortDate, shortWeekdayName } from '@/domain/time/dateWords';
import { daysBetween, weekdayOf } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';

function dayInBrief(date: LocalDate, today: LocalDate): string {
  const days = daysBetween(today, date);
  if (days === 0) return 'Today';
  return days > 0 && days < 7 ? shortWeekdayName(weekdayOf(date)) : shortDate(date, today);
}

export const willRing = (task: TaskFields, now: Moment): boolean =>
  nextReminder(task, now.epochMs, now.zone) !== null;

function warning(task: TaskFields, now: Moment): string | null {
  if (isOverdue(task, now)) return 'already passed';
  return task.dueDate && !willRing(task, now) ? 'add a time to be reminded' : null;
}

/** "gym · Tue 19:00" */
export function previewOf(task: TaskFields, now: Moment): string {
  const { title, dueDate, dueTime, repeat } = task;
  return [
    title,
    dueDate && `${dayInBrief(dueDate, now.date)} ${dueTime ?? ''}`.trim(),
    repeat && repeatInWords(repeat, now.date),
    warning(task, now),
  ]
    .filter(Boolean)
    .join(' · ');
}
