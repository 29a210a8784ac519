import { stampAfter, toInstant } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import { skip } from './actions';
import type { Action } from './actions';
import { carryOver } from './carry';
import { headOf } from './chain';
import { listedOccurrences, openOccurrences } from './listing';
import { firstAhead, withGap } from './phases';
import { reviseOccurrence, reviseSeries } from './revise';
import { isSingle } from './series';
import type { Timeline } from './series';
import { later, slotAt } from './slot';

export const binSeries: Action = (timeline, _occurrence, now) => {
  if (timeline.series.deletedAt) return timeline;
  const heldThrough = listedOccurrences(timeline, now)
    .flatMap(({ slot, stored }) => (stored?.isMoved ? [] : slot))
    .reduce(later, slotAt(now.date, now.time));
  return reviseSeries(timeline, { deletedAt: toInstant(now.epochMs), heldThrough }, now);
};

/** A done one goes to the Bin. Another is skipped, unless it is all that is left of its series. */
export const remove: Action = (timeline, occurrence, now) => {
  if (occurrence.status === 'done') {
    return reviseOccurrence(timeline, occurrence.slot, { deletedAt: toInstant(now.epochMs) }, now);
  }
  const [first, second] = openOccurrences(timeline, now);
  const isLast = !occurrence.repeat && !second && (first ?? occurrence).slot === occurrence.slot;
  return (isLast ? binSeries : skip)(timeline, occurrence, now);
};

/** It comes back with what it held, and with nothing for its time in the Bin. */
export function restoreSeries(timeline: Timeline, now: Moment): Timeline {
  const { deletedAt, heldThrough, phases: before, scheduledAt } = timeline.series;
  const restored = reviseSeries(timeline, { deletedAt: null, heldThrough: null }, now);
  const held = heldThrough ?? before[0]?.from;
  if (!deletedAt || !held || isSingle(restored.series) || headOf(before)) return restored;
  const resumed = firstAhead(before, now);
  // One that ended in the Bin keeps its first at least, or it could not be opened.
  const after = withGap(before, resumed ? held : later(held, before[0]?.from ?? held), resumed);
  if (after === before) return restored;
  return {
    ...restored,
    // Just newer than the rule that it interrupts, so that a merge still prefers a real change.
    series: {
      ...restored.series,
      phases: after,
      scheduledAt: stampAfter(scheduledAt, { epochMs: 0 }),
    },
    stored: carryOver(restored.stored, { before, after, renamed: new Map() }, now),
  };
}
