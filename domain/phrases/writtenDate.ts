// The spellings of a calendar date, for typed phrases and imported files alike.
import { strict } from 'chrono-node/en';
import { remembered } from '@/domain/remembered';

/** It may not exist. */
export interface WrittenDate {
  year: number | null;
  /** With `day`, 0 for a named month that has no such day. */
  month: number;
  day: number;
  /** True for 05/01/2027, whose day and month may be the other way round. */
  isNumeric: boolean;
  written: string;
}

type Fields = Pick<WrittenDate, 'year' | 'month' | 'day'>;

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])';
const DAY = '\\d\\d?(?!\\d)(?:st|nd|rd|th)?';
/** Two digits are no year in "14 Sep 10:00", "14 Sep 10 guests" or "Sep 14-16". */
const YEAR =
  "(?:(?:19|20)\\d\\d(?!\\d)|'\\d\\d(?!\\d)|(?<! \\d\\d?-)\\d\\d(?=$|[ ,]+(?:at )?\\d)|(?<=[a-z]-)\\d\\d(?= ))";
const GAP = '[ ,./-]';

/** Given more than this, chrono-node finds dates in "sun cream" and a year in "14 Sep 10 guests". */
const WITH_MONTH_NAME = new RegExp(
  `\\d{4}${GAP}+${MONTH}${GAP}*${DAY}|${DAY}${GAP}*(?:of )?${MONTH}(?:${GAP}*${YEAR})?|${MONTH}${GAP}*${DAY}(?:${GAP}+${YEAR})?`,
  'iy',
);
const YEAR_FIRST = /(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)|((?:19|20)\d\d)(\d\d)(\d\d)(?!\d)/y;
const NUMERIC = /(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?![\d:])|(\d\d?)\/(\d\d?)(?![\d/])/y;

const NEAR_A_LEAP_DAY = new Date(2000, 2, 1);

const namedDate = remembered((written: string): Fields => {
  const spaced = written.replace(/[ ,./'-]+/g, ' ');
  const found = strict.parse(spaced, NEAR_A_LEAP_DAY)[0]?.start;
  const known = (field: keyof Fields): number | null =>
    found?.isCertain(field) ? found.get(field) : null;
  return { year: known('year'), month: known('month') ?? 0, day: known('day') ?? 0 };
});

function fullYear(written: string | undefined): number | null {
  if (!written) return null;
  const year = Number(written);
  return written.length > 2 ? year : year + (year < 70 ? 2000 : 1900);
}

/** The date that starts at `offset`, a numeric one taken as day first. */
export function writtenDateAt(text: string, offset: number): WrittenDate | undefined {
  const match = (pattern: RegExp): string[] | undefined => {
    pattern.lastIndex = offset;
    return pattern.exec(text)?.filter(Boolean);
  };
  const yearFirst = match(YEAR_FIRST);
  const [written, ...numbers] = yearFirst ?? match(NUMERIC) ?? match(WITH_MONTH_NAME) ?? [];
  if (!written) return undefined;
  if (numbers.length === 0) return { ...namedDate(written), isNumeric: false, written };
  const [day, month, year] = yearFirst ? numbers.reverse() : numbers;
  const fields = { year: fullYear(year), month: Number(month), day: Number(day) };
  return { ...fields, isNumeric: !yearFirst, written };
}
