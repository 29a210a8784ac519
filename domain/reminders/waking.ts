import { DAY_MS, MINUTE_MS } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import type { Alarm } from './alarm';
import type { Plan } from './plan';

/** Well within the month for which a standing alarm is known to be clear of clock changes. */
const LONGEST_SLEEP_MS = 14 * DAY_MS;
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

/** Half-way through the rings that come before `end`, which leaves time for a wake that is late. */
function halfWayTo(end: number, { alarms }: Plan): number {
  if (end === Infinity) return end;
  const before = alarms.filter(({ fireAt }) => fireAt < end);
  const middle = before[Math.floor(before.length / 2)]?.fireAt;
  if (middle === undefined) return end + MINUTE_MS / 2;
  const time = Math.min(middle + AFTER_A_RING_MS, (middle + end) / 2);
  const wouldBeHeld = ({ fireAt, delivery }: Alarm): boolean =>
    delivery === 'exact' && fireAt > time && fireAt < time + DOZE_SPACING_MS;
  return before.find(wouldBeHeld)?.fireAt ?? time;
}

/** When the app has to run again if the user does nothing, or null if it need not. */
export function nextWake({ plan, room, unfinished, now }: WakeInput): number | null {
  if (plan.alarms.length + unfinished.length === 0) return null;
  const fullAt = plan.alarms[Math.max(room, 0)]?.fireAt ?? Infinity;
  const topUpAt = halfWayTo(Math.min(plan.runsOutAt, fullAt), plan);
  const wakeAt = Math.min(topUpAt, now.epochMs + LONGEST_SLEEP_MS, ...unfinished);
  return Math.round(Math.max(wakeAt, now.epochMs + MINUTE_MS / 2));
}
