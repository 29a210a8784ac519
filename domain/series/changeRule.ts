// Works out a series' phases after a change of rule: which occurrences follow it, and which stay.
import isEqual from 'fast-deep-equal';
import type { RepeatRule } from '@/domain/repeats/rule';
import type { Moment } from '@/domain/time/moment';
import type { RuleChange } from './carry';
import { headAt, headOf, withoutChain } from './chain';
import { slotsInGaps } from './gaps';
import { findOccurrence } from './occurrences';
import { overlapOf } from './overlap';
import type { Turn } from './overlap';
import {
  firstAhead,
  gives,
  phaseAt,
  phasesBefore,
  replaceSlot,
  ruleAhead,
  slotAfter,
  slotBefore,
} from './phases';
import { recordAt } from './revise';
import type { Phase, Timeline } from './series';
import { BEGINNING, dateOf, earlier, endOfDay, eveOf, hasPassed, later, UNDATED } from './slot';
import type { Slot } from './slot';

const withSlot = (phases: Phase[], slot: Slot, repeat: RepeatRule | null): Phase[] =>
  replaceSlot(phases, slot, { from: slot, through: slot, repeat });

/** Up to the pivot, and whatever has passed. */
function phasesSoFar(phases: Phase[], pivot: Slot, now: Moment): Phase[] {
  const [next, ahead] = [slotAfter(phases, pivot), firstAhead(phases, now)];
  return phasesBefore(phases, next && ahead && later(next, ahead));
}

export function stopRepeating(timeline: Timeline, pivot: Slot, now: Moment): RuleChange {
  const before = timeline.series.phases;
  const phases = phasesSoFar(before, pivot, now);
  const isMissed = findOccurrence(timeline, pivot, now)?.status === 'missed';
  const after = isMissed ? phases : withSlot(phases, pivot, null);
  return { before, after, renamed: new Map() };
}

/** The head of the chain is the pivot, or a later one that has already passed. */
export function countFromCompletion(timeline: Timeline, turn: Turn, now: Moment): RuleChange {
  const { pivot, slot, repeat } = turn;
  const before = timeline.series.phases;
  const turnsAt = pivot === UNDATED ? slot : pivot;
  const last = later(turnsAt, slotBefore(phasesSoFar(before, turnsAt, now), UNDATED) ?? turnsAt);
  const isFollowing =
    last === turnsAt &&
    slot > (slotBefore(before, turnsAt) ?? BEGINNING) &&
    recordAt(timeline, slot).status === 'open' &&
    !(phaseAt(before, pivot)?.repeat && hasPassed(slot, now));
  const from = isFollowing ? slot : last;
  const head = headAt({ repeat }, from, headOf(before)?.follows ?? null, 0);
  const renamed = new Map(isFollowing ? [[pivot, slot]] : []);
  return { before, after: [...phasesBefore(withoutChain(before), last), head], renamed };
}

/** A new end alone belongs to the last rule before it, from whichever occurrence it was set. */
function aimed(phases: Phase[], turn: Turn, now: Moment): Turn {
  const { until, course } = turn.repeat;
  const isEndOnly =
    turn.slot === turn.pivot &&
    isEqual({ ...ruleAhead(phases, turn.pivot, now), until, course }, turn.repeat);
  const last = phases
    .filter(({ from, repeat }) => repeat && dateOf(from) <= (until ?? UNDATED))
    .at(-1);
  if (!isEndOnly || !last?.repeat) return turn;
  const pivot = later(turn.pivot, last.from);
  return { pivot, slot: pivot, repeat: { ...last.repeat, until, course } };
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
  const olds = new Set(old);
  const stays = (slot: Slot): boolean =>
    olds.has(slot) &&
    slot < end &&
    !renamed.has(slot) &&
    (slot < pivot || pairs.has(slot) || hasPassed(slot, now));
  // One whose new slot is held by one that stays must stay too.
  for (let held; (held = [...renamed].find(([, slot]) => stays(slot)));) renamed.delete(held[0]);
  const staying = old.filter(stays);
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
  left.push(...slotsInGaps({ before, after, renamed }, turn, now));
  for (const slot of left) if (slot >= border) after = replaceSlot(after, slot);
  for (const slot of staying) {
    if (slot >= border && gives(before, slot) && !gives(after, slot)) {
      after = replaceSlot(after, slot, { ...phaseAt(before, slot)!, from: slot, through: slot });
    }
  }
  return { before, after, renamed };
}
