import { MINUTE_MS } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import type { Alarm } from './alarm';
import type { Plan } from './plan';

/** Leaves time for a wake that Doze holds back. */
export const WAKE_AHEAD_MS = 20 * MINUTE_MS;
/** A start with no screen can spoil one that a tap makes in the same seconds, so it keeps clear of a ring. */
const AFTER_A_RING_MS = 5 * MINUTE_MS;
/** In Doze a wake holds back an ordinary alarm for this long, unless the two are due together. */
const DOZE_SPACING_MS = 9 * MINUTE_MS;

interface WakeInput {
  plan: Plan;
  /** How many more notifications the phone can show. */
  room: number;
  /** When steps that were put off can be taken. */
  unfinished: number[];
  now: Moment;
}

/** Half-way through the rings that come before `end`, since they free the places. */
function inTimeFor(end: number, { alarms }: Plan, now: Moment): number {
  const before = alarms.filter(({ fireAt }) => fireAt < end);
  const middle = before[Math.floor(before.length / 2)]?.fireAt ?? Infinity;
  const isNear = end <= now.epochMs + 1.5 * WAKE_AHEAD_MS;
  const latest = isNear ? end + MINUTE_MS / 2 : end - WAKE_AHEAD_MS;
  const time = Math.min(middle + AFTER_A_RING_MS, Math.round((middle + end) / 2), latest);
  const wouldBeHeld = ({ fireAt, delivery }: Alarm): boolean =>
    delivery === 'exact' && fireAt > time && fireAt < time + DOZE_SPACING_MS;
  return before.find(wouldBeHeld)?.fireAt ?? time;
}

/** When the app has to run again if the user does nothing. Infinity if it need not. */
export function nextWake({ plan, room, unfinished, now }: WakeInput): number {
  const fullAt = plan.alarms[Math.max(room, 0)]?.fireAt ?? Infinity;
  const end = Math.min(plan.runsOutAt, fullAt);
  return Math.min(end === Infinity ? end : inTimeFor(end, plan, now), ...unfinished);
}
