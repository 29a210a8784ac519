import { deleteAlarms, putAlarms, readAlarms, readRemindedTasks } from '@/data/alarms';
import { readDeviceState, readSettings, writeDeviceState } from '@/data/preferences';
import { putMissed } from '@/data/reminderHistory';
import type { ReminderScheduler } from '@/domain/ports/reminderScheduler';
import type { Alarm, AlarmRecord, AlarmState } from '@/domain/reminders/alarm';
import { remindersSince } from '@/domain/reminders/missed';
import { planAlarms } from '@/domain/reminders/plan';
import { hasRung } from '@/domain/reminders/records';
import { isFromAnotherZone, settle } from '@/domain/reminders/settle';
import { syncSteps } from '@/domain/reminders/syncSteps';
import { stepThrough } from '@/domain/steps';
import type { Ports } from '@/services/core';
import { paced } from '@/services/progress';

export type SyncPorts = Pick<Ports, 'db' | 'clock' | 'scheduler' | 'nextTurn'>;

export interface SyncOptions {
  armAll: boolean;
  /** `returning` lists what came due since the user was last `present`. */
  user: 'away' | 'returning' | 'present';
}

/** Android deletes, and iOS refuses, an alarm whose time passes before it is handed over. */
const HANDOVER_MS = 2000;

/** Calls the phone for each in turn, and returns those it refused, each with its error. */
async function refusedOf<Item>(
  items: Item[],
  call: (item: Item) => Promise<void>,
): Promise<Map<Item, unknown>> {
  const refused = new Map<Item, unknown>();
  for (const item of items) await call(item).catch((error) => refused.set(item, error));
  return refused;
}

async function withdraw(scheduler: ReminderScheduler, record: AlarmRecord): Promise<void> {
  await scheduler.cancel(record.id);
  if (hasRung(record)) await scheduler.dismiss(record.id);
}

async function arm({ scheduler, clock }: SyncPorts, alarm: Alarm, isHeld: boolean): Promise<void> {
  const { id, fireAt, style, title, body, wallClock } = alarm;
  const soonest = (): number => clock.now().epochMs + HANDOVER_MS;
  if (fireAt >= soonest()) return scheduler.schedule(id, fireAt, style, { title, body, wallClock });
  // It rang while this sync was under way.
  if (isHeld && !(await scheduler.pendingIds()).includes(id)) return;
  return scheduler.schedule(id, soonest(), style, { title, body, wallClock: null });
}

/**
 * Makes the phone match the plan, and gives the errors of the calls that it refused. The record is
 * written before each step on the phone, so a kill leaves no alarm that the next sync does not know.
 */
export async function syncAlarms(
  ports: SyncPorts,
  { armAll, user }: SyncOptions,
): Promise<unknown[]> {
  const { db, clock, scheduler } = ports;
  // Taken first: the app may be suspended at any `await`, and `user` is only true of this moment.
  const now = clock.now();
  const { defaultAlert } = await readSettings(db);
  const stored = await readAlarms(db);
  const tasks = await readRemindedTasks(db);
  const mayHaveRungEarly =
    armAll || user === 'returning' || stored.some((record) => isFromAnotherZone(record, now));
  const records = settle(stored, now, mayHaveRungEarly ? await scheduler.pendingIds() : null);
  const plan = await stepThrough(
    planAlarms({ tasks, records, now, limit: scheduler.limit, defaultAlert }),
    paced(ports),
  );
  const steps = syncSteps({ plan, records, tasks, now, armAll });
  const inState = (alarms: Alarm[], state: AlarmState): AlarmRecord[] =>
    alarms.map((alarm) => ({ ...alarm, state, zone: now.zone }));

  // Still marked as armed, one that was cancelled would be taken for one that rang.
  const cancelled = steps.withdraw.filter((record) => !hasRung(record));
  await putAlarms(
    db,
    cancelled.map((record) => ({ ...record, state: 'arming' })),
  );
  const stuck = await refusedOf(steps.withdraw, (record) => withdraw(scheduler, record));

  const stuckIds = new Set([...stuck.keys()].map(({ id }) => id));
  const cleared = steps.withdraw.filter((record) => hasRung(record) && !stuck.has(record));
  const heldAs = new Map(
    records.filter(({ state }) => state === 'armed').map(({ id, request }) => [id, request]),
  );
  const isHeld = ({ id, request }: Alarm): boolean => heldAs.get(id) === request;
  await db.transaction(async (tx) => {
    await putAlarms(
      tx,
      records.filter((record, index) => record !== stored[index]),
    );
    await putAlarms(tx, inState(cleared, 'cleared'));
    await deleteAlarms(
      tx,
      steps.forget.filter((id) => !stuckIds.has(id)),
    );
    await putAlarms(
      tx,
      inState(
        steps.arm.filter((alarm) => !isHeld(alarm)),
        'arming',
      ),
    );
    if (user === 'away') return;
    const { lastOpen } = await readDeviceState(tx);
    // A zone change can jump over reminders even with the app in front.
    if (lastOpen && (user === 'returning' || lastOpen.zone !== now.zone)) {
      await putMissed(tx, remindersSince(lastOpen, now, tasks, records));
    }
    await writeDeviceState(tx, { lastOpen: { epochMs: now.epochMs, zone: now.zone } });
  });

  const refused = await refusedOf(steps.arm, (alarm) => arm(ports, alarm, isHeld(alarm)));
  await putAlarms(db, [
    ...inState(
      steps.arm.filter((alarm) => !refused.has(alarm)),
      'armed',
    ),
    ...inState([...refused.keys()], 'arming'),
  ]);
  return [...stuck.values(), ...refused.values()];
}
