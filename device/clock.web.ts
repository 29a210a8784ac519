// In a browser expo-localization gives null for the hour style and the first weekday.
import { getCalendars } from 'expo-localization';
import type { Clock } from '@/domain/ports/clock';
import { remembered } from '@/domain/remembered';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { momentAt } from '@/domain/time/moment';
import type { TimeStyle } from '@/domain/time/timeWords';
import { dateOrderIn } from './dateOrder';

/** Monday is 1 and Sunday is 7. Not every browser has it. */
type WithWeekInfo = { getWeekInfo?: () => { firstDay: number } };

/** Unlike `navigator.language`, it is always a well-formed tag. */
const locale = (): string => new Intl.NumberFormat().resolvedOptions().locale;

const timeStyleIn = remembered((tag: string): TimeStyle =>
  new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions().hour12
    ? '12-hour'
    : '24-hour',
);

export const clock: Clock = {
  now: () => ({
    ...momentAt(Date.now(), getCalendars()[0].timeZone ?? 'UTC'),
    timeStyle: timeStyleIn(locale()),
  }),
  weekStart() {
    // eslint-disable-next-line no-restricted-properties -- Hermes never runs this file
    const week = (new Intl.Locale(locale()) as WithWeekInfo).getWeekInfo?.();
    return week ? week.firstDay % 7 : DEFAULT_SETTINGS.weekStart;
  },
  dateOrder: () => dateOrderIn(locale()),
};
