import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import type { ReminderResponse } from '@/domain/ports/reminderScheduler';
import { toReminderResponse } from './buttons';

export interface BackgroundWork {
  respond(response: ReminderResponse): Promise<unknown>;
  refresh(): Promise<unknown>;
}

const BUTTON_TASK = 'reminder-button';
const REFRESH_TASK = 'reminder-refresh';
const REFRESH_EVERY_MINUTES = 60;

/** Call while the bundle loads: the system starts these tasks with no screen mounted. */
export function defineBackgroundTasks({ respond, refresh }: BackgroundWork): void {
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(BUTTON_TASK, async ({ data }) => {
    // Android gives no response after a restart, a change of zone or clock, or a wake.
    await (data && 'actionIdentifier' in data ? respond(toReminderResponse(data)) : refresh());
    return Notifications.BackgroundNotificationTaskResult.NoData;
  });
  // The system runs this when it likes and only with a network, so nothing depends on it.
  TaskManager.defineTask(REFRESH_TASK, async () => {
    await refresh();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  void Promise.allSettled([
    Notifications.registerTaskAsync(BUTTON_TASK),
    BackgroundTask.registerTaskAsync(REFRESH_TASK, { minimumInterval: REFRESH_EVERY_MINUTES }),
  ]);
}
