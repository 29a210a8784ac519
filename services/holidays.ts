import { cachedYears, deleteHolidays, replaceYear } from '@/data/holidays';
import { readSettings, writeSettings } from '@/data/preferences';
import { holidayCountry, isRefreshDue, yearsToFetch } from '@/domain/holidays/holiday';
import type { HolidaySource } from '@/domain/ports/holidaySource';
import type { Settings } from '@/domain/settings';
import { toInstant } from '@/domain/time/moment';
import { store } from './core';
import type { Core } from './core';

export const HOLIDAYS_FAILURE = "Couldn't update holidays";

export interface HolidayPorts {
  source: HolidaySource;
  region: () => string | null;
}

/** `unwanted`: the toggle is off, or it or the country changed while the reply was on its way. */
export type RefreshOutcome = 'updated' | 'failed' | 'unwanted';

export const wantedCountry = (settings: Settings, ports: HolidayPorts): string | null =>
  settings.holidaysEnabled ? holidayCountry(settings.country, ports.region) : null;

export const turnHolidaysOff = (core: Core): Promise<void> =>
  store(core, ['settings', 'holidays'], async (tx) => {
    await writeSettings(tx, { holidaysEnabled: false, holidaysFetchedAt: null });
    await deleteHolidays(tx);
  });

/** Fetches this year and next. A year that fails keeps the rows it had. */
export async function refreshHolidays(core: Core, ports: HolidayPorts): Promise<RefreshOutcome> {
  const country = wantedCountry(await readSettings(core.db), ports);
  if (!country) return 'unwanted';
  const replies = await Promise.allSettled(
    yearsToFetch(core.clock.now().date).map(async (year) => ({
      year,
      holidays: await ports.source.fetch(country, year),
    })),
  );
  const failed = replies.find((reply) => reply.status === 'rejected');
  if (failed) core.failures.report(HOLIDAYS_FAILURE, failed.reason);
  return store(core, ['settings', 'holidays'], async (tx, now) => {
    if (wantedCountry(await readSettings(tx), ports) !== country) return 'unwanted';
    for (const reply of replies) {
      if (reply.status === 'rejected') continue;
      await replaceYear(tx, country, reply.value.year, reply.value.holidays);
    }
    if (failed) return 'failed';
    await writeSettings(tx, { holidaysFetchedAt: toInstant(now.epochMs) });
    return 'updated';
  });
}

/** Makes the cache match the settings, which a restore may have changed, and the date. */
export async function refreshHolidaysIfDue(
  core: Core,
  ports: HolidayPorts,
): Promise<RefreshOutcome | 'fresh'> {
  const cache = await core.db.transaction(async (tx) => {
    const settings = await readSettings(tx);
    if (!settings.holidaysEnabled) {
      // Going on would download twice if the toggle were turned on meanwhile.
      await deleteHolidays(tx);
      return 'unwanted';
    }
    const years = await cachedYears(tx, wantedCountry(settings, ports));
    return isRefreshDue(settings.holidaysFetchedAt, years, core.clock.now()) ? 'due' : 'fresh';
  });
  return cache === 'due' ? refreshHolidays(core, ports) : cache;
}
