import { fallsOn } from '@/domain/repeats/dates';
import { datesInRound, isNamedDay } from '@/domain/repeats/rounds';
import { FREQUENCY_UNITS, haveSameDays } from '@/domain/repeats/rule';
import type { RepeatRule } from '@/domain/repeats/rule';
import { addDays, addUnits, DAY_MINUTES } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { pairsAcrossMidnight, slotAcrossMidnight } from './midnight';
import { dayPairing, isTakenOut, pairByRounds, reachBetween, roundsBetween } from './pairing';
import { firstAhead, hasSlotOn, ruleAhead, ruleSlotAfter, slotBefore, slotsIn } from './phases';
import { recordAt } from './revise';
import { takesSlot } from './series';
import type { Phase, Timeline } from './series';
import {
  BEGINNING,
  dateOf,
  earlier,
  endOfDay,
  eveOf,
  hasPassed,
  later,
  slotAt,
  UNDATED,
} from './slot';
import type { Slot } from './slot';

/** A tick or skip that is further ahead stays where it is. */
const FURTHEST_CARRIED_DAYS = 3660;

/** The occurrence at `pivot` goes to `slot`, and `repeat` gives those after it. */
export interface Turn {
  pivot: Slot;
  slot: Slot;
  repeat: RepeatRule;
}

/** The stretch in which the old rule gives way to the new. */
interface Overlap {
  /** The new rule, from the first slot that it could give. */
  planned: Phase;
  old: Slot[];
  /** The new slot of each old one that has one. */
  pairs: Map<Slot, Slot>;
}

/** The old slots after `floor`, as far as any is stored or has rung and `reach` days more. */
function oldSlots(
  { series, stored }: Timeline,
  pivot: Slot,
  floor: Slot,
  reach: number,
  now: Moment,
): { old: Slot[]; to: LocalDate } {
  const limit = addDays(later(dateOf(floor), now.date), FURTHEST_CARRIED_DAYS);
  const known = [pivot, ...stored.filter(takesSlot).map(({ slot }) => slot)].filter(
    (slot) => dateOf(slot) <= limit,
  );
  const remindedTo = addDays(now.date, Math.ceil(Math.max(0, ...series.reminders) / DAY_MINUTES));
  const to = addDays(dateOf(known.reduce(later, remindedTo)), reach);
  const slots = new Set([...slotsIn(series.phases, dateOf(floor), to), ...known]);
  return { old: [...slots].filter((slot) => slot > floor).sort(), to };
}

/**
 * In its first round, a rule's new days can stand in for old ones even before its start, unless that
 * was put off to more than a round after `divide`.
 */
function addedBeforeStart(old: RepeatRule, fresh: RepeatRule, divide: Slot): Slot[] {
  const { freq, startDate, times } = fresh;
  const isPutOff = startDate >= addUnits(addDays(dateOf(divide), 1), 1, FREQUENCY_UNITS[freq]);
  if (old.freq !== freq || isPutOff) return [];
  return datesInRound(fresh, startDate)
    .filter((date) => date < startDate && !isNamedDay(old, date))
    .flatMap((date) => (times.length > 0 ? times.map((time) => slotAt(date, time)) : date));
}

/**
 * The turn's slot is not the pivot's own if the pivot's day or time was only taken out, or if the slot
 * passed before `divide` and the new rule falls again by the pivot's day.
 */
function isAnothersSlot(
  phases: Phase[],
  { pivot, slot, repeat }: Turn,
  { running, planned, divide }: { running: RepeatRule; planned: Phase; divide: Slot },
  now: Moment,
): boolean {
  if (slot === pivot) return false;
  if (isTakenOut(pivot, running, repeat)) return true;
  const isOthersDay = dateOf(slot) !== dateOf(pivot) && hasSlotOn(phases, dateOf(slot));
  if (isOthersDay && !haveSameDays(running, repeat)) return true;
  const next = firstAhead([planned], now) ?? UNDATED;
  return slot < divide && hasPassed(slot, now) && next < endOfDay(dateOf(pivot));
}

/** The rest of the pivot's day goes where it does, whether or not the new rule falls there. */
function pairsOfPivotsDay(
  old: Slot[],
  oldRule: RepeatRule,
  { pivot, slot, repeat }: Turn,
  startsThere: boolean,
): [Slot, Slot][] {
  const was = old.filter((each) => each !== pivot && dateOf(each) === dateOf(pivot));
  const becomes = repeat.times
    .map((time) => slotAt(dateOf(slot), time))
    .filter((each) => (startsThere ? each > slot : each !== slot));
  return [[pivot, slot], ...dayPairing(oldRule, repeat)([was, becomes])];
}

/**
 * A day or time that is added starts with its next occurrence. That can be before the pivot, unless
 * the user passed over an open one to make the change from a later date.
 */
function firstOpenToAdditions(
  timeline: Timeline,
  pivot: Slot,
  rule: RepeatRule,
  now: Moment,
): Slot {
  const previous = slotBefore(timeline.series.phases, pivot);
  if (!previous || !fallsOn(rule, dateOf(previous))) return pivot;
  const isPassedOver =
    dateOf(previous) > now.date && recordAt(timeline, previous).status === 'open';
  return isPassedOver ? pivot : previous;
}

function overlapByRounds(
  timeline: Timeline,
  turn: Turn,
  running: RepeatRule | null,
  now: Moment,
): Overlap {
  const { pivot, slot, repeat } = turn;
  const { phases } = timeline.series;
  const oldRule = running ?? repeat;
  const turnsAt = pivot === UNDATED ? slot : pivot;
  const startOf = roundsBetween(oldRule, repeat, [dateOf(turnsAt), dateOf(slot)]);
  // The pivot's own day, week or month begins after this.
  const divide = eveOf(startOf(dateOf(turnsAt)));

  const earliest = earlier(firstOpenToAdditions(timeline, turnsAt, repeat, now), slot);
  const floor = eveOf(running ? startOf(dateOf(earliest)) : dateOf(earliest));
  const from = earlier(slot, ruleSlotAfter(repeat, floor) ?? slot);
  const whole = { from, through: null, repeat };

  const isOwnSlot =
    !running || !isAnothersSlot(phases, turn, { running, planned: whole, divide }, now);
  // A series that goes to another day starts there with the pivot, not with that day's earlier times.
  const startsOnNewDay =
    isOwnSlot && dateOf(from) === dateOf(slot) && (!running || dateOf(slot) !== dateOf(pivot));
  const planned = startsOnNewDay ? { ...whole, from: slot } : whole;

  const reach = reachBetween(oldRule, repeat);
  const { old, to } = oldSlots(timeline, pivot, floor, reach, now);
  const forced = isOwnSlot ? pairsOfPivotsDay(old, oldRule, turn, startsOnNewDay) : [];
  const isForced = (each: Slot, on: Slot): boolean => isOwnSlot && dateOf(each) === dateOf(on);
  const isOnKeptDay = (each: Slot): boolean =>
    each < repeat.startDate && isNamedDay(repeat, dateOf(each));
  const others = old.filter((each) => !isForced(each, pivot) && !isOnKeptDay(each));
  const fresh = [
    ...addedBeforeStart(oldRule, repeat, divide),
    ...(others[0] ? slotsIn([planned], addDays(dateOf(others[0]), -reach), to) : []),
  ].filter((each) => !isForced(each, slot));
  const pair = (slots: Slot[], isFree: (each: Slot) => boolean): Map<Slot, Slot> =>
    pairByRounds({ slots, rule: oldRule }, { slots: fresh.filter(isFree), rule: repeat }, startOf);

  // Apart, so that one from before the pivot cannot take the slot of one after it.
  const early = others.filter((each) => each < divide);
  const before = pair(early, (each) => each < divide);
  const usedTo = [...early, ...before.values()].reduce(later, BEGINNING);
  const after = pair(others.slice(early.length), (each) => each > usedTo);
  return { planned, old, pairs: new Map([...before, ...after, ...forced]) };
}

export function overlapOf(timeline: Timeline, turn: Turn, now: Moment): Overlap {
  const { pivot, slot, repeat } = turn;
  const running = ruleAhead(timeline.series.phases, pivot, now);
  if (!running || slotAcrossMidnight(pivot, running, repeat) !== slot)
    return overlapByRounds(timeline, turn, running, now);
  const { old } = oldSlots(timeline, pivot, eveOf(dateOf(earlier(pivot, slot))), 1, now);
  const pairs = pairsAcrossMidnight(old, running, repeat)!;
  return { planned: { from: slot, through: null, repeat }, old, pairs };
}
