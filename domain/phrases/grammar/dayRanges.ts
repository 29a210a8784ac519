// "from 5 to 20 Feb", "3 aug - 10 aug", "between April and June", "from monday to friday"
import type { Cursor } from '@/domain/phrases/cursor';
import { isPeriodAlone } from '@/domain/phrases/dateNamed';
import { unclear } from '@/domain/phrases/facts';
import type { Days, Reading } from '@/domain/phrases/facts';
import { opening } from '@/domain/phrases/opening';
import { LAST_DAY_OF_MONTH, onDates } from '@/domain/repeats/monthDays';
import { readDigits } from './amounts';
import { readDayOrPeriod, UNTIL } from './bounds';
import { readDays } from './days';
import { THROUGH } from './names';
import { readNamedDays } from './weekdays';

const JOINERS = new Set(THROUGH.split('|'));
/** In tokens: "Friday the 24th of October 2028" */
const LONGEST_DATE = 7;

/** "from monday to friday" names the days of each week. */
export const readFromRun = opening(['from'], (cursor): Reading | undefined => {
  const named = cursor.after('from', readNamedDays);
  if (named?.form !== 'run') return undefined;
  return { facts: { days: { weekdays: named.weekdays }, run: named.joiner }, standing: 'firm' };
});

/** The "3" of "3-10 Aug", or the "10" of "Aug 3-10". */
function readBareDay(cursor: Cursor): Days | undefined {
  const day = readDigits(cursor);
  return day && day <= LAST_DAY_OF_MONTH ? { monthDays: onDates(day) } : undefined;
}

/** Saves reading every date twice. */
function seesJoiner(cursor: Cursor): boolean {
  for (let offset = 1; offset <= LONGEST_DATE; offset++)
    if (JOINERS.has(cursor.peek(offset).text)) return true;
  return false;
}

export const readDayRange = opening(['between|from', readDays], (cursor): Reading | undefined => {
  const isBetween = cursor.take('between');
  const isLed = isBetween || cursor.take('from');
  if (!isLed && !seesJoiner(cursor)) return undefined;
  const from = cursor.attempt(readDayOrPeriod) ?? { days: readBareDay(cursor) };
  const first = from.days;
  const includesPeriod = cursor.take(isBetween ? 'and|&' : THROUGH);
  if (!first || from.clocks || !(includesPeriod || (isLed && cursor.take(UNTIL)))) return undefined;
  const to = cursor.attempt(readDayOrPeriod) ?? {
    days: first.month && first.monthDays ? readBareDay(cursor) : undefined,
  };
  const last = to.days;
  const isDayAlone = (days: Days): boolean => Object.keys(days).join() === 'monthDays';
  // "Apr-Sep" is more likely a season of every year.
  if (!isLed && last?.month && isPeriodAlone(first) && isPeriodAlone(last)) return unclear('bound');
  if (!last || to.clocks || (!isLed && !first.date && !(first.monthDays && last.monthDays)))
    return undefined;
  if (isDayAlone(first) && !last.month && !isLed) return undefined;
  const { month, year } = last;
  const start = isDayAlone(first) && month ? { ...first, month, ...(year && { year }) } : first;
  const until = { days: last, includesPeriod };
  const hasTwoOrders = from.hasTwoOrders ?? to.hasTwoOrders;
  const facts = { start, until, ...(hasTwoOrders && { hasTwoOrders }) };
  return { facts, standing: first.monthDays || first.date ? 'noun' : 'bound' };
});
