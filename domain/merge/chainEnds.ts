// Where a series that counts from completion has got to, once the ticks of both sides are known.
import { canHeadBeAt, headOf } from '@/domain/series/chain';
import { NEVER } from '@/domain/series/series';
import type { Phase, StoredOccurrence } from '@/domain/series/series';
import { dateOf } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import type { Instant } from '@/domain/time/moment';

export interface Chain {
  phases: Phase[];
  records: Map<Slot, StoredOccurrence>;
}

export interface ChainEnd {
  /** The last of a side's links that is settled after the merge. */
  latest?: StoredOccurrence;
  /** The link that the side has after it. */
  next?: Slot;
  /** Its links before `latest`. */
  earlier: Slot[];
}

export const isSettled = (record: StoredOccurrence | undefined): boolean =>
  !!record && record.status !== 'open' && record.status !== 'dropped';

export const settledAt = ({ completedAt, updatedAt }: StoredOccurrence): Instant =>
  completedAt ?? updatedAt;

/** What is settled in one and not in the other, past the slots of `phases`' earlier rules. */
export const settledOnlyIn = (one: Chain, other: Chain, phases: Phase[]): StoredOccurrence[] =>
  [...one.records.values()].filter(
    (record) =>
      isSettled(record) &&
      !isSettled(other.records.get(record.slot)) &&
      canHeadBeAt(phases, record.slot),
  );

/** A side with a fixed rule has no links, but its last tick can be counted from. */
function lastTickOf(side: Chain, { phases, records }: Chain): StoredOccurrence | undefined {
  let last: StoredOccurrence | undefined;
  for (const { slot, status } of side.records.values()) {
    const record = records.get(slot)!;
    const isTicked = status === 'done' && record.status === 'done' && canHeadBeAt(phases, slot);
    if (isTicked && (!last || settledAt(record) > settledAt(last))) last = record;
  }
  return last;
}

export function endOfChain(side: Chain, merged: Chain): ChainEnd {
  const head = headOf(side.phases);
  if (!head) return { latest: lastTickOf(side, merged), earlier: [] };
  // The other side may have settled the head's day at another time.
  const sameDay = settledOnlyIn(merged, side, merged.phases).find(
    ({ slot }) => dateOf(slot) === dateOf(head.from),
  );
  const before = new Set<Slot>();
  for (let slot = head.follows; slot && !before.has(slot);) {
    before.add(slot);
    slot = side.records.get(slot)?.follows ?? undefined;
  }
  const links = [...new Set([sameDay?.slot ?? head.from, ...before])];
  const at = links.findIndex((slot) => isSettled(merged.records.get(slot)));
  if (at < 0) return { next: links.at(-1), earlier: [] };
  return {
    latest: merged.records.get(links[at]!),
    next: links[at - 1],
    earlier: links.slice(at + 1),
  };
}

/** The side's own record of a tick or skip that the merge kept, if it has the same one. */
function asKnownTo(side: Chain, kept: StoredOccurrence | undefined): StoredOccurrence | undefined {
  const own = kept && side.records.get(kept.slot);
  if (own?.status === 'erased') return kept;
  return isSettled(own) && own!.completedAt === kept!.completedAt ? own : undefined;
}

/** Whether the follower's end is news to the leader, and later than its own. */
export function overtakes(theirs: ChainEnd, own: ChainEnd, leader: Chain): boolean {
  if (!theirs.latest || asKnownTo(leader, theirs.latest)) return false;
  const rival = asKnownTo(leader, own.latest);
  return settledAt(theirs.latest) > (rival ? settledAt(rival) : NEVER);
}
