import { readDeviceState, writeDeviceState } from '@/data/preferences';
import type { ReminderPermission } from '@/domain/ports/reminderScheduler';
import type { Changes } from '@/services/changes';
import { syncAlarms } from './syncAlarms';
import type { SyncOptions, SyncPorts } from './syncAlarms';

export interface ReminderHealth {
  permission: ReminderPermission;
  /** The last sync could not arm or withdraw everything, and a refusal by the user is not why. */
  hasFailed: boolean;
}

/** None of these reject: a failure shows in `health` and is tried again. */
export interface ReminderSync {
  /** Resolves once the phone matches everything committed before the call. */
  sync(): Promise<void>;
  /** The app came to the front. */
  opened(): Promise<void>;
  /** The app left the front. */
  closed(): void;
  /** Shows the system's question, unless the user has already answered it. */
  askPermissionOnce(): Promise<void>;
  health(): ReminderHealth;
}

/** The alarms are synced whether or not the permission could be read. */
const keepLastKnown = (): void => undefined;

/** Runs one sync at a time. Calls that arrive during one share a single sync after it. */
export function createReminderSync(ports: SyncPorts & { changes: Changes }): ReminderSync {
  const { db, scheduler, changes } = ports;
  let permission: ReminderPermission = 'undetermined';
  let hasAsked = false;
  let hasFailed = false;
  let owesArmAll = true;
  let isInFront = false;
  let owesMissedList = false;
  let running: Promise<void> = Promise.resolve();
  let waiting: Promise<void> | null = null;

  async function run(): Promise<void> {
    waiting = null;
    const presence = isInFront ? 'present' : 'away';
    const options: SyncOptions = {
      armAll: owesArmAll,
      user: owesMissedList ? 'returning' : presence,
    };
    owesArmAll = owesMissedList = false;
    try {
      hasFailed = !(await syncAlarms(ports, options));
    } catch {
      hasFailed = true;
      owesArmAll ||= options.armAll;
      owesMissedList ||= options.user === 'returning';
    }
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
    const isDenied = permission === 'denied' || (permission === 'undetermined' && hasAsked);
    return isDenied ? { permission: 'denied', hasFailed: false } : { permission, hasFailed };
  }

  return {
    sync,
    async opened() {
      isInFront = owesMissedList = true;
      await readPermission().catch(keepLastKnown);
      await sync();
    },
    closed() {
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
