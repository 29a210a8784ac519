import { repeatInBrief } from '@/domain/repeats/repeatWords';
import { shortDate } from '@/domain/time/dateWords';
import type { LocalDate } from '@/domain/time/localDate';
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
