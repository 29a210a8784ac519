import { countDates, fallsOn, nextDate, periodDays } from '@/domain/repeats/dates';
import type { RepeatRule } from '@/domain/repeats/rule';
import { addDays } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import type { Phase } from './series';
import { dateOf, earlier, endOfDay, eveOf, hasPassed, later, slotAt, UNDATED } from './slot';
import type { Slot } from './slot';

export function ruleSlotAfter(rule: RepeatRule, after: Slot): Slot | null {
  const date = dateOf(after);
  const time = after.slice(11);
  const laterTime = rule.times.find((each) => each > time);
  if (laterTime && fallsOn(rule, date)) return slotAt(date, laterTime);
  const next = nextDate(rule, date);
  return next && slotAt(next, rule.times[0]);
}

export const ruleGives = (rule: RepeatRule, slot: Slot): boolean =>
  (rule.times.length > 0 ? rule.times.includes(slot.slice(11)) : slot.length === 10) &&
  fallsOn(rule, dateOf(slot));

function nextIn({ from, through, repeat }: Phase, after: Slot): Slot | null {
  if (after < from) return from;
  return !repeat || (through ?? UNDATED) <= after ? null : ruleSlotAfter(repeat, after);
}

function previousIn(phase: Phase, before: Slot): Slot | null {
  const { from, through, repeat } = phase;
  if (before <= from) return null;
  if (!repeat || (through !== null && through < before)) return through ?? from;
  const lookFrom = addDays(earlier(dateOf(before), repeat.until ?? UNDATED), -periodDays(repeat));
  let previous = from;
  for (
    let slot = nextIn(phase, eveOf(lookFrom));
    slot && slot < before;
    slot = nextIn(phase, slot)
  ) {
    previous = slot;
  }
  return previous;
}

export function slotAfter(phases: Phase[], after: Slot): Slot | null {
  let next: Slot | null = null;
  for (let index = 0; !next && index < phases.length; index++) next = nextIn(phases[index]!, after);
  return next;
}

export function slotBefore(phases: Phase[], before: Slot): Slot | null {
  const phase = phases.filter(({ from }) => from < before).at(-1);
  return phase ? previousIn(phase, before) : null;
}

/** Goes through the slots from one day to another, both included. */
export function forEachSlot(
  phases: Phase[],
  from: LocalDate,
  to: LocalDate,
  visit: (slot: Slot, date: LocalDate) => void,
): void {
  for (const phase of phases) {
    const { through, repeat } = phase;
    const first = nextIn(phase, eveOf(from));
    if (!first || dateOf(first) > to) continue;
    const [firstDay, lastDay] = [dateOf(first), earlier(to, dateOf(through ?? to))];
    visit(first, firstDay);
    if (!repeat) continue;
    const times = repeat.times.length > 0 ? repeat.times : [null];
    let date = nextDate(repeat, addDays(firstDay, -1));
    for (; date && date <= lastDay; date = nextDate(repeat, date)) {
      const isWholeDay = date !== firstDay && date !== lastDay;
      for (let index = 0; index < times.length; index++) {
        const slot = slotAt(date, times[index]);
        if (isWholeDay || (slot > first && slot <= (through ?? slot))) visit(slot, date);
      }
    }
  }
}

export function slotsIn(phases: Phase[], from: LocalDate, to: LocalDate): Slot[] {
  const slots: Slot[] = [];
  forEachSlot(phases, from, to, (slot) => slots.push(slot));
  return slots;
}

export const hasSlotOn = (phases: Phase[], date: LocalDate): boolean =>
  !!slotAfter(phases, eveOf(date))?.startsWith(date);

export function firstAhead(phases: Phase[], now: Moment): Slot | null {
  let slot = slotAfter(phases, eveOf(now.date));
  while (slot && hasPassed(slot, now)) slot = slotAfter(phases, slot);
  return slot;
}

/** The phase that a dated slot lies in, or else the nearest after it, or else the last. */
export function phaseAt(phases: Phase[], slot: Slot): Phase | undefined {
  if (slot === UNDATED) return undefined;
  if (phases.length === 1) return phases[0];
  const reaches = ({ from, through, repeat }: Phase): boolean =>
    slot <= (through ?? (repeat ? UNDATED : from));
  return phases.find(reaches) ?? phases.at(-1);
}

export const lastRuleOf = (phases: Phase[]): RepeatRule | undefined =>
  phases.flatMap(({ repeat }) => repeat ?? []).at(-1);

/** The rule of what is still to come after a slot's day, which may not be the one that gave it. */
export function ruleAhead(phases: Phase[], slot: Slot, now: Moment): RepeatRule | null {
  const own = phaseAt(phases, slot)?.repeat;
  if (!own) return null;
  const next = later(
    slotAfter(phases, endOfDay(dateOf(slot))) ?? slot,
    firstAhead(phases, now) ?? UNDATED,
  );
  return phaseAt(phases, next)?.repeat ?? own;
}

export function gives(phases: Phase[], slot: Slot): boolean {
  return phases.some(
    ({ from, through, repeat }) =>
      slot === from ||
      (repeat && slot > from && slot <= (through ?? slot) && ruleGives(repeat, slot)),
  );
}

/** The day by which a phase is over, or null if it has no end. */
export const endOf = ({ from, through, repeat }: Phase): LocalDate | null =>
  repeat && through === null ? repeat.until : dateOf(through ?? from);

/** How many slots a phase has before `before`, without stepping through them. */
export function countSlots(phase: Phase, before: Slot): number {
  const { from, repeat } = phase;
  const last = previousIn(phase, before);
  if (!last || !repeat) return last ? 1 : 0;
  const [firstDay, lastDay] = [dateOf(from), dateOf(last)];
  const countOn = (date: LocalDate): number =>
    slotsIn([phase], date, date).filter((slot) => slot <= last).length;
  if (firstDay === lastDay) return countOn(firstDay);
  const daysBetween = countDates(repeat, addDays(firstDay, 1), addDays(lastDay, -1));
  return countOn(firstDay) + daysBetween * (repeat.times.length || 1) + countOn(lastDay);
}

export const countBefore = (phases: Phase[], before: Slot): number =>
  phases.reduce((sum, phase) => sum + countSlots(phase, before), 0);

/** Only the slots before `before`. Null leaves them all. */
export function phasesBefore(phases: Phase[], before: Slot | null): Phase[] {
  if (before === null) return phases;
  return phases.flatMap((phase) => {
    const through = previousIn(phase, before);
    if (!through) return [];
    return [phase.repeat ? { ...phase, through } : phase];
  });
}

/** Only the slots after `after`. */
const phasesAfter = (phases: Phase[], after: Slot): Phase[] =>
  phases.flatMap((phase) => {
    const from = nextIn(phase, after);
    return from ? [{ ...phase, from }] : [];
  });

/** With `instead`, or nothing, in the place of one slot. */
export const replaceSlot = (phases: Phase[], slot: Slot, ...instead: Phase[]): Phase[] => [
  ...phasesBefore(phases, slot),
  ...instead,
  ...phasesAfter(phases, slot),
];

/** Without the slots between `held` and `resumed`, or after `held` if it never resumes. */
export function withGap(phases: Phase[], held: Slot, resumed: Slot | null): Phase[] {
  const firstLost = slotAfter(phases, held);
  if (!firstLost || (resumed !== null && resumed <= firstLost)) return phases;
  const lastLost = resumed && slotBefore(phases, resumed);
  return [...phasesBefore(phases, firstLost), ...(lastLost ? phasesAfter(phases, lastLost) : [])];
}
