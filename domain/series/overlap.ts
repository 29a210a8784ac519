import isEqual from 'fast-deep-equal';
import type { RepeatRule } from '@/domain/repeats/rule';
import { addDays, DAY_MINUTES, daysBetween } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { pairSlots, reachBetween, roundStart } from './pairing';
import {
  firstAhead,
  gives,
  phaseAt,
  ruleGives,
  ruleSlotAfter,
  slotBefore,
  slotsIn,
} from './phases';
import { takesSlot } from './series';
import type { Phase, Timeline } from './series';
import { BEGINNING, dateOf, earlier, endOfDay, eveOf, hasPassed, later, UNDATED } from './slot';
import type { Slot } from './slot';

/** The occurrence at `pivot` goes to `slot`, and `repeat` gives those after it. */
export interface Turn {
  pivot: Slot;
  slot: Slot;
  repeat: RepeatRule;
}

/** The stretch in which the old rule gives way to the new, as far as anything is stored or has rung. */
interface Overlap {
  /** The new rule, from the first slot that it could give. */
  planned: Phase;
  old: Slot[];
  /** The new slot of each old one that has one. */
  pairs: Map<Slot, Slot>;
}

/**
 * The slot is another occurrence's if the pivot's weekday was only taken out, or if it has passed and
 * the new rule falls again by the pivot's day.
 */
function isPivotsSlot(
  phases: Phase[],
  planned: Phase,
  { pivot, slot, repeat }: Turn,
  now: Moment,
): boolean {
  const oldRule = phaseAt(phases, pivot)?.repeat;
  if (!oldRule || slot === pivot) return true;
  if (gives(phases, slot) && !isEqual(oldRule.weekdays, repeat.weekdays)) return false;
  const isInRound = slot >= roundStart(oldRule, repeat, dateOf(pivot));
  return (
    isInRound ||
    !hasPassed(slot, now) ||
    (firstAhead([planned], now) ?? UNDATED) > endOfDay(dateOf(pivot))
  );
}

export function overlapOf({ series, stored }: Timeline, turn: Turn, now: Moment): Overlap {
  const { phases, reminders } = series;
  const { pivot, slot, repeat } = turn;
  const oldRule = phaseAt(phases, pivot)?.repeat ?? repeat;
  const reach = reachBetween(oldRule, repeat);
  const eveOfRound = (each: Slot): Slot => eveOf(roundStart(oldRule, repeat, dateOf(each)));
  const pair = (old: Slot[], fresh: Slot[], shiftDays?: number): Map<Slot, Slot> =>
    pairSlots({ slots: old, rule: oldRule }, { slots: fresh, rule: repeat }, shiftDays);

  // A day or time that is added starts with its next occurrence, which may be before the pivot.
  const turnsAt = pivot === UNDATED ? slot : pivot;
  const previous = slotBefore(phases, turnsAt);
  const floor = eveOfRound(
    earlier(previous && ruleGives(repeat, previous) ? previous : turnsAt, slot),
  );
  const planned = {
    from: earlier(slot, ruleSlotAfter(repeat, floor) ?? slot),
    through: null,
    repeat,
  };

  const known = [pivot, ...stored.filter(takesSlot).map((each) => each.slot)].filter(
    (each) => each !== UNDATED,
  );
  const remindedTo = addDays(now.date, Math.ceil(Math.max(0, ...reminders) / DAY_MINUTES));
  const to = addDays(dateOf(known.reduce(later, remindedTo)), reach);
  const old = [...new Set([...slotsIn(phases, dateOf(floor), to), ...known])]
    .filter((each) => each > floor)
    .sort();

  const forced = new Map(isPivotsSlot(phases, planned, turn, now) ? [[pivot, slot]] : []);
  const others = old.filter((each) => !forced.has(each));
  const fresh = (
    others[0] ? slotsIn([planned], addDays(dateOf(others[0]), -reach), to) : []
  ).filter((each) => each !== forced.get(pivot));
  // Apart, so that one from before the pivot cannot take the slot of one after it.
  const divide = eveOfRound(turnsAt);
  const early = others.filter((each) => each < divide);
  const before = pair(
    early,
    fresh.filter((each) => each < divide),
  );
  const usedTo = [...early, ...before.values()].reduce(later, BEGINNING);
  const shift = daysBetween(dateOf(divide), dateOf(eveOfRound(slot)));
  const after = pair(
    others.slice(early.length),
    fresh.filter((each) => each > usedTo),
    Math.abs(shift) < reach ? shift : undefined,
  );
  return { planned, old, pairs: new Map([...before, ...after, ...forced]) };
}
