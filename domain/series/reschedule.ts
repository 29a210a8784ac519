import isEqual from 'fast-deep-equal';
import type { RepeatRule } from '@/domain/repeats/rule';
import { addDays, DAY_MINUTES } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { move } from './actions';
import { carryOver, standsAlone } from './carry';
import type { RuleChange } from './carry';
import { hasReachedReminder } from './listing';
import { pairSlots, reachBetween } from './pairing';
import {
  firstAhead,
  phaseAt,
  phasesBefore,
  replaceSlot,
  ruleGives,
  ruleSlotAfter,
  slotAfter,
  slotBefore,
  slotsIn,
  startPhases,
} from './phases';
import { recordAt, reviseSeries } from './revise';
import { takesSlot } from './series';
import type { Phase, Timeline } from './series';
import { dateOf, dueAt, earlier, endOfDay, eveOf, hasPassed, later, UNDATED } from './slot';
import type { Slot } from './slot';

/** The occurrence at `pivot` goes to `slot`, and `repeat` gives those after it. */
interface Turn {
  pivot: Slot;
  slot: Slot;
  repeat: RepeatRule;
}

type Outcome = Omit<RuleChange, 'before'>;

function stopRepeating(phases: Phase[], pivot: Slot, now: Moment): Outcome {
  const [next, ahead] = [slotAfter(phases, pivot), firstAhead(phases, now)];
  const kept = phasesBefore(phases, next && ahead && later(next, ahead));
  return {
    after: replaceSlot(kept, pivot, { from: pivot, through: pivot, repeat: null }),
    renamed: new Map(),
  };
}

function startRepeating(phases: Phase[], { pivot, slot, repeat }: Turn, now: Moment): Outcome {
  const [first, ...resumed] = startPhases(slot, repeat, now.date) as [Phase, ...Phase[]];
  const past = phasesBefore(replaceSlot(phases, pivot), resumed[0]?.from ?? slot);
  return {
    after: [...replaceSlot(past, slot, first), ...resumed],
    renamed: new Map([[pivot, slot]]),
  };
}

/** A day or time that is added starts with its next occurrence, which may be before the pivot's. */
function startOf(phases: Phase[], { pivot, slot, repeat }: Turn): Slot {
  const previous = slotBefore(phases, pivot);
  const isContinued = previous !== null && ruleGives(repeat, previous);
  if (!isContinued && previous?.startsWith(dateOf(slot))) return slot;
  return earlier(slot, ruleSlotAfter(repeat, isContinued ? previous : eveOf(dateOf(slot))) ?? slot);
}

/** The old slots that the turn can touch, as far as any is stored or has rung, and their partners. */
function pairUp(
  { series, stored }: Timeline,
  oldRule: RepeatRule,
  planned: Phase,
  { pivot, slot, repeat }: Turn,
  now: Moment,
): { old: Slot[]; pairs: Map<Slot, Slot> } {
  const storedSlots = stored.filter(takesSlot).map((each) => each.slot);
  const remindedTo = addDays(now.date, Math.ceil(Math.max(0, ...series.reminders) / DAY_MINUTES));
  const furthest = storedSlots
    .filter((each) => each !== UNDATED)
    .reduce(later, later(pivot, remindedTo));
  const from = earlier(pivot, planned.from);
  const to = addDays(dateOf(furthest), reachBetween(oldRule, repeat));
  const old = [...new Set([pivot, ...slotsIn(series.phases, dateOf(from), to), ...storedSlots])]
    .filter((each) => each >= from && each !== UNDATED)
    .sort();
  const fresh = slotsIn([planned], dateOf(from), to);
  const pairs = pairSlots(
    { slots: old.filter((each) => each !== pivot), rule: oldRule },
    { slots: fresh.filter((each) => each !== slot), rule: repeat },
  );
  return { old, pairs: pairs.set(pivot, slot) };
}

function changeRule(timeline: Timeline, oldRule: RepeatRule, turn: Turn, now: Moment): Outcome {
  const { phases } = timeline.series;
  const { pivot, repeat } = turn;
  const planned: Phase = { from: startOf(phases, turn), through: null, repeat };
  const { old, pairs } = pairUp(timeline, oldRule, planned, turn, now);

  // One whose new time has passed keeps its old one, and the new rule waits for it that day.
  let first = firstAhead([planned], now);
  for (const [was, slot] of pairs) {
    const isAwaited = first && was >= first && was.startsWith(now.date) && hasPassed(slot, now);
    if (isAwaited) first = slotAfter([planned], endOfDay(now.date));
  }
  const renamed = new Map([...pairs].filter(([, slot]) => first && slot >= first));
  if (first && pivot >= first && !renamed.has(pivot) && ![...renamed.values()].includes(first)) {
    renamed.set(pivot, first);
  }

  const end = first ?? endOfDay(repeat.until ?? now.date);
  const stays = (slot: Slot): boolean =>
    slot < end && !renamed.has(slot) && (slot < pivot || pairs.has(slot) || hasPassed(slot, now));
  const lastStaying = old.filter(stays).at(-1);
  const cut = lastStaying
    ? earlier(slotAfter(phases, lastStaying) ?? end, end)
    : earlier(old[0]!, end);
  const past = old
    .filter((slot) => slot < cut && !stays(slot))
    .reduce((kept, slot) => replaceSlot(kept, slot), phasesBefore(phases, cut));
  return { after: first ? [...past, { ...planned, from: first }] : past, renamed };
}

/** A new end alone belongs to the series' latest rule, from whichever occurrence it was set. */
function aimed(phases: Phase[], oldRule: RepeatRule, turn: Turn): [RepeatRule, Turn] {
  const { from, repeat } = phases.at(-1)!;
  const { until } = turn.repeat;
  const isEndOnly = turn.slot === turn.pivot && isEqual({ ...oldRule, until }, turn.repeat);
  return isEndOnly && repeat && from > turn.pivot && dateOf(from) <= (until ?? UNDATED)
    ? [repeat, { pivot: from, slot: from, repeat: { ...repeat, until } }]
    : [oldRule, turn];
}

function outcomeOf(timeline: Timeline, turn: Turn, now: Moment): Outcome {
  const { phases } = timeline.series;
  const oldRule = phaseAt(phases, turn.pivot)?.repeat;
  return oldRule
    ? changeRule(timeline, ...aimed(phases, oldRule, turn), now)
    : startRepeating(phases, turn, now);
}

/**
 * Gives a series another rule, or none, from the occurrence at `pivot` on. The timeline must reach
 * back to both `pivot` and `slot`. Also gives the slot that the occurrence has afterwards.
 */
export function reschedule(
  timeline: Timeline,
  pivot: Slot,
  { slot, repeat }: { slot: Slot; repeat: RepeatRule | null },
  now: Moment,
): { timeline: Timeline; slot: Slot } {
  const { phases: before, reminders } = timeline.series;
  const { after, renamed } = repeat
    ? outcomeOf(timeline, { pivot, slot, repeat }, now)
    : stopRepeating(before, pivot, now);

  // If a tick or a move holds its new slot, the occurrence goes there as a moved one.
  const isDisplaced =
    renamed.get(pivot) === slot &&
    slot !== pivot &&
    !renamed.has(slot) &&
    standsAlone(recordAt(timeline, slot));
  if (isDisplaced) renamed.delete(pivot);
  const placed = isDisplaced ? move(timeline, pivot, dueAt(slot), now) : timeline;

  // A notification may name these by their old slots, which only a stored occurrence remembers.
  const bySlot = new Map(placed.stored.map((record) => [record.slot, record]));
  for (const [was, becomes] of renamed) {
    const isKnown = was === pivot || hasReachedReminder(dueAt(was), reminders, now);
    if (was !== becomes && isKnown) bySlot.set(was, recordAt(placed, was));
  }
  const stored = carryOver([...bySlot.values()], { before, after, renamed }, now);
  return {
    timeline: reviseSeries({ ...placed, stored }, { phases: after }, now),
    slot: renamed.get(pivot) ?? pivot,
  };
}
