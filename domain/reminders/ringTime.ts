import { ALL_DAY_TIME } from '@/constants/reminders';
import type { Due } from '@/domain/series/slot';
import { addDays, DAY_MINUTES, MINUTE_MS } from '@/domain/time/localDate';
import { epochMsAt } from '@/domain/time/moment';

/** An offset of whole days keeps the wall-clock time; any other is elapsed minutes. Undated is never. */
export function reminderEpochMs(
  { dueDate, dueTime }: Due,
  offsetMin: number,
  zone: string,
): number {
  if (!dueDate) return Infinity;
  const time = dueTime ?? ALL_DAY_TIME;
  if (offsetMin !== 0 && offsetMin % DAY_MINUTES === 0) {
    return epochMsAt(`${addDays(dueDate, -offsetMin / DAY_MINUTES)}T${time}`, zone);
  }
  return epochMsAt(`${dueDate}T${time}`, zone) - offsetMin * MINUTE_MS;
}
