import { dayAndMonth, MONTH_NAMES, shortWeekdayName, weekdayName } from '@/domain/time/dateWords';
import { dayOfMonth, dayInMonth, weekdaysFrom } from '@/domain/time/localDate';
import type { LocalDate, LocalTime } from '@/domain/time/localDate';
import { capitalised, counted, listed } from '@/domain/words';
import { LAST_DAY_OF_MONTH, WORKDAYS } from './monthDays';
import type { MonthDay } from './monthDays';
import { FREQUENCY_UNITS } from './rule';
import type { Course, RepeatRule } from './rule';
import { hourStepOf } from './times';

const SPELT_ORDINALS = ['first', 'second', 'third', 'fourth'];
const MOST_TIMES_LISTED = 4;
const A_LEAP_YEAR = 2000;

function ordinal(day: number): string {
  const isTeen = day >= 11 && day <= 13;
  return `${day}${(!isTeen && ['th', 'st', 'nd', 'rd'][day % 10]) || 'th'}`;
}

/** "10th", "last day", "first", "second last" */
export function nthInWords({ nth, of }: MonthDay): string {
  if (of === 'day') return nth === LAST_DAY_OF_MONTH ? 'last day' : ordinal(nth);
  if (nth === -1) return 'last';
  const words = SPELT_ORDINALS[Math.abs(nth) - 1] ?? ordinal(Math.abs(nth));
  return nth > 0 ? words : `${words} last`;
}

/** "the 10th and 25th", "the first and third Friday", "the 1st and the last working day" */
export function monthDaysInWords(days: MonthDay[]): string {
  const groups = [...new Set(days.map(({ of }) => of))].map((of) => {
    const nths = `the ${listed(days.filter((day) => day.of === of).map(nthInWords))}`;
    if (of === 'day') return nths;
    return `${nths} ${of === 'workday' ? 'working day' : weekdayName(of)}`;
  });
  return listed(groups);
}

/** "12 March", "the second Sunday in May" */
function yearDaysInWords(days: MonthDay[], month: number): string {
  const isDate = ({ nth, of }: MonthDay): boolean =>
    of === 'day' && dayOfMonth(dayInMonth(A_LEAP_YEAR * 12 + month - 1, nth)) === nth;
  const lead = days.every(isDate)
    ? listed(days.map(({ nth }) => `${nth}`))
    : `${monthDaysInWords(days)} in`;
  return `${lead} ${MONTH_NAMES[month - 1]}`;
}

/** What follows "on". Empty for a rule that names no days. */
export function daysInWords({ weekdays, weekStart, monthDays, month }: RepeatRule): string {
  if (month !== null) return yearDaysInWords(monthDays, month);
  if (monthDays.length > 0) return monthDaysInWords(monthDays);
  if (weekdays.join() === WORKDAYS.join()) return 'weekdays';
  const inOrder = weekdaysFrom(weekStart).filter((day) => weekdays.includes(day));
  return listed(inOrder.map(shortWeekdayName));
}

/** "at 08:00 and 20:00", "every 2 hours from 00:30" */
export function timesInWords(times: LocalTime[]): string {
  const hours = times.length > MOST_TIMES_LISTED && hourStepOf(times);
  return hours ? `every ${hours} hours from ${times[0]}` : `at ${listed(times)}`;
}

/** "10 times", "for 7 days" */
export const courseInWords = ({ count, unit }: Course): string =>
  `${unit === 'time' ? '' : 'for '}${counted(count, unit)}`;

/** "every 2 weeks", "21 days on, 7 off", "5 days after completion" */
function paceInWords({ freq, interval, cycle, fromCompletion }: RepeatRule): string {
  const unit = FREQUENCY_UNITS[freq];
  if (fromCompletion) return `${counted(interval, unit)} after completion`;
  if (cycle) return `${counted(cycle.on, 'day')} on, ${cycle.off} off`;
  return `every ${interval === 1 ? unit : counted(interval, unit)}`;
}

/** "monthly" or "every 2 weeks", for a list row. */
export const repeatInBrief = (rule: RepeatRule): string =>
  rule.interval > 1 || rule.cycle || rule.fromCompletion ? paceInWords(rule) : rule.freq;

/** "Every 2 weeks on Tue until 1 Jun". A single time is left to the due time beside it. */
export function repeatInWords(rule: RepeatRule, today: LocalDate): string {
  const { times, until, course } = rule;
  const days = daysInWords(rule);
  const parts = [
    days && `on ${days}`,
    times.length > 1 && timesInWords(times),
    until && `until ${dayAndMonth(until, today)}`,
    course && courseInWords(course),
  ];
  const joined = (part: string): string => `${/^(every|\d)/.test(part) ? ',' : ''} ${part}`;
  return capitalised(paceInWords(rule)) + parts.map((part) => (part ? joined(part) : '')).join('');
}
