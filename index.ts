import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { defineBackgroundTasks } from '@/device/reminders/backgroundTasks';
import { respondToReminder } from '@/services/reminders/responses';
import { core } from '@/services/wiring';

defineBackgroundTasks({
  respond: (response) => respondToReminder(core, response),
  refresh: () => core.reminders.sync(),
});

registerRootComponent(App);
