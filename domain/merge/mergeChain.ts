// Each side of a series that counts from completion has an open link of its own. A merge leaves one,
// which follows the last tick or skip of either side under the leader's rule.
import isEqual from 'fast-deep-equal';
import { haveSamePace } from '@/domain/repeats/rule';
import { carryOver } from '@/domain/series/carry';
import {
  canHeadBeAt,
  headAt,
  headOf,
  isPastEnd,
  withHead,
  withNextDue,
  withoutOpenLink,
} from '@/domain/series/chain';
import type { Head } from '@/domain/series/chain';
import { gives } from '@/domain/series/phases';
import { NEVER, takesSlot } from '@/domain/series/series';
import type { StoredOccurrence, Timeline } from '@/domain/series/series';
import { BEGINNING, dateOf, slotAt } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import { filter, forEach, keyed, map } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import { momentAt } from '@/domain/time/moment';
import type { Instant, Moment } from '@/domain/time/moment';
import { endOfChain, isSettled, overtakes, settledAt, settledOnlyIn } from './chainEnds';
import type { Chain, ChainEnd } from './chainEnds';
import { namesOf } from './clues';

type Chains = Record<'merged' | 'leader' | 'follower', Chain>;

function* chainOf({ series, stored }: Timeline): Steps<Chain> {
  return { phases: series.phases, records: yield* keyed(stored, ({ slot }) => slot) };
}

/** How many links the first open one is past the leader's head. Those from before its course are none. */
function stepsOn(head: Head, { merged, leader }: Chains, scheduledAt: Instant): number {
  const firstDay = dateOf(head.tally?.start ?? BEGINNING);
  const gained = settledOnlyIn(merged, leader, leader.phases).filter(
    (record) => record.slot >= firstDay || settledAt(record) >= scheduledAt,
  );
  const lost = settledOnlyIn(leader, merged, leader.phases);
  return gained.length - lost.length + Number(isSettled(leader.records.get(head.from)));
}

/** It keeps its day if the leader would have counted alike, or if the user has done something to it. */
function followersNext(
  next: Slot,
  { repeat }: Head,
  { merged, follower }: Chains,
): Slot | undefined {
  const record = merged.records.get(next);
  const isTouched = record?.status === 'open' && record.updatedAt !== NEVER;
  const stays = isTouched || haveSamePace(headOf(follower.phases)!.repeat, repeat);
  return stays ? slotAt(dateOf(next), repeat.times[0]) : undefined;
}

/** With the head at `next` or, if the rule has no room for that, counted on from `latest`. */
function withEnd(
  timeline: Timeline,
  { latest, next }: ChainEnd,
  steps: number,
  now: Moment,
): Timeline {
  const { phases } = timeline.series;
  const head = headOf(phases)!;
  if (next && canHeadBeAt(phases, next)) {
    const open = headAt(head, next, latest?.slot ?? null, steps);
    if (isEqual(open, head)) return timeline;
    if (!latest || !isPastEnd(open)) return withHead(timeline, open, now);
  }
  if (!latest || !canHeadBeAt(phases, latest.slot)) return timeline;
  if (isEqual(headAt(head, latest.slot, latest.slot, steps - 1), head)) return timeline;
  const follows = latest.follows ?? (head.follows === latest.slot ? null : (head.follows ?? null));
  const day = latest.completedOn ?? momentAt(Date.parse(latest.updatedAt), now.zone).date;
  const { series } = withHead(timeline, headAt(head, latest.slot, follows, steps - 1), now);
  return withNextDue({ ...timeline, series }, now, day);
}

function* withOneHead(
  timeline: Timeline,
  head: Head,
  sides: Omit<Chains, 'merged'>,
  now: Moment,
): Steps<Timeline> {
  const { leader, follower } = sides;
  // As on one phone, a link that is unticked after a later one was settled is skipped.
  const united = yield* chainOf(timeline);
  const earlier = new Set([leader, follower].flatMap((side) => endOfChain(side, united).earlier));
  const stored = yield* map(timeline.stored, (record): StoredOccurrence =>
    record.status === 'open' && earlier.has(record.slot) && canHeadBeAt(leader.phases, record.slot)
      ? { ...record, status: 'skipped', snoozedUntil: null }
      : record,
  );
  const merged = yield* chainOf({ ...timeline, stored });
  const chains = { merged, leader, follower };
  const steps = stepsOn(head, chains, timeline.series.scheduledAt);
  const [own, theirs] = [endOfChain(leader, merged), endOfChain(follower, merged)];
  if (!overtakes(theirs, own, leader) || !canHeadBeAt(leader.phases, theirs.latest!.slot))
    return withEnd({ ...timeline, stored }, own, steps, now);

  const next = theirs.next && followersNext(theirs.next, head, chains);
  const renamed = new Map(next ? [[theirs.next!, next]] : []);
  const carried = carryOver(stored, { before: [], after: [], renamed }, now);
  return withEnd({ ...timeline, stored: carried }, { ...theirs, next }, steps, now);
}

/** What a leading chain has dropped stays so, unless the follower has ticked or changed it since. */
export function* withoutPassedLinks(follower: Timeline, leader: Timeline): Steps<Timeline> {
  if (!headOf(leader.series.phases)) return follower;
  const droppedAt = new Map<Slot, Instant>();
  yield* forEach(leader.stored, (record) => {
    if (!takesSlot(record))
      for (const name of namesOf(record)) droppedAt.set(name, record.updatedAt);
  });
  const stored = yield* filter(
    follower.stored,
    ({ slot, status, updatedAt }) =>
      status === 'done' || status === 'erased' || updatedAt > (droppedAt.get(slot) ?? BEGINNING),
  );
  return { ...follower, stored };
}

/**
 * `timeline` has the leader's phases and the records of both sides. `follower` is under the leader's
 * names.
 */
export function* mergeChain(
  timeline: Timeline,
  sides: Record<'leader' | 'follower', Timeline>,
  now: Moment,
): Steps<Timeline> {
  const head = headOf(timeline.series.phases);
  if (!head && !headOf(sides.follower.series.phases)) return timeline;
  const [leader, follower] = [yield* chainOf(sides.leader), yield* chainOf(sides.follower)];
  const merged = head ? yield* withOneHead(timeline, head, { leader, follower }, now) : timeline;

  const { phases } = merged.series;
  function isLeftOver({ slot, status }: StoredOccurrence): boolean {
    if (status !== 'open' || gives(phases, slot)) return false;
    const own = leader.records.get(slot);
    if (slot === head?.from || !own || !takesSlot(own)) return true;
    return !!head && isSettled(own) && canHeadBeAt(phases, slot);
  }
  const stored = yield* map(merged.stored, (record) =>
    isLeftOver(record)
      ? withoutOpenLink({ ...merged, stored: [record] }, record.slot).stored[0]!
      : record,
  );
  return { ...merged, stored };
}
