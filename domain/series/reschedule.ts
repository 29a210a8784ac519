import { Refusal } from '@/domain/errors';
import { fallsOn } from '@/domain/repeats/dates';
import { haveSameDays, haveSamePace } from '@/domain/repeats/rule';
import type { RepeatRule } from '@/domain/repeats/rule';
import type { Moment } from '@/domain/time/moment';
import { move } from './actions';
import { carryOver, standsAlone } from './carry';
import type { RuleChange } from './carry';
import { headOf, withNextDue, withoutChain } from './chain';
import { changeRule, countFromCompletion, stopRepeating } from './changeRule';
import { withCourse } from './course';
import { hasReachedReminder } from './listing';
import { lapsedBefore } from './missedCount';
import { copyOfContent } from './ownContent';
import { gives } from './phases';
import { recordAt, reviseSeries } from './revise';
import { isSettled } from './series';
import type { Timeline } from './series';
import { dateOf, dueAt, UNDATED } from './slot';
import type { Slot } from './slot';
import { startPhases } from './start';

interface Target {
  slot: Slot;
  repeat: RepeatRule | null;
}

/** Of a chain that is given up, a new rule takes only the head and links on its own days. */
function unchained(timeline: Timeline, rule: RepeatRule | null): Timeline {
  const { series } = timeline;
  if (!headOf(series.phases)) return timeline;
  const phases = withoutChain(series.phases);
  const stored = timeline.stored.filter(
    ({ slot }) => gives(phases, slot) || (rule && slot !== UNDATED && fallsOn(rule, dateOf(slot))),
  );
  return { ...timeline, series: { ...series, phases }, stored };
}

/** A course that nothing was done to yet starts afresh when its first date is corrected. */
function restarted(
  timeline: Timeline,
  pivot: Slot,
  target: Target,
  now: Moment,
): RuleChange | null {
  const { slot, repeat } = target;
  const before = timeline.series.phases;
  const was = before[0]?.from === pivot && before[0].repeat;
  if (!was || !was.course || !repeat?.course || dateOf(slot) === dateOf(pivot)) return null;
  const isUntouched = !timeline.stored.some(isSettled);
  if (!isUntouched || !haveSameDays(was, repeat) || !haveSamePace(was, repeat)) return null;
  return { before, after: startPhases(slot, repeat, now.date), renamed: new Map([[pivot, slot]]) };
}

function changeTo(timeline: Timeline, pivot: Slot, target: Target, now: Moment): RuleChange {
  const { slot, repeat } = target;
  if (!repeat) return stopRepeating(unchained(timeline, repeat), pivot, now);
  if (repeat.fromCompletion) return countFromCompletion(timeline, { pivot, slot, repeat }, now);
  return changeRule(unchained(timeline, repeat), { pivot, slot, repeat }, now);
}

/**
 * Gives a series another rule, or none, from the occurrence at `pivot` on. The timeline must reach
 * back two weeks before both `pivot` and `slot`. Also gives the slot that the occurrence has afterwards.
 */
export function reschedule(
  timeline: Timeline,
  pivot: Slot,
  { slot, repeat }: Target,
  now: Moment,
): { timeline: Timeline; slot: Slot } {
  const { reminders } = timeline.series;
  const restart = restarted(timeline, pivot, { slot, repeat }, now);
  const change = restart ?? changeTo(timeline, pivot, { slot, repeat }, now);
  const { renamed } = change;

  // If a tick or a move holds its new slot, the occurrence goes there as a moved one.
  const isDisplaced =
    renamed.get(pivot) === slot &&
    slot !== pivot &&
    !renamed.has(slot) &&
    standsAlone(recordAt(timeline, slot));
  if (isDisplaced) renamed.delete(pivot);
  const placed = isDisplaced ? move(timeline, pivot, dueAt(slot), now) : timeline;

  // A notification may name these by their old slots, which only a stored occurrence remembers.
  const bySlot = new Map(placed.stored.map((record) => [record.slot, record]));
  for (const [was, becomes] of renamed) {
    const isKnown = was === pivot || hasReachedReminder(dueAt(was), reminders, now);
    if (was !== becomes && isKnown) bySlot.set(was, recordAt(placed, was));
  }
  // A single task that is done has had no need of its own content until now.
  const carried = carryOver([...bySlot.values()], change, now).map((record) =>
    record.status === 'done' && !record.own
      ? { ...record, own: copyOfContent(timeline.series) }
      : record,
  );

  const landed = renamed.get(pivot) ?? pivot;
  const phases =
    restart?.after ??
    withCourse(
      { phases: timeline.series.phases, stored: timeline.stored },
      { phases: change.after, stored: carried },
      repeat?.course ?? null,
      landed,
    );
  if (phases.length === 0) throw new Refusal('That would leave the repeat with no dates.');
  const stored = carryOver(
    carried,
    { before: change.after, after: phases, renamed: new Map() },
    now,
  );
  const missedBefore = lapsedBefore(timeline.series, now) || null;
  const revised = reviseSeries({ ...placed, stored }, { phases, missedBefore }, now);
  return { timeline: withNextDue(revised, now), slot: landed };
}
