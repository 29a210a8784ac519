// Days are counted from 1970, and times in minutes from midnight.
import { DAY, instantOf, localDay, MINUTE } from '@/testing/phone/zoneRules';

export interface Due {
  day: number;
  time: number | null;
}

export interface Now {
  epochMs: number;
  zone: string;
  today: number;
}

export const NO_DATE: Due = { day: Infinity, time: null };

export const nowOn = ({ epochMs, zone }): Now => ({
  epochMs,
  zone,
  today: localDay(epochMs, zone),
});

const calendarDates: Record<number, Date> = {};
const calendarDate = (day: number) => (calendarDates[day] ??= new Date(day * DAY));

export const weekdayOf = (day: number) => (day + 4) % 7;
export const weekOf = (day: number) => Math.floor((day + 3) / 7);
export const yearOf = (day: number) => calendarDate(day).getUTCFullYear();
export const monthOf = (day: number) => yearOf(day) * 12 + calendarDate(day).getUTCMonth();
export const dateInMonth = (day: number) => calendarDate(day).getUTCDate();
export const endsMonth = (day: number) => dateInMonth(day + 1) === 1;

export const daysFrom = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

export type Unit = 'day' | 'week' | 'month' | 'year';

/** A month after the 31st is the last day of a shorter month. */
export function dayAfter(start: number, count: number, unit: Unit) {
  if (unit === 'day' || unit === 'week') return start + count * (unit === 'week' ? 7 : 1);
  const month = monthOf(start) + count * (unit === 'year' ? 12 : 1);
  let day = start;
  while (monthOf(day) < month || (dateInMonth(day) < dateInMonth(start) && !endsMonth(day))) day++;
  return day;
}

const dateTexts: Record<number, string> = {};
const timeTexts: Record<number, string> = {};

export const dateText = (day: number) =>
  day === Infinity ? null : (dateTexts[day] ??= calendarDate(day).toISOString().slice(0, 10));

export const timeText = (time: number | null) =>
  time === null ? null : (timeTexts[time] ??= new Date(time * MINUTE).toISOString().slice(11, 16));

export const dueText = ({ day, time }: Due) =>
  `${dateText(day) ?? 'undated'}${time === null ? '' : `T${timeText(time)}`}`;

export function dueFrom(text: string): Due {
  if (text === dueText(NO_DATE)) return NO_DATE;
  const [date, time] = text.split('T');
  return {
    day: Date.parse(date) / DAY,
    time: time ? Date.parse(`1970-01-01T${time}Z`) / MINUTE : null,
  };
}

export const isSame = (a: Due, b: Due) => a.day === b.day && a.time === b.time;

/** One with no time comes first in its day. */
export const inOrder = (a: Due, b: Due) => a.day - b.day || (a.time ?? -1) - (b.time ?? -1);

/** One with no time comes due at the start of its day. */
export const hasComeDue = ({ day, time }: Due, { epochMs, zone, today }: Now) =>
  day === today ? instantOf(day * DAY + (time ?? 0) * MINUTE, zone) <= epochMs : day < today;

/** One with no time is ahead until its day is over. */
export const isAhead = (due: Due, now: Now) =>
  due.time === null ? due.day >= now.today : !hasComeDue(due, now);
