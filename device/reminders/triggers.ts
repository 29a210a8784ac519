import type * as Notifications from 'expo-notifications';
import type { AlarmDetails, Period } from '@/domain/ports/reminderScheduler';
import { dateOf } from '@/domain/series/slot';
import type { RingStyle } from '@/domain/tasks/task';
import { weekdayOf } from '@/domain/time/localDate';
import type { LocalDateTime } from '@/domain/time/localDate';
import { channelId } from './channels';
import type { NotificationsLibrary } from './channels';

export type Trigger = Notifications.SchedulableNotificationTriggerInput;
type Repeating = Extract<Trigger, { type: `${Period}` }>;

/** Sets the notice apart from the crowd that it rings with. */
const APART_SECONDS = 10;

function fieldsOf(
  wallClock: LocalDateTime,
): Record<'year' | 'month' | 'day' | 'hour' | 'minute', number> {
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0] = wallClock.split(/\D/).map(Number);
  return { year, month, day, hour, minute };
}

function repeating(library: NotificationsLibrary, period: Period, next: LocalDateTime): Repeating {
  const { DAILY, WEEKLY, MONTHLY } = library.SchedulableTriggerInputTypes;
  const { day, hour, minute } = fieldsOf(next);
  if (period === 'daily') return { type: DAILY, hour, minute };
  if (period === 'monthly') return { type: MONTHLY, day, hour, minute };
  // The library's Sunday is 1.
  return { type: WEEKLY, weekday: weekdayOf(dateOf(next)) + 1, hour, minute };
}

export function androidTrigger(
  library: NotificationsLibrary,
  fireAt: number,
  style: RingStyle,
  { period, wallClock, delivery, isNotice, isInCrowd }: AlarmDetails,
): Trigger {
  const manner = {
    channelId: channelId(style),
    delivery: delivery === 'alarmClock' ? 'alarmClock' : 'bestEffort',
  } as const;
  if (period) return { ...repeating(library, period, wallClock!), ...manner };
  // Android shows only the first 50, so the crowd waits for the notice.
  const date = fireAt + (isInCrowd && !isNotice ? APART_SECONDS * 1000 : 0);
  return { type: library.SchedulableTriggerInputTypes.DATE, date, ...manner };
}

/** With no zone given, iOS follows the local clock through travel. */
export function iosTrigger(
  library: NotificationsLibrary,
  fireAt: number,
  { period, wallClock, isNotice, isInCrowd }: AlarmDetails,
): Trigger {
  const { CALENDAR, DATE } = library.SchedulableTriggerInputTypes;
  const trigger = period && repeating(library, period, wallClock!);
  // The library's monthly trigger names no calendar, and the phone's may have other months.
  if (period === 'monthly') return { ...trigger, type: CALENDAR, repeats: true };
  if (trigger) return trigger;
  // iOS shows the newest on top of the pile, so the notice waits for the crowd.
  const second = isInCrowd && isNotice ? APART_SECONDS : 0;
  if (!wallClock) return { type: DATE, date: fireAt + second * 1000 };
  return { type: CALENDAR, ...fieldsOf(wallClock), second };
}
