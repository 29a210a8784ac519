import { casual, Chrono, GB } from 'chrono-node/en';
import type { ParsedResult } from 'chrono-node/en';
import { isLocalDate, isLocalTime, twoDigits, yearOf } from '@/domain/time/localDate';
import type { LocalDate, LocalTime } from '@/domain/time/localDate';

/**
 * Reads a fragment that is already known to be a date or a time. Given a whole phrase,
 * chrono-node finds dates in "sun cream" and "a second opinion". Only the parsers that understand
 * one of the `samples` are kept, which makes it several times faster.
 */
function readerOf(
  dialect: Chrono,
  samples: string[],
): (fragment: string) => ParsedResult['start'] | undefined {
  let chrono: Chrono | undefined;
  const understandsSample = (parser: Chrono['parsers'][number]): boolean => {
    const alone = new Chrono({ parsers: [parser], refiners: [] });
    return samples.some((sample) => alone.parse(sample)[0]?.text === sample);
  };
  return (fragment) => {
    chrono ??= new Chrono({ parsers: dialect.parsers.filter(understandsSample), refiners: [] });
    return chrono.parse(fragment).find((result) => result.text === fragment)?.start;
  };
}

const slashReader = readerOf(GB, ['24/10']);
// The British dialect takes "Oct 24" for October 2024.
const dateReader = readerOf(casual, ['24 Oct', 'Oct 5', '2027-10-24']);
const timeReader = readerOf(GB, ['7pm', 'noon']);
/** The longest wait for a 29 February. */
const YEARS_AHEAD = 8;

/** With no year, the next such date, today included. Null for a date that does not exist. */
export function readDate(fragment: string, today: LocalDate): LocalDate | null {
  const found = (fragment.includes('/') ? slashReader : dateReader)(fragment);
  if (!found) return null;
  const inYear = (year: number | null): string =>
    `${year}-${twoDigits(found.get('month') ?? 0)}-${twoDigits(found.get('day') ?? 0)}`;
  if (found.isCertain('year')) return [inYear(found.get('year'))].find(isLocalDate) ?? null;
  for (let ahead = 0; ahead <= YEARS_AHEAD; ahead++) {
    const date = inYear(yearOf(today) + ahead);
    if (date >= today && isLocalDate(date)) return date;
  }
  return null;
}

export function readTime(fragment: string): LocalTime | null {
  const found = timeReader(fragment);
  const time =
    found && `${twoDigits(found.get('hour') ?? 0)}:${twoDigits(found.get('minute') ?? 0)}`;
  return time && isLocalTime(time) ? time : null;
}
