import { dayAndMonth, longDate, monthAndYear, monthName } from '@/domain/time/dateWords';
import {
  addDays,
  addMonths,
  dayOfMonth,
  daysFrom,
  startOfMonth,
  startOfWeek,
  weeksOfMonth,
} from '@/domain/time/localDate';
import type { LocalDate, Weekday } from '@/domain/time/localDate';

export type CalendarView = 'month' | 'week' | 'day';

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export interface Period {
  view: CalendarView;
  /** The day that is open. */
  date: LocalDate;
  weekStart: Weekday;
}

/** The rows of the grid. The day view has none. */
export function weeksOnShow({ view, date, weekStart }: Period): LocalDate[][] {
  if (view === 'month') return weeksOfMonth(date, weekStart);
  return view === 'week' ? [daysFrom(startOfWeek(date, weekStart), 7)] : [];
}

/** The day that is open after a step. A month opens on today if it holds it, else on the 1st. */
export function stepPeriod({ view, date }: Period, direction: 1 | -1, today: LocalDate): LocalDate {
  if (view !== 'month') return addDays(date, view === 'week' ? direction * 7 : direction);
  const first = addMonths(startOfMonth(date), direction);
  return first === startOfMonth(today) ? today : first;
}

/** "January 2027", "11 – 17 Jan" or "Tuesday 12 January". */
export function periodTitle({ view, date, weekStart }: Period, today: LocalDate): string {
  if (view === 'month') return monthAndYear(date);
  if (view === 'day') return longDate(date, today);
  const first = startOfWeek(date, weekStart);
  const last = addDays(first, 6);
  const start = monthName(first) === monthName(last) ? dayOfMonth(first) : dayAndMonth(first);
  return `${start} – ${dayAndMonth(last, today)}`;
}
