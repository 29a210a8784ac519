import type { AlarmDetails } from '@/domain/ports/reminderScheduler';
import type { Occurrence } from '@/domain/tasks/schedule';
import type { RingStyle, Task, TaskSchedule } from '@/domain/tasks/task';
import { shortDate } from '@/domain/time/dateWords';
import type { LocalDate } from '@/domain/time/localDate';

export type RemindedTask = TaskSchedule &
  Pick<Task, 'id' | 'seriesId' | 'title' | 'alertStyle' | 'snoozedUntil'>;

export interface Alarm extends AlarmDetails {
  id: string;
  /** What the user asked for. Only a change to this lets an occurrence ring again. */
  request: string;
  fireAt: number;
  style: RingStyle;
  /** Stands in for the first reminder that was left out, and asks the user to open the app. */
  isNotice: boolean;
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
}

export interface AlarmTarget {
  seriesId: string;
  occurrenceDate: LocalDate;
  isSnooze: boolean;
}

export const TEST_ALARM_ID = 'test';

/** The id carries all that a response needs, and outlasts the completion of earlier occurrences. */
export const alarmId = ({ seriesId, occurrenceDate, isSnooze }: AlarmTarget): string =>
  `${seriesId}_${occurrenceDate}${isSnooze ? '_snooze' : ''}`;

export function alarmTarget(id: string): AlarmTarget | null {
  const [, seriesId, occurrenceDate, snooze] = /^(.+)_(\d{4}-\d\d-\d\d)(_snooze)?$/.exec(id) ?? [];
  return seriesId && occurrenceDate ? { seriesId, occurrenceDate, isSnooze: !!snooze } : null;
}

export const reminderRequest = (due: Occurrence, offsetMin: number): string =>
  `${due.dueDate} ${due.dueTime ?? 'all-day'} -${offsetMin}`;

/** Never "today": the notification may be read a day later. */
export const dueInWords = ({ dueDate, dueTime }: Occurrence): string =>
  `Due ${shortDate(dueDate)}${dueTime ? ` at ${dueTime}` : ''}`;
