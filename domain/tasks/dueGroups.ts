import { daysBetween } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import type { Task } from './task';

export type DueGroup = 'Overdue' | 'Today' | 'Tomorrow' | 'Later' | 'No date' | 'Skipped' | 'Done';

export function dueGroupOf({ status, dueDate }: Task, today: LocalDate): DueGroup {
  if (status === 'done') return 'Done';
  if (status === 'skipped') return 'Skipped';
  if (!dueDate) return 'No date';
  const days = daysBetween(today, dueDate);
  if (days < 0) return 'Overdue';
  return (['Today', 'Tomorrow'] as const)[days] ?? 'Later';
}

/** Tasks already sorted by due date, with a heading before each group. */
export function withHeadings(tasks: Task[], today: LocalDate): (DueGroup | Task)[] {
  let current: DueGroup | undefined;
  return tasks.flatMap((task) => {
    const group = dueGroupOf(task, today);
    return group === current ? [task] : [(current = group), task];
  });
}
