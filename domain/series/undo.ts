import isEqual from 'fast-deep-equal';
import { changesBetween } from '@/domain/changesBetween';
import { Refusal } from '@/domain/errors';
import type { Moment } from '@/domain/time/moment';
import { carryOver } from './carry';
import { recordAt, reviseOccurrence, reviseSeries } from './revise';
import type { StoredChanges } from './revise';
import type { Timeline } from './series';
import type { Slot } from './slot';

export interface Revision {
  before: Timeline;
  after: Timeline;
}

function stateAt(timeline: Timeline, slot: Slot): StoredChanges {
  const {
    updatedAt: _updated,
    tickedAt: _ticked,
    movedAt: _moved,
    ...state
  } = recordAt(timeline, slot);
  return state;
}

/** The slots whose stored occurrences a revision wrote or took away. */
export function touchedSlots({ before, after }: Revision): Slot[] {
  const [old, fresh] = [new Set(before.stored), new Set(after.stored)];
  const touched = [...old, ...fresh].filter((record) => old.has(record) !== fresh.has(record));
  return [...new Set(touched.map(({ slot }) => slot))];
}

/** Takes a revision back, and keeps whatever was edited since. */
export function undo(current: Timeline, revision: Revision, now: Moment): Timeline {
  const { before, after } = revision;
  const slots = touchedSlots(revision);
  const hasStatusOf = (other: Timeline) => (slot: Slot) =>
    recordAt(current, slot).status === recordAt(other, slot).status;
  const isAsLeft = slots.every(hasStatusOf(after)) || slots.every(hasStatusOf(before));
  if (!isAsLeft || !isEqual(current.series.phases, after.series.phases)) {
    throw new Refusal('The task has changed since.');
  }

  const reverted = slots.reduce((timeline, slot) => {
    const written = stateAt(after, slot);
    const editedSince = changesBetween(written, stateAt(current, slot));
    return reviseOccurrence(timeline, slot, { ...stateAt(before, slot), ...editedSince }, now);
  }, current);
  const { phases, deletedAt } = before.series;
  const change = { before: after.series.phases, after: phases, renamed: new Map() };
  return reviseSeries(
    { ...reverted, stored: carryOver(reverted.stored, change, now) },
    deletedAt === after.series.deletedAt ? { phases } : { deletedAt },
    now,
  );
}
