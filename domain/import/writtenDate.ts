import { DAY_MINUTES, isLocalTime, MINUTE_MS, twoDigits } from '@/domain/time/localDate';
import type { LocalTime } from '@/domain/time/localDate';
import { toInstant } from '@/domain/time/moment';

export interface WrittenTime {
  time: LocalTime;
  /** Minutes ahead of UTC, when a zone is written. */
  offsetMin: number | null;
  /** Whatever follows. */
  rest: string;
}

/** A date as a cell has it. It may not exist. */
export interface WrittenDate {
  year: number | null;
  month: number;
  day: number;
  /** True for 05/01/2027, whose day and month may be the other way round. */
  isNumeric: boolean;
  clock: WrittenTime | null;
  rest: string;
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])\\.?';
const DAY = '(\\d{1,2})(?!\\d)(?:st|nd|rd|th)?';
/** Two digits are no year in "14 Sep 10:00", "14 Sep 10 guests" or "Sep 14-16". */
const YEAR = '(\\d{4}(?!\\d)|(?<! \\d\\d?-)\\d\\d(?=$|[ ,]+(?:at )?\\d))';
const GAP = '[ ,./-]';

type Part = 'year' | 'month' | 'day';
const form = (source: string, parts: Part[], isNumeric = false) => ({
  pattern: new RegExp(`^${source}`, 'i'),
  parts,
  isNumeric,
});

const FORMS = [
  form('(\\d{4})[-/.](\\d{1,2})[-/.](\\d{1,2})(?!\\d)', ['year', 'month', 'day']),
  form('((?:19|20)\\d\\d)(\\d\\d)(\\d\\d)(?!\\d)', ['year', 'month', 'day']),
  form('(\\d\\d?)[-/.] ?(\\d\\d?)[-/.] ?(\\d{4}|\\d\\d)(?![\\d:])', ['day', 'month', 'year'], true),
  form('(\\d\\d?)/(\\d\\d?)(?![\\d/])', ['day', 'month'], true),
  form(`(\\d{4})${GAP}+${MONTH}${GAP}*${DAY}`, ['year', 'month', 'day']),
  form(`${DAY}${GAP}*(?:of )?${MONTH}(?:${GAP}*${YEAR})?`, ['day', 'month', 'year']),
  form(`${MONTH}${GAP}*${DAY}(?:${GAP}+${YEAR})?`, ['month', 'day', 'year']),
];

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/i;
const TIME =
  /^(?:T|[ ,@]*(?:at )?)(\d\d?)(?:[:.h]?(\d\d)(?::?\d\d(?:[.,]\d+)?)?)?(?!\d)(?: ?([ap])\.?m\b\.?)?/i;
/** "10:00-11:00" is a range, so a minus after a time without seconds needs the ISO "T". */
const ZONE = /^ ?(?:(?:Z|UTC|GMT)\b|(?=[+-]))(?:([+-])(\d\d?)(?::?(\d\d))?(?!\d))?/i;

/** A date that lost its format in a spreadsheet is a count of days; these are 1982 to 2064. */
const DAY_COUNT = /^[345]\d{4}(?:[.,]\d+)?$/;
/** A time is then a fraction of a day. "0.30" is not one, since no zero is written at the end. */
const DAY_FRACTION = /^0[.,](?:\d|[27]5|\d{3,})$/;
const DAY_ZERO_MS = Date.UTC(1899, 11, 30);

function fromDayCount(cell: string): string {
  const minutes = Math.round(Number(cell.replace(',', '.')) * DAY_MINUTES);
  return toInstant(DAY_ZERO_MS + minutes * MINUTE_MS).slice(0, 16);
}

/** Without the narrow spaces, typographic dashes and day counts that spreadsheets write. */
function tidied(cell: string): string {
  if (DAY_COUNT.test(cell)) return fromDayCount(cell).replace('T00:00', '');
  if (DAY_FRACTION.test(cell)) return fromDayCount(cell).slice(-5);
  return cell.replace(/\s+/g, ' ').replace(/[‐-―−]/g, '-');
}

function readZone(text: string): { offsetMin: number | null; length: number } {
  const [written = '', sign, hours = 0, minutes = 0] = ZONE.exec(text) ?? [];
  if (!written.trim()) return { offsetMin: null, length: 0 };
  const offsetMin = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return { offsetMin, length: written.length };
}

/** Reads the time that a text starts with. A bare hour is not one, nor is the number in "1200 euros". */
export function readTime(cell: string): WrittenTime | null {
  const text = tidied(cell);
  const [written, hours, minutes, half] = TIME.exec(text) ?? [];
  if (!written || (!minutes && !half)) return null;
  if (/^ ?\d+$/.test(written) && written !== text) return null;
  let hour = Number(hours);
  if (half && hour <= 12) hour = (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0);
  const time = `${twoDigits(hour)}:${minutes ?? '00'}`;
  if (!isLocalTime(time)) return null;

  const after = text.slice(written.length);
  const isRange = /^ ?-/.test(after) && !/^T|:.*:/i.test(written);
  const zone = readZone(isRange ? '' : after);
  return { time, offsetMin: zone.offsetMin, rest: after.slice(zone.length).trim() };
}

function fullYear(written: string | undefined): number | null {
  if (!written) return null;
  const year = Number(written);
  return written.length > 2 ? year : year + (year < 70 ? 2000 : 1900);
}

/** Reads the date that a cell starts with, taking a numeric one as day first. */
export function readDate(cell: string): WrittenDate | null {
  const text = tidied(cell).replace(WEEKDAY, '');
  for (const { pattern, parts, isNumeric } of FORMS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const part = (name: Part): string | undefined =>
      parts.includes(name) ? match[parts.indexOf(name) + 1] : undefined;
    const month = part('month')!;
    const after = text.slice(match[0].length);
    const clock = readTime(after);
    return {
      year: fullYear(part('year')),
      month: Number(month) || MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1,
      day: Number(part('day')),
      isNumeric,
      clock,
      rest: (clock?.rest ?? after).replace(/^[ ,.]+/, ''),
    };
  }
  return null;
}
