// Counts a series' missed occurrences without listing them: the slots that have lapsed, less those
// that a stored occurrence answers for.
import type { Moment } from '@/domain/time/moment';
import { canBeMissed, storedOccurrences } from './occurrences';
import { countBefore, gives, slotAfter, slotBefore } from './phases';
import type { Phase, StoredOccurrence, Timeline, Timing } from './series';
import { BEGINNING, earlier, eveOf, hasComeDue, later } from './slot';
import type { Slot } from './slot';

const missable = (phases: Phase[]): Phase[] => phases.filter(({ repeat }) => canBeMissed(repeat));

/** Whether it takes the place of a slot that could otherwise lapse. */
export const answersForSlot = (record: StoredOccurrence, phases: Phase[]): boolean =>
  record.status !== 'dropped' && gives(missable(phases), record.slot);

/** Each slot before this has had its day, and its next has come due. */
export function lapsedBefore({ phases, missedBefore }: Timing, now: Moment): Slot {
  if (!phases.some(({ from, repeat }) => from < now.date && canBeMissed(repeat))) return BEGINNING;
  const first = slotAfter(phases, eveOf(now.date));
  if (first && hasComeDue(first, now)) return now.date;
  return later(
    slotBefore(phases, now.date) ?? BEGINNING,
    earlier(missedBefore ?? BEGINNING, now.date),
  );
}

/** `answered` is how many stored occurrences answer for a slot before `before`. */
export function countMissed(
  timeline: Timeline<Timing>,
  before: Slot,
  answered: number,
  now: Moment,
): number {
  const lapsed = countBefore(missable(timeline.series.phases), before);
  const storedAndMissed = storedOccurrences(timeline, now).filter(
    ({ status }) => status === 'missed',
  );
  return lapsed - answered + storedAndMissed.length;
}
