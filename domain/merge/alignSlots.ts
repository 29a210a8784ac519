import isEqual from 'fast-deep-equal';
import type { RepeatRule } from '@/domain/repeats/rule';
import { carryOver } from '@/domain/series/carry';
import { pairSlots, reachBetween } from '@/domain/series/pairing';
import { slotsIn } from '@/domain/series/phases';
import { isSingle, takesSlot } from '@/domain/series/series';
import type { StoredOccurrence, Timeline } from '@/domain/series/series';
import { BEGINNING, dateOf, later, UNDATED } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import { addDays } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';

const latestRule = ({ series }: Timeline): RepeatRule | undefined =>
  series.phases.flatMap(({ repeat }) => repeat ?? []).at(-1);

const storedSlots = ({ stored }: Timeline): Slot[] =>
  stored.flatMap((record) => (takesSlot(record) && record.slot !== UNDATED ? record.slot : []));

function pairedByRule(follower: Timeline, leader: Timeline): Map<Slot, Slot> {
  const [first, leadersFirst] = [follower.series.phases[0], leader.series.phases[0]];
  if (first && leadersFirst && (isSingle(follower.series) || isSingle(leader.series))) {
    const start = [leadersFirst.from, ...storedSlots(leader)].sort()[0]!;
    return new Map([[first.from, start]]);
  }
  const rule = latestRule(leader) ?? latestRule(follower);
  const last = storedSlots(follower).reduce(later, BEGINNING);
  if (!rule || last === BEGINNING) return new Map();
  const oldRule = latestRule(follower) ?? rule;
  const to = addDays(dateOf(last), reachBetween(oldRule, rule));
  // From the start, since the two part ways only after the last slot that they share.
  const slotsOf = (timeline: Timeline): Slot[] =>
    [
      ...new Set([...slotsIn(timeline.series.phases, BEGINNING, to), ...storedSlots(timeline)]),
    ].sort();
  return pairSlots({ slots: slotsOf(follower), rule: oldRule }, { slots: slotsOf(leader), rule });
}

/** Each stored occurrence's slot by the first that it had, unless two began alike. */
function byOrigin({ stored }: Timeline): Map<Slot, Slot | null> {
  const slots = new Map<Slot, Slot | null>();
  for (const { slot, formerSlots } of stored.filter(takesSlot)) {
    const origin = formerSlots[0] ?? slot;
    slots.set(origin, slots.has(origin) ? null : slot);
  }
  return slots;
}

/** The follower's stored occurrences, under the names that the leader's rule gives them. */
export function alignSlots(follower: Timeline, leader: Timeline, now: Moment): StoredOccurrence[] {
  const [before, after] = [follower.series.phases, leader.series.phases];
  if (follower.stored.length === 0 || isEqual(before, after)) return follower.stored;

  // What the leader has carried over itself is known for certain.
  const renamed = new Map<Slot, Slot>();
  const carried = byOrigin(leader);
  for (const [origin, slot] of byOrigin(follower)) {
    const target = carried.get(origin);
    if (slot && target) renamed.set(slot, target);
  }
  const claimed = new Set(renamed.values());
  for (const [slot, target] of pairedByRule(follower, leader)) {
    if (!renamed.has(slot) && !claimed.has(target)) renamed.set(slot, target);
  }
  return carryOver(follower.stored, { before, after, renamed }, now);
}
