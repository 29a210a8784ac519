import { nameIn } from '@/domain/series/slot';
import { DAY_MS } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import type { Alarm, AlarmRecord } from './alarm';
import { hasRung } from './rung';
import type { RingLog } from './rung';

/** Leaves room for those that ring before the next sync: at 50, Android shows nothing new. */
const MOST_ON_SHOW = 24;

export interface SyncSteps {
  /** To take off the phone. One that has rung is dismissed too. */
  withdraw: AlarmRecord[];
  /** Ids whose records are no longer needed. */
  forget: string[];
  arm: Alarm[];
  /** Those of `arm` that the phone was holding already, and so may ring meanwhile. */
  heldIds: Set<string>;
}

interface SyncInput {
  plan: Alarm[];
  records: AlarmRecord[];
  log: RingLog;
  now: Moment;
  /** Trust nothing that is recorded as armed: a force-stop drops Android's alarms silently. */
  armAll: boolean;
}

const isArmedAs = (record: AlarmRecord | undefined, alarm: Alarm, now: Moment): boolean =>
  record?.state === 'armed' &&
  record.zone === now.zone &&
  record.request === alarm.request &&
  record.fireAt === alarm.fireAt &&
  record.wallClock === alarm.wallClock &&
  record.style === alarm.style &&
  record.title === alarm.title &&
  record.body === alarm.body;

/** By then no zone can put the record's occurrence ahead again. */
const isForgettable = (record: AlarmRecord, now: Moment): boolean =>
  record.fireAt < now.epochMs - 3 * DAY_MS;

/** Old rings of a series that has rung again since, which would pile up while it is unticked. */
function superseded(records: AlarmRecord[], now: Moment): Set<AlarmRecord> {
  const rung = records.filter(({ state }) => state === 'rung').sort((a, b) => a.fireAt - b.fireAt);
  const latest = new Set(new Map(rung.map((ring) => [nameIn(ring.id)?.seriesId, ring])).values());
  const recent = new Set(rung.slice(-MOST_ON_SHOW).filter((ring) => !isForgettable(ring, now)));
  return new Set(rung.filter((ring) => !latest.has(ring) && !recent.has(ring)));
}

/** The least that has to be done to turn what is recorded into the plan. */
export function syncSteps({ plan, records, log, now, armAll }: SyncInput): SyncSteps {
  const planned = new Map(plan.map((alarm) => [alarm.id, alarm]));
  const recorded = new Map(records.map((record) => [record.id, record]));
  const stale = superseded(records, now);
  const withdraw: AlarmRecord[] = [];
  const forget: string[] = [];

  for (const record of records) {
    if (!hasRung(record)) {
      if (planned.get(record.id)?.request === record.request) continue;
      withdraw.push(record);
      forget.push(record.id);
    } else if (record.state === 'cleared') {
      if (isForgettable(record, now)) forget.push(record.id);
    } else if (stale.has(record) || !log.isWanted(record)) {
      withdraw.push(record);
    }
  }

  const arm = plan.filter((alarm) => armAll || !isArmedAs(recorded.get(alarm.id), alarm, now));
  const held = arm.filter(({ id, request }) => {
    const record = recorded.get(id);
    return record?.state === 'armed' && record.request === request;
  });
  return { withdraw, forget, arm, heldIds: new Set(held.map(({ id }) => id)) };
}
