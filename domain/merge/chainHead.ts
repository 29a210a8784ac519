// The open link after a merge follows the last tick or skip of either side, under the leader's rule.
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
} from '@/domain/series/chain';
import type { Head } from '@/domain/series/chain';
import { recordAt } from '@/domain/series/revise';
import { isSettled, NEVER } from '@/domain/series/series';
import type { StoredOccurrence, Timeline } from '@/domain/series/series';
import { BEGINNING, dateOf, slotAt } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import { map } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import { momentAt } from '@/domain/time/moment';
import type { Instant, Moment } from '@/domain/time/moment';
import { chainOf, endOfChain, overtakes, settledAt, settledOnlyIn } from './chainEnds';
import type { Chain, ChainEnd } from './chainEnds';

type Chains = Record<'merged' | 'leader' | 'follower', Chain>;

const endsOf = ({ merged, leader, follower }: Chains): [ChainEnd, ChainEnd] => [
  endOfChain(leader, follower, merged),
  endOfChain(follower, leader, merged),
];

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

/** With the head at `next` or, if that cannot be open, counted on from `latest`. */
function withEnd(
  timeline: Timeline,
  { latest, next }: ChainEnd,
  steps: number,
  now: Moment,
): Timeline {
  const { phases } = timeline.series;
  const head = headOf(phases)!;
  const link = next && canHeadBeAt(phases, next) ? recordAt(timeline, next) : undefined;
  const last = latest && canHeadBeAt(phases, latest.slot) ? latest : link;
  if (link?.status === 'open') {
    const open = headAt(head, link.slot, latest?.slot ?? null, steps);
    if (isEqual(open, head)) return timeline;
    if (last === link || !isPastEnd(open)) return withHead(timeline, open, now);
  }
  if (!last || isEqual(headAt(head, last.slot, last.slot, steps - 1), head)) return timeline;
  const follows = last.follows ?? (head.follows === last.slot ? null : (head.follows ?? null));
  const day = last.completedOn ?? momentAt(Date.parse(last.updatedAt), now.zone).date;
  const { series } = withHead(timeline, headAt(head, last.slot, follows, steps - 1), now);
  return withNextDue({ ...timeline, series }, now, day);
}

export function* withOneHead(
  timeline: Timeline,
  leader: Chain,
  follower: Chain,
  now: Moment,
): Steps<Timeline> {
  const head = headOf(leader.phases)!;
  // As on one phone, a link that is unticked after a later one was settled is skipped.
  const ends = endsOf({ merged: yield* chainOf(timeline), leader, follower });
  const earlier = new Set(ends.flatMap((end) => end.earlier));
  const stored = yield* map(timeline.stored, (record): StoredOccurrence =>
    record.status === 'open' && earlier.has(record.slot) && canHeadBeAt(leader.phases, record.slot)
      ? { ...record, status: 'skipped', snoozedUntil: null }
      : record,
  );
  const chains = { merged: yield* chainOf({ ...timeline, stored }), leader, follower };
  const steps = stepsOn(head, chains, timeline.series.scheduledAt);
  const [own, theirs] = endsOf(chains);
  if (!overtakes(theirs, own, leader)) return withEnd({ ...timeline, stored }, own, steps, now);

  const next = theirs.next && followersNext(theirs.next, head, chains);
  const renamed = new Map(next ? [[theirs.next!, next]] : []);
  const carried = carryOver(stored, { before: [], after: [], renamed }, now);
  return withEnd({ ...timeline, stored: carried }, { ...theirs, next }, steps, now);
}
