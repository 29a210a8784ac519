// A round is the week, month or year within which a rule names its days.
import {
  dayInMonth,
  firstOn,
  startOfMonth,
  startOfWeek,
  toMonthNumber,
  yearOf,
} from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { datesInMonth } from './monthDays';
import type { RepeatRule } from './rule';

export function startOfRound({ freq, weekStart }: RepeatRule, date: LocalDate): LocalDate {
  if (freq === 'daily') return date;
  if (freq === 'weekly') return startOfWeek(date, weekStart);
  return freq === 'monthly' ? startOfMonth(date) : dayInMonth(yearOf(date) * 12, 1);
}

/** The number of the month that has a monthly or yearly rule's days, in the round of `date`. */
export const monthInRound = ({ month }: RepeatRule, date: LocalDate): number =>
  month === null ? toMonthNumber(date) : yearOf(date) * 12 + month - 1;

/** The days that a rule names in the round of `date`, in order, whatever its interval, start and end. */
export const datesInRound = (rule: RepeatRule, date: LocalDate): LocalDate[] =>
  rule.freq === 'weekly'
    ? rule.weekdays.map((weekday) => firstOn([weekday], startOfRound(rule, date))).sort()
    : datesInMonth(monthInRound(rule, date), rule.monthDays);

export const isNamedDay = (rule: RepeatRule, date: LocalDate): boolean =>
  datesInRound(rule, date).includes(date);
