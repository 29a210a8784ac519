import { daysIntoCycle } from '@/domain/repeats/dates';
import type { Course } from '@/domain/repeats/rule';
import { addDays, unitsBetween } from '@/domain/time/localDate';
import { headOf } from './chain';
import { numberInCourse } from './course';
import type { Occurrence } from './occurrences';
import { endOf, gives, phaseAt, slotAfter, slotsIn } from './phases';
import type { Phase } from './series';
import { dateOf, slotAt, timeOf } from './slot';
import type { Slot } from './slot';

/** "Day 4 of 7". A dose is one of a day's several times. */
export interface Count {
  unit: Course['unit'] | 'dose';
  nth: number;
  total: number;
}

/** Where an occurrence stands in its day, its cycle and its course. */
export interface Position {
  counts: Count[];
  isLast: boolean;
}

function inDay(phases: Phase[], { slot, dueDate, repeat }: Occurrence): Count | null {
  if (dueDate !== dateOf(slot) || (phases.length === 1 && repeat!.times.length < 2)) return null;
  const slots = slotsIn(phases, dueDate, dueDate);
  if (slots.length < 2) return null;
  return { unit: 'dose', nth: slots.indexOf(slot) + 1, total: slots.length };
}

function inCycle({ repeat }: Phase, slot: Slot): Count | null {
  if (!repeat?.cycle) return null;
  return { unit: 'day', nth: daysIntoCycle(repeat, dateOf(slot)) + 1, total: repeat.cycle.on };
}

/** A course's days run from the time of its first occurrence, so a week's has no day 8. */
function inCourse(phase: Phase, slot: Slot): Count | null {
  const { repeat, tally } = phase;
  if (!repeat?.course || !tally) return null;
  const { count: total, unit } = repeat.course;
  if (unit === 'time') return { unit, nth: numberInCourse(phase, slot), total };
  const date = dateOf(slot);
  const isEarly = !repeat.fromCompletion && slot < slotAt(date, timeOf(tally.start));
  const day = isEarly ? addDays(date, -1) : date;
  return { unit, nth: unitsBetween(dateOf(tally.start), day, unit) + 1, total };
}

/** Null if there is nothing to say, as for most. */
export function positionOf(phases: Phase[], occurrence: Occurrence): Position | null {
  const { slot, repeat } = occurrence;
  if (!repeat) return null;
  const phase = phaseAt(phases, slot)!;
  const course = inCourse(phase, slot);
  const cycle = course?.unit === 'day' ? null : inCycle(phase, slot);
  const counts = [inDay(phases, occurrence), cycle, course].filter(
    (count): count is Count => !!count && count.nth >= 1 && count.nth <= count.total,
  );
  // Any other end of a chain depends on when this one is ticked.
  const isLast = headOf(phases)
    ? course?.unit === 'time' && course.nth >= course.total
    : endOf(phases.at(-1)!) !== null && !slotAfter(phases, slot);
  return (isLast || counts.length > 0) && gives(phases, slot) ? { counts, isLast } : null;
}
