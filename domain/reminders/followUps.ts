// "Keep reminding": more rings after the due time, until the occurrence is done or skipped.
import { FOLLOW_UPS } from '@/constants/reminders';
import { occurrencesOf, storedOccurrences } from '@/domain/series/occurrences';
import type { Occurrence } from '@/domain/series/occurrences';
import type { Timeline } from '@/domain/series/series';
import { later, slotOf, UNDATED } from '@/domain/series/slot';
import { isUnsettled } from '@/domain/tasks/task';
import { addDays, MINUTE_MS } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import type { RemindedSeries } from './alarm';
import { reminderBefore, remindersOf, snoozeOf } from './taskReminders';
import type { Reminder } from './taskReminders';

export const insists = ({ keepRemindingMin, reminders }: RemindedSeries): boolean =>
  keepRemindingMin !== null && reminders.length > 0;

/** A snooze that rings after the due time holds them back, and they count from its ring. */
export function followUpsOf(
  occurrence: Occurrence,
  series: RemindedSeries,
  zone: string,
): Reminder[] {
  if (!insists(series) || !occurrence.dueDate || !isUnsettled(occurrence)) return [];
  const [due, snooze] = [reminderBefore(occurrence, 0, zone), snoozeOf(occurrence)];
  const start = snooze && snooze.fireAt > due.fireAt ? snooze : due;
  return Array.from({ length: FOLLOW_UPS }, (_, index) => {
    const minutes = (index + 1) * series.keepRemindingMin!;
    return {
      id: `${start.id}+${minutes}`,
      occurrence,
      request: `${start.request}+${minutes}`,
      fireAt: start.fireAt + minutes * MINUTE_MS,
      offsetMin: start === due ? -minutes : null,
    };
  });
}

/** `remindersOf`, with the follow-ups. */
export function ringsOf(
  occurrence: Occurrence,
  series: RemindedSeries,
  around: Pick<Moment, 'epochMs' | 'zone'>,
): Reminder[] {
  const first = remindersOf(occurrence, series.reminders, around);
  return first.concat(followUpsOf(occurrence, series, around.zone));
}

/** Those that can have a follow-up still to come, in the order they are due. Endless unless the series ends. */
export function* occurrencesToFollow(
  timeline: Timeline<RemindedSeries>,
  now: Moment,
): Generator<Occurrence> {
  if (!insists(timeline.series)) return;
  const from = later(timeline.from, addDays(now.date, -2));
  yield* storedOccurrences(timeline, now).filter(
    (occurrence) => occurrence.stored?.snoozedUntil && slotOf(occurrence) < from,
  );
  for (const occurrence of occurrencesOf(timeline, { from, to: UNDATED }, now))
    if (occurrence.dueDate && isUnsettled(occurrence)) yield occurrence;
}
