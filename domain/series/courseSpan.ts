// The start and end of a course of so many days, weeks, months or years.
import { pairTimes } from '@/domain/repeats/matching';
import type { Course, RepeatRule } from '@/domain/repeats/rule';
import { addDays, addUnits, daysBetween } from '@/domain/time/localDate';
import type { LocalTime } from '@/domain/time/localDate';
import { dateOf, earlier, slotAt, timeOf, UNDATED } from './slot';
import type { Slot } from './slot';

/** The first slot that is too late. */
export const spanEnd = (start: Slot, { count, unit }: Course): Slot =>
  unit === 'time' ? UNDATED : slotAt(addUnits(dateOf(start), count, unit), timeOf(start));

/** The start goes with the time of day that the course began at, which is one of `oldTimes`. */
export function retimed(start: Slot, { times }: RepeatRule, oldTimes?: LocalTime[]): Slot {
  const time = times.length > 0 ? timeOf(start) : null;
  return slotAt(dateOf(start), time && (pairTimes(oldTimes ?? [time], times).get(time) ?? time));
}

/** The first may have stayed at its old time because the rule's had passed. */
export const startAt = (first: Slot, rule: RepeatRule): Slot =>
  earlier(first, retimed(first, rule));

const shifted = (slot: Slot, from: Slot, to: Slot, time = timeOf(slot)): Slot =>
  slotAt(addDays(dateOf(slot), daysBetween(dateOf(from), dateOf(to))), time);

/** Where a course whose last slot has moved would have started, so that it ends before `next`. */
export function startAfterMove(
  start: Slot,
  course: Course,
  { was, last, next }: Record<'was' | 'last' | 'next', Slot>,
): Slot {
  const moved = shifted(start, was, last);
  const end = spanEnd(moved, course);
  const fits = end === UNDATED || (last < end && end <= next);
  return fits ? moved : shifted(moved, end, next, timeOf(next));
}
