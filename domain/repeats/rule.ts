import isEqual from 'fast-deep-equal';
import { dayOfMonth, monthOf, weekdayOf } from '@/domain/time/localDate';
import type { DateUnit, LocalDate, LocalTime, Weekday } from '@/domain/time/localDate';
import { inMonthOrder, onDates } from './monthDays';
import type { MonthDay } from './monthDays';

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const FREQUENCY_UNITS: Record<Frequency, DateUnit> = {
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
};

/** So many days on, and then so many off. */
export interface Cycle {
  on: number;
  off: number;
}

export const COURSE_UNITS = ['time', 'day', 'week', 'month', 'year'] as const;

/** An end that counts from a first occurrence: "10 times", "for 7 days". */
export interface Course {
  count: number;
  unit: (typeof COURSE_UNITS)[number];
}

/** What the user chooses. */
interface RepeatChoices {
  freq: Frequency;
  interval: number;
  /** The interval runs from each tick or skip. It then has no days of its own, and one time at most. */
  fromCompletion: boolean;
  /** Daily only, with an interval of 1. */
  cycle: Cycle | null;
  /** Weekly only. */
  weekdays: Weekday[];
  /** Monthly and yearly only. */
  monthDays: MonthDay[];
  /** Yearly only. January is 1. */
  month: number | null;
  /** In order. Each is an occurrence on every date of the rule; with none, it lasts all day. */
  times: LocalTime[];
  /** Inclusive. */
  until: LocalDate | null;
  /** In place of `until`. It can span several rules, so it cuts the series' phases and not the dates. */
  course: Course | null;
}

/** Days that it leaves out are those of the first date. */
export type RepeatPattern = Pick<RepeatChoices, 'freq'> & Partial<RepeatChoices>;

/** It remembers what it counts from, so short months and settings cannot shift it. */
export interface RepeatRule extends RepeatChoices {
  startDate: LocalDate;
  weekStart: Weekday;
  /** How many days into its cycle `startDate` is. */
  cycleOffset: number;
}

/** Fills in what a pattern leaves out, and clears what its frequency has no use for. */
export function anchorRule(
  pattern: RepeatPattern,
  startDate: LocalDate,
  weekStart: Weekday,
): RepeatRule {
  const { freq, interval = 1, fromCompletion = false, times = [], course = null } = pattern;
  const is = (...kinds: Frequency[]): boolean => !fromCompletion && kinds.includes(freq);
  const cycle = (is('daily') && pattern.cycle) || null;
  const weekdays = pattern.weekdays?.length ? pattern.weekdays : [weekdayOf(startDate)];
  const monthDays = pattern.monthDays?.length ? pattern.monthDays : onDates(dayOfMonth(startDate));
  return {
    freq,
    interval: cycle ? 1 : interval,
    fromCompletion,
    cycle,
    weekdays: is('weekly') ? [...new Set(weekdays)].sort() : [],
    monthDays: is('monthly', 'yearly') ? inMonthOrder(monthDays) : [],
    month: is('yearly') ? (pattern.month ?? monthOf(startDate)) : null,
    times: [...times].sort(),
    until: course ? null : (pattern.until ?? null),
    course,
    startDate,
    weekStart,
    cycleOffset: 0,
  };
}

/** How many days it names in each of its weeks, months or years. */
export const daysPerRound = ({ weekdays, monthDays }: RepeatRule): number =>
  weekdays.length + monthDays.length;

function paceOf(rule: RepeatRule): string {
  const { freq, interval, fromCompletion, cycle, times } = rule;
  const perRound = [cycle?.on, cycle?.off, daysPerRound(rule), times.length || 1];
  return [freq, interval, fromCompletion, ...perRound].join();
}

/** They give as many occurrences as each other, on whichever days and at whichever times. */
export const haveSamePace = (a: RepeatRule, b: RepeatRule): boolean => paceOf(a) === paceOf(b);

const DAY_FIELDS = ['cycle', 'weekdays', 'monthDays', 'month'] as const;

export const haveSameDays = (a: RepeatRule, b: RepeatRule): boolean =>
  DAY_FIELDS.every((field) => isEqual(a[field], b[field]));

/** They differ at most in their times, start and end. */
export const haveSameRhythm = (a: RepeatRule, b: RepeatRule): boolean =>
  haveSameDays(a, b) && haveSamePace(a, { ...b, times: a.times });

/** They differ at most in their start and end. */
export const fallAlike = (a: RepeatRule, b: RepeatRule): boolean =>
  haveSameRhythm(a, b) && isEqual(a.times, b.times);
