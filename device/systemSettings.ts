import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import type { SystemSettings } from '@/domain/ports/systemSettings';

const appId = Constants.expoConfig?.android?.package;
/** Exact alarms can be switched off at these API levels only: later ones honour USE_EXACT_ALARM. */
const ANDROID_12 = [31, 32];

const ANDROID: SystemSettings = {
  openNotifications: () =>
    startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
      extra: { 'android.provider.extra.APP_PACKAGE': appId },
    }),
  openAlarms: ANDROID_12.includes(Number(Platform.Version))
    ? () =>
        startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
          data: `package:${appId}`,
        })
    : undefined,
  openBattery: () => startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS),
  reminderAdvice:
    'After a force-stop, or a battery saver stopping the app, open it once to set your reminders again.',
  alarmClockNote:
    'A task with a time rings as an alarm clock, which battery savers leave alone. Turn this off to keep the alarm icon out of the status bar; reminders can then be some minutes late.',
};

const IOS: SystemSettings = {
  openNotifications: openSettings,
  reminderAdvice: 'Allow Time Sensitive notifications so that reminders come through a Focus.',
  alertStyleNote:
    'On an iPhone, whether a reminder vibrates follows the Haptics setting of the phone.',
};

export const systemSettings = Platform.OS === 'android' ? ANDROID : IOS;
