import { create } from 'zustand';
import { systemSettings } from '@/device/systemSettings';
import type { ReminderHealth } from '@/services/reminders/reminderSync';
import { core } from '@/services/wiring';
import { attempt } from './toasts';

/** Null until the first sync, before which the phone has not been asked. */
export const useReminderHealth = create<ReminderHealth | null>(() => null);

/** Nothing that is armed will be heard. */
export const isSilenced = (health: ReminderHealth | null): boolean =>
  health?.permission === 'denied';

export const openNotificationSettings = (): Promise<boolean> =>
  attempt("Couldn't open the settings", systemSettings.openNotifications);

export const openExactAlarmSetting = (): Promise<boolean> =>
  attempt("Couldn't open the settings", async () => {
    await core.scheduler.requestExact();
    await core.reminders.sync();
  });
