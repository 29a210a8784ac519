// Backup file version 2: when a series falls. It holds a file to all that `domain/series/` assumes.
import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { COURSE_MAX_COUNT, TIMES_PER_DAY } from '@/constants/limits';
import { anchorRule, COURSE_UNITS } from '@/domain/repeats/rule';
import type { Course, RepeatRule } from '@/domain/repeats/rule';
import { ruleError } from '@/domain/repeats/ruleError';
import { headOf } from '@/domain/series/chain';
import { numberInCourse } from '@/domain/series/course';
import { slotBefore } from '@/domain/series/phases';
import { isSettled } from '@/domain/series/series';
import type { Phase, StoredOccurrence } from '@/domain/series/series';
import { dateOf, slotAt, timeOf, UNDATED } from '@/domain/series/slot';
import * as version1 from './version1';

/** That of a slot a century before its course starts. */
const LOWEST_NUMBER = -TIMES_PER_DAY * 36_525;

const { dueDate, dueTime, repeat: oldRepeat } = version1.TaskRecord.entries;
const { monthDay: _monthDay, ...oldRule } = oldRepeat.wrapped.entries;

const isDatedSlot = (value: unknown): boolean =>
  typeof value === 'string' &&
  v.is(dueDate, dateOf(value)) &&
  v.is(dueTime, timeOf(value)) &&
  slotAt(dateOf(value), timeOf(value)) === value;

const datedSlot = v.custom<string>(isDatedSlot);
export const slot = v.custom<string>((value) => value === UNDATED || isDatedSlot(value));

const integer = v.pipe(v.number(), v.safeInteger());

function isSoundRule(rule: RepeatRule): boolean {
  const { startDate, weekStart, cycle, cycleOffset } = rule;
  return (
    !ruleError(rule) &&
    cycleOffset < (cycle ? cycle.on + cycle.off : 1) &&
    isEqual(rule, { ...anchorRule(rule, startDate, weekStart), cycleOffset })
  );
}

const rule = v.pipe(
  v.object({
    ...oldRule,
    fromCompletion: v.boolean(),
    cycle: v.nullable(v.object({ on: integer, off: integer })),
    cycleOffset: v.pipe(integer, v.minValue(0)),
    monthDays: v.array(
      v.object({ nth: integer, of: v.union([v.picklist(['day', 'workday']), oldRule.weekStart]) }),
    ),
    month: v.nullable(v.pipe(integer, v.minValue(1), v.maxValue(12))),
    times: v.array(dueTime.wrapped),
    course: v.nullable(v.object({ count: integer, unit: v.picklist(COURSE_UNITS) })),
  }),
  v.check((each) => isSoundRule(each)),
);

function isInOrder({ from, through, repeat }: Phase, next: Phase | undefined): boolean {
  const last = through ?? (repeat ? UNDATED : from);
  return (
    (repeat ? from !== UNDATED && through !== UNDATED : last === from) &&
    from <= last &&
    (!next || last < next.from)
  );
}

/** Only a last phase of one slot counts from completion, and only at an end does it follow itself. */
function fitsChain({ from, through, repeat, follows }: Phase, next: Phase | undefined): boolean {
  if (!repeat?.fromCompletion) return !follows;
  return !next && through === from && (follows !== from || !!(repeat.until ?? repeat.course));
}

/** Only a chain that has ended has a settled head. Another would never come due again. */
export function fitsHead(record: StoredOccurrence, phases: Phase[]): boolean {
  const head = headOf(phases);
  return record.slot !== head?.from || record.slot === head.follows || !isSettled(record);
}

/**
 * Ticks that have lost their slots, or a stay in the Bin, can leave a course's end off its count. So
 * this only keeps an edit from counting through millions.
 */
function endsWithinReach(phase: Phase, { count, unit }: Course): boolean {
  const last = numberInCourse(phase, phase.through!);
  const isCounted = unit === 'time' && !phase.repeat!.fromCompletion;
  return last >= LOWEST_NUMBER && (!isCounted || last <= count + COURSE_MAX_COUNT);
}

/** Every rule has the same course, if any has one, and with it a tally and an end. */
function fitCourse(phases: Phase[]): boolean {
  const course = phases.find(({ repeat }) => repeat)?.repeat?.course;
  return phases.every((phase) => {
    const { from, through, repeat, tally } = phase;
    if (!repeat) return true;
    if (!isEqual(repeat.course, course)) return false;
    if (!course) return !tally;
    if (!tally || !through || tally.slot > from) return false;
    return phase !== phases.at(-1) || endsWithinReach(phase, course);
  });
}

/** The app takes `through` to be one of the phase's own slots. */
const endingOnSlot = (phase: Phase): Phase => ({
  ...phase,
  through: phase.through && slotBefore([{ ...phase, through: null }], `${phase.through} `),
});

export const phaseList = v.pipe(
  v.array(
    v.object({
      from: slot,
      through: v.nullable(slot),
      repeat: v.nullable(rule),
      tally: v.optional(v.object({ start: datedSlot, slot: datedSlot, number: integer })),
      follows: v.optional(datedSlot),
    }),
  ),
  v.everyItem(
    (phase, at, list) => isInOrder(phase, list[at + 1]) && fitsChain(phase, list[at + 1]),
  ),
  v.transform((list) => list.map(endingOnSlot)),
  v.check((list) => fitCourse(list)),
);
