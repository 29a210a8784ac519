import {
  COURSE_MAX_COUNT,
  CYCLE_MAX_DAYS,
  DAYS_PER_MONTH,
  REPEAT_MAX_INTERVAL,
  TIMES_PER_DAY,
} from '@/constants/limits';
import { isLocalTime } from '@/domain/time/localDate';
import { nthsOf } from './monthDays';
import { daysPerRound } from './rule';
import type { RepeatRule } from './rule';

export const countError = (value: number, most: number): string | undefined =>
  Number.isInteger(value) && value >= 1 && value <= most
    ? undefined
    : `Enter a whole number from 1 to ${most}.`;

function daysError(rule: RepeatRule): string | undefined {
  const { freq, fromCompletion, monthDays } = rule;
  if (freq === 'daily' || fromCompletion) return undefined;
  if (daysPerRound(rule) === 0) return 'Pick at least one day.';
  if (monthDays.length > DAYS_PER_MONTH) return `Pick up to ${DAYS_PER_MONTH} days.`;
  const exist = monthDays.every(({ nth, of }) => nthsOf(of).includes(nth));
  return exist ? undefined : 'Not every month has that day.';
}

function timesError({ times, fromCompletion }: RepeatRule): string | undefined {
  if (!times.every(isLocalTime)) return 'That time does not exist.';
  if (new Set(times).size < times.length) return 'Two of the times are the same.';
  if (times.length > TIMES_PER_DAY) return `Pick up to ${TIMES_PER_DAY} times a day.`;
  if (fromCompletion && times.length > 1) return 'Counted from completion, it has one time a day.';
  return undefined;
}

/** What is wrong with each part of a rule. Only a rule with nothing wrong can be asked for dates. */
export function ruleErrors(
  rule: RepeatRule,
): Record<'interval' | 'cycle' | 'days' | 'times' | 'course', string | undefined> {
  const { interval, cycle, course } = rule;
  return {
    interval: countError(interval, REPEAT_MAX_INTERVAL),
    cycle: cycle
      ? (countError(cycle.on, CYCLE_MAX_DAYS) ?? countError(cycle.off, CYCLE_MAX_DAYS))
      : undefined,
    days: daysError(rule),
    times: timesError(rule),
    course: course ? countError(course.count, COURSE_MAX_COUNT) : undefined,
  };
}

export const ruleError = (rule: RepeatRule): string | undefined =>
  Object.values(ruleErrors(rule)).find(Boolean);
