// Where a repeat starts and ends: "starting in april", "until 20 Jan"
import { keptIf } from '@/domain/phrases/cursor';
import type { Cursor } from '@/domain/phrases/cursor';
import { bound } from '@/domain/phrases/facts';
import type { Facts, Reading, TimesOfDay } from '@/domain/phrases/facts';
import { opening } from '@/domain/phrases/opening';
import { seesOtherWord } from './amounts';
import { readDayPartList, readPartOfToday } from './dayParts';
import { readDays } from './days';
import { readMonth, readPeriod, readYear } from './periods';
import { readClocks } from './timesOfDay';

const FROM = 'from|as of|as from|with effect from';
const STARTING =
  'starting|starts|start|beginning|begins|begin|commencing|effective|first on|first one|first dose|first due|next due|next due on|next one|next dose';
export const UNTIL = "until|till|til|untill|' til|up to|up until|up till";
const ENDLESS = 'forever|for ever|indefinitely|ongoing|until further notice';
const ENDING =
  'ending|ends|end|finishing|finishes|finish|stopping|stop|last one|last dose|last day|last on';

/** One day or period, with what else its words say. */
export function readDayOrPeriod(cursor: Cursor): Facts | undefined {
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
    cursor.attempt(() => keptIf(readDayPartList(cursor), () => !seesOtherWord(cursor)));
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
