// The one place that decides whether a reminder has rung.
import type { Abilities, Deliveries, Delivery } from '@/domain/ports/reminderScheduler';
import { dueAt } from '@/domain/series/slot';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/localDate';
import { epochMsAt } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import { hasRung } from './alarm';
import type { AlarmRecord } from './alarm';
import { cadenceIn, firstRingFrom, periodsOn, ringClock, ringId } from './cadence';
import { ringDeliveredAt } from './deliveredRing';
import { requestOf } from './taskReminders';

/** No two zones' clocks are further apart than this. */
const WIDEST_ZONE_GAP_MS = 26 * HOUR_MS;
/** By then no zone can put a ring's occurrence ahead again. */
export const REMEMBERED_MS = 3 * DAY_MS;
/** A clock that goes back by more was wrong, and what it rang early has yet to ring. */
const CLOCK_ADJUSTMENT_MS = 3 * HOUR_MS;
/** A sync that was killed or refused is tried again within this. */
const RETRY_MS = 2 * MINUTE_MS;
const LONGEST_DELAY_MS: Record<Delivery, number> = {
  alarmClock: MINUTE_MS,
  exact: 30 * MINUTE_MS,
  inexact: 75 * MINUTE_MS,
};

/** `present` is in front since the last sync, so that nothing was swiped away unnoticed. */
export type Presence = 'away' | 'returning' | 'present';

/** What is known of the phone. */
export interface Evidence {
  now: Moment;
  abilities: Abilities;
  /** Null if it was not asked. */
  pendingIds: string[] | null;
  onShow: Deliveries;
  answered: Deliveries;
  user: Presence;
}

export const isFromAnotherZone = (record: AlarmRecord, now: Moment): boolean =>
  record.zone !== now.zone && !hasRung(record);

export const isByFastClock = (epochMs: number, now: Moment): boolean =>
  epochMs > now.epochMs + CLOCK_ADJUSTMENT_MS;

const isFarAhead = (record: AlarmRecord, now: Moment): boolean =>
  record.fireAt > now.epochMs + WIDEST_ZONE_GAP_MS;

const rangByFastClock = ({ fireAt, noticedAt }: AlarmRecord, now: Moment): boolean =>
  fireAt > now.epochMs && isByFastClock(noticedAt ?? fireAt, now);

/** The rings of a standing alarm share an id, and are told apart by when they came. */
export function isAmong(deliveries: Deliveries, record: AlarmRecord, now: Moment): boolean {
  const deliveredAt = deliveries.get(record.phoneId);
  if (deliveredAt === undefined || isByFastClock(deliveredAt, now)) return false;
  if (hasRung(record) && record.fireAt === deliveredAt) return true;
  const cadence = cadenceIn(record.id);
  const zones = { armedIn: record.zone, here: now.zone };
  return !cadence || ringDeliveredAt(cadence, deliveredAt, zones).slot === cadence.slot;
}

const wasDelivered = (record: AlarmRecord, { onShow, answered, now }: Evidence): boolean =>
  isAmong(onShow, record, now) || (!!record.period && isAmong(answered, record, now));

/** Kept for a ring that follows the clock, so that its notification is known in any later zone. */
function shownAt(record: AlarmRecord, { onShow, now, abilities }: Evidence): number | undefined {
  const isShown = record.period && abilities.followsClock && isAmong(onShow, record, now);
  return isShown ? onShow.get(record.phoneId) : undefined;
}

/** A phone that is in use is out of Doze, and holds back no exact alarm. */
export const latestDelivery = ({ fireAt, delivery }: AlarmRecord, { user }: Evidence): number =>
  fireAt + LONGEST_DELAY_MS[delivery === 'exact' && user !== 'away' ? 'alarmClock' : delivery];

/** It is due, and the phone may be holding it back. */
export const mayBeOnItsWay = (record: AlarmRecord, evidence: Evidence): boolean =>
  record.state === 'rung' &&
  evidence.now.epochMs < latestDelivery(record, evidence) &&
  !wasDelivered(record, evidence);

/** A standing alarm's next ring, passing over those too old to need a record. */
function ringAfter(record: AlarmRecord, now: Moment): AlarmRecord | null {
  const cadence = cadenceIn(record.id);
  if (!cadence) return null;
  const oldest = periodsOn(firstRingFrom(cadence, (now.epochMs - REMEMBERED_MS) / MINUTE_MS), -1);
  const next = oldest.slot > cadence.slot ? oldest : periodsOn(cadence, 1);
  const wallClock = ringClock(next);
  const request = requestOf(dueAt(next.slot), next.offsetMin);
  return {
    ...record,
    id: ringId(next),
    request,
    wallClock,
    fireAt: epochMsAt(wallClock, record.zone),
  };
}

/**
 * After travel or a clock set back the time alone cannot tell: iOS moves an alarm with the local time
 * and Android does not. What the phone shows and what it still holds then decide.
 */
function judgeOf(records: AlarmRecord[], evidence: Evidence): (record: AlarmRecord) => boolean {
  const { now, pendingIds, abilities, user } = evidence;
  const pending = new Set(pendingIds);
  const isGone = ({ phoneId, state }: AlarmRecord): boolean =>
    pendingIds !== null && state === 'armed' && !pending.has(phoneId);
  // A phone that lost its alarms has not rung them, and a second ring is better than none.
  const isListWhole =
    pending.size > 0 && !records.some((record) => isGone(record) && isFarAhead(record, now));

  return (record) => {
    const isDue = record.fireAt <= now.epochMs;
    const isDueHere =
      record.zone !== now.zone && record.wallClock
        ? epochMsAt(record.wallClock, now.zone) <= now.epochMs
        : isDue;
    if ((record.period || isDue) && wasDelivered(record, evidence)) return true;
    if (record.state === 'arming' && record.fireAt > now.epochMs - RETRY_MS) return false;
    if (record.period)
      return abilities.followsClock ? isDueHere && (isDue || user !== 'present') : isDue;
    if (pending.has(record.phoneId)) return isDue && isDueHere;
    return isDue || (isGone(record) && (isDueHere || isListWhole));
  };
}

/**
 * Marks the alarms that have rung by now, and returns the others as they are. A standing alarm that
 * has rung gains a record of its next ring.
 */
export function settle(records: AlarmRecord[], evidence: Evidence): AlarmRecord[] {
  const { now } = evidence;
  const hasComeDue = judgeOf(records, evidence);
  const settled = new Map(records.map((record) => [record.id, record]));
  for (const record of records) {
    if (hasRung(record) && rangByFastClock(record, now))
      settled.set(record.id, { ...record, state: 'arming' });
    let ring = hasRung(record) ? null : record;
    while (ring && hasComeDue(ring)) {
      const fireAt = Math.min(shownAt(ring, evidence) ?? ring.fireAt, now.epochMs);
      settled.set(ring.id, { ...ring, state: 'rung', fireAt, noticedAt: now.epochMs });
      ring = ringAfter(ring, now);
      if (ring && !settled.has(ring.id)) settled.set(ring.id, ring);
    }
  }
  return [...settled.values()];
}
