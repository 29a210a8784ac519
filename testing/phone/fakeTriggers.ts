// When a repeating trigger next fires: NotificationTriggers.kt on Java's calendar, and
// TriggerRecords.swift on Foundation's.
import { DAY, HOUR, instantOf, MINUTE, wallOf } from './zoneRules';

export type RepeatingTrigger = { hour: number; minute: number } & (
  { type: 'daily' } | { type: 'weekly'; weekday: number } | { type: 'monthly'; day: number }
);

function matches(trigger: RepeatingTrigger, date: Date) {
  if (trigger.type === 'weekly') return date.getUTCDay() + 1 === trigger.weekday;
  return trigger.type === 'daily' || date.getUTCDate() === trigger.day;
}

/** The local times that it names, from today's on. */
function* wallsOf(trigger: RepeatingTrigger, epochMs: number, zone: string) {
  for (let day = Math.floor(wallOf(epochMs, zone) / DAY) * DAY; ; day += DAY)
    if (matches(trigger, new Date(day))) yield day + trigger.hour * HOUR + trigger.minute * MINUTE;
}

const offsetAt = (epochMs: number, zone: string) => wallOf(epochMs, zone) - epochMs;

/** `Calendar.set` takes a doubled time the second time, and moves a skipped one forward. */
function javaSet(wall: number, zone: string) {
  const second = wall - offsetAt(wall + DAY, zone);
  return wallOf(second, zone) === wall ? second : instantOf(wall, zone);
}

/** `Calendar.add` of days corrects for a new offset once, which puts a skipped time early. */
function javaAddDays(epochMs: number, days: number, zone: string) {
  const later = epochMs + days * DAY;
  const corrected = later + offsetAt(epochMs, zone) - offsetAt(later, zone);
  const dayOf = (instant: number) => Math.floor(wallOf(instant, zone) / DAY);
  return dayOf(corrected) === dayOf(epochMs) + days ? corrected : later;
}

/** An instant, which stays as it is in a new zone. Some time passes before the library reads the clock. */
export function nextOnAndroid(trigger: RepeatingTrigger, epochMs: number, zone: string) {
  const [wall, wallAfter] = wallsOf(trigger, epochMs, zone);
  const first = javaSet(wall!, zone);
  if (first > epochMs) return first;
  if (trigger.type === 'monthly') return javaSet(wallAfter!, zone);
  return javaAddDays(first, (wallAfter! - wall!) / DAY, zone);
}

/** A local time, written as if it were UTC. */
export function nextOnIos(trigger: RepeatingTrigger, epochMs: number, zone: string) {
  for (const wall of wallsOf(trigger, epochMs, zone))
    if (instantOf(wall, zone) > epochMs) return wall;
  throw new Error('The days ran out');
}
