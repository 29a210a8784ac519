// A series that counts from completion is a chain. Its last phase, the head, gives one slot, and moves
// on when that is settled. The earlier links are stored occurrences, each naming the one it followed.
import { FREQUENCY_UNITS } from '@/domain/repeats/rule';
import type { RepeatRule } from '@/domain/repeats/rule';
import { addUnits } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { spanEnd } from './courseSpan';
import { lapsedBefore } from './missedCount';
import { findOccurrence } from './occurrences';
import type { Occurrence } from './occurrences';
import { isSpareCopy } from './ownContent';
import { recordAt } from './revise';
import { isSettled } from './series';
import type { Phase, StoredOccurrence, Timeline, Timing } from './series';
import { BEGINNING, dateOf, slotAt, UNDATED } from './slot';
import type { Slot } from './slot';

export type Head = Phase & { repeat: RepeatRule };

export function headOf(phases: Phase[]): Head | undefined {
  const last = phases.at(-1);
  return last?.repeat?.fromCompletion ? (last as Head) : undefined;
}

/** Null for a series that is no chain, or has ended. */
export function openLink(timeline: Timeline<Timing>, now: Moment): Occurrence | null {
  const head = headOf(timeline.series.phases);
  const link = head && findOccurrence(timeline, head.from, now);
  return link?.status === 'open' ? link : null;
}

/** Leaves the head as a task with no repeat. */
export function withoutChain(phases: Phase[]): Phase[] {
  const from = headOf(phases)?.from;
  return from ? [...phases.slice(0, -1), { from, through: from, repeat: null }] : phases;
}

/** The head at another slot, `steps` links further on. */
export function headAt(
  { repeat, tally }: Pick<Head, 'repeat' | 'tally'>,
  slot: Slot,
  follows: Slot | null,
  steps: number,
): Head {
  return {
    from: slot,
    through: slot,
    repeat,
    ...(tally && { tally: { ...tally, slot, number: tally.number + steps } }),
    ...(follows && { follows }),
  };
}

export function isPastEnd({ from, repeat: { until, course }, tally }: Head): boolean {
  if (!course || !tally) return dateOf(from) > (until ?? UNDATED);
  return course.unit === 'time'
    ? tally.number > course.count
    : from >= spanEnd(tally.start, course);
}

/** Phases stay in order, so the head cannot go back among the slots of an earlier rule. */
export function canHeadBeAt(phases: Phase[], slot: Slot): boolean {
  const earlierPhase = phases.at(-2);
  return slot > (earlierPhase?.through ?? earlierPhase?.from ?? BEGINNING);
}

/** Takes an open link away. One with text or files of its own stays in sight, as skipped. */
export function withoutOpenLink(timeline: Timeline, slot: Slot): Timeline {
  const stored = timeline.stored.map((record): StoredOccurrence => {
    if (record.slot !== slot || record.status !== 'open') return record;
    const own = record.own && !isSpareCopy(record.own, timeline.series) ? record.own : null;
    return { ...record, status: own ? 'skipped' : 'dropped', own, snoozedUntil: null };
  });
  return { ...timeline, stored };
}

/** It is no change of rule, so it leaves the stamp by which a merge chooses the rule. */
export function withHead(timeline: Timeline, head: Head, now: Moment): Timeline {
  const { series } = timeline;
  const { from } = series.phases.at(-1)!;
  const phases = [...series.phases.slice(0, -1), head];
  return {
    ...(from === head.from ? timeline : withoutOpenLink(timeline, from)),
    series: { ...series, phases, missedBefore: lapsedBefore(series, now) || null },
  };
}

/** One interval after `day`, and again from there while that date's occurrence is already settled. */
function freeSlotAfter(
  { series, stored }: Timeline,
  rule: RepeatRule,
  day: LocalDate,
): Slot | null {
  const taken = new Set(stored.filter(isSettled).map(({ slot }) => dateOf(slot)));
  for (let from = day; ;) {
    const date = addUnits(from, rule.interval, FREQUENCY_UNITS[rule.freq]);
    // Dates run out with the year 9999.
    if (date <= from) return null;
    const slot = slotAt(date, rule.times[0]);
    if (!taken.has(date) && canHeadBeAt(series.phases, slot)) return slot;
    from = date;
  }
}

/**
 * Moves a settled head on, counting from `day`. A skip keeps no day, so it counts from today. The head
 * of a chain that has ended stays, and follows itself.
 */
export function withNextDue(timeline: Timeline, now: Moment, day?: LocalDate): Timeline {
  const head = headOf(timeline.series.phases);
  const latest = head && recordAt(timeline, head.from);
  if (!latest || latest.status === 'open') return timeline;
  const slot = freeSlotAfter(timeline, head.repeat, day ?? latest.completedOn ?? now.date);
  const next = slot && headAt(head, slot, head.from, 1);
  const follows = head.follows === head.from ? latest.follows : (head.follows ?? null);
  const stored = timeline.stored.map((each) => (each === latest ? { ...latest, follows } : each));
  const moved = next && !isPastEnd(next) ? next : { ...head, follows: head.from };
  return withHead({ ...timeline, stored }, moved, now);
}

/** A link before the latest settled one. It can be done or skipped, but not open again. */
export function isEarlierLink(phases: Phase[], { slot, status, repeat }: Occurrence): boolean {
  if (!repeat?.fromCompletion || status === 'open') return false;
  return slot !== headOf(phases)?.follows || !canHeadBeAt(phases, slot);
}

/** Takes the head back to the latest link, once that has been opened again. */
export function withHeadBackAt(timeline: Timeline, slot: Slot, now: Moment): Timeline {
  const head = headOf(timeline.series.phases);
  if (head?.follows !== slot) return timeline;
  const { follows } = recordAt(timeline, slot);
  return withHead(timeline, headAt(head, slot, follows, head.from === slot ? 0 : -1), now);
}
