import { Refusal } from '@/domain/errors';
import type { SystemSettings } from '@/domain/ports/systemSettings';

export const systemSettings: SystemSettings = {
  openNotifications: () =>
    Promise.reject(new Refusal("Allow notifications in the browser's settings for this site.")),
  reminderAdvice: 'In a browser, reminders ring only while this tab is open.',
};
