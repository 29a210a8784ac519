import { takesSlot } from '@/domain/series/series';
import type { StoredOccurrence } from '@/domain/series/series';
import { dueAt, later } from '@/domain/series/slot';

/** The side whose status holds. A tie keeps the phone's. */
function decider(ours: StoredOccurrence, theirs: StoredOccurrence): StoredOccurrence {
  const [done, other] =
    theirs.status === 'done' && ours.status !== 'done' ? [theirs, ours] : [ours, theirs];
  // Only a later untick undoes a tick.
  if (done.status === 'done') return other.tickedAt > done.tickedAt ? other : done;
  if (takesSlot(ours) !== takesSlot(theirs)) return takesSlot(ours) ? ours : theirs;
  return theirs.updatedAt > ours.updatedAt ? theirs : ours;
}

/** The state of an occurrence that both sides have stored. Its content is the decider's. */
export function mergeOccurrence(
  ours: StoredOccurrence,
  theirs: StoredOccurrence,
): StoredOccurrence {
  const state = decider(ours, theirs);
  const other = state === ours ? theirs : ours;
  const { isMoved, dueDate, dueTime, movedAt } = other.movedAt > state.movedAt ? other : state;
  const isBinnedLater =
    other.status === 'done' && state.status === 'done' && other.updatedAt > state.updatedAt;
  return {
    ...state,
    ...(isMoved || state.status !== 'open' ? { dueDate, dueTime } : dueAt(state.slot)),
    isMoved,
    deletedAt: (isBinnedLater ? other : state).deletedAt,
    updatedAt: later(ours.updatedAt, theirs.updatedAt),
    tickedAt: later(ours.tickedAt, theirs.tickedAt),
    movedAt,
  };
}
