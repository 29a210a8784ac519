import type { RepeatRule } from '@/domain/repeats/rule';
import type { LocalDate } from '@/domain/time/localDate';
import { startCourse } from './course';
import { slotAfter, withGap } from './phases';
import type { Phase } from './series';
import { eveOf } from './slot';
import type { Slot } from './slot';

/** A first slot in the past gives no others before today, though a course counts them. */
export function startPhases(from: Slot, repeat: RepeatRule | null, today: LocalDate): Phase[] {
  const whole = [{ from, through: repeat?.fromCompletion ? from : null, repeat }];
  if (!repeat) return whole;
  const phases = repeat.course
    ? startCourse({ phases: whole, stored: [] }, repeat.course, from)
    : whole;
  return withGap(phases, from, slotAfter(phases, eveOf(today)));
}
