import {
  dateInMonth,
  dateText,
  daysFrom,
  endsMonth,
  monthOf,
  timeText,
  weekdayOf,
  weekOf,
  yearOf,
} from './days';

export interface Rule {
  freq: 'daily' | 'weekly' | 'monthly' | 'yearly';
  interval: number;
  weekdays: number[];
  monthDay: number;
  time: number | null;
  countsFrom: number;
  /** Inclusive. Infinity if there is no end. */
  until: number;
}

const PERIODS = { daily: (day: number) => day, weekly: weekOf, monthly: monthOf, yearly: yearOf };
const LONGEST_PERIODS = { daily: 1, weekly: 7, monthly: 31, yearly: 366 };

/** The parts of a rule that its first day settles. */
export const countingFrom = (day: number) => ({
  countsFrom: day,
  weekdays: [weekdayOf(day)],
  monthDay: dateInMonth(day),
});

/** Whether the day is in the rule's rhythm, whatever its start and end. */
export function fits({ freq, interval, weekdays, monthDay, countsFrom }: Rule, day: number) {
  const isInStep = (count: (day: number) => number, length: number) =>
    (count(day) - count(countsFrom)) % length === 0;
  if (freq === 'daily') return isInStep(PERIODS.daily, interval);
  if (freq === 'weekly') return weekdays.includes(weekdayOf(day)) && isInStep(weekOf, interval);
  const date = dateInMonth(day);
  if (date !== monthDay && !(date < monthDay && endsMonth(day))) return false;
  return isInStep(monthOf, freq === 'yearly' ? interval * 12 : interval);
}

export const gives = (rule: Rule | null, day: number) =>
  rule !== null && day <= rule.until && fits(rule, day);

/** Whether the two give the same days, whatever their times and ends. */
export const haveOneRhythm = (a: Rule, b: Rule) =>
  a === b ||
  (a.freq === b.freq &&
    a.interval === b.interval &&
    (a.freq === 'daily' || a.freq === 'weekly' || a.monthDay === b.monthDay) &&
    periodAround(a, a.countsFrom).every((day) => fits(a, day) === fits(b, day)));

export const shareAPeriod = ({ freq }: Rule, day: number, other: number) =>
  PERIODS[freq](day) === PERIODS[freq](other);

/** The days of the week, month or year that holds `day`. */
export const periodAround = (rule: Rule, day: number) =>
  daysFrom(day - LONGEST_PERIODS[rule.freq], day + LONGEST_PERIODS[rule.freq]).filter((other) =>
    shareAPeriod(rule, day, other),
  );

export function ruleText(rule: Rule | null) {
  if (!rule) return 'no repeat';
  const { freq, interval, weekdays, monthDay, time, until } = rule;
  const days = { daily: '', weekly: ` on ${weekdays}` }[freq] ?? ` on ${monthDay}`;
  return `${freq}/${interval}${days} at ${timeText(time)} until ${dateText(until)}`;
}
