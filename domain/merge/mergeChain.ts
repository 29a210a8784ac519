// Each side of a series that counts from completion has an open link of its own. A merge leaves one,
// or none if it keeps a fixed rule.
import { canHeadBeAt, headOf, withoutOpenLink } from '@/domain/series/chain';
import { gives } from '@/domain/series/phases';
import { isSettled, takesSlot } from '@/domain/series/series';
import type { StoredOccurrence, Timeline } from '@/domain/series/series';
import { BEGINNING, later } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import { filter, forEach, map } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import type { Instant, Moment } from '@/domain/time/moment';
import { chainOf } from './chainEnds';
import { withOneHead } from './chainHead';
import { namesOf } from './clues';

const isChain = ({ series }: Timeline): boolean => !!headOf(series.phases);

/** A link that the leader has dropped stays so, unless the follower has ticked or changed it since. */
export function* withoutPassedLinks(follower: Timeline, leader: Timeline): Steps<Timeline> {
  if (![follower, leader].some(isChain)) return follower;
  const droppedAt = new Map<Slot, Instant>();
  yield* forEach(leader.stored, (record) => {
    if (!takesSlot(record))
      for (const name of namesOf(record)) droppedAt.set(name, record.updatedAt);
  });
  const stored = yield* filter(
    follower.stored,
    ({ slot, status, own, updatedAt }) =>
      !!own ||
      status === 'done' ||
      status === 'erased' ||
      updatedAt > (droppedAt.get(slot) ?? BEGINNING),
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
  if (!Object.values(sides).some(isChain)) return timeline;
  const head = headOf(timeline.series.phases);
  const leader = yield* chainOf(sides.leader);
  // These stand in for the follower's passed links, so that its chain stays whole.
  const dropped = sides.leader.stored.filter((record) => !takesSlot(record));
  const follower = yield* chainOf({
    ...sides.follower,
    stored: dropped.concat(sides.follower.stored),
  });
  const merged = head ? yield* withOneHead(timeline, leader, follower, now) : timeline;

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
  // A tick moves it without moving the stamp that dates it.
  const missedBefore = [merged, sides.leader, sides.follower]
    .map(({ series }) => series.missedBefore ?? BEGINNING)
    .reduce(later);
  return { ...merged, series: { ...merged.series, missedBefore: missedBefore || null }, stored };
}
