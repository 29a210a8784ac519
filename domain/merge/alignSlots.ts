// Of a series' two sides, the leader is the one whose rule the merge keeps. Where the rules differ,
// the follower has other names for the same occurrences.
import { carryOver } from '@/domain/series/carry';
import { headAt, headOf } from '@/domain/series/chain';
import { isSingle, takesSlot } from '@/domain/series/series';
import type { Timeline } from '@/domain/series/series';
import { dateOf } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import { filter, map } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import type { Moment } from '@/domain/time/moment';
import { cluesBetween } from './clues';
import type { Clue } from './clues';
import { pairByRule } from './pairByRule';

function withRule(side: Timeline): Timeline {
  const { phases, formerPhases } = side.series;
  return phases.length > 0
    ? side
    : { ...side, series: { ...side.series, phases: formerPhases ?? [] } };
}

/** The leader's slot for each of the follower's stored occurrences that has one. No two share it. */
function* matchSlots(follower: Timeline, leader: Timeline): Steps<Map<Slot, Slot>> {
  const matches = new Map<Slot, Slot>();
  const claimed = new Set<Slot>();
  let unmatched = follower.stored.filter(takesSlot);
  function* matchBy(clue: Clue): Steps {
    unmatched = yield* filter(unmatched, (record) => {
      const match = clue(record).find((slot) => !claimed.has(slot));
      if (!match) return true;
      matches.set(record.slot, match);
      claimed.add(match);
      return false;
    });
  }

  for (const clue of yield* cluesBetween(follower, leader)) yield* matchBy(clue);
  const slots = unmatched.map(({ slot }) => slot);
  const partners = yield* pairByRule(slots, follower, leader, matches);
  yield* matchBy(({ slot }) => (partners.has(slot) ? [partners.get(slot)!] : []));
  return matches;
}

/** The follower, with its stored occurrences and a chain's head under the leader's names. */
export function* alignSlots(follower: Timeline, leader: Timeline, now: Moment): Steps<Timeline> {
  const renamed = yield* matchSlots(withRule(follower), withRule(leader));
  const cameFrom = new Map(Array.from(renamed, ([from, to]) => [to, from]));
  // One whose slot went to another occurrence takes the slot that was left free.
  const placed = yield* filter(follower.stored, (record) => {
    if (renamed.has(record.slot) || !cameFrom.has(record.slot)) return true;
    if (!takesSlot(record)) return false;
    let free = record.slot;
    while (cameFrom.has(free)) free = cameFrom.get(free)!;
    renamed.set(record.slot, free);
    return true;
  });
  const nameOf = (slot?: Slot | null): Slot | null => (slot ? (renamed.get(slot) ?? slot) : null);
  // What becomes of a chain's head is not known until the records are merged.
  const head = headOf(follower.series.phases);
  const before = follower.series.phases.filter((phase) => phase !== head);
  const change = { before, after: leader.series.phases, renamed };
  const stored = yield* map(placed, (record) => {
    const carried = carryOver([{ ...record, follows: nameOf(record.follows) }], change, now)[0]!;
    // Whatever has a former slot is read with every tick, so a repeat's past is given none on
    // its own day, where the next merge will find it again.
    const isHistory =
      !isSingle(leader.series) &&
      record.status !== 'open' &&
      record.slot < now.date &&
      dateOf(carried.slot) === dateOf(record.slot);
    return isHistory ? { ...carried, formerSlots: record.formerSlots } : carried;
  });
  const phases = head
    ? [...before, headAt(head, nameOf(head.from)!, nameOf(head.follows), 0)]
    : before;
  return { ...follower, series: { ...follower.series, phases }, stored };
}
