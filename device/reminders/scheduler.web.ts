import type { ReminderPermission, ReminderScheduler } from '@/domain/ports/reminderScheduler';
import { createMemoryScheduler } from './memoryScheduler';
import type { HeldAlarm } from './memoryScheduler';

const CHECK_EVERY_MS = 1000;
const VIBRATION_PATTERN = [400, 200, 400];

const memory = createMemoryScheduler();
const onShow = new Map<string, Notification>();

function permission(): ReminderPermission {
  const state = window.Notification?.permission ?? 'denied';
  return state === 'default' ? 'undetermined' : state;
}

function show({ id, title, body, style, fireAt }: HeldAlarm): void {
  if (style !== 'sound') navigator.vibrate?.(VIBRATION_PATTERN);
  if (permission() !== 'granted') return;
  const notification = new Notification(title, { body, tag: id, silent: style === 'vibration' });
  notification.onclick = () => {
    window.focus();
    memory.respond({ alarmId: id, action: 'open', deliveredAt: fireAt });
  };
  onShow.set(id, notification);
}

// Checking the clock, unlike a long timeout, survives sleep and clock changes.
setInterval(() => memory.ringDue(Date.now()).forEach(show), CHECK_EVERY_MS);

/** Rings only while the tab is open. */
export const scheduler: ReminderScheduler = {
  ...memory,
  async dismiss(id) {
    onShow.get(id)?.close();
    onShow.delete(id);
    await memory.dismiss(id);
  },
  permission: async () => permission(),
  async requestPermission() {
    await Notification.requestPermission();
    return permission();
  },
};
