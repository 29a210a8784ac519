import { dayAndMonth, MONTH_NAMES, shortWeekdayName, weekdayName } from '@/domain/time/dateWords';
import { dayOfMonth, dayInMonth, weekdaysFrom } from '@/domain/time/localDate';
import type { LocalTime } from '@/domain/time/localDate';
import type { Wording } from '@/domain/time/moment';
import { timesInWords } from '@/domain/time/timeWords';
import type { TimeStyle } from '@/domain/time/timeWords';
import { capitalised, counted, listed } from '@/domain/words';
import { LAST_DAY_OF_MONTH, WORKDAYS } from './monthDays';
import type { MonthDay } from './monthDays';
import { FREQUENCY_UNITS } from './rule';
import type { Course, RepeatRule } from './rule';
import { hourStepOf } from './times';

const SPELT_ORDINALS = ['first', 'second', 'third', 'fourth'];
const MOST_TIMES_LISTED = 4;
const A_LEAP_YEAR = 2000;

export function ordinal(day: number): string {
  const isTeen = day >= 11 && day <= 13;
  return `${day}${(!isTeen && ['th', 'st', 'nd', 'rd'][day % 10]) || 'th'}`;
}

/** "10th", "last day", "first", "second last" */
function nthInWords({ nth, of }: MonthDay): string {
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
function daysInWords({ weekdays, weekStart, monthDays, month }: RepeatRule): string {
  if (month !== null) return yearDaysInWords(monthDays, month);
  if (monthDays.length > 0) return monthDaysInWords(monthDays);
  if (weekdays.join() === WORKDAYS.join()) return 'weekdays';
  const inOrder = weekdaysFrom(weekStart).filter((day) => weekdays.includes(day));
  return listed(inOrder.map(shortWeekdayName));
}

/** "at 08:00 and 20:00", "every 2 hours from 00:30" */
function timesOfDayInWords(times: LocalTime[], style: TimeStyle): string {
  const words = timesInWords(times, style);
  const hours = times.length > MOST_TIMES_LISTED && hourStepOf(times);
  return hours ? `every ${hours} hours from ${words[0]}` : `at ${listed(words)}`;
}

/** "for 7 days", "10 times", and beside the times of a day "10 times in all" */
function courseInWords({ count, unit }: Course, times: LocalTime[]): string {
  if (unit !== 'time') return `for ${counted(count, unit)}`;
  return `${counted(count, unit)}${times.length > 1 ? ' in all' : ''}`;
}

/** "every 2 weeks", "21 days on, 7 off", "5 days after completion" */
function paceInWords({ freq, interval, cycle, fromCompletion }: RepeatRule): string {
  const unit = FREQUENCY_UNITS[freq];
  if (fromCompletion) return `${counted(interval, unit)} after completion`;
  if (cycle) return `${counted(cycle.on, 'day')} on, ${cycle.off} off`;
  return `every ${interval === 1 ? unit : counted(interval, unit)}`;
}

/** "twice a day", "3 times a day" */
export const timesADayInWords = (count: number): string =>
  `${count === 2 ? 'twice' : counted(count, 'time')} a day`;

/** "monthly", "twice a day" or "every 2 weeks", for a list row. */
export function repeatInBrief(rule: RepeatRule): string {
  const { freq, interval, cycle, fromCompletion, times } = rule;
  if (interval > 1 || cycle || fromCompletion) return paceInWords(rule);
  return freq === 'daily' && times.length > 1 ? timesADayInWords(times.length) : freq;
}

/** "Every 2 weeks on Tue until 1 Jun". A single time is left to the due time beside it, unless asked for. */
export function repeatInWords(
  rule: RepeatRule,
  wording: Wording,
  { withSingleTime = false } = {},
): string {
  const { cycle, fromCompletion, times, until, course } = rule;
  const days = daysInWords(rule);
  const parts = [
    days && `on ${days}`,
    times.length > (withSingleTime ? 0 : 1) && timesOfDayInWords(times, wording.timeStyle),
    until && `until ${dayAndMonth(until, wording.date)}`,
    course && courseInWords(course, times),
  ].filter((part): part is string => !!part);
  // Without a comma, "7 off for 3 months" would read as one phrase.
  const isSetOff = (part: string, index: number): boolean =>
    /^(every|\d)/.test(part) || (index === 0 && (!!cycle || fromCompletion));
  const rest = parts.map((part, index) => `${isSetOff(part, index) ? ',' : ''} ${part}`);
  return capitalised(paceInWords(rule)) + rest.join('');
}
