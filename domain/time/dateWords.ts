import { dayOfMonth, daysBetween, toMonthNumber, weekdayOf, yearOf } from './localDate';
import type { LocalDate, LocalTime, Weekday } from './localDate';
import type { Wording } from './moment';
import { timeInWords } from './timeWords';

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const NEAR_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

export const weekdayName = (weekday: Weekday): string => WEEKDAYS[weekday] ?? '';

export const shortWeekdayName = (weekday: Weekday): string => weekdayName(weekday).slice(0, 3);

export const monthName = (date: LocalDate): string => MONTH_NAMES[toMonthNumber(date) % 12] ?? '';

/** "January 2027" */
export const monthAndYear = (date: LocalDate): string => `${monthName(date)} ${yearOf(date)}`;

const yearUnlessThis = (date: LocalDate, today: LocalDate): string =>
  yearOf(date) === yearOf(today) ? '' : ` ${yearOf(date)}`;

/** "5 Jan", with the year when it is not today's. */
export const dayAndMonth = (date: LocalDate, today: LocalDate = date): string =>
  `${dayOfMonth(date)} ${monthName(date).slice(0, 3)}${yearUnlessThis(date, today)}`;

/** "Tue 5 Jan", with the year when it is not today's. */
export const shortDate = (date: LocalDate, today: LocalDate = date): string =>
  `${shortWeekdayName(weekdayOf(date))} ${dayAndMonth(date, today)}`;

/** "Tuesday 12 January", with the year when it is not today's. */
export const longDate = (date: LocalDate, today: LocalDate = date): string =>
  `${weekdayName(weekdayOf(date))} ${dayOfMonth(date)} ${monthName(date)}${yearUnlessThis(date, today)}`;

/** "tomorrow" or "on Tue 12 Jan", for use inside a sentence. */
export const onDay = (date: LocalDate, today: LocalDate): string =>
  NEAR_DAYS[daysBetween(today, date)] ?? `on ${shortDate(date, today)}`;

/** "tomorrow at 06:50" or "on Tue 12 Jan at 06:50". */
export const onDayAt = (when: { date: LocalDate; time: LocalTime }, wording: Wording): string =>
  `${onDay(when.date, wording.date)} at ${timeInWords(when.time, wording.timeStyle)}`;
