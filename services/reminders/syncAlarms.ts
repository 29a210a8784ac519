import { deleteAlarms, putAlarms, readAlarms, readRemindedTasks } from '@/data/alarms';
import { readDeviceState, readSettings, writeDeviceState } from '@/data/preferences';
import { putMissed } from '@/data/reminderHistory';
import type { Clock } from '@/domain/ports/clock';
import type { Database } from '@/domain/ports/database';
import type { ReminderScheduler } from '@/domain/ports/reminderScheduler';
import type { Alarm, AlarmRecord } from '@/domain/reminders/alarm';
import { remindersSince } from '@/domain/reminders/missed';
import { planAlarms } from '@/domain/reminders/plan';
import { hasRung, isFromAnotherZone, settle } from '@/domain/reminders/records';
import { syncSteps } from '@/domain/reminders/syncSteps';

export interface SyncPorts {
  db: Database;
  clock: Clock;
  scheduler: ReminderScheduler;
}

export interface SyncOptions {
  armAll: boolean;
  /** `returning` lists what came due since the user was last `present`. */
  user: 'away' | 'returning' | 'present';
}

/** Android deletes, and iOS refuses, an alarm whose time passes before it is handed over. */
const HANDOVER_MS = 2000;

async function succeeds(call: Promise<unknown>): Promise<boolean> {
  const [outcome] = await Promise.allSettled([call]);
  return outcome.status === 'fulfilled';
}

async function withdraw(scheduler: ReminderScheduler, record: AlarmRecord): Promise<void> {
  await scheduler.cancel(record.id);
  if (hasRung(record)) await scheduler.dismiss(record.id);
}

async function arm(
  { scheduler, clock }: SyncPorts,
  alarm: Alarm,
  previous?: AlarmRecord,
): Promise<void> {
  const { id, fireAt, style, title, body, wallClock } = alarm;
  const soonest = clock.now().epochMs + HANDOVER_MS;
  if (fireAt >= soonest) return scheduler.schedule(id, fireAt, style, { title, body, wallClock });
  // Too close to call: one that the phone already holds must not be replaced or rung twice.
  if (previous?.state === 'armed' && previous.fireAt === fireAt) return;
  return scheduler.schedule(id, soonest, style, { title, body, wallClock: null });
}

/**
 * Makes the phone match the plan, and says whether all of it worked. Alarms are withdrawn before
 * their records go and recorded before they are armed, so a kill at any point leaves no alarm
 * that the next sync does not know about.
 */
export async function syncAlarms(
  ports: SyncPorts,
  { armAll, user }: SyncOptions,
): Promise<boolean> {
  const { db, clock, scheduler } = ports;
  const { defaultAlert } = await readSettings(db);
  const stored = await readAlarms(db);
  const tasks = await readRemindedTasks(db);
  const now = clock.now();
  const hasTravelled = stored.some((record) => isFromAnotherZone(record, now));
  const pendingIds = new Set(hasTravelled ? await scheduler.pendingIds() : []);
  const records = stored.map((record) => settle(record, now, pendingIds));
  const plan = planAlarms({ tasks, records, now, limit: scheduler.limit, defaultAlert });
  const steps = syncSteps({ plan, records, tasks, now, armAll });

  const stuck = new Set<string>();
  for (const record of steps.withdraw) {
    if (!(await succeeds(withdraw(scheduler, record)))) stuck.add(record.id);
  }

  const recordOf = (alarm: Alarm, state: AlarmRecord['state']): AlarmRecord => ({
    ...alarm,
    state,
    zone: now.zone,
  });
  const cleared = steps.withdraw.filter((record) => hasRung(record) && !stuck.has(record.id));
  await db.transaction(async (tx) => {
    await putAlarms(
      tx,
      records.filter((record, index) => record !== stored[index]),
    );
    await putAlarms(
      tx,
      cleared.map((record) => recordOf(record, 'cleared')),
    );
    await deleteAlarms(
      tx,
      steps.forget.filter((id) => !stuck.has(id)),
    );
    await putAlarms(
      tx,
      steps.arm.map((alarm) => recordOf(alarm, 'arming')),
    );
    if (user === 'returning') {
      const { lastOpen } = await readDeviceState(tx);
      if (lastOpen) await putMissed(tx, remindersSince(lastOpen, now, tasks, records));
    }
    if (user !== 'away')
      await writeDeviceState(tx, { lastOpen: { epochMs: now.epochMs, zone: now.zone } });
  });

  const previous = new Map(records.map((record) => [record.id, record]));
  const armed: AlarmRecord[] = [];
  for (const alarm of steps.arm) {
    if (await succeeds(arm(ports, alarm, previous.get(alarm.id))))
      armed.push(recordOf(alarm, 'armed'));
  }
  await putAlarms(db, armed);
  return stuck.size === 0 && armed.length === steps.arm.length;
}
