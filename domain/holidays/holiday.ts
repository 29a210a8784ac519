import { COUNTRIES } from '@/constants/countries';
import { foldText } from '@/domain/searchText';
import { addMonths, yearOf } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { momentAt } from '@/domain/time/moment';
import type { Instant, Moment } from '@/domain/time/moment';

export interface Holiday {
  id: string;
  countryCode: string;
  date: LocalDate;
  name: string;
  type: string;
  /** Kept in only part of the country. */
  regional: boolean;
  year: number;
}

/** The user's choice, or else the phone's region if there are holidays for it. */
export function holidayCountry(chosen: string | null, region: () => string | null): string | null {
  const country = chosen ?? region();
  return country !== null && Object.hasOwn(COUNTRIES, country) ? country : null;
}

/** The countries whose name holds `typed`, with the `current` one first. */
export function findCountries(typed: string, current: string | null): [string, string][] {
  const wanted = foldText(typed.trim());
  const found = Object.entries(COUNTRIES).filter(([, name]) => foldText(name).includes(wanted));
  return [
    ...found.filter(([code]) => code === current),
    ...found.filter(([code]) => code !== current),
  ];
}

export const yearsToFetch = (today: LocalDate): number[] => [yearOf(today), yearOf(today) + 1];

/** Monthly, and at once when a year is missing, as after New Year or a change of country. */
export function isRefreshDue(fetchedAt: Instant | null, years: number[], now: Moment): boolean {
  if (!fetchedAt || yearsToFetch(now.date).some((year) => !years.includes(year))) return true;
  return addMonths(momentAt(Date.parse(fetchedAt), now.zone).date, 1) <= now.date;
}

export const holidayInWords = ({ name, regional }: Holiday): string =>
  regional ? `${name} (regional)` : name;
