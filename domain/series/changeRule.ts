// Works out a series' phases after a change of rule: which occurrences follow it, and which stay.
import isEqual from 'fast-deep-equal';
import { fallsOn } from '@/domain/repeats/dates';
import type { RepeatRule } from '@/domain/repeats/rule';
import type { Moment } from '@/domain/time/moment';
import type { RuleChange } from './carry';
import { findOccurrence } from './occurrences';
import { overlapOf } from './overlap';
import type { Turn } from './overlap';
import {
  firstAhead,
  gives,
  hasSlotOn,
  phaseAt,
  phasesBefore,
  replaceSlot,
  ruleAhead,
  slotAfter,
  slotsIn,
} from './phases';
import type { Phase, Timeline } from './series';
import { dateOf, earlier, endOfDay, eveOf, hasPassed, later, UNDATED } from './slot';
import type { Slot } from './slot';

const withSlot = (phases: Phase[], slot: Slot, repeat: RepeatRule | null): Phase[] =>
  replaceSlot(phases, slot, { from: slot, through: slot, repeat });

/** What has passed stays. */
export function stopRepeating(timeline: Timeline, pivot: Slot, now: Moment): RuleChange {
  const before = timeline.series.phases;
  const [next, ahead] = [slotAfter(before, pivot), firstAhead(before, now)];
  const phases = phasesBefore(before, next && ahead && later(next, ahead));
  const isMissed = findOccurrence(timeline, pivot, now)?.status === 'missed';
  const after = isMissed ? phases : withSlot(phases, pivot, null);
  return { before, after, renamed: new Map() };
}

/** A new end alone belongs to the last rule before it, from whichever occurrence it was set. */
function aimed(phases: Phase[], turn: Turn, now: Moment): Turn {
  const { until } = turn.repeat;
  const isEndOnly =
    turn.slot === turn.pivot &&
    isEqual({ ...ruleAhead(phases, turn.pivot, now), until }, turn.repeat);
  const last = phases
    .filter(({ from, repeat }) => repeat && dateOf(from) <= (until ?? UNDATED))
    .at(-1);
  if (!isEndOnly || !last?.repeat) return turn;
  const pivot = later(turn.pivot, last.from);
  return { pivot, slot: pivot, repeat: { ...last.repeat, until } };
}

/** The old phases as far as `staying` goes, without the others of `old`. */
function keeping(phases: Phase[], old: Slot[], staying: Slot[], end: Slot): Phase[] {
  const last = staying.at(-1);
  const cut = earlier((last ? slotAfter(phases, last) : old[0]) ?? end, end);
  const stays = new Set(staying);
  return old
    .filter((slot) => slot < cut && !stays.has(slot))
    .reduce((kept, slot) => replaceSlot(kept, slot), phasesBefore(phases, cut));
}

/** New slots on days that the running rule falls on, and that an earlier change or the Bin left out. */
function leftOutBefore({ before, after, renamed }: RuleChange, pivot: Slot, now: Moment): Slot[] {
  const running = ruleAhead(before, pivot, now);
  if (!running) return [];
  const taken = new Set(renamed.values());
  return slotsIn(after, now.date, dateOf(before.at(-1)!.from)).filter((slot) => {
    const date = dateOf(slot);
    return !taken.has(slot) && fallsOn(running, date) && !hasSlotOn(before, date);
  });
}

export function changeRule(timeline: Timeline, asked: Turn, now: Moment): RuleChange {
  const before = timeline.series.phases;
  const turn = aimed(before, asked, now);
  const { pivot, repeat } = turn;
  const { planned, old, pairs } = overlapOf(timeline, turn, now);

  // A repeat that starts holds its first date, however old, and then runs from today's.
  const isStart = !phaseAt(before, pivot)?.repeat;
  const first = isStart ? slotAfter([planned], eveOf(now.date)) : firstAhead([planned], now);
  const isFollowing = ([was, slot]: [Slot, Slot]): boolean =>
    was >= pivot && (isStart ? was === pivot || slot >= now.date : !hasPassed(slot, now));
  const renamed = new Map([...pairs].filter(isFollowing));

  const end = endOfDay(repeat.until ?? UNDATED);
  const staying = old.filter(
    (slot) =>
      slot < end && !renamed.has(slot) && (slot < pivot || pairs.has(slot) || hasPassed(slot, now)),
  );
  const border = first ?? end;
  let after = keeping(
    before,
    old,
    staying.filter((slot) => slot < border),
    border,
  );
  if (first) after.push({ ...planned, from: first });
  for (const slot of renamed.values())
    if (!gives(after, slot)) after = withSlot(after, slot, repeat);

  // One that stays takes the place of the slot that it would have had.
  const left = staying.flatMap((slot) => (pairs.get(slot) === slot ? [] : (pairs.get(slot) ?? [])));
  left.push(...leftOutBefore({ before, after, renamed }, pivot, now));
  for (const slot of left) if (slot >= border) after = replaceSlot(after, slot);
  for (const slot of staying) {
    if (slot >= border && gives(before, slot) && !gives(after, slot)) {
      after = withSlot(after, slot, phaseAt(before, slot)!.repeat);
    }
  }
  return { before, after, renamed };
}
