// How often: "every other week", "each monday", "twice a day", "21 days on 7 off", "monthly"
import { tableOf } from '@/domain/phrases/cursor';
import type { Cursor } from '@/domain/phrases/cursor';
import { firm, unclear } from '@/domain/phrases/facts';
import type { Facts, Reading } from '@/domain/phrases/facts';
import { DIGITS, longestOf, opening } from '@/domain/phrases/opening';
import { MEASURES } from '@/domain/phrases/wordClasses';
import { WORKDAYS } from '@/domain/repeats/monthDays';
import { FREQUENCIES, FREQUENCY_UNITS } from '@/domain/repeats/rule';
import { followsAmount, minutesIn, readCount, readLength, readOrdinal } from './amounts';
import { readDayPartList } from './dayParts';
import { readDays, takeLead } from './days';
import { EVERY, UNIT } from './names';
import type { Length } from './names';
import { readMonth } from './periods';
import { readNamedDays } from './weekdays';

const ADVERB = tableOf<Length>({
  'hourly|hrly': { count: 1, unit: 'hour' },
  'daily|everyday|nightly': { count: 1, unit: 'day' },
  'weekly|wkly': { count: 1, unit: 'week' },
  fortnightly: { count: 2, unit: 'week' },
  'monthly|mthly': { count: 1, unit: 'month' },
  quarterly: { count: 3, unit: 'month' },
  'semiannually|semi - annually|semi annually|half - yearly|half yearly': {
    count: 6,
    unit: 'month',
  },
  'yearly|annually|annual': { count: 1, unit: 'year' },
});
const FORTNIGHTLY = 'biweekly|bi - weekly|bi weekly';
/** Each means twice in the period to some people, and every other period to others. */
const TWO_WAYS =
  'bimonthly|bi - monthly|bi monthly|semimonthly|semi - monthly|semi monthly|biannually|bi - annually|biannual';
const TIMES = tableOf({ once: 1, twice: 2, thrice: 3 });
/** As prescriptions write them. */
const DOSES_A_DAY = tableOf({ 'od|qd': 1, 'bd|bid': 2, 'tds|tid': 3, 'qds|qid': 4 });
const OTHER = 'other|alternate|alternating|alt';
const MONTHS_IN_YEAR = 12;

export function paceOf(length: Length): Facts {
  const freq = FREQUENCIES.find((each) => FREQUENCY_UNITS[each] === length.unit);
  return freq ? { pace: { freq, interval: length.count } } : { everyMinutes: minutesIn(length) };
}

const times = ({ count, unit }: Length, factor: number): Length => ({
  count: count * factor,
  unit,
});

const readInterval = (cursor: Cursor): number =>
  cursor.take(OTHER) ? 2 : (cursor.attempt(readOrdinal) ?? cursor.attempt(readCount) ?? 1);

/** After "every": "day", "3rd month", "90 minutes" */
function readUnits(cursor: Cursor): Facts | undefined {
  const length = cursor.attempt(readLength);
  if (length) return paceOf(length);
  const isFirst = cursor.sees('first|1 st');
  const interval = readInterval(cursor);
  const unit = isFirst ? undefined : cursor.pick(UNIT);
  if (unit?.unit === 'day') cursor.take('of the week');
  return unit && paceOf(times(unit, interval));
}

/** After "every": "monday", "other weekend", "second tuesday" */
function readWeeks(cursor: Cursor): Facts | undefined {
  const isNth = cursor.attempt(() => [readOrdinal(cursor)].find((nth) => nth && nth !== 2));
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

const readEvery = opening([EVERY, OTHER], (cursor): Facts | undefined => {
  // As Todoist writes a repeat that counts from completion.
  const length = cursor.after('every !', readUnits);
  if (length) return { ...length, fromCompletion: true };
  const isLed = cursor.take(EVERY) || cursor.sees('alternate|alternating|alt');
  return isLed ? cursor.longest(AFTER_EVERY) : undefined;
});

/** "daily", "6-monthly", "8 hourly" */
const readAdverb = opening(
  [TWO_WAYS, FORTNIGHTLY, 'weeknights|week', ADVERB, readCount],
  (cursor): Reading | undefined => {
    if (cursor.take(TWO_WAYS)) return unclear('adverb');
    if (cursor.take(FORTNIGHTLY))
      return {
        facts: { pace: { freq: 'weekly', interval: 2 }, daysARound: 1 },
        standing: 'adverb',
      };
    if (cursor.take('weeknights|week nights'))
      return {
        facts: { eachDays: { weekdays: WORKDAYS }, dayParts: ['night'] },
        standing: 'adverb',
      };
    const count = cursor.attempt(readCount);
    const isJoined = count !== undefined && cursor.takeGlued('-');
    const dayParts = cursor.sees('nightly') && { dayParts: ['night' as const] };
    const length = cursor.pick(ADVERB);
    if (!length) return undefined;
    if (count === undefined || isJoined || length.unit === 'hour')
      return { facts: { ...paceOf(times(length, count ?? 1)), ...dayParts }, standing: 'adverb' };
    // "Take 2 daily" and "pay 50 monthly" give an amount. "6 monthly" may give an interval.
    return length.unit !== 'day' && count > 1 && count <= MONTHS_IN_YEAR
      ? unclear('adverb')
      : undefined;
  },
);

function readHowManyTimes(cursor: Cursor): number | undefined {
  const count = cursor.pick(TIMES);
  return count ?? [readCount(cursor)].find(() => cursor.take('times|time|x|×'));
}

/** "twice a day", "3x weekly", "once every 2 weeks" */
const readTimesARound = opening([TIMES, readCount], (cursor): Facts | undefined => {
  const count = readHowManyTimes(cursor);
  if (!count) return undefined;
  const adverb = cursor.past('-', () => cursor.pick(ADVERB));
  const round = adverb
    ? paceOf(adverb)
    : (cursor.after(`a|an|per|/|in|in a|${EVERY}`, readUnits) ??
      (cursor.sees('day|week') ? readUnits(cursor) : undefined));
  const { pace } = round ?? {};
  if (!pace) return round && (count === 1 ? round : { isUnclear: true });
  if (pace.freq !== 'daily') return { pace, daysARound: count };
  return pace.interval === 1 ? { timesADay: count } : { pace, timesADay: count };
});

/** "500mg tds", "q8h" */
const readShorthand = opening(['q', DOSES_A_DAY], (cursor): Facts | undefined => {
  const step = cursor.after('q', readLength);
  if (step) return paceOf(step);
  const followsDose = MEASURES.has(cursor.peek(-1).text);
  const timesADay = cursor.pick(DOSES_A_DAY);
  const leadsCourse = cursor.sees('for|x') && cursor.peek(1).kind === 'digits';
  return timesADay && (followsDose || leadsCourse) ? { timesADay } : undefined;
});

/** "£950 a month", "one a day". "2 tablets a day" does not say whether they are taken together. */
const readRate = opening(['a|per'], (cursor): Reading | undefined => {
  const before = [cursor.peek(-1).text, cursor.peek(-2).text];
  const length = followsAmount(cursor) ? cursor.after('a|per', () => cursor.pick(UNIT)) : undefined;
  if (!length || length.unit === 'hour' || length.unit === 'minute') return undefined;
  const isOne = before.some((word) => word === '1' || word === 'one');
  const isDose = /^(?:tablets|pills|capsules|doses|puffs|drops|[2-9]|two|three|four)$/.test(
    before[0]!,
  );
  return isDose && !isOne ? unclear('adverb') : { facts: paceOf(length), standing: 'adverb' };
});

/** "on a daily basis", "7 days a week" */
const readIdiom = opening(['on|seven', DIGITS], (cursor): Facts | undefined => {
  if (cursor.take('7 days a week|seven days a week')) return paceOf({ count: 1, unit: 'day' });
  const length = cursor.after('on a|on an', () => cursor.pick(ADVERB));
  return length && cursor.take('basis') ? paceOf(length) : undefined;
});

const readFacts = longestOf([readIdiom, readEvery, readTimesARound, readShorthand]);

const readFirm = opening([readFacts], (cursor): Reading | undefined => {
  const facts = readFacts(cursor);
  return facts && firm(facts);
});

const readUnled = longestOf([readFirm, readAdverb, readRate]);
const LEADS = 'due|repeat|repeats|repeating|repeated|recurring|recurs';

export const readPace = opening([LEADS, 'on', readUnled], (cursor): Reading | undefined => {
  const isLed = takeLead(cursor, LEADS);
  if (!isLed && cursor.sees('on every|on each|on alternate|on alternating|on weeknights'))
    takeLead(cursor, 'on');
  const reading = readUnled(cursor);
  if (reading) cursor.take('thereafter|after that');
  return reading && isLed ? { ...reading, standing: 'firm' } : reading;
});
