// What can be done to one occurrence. Each leaves the others alone, and gives back the same timeline
// when there is nothing to do.
import isEqual from 'fast-deep-equal';
import { Refusal } from '@/domain/errors';
import { contentOf, isUnsettled } from '@/domain/tasks/task';
import { toInstant } from '@/domain/time/moment';
import type { Instant, Moment } from '@/domain/time/moment';
import type { Occurrence } from './occurrences';
import { recordAt, reviseOccurrence } from './revise';
import { isSingle, NEVER } from './series';
import type { OwnContent, Series, StoredOccurrence, Timeline } from './series';
import { dueAt, slotOf } from './slot';
import type { Due, Slot } from './slot';

export type Action = (timeline: Timeline, occurrence: Occurrence, now: Moment) => Timeline;

export const copyOfContent = (series: Series): OwnContent => ({
  ...contentOf(series),
  editedAt: NEVER,
});

export const tick: Action = (timeline, { slot, status, stored }, now) => {
  if (status === 'done') return timeline;
  const { series } = timeline;
  const own = stored?.own ?? (isSingle(series) ? null : copyOfContent(series));
  const completion = { completedAt: toInstant(now.epochMs), completedOn: now.date };
  return reviseOccurrence(
    timeline,
    slot,
    { status: 'done', snoozedUntil: null, own, ...completion },
    now,
  );
};

/** Nothing that the user gave this occurrence alone would go with it. */
export const isSpareCopy = ({ editedAt, attachmentIds }: OwnContent, series: Series): boolean =>
  series.phases.length > 0 &&
  editedAt === NEVER &&
  attachmentIds.every((id) => series.attachmentIds.includes(id));

/** A dose still to take says what the series says now. */
function ownOnceOpen(
  { own, dueDate }: StoredOccurrence,
  series: Series,
  now: Moment,
): OwnContent | null {
  if (!own || isEqual(contentOf(own), contentOf(series))) return null;
  if (own.editedAt !== NEVER || series.phases.length === 0 || (dueDate ?? now.date) < now.date)
    return own;
  return isSpareCopy(own, series)
    ? null
    : { ...copyOfContent(series), attachmentIds: own.attachmentIds };
}

/** Takes back a tick or a skip. */
export const reopen: Action = (timeline, occurrence, now) => {
  const { slot, stored } = occurrence;
  if (!stored || isUnsettled(occurrence)) return timeline;
  if (timeline.series.deletedAt) throw new Refusal('Its series is in the Bin. Restore that first.');
  const due = stored.isMoved ? {} : dueAt(slot);
  const own = ownOnceOpen({ ...stored, ...due }, timeline.series, now);
  const open = { status: 'open', completedAt: null, completedOn: null, own } as const;
  return reviseOccurrence(timeline, slot, { ...open, ...due }, now);
};

export const skip: Action = (timeline, occurrence, now) =>
  isUnsettled(occurrence)
    ? reviseOccurrence(timeline, occurrence.slot, { status: 'skipped', snoozedUntil: null }, now)
    : timeline;

export const snoozeUntil =
  (snoozedUntil: Instant): Action =>
  (timeline, occurrence, now) =>
    isUnsettled(occurrence)
      ? reviseOccurrence(timeline, occurrence.slot, { snoozedUntil }, now)
      : timeline;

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
