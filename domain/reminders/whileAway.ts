import { listedOccurrences } from '@/domain/series/listing';
import { occurrencesOf, storedOccurrences } from '@/domain/series/occurrences';
import type { Occurrence } from '@/domain/series/occurrences';
import { later, slotOf } from '@/domain/series/slot';
import type { OccurrenceName, Slot } from '@/domain/series/slot';
import { forEach } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import { addDays } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { epochMsAt, momentAt, wallClockAt } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import type { RemindedSeries } from './alarm';
import type { Situation } from './candidates';
import { ringsOf } from './followUps';
import { snoozeOf, wasSnoozedAfter } from './taskReminders';
import type { Reminder } from './taskReminders';

/** An occurrence's latest reminder that came due while the app was not open. */
export interface AwayReminder extends OccurrenceName {
  fireAt: number;
  /** When the occurrence was due then. */
  due: Slot;
}

export type LastOpen = Pick<Moment, 'epochMs' | 'zone'>;

/** A missed occurrence that is older is left to its series' History, unless the user put it off. */
const MISSED_LISTED_DAYS = 30;

/** Nothing that was due before this day, and is missed, can be listed for the time away. */
export const firstDayAway = (lastOpen: LastOpen, now: Moment): LocalDate =>
  later(
    addDays(momentAt(Math.min(lastOpen.epochMs, now.epochMs), now.zone).date, -2),
    addDays(now.date, -MISSED_LISTED_DAYS),
  );

function awaitsAnswer({ status, dueDate, stored }: Occurrence, now: Moment): boolean {
  if (dueDate === null || status !== 'missed') return dueDate !== null && status === 'open';
  return !!stored?.snoozedUntil || dueDate >= addDays(now.date, -MISSED_LISTED_DAYS);
}

/** Moving it, alone or with its rule, is an answer too. So is a snooze, until that rings. */
export function isUnanswered(
  { due, fireAt }: AwayReminder,
  occurrence: Occurrence,
  now: Moment,
): boolean {
  const isPutOff =
    wasSnoozedAfter(fireAt, occurrence) && snoozeOf(occurrence)!.fireAt > now.epochMs;
  return !isPutOff && awaitsAnswer(occurrence, now) && slotOf(occurrence) === due;
}

/** Read from the series as well as the log, to catch reminders that were never armed. */
export function* remindersSince(
  lastOpen: LastOpen,
  { timelines, log, now }: Situation,
): Steps<AwayReminder[]> {
  // After a flight east, the hours that the clock jumped over count as time away.
  const sameTimeHere =
    lastOpen.zone === now.zone
      ? Infinity
      : epochMsAt(wallClockAt(lastOpen.epochMs, lastOpen.zone), now.zone);
  const since = Math.min(lastOpen.epochMs, sameTimeHere);

  function cameDueAt(reminder: Reminder, { updatedAt }: RemindedSeries): number[] {
    const rungAt = log.rungAt(reminder);
    if (rungAt !== null) return rungAt > lastOpen.epochMs ? [rungAt] : [];
    const { fireAt, offsetMin, occurrence } = reminder;
    // A link of a chain has had no early reminder before the button that made it due.
    const isNewer =
      (offsetMin ?? 0) > 0 && fireAt > lastOpen.epochMs && Date.parse(updatedAt) > fireAt;
    if (isNewer && occurrence.repeat?.fromCompletion) return [];
    return fireAt > (offsetMin === null ? lastOpen.epochMs : since) && fireAt <= now.epochMs
      ? [fireAt]
      : [];
  }

  const found: AwayReminder[] = [];
  const daysAway = { from: firstDayAway(lastOpen, now), to: now.date };
  yield* forEach(timelines, (timeline) => {
    const { series } = timeline;
    const mayHaveRung = [
      ...listedOccurrences(timeline, now),
      ...[...occurrencesOf(timeline, daysAway, now)].filter(({ status }) => status === 'missed'),
      ...storedOccurrences(timeline, now).filter(({ stored }) => stored?.snoozedUntil),
    ];
    for (const occurrence of mayHaveRung.filter((each) => awaitsAnswer(each, now))) {
      const { seriesId, slot } = occurrence;
      const times = ringsOf(occurrence, series, now).flatMap((ring) => cameDueAt(ring, series));
      if (times.length > 0)
        found.push({ seriesId, slot, due: slotOf(occurrence), fireAt: Math.max(...times) });
    }
  });
  return found;
}
