import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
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

registerRootComponent(App);
