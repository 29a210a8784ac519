import type { LocalDate } from '@/domain/time/localDate';
import { canBeMissed } from './occurrences';
import { endOf, slotAfter, slotBefore } from './phases';
import { takesSlot } from './series';
import type { Timeline, Timing } from './series';
import { dateOf, endOfDay, eveOf, later, slotOf } from './slot';
import type { Slot } from './slot';

/** Bounds that let SQL pass over a series. They hold whatever the clock says. */
export interface OpenSpan {
  /** Nothing open is due before this. Exact for a single task, and null if nothing can be open. */
  openFrom: Slot | null;
  /** Nothing is open once this day is over. */
  openUntil: LocalDate | null;
}

export function openSpanOf({ series, stored, from }: Timeline<Timing>): OpenSpan {
  const { phases } = series;
  if (series.deletedAt) return { openFrom: null, openUntil: null };
  const taken = new Set(stored.filter(takesSlot).map(({ slot }) => slot));
  const neverMissed = phases.filter(({ repeat }) => !canBeMissed(repeat));
  let owed = slotAfter(neverMissed, eveOf(from));
  while (owed && taken.has(owed)) owed = slotAfter(neverMissed, owed);
  const lasting = stored.filter(({ status }) => status === 'open').map(slotOf);
  if (owed) lasting.push(owed);

  const missable = phases.find(({ repeat }) => canBeMissed(repeat));
  if (!missable) return { openFrom: lasting.sort()[0] ?? null, openUntil: null };
  const lastPhase = phases.at(-1)!;
  const end = endOf(lastPhase);
  const last = end && slotBefore(phases, endOfDay(later(end, dateOf(lastPhase.from))));
  return {
    openFrom: [missable.from, ...lasting].sort()[0]!,
    openUntil: last && lasting.length === 0 && taken.has(last) ? dateOf(last) : null,
  };
}
