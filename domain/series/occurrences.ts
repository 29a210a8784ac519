import type { DateRange } from '@/domain/calendar/period';
import type { RepeatRule } from '@/domain/repeats/rule';
import type { TaskStatus } from '@/domain/tasks/task';
import type { Moment } from '@/domain/time/moment';
import { gives, phaseAt, slotAfter } from './phases';
import { takesSlot } from './series';
import type { Phase, StoredOccurrence, Timeline, Timing } from './series';
import { byDue, dateOf, endOfDay, eveOf, hasComeDue, slotOf, timeOf, UNDATED } from './slot';
import type { Due, OccurrenceName, Slot } from './slot';

export interface Occurrence extends OccurrenceName, Due {
  status: TaskStatus;
  /** The rule that gave it. */
  repeat: RepeatRule | null;
  stored: StoredOccurrence | null;
}

export interface Located {
  timeline: Timeline;
  occurrence: Occurrence;
}

/** Only those of a fixed daily or weekly rule become missed, so unpaid rent stays overdue. */
export const canBeMissed = (rule: RepeatRule | null): rule is RepeatRule =>
  (rule?.freq === 'daily' || rule?.freq === 'weekly') && !rule.fromCompletion;

function isShown({ status, deletedAt }: StoredOccurrence, series: Timing): boolean {
  if (status === 'done') return !deletedAt;
  return !series.deletedAt && (status === 'open' || status === 'skipped');
}

function occurrenceAt(
  { id, phases, missedBefore }: Timing,
  slot: Slot,
  stored: StoredOccurrence | null,
  now: Moment,
): Occurrence {
  const phase = phaseAt(phases, slot);
  // A chain has one open link. Any other was moved before it began, and stands alone.
  const isAside = phase?.repeat?.fromCompletion && stored?.status === 'open' && slot !== phase.from;
  const repeat = (!isAside && phase?.repeat) || null;
  let status: TaskStatus = 'open';
  if (stored?.status === 'done' || stored?.status === 'skipped') status = stored.status;
  else if (slot < now.date && canBeMissed(repeat) && !stored?.isMoved) {
    const next = slotAfter(phases, slot);
    if ((next && hasComeDue(next, now)) || (missedBefore && slot < missedBefore)) status = 'missed';
  }
  const dueDate = stored ? stored.dueDate : slot === UNDATED ? null : dateOf(slot);
  const dueTime = stored ? stored.dueTime : timeOf(slot);
  return { seriesId: id, slot, dueDate, dueTime, status, repeat, stored };
}

/** The stored occurrences that the user can see, in the order they are due. */
export const storedOccurrences = (
  { series, stored }: Timeline<Timing>,
  now: Moment,
): Occurrence[] =>
  stored
    .filter((record) => isShown(record, series))
    .sort(byDue)
    .map((record) => occurrenceAt(series, record.slot, record, now));

/**
 * The occurrences that are due in a range, in that order and with their states. Every screen and the
 * reminder plan read this. A range up to `UNDATED` is endless unless the series ends.
 */
export function* occurrencesOf(
  timeline: Timeline<Timing>,
  { from, to }: DateRange,
  now: Moment,
): Generator<Occurrence> {
  const { series, stored } = timeline;
  const phases = series.deletedAt ? [] : series.phases;
  const taken =
    stored.length > 0 ? new Set(stored.filter(takesSlot).map(({ slot }) => slot)) : null;
  const waiting = taken ? storedOccurrences(timeline, now).reverse() : [];
  const end = endOfDay(to);
  for (let slot = slotAfter(phases, eveOf(from)) ?? end; ; slot = slotAfter(phases, slot) ?? end) {
    while (waiting.length > 0 && slotOf(waiting.at(-1)!) <= slot) {
      const occurrence = waiting.pop()!;
      const due = slotOf(occurrence);
      if (due >= from && due < end) yield occurrence;
    }
    if (slot >= end) return;
    if (!taken?.has(slot)) yield occurrenceAt(series, slot, null, now);
  }
}

/** What a slot is called now. A date alone also names that day's occurrence with a time. */
function currentSlot(phases: Phase[], stored: StoredOccurrence[], slot: Slot): Slot | undefined {
  if (gives(phases, slot) || stored.some((record) => record.slot === slot)) return slot;
  const isNamed = (each: Slot | null): each is Slot => !!each?.startsWith(slot);
  const renamed = stored.filter(({ formerSlots }) => formerSlots.some(isNamed));
  // Two can have had the slot in turn.
  const heir = renamed.find((record) => dateOf(record.slot) === dateOf(slot)) ?? renamed[0];
  if (heir) return heir.slot;
  return [slotAfter(phases, slot), ...stored.map((record) => record.slot)].find(isNamed);
}

/** The occurrence that has or once had this slot. Null if it is gone, or in the Bin. */
export function findOccurrence(
  timeline: Timeline<Timing>,
  name: Slot,
  now: Moment,
): Occurrence | null {
  const { series } = timeline;
  const stored = timeline.stored.filter(takesSlot);
  const slot = currentSlot(series.phases, stored, name);
  const record = stored.find((each) => each.slot === slot) ?? null;
  if (!slot || (record ? !isShown(record, series) : series.deletedAt)) return null;
  return occurrenceAt(series, slot, record, now);
}
