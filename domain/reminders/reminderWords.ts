import type { RingStyle } from '@/domain/tasks/task';
import { shortDate } from '@/domain/time/dateWords';
import { DAY_MINUTES } from '@/domain/time/localDate';
import { momentAt } from '@/domain/time/moment';
import type { Now } from '@/domain/time/moment';
import { timeInWords } from '@/domain/time/timeWords';
import { counted } from '@/domain/words';

export const RING_STYLE_NAMES: Record<RingStyle, string> = {
  both: 'Sound and vibration',
  sound: 'Sound',
  vibration: 'Vibration',
};

export const SILENCED_IN_WORDS = 'Notifications are off, so it will not ring.';

const WEEK_MINUTES = 7 * DAY_MINUTES;

/** "10 min", "1 hour", "2 days" */
export function minutesInWords(minutes: number): string {
  if (minutes % WEEK_MINUTES === 0) return counted(minutes / WEEK_MINUTES, 'week');
  if (minutes % DAY_MINUTES === 0) return counted(minutes / DAY_MINUTES, 'day');
  return minutes % 60 === 0 ? counted(minutes / 60, 'hour') : `${minutes} min`;
}

/** "At due time", "10 min before", "2 days before" */
export function offsetInWords(minutes: number | null): string {
  if (minutes === null) return 'None';
  return minutes === 0 ? 'At due time' : `${minutesInWords(minutes)} before`;
}

/** Of "keep reminding": "Off", "Every 10 min", "Every hour" */
export function intervalInWords(minutes: number | null): string {
  if (minutes === null) return 'Off';
  return `Every ${minutes === 60 ? 'hour' : minutesInWords(minutes)}`;
}

/** "until 14:30", or if that is not on the day of `from`, "until Tue 5 Jan 14:30". */
export function untilInWords(epochMs: number, from: Now): string {
  const { date, time } = momentAt(epochMs, from.zone);
  const day = date === from.date ? '' : `${shortDate(date, from.date)} `;
  return `until ${day}${timeInWords(time, from.timeStyle)}`;
}
