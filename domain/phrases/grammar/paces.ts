// How often: "monthly", "twice a day", "£950 a month", and whatever follows "every"
import { keptIf, tableOf } from '@/domain/phrases/cursor';
import type { Cursor } from '@/domain/phrases/cursor';
import { firm, unclear } from '@/domain/phrases/facts';
import type { Facts, Reading } from '@/domain/phrases/facts';
import { DIGITS, longestOf, opening } from '@/domain/phrases/opening';
import { MEASURES } from '@/domain/phrases/wordClasses';
import { WORKDAYS } from '@/domain/repeats/monthDays';
import { followsAmount, readCount, readLength } from './amounts';
import { takeLead } from './days';
import { readEvery, readUnits } from './every';
import { multiplied, paceOf } from './lengthPace';
import { EVERY, UNIT } from './names';
import type { Length } from './names';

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
const MONTHS_IN_YEAR = 12;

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
      return {
        facts: { ...paceOf(multiplied(length, count ?? 1)), ...dayParts },
        standing: 'adverb',
      };
    // "Take 2 daily" and "pay 50 monthly" give an amount. "6 monthly" may give an interval.
    return length.unit !== 'day' && count > 1 && count <= MONTHS_IN_YEAR
      ? unclear('adverb')
      : undefined;
  },
);

function readHowManyTimes(cursor: Cursor): number | undefined {
  const count = cursor.pick(TIMES);
  return count ?? keptIf(readCount(cursor), () => cursor.take('times|time|x|×'));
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
