import { nextReminder } from '@/domain/reminders/taskReminders';
import { repeatInWords } from '@/domain/repeats/repeatWords';
import { isOverdue } from '@/domain/series/slot';
import { previewEdit } from '@/domain/tasks/applyEdit';
import type { TaskDraft } from '@/domain/tasks/draft';
import { shortDate, shortWeekdayName } from '@/domain/time/dateWords';
import { daysBetween, weekdayOf } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import type { Now } from '@/domain/time/moment';
import { timeInWords } from '@/domain/time/timeWords';

function dayInBrief(date: LocalDate, today: LocalDate): string {
  const days = daysBetween(today, date);
  if (days === 0) return 'Today';
  return days > 0 && days < 7 ? shortWeekdayName(weekdayOf(date)) : shortDate(date, today);
}

export const willRing = (task: TaskDraft, now: Now): boolean =>
  nextReminder(previewEdit(null, task, now).timeline, now) !== undefined;

function warning(task: TaskDraft, now: Now): string | null {
  if (isOverdue(task, now)) return 'already passed';
  return task.dueDate && !willRing(task, now) ? 'add a time to be reminded' : null;
}

/** "gym · Tue 19:00" */
export function previewOf(task: TaskDraft, now: Now): string {
  const { title, dueDate, dueTime, repeat } = task;
  return [
    title,
    dueDate &&
      `${dayInBrief(dueDate, now.date)} ${dueTime ? timeInWords(dueTime, now.timeStyle) : ''}`.trim(),
    repeat && repeatInWords(repeat, now),
    warning(task, now),
  ]
    .filter(Boolean)
    .join(' · ');
}
