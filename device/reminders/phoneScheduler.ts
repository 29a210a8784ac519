import type * as Notifications from 'expo-notifications';
import { ABILITIES } from '@/constants/reminders';
import type { ReminderPermission, ReminderScheduler } from '@/domain/ports/reminderScheduler';
import type { RingStyle } from '@/domain/tasks/task';
import { buttonsFor, CATEGORY, toReminderResponse } from './buttons';
import { createChannels, isAnyChannelMuted, VIBRATION_PATTERN } from './channels';
import type { NotificationsLibrary } from './channels';
import { androidTrigger, iosTrigger } from './triggers';
import { androidWakes, isWake, NO_WAKES } from './wakes';

export interface Phone {
  platform: 'ios' | 'android';
  library: NotificationsLibrary;
}

/** iOS cannot be asked to vibrate, but it does so along with any sound, even a silent one. */
const SILENT_SOUND = 'silence.wav';

function alertFor(
  { platform, library }: Phone,
  style: RingStyle,
  isNotice: boolean,
): Notifications.NotificationContentInput {
  if (platform === 'ios') {
    return {
      sound: style === 'vibration' ? SILENT_SOUND : true,
      interruptionLevel: 'timeSensitive',
    };
  }
  return {
    priority: library.AndroidNotificationPriority[isNotice ? 'MAX' : 'HIGH'],
    sound: style !== 'vibration',
    // With neither a sound nor a pattern the library silences the notification, channel or not.
    ...(style !== 'sound' && { vibrate: VIBRATION_PATTERN }),
  };
}

async function toPermission(
  { platform, library }: Phone,
  { status, granted, canAskAgain, ios }: Notifications.NotificationPermissionsStatus,
): Promise<ReminderPermission> {
  // Android 13 says `denied` before the first question, and `granted: true` when switched off.
  if (status !== 'granted') return canAskAgain && !granted ? 'undetermined' : 'denied';
  const isMuted =
    platform === 'android' ? await isAnyChannelMuted(library) : ios?.allowsSound === false;
  return isMuted ? 'muted' : 'granted';
}

export function createPhoneScheduler(phone: Phone): ReminderScheduler {
  const { platform, library } = phone;
  const isAndroid = platform === 'android';
  let preparedFor: number | undefined;

  // For a ring with the app in front. `shouldPlaySound: false` would also stop the vibration.
  library.setNotificationHandler({
    async handleNotification({ request }) {
      const isRing = !isWake(request.identifier);
      return {
        shouldShowBanner: isRing,
        shouldShowList: isRing,
        shouldPlaySound: isRing,
        shouldSetBadge: false,
      };
    },
  });

  return {
    abilities: ABILITIES[platform],
    async schedule(id, fireAt, style, details) {
      const { title, body, isNotice } = details;
      await library.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, categoryIdentifier: CATEGORY, ...alertFor(phone, style, isNotice) },
        trigger: isAndroid
          ? androidTrigger(library, fireAt, style, details)
          : iosTrigger(library, fireAt, details),
      });
    },
    cancel: (id) => library.cancelScheduledNotificationAsync(id),
    cancelAll: () => library.cancelAllScheduledNotificationsAsync(),
    dismiss: (id) => library.dismissNotificationAsync(id),
    async pendingIds() {
      const requests = await library.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier).filter((id) => !isWake(id));
    },
    async onShow() {
      const shown = await library.getPresentedNotificationsAsync();
      return new Map(shown.map(({ request, date }) => [request.identifier, date]));
    },
    async prepare(snoozeMinutes) {
      if (preparedFor === snoozeMinutes) return;
      if (isAndroid) await createChannels(library);
      // iOS runs no background task for a button, so there the buttons open the app.
      await library.setNotificationCategoryAsync(CATEGORY, buttonsFor(snoozeMinutes, !isAndroid));
      preparedFor = snoozeMinutes;
    },
    ...(isAndroid ? androidWakes(library) : NO_WAKES),
    allowsExact: async () => (await library.getExactAlarmPermissionsAsync()).granted,
    requestExact: async () => void (await library.requestExactAlarmPermissionsAsync()),
    permission: async () => toPermission(phone, await library.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its question only once a channel exists.
      if (isAndroid) await createChannels(library);
      return toPermission(phone, await library.requestPermissionsAsync());
    },
    listen({ onRing, onResponse }) {
      function deliver(response: Notifications.NotificationResponse): void {
        library.clearLastNotificationResponse();
        onResponse(toReminderResponse(response));
      }
      const subscriptions = [
        library.addNotificationResponseReceivedListener(deliver),
        library.addNotificationReceivedListener(({ request: { identifier, content } }) => {
          if (isWake(identifier)) return;
          onRing(identifier, { title: content.title ?? '', body: content.body ?? '' });
        }),
      ];
      const launchedBy = library.getLastNotificationResponse();
      if (launchedBy) deliver(launchedBy);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
