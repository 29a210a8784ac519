// What can be done to one occurrence. Each leaves the others alone, but for the next of a chain, and
// gives back the same timeline when there is nothing to do.
import { Refusal } from '@/domain/errors';
import { isUnsettled } from '@/domain/tasks/task';
import { toInstant } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import { isEarlierLink, withHeadBackAt, withNextDue } from './chain';
import type { Occurrence } from './occurrences';
import { copyOfContent, ownOnceOpen } from './ownContent';
import { recordAt, reviseOccurrence } from './revise';
import { isSingle } from './series';
import type { Timeline } from './series';
import { dueAt, slotOf } from './slot';
import type { Due, Slot } from './slot';

export type Action = (timeline: Timeline, occurrence: Occurrence, now: Moment) => Timeline;

export const tick: Action = (timeline, { slot, status, stored }, now) => {
  if (status === 'done') return timeline;
  const { series } = timeline;
  const own = stored?.own ?? (isSingle(series) ? null : copyOfContent(series));
  const completion = { completedAt: toInstant(now.epochMs), completedOn: now.date };
  const done = { status: 'done', snoozedUntil: null, own, ...completion } as const;
  return withNextDue(reviseOccurrence(timeline, slot, done, now), now);
};

/** Takes back a tick or a skip. An earlier link of a chain becomes skipped instead. */
export const reopen: Action = (timeline, occurrence, now) => {
  const { slot, stored } = occurrence;
  const { series } = timeline;
  if (!stored || isUnsettled(occurrence)) return timeline;
  if (series.deletedAt) throw new Refusal('Its series is in the Bin. Restore that first.');
  const status = isEarlierLink(series.phases, occurrence) ? 'skipped' : 'open';
  if (status === stored.status) throw new Refusal('Only the latest one can be put back.');
  const due = stored.isMoved ? {} : dueAt(slot);
  const own = ownOnceOpen({ ...stored, ...due }, series, now);
  const changes = { status, completedAt: null, completedOn: null, own, ...due } as const;
  const undone = reviseOccurrence(timeline, slot, changes, now);
  return status === 'open' ? withHeadBackAt(undone, slot, now) : undone;
};

export const skip: Action = (timeline, occurrence, now) => {
  if (!isUnsettled(occurrence)) return timeline;
  const skipped = { status: 'skipped', snoozedUntil: null } as const;
  return withNextDue(reviseOccurrence(timeline, occurrence.slot, skipped, now), now);
};

/** Null ends a snooze. */
export const snoozeUntil =
  (epochMs: number | null): Action =>
  (timeline, occurrence, now) => {
    if (!isUnsettled(occurrence) || !occurrence.dueDate) return timeline;
    const snoozedUntil = epochMs === null ? null : toInstant(epochMs);
    return reviseOccurrence(timeline, occurrence.slot, { snoozedUntil }, now);
  };

export function move(timeline: Timeline, slot: Slot, due: Due, now: Moment): Timeline {
  const { dueDate, dueTime } = due;
  const was = recordAt(timeline, slot);
  const snoozedUntil = slotOf(was) === slotOf(due) ? was.snoozedUntil : null;
  return reviseOccurrence(
    timeline,
    slot,
    { dueDate, dueTime, isMoved: slotOf(due) !== slot, snoozedUntil },
    now,
  );
}
