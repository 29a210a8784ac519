// "the 15th", "the 1st and 3rd friday of the month", "the last working day", "end of March"
import { keptIf, tableOf } from '@/domain/phrases/cursor';
import type { Cursor } from '@/domain/phrases/cursor';
import type { Days, Facts, Reading, Standing } from '@/domain/phrases/facts';
import { opening } from '@/domain/phrases/opening';
import { TASK_VERBS } from '@/domain/phrases/wordClasses';
import { LAST_DAY_OF_MONTH } from '@/domain/repeats/monthDays';
import type { MonthDay } from '@/domain/repeats/monthDays';
import { isAmount, readDigits, readOrdinal, seesOtherWord } from './amounts';
import {
  AFTER_HOUR,
  AND,
  EVERY,
  EVERYDAY_MONTHS,
  MONTH,
  WEEKDAYS,
  WORKING_DAY,
  WORKING_DAYS,
} from './names';
import { periodOf, readMonth, readPeriod, readYear } from './periods';
import { readWeekday } from './weekdays';

type Item = Pick<MonthDay, 'nth'> & Partial<MonthDay>;

const KIND = tableOf<MonthDay['of']>({
  'day|days': 'day',
  [`${WORKING_DAY}|${WORKING_DAYS}`]: 'workday',
});
const EDGE = tableOf<Days['edge']>({ 'start|beginning': 'first', end: 'last' });
const WEEKS_IN_MONTH = 4;

function readNth(cursor: Cursor): number | undefined {
  if (cursor.take('last|final')) return -1;
  if (cursor.take('penultimate|next to last')) return -2;
  const nth = readOrdinal(cursor);
  if (!nth || nth > LAST_DAY_OF_MONTH) return undefined;
  return cursor.take('last|- last|to last|- to - last|from last|- from - last') ? -nth : nth;
}

function readItem(cursor: Cursor): Item | undefined {
  cursor.take('the');
  const nth = readNth(cursor);
  if (nth === undefined) return undefined;
  // A 15th Friday is "the 15th, Friday".
  const isWeekly = Math.abs(nth) <= WEEKS_IN_MONTH + 1;
  const weekday = isWeekly ? (cursor.pick(WEEKDAYS) ?? readWeekday(cursor)) : undefined;
  return { nth, of: weekday ?? cursor.pick(KIND) };
}

/** The "15" of "on the 15" or "the 1st and 15". */
function readBareItem(cursor: Cursor): Item | undefined {
  const nth = readDigits(cursor);
  const isAlone = cursor.isBetweenWords && !isAmount(cursor) && !cursor.sees(AFTER_HOUR);
  return nth && nth <= LAST_DAY_OF_MONTH && isAlone ? { nth } : undefined;
}

/** "working day 5" */
function readNumbered(cursor: Cursor): Item | undefined {
  const of = cursor.pick(KIND);
  const item = readBareItem(cursor);
  return item && { ...item, of };
}

const readFirstItem = (cursor: Cursor): Item | undefined =>
  cursor.attempt(readItem) ??
  cursor.after('the', readBareItem) ??
  cursor.attempt(() =>
    keptIf(readNumbered(cursor), () => cursor.sees('of every|of each|of the month')),
  );

const readLaterItem = (cursor: Cursor): Item | undefined =>
  cursor.after(AND, readItem) ??
  cursor.after(AND, () => keptIf(readBareItem(cursor), () => !seesOtherWord(cursor)));

/** In "the first and third Friday" both are Fridays. In "the 15th and last Friday" one is a date. */
function withKinds(items: Item[]): MonthDay[] {
  let shared: MonthDay['of'] = 'day';
  return items.reduceRight<MonthDay[]>((days, { nth, of }) => {
    shared = of ?? shared;
    days.unshift({ nth, of: of ?? (nth <= WEEKS_IN_MONTH ? shared : 'day') });
    return days;
  }, []);
}

/** What the days are "of". Before "every", the pace that follows says so. */
function readWhole(cursor: Cursor, days: Days): Facts | undefined {
  const isLed = cursor.take('of|in');
  if (isLed && cursor.take('every quarter|each quarter'))
    return { eachDays: days, pace: { freq: 'monthly', interval: 3 }, isInQuarters: true };
  if (isLed && cursor.sees(EVERY)) return { days };
  if (isLed && days.monthDays && cursor.take('the month|month|a month')) return { eachDays: days };
  const isNamed = isLed || cursor.sees('next|this');
  const period = isNamed ? readPeriod(cursor) : readMonth(cursor);
  return period && { days: { ...days, ...period } };
}

function standingAlone(items: Item[], written: string): Standing {
  const isDate = items.every(({ nth, of }) => nth > 0 && of === undefined);
  const isFigure = /^the \d+[a-z]|^(?![1-3][a-z])\d/.test(written);
  return isDate && isFigure ? 'doubtful' : 'dependent';
}

export const readMonthDays = opening(
  ['the|last|final|penultimate|next', KIND, readOrdinal],
  (cursor): Reading | undefined => {
    const { start } = cursor.peek();
    const items = cursor.list(readFirstItem, readLaterItem);
    if (!items) return undefined;
    const written = cursor.text.slice(start, cursor.peek(-1).end);
    const days = { monthDays: withKinds(items) };
    const facts = cursor.attempt(() => readWhole(cursor, days));
    if (facts) return { facts, standing: 'firm' };
    // "1st and 3rd Tuesday"
    if (items.length > 1 && typeof items.at(-1)!.of === 'number' && !cursor.sees('of'))
      return { facts: { eachDays: days }, standing: 'noun' };
    // "First" and "last" by themselves are ordinary words.
    if (/^[a-z]+$/.test(written) || /^the (?:last|final)$/.test(written)) return undefined;
    return { facts: { days }, standing: standingAlone(items, written) };
  },
);

/** After "on" or "due": the "5" of "every month on 5", or "day 15". */
export function readDayNumber(cursor: Cursor): Reading | undefined {
  const followsMonth = /^month(?:s|ly)?$/.test(cursor.peek(-2).text);
  const item = readNumbered(cursor);
  const isMonthly = followsMonth || cursor.sees('every month|each month|monthly');
  return item && isMonthly
    ? { facts: { days: { monthDays: withKinds([item]) } }, standing: 'dependent' }
    : undefined;
}

/** "March the 5th", "July fourth" */
export const readMonthThenDays = opening([MONTH], (cursor): Reading | undefined => {
  // "Call Jan first"
  const mayBeName = EVERYDAY_MONTHS.test(cursor.peek().text) && cursor.peek(1).text === 'first';
  const month = readMonth(cursor);
  const items = month && cursor.list(readItem, readLaterItem);
  if (!items?.every(({ nth, of }) => nth > 0 && of === undefined)) return undefined;
  const year = cursor.past(',', readYear);
  const days = { ...month, monthDays: withKinds(items), ...(year && { year }) };
  return {
    facts: { days },
    standing: mayBeName && TASK_VERBS.has(cursor.peek(-3).text) ? 'follower' : 'noun',
  };
});

/** "the start of next month", "end of each month", "month end" */
export const readEdge = opening(['the|month|eom', EDGE], (cursor): Reading | undefined => {
  if (cursor.take('month end|month - end|eom')) {
    const period = periodOf('month', 0, cursor.context);
    return { facts: { days: { edge: 'last', period } }, standing: 'doubtful' };
  }
  cursor.take('the');
  const edge = cursor.pick(EDGE);
  const facts = edge && (cursor.sees('of') || undefined) && readWhole(cursor, { edge });
  return facts && { facts, standing: 'doubtful' };
});
