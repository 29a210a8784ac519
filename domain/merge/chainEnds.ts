// Where a series that counts from completion has got to, once the ticks of both sides are known.
import { canHeadBeAt, headOf } from '@/domain/series/chain';
import { isSettled, NEVER } from '@/domain/series/series';
import type { Phase, StoredOccurrence, Timeline } from '@/domain/series/series';
import { dateOf } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import { keyed } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import type { Instant } from '@/domain/time/moment';

export interface Chain {
  phases: Phase[];
  records: Map<Slot, StoredOccurrence>;
  /** From the head back. A fixed rule has none. */
  links: Set<Slot>;
}

export interface ChainEnd {
  /** The last of a side's links that is settled after the merge. */
  latest?: StoredOccurrence;
  /** The link that the side has after it. */
  next?: Slot;
  /** Its links before `latest`. */
  earlier: Slot[];
}

function linksBackFrom(last: Slot | null, records: Chain['records']): Slot[] {
  const links = new Set<Slot>();
  for (let slot = last; slot && !links.has(slot); slot = records.get(slot)?.follows ?? null)
    links.add(slot);
  return [...links];
}

export function* chainOf({ series: { phases }, stored }: Timeline): Steps<Chain> {
  const records = yield* keyed(stored, ({ slot }) => slot);
  const head = headOf(phases);
  const links = new Set(head && [head.from, ...linksBackFrom(head.follows ?? null, records)]);
  return { phases, records, links };
}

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

/** It is skipped only because this side took it away and it had text or files of its own. */
const isSetAsideBy = (
  { links, records }: Chain,
  { slot, status, updatedAt }: StoredOccurrence,
): boolean =>
  status === 'skipped' &&
  links.size > 0 &&
  !links.has(slot) &&
  records.get(slot)?.updatedAt === updatedAt;

export function endOfChain(side: Chain, other: Chain, merged: Chain): ChainEnd {
  const links = [...side.links];
  const [head] = links;
  if (!head) {
    const latest = lastTickOf(side, merged);
    return { latest, earlier: linksBackFrom(latest?.follows ?? null, merged.records) };
  }
  // The other side may have settled the head's day at another time.
  const sameDay = settledOnlyIn(merged, side, merged.phases).find(
    ({ slot }) => dateOf(slot) === dateOf(head),
  );
  if (sameDay) links[0] = sameDay.slot;
  const records = links.map((slot) => merged.records.get(slot));
  const found = records.findIndex((record) => isSettled(record) && !isSetAsideBy(other, record!));
  const at = found < 0 ? links.length : found;
  return { latest: records[at], next: links[at - 1], earlier: links.slice(at + 1) };
}

/** The side's own record of a tick or skip that the merge kept, if it has the same one. */
function asKnownTo(side: Chain, kept: StoredOccurrence | undefined): StoredOccurrence | undefined {
  const own = kept && side.records.get(kept.slot);
  if (own?.status === 'erased') return kept;
  return isSettled(own) && settledAt(own!) === settledAt(kept!) ? own : undefined;
}

/** Whether the follower's end is news to the leader's chain, and later than its own. */
export function overtakes({ latest }: ChainEnd, own: ChainEnd, leader: Chain): boolean {
  if (!latest || !canHeadBeAt(leader.phases, latest.slot) || asKnownTo(leader, latest))
    return false;
  const rival = asKnownTo(leader, own.latest);
  return settledAt(latest) > (rival ? settledAt(rival) : NEVER);
}
