import type { RepeatRule } from '@/domain/repeats/rule';
import type { Moment } from '@/domain/time/moment';
import { copyOfContent, move } from './actions';
import { carryOver, standsAlone } from './carry';
import { changeRule, stopRepeating } from './changeRule';
import { hasReachedReminder } from './listing';
import { lapsedBefore } from './missedCount';
import { recordAt, reviseSeries } from './revise';
import type { Timeline } from './series';
import { dueAt } from './slot';
import type { Slot } from './slot';

/**
 * Gives a series another rule, or none, from the occurrence at `pivot` on. The timeline must reach
 * back two weeks before both `pivot` and `slot`. Also gives the slot that the occurrence has afterwards.
 */
export function reschedule(
  timeline: Timeline,
  pivot: Slot,
  { slot, repeat }: { slot: Slot; repeat: RepeatRule | null },
  now: Moment,
): { timeline: Timeline; slot: Slot } {
  const { reminders } = timeline.series;
  const change = repeat
    ? changeRule(timeline, { pivot, slot, repeat }, now)
    : stopRepeating(timeline, pivot, now);
  const { renamed } = change;

  // If a tick or a move holds its new slot, the occurrence goes there as a moved one.
  const isDisplaced =
    renamed.get(pivot) === slot &&
    slot !== pivot &&
    !renamed.has(slot) &&
    standsAlone(recordAt(timeline, slot));
  if (isDisplaced) renamed.delete(pivot);
  const placed = isDisplaced ? move(timeline, pivot, dueAt(slot), now) : timeline;

  // A notification may name these by their old slots, which only a stored occurrence remembers.
  const bySlot = new Map(placed.stored.map((record) => [record.slot, record]));
  for (const [was, becomes] of renamed) {
    const isKnown = was === pivot || hasReachedReminder(dueAt(was), reminders, now);
    if (was !== becomes && isKnown) bySlot.set(was, recordAt(placed, was));
  }
  // A single task that is done has had no need of its own content until now.
  const stored = carryOver([...bySlot.values()], change, now).map((record) =>
    record.status === 'done' && !record.own
      ? { ...record, own: copyOfContent(timeline.series) }
      : record,
  );
  const missedBefore = lapsedBefore(timeline.series, now) || null;
  return {
    timeline: reviseSeries({ ...placed, stored }, { phases: change.after, missedBefore }, now),
    slot: renamed.get(pivot) ?? pivot,
  };
}
