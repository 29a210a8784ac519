import { WORKDAY_MAX_NTH } from '@/constants/limits';
import {
  addDays,
  dayInMonth,
  daysIntoWeek,
  toMonthNumber,
  weekdayOf,
} from '@/domain/time/localDate';
import type { LocalDate, Weekday } from '@/domain/time/localDate';

/** The 10th day, the first Monday, the last working day. A negative `nth` counts from the end. */
export interface MonthDay {
  nth: number;
  of: 'day' | 'workday' | Weekday;
}

/** The 31st falls on the last day of every month. */
export const LAST_DAY_OF_MONTH = 31;
export const WORKDAYS: Weekday[] = [1, 2, 3, 4, 5];

const upTo = (last: number): number[] => Array.from({ length: last }, (_, index) => index + 1);

/** The `nth`s that a kind of day can have, as a month runs. Every month has each of them. */
export function nthsOf(of: MonthDay['of']): number[] {
  if (of === 'day') return upTo(LAST_DAY_OF_MONTH);
  if (of !== 'workday') return [1, 2, 3, 4, -1];
  const fromStart = upTo(WORKDAY_MAX_NTH);
  return [...fromStart, ...fromStart.map((nth) => -nth).reverse()];
}

export const onDates = (...dates: number[]): MonthDay[] => dates.map((nth) => ({ nth, of: 'day' }));

export function dateInMonth(monthNumber: number, { nth, of }: MonthDay): LocalDate {
  if (of === 'day') return dayInMonth(monthNumber, nth);
  const direction = Math.sign(nth);
  const edge = dayInMonth(monthNumber, nth > 0 ? 1 : LAST_DAY_OF_MONTH);
  const distances = (of === 'workday' ? WORKDAYS : [of])
    .map((weekday) => daysIntoWeek(direction * weekday, direction * weekdayOf(edge)))
    .sort();
  const passed = Math.abs(nth) - 1;
  const weeks = Math.floor(passed / distances.length);
  return addDays(edge, direction * (weeks * 7 + distances[passed % distances.length]!));
}

/** In order. Days that fall together, as the 30th and 31st do in April, give one date. */
export const datesInMonth = (monthNumber: number, days: MonthDay[]): LocalDate[] =>
  [...new Set(days.map((day) => dateInMonth(monthNumber, day)))].sort();

export const namesDate = (day: MonthDay, date: LocalDate): boolean =>
  dateInMonth(toMonthNumber(date), day) === date;

/** Every way to name a date within its month, its number first. */
export const monthDaysOf = (date: LocalDate): MonthDay[] =>
  (['day', weekdayOf(date), 'workday'] as const)
    .flatMap((of) => nthsOf(of).map((nth) => ({ nth, of })))
    .filter((day) => namesDate(day, date));

export type DayKind = 'day' | 'weekday' | 'workday';

export const kindOf = ({ of }: MonthDay): DayKind => (typeof of === 'number' ? 'weekday' : of);

/** Names `date` in the way that `model` names its own, as far as that can be done. */
export function monthDayLike(model: MonthDay, date: LocalDate): MonthDay {
  const names = monthDaysOf(date);
  const ofKind = names.filter((name) => kindOf(name) === kindOf(model));
  return ofKind.find(({ nth }) => nth * model.nth > 0) ?? ofKind[0] ?? names[0]!;
}

/** Each once and in one order, so that rules which say the same are equal. */
export function inMonthOrder(days: MonthDay[]): MonthDay[] {
  const keyOf = ({ nth, of }: MonthDay): string => `${nth + (nth > 0 ? 100 : 200)} ${of}`;
  const byKey = new Map(days.map((day) => [keyOf(day), day]));
  return [...byKey.keys()].sort().map((key) => byKey.get(key)!);
}
