import { listedOccurrences } from '@/domain/series/listing';
import { storedOccurrences } from '@/domain/series/occurrences';
import type { Occurrence } from '@/domain/series/occurrences';
import type { Timeline, Timing } from '@/domain/series/series';
import { slotOf } from '@/domain/series/slot';
import type { OccurrenceName, Slot } from '@/domain/series/slot';
import { forEach } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import { epochMsAt, wallClockAt } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import type { RingLog } from './rung';
import { remindersOf } from './taskReminders';
import type { Reminder } from './taskReminders';

/** An occurrence's latest reminder that came due while the app was not open. */
export interface AwayReminder extends OccurrenceName {
  fireAt: number;
  /** When the occurrence was due then. */
  due: Slot;
}

export type LastOpen = Pick<Moment, 'epochMs' | 'zone'>;

/** A missed one is left to its series' History, unless the user put it off. */
const awaitsAnswer = ({ status, dueDate, stored }: Occurrence): boolean =>
  dueDate !== null && (status === 'open' || (status === 'missed' && !!stored?.snoozedUntil));

/** Moving it, alone or with its rule, is an answer too. */
export const isUnanswered = ({ due }: AwayReminder, occurrence: Occurrence): boolean =>
  awaitsAnswer(occurrence) && slotOf(occurrence) === due;

/** Read from the series as well as the log, to catch reminders that were never armed. */
export function* remindersSince(
  lastOpen: LastOpen,
  { timelines, log, now }: { timelines: Timeline<Timing>[]; log: RingLog; now: Moment },
): Steps<AwayReminder[]> {
  // After a flight east, the hours that the clock jumped over count as time away.
  const sameTimeHere =
    lastOpen.zone === now.zone
      ? Infinity
      : epochMsAt(wallClockAt(lastOpen.epochMs, lastOpen.zone), now.zone);
  const since = Math.min(lastOpen.epochMs, sameTimeHere);

  function cameDueAt(reminder: Reminder): number[] {
    const rungAt = log.rungAt(reminder);
    if (rungAt !== null) return rungAt > lastOpen.epochMs ? [rungAt] : [];
    const { fireAt, isSnooze } = reminder;
    return fireAt > (isSnooze ? lastOpen.epochMs : since) && fireAt <= now.epochMs ? [fireAt] : [];
  }

  const found: AwayReminder[] = [];
  yield* forEach(timelines, (timeline) => {
    const snoozed = storedOccurrences(timeline, now).filter(({ stored }) => stored?.snoozedUntil);
    for (const occurrence of [...listedOccurrences(timeline, now), ...snoozed].filter(
      awaitsAnswer,
    )) {
      const { seriesId, slot } = occurrence;
      const times = remindersOf(occurrence, timeline.series.reminders, now).flatMap(cameDueAt);
      if (times.length > 0)
        found.push({ seriesId, slot, due: slotOf(occurrence), fireAt: Math.max(...times) });
    }
  });
  return found;
}
