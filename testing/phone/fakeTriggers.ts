// When a repeating trigger next fires: NotificationTriggers.kt on Java's calendar, and
// TriggerRecords.swift on Foundation's.
import { DAY, HOUR, instantOf, localDay, MINUTE, wallOf } from './zoneRules';

export type RepeatingTrigger = { hour: number; minute: number } & (
  { type: 'daily' } | { type: 'weekly'; weekday: number } | { type: 'monthly'; day: number }
);

function matches(trigger: RepeatingTrigger, date: Date) {
  if (trigger.type === 'weekly') return date.getUTCDay() + 1 === trigger.weekday;
  return trigger.type === 'daily' || date.getUTCDate() === trigger.day;
}

const timeOf = ({ hour, minute }: RepeatingTrigger) => hour * HOUR + minute * MINUTE;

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
  return localDay(corrected, zone) === localDay(epochMs, zone) + days ? corrected : later;
}

/** The day that `Calendar.set` lands on: today, or in this week or month. The week starts on Sunday. */
function dayInThisPeriod(trigger: RepeatingTrigger, today: Date) {
  if (trigger.type === 'daily') return today.getTime();
  const days =
    trigger.type === 'weekly'
      ? trigger.weekday - 1 - today.getUTCDay()
      : trigger.day - today.getUTCDate();
  return today.getTime() + days * DAY;
}

/** An instant, which stays as it is in a new zone. Some time passes before the library reads the clock. */
export function nextOnAndroid(trigger: RepeatingTrigger, epochMs: number, zone: string) {
  const day = dayInThisPeriod(trigger, new Date(localDay(epochMs, zone) * DAY));
  const first = javaSet(day + timeOf(trigger), zone);
  if (first > epochMs) return first;
  if (trigger.type !== 'monthly') return javaAddDays(first, trigger.type === 'daily' ? 1 : 7, zone);
  const fields = new Date(wallOf(first, zone));
  return javaSet(fields.setUTCMonth(fields.getUTCMonth() + 1), zone);
}

/** A local time, written as if it were UTC. */
export function nextOnIos(trigger: RepeatingTrigger, epochMs: number, zone: string) {
  for (let day = localDay(epochMs, zone) * DAY; ; day += DAY) {
    const wall = day + timeOf(trigger);
    if (matches(trigger, new Date(day)) && instantOf(wall, zone) > epochMs) return wall;
  }
}
