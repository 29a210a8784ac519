// Stands in for expo-localization. Both phones read the system's settings at every call.

/** `firstWeekday` is as java.util.Calendar and Foundation's Calendar give it: Sunday is 1. */
export const BRITISH = {
  languageCode: 'en',
  regionCode: 'GB' as string | null,
  uses24hourClock: true,
  firstWeekday: 2,
};
export const AMERICAN = { ...BRITISH, regionCode: 'US', uses24hourClock: false, firstWeekday: 1 };

let settings = BRITISH;

export function setLocalization(next: Partial<typeof BRITISH>) {
  settings = { ...BRITISH, ...next };
}

export function getCalendars() {
  const { uses24hourClock, firstWeekday } = settings;
  return [{ timeZone: 'Europe/London', uses24hourClock, firstWeekday }];
}

export function getLocales() {
  const { languageCode, regionCode } = settings;
  return [{ languageCode, regionCode }];
}
