import { dayOfMonth, endOfMonth, weekdayOf } from '@/domain/time/localDate';
import type { LocalDate, Weekday } from '@/domain/time/localDate';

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
}

export function anchorRule(
  { freq, interval, weekdays, until }: RepeatPattern,
  startDate: LocalDate,
  weekStart: Weekday,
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
  };
}

/** The rule counted from another date. A single weekday follows it; "last day" stays if it fits. */
export function restartRule(rule: RepeatRule, startDate: LocalDate): RepeatRule {
  const weekdays = rule.weekdays.length > 1 ? rule.weekdays : [];
  const restarted = anchorRule({ ...rule, weekdays }, startDate, rule.weekStart);
  const staysLast =
    rule.freq === 'monthly' &&
    rule.monthDay === LAST_DAY_OF_MONTH &&
    startDate === endOfMonth(startDate);
  return staysLast ? { ...restarted, monthDay: LAST_DAY_OF_MONTH } : restarted;
}

/** A rule after an edit. It counts from `dueDate` anew only if the edit changed when it falls. */
export function reviseRule(
  saved: RepeatRule | null,
  edited: RepeatRule,
  dueDate: LocalDate,
  weekStart: Weekday,
): RepeatRule {
  const rhythm = ({ freq, interval, weekdays, monthDay }: RepeatRule): string =>
    [freq, interval, monthDay, ...weekdays].join();
  if (saved && rhythm(saved) === rhythm(edited)) return { ...saved, until: edited.until };
  const isLastDay = edited.freq === 'monthly' && edited.monthDay === LAST_DAY_OF_MONTH;
  return { ...edited, startDate: isLastDay ? endOfMonth(dueDate) : dueDate, weekStart };
}
