import type { RingStyle } from '@/domain/tasks/task';
import { DAY_MINUTES } from '@/domain/time/localDate';
import { counted } from '@/domain/words';

export const RING_STYLE_NAMES: Record<RingStyle, string> = {
  both: 'Sound and vibration',
  sound: 'Sound',
  vibration: 'Vibration',
};

const WEEK_MINUTES = 7 * DAY_MINUTES;

/** "At due time", "10 min before", "2 days before" */
export function offsetInWords(minutes: number | null): string {
  if (minutes === null) return 'None';
  if (minutes === 0) return 'At due time';
  if (minutes % WEEK_MINUTES === 0) return `${counted(minutes / WEEK_MINUTES, 'week')} before`;
  if (minutes % DAY_MINUTES === 0) return `${counted(minutes / DAY_MINUTES, 'day')} before`;
  return minutes % 60 === 0 ? `${counted(minutes / 60, 'hour')} before` : `${minutes} min before`;
}
