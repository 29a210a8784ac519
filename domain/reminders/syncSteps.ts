import type { Moment } from '@/domain/time/moment';
import { hasRung, TEST_ALARM_ID } from './alarm';
import type { Alarm, AlarmRecord } from './alarm';
import { latestDelivery, mayBeOnItsWay } from './rung';
import { isForgettable, tidying } from './tidying';
import type { SyncInput } from './tidying';
import { nextWake } from './waking';

export interface SyncSteps {
  /** The phone's ids of the notifications to take away. */
  dismiss: string[];
  /** The phone's ids of alarms to cancel that are past their time, or have no record. */
  drop: string[];
  cleared: AlarmRecord[];
  /** Ids of cleared records that are no longer needed. */
  forget: string[];
  /** Waiting single alarms that must not ring, soonest first. */
  unwanted: AlarmRecord[];
  /** The other waiting ones that are not in the plan. The first is the one that is least missed. */
  replaced: AlarmRecord[];
  /** In the plan, and not known to be on the phone as planned. */
  arm: Alarm[];
  /** The rest of the plan. */
  unchanged: Alarm[];
  /** The phone's ids of all that it may be holding. */
  waitingIds: string[];
  /** Ids of the planned rings that the phone is holding already, and so may give meanwhile. */
  heldIds: Set<string>;
  /** The phone's ids of standing alarms to leave alone for now: a change would drop a late ring. */
  busyIds: Set<string>;
  wakeAt: number;
}

const isArmedAs = (record: AlarmRecord | undefined, alarm: Alarm, now: Moment): boolean =>
  record?.state === 'armed' &&
  record.zone === now.zone &&
  record.request === alarm.request &&
  record.fireAt === alarm.fireAt &&
  record.wallClock === alarm.wallClock &&
  record.delivery === alarm.delivery &&
  record.style === alarm.style &&
  record.title === alarm.title &&
  record.body === alarm.body &&
  record.isInCrowd === alarm.isInCrowd;

/** The least that has to be done to turn what is recorded into the plan. */
export function syncSteps(input: SyncInput): SyncSteps {
  const { plan, records, log, now, abilities, pendingIds } = input;
  const planned = new Set(plan.alarms.map(({ id }) => id));
  const recorded = new Map(records.map((record) => [record.id, record]));
  const { cleared, dismiss, unseen, room } = tidying(input);

  const isLateStanding = (ring: AlarmRecord): boolean =>
    abilities.canWake && !!ring.period && mayBeOnItsWay(ring, input);
  const recalled = unseen.filter(isLateStanding);
  const busy = records.filter((ring) => isLateStanding(ring) && log.isWanted(ring));
  // Arming a standing alarm again is the only way to stop a ring that is late.
  const isAsPlanned = (alarm: Alarm): boolean =>
    isArmedAs(recorded.get(alarm.id), alarm, now) &&
    !recalled.some(({ phoneId }) => phoneId === alarm.phoneId);
  const arm = new Set(plan.alarms.filter((alarm) => !isAsPlanned(alarm)));
  const held = plan.alarms.filter(({ id, request }) => {
    const record = recorded.get(id);
    return record?.state === 'armed' && record.request === request;
  });

  const waiting = records.filter((record) => !hasRung(record));
  const unplanned = waiting.filter(({ id }) => !planned.has(id));
  const singles = unplanned.filter(({ period }) => !period).sort((a, b) => a.fireAt - b.fireAt);
  // Left alone, a standing alarm whose record was lost would ring for ever.
  const known = new Set(records.map(({ phoneId }) => phoneId)).add(TEST_ALARM_ID);
  const strays = pendingIds?.filter((id) => !known.has(id)) ?? [];
  return {
    dismiss,
    drop: [...unseen.filter(({ period }) => !period).map(({ phoneId }) => phoneId), ...strays],
    cleared,
    forget: records
      .filter((record) => record.state === 'cleared' && isForgettable(record, now))
      .map(({ id }) => id),
    unwanted: singles.filter((record) => !log.isWanted(record)),
    replaced: [
      ...singles.filter(log.isWanted).reverse(),
      ...unplanned.filter(({ period }) => period),
    ],
    arm: [...arm],
    unchanged: plan.alarms.filter((alarm) => !arm.has(alarm)),
    waitingIds: waiting.map(({ phoneId }) => phoneId),
    heldIds: new Set(held.map(({ id }) => id)),
    busyIds: new Set(busy.map(({ phoneId }) => phoneId)),
    wakeAt: nextWake({
      plan,
      room,
      unfinished: busy.map((ring) => latestDelivery(ring, input)),
      now,
    }),
  };
}
