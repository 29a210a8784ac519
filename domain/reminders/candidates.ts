// The rings that ask for a place on the phone.
import { HANDOVER_MS } from '@/constants/reminders';
import type { Timeline } from '@/domain/series/series';
import { byDue } from '@/domain/series/slot';
import { hasRung } from './alarm';
import type { RemindedSeries } from './alarm';
import type { Cadence } from './cadence';
import { followUpsOf, occurrencesToFollow } from './followUps';
import { reminderEpochMs } from './ringTime';
import { standingOf } from './standing';
import type { Circumstances } from './standing';
import { remindersAfter } from './taskReminders';
import type { Reminder } from './taskReminders';

export interface Situation extends Circumstances {
  timelines: Timeline<RemindedSeries>[];
}

export interface Candidate {
  series: RemindedSeries;
  reminder: Reminder;
  fireAt: number;
  /** It is the next ring of a standing alarm. */
  cadence?: Cadence;
  /** Whether it follows up the task's next occurrence (or one that is due already), or a later one. */
  followsUp?: 'next' | 'later';
}

/** A series' first rings. Its single ones come soonest first, and are endless unless it ends. */
export function firstRingsOf(
  timeline: Timeline<RemindedSeries>,
  situation: Situation,
): { standing: Candidate[]; single: Generator<Candidate> } {
  const { series } = timeline;
  const { log, now } = situation;
  const byOffset = standingOf(timeline, situation);
  function* single(): Generator<Candidate> {
    for (const reminder of remindersAfter(timeline, now.epochMs, now, byOffset))
      if (log.rungAt(reminder) === null) yield { series, reminder, fireAt: reminder.fireAt };
  }
  const standing = byOffset
    .flatMap(({ rings }) => rings)
    .map(({ reminder, cadence }) => ({ series, reminder, fireAt: reminder.fireAt, cadence }));
  return { standing, single: single() };
}

/** Occurrence by occurrence. Endless unless the series ends. */
export function* followUpsAhead(
  timeline: Timeline<RemindedSeries>,
  { log, now }: Situation,
): Generator<Candidate> {
  const { series } = timeline;
  let ahead = 0;
  for (const occurrence of occurrencesToFollow(timeline, now)) {
    if (reminderEpochMs(occurrence, 0, now.zone) > now.epochMs) ahead++;
    const followsUp = ahead > 1 ? 'later' : 'next';
    for (const reminder of followUpsOf(occurrence, series, now.zone)) {
      const { fireAt } = reminder;
      if (fireAt > now.epochMs && log.rungAt(reminder) === null)
        yield { series, reminder, fireAt, followsUp };
    }
  }
}

/** An early reminder of a later occurrence does not speak for one that is due. */
const overtakes = (other: Reminder, reminder: Reminder): boolean =>
  other.occurrence.seriesId === reminder.occurrence.seriesId &&
  other.fireAt > reminder.fireAt &&
  byDue(other.occurrence, reminder.occurrence) >= 0 &&
  (other.offsetMin ?? 0) <= Math.max(reminder.offsetMin ?? 0, 0);

/** What was armed and has not rung though its time has passed, as after a flight east, rings at once. */
export function owedRings({ log, now }: Situation): Candidate[] {
  const passed = log.rings.filter(({ reminder }) => reminder.fireAt <= now.epochMs);
  const soonest = now.epochMs + HANDOVER_MS;
  return passed
    .filter(({ record }) => !hasRung(record))
    .filter(({ reminder }) => !passed.some((other) => overtakes(other.reminder, reminder)))
    .map(({ series, reminder, record }) => {
      const fireAt = record.fireAt > now.epochMs ? Math.min(record.fireAt, soonest) : soonest;
      return { series, reminder, fireAt };
    });
}
