import type { RingStyle } from '@/domain/tasks/task';
import { DAY_MINUTES } from '@/domain/time/localDate';
import { counted } from '@/domain/words';

export const RING_STYLE_NAMES: Record<RingStyle, string> = {
  both: 'Sound and vibration',
  sound: 'Sound',
  vibration: 'Vibration',
};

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
