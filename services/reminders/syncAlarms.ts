import { readAlarms } from '@/data/alarms';
import { readSettings } from '@/data/preferences';
import { readRemindedSeries } from '@/data/remindedSeries';
import type { AlarmRecord } from '@/domain/reminders/alarm';
import { planAlarms } from '@/domain/reminders/plan';
import type { PlanInput } from '@/domain/reminders/plan';
import { isFromAnotherZone, ringLogOf, settle } from '@/domain/reminders/rung';
import { syncSteps } from '@/domain/reminders/syncSteps';
import { nameIn } from '@/domain/series/slot';
import { stepThrough } from '@/domain/steps';
import type { Moment } from '@/domain/time/moment';
import type { Ports } from '@/services/core';
import { paced } from '@/services/progress';
import { armAlarms, recordIntent, withdrawAlarms } from './handover';
import { notePresence } from './presence';
import type { Presence } from './presence';

export type SyncPorts = Pick<Ports, 'db' | 'clock' | 'scheduler' | 'nextTurn'>;

export interface SyncOptions {
  armAll: boolean;
  user: Presence;
}

interface Survey extends PlanInput {
  records: AlarmRecord[];
  /** Those of `records` that differ from what is stored. */
  newlySettled: AlarmRecord[];
}

/** Finds out what is asked for, what is armed and what has rung. */
async function survey(
  { db, scheduler }: SyncPorts,
  { armAll, user }: SyncOptions,
  now: Moment,
): Promise<Survey> {
  const { limit } = scheduler;
  const { defaultAlert } = await readSettings(db);
  const stored = await readAlarms(db);
  const names = stored.flatMap(({ id }) => nameIn(id) ?? []).filter(({ slot }) => slot < now.date);
  const timelines = await db.read((sql) =>
    readRemindedSeries(sql, { today: now.date, count: limit, names }),
  );
  const asksPhone =
    armAll || user === 'returning' || stored.some((record) => isFromAnotherZone(record, now));
  const records = settle(stored, now, asksPhone ? await scheduler.pendingIds() : null);
  const newlySettled = records.filter((record, index) => record !== stored[index]);
  const log = ringLogOf(records, timelines, now);
  return { timelines, log, now, limit, defaultAlert, records, newlySettled };
}

/** Makes the phone match the plan, and gives the errors of the calls that it refused. */
export async function syncAlarms(ports: SyncPorts, options: SyncOptions): Promise<unknown[]> {
  // Taken first: the app may be suspended at any `await`, and `user` is only true of this moment.
  const now = ports.clock.now();
  const progress = paced(ports);
  const found = await survey(ports, options, now);
  const plan = await stepThrough(planAlarms(found), progress);
  const steps = syncSteps({ ...found, plan, armAll: options.armAll });

  const stuck = await withdrawAlarms(ports, steps.withdraw);
  await ports.db.transaction(async (tx) => {
    await recordIntent(tx, { ...found, steps, stuck });
    await notePresence(tx, options.user, found, progress);
  });
  const refused = await armAlarms(ports, steps, now);
  return [...stuck.values(), ...refused.values()];
}
