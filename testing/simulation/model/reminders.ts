import { DAY, instantOf, MINUTE } from '@/testing/phone/zoneRules';
import { daysFrom } from './days';
import type { Due, Now } from './days';
import type { Occurrence, Series } from './series';

export interface Reminder {
  series: Series;
  occurrence: Occurrence;
  /** Null for a snooze, and negative for a ring on an overdue day. */
  offset: number | null;
  /** Tells an occurrence's reminders apart. The same while the user has asked for the same thing. */
  key: string;
  at: number;
}

export const SNOOZE = 10 * MINUTE;
const NINE_O_CLOCK = 540;

function ringTime({ day, time }: Due, offset: number, zone: string) {
  if (day === Infinity) return Infinity;
  const [wall, lead] = [day * DAY + (time ?? NINE_O_CLOCK) * MINUTE, offset * MINUTE];
  return lead % DAY === 0 ? instantOf(wall - lead, zone) : instantOf(wall, zone) - lead;
}

export const hasReachedReminder = ({ offsets }: Series, { due }: Occurrence, now: Now) =>
  offsets.some((offset) => ringTime(due, offset, now.zone) <= now.epochMs);

export const timeIn = ({ occurrence, offset, at }: Reminder, zone: string) =>
  offset === null ? at : ringTime(occurrence.due, offset, zone);

/** One counted from completion rings again each day, if it rings at all. */
function overdueOffsets(
  { chain, offsets }: Series,
  occurrence: Occurrence,
  from: number,
  to: number,
) {
  if (offsets.length === 0 || !chain.includes(occurrence)) return [];
  return daysFrom(Math.floor(from / DAY) - 2, Math.floor(to / DAY) + 2)
    .map((day) => ((occurrence.due.day - day) * DAY) / MINUTE)
    .filter((offset) => offset < 0);
}

/** Rings on overdue days have no end, so of those it gives the ones around `from` and `to`. */
export function remindersOf(
  series: Series,
  occurrence: Occurrence,
  zone: string,
  from: number,
  to = from,
): Reminder[] {
  const { due, answer, snoozeAt } = occurrence;
  if (series.held || answer) return [];
  const offsets = [...series.offsets, ...overdueOffsets(series, occurrence, from, to)];
  const times = offsets.map((offset) => ({
    offset,
    key: `${due.day} ${due.time} ${offset}`,
    at: ringTime(due, offset, zone),
  }));
  if (snoozeAt) times.push({ offset: null, key: `snooze ${snoozeAt}`, at: snoozeAt });
  return times.map((time) => ({ series, occurrence, ...time }));
}

/** Those after `from`, up to and including `to`. */
export function remindersBetween(series: Series, from: number, to: number, zone: string) {
  const lastDay = (to + Math.max(...series.offsets) * MINUTE) / DAY + 1;
  const mayRing = ({ due, snoozeAt }: Occurrence) =>
    snoozeAt > from || series.chain.length > 0 || (due.day > from / DAY - 2 && due.day < lastDay);
  return series.occurrences
    .filter(mayRing)
    .flatMap((occurrence) => remindersOf(series, occurrence, zone, from, to))
    .filter(({ at }) => at > from && at <= to);
}
