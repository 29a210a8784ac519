// "next week", "this month", "March 2028"
import { tableOf } from '@/domain/phrases/cursor';
import type { Cursor } from '@/domain/phrases/cursor';
import type { Days, Period, PhraseContext } from '@/domain/phrases/facts';
import { addDays, addUnits, startOfMonth, startOfWeek, yearOf } from '@/domain/time/localDate';
import { readDigits } from './amounts';
import { MONTH } from './names';

type PeriodUnit = 'week' | 'month' | 'year';

const AHEAD = tableOf({ 'this|the': 0, 'next|nxt': 1 });
const PERIOD_UNIT = tableOf<PeriodUnit>({
  'week|wk': 'week',
  'month|mth': 'month',
  'year|yr': 'year',
});
export const MOST_YEARS_AHEAD = 50;

export function periodOf(
  unit: Exclude<PeriodUnit, 'year'>,
  ahead: number,
  { now, weekStart }: PhraseContext,
): Period {
  const start = unit === 'week' ? startOfWeek(now.date, weekStart) : startOfMonth(now.date);
  const first = addUnits(start, ahead, unit);
  return { first, last: addDays(addUnits(first, 1, unit), -1) };
}

/** Other numbers are more likely amounts, or a year of birth. */
export function isLikelyYear(year: number, { now }: PhraseContext): boolean {
  const ahead = year - yearOf(now.date);
  return ahead >= -1 && ahead <= MOST_YEARS_AHEAD;
}

export function readYear(cursor: Cursor): number | undefined {
  if (cursor.take('next year')) return yearOf(cursor.context.now.date) + 1;
  if (cursor.take('this year')) return yearOf(cursor.context.now.date);
  const year = readDigits(cursor);
  return year && cursor.isBetweenWords && isLikelyYear(year, cursor.context) ? year : undefined;
}

export function readMonth(cursor: Cursor): Days | undefined {
  const month = cursor.pick(MONTH);
  const year = month && cursor.past(',', readYear);
  return month ? { month, ...(year && { year }) } : undefined;
}

/** "this week", "next month"; and after "of" or "until", "the month" and "month" too. */
export function readRelativePeriod(cursor: Cursor): Days | undefined {
  if (cursor.take('the week after next|week after next'))
    return { period: periodOf('week', 2, cursor.context) };
  const ahead = cursor.pick(AHEAD) ?? 0;
  const unit = cursor.pick(PERIOD_UNIT);
  if (unit === 'year') return { year: yearOf(cursor.context.now.date) + ahead };
  return unit && { period: periodOf(unit, ahead, cursor.context) };
}

export function readPeriod(cursor: Cursor): Days | undefined {
  const named = cursor.attempt(readRelativePeriod) ?? cursor.attempt(readMonth);
  const year = named ? undefined : readYear(cursor);
  return year ? { year } : named;
}
