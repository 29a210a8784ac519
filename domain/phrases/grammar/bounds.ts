// Where a repeat starts and ends: "starting in april", "until 20 Jan", "for six weeks", "10 times"
import type { Cursor } from '@/domain/phrases/cursor';
import type { Days, Facts, Reading, TimesOfDay } from '@/domain/phrases/facts';
import { onDates } from '@/domain/repeats/monthDays';
import type { Course } from '@/domain/repeats/rule';
import { DAY_MINUTES } from '@/domain/time/localDate';
import { minutesIn, readCount, readDigits, readLength } from './amounts';
import { readDays } from './days';
import { DAY_PARTS, THROUGH, UNIT } from './names';
import { readMonth, readPeriod, readYear } from './periods';
import { readClocks, readDayPartList, readPartOfToday } from './timesOfDay';
import { readNamedDays } from './weekdays';

const FROM = 'from|as of|as from|with effect from';
const STARTING =
  'starting|starts|start|beginning|begins|begin|commencing|effective|first on|first one|first dose|first due';
const UNTIL = "until|till|til|untill|' til|up to|up until|up till";
const ENDING = 'ending|ends|end|finishing|finishes|finish|stopping|stop|last one|last dose|last on';
const ROUNDS =
  'times|time|x|×|occurrences|repeats|sessions|doses|lessons|classes|payments|instalments|installments|visits|appointments';
/** Up to this, "2 doses" may be what is taken each time. */
const LARGEST_DOSE = 4;
/** Up to this, "for 3 hours" is how long the task takes. */
const LONGEST_TASK_MINUTES = 12 * 60;

const bound = (facts: Facts): Reading => ({ facts, standing: 'bound' });

/** One day or period, with what else its words say. */
function readDayOrPeriod(cursor: Cursor): Facts | undefined {
  const facts = readDays(cursor)?.facts;
  if (facts) return facts.eachDays || facts.isRun ? undefined : facts;
  const year = cursor.attempt(readYear);
  const days = year ? { year } : readMonth(cursor);
  return days && { days };
}

function readStartTime(cursor: Cursor, isLed: boolean): Facts | undefined {
  const dayParts = cursor.past('in the|at', readDayPartList);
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

export const readStart = (cursor: Cursor): Reading | undefined => cursor.after(FROM, readBeginning);

/** "from monday to friday" names the days of each week. */
export function readFromRun(cursor: Cursor): Reading | undefined {
  const named = cursor.after('from', readNamedDays);
  if (named?.form !== 'run') return undefined;
  return { facts: { days: { weekdays: named.weekdays }, isRun: true }, standing: 'firm' };
}

function readLastDay(cursor: Cursor, includesPeriod: boolean): Facts | undefined {
  const isIncluded = cursor.take('and including');
  const { days, clocks, ...rest } = cursor.past('on|in', readDayOrPeriod) ?? {};
  if (clocks || !days) return 'isUnclear' in rest ? { isUnclear: true } : undefined;
  const isInclusive = cursor.take('inclusive') || isIncluded || includesPeriod;
  return { ...rest, until: { days, includesPeriod: isInclusive } };
}

export function readUntil(cursor: Cursor): Reading | undefined {
  const rest = cursor.after('for the rest of|for the remainder of', readPeriod);
  if (rest) return bound({ until: { days: rest, includesPeriod: true } });
  if (cursor.take('forever|for ever|indefinitely|ongoing|until further notice'))
    return { facts: { recurs: true }, standing: 'follower' };
  const isThrough = cursor.take('through|thru|through to');
  const facts = (isThrough || cursor.take(UNTIL) || undefined) && readLastDay(cursor, isThrough);
  return facts && bound(facts);
}

/** Only beside a repeat. In "term starts 5 Jan" and "trial ends Friday" the verb is the title's. */
export function readVerbBound(cursor: Cursor): Reading | undefined {
  const end = cursor.after(ENDING, () => readLastDay(cursor, true));
  return end ? bound(end) : cursor.after(STARTING, readBeginning);
}

/** The "3" of "3-10 Aug", or the "10" of "Aug 3-10". */
function readDayNumber(cursor: Cursor): Days | undefined {
  const day = readDigits(cursor);
  return day && day <= 31 ? { monthDays: onDates(day) } : undefined;
}

/** "from 5 to 20 Feb", "3 aug - 10 aug", "between April and June" */
export function readDayRange(cursor: Cursor): Reading | undefined {
  const isBetween = cursor.take('between');
  const isLed = isBetween || cursor.take('from');
  const from = cursor.attempt(readDayOrPeriod) ?? { days: readDayNumber(cursor) };
  const first = from.days;
  const includesPeriod = cursor.take(isBetween ? 'and|&' : THROUGH);
  if (!first || from.clocks || !(includesPeriod || (isLed && cursor.take(UNTIL)))) return undefined;
  const to = cursor.attempt(readDayOrPeriod) ?? {
    days: first.month && first.monthDays ? readDayNumber(cursor) : undefined,
  };
  const last = to.days;
  const isDayAlone = (days: Days): boolean => Object.keys(days).join() === 'monthDays';
  if (!last || to.clocks || (!isLed && !first.date && !(first.monthDays && last.monthDays)))
    return undefined;
  if (isDayAlone(first) && !last.month && !isLed) return undefined;
  const { month, year } = last;
  const start = isDayAlone(first) && month ? { ...first, month, ...(year && { year }) } : first;
  const until = { days: last, includesPeriod };
  const hasTwoOrders = from.hasTwoOrders ?? to.hasTwoOrders;
  const facts = { start, until, ...(hasTwoOrders && { hasTwoOrders }) };
  return { facts, standing: first.monthDays || first.date ? 'noun' : 'bound' };
}

function readSpan(cursor: Cursor, isNext: boolean): Course | 'unclear' | undefined {
  const days = cursor.attempt(() => [readCount(cursor)].find(() => cursor.pick(DAY_PARTS)));
  if (days) return { count: days, unit: 'day' };
  const length = cursor.attempt(readLength) ?? (isNext ? cursor.pick(UNIT) : undefined);
  if (!length) return undefined;
  const { count, unit } = length;
  if (unit !== 'hour' && unit !== 'minute') return { count, unit };
  const minutes = minutesIn(length)!;
  if (minutes <= LONGEST_TASK_MINUTES) return undefined;
  return minutes % DAY_MINUTES === 0 ? { count: minutes / DAY_MINUTES, unit: 'day' } : 'unclear';
}

/** "for 7 days", "x 7 days", "for the next six weeks", "10 times", "x10", "stop after 6 sessions" */
export function readCourse(cursor: Cursor): Reading | undefined {
  const isTimes = cursor.take('x|×');
  const isNext = cursor.take('for the next|for next|over the next');
  const isLed =
    isTimes ||
    isNext ||
    cursor.take('for|for a total of|stop after|ends after|end after|ending after|repeat');
  const span = isLed ? cursor.attempt(() => readSpan(cursor, isNext)) : undefined;
  if (span) {
    cursor.take('only|straight|in a row|in total|total');
    return bound(span === 'unclear' ? { isUnclear: true } : { course: span });
  }
  const count = readCount(cursor);
  const mayBeDose = !isLed && cursor.sees('doses') && (count ?? 0) <= LARGEST_DOSE;
  if (count === undefined || (!cursor.take(ROUNDS) && !isTimes)) return undefined;
  const isTotal = cursor.take('in all|in total|total|altogether|only');
  if (mayBeDose && !isTotal) return undefined;
  // "Squat 20 times every morning" is no course.
  return {
    facts: { course: { count, unit: 'time' } },
    standing: isTotal || (isLed && !isTimes) ? 'bound' : 'follower',
  };
}
