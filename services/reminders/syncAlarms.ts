import { planAlarms } from '@/domain/reminders/plan';
import { syncSteps } from '@/domain/reminders/syncSteps';
import { stepThrough } from '@/domain/steps';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/localDate';
import type { Ports } from '@/services/core';
import { paced } from '@/services/progress';
import { armTheRestAgain, armWhatDiffers, clearAndRecord } from './handover';
import { notePresence } from './presence';
import { survey } from './survey';
import type { SyncOptions } from './survey';
import { noteBackgroundFinish, noteBackgroundStart, wakeAt, wakeIn } from './wakes';

export type SyncPorts = Pick<Ports, 'db' | 'clock' | 'scheduler' | 'nextTurn'>;

export interface SyncResult {
  /** Those of the calls that the phone refused. */
  errors: unknown[];
  allowsExact: boolean;
  /** It was to arm everything again, and could not yet. */
  owesArmAll: boolean;
}

/** Makes the phone match the plan. */
export async function syncAlarms(ports: SyncPorts, options: SyncOptions): Promise<SyncResult> {
  const { db, clock, scheduler } = ports;
  // Taken first: the app may be suspended at any `await`, and `user` is only true of this moment.
  const now = clock.now();
  const progress = paced(ports);
  const errors: unknown[] = [];
  const succeeds = (call: Promise<void>): Promise<boolean> =>
    call.then(
      () => true,
      (error: unknown) => (errors.push(error), false),
    );

  // If the system ends the app in mid-sync, this starts it again to finish.
  await succeeds(wakeIn(ports, MINUTE_MS));
  const isBackgroundStart = options.armAll && options.user === 'away';
  let nextSyncAt = now.epochMs + HOUR_MS;
  try {
    if (isBackgroundStart) await noteBackgroundStart(ports);
    const found = await survey(ports, options, now, errors);
    const plan = await stepThrough(planAlarms(found), progress);
    const steps = syncSteps({ ...found, plan });
    const handover = { db, clock, scheduler, steps, now, succeeds };
    await clearAndRecord(handover, found.newlySettled);
    await armWhatDiffers(handover);

    await succeeds(scheduler.prepare(found.settings.snoozeMinutes));
    await succeeds(scheduler.wakeNightly(plan.alarms.length > 0));
    await notePresence(db, options.user, found, progress);
    const owesArmAll = options.armAll && !(await armTheRestAgain(handover));
    if (isBackgroundStart) await noteBackgroundFinish(ports);
    nextSyncAt = Math.min(steps.wakeAt, owesArmAll || errors.length > 0 ? nextSyncAt : Infinity);
    return { errors, allowsExact: found.allowsExact, owesArmAll };
  } finally {
    await succeeds(wakeAt(ports, nextSyncAt));
  }
}
