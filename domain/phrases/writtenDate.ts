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

const MONTH =
  "(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z]|'s)\\.?";
const DAY = '(?:3[01]|[0-2]?\\d)(?!\\d)(?:st|nd|rd|th)?';
/** Two digits are no year in "14 Sep 10:00", "14 Sep 10 guests" or "Sep 14-16". */
const YEAR =
  "'?((?<=')\\d\\d(?!\\d)|\\d{4}(?!\\d)|(?<! \\d\\d?-)\\d\\d(?=$|[ ,]+(?:at )?\\d)|(?<=[a-z]-)\\d\\d(?= ))";
const GAP = '[ ,./-]';
const MONTH_AND_DAY = `(${MONTH}${GAP}*${DAY})`;

const YEAR_FIRST = /(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)|((?:19|20)\d\d)(\d\d)(\d\d)(?!\d)/y;
const NUMERIC = /(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?![\d:])|(\d\d?)\/(\d\d?)(?![\d/])/y;
const NAMED_YEAR_FIRST = new RegExp(`(\\d{4})${GAP}+${MONTH_AND_DAY}`, 'iy');
const NAMED = new RegExp(
  `(${DAY}${GAP}*(?:of )?${MONTH})(?:${GAP}*${YEAR})?|${MONTH_AND_DAY}(?:${GAP}+${YEAR})?`,
  'iy',
);

const NEAR_A_LEAP_DAY = new Date(2000, 2, 1);

/** Given more than this, chrono-node finds dates in "sun cream" and a year in "14 Sep 10 guests". */
const dayAndMonthOf = remembered((words: string): Pick<WrittenDate, 'day' | 'month'> => {
  const found = strict.parse(words.replace(/[ ,./-]+/g, ' '), NEAR_A_LEAP_DAY)[0]?.start;
  return { day: found?.get('day') ?? 0, month: found?.get('month') ?? 0 };
});

function fullYear(written: string | undefined): number | null {
  if (!written) return null;
  const year = Number(written);
  return written.length > 2 ? year : year + (year < 70 ? 2000 : 1900);
}

/** The date that starts at `offset`, a numeric one taken as day first. */
export function writtenDateAt(text: string, offset: number): WrittenDate | undefined {
  for (const pattern of [YEAR_FIRST, NUMERIC, NAMED_YEAR_FIRST, NAMED]) {
    pattern.lastIndex = offset;
    const [written, ...fields] = pattern.exec(text)?.filter(Boolean) ?? [];
    if (!written) continue;
    if (pattern === YEAR_FIRST || pattern === NAMED_YEAR_FIRST) fields.reverse();
    const isNamed = pattern === NAMED || pattern === NAMED_YEAR_FIRST;
    const dayAndMonth = isNamed
      ? dayAndMonthOf(fields[0]!)
      : { day: Number(fields[0]), month: Number(fields[1]) };
    return {
      ...dayAndMonth,
      year: fullYear(fields[isNamed ? 1 : 2]),
      isNumeric: pattern === NUMERIC,
      written,
    };
  }
  return undefined;
}
