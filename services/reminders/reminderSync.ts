import { readDeviceState, writeDeviceState } from '@/data/preferences';
import type { ReminderPermission } from '@/domain/ports/reminderScheduler';
import type { Changes } from '@/services/changes';
import type { Failures } from '@/services/failures';
import type { SyncOptions } from './survey';
import { syncAlarms } from './syncAlarms';
import type { SyncPorts } from './syncAlarms';

export interface ReminderHealth {
  permission: ReminderPermission;
  /** Without that, Android rings up to an hour late. */
  allowsExact: boolean;
  /** Why the last sync could not arm or withdraw everything, unless the user's refusal is why. */
  failure: string | null;
}

/** None of these reject: a failure shows in `health` and is tried again. */
export interface ReminderSync {
  /** Resolves once the phone matches everything committed before the call. */
  sync(): Promise<void>;
  cameToFront(): Promise<void>;
  leftFront(): void;
  /** Shows the system's question, unless the user has already answered it. */
  askPermissionOnce(): Promise<void>;
  health(): ReminderHealth;
}

/** Runs one sync at a time. Calls that arrive during one share a single sync after it. */
export function createReminderSync(
  ports: SyncPorts & { changes: Changes; failures: Failures },
): ReminderSync {
  const { db, scheduler, changes, failures } = ports;
  let permission: ReminderPermission = 'undetermined';
  let allowsExact = true;
  let hasAsked = false;
  let failure: string | null = null;
  let owesArmAll = true;
  let isInFront = false;
  let owesAwayList = false;
  let running: Promise<void> = Promise.resolve();
  let waiting: Promise<void> | null = null;

  const isDenied = (): boolean =>
    permission === 'denied' || (permission === 'undetermined' && hasAsked);

  /** The alarms are synced whether or not the permission could be read. */
  const keepLastKnown = (error: unknown): void =>
    void failures.report("Couldn't check the permission to notify", error);

  async function run(): Promise<void> {
    waiting = null;
    const presence = isInFront ? 'present' : 'away';
    const options: SyncOptions = {
      armAll: owesArmAll,
      user: owesAwayList ? 'returning' : presence,
    };
    owesArmAll = owesAwayList = false;
    const result = await syncAlarms(ports, options).catch((error: unknown) => {
      owesAwayList ||= options.user === 'returning';
      return { errors: [error], allowsExact, owesArmAll: options.armAll };
    });
    const { errors } = result;
    allowsExact = result.allowsExact;
    owesArmAll ||= result.owesArmAll;
    // iOS refuses every alarm once the user has said no, which is not a fault.
    const hasFailed = errors.length > 0 && !isDenied();
    failure = hasFailed ? failures.report("Some reminders couldn't be set", errors[0]) : null;
    changes.announce('reminders');
  }

  const sync = (): Promise<void> => (waiting ??= running = running.then(run));

  function notePermission(latest: ReminderPermission): void {
    // iOS may have dropped what it was handed without permission.
    owesArmAll ||= latest !== permission && latest !== 'denied';
    permission = latest;
  }

  async function readPermission(): Promise<void> {
    notePermission(await scheduler.permission());
    if (permission !== 'undetermined') return;
    const { hasAskedToNotify } = await readDeviceState(db);
    hasAsked ||= hasAskedToNotify;
  }

  async function askPermission(): Promise<void> {
    notePermission(await scheduler.requestPermission());
    hasAsked = true;
    await writeDeviceState(db, { hasAskedToNotify: true });
  }

  function health(): ReminderHealth {
    if (isDenied()) return { permission: 'denied', allowsExact, failure: null };
    return { permission, allowsExact, failure };
  }

  return {
    sync,
    async cameToFront() {
      isInFront = owesAwayList = true;
      await readPermission().catch(keepLastKnown);
      await sync();
    },
    leftFront() {
      isInFront = false;
    },
    async askPermissionOnce() {
      if (health().permission !== 'undetermined') return;
      await askPermission().catch(keepLastKnown);
      await sync();
    },
    health,
  };
}
