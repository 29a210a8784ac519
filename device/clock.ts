import { getCalendars } from 'expo-localization';
import type { Clock } from '@/domain/ports/clock';
import { momentAt } from '@/domain/time/moment';

/** The zone is asked of the system each time: Hermes keeps the one it started in. */
export const clock: Clock = {
  now: () => momentAt(Date.now(), getCalendars()[0]?.timeZone ?? 'UTC'),
};
