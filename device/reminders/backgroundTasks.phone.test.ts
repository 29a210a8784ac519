import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { respondToReminder } from '@/services/reminders/responses';
import { responseTo } from '@/testing/phone/fakeNotifications';
import { openPhone, TABLETS } from '@/testing/phone/openPhone';
import { defineBackgroundTasks } from './backgroundTasks';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundNotificationTaskResult: { NoData: 1 },
}));
jest.mock('expo-background-task', () => ({
  // As it does where background work is restricted.
  registerTaskAsync: jest.fn(() => Promise.reject(new Error('Restricted'))),
  BackgroundTaskResult: { Success: 1 },
}));

/** A process started with no screen after a ring. `run` runs the task that a library registered. */
async function startedBySystem() {
  jest.clearAllMocks();
  const tools = await openPhone(Platform.OS as never, { runsTasks: false });
  const { app } = tools;
  await tools.add(TABLETS);
  app.kill();
  const [ring] = await tools.until('2027-01-05T08:01');
  app.start();
  defineBackgroundTasks({
    respond: (response) => respondToReminder(app.core, response),
    refresh: () => app.core.reminders.sync(),
  });
  const tasks = new Map(jest.mocked(TaskManager.defineTask).mock.calls);
  const run = (library, data?) =>
    tasks.get(library.registerTaskAsync.mock.calls[0][0])({ data } as never);
  return { ...tools, ring, run };
}

test('a button has done all its work by the time its task returns', async () => {
  const { phone, app, ring, run, ringsUntil } = await startedBySystem();
  await run(Notifications, responseTo(ring, 'snooze'));
  app.kill();
  expect(phone.shown.size).toBe(0);
  expect(await ringsUntil('2027-01-05T12:00')).toEqual(['05 08:11']);
});

test.each([
  ['the refresh task', BackgroundTask, undefined],
  ['the notification task, given no response,', Notifications, {}],
])('%s follows a change of zone', async (_, library, data) => {
  const { phone, app, run, ringsUntil } = await startedBySystem();
  await phone.flyTo('America/New_York');
  await run(library, data);
  app.kill();
  expect(phone.shown.size).toBe(1);
  expect(await ringsUntil('2027-01-07T00:00')).toEqual(['06 08:00']);
});
