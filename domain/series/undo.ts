import isEqual from 'fast-deep-equal';
import { changesBetween } from '@/domain/changesBetween';
import { Refusal } from '@/domain/errors';
import type { Moment } from '@/domain/time/moment';
import { carryOver } from './carry';
import { headOf, withHead } from './chain';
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
    formerSlots: _former,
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

const hasChanged = (): Refusal => new Refusal('The task has changed since.');

/** What was carried over goes back with its stamps, since nobody ticked or unticked it. */
function undoRuleChange(current: Timeline, revision: Revision, now: Moment): Timeline {
  const { before, after } = revision;
  const slots = new Set(touchedSlots(revision));
  if ([...slots].some((slot) => !isEqual(stateAt(current, slot), stateAt(after, slot))))
    throw hasChanged();
  const restored = new Map(
    before.stored.flatMap((record) => (slots.has(record.slot) ? [[record.slot, record]] : [])),
  );
  for (const slot of slots) {
    // A screen may still name it by the slot that it had for a moment.
    const was = recordAt(after, slot).formerSlots.at(-1);
    if (!was || isEqual(recordAt(after, slot).formerSlots, recordAt(before, slot).formerSlots))
      continue;
    restored.set(was, {
      ...recordAt(before, was),
      formerSlots: [...recordAt(current, slot).formerSlots, slot],
    });
  }
  const { phases, missedBefore } = before.series;
  const change = { before: after.series.phases, after: phases, renamed: new Map() };
  const stored = [
    ...carryOver(
      current.stored.filter(({ slot }) => !slots.has(slot)),
      change,
      now,
    ),
    ...restored.values(),
  ];
  return reviseSeries({ ...current, stored }, { phases, missedBefore }, now);
}

/** Takes a revision back, and keeps whatever was edited since. */
export function undo(current: Timeline, revision: Revision, now: Moment): Timeline {
  const { before, after } = revision;
  if (!isEqual(current.series.phases, after.series.phases)) throw hasChanged();
  if (before.series.scheduledAt !== after.series.scheduledAt)
    return undoRuleChange(current, revision, now);
  const { deletedAt, heldThrough } = before.series;
  if (deletedAt !== after.series.deletedAt)
    return reviseSeries(current, { deletedAt, heldThrough }, now);

  const undone = touchedSlots(revision).reduce((timeline, slot) => {
    const was = stateAt(before, slot);
    const editedSince = changesBetween(stateAt(after, slot), stateAt(current, slot));
    if (editedSince.deletedAt || (editedSince.status ?? was.status) !== was.status)
      throw hasChanged();
    return reviseOccurrence(timeline, slot, { ...was, ...editedSince }, now);
  }, current);
  const head = headOf(before.series.phases);
  return head ? withHead(undone, head, now) : undone;
}
