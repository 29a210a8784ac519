import { IANAZone, SystemZone } from 'luxon';
import { remembered } from '@/domain/remembered';
import { DAY_MS, fromDayNumber, MINUTE_MS, twoDigits } from './localDate';
import type { LocalDate, LocalDateTime, LocalTime } from './localDate';
import type { TimeStyle } from './timeWords';

/** An instant as stored: ISO 8601 in UTC with milliseconds, so instants sort as text. */
export type Instant = string;

/** An instant together with what the wall clock shows for it. */
export interface Moment {
  epochMs: number;
  zone: string;
  date: LocalDate;
  time: LocalTime;
}

/** The present, as the phone's clock gives it. */
export interface Now extends Moment {
  timeStyle: TimeStyle;
}

/** What it takes to put a date and time in words: today's date, and the phone's style. */
export type Wording = Pick<Now, 'date' | 'timeStyle'>;

const WEEK_MS = 7 * DAY_MS;

function lookUpOffset(zone: string, epochMs: number): number {
  const named = IANAZone.create(zone);
  // Hermes has been known to refuse names that the phone uses, such as Asia/Kolkata on iOS.
  return Math.round((named.isValid ? named : SystemZone.instance).offset(epochMs) * MINUTE_MS);
}

/** Asking Intl is slow, so it is asked once for each week, and a clock change is searched for once. */
const weeksIn = remembered((zone: string) => {
  const lookUp = remembered((epochMs: number) => lookUpOffset(zone, epochMs));
  return remembered((week: number) => {
    let [unchangedAt, changedAt] = [week * WEEK_MS, (week + 1) * WEEK_MS];
    const [before, after] = [lookUp(unchangedAt), lookUp(changedAt)];
    while (before !== after && changedAt - unchangedAt > MINUTE_MS) {
      const middle = Math.floor((unchangedAt + changedAt) / 2 / MINUTE_MS) * MINUTE_MS;
      if (lookUp(middle) === before) unchangedAt = middle;
      else changedAt = middle;
    }
    return { before, changedAt, after };
  });
});

/** How far the zone's clock is ahead of UTC, in milliseconds. */
export function offsetAt(zone: string, epochMs: number): number {
  const { before, changedAt, after } = weeksIn(zone)(Math.floor(epochMs / WEEK_MS));
  return epochMs < changedAt ? before : after;
}

export const toInstant = (epochMs: number): Instant => new Date(epochMs).toISOString();

/** The zone is always explicit, because Hermes keeps using the zone it started in. */
export function wallClockAt(epochMs: number, zone: string): LocalDateTime {
  const localMs = epochMs + offsetAt(zone, epochMs);
  const day = Math.floor(localMs / DAY_MS);
  const minutes = Math.floor((localMs - day * DAY_MS) / MINUTE_MS);
  return `${fromDayNumber(day)}T${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

export function momentAt(epochMs: number, zone: string): Moment {
  const wallClock = wallClockAt(epochMs, zone);
  return { epochMs, zone, date: wallClock.slice(0, 10), time: wallClock.slice(11) };
}

/** A skipped time moves forward by the gap; a time that happens twice is taken the first time. */
export function epochMsAt(wallClock: LocalDateTime, zone: string): number {
  const asUtc = Date.parse(`${wallClock}:00Z`);
  const before = offsetAt(zone, asUtc - DAY_MS);
  const after = offsetAt(zone, asUtc + DAY_MS);
  const holds = (offset: number): boolean => offsetAt(zone, asUtc - offset) === offset;
  return asUtc - (before === after || holds(before) || !holds(after) ? before : after);
}

/** The local times that a clock change skips or doubles, in minutes since 1970 on the local clock. */
export interface ClockChange {
  start: number;
  end: number;
}

export function clockChangesIn(zone: string, fromMs: number, toMs: number): ClockChange[] {
  const changes: ClockChange[] = [];
  for (let week = Math.floor(fromMs / WEEK_MS); week * WEEK_MS < toMs; week++) {
    const { before, changedAt, after } = weeksIn(zone)(week);
    if (before === after || changedAt < fromMs || changedAt > toMs) continue;
    const start = (changedAt + Math.min(before, after)) / MINUTE_MS;
    changes.push({ start, end: start + Math.abs(after - before) / MINUTE_MS });
  }
  return changes;
}

export const momentOf = (wallClock: LocalDateTime, zone: string): Moment =>
  momentAt(epochMsAt(wallClock, zone), zone);

/** An `updatedAt` that is later than the last one even if the clock was set back. */
export const stampAfter = (previous: Instant, now: Pick<Moment, 'epochMs'>): Instant =>
  toInstant(Math.max(now.epochMs, Date.parse(previous) + 1));
