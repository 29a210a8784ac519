// How long a repeat goes on: "for 7 days", "for the next six weeks", "10 times"
import type { Cursor } from '@/domain/phrases/cursor';
import { bound, firm, unclear } from '@/domain/phrases/facts';
import type { Facts, Reading } from '@/domain/phrases/facts';
import { DIGITS, opening } from '@/domain/phrases/opening';
import { MEASURES } from '@/domain/phrases/wordClasses';
import { DAY_MINUTES } from '@/domain/time/localDate';
import { LARGEST_DOSE, minutesIn, readCount, readLength } from './amounts';
import { DAY_PARTS, MONTH, UNIT, WEEKDAYS } from './names';
import type { Length } from './names';

const LEADS = 'for|for a total of|stop after|ends after|end after|ending after|repeat';
const ROUNDS =
  'times|time|x|×|occurrences|repeats|sessions|doses|lessons|classes|payments|instalments|installments|visits|appointments';
/** Up to this, "for 3 hours" is how long the task takes. */
const LONGEST_TASK_MINUTES = 12 * 60;
/** Up to this, "x4" may be how many to take. */
const MOST_TABLETS = 8;
const TOTAL = 'in all|in total|total|altogether|only|straight|in a row';

function spanOf(length: Length | undefined): Facts | undefined {
  if (!length) return undefined;
  const { count, unit } = length;
  if (unit !== 'hour' && unit !== 'minute') return { course: { count, unit } };
  const days = minutesIn(length)! / DAY_MINUTES;
  if (minutesIn(length)! <= LONGEST_TASK_MINUTES) return undefined;
  return Number.isInteger(days) ? { course: { count: days, unit: 'day' } } : { isUnclear: true };
}

/** "3 nights", "2 more weeks", "7-day" */
function readCounted(cursor: Cursor): Length | undefined {
  const count = readCount(cursor);
  cursor.take('more|-');
  const each = cursor.pick(DAY_PARTS) ? ({ count: 1, unit: 'day' } as const) : cursor.pick(UNIT);
  return count && each ? { count: count * each.count, unit: each.unit } : undefined;
}

const readAnyLength = (cursor: Cursor): Length | undefined =>
  cursor.attempt(readLength) ?? cursor.attempt(readCounted);

export const readSpan = opening(['over|x|×', LEADS], (cursor): Reading | undefined => {
  const length =
    cursor.after(
      'for the next|for next|over the next|for another',
      () => readAnyLength(cursor) ?? cursor.pick(UNIT),
    ) ?? cursor.after(`${LEADS}|x|×`, readAnyLength);
  const facts = spanOf(length);
  cursor.take(TOTAL);
  return facts && bound(facts);
});

/** Only beside a repeat: "twice a day 7 days", "5 day course". */
export const readBareSpan = opening([DIGITS], (cursor): Reading | undefined => {
  const facts = spanOf(cursor.peek().kind === 'digits' ? readAnyLength(cursor) : undefined);
  if (!facts?.course) return undefined;
  if (cursor.take(`course|${TOTAL}`)) return bound(facts);
  return cursor.at === cursor.tokens.length ? { facts, standing: 'follower' } : undefined;
});

export const readRounds = opening([LEADS, 'x|×', readCount], (cursor): Reading | undefined => {
  const isFirst = cursor.peek(-1).kind === 'break';
  const isLed = cursor.take(LEADS);
  const saysAfter = isLed && cursor.peek(-1).text === 'after';
  const isTimes = !isLed && cursor.take('x|×');
  const count = readCount(cursor);
  const isAmount = cursor.sees('times|time|x|×');
  const isDoses = cursor.sees('doses') || (count === 2 && cursor.sees('x|×'));
  const isBare =
    (isTimes || saysAfter) && !MONTH.has(cursor.peek().text) && !UNIT.has(cursor.peek().text);
  if (count === undefined || !(cursor.take(ROUNDS) || isBare)) return undefined;
  // "2 x 500mg"
  if (
    cursor.peek(-1).text === 'x' &&
    cursor.peek().kind === 'digits' &&
    MEASURES.has(cursor.peek(1).text)
  )
    return undefined;
  const course = { count, unit: 'time' } as const;
  if (cursor.take(TOTAL) || isLed) return bound({ course });
  // "Methotrexate every Monday x4"
  if (count <= (isTimes ? MOST_TABLETS : isDoses ? LARGEST_DOSE : 0)) return unclear('follower');
  // "Squat 20 times every morning" is no course, and "daily 3 times" may not be.
  const isSetOff = isFirst && cursor.peek().kind === 'break';
  const mayBeEach = isAmount && count <= LARGEST_DOSE;
  return {
    facts: { course, ...(mayBeEach && { mayBeEach }) },
    standing: isSetOff ? 'bound' : 'follower',
  };
});

/** "for the next three Mondays", "3 days in a row": courses that say their own days. */
export const readCountedDays = opening(
  ['for|the|next', readCount],
  (cursor): Reading | undefined => {
    const isNext = cursor.take('for the next|the next|next');
    const isLed = isNext || cursor.take('for');
    const count = readCount(cursor);
    if (!count) return undefined;
    const weekday = isLed ? cursor.pick(WEEKDAYS) : undefined;
    if (weekday !== undefined)
      return firm({ eachDays: { weekdays: [weekday] }, course: { count, unit: 'time' } });
    const isInARow = cursor.take('consecutive days|days in a row|days running');
    return isInARow ? firm({ recurs: true, course: { count, unit: 'day' } }) : undefined;
  },
);
