// A course ("10 times", "for 7 days") can span several rules. It is counted when it is set or its rule
// changes, and the phases are cut at its end, so that nothing else has to count.
import isEqual from 'fast-deep-equal';
import { Refusal } from '@/domain/errors';
import { pairTimes } from '@/domain/repeats/matching';
import { haveSamePace } from '@/domain/repeats/rule';
import type { Course, RepeatRule } from '@/domain/repeats/rule';
import { LONGEST_COURSE } from '@/domain/repeats/ruleEdits';
import { addDays, addUnits, daysBetween } from '@/domain/time/localDate';
import type { LocalTime } from '@/domain/time/localDate';
import { standsAlone } from './carry';
import { countSlots, gives, phasesBefore, slotAfter, slotBefore } from './phases';
import { takesSlot } from './series';
import type { Phase, StoredOccurrence } from './series';
import { dateOf, earlier, eveOf, slotAt, timeOf, UNDATED } from './slot';
import type { Slot } from './slot';

interface Run {
  phases: Phase[];
  stored: StoredOccurrence[];
}

/** The first slot that is too late for a course of so many days, weeks, months or years. */
export const spanEnd = (start: Slot, { count, unit }: Course): Slot =>
  unit === 'time' ? UNDATED : slotAt(addUnits(dateOf(start), count, unit), timeOf(start));

/** Of a slot that a phase with a tally gives. The course's first is 1. */
export const numberInCourse = ({ repeat, tally }: Phase, slot: Slot): number =>
  tally!.number + countSlots({ from: tally!.slot, through: null, repeat }, slot);

const countBefore = (phases: Phase[], slot: Slot): number =>
  phases.reduce((sum, phase) => sum + countSlots(phase, slot), 0);

const withoutCourse = ({ tally: _tally, ...phase }: Phase): Phase => ({
  ...phase,
  repeat: phase.repeat && { ...phase.repeat, course: null },
});

/** Gives a tally to each phase that has none. `firstNumber` is that of the series' first slot. */
const tallied = (phases: Phase[], course: Course, start: Slot, firstNumber: number): Phase[] =>
  phases.map((phase) => ({
    ...phase,
    repeat: phase.repeat && { ...phase.repeat, until: null, course },
    tally: phase.tally ?? {
      start,
      slot: phase.from,
      number: firstNumber + countBefore(phases, phase.from),
    },
  }));

/** Only the first `count` slots. */
function firstSlots(phases: Phase[], count: number): Phase[] {
  const last = phases.filter(({ from }) => countBefore(phases, from) <= count).at(-1);
  if (!last) return [];
  let slot: Slot | null = last.from;
  for (let kept = countBefore(phases, slot); slot && kept < count; kept++)
    slot = slotAfter([last], slot);
  return phasesBefore(phases, slot ?? eveOf(UNDATED));
}

const countStrays = ({ phases, stored }: Run): number =>
  stored.filter((record) => takesSlot(record) && !gives(phases, record.slot)).length;

/** As many occurrences as `old` had, and `more`. A tick or move that has lost its slot still counts. */
function asLongAs(old: Run, { phases, stored }: Run, more: number): Phase[] {
  const newStrays = countStrays({ phases, stored }) - countStrays(old);
  const total = countBefore(old.phases, UNDATED) + more - newStrays;
  const held = stored.filter((record) => standsAlone(record) && gives(phases, record.slot));
  for (let cutOff = 0; ; cutOff++) {
    const cut = firstSlots(phases, total - cutOff);
    if (countStrays({ phases: cut, stored: held }) <= cutOff) return cut;
  }
}

function cutToCourse(phases: Phase[], course: Course, start: Slot, firstNumber: number): Phase[] {
  return course.unit === 'time'
    ? firstSlots(phases, course.count - firstNumber + 1)
    : phasesBefore(phases, spanEnd(start, course));
}

/** The start goes with the time of day that the course began at, which is one of `oldTimes`. */
function retimed(start: Slot, { times }: RepeatRule, oldTimes?: LocalTime[]): Slot {
  const time = times.length > 0 ? timeOf(start) : null;
  return slotAt(dateOf(start), time && (pairTimes(oldTimes ?? [time], times).get(time) ?? time));
}

/** The first may have stayed at its old time because the rule's had passed. */
const startAt = (first: Slot, rule: RepeatRule): Slot => earlier(first, retimed(first, rule));

/** Endless phases, cut to a course that starts at `first`. */
export function startCourse(endless: Phase[], course: Course, first: Slot): Phase[] {
  const phases = endless.map(withoutCourse);
  const firstNumber = 1 - countBefore(phases, first);
  const start = startAt(first, phases.at(-1)!.repeat!);
  return tallied(cutToCourse(phases, course, start, firstNumber), course, start, firstNumber);
}

const shifted = (slot: Slot, from: Slot, to: Slot, time = timeOf(slot)): Slot =>
  slotAt(addDays(dateOf(slot), daysBetween(dateOf(from), dateOf(to))), time);

/** Where a course whose last slot has moved would have started, so that it ends before `next`. */
function startAfterMove(start: Slot, course: Course, [was, last]: Slot[], next: Slot | null): Slot {
  if (!was || !last || !next) return start;
  const moved = shifted(start, was, last);
  const end = spanEnd(moved, course);
  const fits = end === UNDATED || (last < end && end <= next);
  return fits ? moved : shifted(moved, end, next, timeOf(next));
}

/** If its occurrences have only moved, or it counts them, a course keeps as many as it had. */
function continueCourse(old: Run, fresh: Run, was: Course, course: Course): Phase[] {
  const { phases } = fresh;
  const [oldPhase, newPhase] = [old.phases.at(-1)!, phases.at(-1)!];
  const oldLast = slotBefore(old.phases, UNDATED)!;
  const firstNumber = numberInCourse(oldPhase, oldLast) - countBefore(old.phases, oldLast);
  const oldCount = countBefore(old.phases, UNDATED);
  const left = oldCount - countBefore(phases, newPhase.from);
  const [oldRule, newRule] = [oldPhase.repeat!, newPhase.repeat!];
  // A chain does not know its later slots.
  const isLaidOut = !oldRule.fromCompletion;
  const isShort = left <= LONGEST_COURSE * (newRule.times.length || 1);
  const hasOnlyMoved = isLaidOut && isShort && haveSamePace(oldRule, newRule);

  let start = retimed(oldPhase.tally!.start, newRule, oldRule.times);
  const last = hasOnlyMoved && slotBefore(firstSlots(phases, oldCount), UNDATED);
  if (last) start = startAfterMove(start, was, [oldLast, last], slotAfter(phases, last));
  const first = phases.find(
    ({ from }) => !gives(old.phases, from) && firstNumber + countBefore(phases, from) === 1,
  );
  if (first) start = startAt(first.from, newRule);

  const keepsCount =
    course.unit === 'time'
      ? isLaidOut && was.unit === 'time'
      : hasOnlyMoved && isEqual(was, course);
  const cut = keepsCount
    ? asLongAs(old, fresh, course.count - was.count)
    : cutToCourse(phases, course, start, firstNumber);
  // From its end, the count takes in those that have no slot.
  const isEndKnown = keepsCount && course.unit === 'time' && !newRule.fromCompletion;
  const number = isEndKnown ? course.count + 1 - countBefore(cut, UNDATED) : firstNumber;
  return tallied(cut, course, start, number);
}

/**
 * The phases after a change of rule, cut to the new rule's course if it has one. A course that is new
 * starts at `slot`, the occurrence that it was set from.
 */
export function withCourse(old: Run, fresh: Run, course: Course | null, slot: Slot): Phase[] {
  if (!course) return fresh.phases.map(withoutCourse);
  const was = old.phases.at(-1)?.repeat?.course;
  const isGiven = gives(fresh.phases, slot);
  const first = isGiven ? slot : (slotAfter(fresh.phases, slot) ?? slot);
  const phases = was
    ? continueCourse(old, fresh, was, course)
    : startCourse(fresh.phases, course, first);
  // Someone on day 5 who types "3 days" may mean three more, and must not lose the rest unawares.
  if (phases.length === 0 || (isGiven && !gives(phases, slot)))
    throw new Refusal('Counted from its first, the repeat would end before this one.');
  return phases;
}
