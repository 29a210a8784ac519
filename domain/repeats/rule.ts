import { dayOfMonth, endOfMonth, weekdayOf } from '@/domain/time/localDate';
import type { LocalDate, LocalTime, Weekday } from '@/domain/time/localDate';

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** As a `monthDay`, the 31st falls on the last day of every month. */
export const LAST_DAY_OF_MONTH = 31;

/** What the user asks for. */
export interface RepeatPattern {
  freq: Frequency;
  interval: number;
  /** Weekly only. Empty means the weekday of the first date. */
  weekdays: Weekday[];
  /** Inclusive. */
  until: LocalDate | null;
}

/** A pattern that remembers what it counts from, so short months and settings cannot shift it. */
export interface RepeatRule extends RepeatPattern {
  startDate: LocalDate;
  weekStart: Weekday;
  /** Read by monthly and yearly rules. */
  monthDay: number;
  /** In order. Each is an occurrence on every date of the rule; with none, it lasts all day. */
  times: LocalTime[];
}

export function anchorRule(
  { freq, interval, weekdays, until }: RepeatPattern,
  startDate: LocalDate,
  weekStart: Weekday,
  times: LocalTime[] = [],
): RepeatRule {
  const chosenDays = weekdays.length > 0 ? weekdays : [weekdayOf(startDate)];
  return {
    freq,
    interval,
    weekdays: freq === 'weekly' ? [...new Set(chosenDays)].sort((a, b) => a - b) : [],
    until,
    startDate,
    weekStart,
    monthDay: dayOfMonth(startDate),
    times,
  };
}

/** The rule once its date `from` has gone to `to`. That weekday follows; "last day" stays if it fits. */
export function restartRule(rule: RepeatRule, from: LocalDate, to: LocalDate): RepeatRule {
  const others = rule.weekdays.filter((day) => day !== weekdayOf(from) && rule.weekdays.length > 1);
  const weekdays = rule.weekdays.includes(weekdayOf(to))
    ? rule.weekdays
    : [...others, weekdayOf(to)];
  const restarted = anchorRule({ ...rule, weekdays }, to, rule.weekStart, rule.times);
  const staysLast =
    rule.freq === 'monthly' && rule.monthDay === LAST_DAY_OF_MONTH && to === endOfMonth(to);
  return staysLast ? { ...restarted, monthDay: LAST_DAY_OF_MONTH } : restarted;
}
