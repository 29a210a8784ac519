import { IANAZone, SystemZone } from 'luxon';
import { DAY_MS, MINUTE_MS } from './localDate';
import type { LocalDate, LocalDateTime, LocalTime } from './localDate';

/** An instant as stored: ISO 8601 in UTC with milliseconds, so instants sort as text. */
export type Instant = string;

/** An instant together with what the wall clock shows for it. */
export interface Moment {
  epochMs: number;
  zone: string;
  date: LocalDate;
  time: LocalTime;
}

const WEEK_MS = 7 * DAY_MS;
const weeklyOffsets = new Map<string, Map<number, number>>();

function lookUpOffset(zone: string, epochMs: number): number {
  const named = IANAZone.create(zone);
  // Hermes has been known to refuse names that the phone uses, such as Asia/Kolkata on iOS.
  return Math.round((named.isValid ? named : SystemZone.instance).offset(epochMs) * MINUTE_MS);
}

function offsetAtWeek(zone: string, week: number): number {
  let offsets = weeklyOffsets.get(zone);
  if (!offsets) weeklyOffsets.set(zone, (offsets = new Map()));
  let offset = offsets.get(week);
  if (offset === undefined) offsets.set(week, (offset = lookUpOffset(zone, week * WEEK_MS)));
  return offset;
}

/** Asking Intl is slow, so only a week that holds a clock change is asked about more closely. */
function offsetAt(zone: string, epochMs: number): number {
  const week = Math.floor(epochMs / WEEK_MS);
  const offset = offsetAtWeek(zone, week);
  return offset === offsetAtWeek(zone, week + 1) ? offset : lookUpOffset(zone, epochMs);
}

export const toInstant = (epochMs: number): Instant => new Date(epochMs).toISOString();

/** The zone is always explicit, because Hermes keeps using the zone it started in. */
export const wallClockAt = (epochMs: number, zone: string): LocalDateTime =>
  toInstant(epochMs + offsetAt(zone, epochMs)).slice(0, 16);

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

export const momentOf = (wallClock: LocalDateTime, zone: string): Moment =>
  momentAt(epochMsAt(wallClock, zone), zone);

/** An `updatedAt` that is later than the last one even if the clock was set back. */
export const stampAfter = (previous: Instant, now: Moment): Instant =>
  toInstant(Math.max(now.epochMs, Date.parse(previous) + 1));
