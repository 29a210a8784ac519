import type { Holiday } from '@/domain/holidays/holiday';

export interface HolidaySource {
  /** Rejects when the reply is slow, refused, empty or malformed. */
  fetch(country: string, year: number): Promise<Holiday[]>;
}
