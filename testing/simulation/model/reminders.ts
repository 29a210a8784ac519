import { DAY, instantOf, MINUTE } from '@/testing/phone/zoneRules';
import { daysFrom } from './days';
import type { Due, Now } from './days';
import type { Occurrence, Series } from './series';

export interface Reminder {
  series: Series;
  occurrence: Occurrence;
  /** Null for a snooze, and negative for a ring on an overdue day. */
  offset: number | null;
  /** For a follow-up, the minutes since the due time or the snooze. Otherwise 0. */
  after: number;
  /** Tells an occurrence's reminders apart. The same while the user has asked for the same thing. */
  key: string;
  at: number;
}

export interface Zones {
  here: string;
  /** Where the app last ran, which settles what a snooze holds back. */
  home: string;
}

const NINE_O_CLOCK = 540;
const FOLLOW_UPS = [1, 2, 3, 4, 5, 6];

/** The local time, written as if it were UTC. */
export const dueWall = ({ day, time }: Due) => day * DAY + (time ?? NINE_O_CLOCK) * MINUTE;

export function ringTime(due: Due, offset: number, zone: string) {
  if (due.day === Infinity) return Infinity;
  const [wall, lead] = [dueWall(due), offset * MINUTE];
  return lead % DAY === 0 ? instantOf(wall - lead, zone) : instantOf(wall, zone) - lead;
}

export const hasReachedReminder = ({ offsets }: Series, { due }: Occurrence, now: Now) =>
  offsets.some((offset) => ringTime(due, offset, now.zone) <= now.epochMs);

export const timeIn = ({ occurrence, offset, after, at }: Reminder, zone: string) =>
  offset === null ? at : ringTime(occurrence.due, offset, zone) + after * MINUTE;

/** One counted from completion rings again each day that no snooze holds back, if it rings at all. */
function overdueOffsets(
  { chain, offsets }: Series,
  occurrence: Occurrence,
  home: string,
  from: number,
  to: number,
) {
  const { due, snoozeAt } = occurrence;
  if (offsets.length === 0 || !chain.includes(occurrence)) return [];
  return daysFrom(Math.floor(from / DAY) - 2, Math.floor(to / DAY) + 2)
    .map((day) => ((due.day - day) * DAY) / MINUTE)
    .filter((offset) => offset < 0 && ringTime(due, offset, home) > snoozeAt);
}

/** Rings on overdue days have no end, so of those it gives the ones around `from` and `to`. */
export function remindersOf(
  series: Series,
  occurrence: Occurrence,
  { here, home }: Zones,
  from: number,
  to = from,
): Reminder[] {
  const { due, answer, snoozeAt } = occurrence;
  const { held, offsets, keepReminding } = series;
  if (held || answer) return [];
  const reminder = (offset: number | null, after = 0): Reminder => ({
    series,
    occurrence,
    offset,
    after,
    key: `${offset === null ? snoozeAt : `${due.day} ${due.time} ${offset}`} ${after}`,
    at: (offset === null ? snoozeAt : ringTime(due, offset, here)) + after * MINUTE,
  });
  const firsts = [
    ...offsets,
    ...overdueOffsets(series, occurrence, home, from, to),
    ...(snoozeAt ? [null] : []),
  ].map((offset) => reminder(offset));
  if (!keepReminding || offsets.length === 0) return firsts;
  const start = snoozeAt > ringTime(due, 0, home) ? null : 0;
  return firsts.concat(FOLLOW_UPS.map((nth) => reminder(start, nth * keepReminding)));
}

/** The same reminder with its time as it is now, unless the user no longer asks for it. */
export const asItStands = ({ series, occurrence, key, at }: Reminder, zones: Zones) =>
  series.occurrences.includes(occurrence)
    ? remindersOf(series, occurrence, zones, at).find((each) => each.key === key)
    : undefined;

/** Those after `from`, up to and including `to`. */
export function remindersBetween(series: Series, from: number, to: number, zones: Zones) {
  const since = from - FOLLOW_UPS.length * series.keepReminding * MINUTE;
  const lastDay = (to + Math.max(...series.offsets) * MINUTE) / DAY + 1;
  const mayRing = ({ due, snoozeAt }: Occurrence) =>
    snoozeAt > since || series.chain.length > 0 || (due.day > since / DAY - 2 && due.day < lastDay);
  return series.occurrences
    .filter(mayRing)
    .flatMap((occurrence) => remindersOf(series, occurrence, zones, from, to))
    .filter(({ at }) => at > from && at <= to);
}
