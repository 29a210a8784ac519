import { fallsOn, periodDays } from '@/domain/repeats/dates';
import { anchorRule, daysPerRound, FREQUENCY_UNITS } from '@/domain/repeats/rule';
import type { RepeatRule } from '@/domain/repeats/rule';
import { pairSlots, reachBetween } from '@/domain/series/pairing';
import { gives, lastRuleOf, phaseAt, ruleGives, slotsIn } from '@/domain/series/phases';
import { isSingle, takesSlot } from '@/domain/series/series';
import type { Phase, Timeline } from '@/domain/series/series';
import { compareSlots, dateOf, earlier, endOfDay, UNDATED } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import type { Steps } from '@/domain/steps';
import { addDays, addUnits, endOfMonth } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';

/** How far a stretch reaches each way, so that no step's cost follows the series' age. */
const PERIODS_AROUND = 50;
const MOST_DAYS_AROUND = 1100;
/** Slots are paired a day or a week at a time, so those this near a stretch's ends are unsure. */
const WEEK_DAYS = 7;
/** Pairs only slots of one day: for a chain's links, and where neither side has a rule left. */
const DAY_BY_DAY = anchorRule({ freq: 'daily' }, '1970-01-01', 1);

interface Side {
  phases: Phase[];
  /** These count too, since a series that came from version 1 has no phase for its past. */
  storedSlots: Slot[];
  lastRule: RepeatRule | undefined;
}

interface Stretch {
  rules: [RepeatRule, RepeatRule];
  pairs: Map<Slot, Slot>;
  /** The pairs are sure up to here. */
  end: Slot;
}

const sideOf = ({ series: { phases }, stored }: Timeline): Side => ({
  phases,
  storedSlots: stored.filter(takesSlot).map(({ slot }) => slot),
  lastRule: lastRuleOf(phases),
});

const firstSlotOf = ({ phases, storedSlots }: Side): Slot =>
  storedSlots.reduce(earlier, phases[0]!.from);

function slotsOf({ phases, storedSlots }: Side, from: LocalDate, to: LocalDate): Slot[] {
  const end = endOfDay(to);
  const stored = storedSlots.filter((slot) => slot >= from && slot < end);
  return [...new Set([...slotsIn(phases, from, to), ...stored])].sort();
}

/** Slots are paired in order, so each period in which a side was not running gets a stand-in. */
function withGapsFilled(real: Slot[], rule: RepeatRule): { slots: Slot[]; rule: RepeatRule } {
  // A weekday of a month can come up to a week sooner in its month than it did before.
  const withDrift = (date: LocalDate): LocalDate =>
    rule.monthDays.length > 0 ? earlier(addDays(date, WEEK_DAYS), endOfMonth(date)) : date;
  const periodsAfter = (slot: Slot, count: number): LocalDate =>
    rule.monthDays.length > 0
      ? addUnits(dateOf(slot), count * rule.interval, FREQUENCY_UNITS[rule.freq])
      : addDays(dateOf(slot), count * periodDays(rule));
  const slots = real.flatMap((slot, index) => {
    const [run, next] = [[slot], withDrift(dateOf(real[index + 1] ?? slot))];
    const isWithin = (date: LocalDate): boolean => date <= next && date > run.at(-1)!;
    while (isWithin(periodsAfter(slot, run.length + 1))) run.push(periodsAfter(slot, run.length));
    return run;
  });
  return { slots, rule };
}

/** It goes on from an earlier pair, which knows whether Tuesday became the next Friday or the last. */
function stretchAround(
  day: LocalDate,
  [follower, leader]: [Side, Side],
  rules: Stretch['rules'],
  earlierPairs: [Slot, Slot][],
): Stretch {
  const reach = Math.min(reachBetween(...rules), MOST_DAYS_AROUND);
  const days = Math.min(reach * PERIODS_AROUND, MOST_DAYS_AROUND);
  const [start, lastWeek] = [addDays(day, -days), addDays(day, -WEEK_DAYS)];
  const known = earlierPairs.filter(([slot]) => slot >= start && slot < lastWeek);
  const [oldStart, newStart] = known.sort(([a], [b]) => compareSlots(a, b)).at(-1) ?? [
    start,
    start,
  ];
  const to = addDays(day, days + reach + WEEK_DAYS);
  const targets = new Set(slotsOf(leader, dateOf(newStart), to));
  const pairs = pairSlots(
    withGapsFilled(slotsOf(follower, dateOf(oldStart), to), rules[0]),
    withGapsFilled([...targets], rules[1]),
  );
  for (const [slot, partner] of pairs) if (!targets.has(partner)) pairs.delete(slot);
  return { rules, pairs, end: endOfDay(addDays(day, days)) };
}

/** Two slots or days of one rule are two occurrences, even where a side was not running for both. */
function tellsApart(rule: RepeatRule, ...slots: [Slot, Slot]): boolean {
  const dates = slots.map(dateOf);
  return dates[0] !== dates[1] && daysPerRound(rule) > 1
    ? dates.every((date) => fallsOn(rule, date))
    : slots.every((slot) => ruleGives(rule, slot));
}

/** Where a change from the follower's rule to the leader's would take these slots, given those `matched`. */
export function* pairByRule(
  slots: Slot[],
  follower: Timeline,
  leader: Timeline,
  matched: Map<Slot, Slot>,
): Steps<Map<Slot, Slot>> {
  const partners = new Map<Slot, Slot>();
  if (slots.length === 0) return partners;
  const [old, fresh] = [sideOf(follower), sideOf(leader)];
  const [oldEnd, newEnd] = [old.phases.at(-1), fresh.phases.at(-1)];
  if (oldEnd && newEnd && (isSingle(follower.series) || isSingle(leader.series))) {
    const partner = firstSlotOf(fresh);
    return gives(old.phases, partner) ? partners : partners.set(firstSlotOf(old), partner);
  }
  const eitherRule = fresh.lastRule ?? old.lastRule;
  if (oldEnd && newEnd && !eitherRule) partners.set(oldEnd.from, newEnd.from);
  function ruleAt({ phases, lastRule }: Side, slot: Slot): RepeatRule {
    const rule = phaseAt(phases, slot)?.repeat ?? lastRule ?? eitherRule;
    return rule && !rule.fromCompletion ? rule : DAY_BY_DAY;
  }

  const onOtherDays = [...matched].filter(([slot, partner]) => dateOf(slot) !== dateOf(partner));
  let stretch: Stretch | undefined;
  for (const slot of slots.filter((each) => each !== UNDATED).sort()) {
    const rules: Stretch['rules'] = [ruleAt(old, slot), ruleAt(fresh, slot)];
    if (stretch?.rules[0] !== rules[0] || stretch.rules[1] !== rules[1] || slot > stretch.end) {
      stretch = stretchAround(dateOf(slot), [old, fresh], rules, [
        ...onOtherDays,
        ...(stretch?.pairs ?? []),
      ]);
      yield;
    }
    const partner = stretch.pairs.get(slot);
    if (!partner) continue;
    if (!rules.some((rule) => tellsApart(rule, slot, partner))) partners.set(slot, partner);
  }
  return partners;
}
