import {
  addDays,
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
  origin + Math.floor((position - origin) / length) * length;

function nextDaily(rule: RepeatRule, after: LocalDate): LocalDate {
  const start = toDayNumber(rule.startDate);
  return fromDayNumber(periodStart(toDayNumber(after), start, rule.interval) + rule.interval);
}

const firstWeekOf = ({ startDate, weekStart }: RepeatRule): number =>
  toDayNumber(startDate) - daysIntoWeek(weekdayOf(startDate), weekStart);

function nextWeekly(rule: RepeatRule, after: LocalDate): LocalDate {
  const day = toDayNumber(after);
  const length = rule.interval * 7;
  const week = periodStart(day, firstWeekOf(rule), length);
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
export function nextDate(rule: RepeatRule, after: LocalDate): LocalDate | null {
  const next = after < rule.startDate ? rule.startDate : NEXT[rule.freq](rule, after);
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

const LONGEST_DAYS = { daily: 1, weekly: 7, monthly: 31, yearly: 366 };

/** No two neighbouring dates of the rule are further apart. */
export const periodDays = (rule: RepeatRule): number => LONGEST_DAYS[rule.freq] * rule.interval;

/** How many dates a daily or weekly rhythm has from `from` to `to`, whatever its start and end. */
export function countDates(rule: RepeatRule, from: LocalDate, to: LocalDate): number {
  const origins =
    rule.freq === 'weekly'
      ? rule.weekdays.map((weekday) => firstWeekOf(rule) + daysIntoWeek(weekday, rule.weekStart))
      : [toDayNumber(rule.startDate)];
  const periodsTo = (day: number): number =>
    origins.reduce((sum, origin) => sum + Math.floor((day - origin) / periodDays(rule)), 0);
  return periodsTo(toDayNumber(to)) - periodsTo(toDayNumber(from) - 1);
}

/** A weekly rule with the same weeks, which starts on its first date from `earliest` on. */
export const startingFrom = (rule: RepeatRule, earliest: LocalDate): RepeatRule =>
  rule.weekdays.length > 0 ? { ...rule, startDate: nextWeekly(rule, addDays(earliest, -1)) } : rule;
