// "every other week", "each monday", "every july 4th", "every morning"
import { keptIf } from '@/domain/phrases/cursor';
import type { Cursor } from '@/domain/phrases/cursor';
import type { Facts } from '@/domain/phrases/facts';
import { opening } from '@/domain/phrases/opening';
import { WORKDAYS } from '@/domain/repeats/monthDays';
import { readCount, readLength, readOrdinal } from './amounts';
import { readDayPartList } from './dayParts';
import { readDays } from './days';
import { multiplied, paceOf } from './lengthPace';
import { EVERY, UNIT } from './names';
import { readMonth } from './periods';
import { readNamedDays } from './weekdays';

const OTHER = 'other|alternate|alternating|alt';

const readInterval = (cursor: Cursor): number =>
  cursor.take(OTHER) ? 2 : (cursor.attempt(readOrdinal) ?? cursor.attempt(readCount) ?? 1);

/** After "every": "day", "3rd month", "90 minutes" */
export function readUnits(cursor: Cursor): Facts | undefined {
  const length = cursor.attempt(readLength);
  if (length) return paceOf(length);
  const isFirst = cursor.sees('first|1 st');
  const interval = readInterval(cursor);
  const unit = isFirst ? undefined : cursor.pick(UNIT);
  if (unit?.unit === 'day') cursor.take('of the week');
  return unit && paceOf(multiplied(unit, interval));
}

/** After "every": "monday", "other weekend", "second tuesday" */
function readWeeks(cursor: Cursor): Facts | undefined {
  const isNth = cursor.attempt(() => keptIf(readOrdinal(cursor), (nth) => nth !== 2));
  const interval = readInterval(cursor);
  const named = isNth ? undefined : readNamedDays(cursor);
  if (!named) return undefined;
  cursor.take('only');
  const eachDays = { weekdays: named.weekdays };
  if (interval === 1) return { eachDays };
  const isOfMonth = cursor.sees('of|every month|each month|monthly');
  if (isOfMonth) return undefined;
  // "Every other weekday" is not every other week.
  return named.weekdays === WORKDAYS
    ? { isUnclear: true }
    : { eachDays, pace: { freq: 'weekly', interval } };
}

/** After "every": "15th", "last friday", "july 4th", "march" */
function readCalendarDays(cursor: Cursor): Facts | undefined {
  const { facts, standing } = readDays(cursor) ?? { facts: { days: readMonth(cursor) } };
  const { days, ...rest } = facts;
  if (!days) return standing && facts;
  if (days.date || days.weekdays || days.period || days.year) return undefined;
  const [day, other] = days.monthDays ?? [];
  // "Every third Friday" is monthly to some people, and every three weeks to others.
  const isOpen = standing !== 'firm' && !cursor.sees('every month|each month|monthly');
  if (day && !other && typeof day.of === 'number' && day.nth > 1 && isOpen)
    return { isUnclear: true };
  return { ...rest, eachDays: days };
}

/** After "every": "morning", "other night", "weeknight" */
function readDayParts(cursor: Cursor): Facts | undefined {
  if (cursor.take('weeknight|week night'))
    return { eachDays: { weekdays: WORKDAYS }, dayParts: ['night'] };
  const interval = readInterval(cursor);
  const facts = readDayPartList(cursor);
  return facts && { ...facts, pace: { freq: 'daily', interval } };
}

const readMonthEnd = (cursor: Cursor): Facts | undefined =>
  cursor.take('month end|month - end') ? { eachDays: { edge: 'last' } } : undefined;

const AFTER_EVERY = [readMonthEnd, readUnits, readWeeks, readCalendarDays, readDayParts];

export const readEvery = opening([EVERY, OTHER], (cursor): Facts | undefined => {
  // As Todoist writes a repeat that counts from completion.
  const length = cursor.after('every !', readUnits);
  if (length) return { ...length, fromCompletion: true };
  const isLed = cursor.take(EVERY) || cursor.sees('alternate|alternating|alt');
  return isLed ? cursor.longest(AFTER_EVERY) : undefined;
});
