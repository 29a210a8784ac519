// Where a repeat starts and ends: "starting in april", "until 20 Jan", "from 5 to 20 Feb"
import type { Cursor } from '@/domain/phrases/cursor';
import { isPeriodAlone } from '@/domain/phrases/dateNamed';
import { bound, unclear } from '@/domain/phrases/facts';
import type { Days, Facts, Reading, TimesOfDay } from '@/domain/phrases/facts';
import { opening } from '@/domain/phrases/opening';
import { onDates } from '@/domain/repeats/monthDays';
import { readDigits, seesOtherWord } from './amounts';
import { readDayPartList, readPartOfToday } from './dayParts';
import { readDays } from './days';
import { THROUGH } from './names';
import { readMonth, readPeriod, readYear } from './periods';
import { readClocks } from './timesOfDay';
import { readNamedDays } from './weekdays';

const FROM = 'from|as of|as from|with effect from';
const STARTING =
  'starting|starts|start|beginning|begins|begin|commencing|effective|first on|first one|first dose|first due|next due|next due on|next one|next dose';
const UNTIL = "until|till|til|untill|' til|up to|up until|up till";
const ENDLESS = 'forever|for ever|indefinitely|ongoing|until further notice';
const ENDING =
  'ending|ends|end|finishing|finishes|finish|stopping|stop|last one|last dose|last day|last on';
const JOINERS = new Set(THROUGH.split('|'));
/** In tokens: "Friday the 24th of October 2028" */
const LONGEST_DATE = 7;

/** One day or period, with what else its words say. */
function readDayOrPeriod(cursor: Cursor): Facts | undefined {
  const facts = readDays(cursor)?.facts;
  if (facts) return facts.eachDays || facts.run ? undefined : facts;
  const year = cursor.attempt(readYear);
  const days = year ? { year } : readMonth(cursor);
  return days && { days };
}

function readStartTime(cursor: Cursor, isLed: boolean): Facts | undefined {
  // "From 15 March night shift"
  const dayParts =
    cursor.after('in the|at', readDayPartList) ??
    cursor.attempt(() => [readDayPartList(cursor)].find(() => !seesOtherWord(cursor)));
  const clocks = cursor.attempt(() => readClocks(cursor, isLed))?.facts;
  return (dayParts ?? clocks) && { ...dayParts, ...clocks };
}

/** One time is when it starts. A list or a range gives the times of each day. */
function asStart({ days, clocks, dayParts, ...rest }: Facts): Facts {
  const time: TimesOfDay = { ...(clocks && { clocks }), ...(dayParts && { dayParts }) };
  const isOne = (clocks ?? dayParts)?.length === 1 && !rest.lastClock;
  return { ...rest, ...(days && { start: days }), ...(isOne ? { startTime: time } : time) };
}

function readBeginning(cursor: Cursor): Reading | undefined {
  cursor.take('from|on|from on');
  if (cursor.take('now|now on')) return bound({ isFromNow: true });
  const readDay = (): Facts | undefined =>
    cursor.attempt(readPartOfToday)?.facts ??
    cursor.attempt(readDayOrPeriod) ??
    cursor.after('in|on|at', readDayOrPeriod);
  const day = readDay();
  const time = cursor.attempt(() => readStartTime(cursor, !day));
  const facts = (day ?? time) && { ...(day ?? readDay()), ...time };
  cursor.take('onwards|onward');
  return facts && bound(asStart(facts));
}

export const readStart = opening([FROM], (cursor) => cursor.after(FROM, readBeginning));

/** "from monday to friday" names the days of each week. */
export const readFromRun = opening(['from'], (cursor): Reading | undefined => {
  const named = cursor.after('from', readNamedDays);
  if (named?.form !== 'run') return undefined;
  return { facts: { days: { weekdays: named.weekdays }, run: named.joiner }, standing: 'firm' };
});

function readLastDay(cursor: Cursor, includesPeriod: boolean): Facts | undefined {
  const isIncluded = cursor.take('and including');
  const { days, clocks, ...rest } = cursor.past('on|in', readDayOrPeriod) ?? {};
  if (clocks || !days) return 'isUnclear' in rest ? { isUnclear: true } : undefined;
  const isInclusive = cursor.take('inclusive') || isIncluded || includesPeriod;
  return { ...rest, until: { days, includesPeriod: isInclusive } };
}

export const readUntil = opening(
  ['for|through|thru', ENDLESS, UNTIL],
  (cursor): Reading | undefined => {
    const rest = cursor.after('for the rest of|for the remainder of', readPeriod);
    if (rest) return bound({ until: { days: rest, includesPeriod: true } });
    if (cursor.take(ENDLESS)) return { facts: { recurs: true }, standing: 'follower' };
    const isThrough = cursor.take('through|thru|through to');
    const facts = (isThrough || cursor.take(UNTIL) || undefined) && readLastDay(cursor, isThrough);
    return facts && bound(facts);
  },
);

/** Only beside a repeat. In "term starts 5 Jan" and "trial ends Friday" the verb is the title's. */
export const readVerbBound = opening(['to', ENDING, STARTING], (cursor): Reading | undefined => {
  const to = cursor.after('to', () => readLastDay(cursor, true));
  if (to) return { facts: to, standing: 'follower' };
  const end = cursor.after(ENDING, () => readLastDay(cursor, true));
  return end ? bound(end) : cursor.after(STARTING, readBeginning);
});

/** The "3" of "3-10 Aug", or the "10" of "Aug 3-10". */
function readBareDay(cursor: Cursor): Days | undefined {
  const day = readDigits(cursor);
  return day && day <= 31 ? { monthDays: onDates(day) } : undefined;
}

/** Saves reading every date twice. */
function seesJoiner(cursor: Cursor): boolean {
  for (let offset = 1; offset <= LONGEST_DATE; offset++)
    if (JOINERS.has(cursor.peek(offset).text)) return true;
  return false;
}

/** "from 5 to 20 Feb", "3 aug - 10 aug", "between April and June" */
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
