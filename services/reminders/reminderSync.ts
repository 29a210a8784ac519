import type { ReminderPermission } from '@/domain/ports/reminderScheduler';
import type { Changes } from '@/services/changes';
import { syncAlarms } from './syncAlarms';
import type { SyncOptions, SyncPorts } from './syncAlarms';

export interface ReminderHealth {
  permission: ReminderPermission;
  /** The last sync could not arm or withdraw everything. */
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

/** Runs one sync at a time. Calls that arrive during one share a single sync after it. */
export function createReminderSync(ports: SyncPorts & { changes: Changes }): ReminderSync {
  const { scheduler, changes } = ports;
  let health: ReminderHealth = { permission: 'undetermined', hasFailed: false };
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
      const hasFailed = !(await syncAlarms(ports, options));
      health = { ...health, hasFailed };
    } catch {
      health = { ...health, hasFailed: true };
      owesArmAll ||= options.armAll;
      owesMissedList ||= options.user === 'returning';
    }
    changes.announce('reminders');
  }

  const sync = (): Promise<void> => (waiting ??= running = running.then(run));

  async function refreshPermission(read: () => Promise<ReminderPermission>): Promise<void> {
    const permission = await read().catch(() => health.permission);
    // iOS may have dropped what it was handed without permission.
    owesArmAll ||= permission !== health.permission && permission !== 'denied';
    health = { ...health, permission };
  }

  return {
    sync,
    async opened() {
      isInFront = owesMissedList = true;
      await refreshPermission(() => scheduler.permission());
      await sync();
    },
    closed() {
      isInFront = false;
    },
    async askPermissionOnce() {
      if (health.permission !== 'undetermined') return;
      await refreshPermission(() => scheduler.requestPermission());
      await sync();
    },
    health: () => health,
  };
}
