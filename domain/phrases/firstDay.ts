import { addDays } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { dateNamed, isWeek } from './dateNamed';
import type { Days } from './facts';

/** The day that a task or a repeat starts on. A weekday alone is today only with a time ahead. */
export function firstDayNamed(
  days: Days,
  hasTimeAhead: boolean,
  today: LocalDate,
): LocalDate | undefined {
  const { period, edge } = days;
  const isWeekdayAlone = Object.keys(days).join() === 'weekdays';
  const date = dateNamed(days, addDays(today, Number(isWeekdayAlone && !hasTimeAhead)));
  // The end of a week is Friday to some people, and Sunday to others.
  const isVague =
    period &&
    (edge === 'last'
      ? isWeek(period)
      : date && (date < today || (!edge && Object.keys(days).length === 1 && date === today)));
  return isVague ? undefined : date;
}
