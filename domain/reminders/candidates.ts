// The rings that ask for a place on the phone.
import type { Timeline } from '@/domain/series/series';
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
