import { getCalendars, getLocales } from 'expo-localization';
import type { Clock } from '@/domain/ports/clock';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { momentAt } from '@/domain/time/moment';
import { dateOrderIn } from './dateOrder';

/** The system is asked each time: Hermes keeps the zone that it started in. */
export const clock: Clock = {
  now() {
    const [{ timeZone, uses24hourClock }] = getCalendars();
    const timeStyle = uses24hourClock === false ? '12-hour' : '24-hour';
    return { ...momentAt(Date.now(), timeZone ?? 'UTC'), timeStyle };
  },
  weekStart() {
    const [{ firstWeekday }] = getCalendars();
    // Both phones count from Sunday as 1.
    return firstWeekday ? firstWeekday - 1 : DEFAULT_SETTINGS.weekStart;
  },
  dateOrder() {
    // The region is set apart from the language on iOS and on some Android phones.
    const [locale] = getLocales();
    return dateOrderIn([locale?.languageCode, locale?.regionCode].filter(Boolean).join('-'));
  },
};
