import { reminderOverview } from '@/services/reminders/overview';
import type { ReminderOverview } from '@/services/reminders/overview';
import { core } from '@/services/wiring';
import { createLiveStore } from './liveStore';

export const useReminderOverview = createLiveStore<void, ReminderOverview>(['reminders'], () =>
  reminderOverview(core),
);
