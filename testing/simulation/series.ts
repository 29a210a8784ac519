// What the user expects of one task or series, written from the rules and not from the app's code.
import { DAY, instantOf, localDay, MINUTE } from '@/testing/phone/zoneRules';

/** Days are counted from 1970 and times in minutes from midnight. */
export interface Rule {
  freq: 'daily' | 'weekly' | 'monthly' | 'yearly';
  interval: number;
  weekdays: number[];
  start: number;
  monthDay: number;
  until: number | null;
}

/** `slot` is the day that the series gives an occurrence; `day` differs once it is moved alone. */
export interface Due {
  slot: number;
  day: number;
  time: number | null;
}

export interface Series {
  id: string;
  title: string;
  style: string;
  offset: number | null;
  rule: Rule | null;
  own: Due;
  laterTime: number | null;
  state: 'open' | 'done' | 'binned';
  snoozeAt: number | null;
}

export interface Reminder {
  series: Series;
  /** The same for as long as the user has asked for the same thing. */
  key: string;
  slot: number;
  at: number;
}

const NINE_O_CLOCK = 540;
const DAY_MINUTES = DAY / MINUTE;

export const calendarDate = (day: number) => new Date(day * DAY);
export const weekdayOf = (day: number) => (day + 4) % 7;
const mondayWeekOf = (day: number) => Math.floor((day + 3) / 7);
const monthOf = (day: number) =>
  calendarDate(day).getUTCFullYear() * 12 + calendarDate(day).getUTCMonth();
export const endsMonth = (day: number) => calendarDate(day + 1).getUTCDate() === 1;

function fallsOn({ freq, interval, weekdays, start, monthDay, until }: Rule, day: number) {
  if (day < start || (until !== null && day > until)) return false;
  if (freq === 'daily') return (day - start) % interval === 0;
  if (freq === 'weekly') {
    return (
      weekdays.includes(weekdayOf(day)) &&
      (mondayWeekOf(day) - mondayWeekOf(start)) % interval === 0
    );
  }
  const date = calendarDate(day).getUTCDate();
  if (date !== monthDay && !(date < monthDay && endsMonth(day))) return false;
  return (monthOf(day) - monthOf(start)) % (freq === 'yearly' ? interval * 12 : interval) === 0;
}

const laterDue = (series: Series, day: number): Due | null =>
  series.rule && day > series.own.slot && fallsOn(series.rule, day)
    ? { slot: day, day, time: series.laterTime }
    : null;

function ringTime({ day, time }: Due, offset: number, zone: string) {
  const wall = day * DAY + (time ?? NINE_O_CLOCK) * MINUTE;
  return offset % DAY_MINUTES === 0
    ? instantOf(wall - offset * MINUTE, zone)
    : instantOf(wall, zone) - offset * MINUTE;
}

/** The reminder of the occurrence in `slot`, if that is still to be done. */
export function reminderFor(series: Series, slot: number, zone: string): Reminder | null {
  const { own, offset, state } = series;
  const due = slot === own.slot ? own : laterDue(series, slot);
  if (!due || offset === null || state !== 'open') return null;
  const key = `${slot} ${due.day} ${due.time} ${offset}`;
  return { series, key, slot, at: ringTime(due, offset, zone) };
}

export const snoozeOf = (series: Series): Reminder | null =>
  series.snoozeAt && series.state === 'open'
    ? { series, key: `snooze ${series.snoozeAt}`, slot: series.own.slot, at: series.snoozeAt }
    : null;

/** Those after `from`, up to and including `to`, found by trying every day. */
export function remindersBetween(series: Series, from: number, to: number, zone: string) {
  const own = reminderFor(series, series.own.slot, zone);
  const found = [own, snoozeOf(series)];
  if (own && series.rule) {
    const lead = series.offset * MINUTE;
    const last = localDay(to + lead, zone) + 1;
    for (let day = localDay(from + lead, zone) - 1; day <= last; day++) {
      const later = reminderFor(series, day, zone);
      // An occurrence moved onto a later one rings with it, as one.
      if (later?.at !== own.at) found.push(later);
    }
  }
  return found.filter((reminder) => reminder && reminder.at > from && reminder.at <= to);
}

/** The occurrence that a tick stands for. `rangToday` is for a ring ahead of its local time. */
export function coveredBy(series: Series, now: number, zone: string, rangToday: boolean): Due {
  const { own, rule, offset } = series;
  if (rule?.freq !== 'daily' && rule?.freq !== 'weekly') return own;
  const today = localDay(now, zone);
  for (let day = today; day > own.slot; day--) {
    const due = laterDue(series, day);
    if (!due) continue;
    const isAllDay = offset === null && due.time === null;
    if (isAllDay || (rangToday && day === today) || ringTime(due, offset ?? 0, zone) <= now)
      return due;
  }
  return own;
}

export function dueAfter(series: Series, { slot }: Due): Due | null {
  const last = series.rule ? (series.rule.until ?? Infinity) : slot;
  for (let day = slot + 1; day <= last; day++) {
    const due = laterDue(series, day);
    if (due) return due;
  }
  return null;
}
