import { headOf } from '@/domain/series/chain';
import { isSpareCopy } from '@/domain/series/ownContent';
import { takesSlot } from '@/domain/series/series';
import type { OwnContent, Series, StoredOccurrence } from '@/domain/series/series';
import { dueAt, later } from '@/domain/series/slot';
import type { JoinFiles } from './mergeFiles';

/** The side whose status holds. A tie keeps the phone's. */
function decider(
  ours: StoredOccurrence,
  theirs: StoredOccurrence,
  { phases }: Series,
): StoredOccurrence {
  const sides = [ours, theirs];
  const ticked =
    sides.find(({ status }) => status === 'done') ??
    sides.find(({ status }) => status === 'erased');
  if (ticked) {
    // Only a later untick undoes a tick.
    const other = ticked === ours ? theirs : ours;
    const tickedAt = ticked.status === 'done' ? ticked.tickedAt : ticked.updatedAt;
    return other.tickedAt > tickedAt ? other : ticked;
  }
  if (takesSlot(ours) === takesSlot(theirs))
    return theirs.updatedAt > ours.updatedAt ? theirs : ours;
  const [kept, dropped] = takesSlot(ours) ? [ours, theirs] : [theirs, ours];
  // A chain that was taken back past a skip has put it back, and then dropped it.
  return headOf(phases) && dropped.updatedAt > kept.updatedAt ? dropped : kept;
}

function mergeOwn(
  ours: OwnContent | null,
  theirs: OwnContent | null,
  joinFiles: JoinFiles,
): OwnContent | null {
  if (!ours || !theirs) return ours ?? theirs;
  const newer = theirs.editedAt > ours.editedAt ? theirs : ours;
  return { ...newer, attachmentIds: joinFiles(ours.attachmentIds, theirs.attachmentIds) };
}

/** An occurrence that both sides have stored. `series` is already merged. */
export function mergeOccurrence(
  ours: StoredOccurrence,
  theirs: StoredOccurrence,
  series: Series,
  joinFiles: JoinFiles,
): StoredOccurrence {
  const state = decider(ours, theirs, series);
  if (state === ours && !takesSlot(theirs)) return ours;
  const other = state === ours ? theirs : ours;
  const isMovedLater = takesSlot(other) && other.movedAt > state.movedAt;
  const { isMoved, dueDate, dueTime, movedAt } = isMovedLater ? other : state;
  const isBinnedLater =
    other.status === 'done' && state.status === 'done' && other.updatedAt > state.updatedAt;
  const content = mergeOwn(ours.own, theirs.own, joinFiles);
  const own = content && (state.own || !isSpareCopy(content, series)) ? content : null;
  // Text and files of its own stay in sight, whatever the rule gives.
  const status = own && !takesSlot(state) ? 'open' : state.status;
  const known = new Set(ours.formerSlots);
  return {
    ...state,
    ...(isMoved || status !== 'open' ? { dueDate, dueTime } : dueAt(state.slot)),
    status,
    isMoved,
    own,
    formerSlots: ours.formerSlots.concat(theirs.formerSlots.filter((slot) => !known.has(slot))),
    follows: state.follows ?? other.follows,
    deletedAt: (isBinnedLater ? other : state).deletedAt,
    updatedAt: later(ours.updatedAt, theirs.updatedAt),
    tickedAt: later(ours.tickedAt, theirs.tickedAt),
    movedAt,
  };
}
