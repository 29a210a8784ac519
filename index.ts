import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { defineBackgroundTasks } from '@/device/reminders/backgroundTasks';
import { watchUncaughtErrors } from '@/device/uncaughtErrors';
import { respondToReminder } from '@/services/reminders/responses';
import { core } from '@/services/wiring';

watchUncaughtErrors((error) => core.failures.report('An error was not handled', error));

defineBackgroundTasks({
  respond: (response) =>
    respondToReminder(core, response).catch((error) =>
      core.failures.report("Couldn't act on a notification's button", error),
    ),
  refresh: () => core.reminders.sync(),
});

registerRootComponent(function Root() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a background task has no time to load screens
  const { App } = require('@/app/App') as typeof import('@/app/App');
  return createElement(App);
});
