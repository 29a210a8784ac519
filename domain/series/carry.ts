import type { Moment } from '@/domain/time/moment';
import { gives } from './phases';
import type { Phase, StoredOccurrence } from './series';
import { dueAt, hasPassed, slotOf } from './slot';
import type { Slot } from './slot';

export interface RuleChange {
  before: Phase[];
  after: Phase[];
  /** The new slot of each occurrence that has one. No two share it. */
  renamed: Map<Slot, Slot>;
}

/** It stands whether or not a rule gives its slot. */
export const standsAlone = ({ status, isMoved, own }: StoredOccurrence): boolean =>
  status === 'done' || status === 'erased' || (status === 'open' && isMoved) || own !== null;

function renamedTo(slot: Slot, record: StoredOccurrence, now: Moment): StoredOccurrence {
  const renamed = { ...record, slot, formerSlots: [...record.formerSlots, record.slot] };
  const isPast = record.status !== 'open' && hasPassed(slotOf(record), now);
  return record.isMoved || isPast ? renamed : { ...renamed, ...dueAt(slot), snoozedUntil: null };
}

/** Takes stored occurrences to their new slots. No stamp moves, and no tick or move is lost. */
export function carryOver(
  stored: StoredOccurrence[],
  { before, after, renamed }: RuleChange,
  now: Moment,
): StoredOccurrence[] {
  const arriving = new Map<Slot, StoredOccurrence>();
  const staying: StoredOccurrence[] = [];
  for (const record of stored) {
    const slot = renamed.get(record.slot) ?? record.slot;
    if (slot === record.slot) staying.push(record);
    else arriving.set(slot, record);
  }
  const carried: StoredOccurrence[] = [];
  for (let record; (record = staying.pop());) {
    const rival = arriving.get(record.slot);
    if (standsAlone(record)) {
      carried.push(record);
      if (rival && arriving.delete(record.slot)) staying.push(rival);
    } else if (!rival) {
      const isLeft = gives(before, record.slot) || renamed.has(record.slot);
      const isGone =
        isLeft && renamed.get(record.slot) !== record.slot && !gives(after, record.slot);
      carried.push(isGone ? { ...record, status: 'dropped', snoozedUntil: null } : record);
    }
  }
  return carried.concat([...arriving].map(([slot, record]) => renamedTo(slot, record, now)));
}
