// The earliest and the last day of a repeat.
import { nextDate } from '@/domain/repeats/dates';
import type { RepeatRule } from '@/domain/repeats/rule';
import { spanEnd } from '@/domain/series/courseSpan';
import { later } from '@/domain/series/slot';
import { addDays, daysBetween } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { dateNamed, isPeriodAlone, periodNamed } from './dateNamed';
import { Misfit } from './facts';
import type { Days, Until } from './facts';
import { firstDayNamed } from './firstDay';
import type { Today } from './firstDay';

const ALMOST_A_YEAR_DAYS = 320;

/** "From 4 Jan", typed on the 6th, is more likely two days ago than next year. */
export const mayBePast = (days: Days, from: LocalDate, date: LocalDate): boolean =>
  !!days.month && !days.year && daysBetween(from, date) > ALMOST_A_YEAR_DAYS;

/** With no start, or in a period that has begun, today counts unless its times have all passed. */
export function earliestDay(start: Days | undefined, today: Today, hasTimes: boolean): LocalDate {
  const soonest = addDays(today.date, Number(hasTimes && today.ahead.length === 0));
  if (!start) return soonest;
  const day = isPeriodAlone(start)
    ? periodNamed(start, today.date)?.first
    : firstDayNamed(start, today);
  if (!day) throw new Misfit('days', 'start');
  return isPeriodAlone(start) ? later(day, soonest) : day;
}

function dayUntil(
  { days, includesPeriod }: Until,
  first: LocalDate,
  today: LocalDate,
): LocalDate | undefined {
  if (!isPeriodAlone(days))
    return dateNamed(days, days.weekdays ? later(first, addDays(today, 1)) : first);
  if (includesPeriod) return periodNamed(days, first)?.last;
  // "Until January", typed in January, may mean its end.
  const period = periodNamed(days, first);
  return period && addDays(period.first, -1);
}

export function lastDay(
  until: Until,
  { startDate, freq }: RepeatRule,
  today: LocalDate,
): LocalDate {
  const last = dayUntil(until, startDate, today);
  // A year of monthly payments is usual, and a year of daily doses is not.
  const couldSlip = freq === 'daily' || freq === 'weekly' || dateNamed(until.days, today) !== last;
  const isSlip =
    last && couldSlip && !isPeriodAlone(until.days) && mayBePast(until.days, startDate, last);
  if (!last || last < startDate || isSlip) throw new Misfit('until', 'days');
  return last;
}

/** "For 5 days" or "until Friday" on a weekly rule means something other than its end. */
export function comesOnce(rule: RepeatRule): boolean {
  const { startDate, course, times, fromCompletion } = rule;
  if (fromCompletion || times.length > 1) return false;
  const next = nextDate(rule, startDate);
  return !next || (!!course && next >= spanEnd(startDate, course));
}
