import { getLocales } from 'expo-localization';

/** The country in the phone's language and region settings. */
export const phoneRegion = (): string | null => getLocales()[0]?.regionCode ?? null;
