// A course ("10 times", "for 7 days") can span several rules. It is counted when it is set or its rule
// changes, and the phases are cut at its end, so that nothing else has to count.
import isEqual from 'fast-deep-equal';
import { Refusal } from '@/domain/errors';
import { haveSamePace } from '@/domain/repeats/rule';
import type { Course } from '@/domain/repeats/rule';
import { MOST_DATES_RECOUNTED } from '@/domain/repeats/ruleEdits';
import { standsAlone } from './carry';
import { retimed, spanEnd, startAfterMove, startAt } from './courseSpan';
import {
  countBefore,
  countSlots,
  gives,
  lastRuleOf,
  phasesBefore,
  slotAfter,
  slotBefore,
} from './phases';
import { takesSlot } from './series';
import type { Phase, StoredOccurrence } from './series';
import { eveOf, UNDATED } from './slot';
import type { Slot } from './slot';

interface Run {
  phases: Phase[];
  stored: StoredOccurrence[];
}

/** Of a slot that a phase with a tally gives. The course's first is 1. */
export const numberInCourse = ({ repeat, tally }: Phase, slot: Slot): number =>
  tally!.number + countSlots({ from: tally!.slot, through: null, repeat }, slot);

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

/** Stored occurrences whose slots no phase gives. */
const countStrays = ({ phases, stored }: Run): number =>
  stored.filter((record) => takesSlot(record) && !gives(phases, record.slot)).length;

/** Cut to `count` occurrences. A tick or a move that lies beyond the cut is one of them. */
function firstOccurrences({ phases, stored }: Run, count: number): Phase[] {
  const held = stored.filter((record) => standsAlone(record) && gives(phases, record.slot));
  for (let cutOff = 0; ; cutOff++) {
    const cut = firstSlots(phases, count - cutOff);
    if (countStrays({ phases: cut, stored: held }) <= cutOff) return cut;
  }
}

function cutToCourse(run: Run, course: Course, start: Slot, firstNumber: number): Phase[] {
  return course.unit === 'time'
    ? firstOccurrences(run, course.count - firstNumber + 1)
    : phasesBefore(run.phases, spanEnd(start, course));
}

/** Endless phases, cut to a course that starts at `first`. */
export function startCourse(endless: Run, course: Course, first: Slot): Phase[] {
  const phases = endless.phases.map(withoutCourse);
  const firstNumber = 1 - countBefore(phases, first);
  const start = startAt(first, phases.at(-1)!.repeat!);
  const cut = cutToCourse({ ...endless, phases }, course, start, firstNumber);
  return tallied(cut, course, start, firstNumber);
}

/** If its occurrences have only moved, or it counts them, a course keeps as many as it had. */
function continueCourse(old: Run, fresh: Run, was: Course, course: Course): Phase[] {
  const { phases } = fresh;
  const [oldPhase, newPhase] = [old.phases.at(-1)!, phases.at(-1)!];
  const oldLast = slotBefore(old.phases, UNDATED)!;
  const firstNumber = numberInCourse(oldPhase, oldLast) - countBefore(old.phases, oldLast);
  const oldCount = countBefore(old.phases, UNDATED);
  const left = oldCount - countBefore(phases, newPhase.from);
  const [oldRule, newRule] = [lastRuleOf(old.phases)!, newPhase.repeat!];
  // A chain does not know its later slots.
  const isLaidOut = !oldRule.fromCompletion;
  const isShort = left <= MOST_DATES_RECOUNTED * (newRule.times.length || 1);
  const hasOnlyMoved = isLaidOut && isShort && haveSamePace(oldRule, newRule);

  let start = retimed(oldPhase.tally!.start, newRule, oldRule.times);
  const last = hasOnlyMoved && slotBefore(firstSlots(phases, oldCount), UNDATED);
  const next = last && slotAfter(phases, last);
  if (next) start = startAfterMove(start, was, { was: oldLast, last, next });
  const first = phases.find(
    ({ from }) => !gives(old.phases, from) && firstNumber + countBefore(phases, from) === 1,
  );
  if (first) start = startAt(first.from, newRule);

  const keepsCount =
    course.unit === 'time'
      ? isLaidOut && was.unit === 'time'
      : hasOnlyMoved && isEqual(was, course);
  const newStrays = countStrays(fresh) - countStrays(old);
  const cut = keepsCount
    ? firstOccurrences(fresh, oldCount + course.count - was.count - newStrays)
    : cutToCourse(fresh, course, start, firstNumber);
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
  const was = lastRuleOf(old.phases)?.course;
  const isGiven = gives(fresh.phases, slot);
  const first = isGiven ? slot : (slotAfter(fresh.phases, slot) ?? slot);
  const phases = was ? continueCourse(old, fresh, was, course) : startCourse(fresh, course, first);
  // Someone on day 5 who types "3 days" may mean three more, and must not lose the rest unawares.
  if (isGiven && !gives(phases, slot))
    throw new Refusal('Counted from its first, the repeat would end before this one.');
  return phases;
}
