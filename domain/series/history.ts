import type { Moment } from '@/domain/time/moment';
import { occurrencesOf, storedOccurrences } from './occurrences';
import type { Occurrence } from './occurrences';
import type { Timeline, Timing } from './series';
import { endOfDay, slotOf } from './slot';

/** The done, skipped and missed occurrences from the timeline's first day on, newest first. */
export function historySince(timeline: Timeline<Timing>, now: Moment): Occurrence[] {
  const past = occurrencesOf(timeline, { from: timeline.from, to: now.date }, now);
  const ahead = storedOccurrences(timeline, now).filter(
    (each) => slotOf(each) > endOfDay(now.date),
  );
  return [...past, ...ahead].filter(({ status }) => status !== 'open').reverse();
}
