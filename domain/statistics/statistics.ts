import {
  addDays,
  daysFrom,
  endOfMonth,
  startOfMonth,
  startOfWeek,
  toDayNumber,
  yearOf,
} from '@/domain/time/localDate';
import type { LocalDate, Weekday } from '@/domain/time/localDate';

const CHART_DAYS = 30;

export interface DayCount {
  date: LocalDate;
  count: number;
}

/** The tasks completed on one local day. */
export interface DayTally extends DayCount {
  withDueDate: number;
  /** Completed by the end of their due day. */
  onTime: number;
}

export interface Statistics {
  week: number;
  month: number;
  year: number;
  /** Oldest first, ending today. */
  lastDays: DayCount[];
  streak: number;
  withDueDate: number;
  onTime: number;
  /** Occurrences that were never ticked or skipped. They are not in the on-time rate. */
  missed: number;
}

/** A today with no completion yet does not break the streak. */
function streakOf(tallies: DayTally[], today: LocalDate): number {
  const days = new Set(tallies.map(({ date }) => toDayNumber(date)));
  const last = toDayNumber(today) - (days.has(toDayNumber(today)) ? 0 : 1);
  let streak = 0;
  while (days.has(last - streak)) streak++;
  return streak;
}

export function summarise(
  tallies: DayTally[],
  today: LocalDate,
  weekStart: Weekday,
): Omit<Statistics, 'missed'> {
  const between = (from: LocalDate, to: LocalDate): number =>
    tallies.reduce((sum, { date, count }) => (date >= from && date <= to ? sum + count : sum), 0);
  const counts = new Map(tallies.map(({ date, count }) => [date, count]));
  const week = startOfWeek(today, weekStart);
  return {
    week: between(week, addDays(week, 6)),
    month: between(startOfMonth(today), endOfMonth(today)),
    year: between(`${yearOf(today)}-01-01`, `${yearOf(today)}-12-31`),
    lastDays: daysFrom(addDays(today, 1 - CHART_DAYS), CHART_DAYS).map((date) => ({
      date,
      count: counts.get(date) ?? 0,
    })),
    streak: streakOf(tallies, today),
    withDueDate: tallies.reduce((sum, tally) => sum + tally.withDueDate, 0),
    onTime: tallies.reduce((sum, tally) => sum + tally.onTime, 0),
  };
}

/** A dash with nothing to divide by. Rounding never turns "nearly" into "all" or "none". */
export function onTimeRate({
  onTime,
  withDueDate,
}: Pick<DayTally, 'onTime' | 'withDueDate'>): string {
  if (withDueDate === 0) return '–';
  const percent = (onTime / withDueDate) * 100;
  return `${percent % 100 === 0 ? percent : Math.min(99, Math.max(1, Math.round(percent)))}%`;
}
