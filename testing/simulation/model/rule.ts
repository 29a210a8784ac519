import { dateText, daysFrom, monthOf, timeText, weekdayOf, weekOf, yearOf } from './days';
import type { Due, Unit } from './days';
import { fallsOn } from './monthDays';
import type { MonthDay } from './monthDays';

export interface Rule {
  freq: 'daily' | 'weekly' | 'monthly' | 'yearly';
  interval: number;
  fromCompletion: boolean;
  cycle: { on: number; off: number } | null;
  weekdays: number[];
  monthDays: MonthDay[];
  /** In order. One that lasts all day has the one time null. */
  times: Due['time'][];
  countsFrom: number;
  /** Inclusive. Infinity if there is no last date. */
  until: number;
  course: { count: number; unit: 'time' | Unit } | null;
}

const PERIODS = { daily: (day: number) => day, weekly: weekOf, monthly: monthOf, yearly: yearOf };
const LONGEST_PERIODS = { daily: 1, weekly: 7, monthly: 31, yearly: 366 };

export const isByMonth = (rule: Rule | null) =>
  (rule?.freq === 'monthly' || rule?.freq === 'yearly') && !rule.fromCompletion;

/** The first day is 1. */
export function dayOfCycle({ cycle: { on, off }, countsFrom }: Rule, day: number) {
  const length = on + off;
  return ((((day - countsFrom) % length) + length) % length) + 1;
}

/** Whether the day is in the rule's rhythm, whatever its start and end. */
export function fits(rule: Rule, day: number) {
  const { freq, interval, cycle, weekdays, monthDays, countsFrom } = rule;
  const isInStep = (count: (day: number) => number, length: number) =>
    (count(day) - count(countsFrom)) % length === 0;
  if (rule.fromCompletion) return false;
  if (cycle) return dayOfCycle(rule, day) <= cycle.on;
  if (freq === 'daily') return isInStep(PERIODS.daily, interval);
  if (freq === 'weekly') return weekdays.includes(weekdayOf(day)) && isInStep(weekOf, interval);
  const months = freq === 'yearly' ? interval * 12 : interval;
  return isInStep(monthOf, months) && monthDays.some((each) => fallsOn(each, day));
}

/** What the rule gives on a day, if no course has ended it. */
export const slotsOn = (rule: Rule | null, day: number): Due[] =>
  rule && day <= rule.until && fits(rule, day) ? rule.times.map((time) => ({ day, time })) : [];

/** Whether the two give as many days as each other. */
export const haveOnePace = (a: Rule, b: Rule) =>
  a.freq === b.freq && a.interval === b.interval && a.cycle === b.cycle;

/** Whether the two give the same days, whatever their times and ends. */
export const haveOneRhythm = (a: Rule, b: Rule) =>
  a === b ||
  (haveOnePace(a, b) &&
    String(namedDays(a)) === String(namedDays(b)) &&
    periodAround(a, a.countsFrom).every((day) => fits(a, day) === fits(b, day)));

/** The days that it names in each week, month or year. */
export function namedDays({ freq, fromCompletion, weekdays, monthDays }: Rule) {
  if (freq === 'daily' || fromCompletion) return [];
  return (
    freq === 'weekly' ? [...weekdays] : monthDays.map(({ nth, of }) => `${nth}/${of}`)
  ).sort();
}

/** What took the place of `item`: itself, or the one put in where as many were taken out. */
export function inPlaceOf<Item>(item: Item, before: Item[], after: Item[]) {
  if (after.includes(item)) return item;
  const added = after.filter((each) => !before.includes(each));
  const removed = before.filter((each) => !after.includes(each));
  return added.length === removed.length ? added[removed.indexOf(item)] : undefined;
}

export const shareAPeriod = ({ freq }: Rule, day: number, other: number) =>
  PERIODS[freq](day) === PERIODS[freq](other);

/** The days of the week, month or year that holds `day`. */
export const periodAround = (rule: Rule, day: number) =>
  daysFrom(day - LONGEST_PERIODS[rule.freq], day + LONGEST_PERIODS[rule.freq]).filter((other) =>
    shareAPeriod(rule, day, other),
  );

export function ruleText(rule: Rule | null) {
  if (!rule) return 'no repeat';
  const { freq, interval, fromCompletion, cycle, times, until, course } = rule;
  return [
    cycle ? `${cycle.on} on ${cycle.off} off` : `${freq}/${interval}`,
    fromCompletion ? 'from completion' : namedDays(rule),
    `at ${times.map(timeText)}`,
    course ? `for ${course.count} ${course.unit}s` : `until ${dateText(until)}`,
  ].join(' ');
}
