import { readHolidayReply } from '@/domain/holidays/reply';
import type { Clock } from '@/domain/ports/clock';
import type { HolidaySource } from '@/domain/ports/holidaySource';

export const NAGER_DATE = {
  v3: 'https://date.nager.at/api/v3',
  v4: 'https://nagerholidays.com/api/v4',
};

/** The last day on which the provider promises version 3. */
const V3_ENDS = '2027-01-31';
const TIME_OUT_MS = 10_000;

class Refused extends Error {
  constructor(readonly status: number) {
    super(`The holiday service answered ${status}`);
  }
}

const isGone = (error: unknown): boolean =>
  error instanceof Refused && [404, 410].includes(error.status);

/** Asks version 3, then version 4 if that is gone. Both share one time-out. */
export function createHolidaySource(
  addresses: typeof NAGER_DATE,
  clock: Clock,
  timeOutMs = TIME_OUT_MS,
): HolidaySource {
  return {
    fetch(country, year) {
      const deadline = new AbortController();
      const timer = setTimeout(() => deadline.abort(), timeOutMs);
      // On Android, Expo's fetch never settles a body that is cut off, even after an abort.
      const timedOut = new Promise<never>((_, reject) =>
        deadline.signal.addEventListener('abort', () => reject(new Error('Timed out'))),
      );

      async function ask(url: string): ReturnType<HolidaySource['fetch']> {
        // No cookies, so that the service cannot tell one request's phone from another's.
        const response = await fetch(url, { signal: deadline.signal, credentials: 'omit' });
        if (!response.ok) throw new Refused(response.status);
        return readHolidayReply(await response.json(), country, year);
      }

      const answer = ask(`${addresses.v3}/PublicHolidays/${year}/${country}`).catch((error) => {
        const hasMoved = isGone(error) || clock.now().date > V3_ENDS;
        if (deadline.signal.aborted || !hasMoved) throw error;
        return ask(`${addresses.v4}/Holidays/${country}/${year}`);
      });
      return Promise.race([answer, timedOut]).finally(() => clearTimeout(timer));
    },
  };
}
