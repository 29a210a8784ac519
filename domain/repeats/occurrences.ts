import {
  dayInMonth,
  daysIntoWeek,
  fromDayNumber,
  toDayNumber,
  toMonthNumber,
  weekdayOf,
} from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import type { RepeatRule } from './rule';

/** The start of the period that holds `position`, for periods of `length` counted from `origin`. */
const periodStart = (position: number, origin: number, length: number): number =>
  position - ((position - origin) % length);

function nextDaily(rule: RepeatRule, after: LocalDate): LocalDate {
  const start = toDayNumber(rule.startDate);
  return fromDayNumber(periodStart(toDayNumber(after), start, rule.interval) + rule.interval);
}

function nextWeekly(rule: RepeatRule, after: LocalDate): LocalDate {
  const day = toDayNumber(after);
  const length = rule.interval * 7;
  const firstWeek =
    toDayNumber(rule.startDate) - daysIntoWeek(weekdayOf(rule.startDate), rule.weekStart);
  const week = periodStart(day, firstWeek, length);
  let next = Infinity;
  for (const weekday of rule.weekdays) {
    const inThisWeek = week + daysIntoWeek(weekday, rule.weekStart);
    next = Math.min(next, inThisWeek > day ? inThisWeek : inThisWeek + length);
  }
  return fromDayNumber(next);
}

function nextByMonths(rule: RepeatRule, after: LocalDate): LocalDate {
  const length = rule.freq === 'yearly' ? rule.interval * 12 : rule.interval;
  const month = periodStart(toMonthNumber(after), toMonthNumber(rule.startDate), length);
  const inThisPeriod = dayInMonth(month, rule.monthDay);
  return inThisPeriod > after ? inThisPeriod : dayInMonth(month + length, rule.monthDay);
}

const NEXT = { daily: nextDaily, weekly: nextWeekly, monthly: nextByMonths, yearly: nextByMonths };

/** Worked out from the rule's start and not by stepping, so a series' age costs nothing. */
export function nextOccurrence(rule: RepeatRule, after: LocalDate): LocalDate | null {
  const next = after < rule.startDate ? rule.startDate : NEXT[rule.freq](rule, after);
  return rule.until !== null && next > rule.until ? null : next;
}

/** Endless unless the rule ends: callers stop when they have enough. */
export function* occurrencesAfter(rule: RepeatRule, after: LocalDate): Generator<LocalDate> {
  for (let date = nextOccurrence(rule, after); date; date = nextOccurrence(rule, date)) yield date;
}

export function nextOccurrences(rule: RepeatRule, after: LocalDate, count: number): LocalDate[] {
  const dates: LocalDate[] = [];
  for (const date of occurrencesAfter(rule, after)) {
    if (dates.length >= count) break;
    dates.push(date);
  }
  return dates;
}
