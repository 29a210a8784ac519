import { remembered } from '@/domain/remembered';
import { addDays } from '@/domain/time/localDate';
import type { LocalDate, LocalTime } from '@/domain/time/localDate';
import { epochMsAt } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';

/** Where a rule puts an occurrence: `2027-01-05T08:00`, `2027-01-05` or `undated`. Sorts as text. */
export type Slot = string;

/** Sorts before every date. */
export const BEGINNING = '';
/** Sorts after every date. */
export const UNDATED = 'undated';

export interface Due {
  dueDate: LocalDate | null;
  dueTime: LocalTime | null;
}

/** The same on every phone, and wherever the occurrence is moved. */
export interface OccurrenceName {
  seriesId: string;
  slot: Slot;
}

export const occurrenceId = ({ seriesId, slot }: OccurrenceName): string => `${seriesId}_${slot}`;

/** Null for an id of anything else. What follows the name is ignored. */
export function nameIn(id: string): OccurrenceName | null {
  const [seriesId, slot] = id.split('_');
  return seriesId && slot ? { seriesId, slot } : null;
}

export const slotAt = (date: LocalDate, time?: LocalTime | null): Slot =>
  time ? `${date}T${time}` : date;

export const slotOf = ({ dueDate, dueTime }: Due): Slot =>
  dueDate ? slotAt(dueDate, dueTime) : UNDATED;

export const dateOf = (slot: Slot): LocalDate => slot.slice(0, 10);

export const timeOf = (slot: Slot): LocalTime | null => slot.slice(11) || null;

export const dueAt = (slot: Slot): Due => ({
  dueDate: slot === UNDATED ? null : dateOf(slot),
  dueTime: timeOf(slot),
});

/** Sorts after every slot of the day. */
export const endOfDay = (date: LocalDate): Slot => `${date}T24:00`;

/** Sorts just before every slot of the day. */
export const eveOf = remembered((date: LocalDate): Slot => {
  if (date === BEGINNING) return BEGINNING;
  return endOfDay(date === UNDATED ? '9999-12-31' : addDays(date, -1));
});

export const earlier = (a: Slot, b: Slot): Slot => (a < b ? a : b);

export const later = (a: Slot, b: Slot): Slot => (a > b ? a : b);

export const compareSlots = (a: Slot, b: Slot): number => (a < b ? -1 : Number(a > b));

export const byDue = (a: Due, b: Due): number =>
  a.dueDate === b.dueDate
    ? compareSlots(a.dueTime ?? '', b.dueTime ?? '')
    : compareSlots(a.dueDate ?? UNDATED, b.dueDate ?? UNDATED);

/** One with no time comes due at the start of its day. */
export function hasComeDue(slot: Slot, now: Moment): boolean {
  if (slot <= now.date) return true;
  return slot.startsWith(now.date) && epochMsAt(slot, now.zone) <= now.epochMs;
}

/** One with no time passes at the end of its day. */
export const hasPassed = (slot: Slot, now: Moment): boolean =>
  slot !== now.date && hasComeDue(slot, now);

/** Not yet in its own minute. */
export function isOverdue({ dueDate, dueTime }: Due, now: Moment): boolean {
  if (!dueDate) return false;
  return dueDate < now.date || (dueDate === now.date && dueTime !== null && dueTime < now.time);
}
