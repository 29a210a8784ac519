import type { Moment } from '@/domain/time/moment';
import type { Alarm, AlarmRecord, RemindedTask } from './alarm';
import { hasRung, isForgettable, indexBySeries, isStillWanted } from './records';

export interface SyncSteps {
  /** To take off the phone. One that has rung is dismissed too. */
  withdraw: AlarmRecord[];
  /** Ids whose records are no longer needed. */
  forget: string[];
  arm: Alarm[];
}

interface SyncInput {
  plan: Alarm[];
  records: AlarmRecord[];
  tasks: RemindedTask[];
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

/** The least that has to be done to turn what is recorded into the plan. */
export function syncSteps({ plan, records, tasks, now, armAll }: SyncInput): SyncSteps {
  const planned = new Map(plan.map((alarm) => [alarm.id, alarm]));
  const recorded = new Map(records.map((record) => [record.id, record]));
  const tasksBySeries = indexBySeries(tasks);
  const withdraw: AlarmRecord[] = [];
  const forget: string[] = [];

  for (const record of records) {
    if (!hasRung(record)) {
      if (planned.get(record.id)?.request === record.request) continue;
      withdraw.push(record);
      forget.push(record.id);
    } else if (record.state === 'cleared') {
      if (isForgettable(record, now)) forget.push(record.id);
    } else if (!isStillWanted(record, tasksBySeries)) {
      withdraw.push(record);
    }
  }

  const arm = plan.filter((alarm) => armAll || !isArmedAs(recorded.get(alarm.id), alarm, now));
  return { withdraw, forget, arm };
}
