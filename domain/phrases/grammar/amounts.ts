// Numbers and lengths of time, in digits or words.
import { keptIf, tableOf } from '@/domain/phrases/cursor';
import type { Cursor, Table } from '@/domain/phrases/cursor';
import { DIGITS, opening } from '@/domain/phrases/opening';
import { FUNCTION_WORDS, MEASURES } from '@/domain/phrases/wordClasses';
import { DAY_MINUTES } from '@/domain/time/localDate';
import { DAY_PART, MONTH, UNIT, WEEKDAY, WEEKDAYS } from './names';
import type { Length, Unit } from './names';

const countingUp = (words: string, step = 1): Table<number> =>
  tableOf(Object.fromEntries(words.split(' ').map((word, index) => [word, (index + 1) * step])));

const ONES = countingUp(
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
);
const TENS = countingUp('ten twenty thirty forty fifty sixty seventy eighty ninety', 10);
const ORDINALS = countingUp(
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth',
);
const TENTHS = countingUp('tenth twentieth thirtieth', 10);
/** Up to this, a number beside a time may be a dose: "2 at night". */
export const LARGEST_DOSE = 4;
const SUFFIX = 'st|nd|rd|th';

const LETTER_UNITS = tableOf<Length>({
  m: { count: 1, unit: 'minute' },
  h: { count: 1, unit: 'hour' },
  d: { count: 1, unit: 'day' },
  w: { count: 1, unit: 'week' },
  y: { count: 1, unit: 'year' },
});
const FRACTIONS = tableOf<Length>({
  'half an hour|half hour|a half hour|half - hour': { count: 30, unit: 'minute' },
  'a quarter of an hour|quarter of an hour': { count: 15, unit: 'minute' },
  'half a year|half year': { count: 6, unit: 'month' },
});
const MINUTES: Partial<Record<Unit, number>> = {
  minute: 1,
  hour: 60,
  day: DAY_MINUTES,
  week: 7 * DAY_MINUTES,
};

export const isNumber = (word: string): boolean =>
  /^\d+$/.test(word) || ONES.has(word) || TENS.has(word);

export function readDigits(cursor: Cursor): number | undefined {
  const { kind, text } = cursor.peek();
  if (kind !== 'digits') return undefined;
  cursor.at++;
  return Number(text.replaceAll(',', ''));
}

/** The "one" of "twenty-one", or the "first" of "twenty first". */
const readOnes = (cursor: Cursor, table: Table<number>): number | undefined =>
  cursor.past('-', () => keptIf(cursor.pick(table), (ones) => ones < 10));

export const readCount = opening([DIGITS, ONES, TENS], (cursor): number | undefined => {
  const digits = readDigits(cursor);
  if (digits !== undefined) return cursor.takeGlued(SUFFIX) ? undefined : digits;
  const ones = cursor.pick(ONES);
  if (ones) return ones;
  const tens = cursor.pick(TENS);
  return tens && tens + (readOnes(cursor, ONES) ?? 0);
});

export const readOrdinal = opening(
  [DIGITS, ORDINALS, TENTHS, TENS],
  (cursor): number | undefined => {
    const digits = readDigits(cursor);
    if (digits !== undefined) return cursor.takeGlued(SUFFIX) ? digits : undefined;
    const word = cursor.pick(ORDINALS) ?? cursor.pick(TENTHS);
    if (word) return word;
    const tens = cursor.pick(TENS);
    const ones = tens && readOnes(cursor, ORDINALS);
    return ones && tens + ones;
  },
);

/** Undefined for months and years, which have no fixed length. */
export function minutesIn({ count, unit }: Length): number | undefined {
  const minutes = MINUTES[unit];
  return minutes && count * minutes;
}

function whole(length: Length): Length | undefined {
  if (Number.isInteger(length.count)) return length;
  if (length.unit === 'year') return whole({ count: length.count * 12, unit: 'month' });
  return length.unit === 'hour' ? whole({ count: length.count * 60, unit: 'minute' }) : undefined;
}

function readDecimals(cursor: Cursor): number | undefined {
  const isThere = cursor.takeGlued('.') && cursor.peek().isGlued;
  const { text } = cursor.peek();
  return isThere && readDigits(cursor) !== undefined ? Number(`0.${text}`) : undefined;
}

/** "a week", "90 mins", "1.5 hours", "an hour and a half", "30m" */
export const readOneUnit = opening([FRACTIONS, 'a|an', readCount], (cursor): Length | undefined => {
  const fraction = cursor.pick(FRACTIONS);
  if (fraction) return fraction;
  const count = cursor.take('a|an') ? 1 : readCount(cursor);
  if (count === undefined) return undefined;
  const extra = cursor.take('and a half') ? 0.5 : (cursor.attempt(readDecimals) ?? 0);
  const each = cursor.pick(UNIT) ?? (cursor.peek().isGlued ? cursor.pick(LETTER_UNITS) : undefined);
  if (!each) return undefined;
  const more = cursor.take('and a half') ? 0.5 : cursor.take('and a quarter') ? 0.25 : 0;
  return whole({ count: (count + extra + more) * each.count, unit: each.unit });
});

const SMALLER: Partial<Record<Unit, Unit>> = { hour: 'minute', day: 'hour', week: 'day' };

/** As `readOneUnit`, and also "1 hour 30 minutes", "1h30" and "2 weeks and 3 days". */
export function readLength(cursor: Cursor, joiner = 'and'): Length | undefined {
  const first = readOneUnit(cursor);
  const unit = first && SMALLER[first.unit];
  if (!first || !unit) return first;
  const ratio = MINUTES[first.unit]! / MINUTES[unit]!;
  const readRest = (): number | undefined => {
    const length = readOneUnit(cursor);
    // "In 3 weeks 30 day trial ends"
    const isPart =
      length?.unit === unit &&
      length.count < ratio &&
      !/^(?:day|hour|d)$/.test(length.count > 1 ? cursor.peek(-1).text : '');
    return isPart && !(unit === 'day' && seesOtherWord(cursor)) ? length.count : undefined;
  };
  const rest =
    cursor.past(joiner, readRest) ?? (cursor.peek().isGlued ? readDigits(cursor) : undefined);
  return rest === undefined ? first : { count: first.count * ratio + rest, unit };
}

/** Whether the number before the cursor counts what comes next: "3 times", "2 tablets". */
export function isAmount(cursor: Cursor): boolean {
  const { text } = cursor.peek();
  return MEASURES.has(text) || UNIT.has(text) || cursor.sees('times|x|of a|of an');
}

/** Whether a word comes next that belongs to no schedule, and that the last one could describe. */
export function seesOtherWord(cursor: Cursor): boolean {
  const { kind, text } = cursor.peek();
  const isCalendarWord = [WEEKDAY, WEEKDAYS, MONTH, DAY_PART].some((names) => names.has(text));
  return kind === 'letters' && !isCalendarWord && !FUNCTION_WORDS.has(text);
}

/** Whether an amount comes before the cursor, which "a week" would make a rate: "15mg a week". */
export function followsAmount(cursor: Cursor): boolean {
  const { kind, text } = cursor.peek(-1);
  return kind === 'digits' || isNumber(text) || MEASURES.has(text);
}
