import { nextReminder } from '@/domain/reminders/taskReminders';
import { repeatInWords } from '@/domain/repeats/repeatWords';
import { isOverdue } from '@/domain/series/slot';
import { previewEdit } from '@/domain/tasks/applyEdit';
import type { TaskDraft } from '@/domain/tasks/draft';
import { shortDate, shortWeekdayName } from '@/domain/time/dateWords';
import { daysBetween, weekdayOf } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';

function dayInBrief(date: LocalDate, today: LocalDate): string {
  const days = daysBetween(today, date);
  if (days === 0) return 'Today';
  return days > 0 && days < 7 ? shortWeekdayName(weekdayOf(date)) : shortDate(date, today);
}

export const willRing = (task: TaskDraft, now: Moment): boolean =>
  nextReminder(previewEdit(null, task, now).timeline, now) !== undefined;

function warning(task: TaskDraft, now: Moment): string | null {
  if (isOverdue(task, now)) return 'already passed';
  return task.dueDate && !willRing(task, now) ? 'add a time to be reminded' : null;
}

/** "gym · Tue 19:00" */
export function previewOf(task: TaskDraft, now: Moment): string {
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
