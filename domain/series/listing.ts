import { reminderEpochMs } from '@/domain/reminders/ringTime';
import { periodDays } from '@/domain/repeats/dates';
import { addDays, DAY_MINUTES, daysBetween } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { headOf, openLink } from './chain';
import { canBeMissed, occurrencesOf, storedOccurrences } from './occurrences';
import type { Occurrence } from './occurrences';
import { endOf } from './phases';
import type { Timeline, Timing } from './series';
import { BEGINNING, dateOf, earlier, later, slotOf, UNDATED } from './slot';
import type { Due, Slot } from './slot';

function firstOpenDay(
  { phases, missedBefore }: Timing,
  openFrom: Slot,
  today: LocalDate,
): LocalDate {
  for (let index = 0; index < phases.length; index++) {
    const phase = phases[index]!;
    const end = endOf(phase) ?? UNDATED;
    if (!canBeMissed(phase.repeat)) {
      if (dateOf(openFrom) <= later(end, phase.from)) return dateOf(later(phase.from, openFrom));
    } else if (
      (phases[index + 1]?.from ?? UNDATED) >= today &&
      end >= dateOf(missedBefore ?? BEGINNING)
    ) {
      // A phase's first slot can be long before its rule starts.
      if (phase.repeat.startDate >= today) return earlier(dateOf(phase.from), today);
      return addDays(earlier(today, end), -periodDays(phase.repeat));
    }
  }
  return UNDATED;
}

/**
 * A day before which only a stored occurrence can be open, so that a series' age costs nothing.
 * `openFrom` is that of its `OpenSpan`. A chain's next can land on any day after today.
 */
export function firstLiveDay(series: Timing, openFrom: Slot, today: LocalDate): LocalDate {
  const day = firstOpenDay(series, openFrom, today);
  const head = headOf(series.phases);
  return head ? [day, dateOf(head.from)].reduce(earlier, today) : day;
}

/** In the order they are due. Endless unless the series ends. */
export function* openOccurrences(timeline: Timeline<Timing>, now: Moment): Generator<Occurrence> {
  const { from, stored } = timeline;
  if (stored.length > 0) {
    yield* storedOccurrences(timeline, now).filter(
      (each) => each.status === 'open' && slotOf(each) < from,
    );
  }
  for (const occurrence of occurrencesOf(timeline, { from, to: UNDATED }, now)) {
    if (occurrence.status === 'open') yield occurrence;
  }
}

/** The first `count` open occurrences that are due after `occurrence`. */
export function openAfter(
  timeline: Timeline<Timing>,
  occurrence: Due & { slot: Slot },
  count: number,
  now: Moment,
): Occurrence[] {
  const found: Occurrence[] = [];
  const from = later(timeline.from, occurrence.dueDate ?? UNDATED);
  for (const other of occurrencesOf(timeline, { from, to: UNDATED }, now)) {
    const follows = other.slot !== occurrence.slot && slotOf(other) >= slotOf(occurrence);
    if (follows && other.status === 'open' && found.push(other) === count) break;
  }
  return found;
}

/** The open one that follows it. In a chain, that can be due sooner than it was. */
export function nextOpen(
  timeline: Timeline<Timing>,
  occurrence: Occurrence,
  now: Moment,
): Occurrence | undefined {
  if (!occurrence.repeat?.fromCompletion) return openAfter(timeline, occurrence, 1, now)[0];
  const next = openLink(timeline, now);
  return next && next.slot !== occurrence.slot ? next : undefined;
}

export function hasReachedReminder(due: Due, reminders: number[], now: Moment): boolean {
  if (!due.dueDate || reminders.length === 0) return false;
  const offsetMin = Math.max(...reminders);
  // Most are days away, which is quicker to tell.
  const isNear = daysBetween(now.date, due.dueDate) < offsetMin / DAY_MINUTES + 2;
  return isNear && reminderEpochMs(due, offsetMin, now.zone) <= now.epochMs;
}

/**
 * What the list and the Orbit show of a series: each open occurrence that is due by today, was moved
 * or has reached a reminder, and the first later one unless one of those is due before it.
 */
export function listedOccurrences(timeline: Timeline<Timing>, now: Moment): Occurrence[] {
  const { reminders } = timeline.series;
  const listed: Occurrence[] = [];
  for (const occurrence of openOccurrences(timeline, now)) {
    const isPressing =
      (occurrence.dueDate ?? UNDATED) <= now.date ||
      occurrence.stored?.isMoved ||
      hasReachedReminder(occurrence, reminders, now);
    if (isPressing || !listed[0] || slotOf(listed[0]) === slotOf(occurrence))
      listed.push(occurrence);
    if (!isPressing) break;
  }
  if (timeline.stored.length === 0) return listed;
  const movedFurther = storedOccurrences(timeline, now).filter(
    ({ slot, status, stored }) =>
      status === 'open' && stored?.isMoved && !listed.some((each) => each.slot === slot),
  );
  return listed.concat(movedFurther);
}
