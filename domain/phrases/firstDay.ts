// The day that a task or a repeat starts on.
import { addDays, DAY_MINUTES, minuteOfDay } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { dateNamed, isPeriodAlone, isWeek } from './dateNamed';
import type { Days } from './facts';

export interface Today {
  date: LocalDate;
  /** Those of a schedule's times that are still to come. */
  ahead: number[];
}

export function todayFor(minutes: number[], now: Moment): Today {
  return { date: now.date, ahead: minutes.filter((each) => each > minuteOfDay(now.time)) };
}

/** At 00:30, "tonight at 1" is in half an hour: the day that counts is still yesterday. */
export function wakingDayFor(minutes: number[], now: Moment): Today {
  const ahead = minutes.filter((each) => each > minuteOfDay(now.time) + DAY_MINUTES);
  return ahead.length > 0 ? { date: addDays(now.date, -1), ahead } : todayFor(minutes, now);
}

/** A weekday alone is today only with a time still ahead. */
export function firstDayNamed(days: Days, today: Today): LocalDate | undefined {
  const isWeekdayAlone = Object.keys(days).join() === 'weekdays';
  const date = dateNamed(
    days,
    addDays(today.date, Number(isWeekdayAlone && today.ahead.length === 0)),
  );
  if (!date || !days.period) return date;
  // "This week" is no day, and the end of a week is Friday to some people and Sunday to others.
  const isVague = isPeriodAlone(days)
    ? date <= today.date
    : days.edge === 'last' && isWeek(days.period);
  return isVague || date < today.date ? undefined : date;
}
