import { AppState } from 'react-native';
import { create } from 'zustand';
import { cachedYears } from '@/data/holidays';
import { holidayCountry } from '@/domain/holidays/holiday';
import {
  HOLIDAYS_FAILURE,
  refreshHolidays,
  refreshHolidaysIfDue,
  turnHolidaysOff,
  wantedCountry,
} from '@/services/holidays';
import { holidayPorts } from '@/services/holidayWiring';
import { core } from '@/services/wiring';
import { createLiveStore } from './liveStore';
import { useNow } from './now';
import { useSettings } from './settings';
import { attempt, showToast } from './toasts';

export const useHolidayUpdates = create(() => ({ underWay: 0 }));

export const useCachedYears = createLiveStore(['holidays'], (country: string | null) =>
  cachedYears(core.db, country),
);

/** The country that the toggle downloads for, whether or not it is on. */
export const useHolidayCountry = (): string | null =>
  useSettings(({ country }) => holidayCountry(country, holidayPorts.region));

/** Null while holidays are off. */
export const useShownCountry = (): string | null =>
  useSettings((settings) => wantedCountry(settings, holidayPorts));

let hasToldOfFailure = false;

/** A user who stays offline is told once, and not each time that the app comes to the front. */
async function update(refresh: typeof refreshHolidaysIfDue, isAskedFor: boolean): Promise<void> {
  useHolidayUpdates.setState(({ underWay }) => ({ underWay: underWay + 1 }));
  const outcome = await refresh(core, holidayPorts).catch((error) => {
    core.failures.report(HOLIDAYS_FAILURE, error);
    return 'failed';
  });
  useHolidayUpdates.setState(({ underWay }) => ({ underWay: underWay - 1 }));
  if (outcome === 'failed' && (isAskedFor || !hasToldOfFailure)) showToast(HOLIDAYS_FAILURE);
  hasToldOfFailure = outcome === 'failed';
}

export const refreshHolidaysNow = (): Promise<void> => update(refreshHolidays, true);

export const switchHolidaysOff = (): Promise<boolean> =>
  attempt("Couldn't turn holidays off", () => turnHolidaysOff(core));

/** Downloads holidays when they are turned on, when the country changes and when they are old. */
export function watchHolidays(): () => void {
  function check(): void {
    const isIdle = useHolidayUpdates.getState().underWay === 0;
    if (isIdle && useSettings.getState().holidaysEnabled) void update(refreshHolidaysIfDue, false);
  }
  check();
  const appState = AppState.addEventListener('change', (state) => state === 'active' && check());
  const stops = [
    () => appState.remove(),
    useNow.subscribe((now, before) => now.date !== before.date && check()),
    useSettings.subscribe((now, before) => {
      if (now.holidaysEnabled !== before.holidaysEnabled || now.country !== before.country) {
        void update(refreshHolidaysIfDue, true);
      }
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
