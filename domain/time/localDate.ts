import { DateTime } from 'luxon';
import { remembered } from '@/domain/remembered';

/** `YYYY-MM-DD`, with no zone. Dates sort as text. */
export type LocalDate = string;
/** `HH:mm`, with no zone. */
export type LocalTime = string;
/** `YYYY-MM-DDTHH:mm`, with no zone. */
export type LocalDateTime = string;
/** 0 is Sunday and 6 is Saturday. */
export type Weekday = number;
export type DateUnit = 'day' | 'week' | 'month' | 'year';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MINUTES = 1440;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

export const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

export const minuteOfDay = (time: LocalTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const timeAtMinute = (minute: number): LocalTime =>
  `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

/** Days since 1970-01-01. */
export const toDayNumber = remembered((date: LocalDate): number => Date.parse(date) / DAY_MS);

const LAST_DATE = '9999-12-31';
const LAST_DAY = toDayNumber(LAST_DATE);

/** Stops at the last date that sorts as text. */
export const fromDayNumber = remembered((day: number): LocalDate =>
  new Date(Math.min(day, LAST_DAY) * DAY_MS).toISOString().slice(0, 10),
);

export const addDays = (date: LocalDate, days: number): LocalDate =>
  fromDayNumber(toDayNumber(date) + days);

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  toDayNumber(to) - toDayNumber(from);

export const weekdayOf = remembered((date: LocalDate): Weekday => new Date(date).getUTCDay());

export const daysIntoWeek = (weekday: Weekday, weekStart: Weekday): number =>
  (weekday - weekStart + 7) % 7;

export const startOfWeek = (date: LocalDate, weekStart: Weekday): LocalDate =>
  addDays(date, -daysIntoWeek(weekdayOf(date), weekStart));

/** The first day on one of `weekdays`, `from` included. */
export const firstOn = (weekdays: Weekday[], from: LocalDate): LocalDate =>
  addDays(from, Math.min(...weekdays.map((weekday) => daysIntoWeek(weekday, weekdayOf(from)))));

/** The first date that is this day of its month, or the last day of a shorter one. */
export function firstOnMonthDay(monthDay: number, from: LocalDate): LocalDate {
  const thisMonth = dayInMonth(toMonthNumber(from), monthDay);
  return thisMonth >= from ? thisMonth : dayInMonth(toMonthNumber(from) + 1, monthDay);
}

export const weekdaysFrom = (weekStart: Weekday): Weekday[] =>
  Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7);

export const yearOf = (date: LocalDate): number => Number(date.slice(0, 4));

/** January is 1. */
export const monthOf = (date: LocalDate): number => Number(date.slice(5, 7));

export const dayOfMonth = (date: LocalDate): number => Number(date.slice(8));

/** Months since January of year 0. */
export const toMonthNumber = (date: LocalDate): number => yearOf(date) * 12 + monthOf(date) - 1;

const LAST_MONTH = toMonthNumber(LAST_DATE);

const monthLengths = new Map<number, number>();

/** The given day of a month, or its last day when the month is shorter. */
export function dayInMonth(monthNumber: number, day: number): LocalDate {
  if (monthNumber > LAST_MONTH) return LAST_DATE;
  const year = Math.floor(monthNumber / 12);
  const month = (monthNumber % 12) + 1;
  let length = monthLengths.get(monthNumber);
  if (length === undefined) {
    length = DateTime.utc(year, month).daysInMonth ?? 31;
    monthLengths.set(monthNumber, length);
  }
  return `${year}-${twoDigits(month)}-${twoDigits(Math.min(day, length))}`;
}

export const addMonths = (date: LocalDate, months: number): LocalDate =>
  dayInMonth(toMonthNumber(date) + months, dayOfMonth(date));

export function addUnits(date: LocalDate, count: number, unit: DateUnit): LocalDate {
  if (unit === 'day' || unit === 'week') return addDays(date, unit === 'week' ? count * 7 : count);
  return addMonths(date, unit === 'year' ? count * 12 : count);
}

/** The most that `addUnits` can add to `from` without passing `to`. */
export function unitsBetween(from: LocalDate, to: LocalDate, unit: DateUnit): number {
  if (unit === 'day' || unit === 'week')
    return Math.floor(daysBetween(from, to) / (unit === 'week' ? 7 : 1));
  const begun = toMonthNumber(to) - toMonthNumber(from);
  const months = addMonths(from, begun) > to ? begun - 1 : begun;
  return Math.floor(months / (unit === 'year' ? 12 : 1));
}

export const startOfMonth = (date: LocalDate): LocalDate => dayInMonth(toMonthNumber(date), 1);

export const endOfMonth = (date: LocalDate): LocalDate => dayInMonth(toMonthNumber(date), 31);

/** The whole weeks that cover the month of `date`. */
export function weeksOfMonth(date: LocalDate, weekStart: Weekday): LocalDate[][] {
  const first = startOfWeek(startOfMonth(date), weekStart);
  const weeks = Math.ceil((daysBetween(first, endOfMonth(date)) + 1) / 7);
  return Array.from({ length: weeks }, (_, week) => daysFrom(addDays(first, week * 7), 7));
}

export const daysFrom = (first: LocalDate, count: number): LocalDate[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

export const isLocalDate = (text: string): boolean =>
  /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) && text <= endOfMonth(text);

export const isLocalTime = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
