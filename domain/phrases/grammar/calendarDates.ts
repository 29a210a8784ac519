// "24 Oct", "Oct 24, 2028", "15/1", "2028-10-24"
import { unclear } from '@/domain/phrases/facts';
import type { Reading, Standing } from '@/domain/phrases/facts';
import { DIGITS, opening } from '@/domain/phrases/opening';
import { writtenDateAt } from '@/domain/phrases/writtenDate';
import type { WrittenDate } from '@/domain/phrases/writtenDate';
import { LAST_DAY_OF_MONTH, onDates } from '@/domain/repeats/monthDays';
import { isLocalDate, twoDigits } from '@/domain/time/localDate';
import { isAmount } from './amounts';
import { AFTER_HOUR, EVERYDAY_MONTHS, MONTH } from './names';
import { isLikelyYear, readYear } from './periods';

const A_LEAP_YEAR = 2000;
/** "Chapter 3 Jan 28" */
const HAS_LOOSE_YEAR = /^\d.*[a-z][ ,]+\d\d$|^[a-z].*\d[a-z]*[ ,]+\d\d$/;
/** Idioms, versions and reference numbers. */
const RARELY_A_DATE = /^(?:24\/7|9\/11|\d{8}|(?:\d[.-] ?[1-9]\d?|[1-9]\d[.-] ?\d)[.-] ?\d\d)$/;

const exists = ({ year, month, day }: WrittenDate): boolean =>
  isLocalDate(`${year ?? A_LEAP_YEAR}-${twoDigits(month)}-${twoDigits(day)}`);

/** The last number of "5 Jan 0930" is a time, or an amount. */
function dateAt(text: string, start: number): WrittenDate | undefined {
  const date = writtenDateAt(text, start);
  const isNoYear = date && / (?!19|20)\d{4}$/.test(date.written);
  return isNoYear ? { ...date, year: null, written: date.written.slice(0, -5) } : date;
}

function standingOf({ written, isNumeric }: WrittenDate): Standing {
  if (RARELY_A_DATE.test(written)) return 'follower';
  if (/\d{4}|\d[a-z]/.test(written)) return 'firm';
  if (isNumeric) return 'doubtful';
  return EVERYDAY_MONTHS.test(written) ? 'noun' : 'firm';
}

/** The ways to read it that exist, the user's own first. */
function readingsOf(date: WrittenDate, isMonthFirst: boolean): WrittenDate[] {
  if (!date.isNumeric || date.day === date.month) return [date].filter(exists);
  const swapped = { ...date, day: date.month, month: date.day };
  return (isMonthFirst ? [swapped, date] : [date, swapped]).filter(exists);
}

export const readCalendarDate = opening(['the', DIGITS, MONTH], (cursor): Reading | undefined => {
  const hasThe = cursor.take('the');
  const { kind, text, start } = cursor.peek();
  const date = (kind === 'digits' || MONTH.has(text)) && dateAt(cursor.text, start);
  if (!date || (date.isNumeric && (hasThe || Math.min(date.day, date.month) > LAST_DAY_OF_MONTH)))
    return undefined;
  // "Tax return 2026 March 3"
  if (/^\d{4} /.test(date.written)) return undefined;
  const end = start + date.written.length;
  while (cursor.at < cursor.tokens.length && cursor.peek().start < end) cursor.at++;
  // "Call April 3 times", "1/2 kg"
  const endsInCount = date.year === null && /\d$/.test(date.written);
  if (endsInCount && (isAmount(cursor) || cursor.sees(AFTER_HOUR))) return undefined;

  const standing = standingOf(date);
  const [found, other] = readingsOf(date, cursor.context.dateOrder === 'monthFirst');
  const year = date.year ?? cursor.attempt(readYear);
  // "Rent 1 Feb 2000" may give an amount, and 2000-02-01 cannot.
  const isSureYear = !/[a-z]/.test(date.written) && /20\d\d/.test(date.written);
  const isOddYear =
    year &&
    !isSureYear &&
    (!isLikelyYear(year, cursor.context) || HAS_LOOSE_YEAR.test(date.written));
  if (!found || isOddYear) return unclear(standing);
  const days = { monthDays: onDates(found.day), month: found.month, ...(year && { year }) };
  return { facts: { days, ...(other && { hasTwoOrders: true }) }, standing };
});
