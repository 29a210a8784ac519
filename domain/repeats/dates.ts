import {
  addDays,
  daysIntoWeek,
  fromDayNumber,
  toDayNumber,
  toMonthNumber,
  weekdayOf,
} from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { dateInMonth, datesInMonth } from './monthDays';
import { monthInRound } from './rounds';
import type { Cycle, RepeatRule } from './rule';

/** A kind of rule's dates, as if it had no start or end. */
interface Rhythm {
  next(rule: RepeatRule, after: LocalDate): LocalDate;
  /** How many fall up to `date`, from some origin of its own. */
  countThrough(rule: RepeatRule, date: LocalDate): number;
  /** No two neighbours are more days apart. */
  longestGap(rule: RepeatRule): number;
}

/** The start of the period that holds `position`, for periods of `length` counted from `origin`. */
const periodStart = (position: number, origin: number, length: number): number =>
  origin + Math.floor((position - origin) / length) * length;

/** "Every 3 days" is one day on and two off. */
const cycleOf = ({ cycle, interval }: RepeatRule): Cycle => cycle ?? { on: 1, off: interval - 1 };

const firstCycleOf = (rule: RepeatRule): number => toDayNumber(rule.startDate) - rule.cycleOffset;

/** 0 on the first day of each cycle. */
export function daysIntoCycle(rule: RepeatRule, date: LocalDate): number {
  const { on, off } = cycleOf(rule);
  const day = toDayNumber(date);
  return day - periodStart(day, firstCycleOf(rule), on + off);
}

const BY_DAYS: Rhythm = {
  next(rule, after) {
    const { on, off } = cycleOf(rule);
    const day = toDayNumber(after) + 1;
    const start = periodStart(day, firstCycleOf(rule), on + off);
    return fromDayNumber(day < start + on ? day : start + on + off);
  },
  countThrough(rule, date) {
    const { on, off } = cycleOf(rule);
    const cycles = Math.floor((toDayNumber(date) - firstCycleOf(rule)) / (on + off));
    return cycles * on + Math.min(daysIntoCycle(rule, date) + 1, on);
  },
  longestGap: (rule) => cycleOf(rule).off + 1,
};

const firstWeekOf = ({ startDate, weekStart }: RepeatRule): number =>
  toDayNumber(startDate) - daysIntoWeek(weekdayOf(startDate), weekStart);

const BY_WEEKS: Rhythm = {
  next(rule, after) {
    const day = toDayNumber(after);
    const length = rule.interval * 7;
    const week = periodStart(day, firstWeekOf(rule), length);
    let next = Infinity;
    for (const weekday of rule.weekdays) {
      const inThisWeek = week + daysIntoWeek(weekday, rule.weekStart);
      next = Math.min(next, inThisWeek > day ? inThisWeek : inThisWeek + length);
    }
    return fromDayNumber(next);
  },
  countThrough(rule, date) {
    const days = toDayNumber(date) - firstWeekOf(rule);
    return rule.weekdays.reduce(
      (sum, weekday) =>
        sum + Math.floor((days - daysIntoWeek(weekday, rule.weekStart)) / (rule.interval * 7)),
      0,
    );
  },
  longestGap: ({ interval }) => interval * 7,
};

const monthsApart = ({ freq, interval }: RepeatRule): number =>
  freq === 'yearly' ? interval * 12 : interval;

/** The last of the rule's months that has begun by `date`. */
const monthBy = (rule: RepeatRule, date: LocalDate): number =>
  periodStart(toMonthNumber(date), monthInRound(rule, rule.startDate), monthsApart(rule));

const BY_MONTHS: Rhythm = {
  next(rule, after) {
    const month = monthBy(rule, after);
    let next: LocalDate | undefined;
    for (const day of rule.monthDays) {
      const inThisMonth = dateInMonth(month, day);
      const date = inThisMonth > after ? inThisMonth : dateInMonth(month + monthsApart(rule), day);
      if (!next || date < next) next = date;
    }
    return next ?? after;
  },
  countThrough(rule, date) {
    const { monthDays, startDate } = rule;
    const [first, last] = [monthBy(rule, startDate) - monthsApart(rule), monthBy(rule, date)];
    let count = datesInMonth(last, monthDays).filter((each) => each <= date).length;
    if (monthDays.length === 1) return count + (last - first) / monthsApart(rule);
    // Several days can fall together in one month and not in another.
    for (let month = first; month < last; month += monthsApart(rule))
      count += datesInMonth(month, monthDays).length;
    return count;
  },
  longestGap({ freq, interval, monthDays }) {
    const drift = monthDays.every(({ of }) => of === 'day') ? 0 : 6;
    return (freq === 'yearly' ? 366 : 31) * interval + drift;
  },
};

const RHYTHMS = { daily: BY_DAYS, weekly: BY_WEEKS, monthly: BY_MONTHS, yearly: BY_MONTHS };

/**
 * Worked out from the rule's start and not by stepping, so a series' age costs nothing. A rule that
 * counts from completion has no date but its first.
 */
export function nextDate(rule: RepeatRule, after: LocalDate): LocalDate | null {
  const hasStarted = after >= rule.startDate;
  if (hasStarted && rule.fromCompletion) return null;
  const next = hasStarted ? RHYTHMS[rule.freq].next(rule, after) : rule.startDate;
  // Dates run out with the year 9999.
  return next <= after || (rule.until !== null && next > rule.until) ? null : next;
}

export const fallsOn = (rule: RepeatRule, date: LocalDate): boolean =>
  nextDate(rule, addDays(date, -1)) === date;

export function nextDates(rule: RepeatRule, after: LocalDate, count: number): LocalDate[] {
  const dates: LocalDate[] = [];
  for (
    let date = nextDate(rule, after);
    date && dates.length < count;
    date = nextDate(rule, date)
  ) {
    dates.push(date);
  }
  return dates;
}

/** No two neighbouring dates of the rule are further apart. */
export const periodDays = (rule: RepeatRule): number => RHYTHMS[rule.freq].longestGap(rule);

/** How many dates a rule has from `from` to `to`, whatever its end. */
export function countDates(rule: RepeatRule, from: LocalDate, to: LocalDate): number {
  const { countThrough } = RHYTHMS[rule.freq];
  const countTo = (date: LocalDate): number =>
    date < rule.startDate ? countThrough(rule, rule.startDate) - 1 : countThrough(rule, date);
  return countTo(to) - countTo(addDays(from, -1));
}

/** A rule in step with this one, which starts on its first date from `earliest` on. */
export function startingFrom(rule: RepeatRule, earliest: LocalDate): RepeatRule {
  if (rule.fromCompletion) return { ...rule, startDate: earliest };
  const startDate = RHYTHMS[rule.freq].next(rule, addDays(earliest, -1));
  return { ...rule, startDate, cycleOffset: rule.cycle ? daysIntoCycle(rule, startDate) : 0 };
}

/** The first of the rule's days from `earliest` on, for a rule whose interval has yet to start. */
export const firstDateFrom = (rule: RepeatRule, earliest: LocalDate): LocalDate =>
  startingFrom({ ...rule, interval: 1 }, earliest).startDate;
