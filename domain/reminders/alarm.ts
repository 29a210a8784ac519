import type { AlarmDetails } from '@/domain/ports/reminderScheduler';
import type { Series, Timing } from '@/domain/series/series';
import type { RingStyle } from '@/domain/tasks/task';

export type RemindedSeries = Timing &
  Pick<Series, 'title' | 'alertStyle' | 'keepRemindingMin' | 'updatedAt'>;

/** One ring. A standing alarm is known by its next. */
export interface Alarm extends AlarmDetails {
  id: string;
  /** What the phone calls it. The rings of a standing alarm share one; any other goes by its `id`. */
  phoneId: string;
  /** That of its `Reminder`. */
  request: string;
  fireAt: number;
  style: RingStyle;
}

/**
 * - `arming`: the phone may or may not hold it. Written before it is asked to take or drop one.
 * - `armed`: the phone took it.
 * - `rung`: its time came. It may still be on its way or on show.
 * - `cleared`: it rang and was taken off the phone. Kept so that it cannot ring again.
 */
export type AlarmState = 'arming' | 'armed' | 'rung' | 'cleared';

export interface AlarmRecord extends Alarm {
  state: AlarmState;
  /** The zone that `fireAt` was worked out in. */
  zone: string;
  /** What the clock said when it was found to have rung. */
  noticedAt: number | null;
}

export const hasRung = ({ state }: AlarmRecord): boolean => state === 'rung' || state === 'cleared';

export const TEST_ALARM_ID = 'test';
