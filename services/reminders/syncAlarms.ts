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

export type SyncPorts = Pick<Ports, 'db' | 'clock' | 'scheduler' | 'nextTurn'>;

export interface SyncResult {
  /** Those of the calls that the phone refused. */
  errors: unknown[];
  allowsExact: boolean;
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
  await succeeds(scheduler.wakeAt(now.epochMs + MINUTE_MS));
  const retryAt = now.epochMs + HOUR_MS;
  let wakeAt: number | null = retryAt;
  try {
    const found = await survey(ports, options, now);
    const plan = await stepThrough(planAlarms(found), progress);
    const steps = syncSteps({ ...found, plan });
    const handover = { db, clock, scheduler, steps, now, succeeds };
    await clearAndRecord(handover, found.newlySettled);
    await armWhatDiffers(handover);

    await succeeds(scheduler.prepare(found.settings.snoozeMinutes));
    await notePresence(db, options.user, found, progress);
    if (options.armAll) await armTheRestAgain(handover);
    wakeAt = errors.length > 0 ? Math.min(steps.wakeAt ?? retryAt, retryAt) : steps.wakeAt;
    return { errors, allowsExact: found.allowsExact };
  } finally {
    await succeeds(scheduler.wakeAt(wakeAt));
  }
}
