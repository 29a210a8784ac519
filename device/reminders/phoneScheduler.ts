import type * as Notifications from 'expo-notifications';
import { ALARM_LIMITS, SNOOZE_MINUTES } from '@/constants/reminders';
import type {
  AlarmDetails,
  ReminderPermission,
  ReminderResponse,
  ReminderScheduler,
} from '@/domain/ports/reminderScheduler';
import type { RingStyle } from '@/domain/tasks/task';
import { channelId, createChannels, isAnyChannelMuted, VIBRATION_PATTERN } from './channels';
import type { NotificationsLibrary } from './channels';

export interface Phone {
  platform: 'ios' | 'android';
  library: NotificationsLibrary;
}

const CATEGORY = 'reminder';
/** iOS cannot be asked to vibrate, but it does so along with any sound, even a silent one. */
const SILENT_SOUND = 'silence.wav';

/** Uses the identifier alone, because a background task gets the content in a raw form. */
export function toReminderResponse(response: Notifications.NotificationResponse): ReminderResponse {
  const { actionIdentifier: button, notification } = response;
  return {
    alarmId: notification.request.identifier,
    action: button === 'done' || button === 'snooze' ? button : 'open',
    deliveredAt: notification.date,
  };
}

function alertFor(
  { platform, library }: Phone,
  style: RingStyle,
): Notifications.NotificationContentInput {
  if (platform === 'ios') {
    return {
      sound: style === 'vibration' ? SILENT_SOUND : true,
      interruptionLevel: 'timeSensitive',
    };
  }
  return {
    priority: library.AndroidNotificationPriority.HIGH,
    sound: style !== 'vibration',
    // With neither a sound nor a pattern the library silences the notification, channel or not.
    ...(style !== 'sound' && { vibrate: VIBRATION_PATTERN }),
  };
}

function triggerFor(
  { platform, library }: Phone,
  fireAt: number,
  style: RingStyle,
  { wallClock }: AlarmDetails,
): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = library.SchedulableTriggerInputTypes;
  if (platform === 'android') return { type: DATE, date: fireAt, channelId: channelId(style) };
  if (!wallClock) return { type: DATE, date: fireAt };
  // With no zone given, iOS follows the local clock through travel.
  const [year, month, day, hour, minute] = wallClock.split(/\D/).map(Number);
  return { type: CALENDAR, year, month, day, hour, minute, second: 0 };
}

async function setUp({ platform, library }: Phone): Promise<void> {
  if (platform === 'android') await createChannels(library);
  // iOS runs no background task for a button, so there the buttons open the app.
  const options = { opensAppToForeground: platform === 'ios' };
  await library.setNotificationCategoryAsync(CATEGORY, [
    { identifier: 'done', buttonTitle: 'Done', options },
    { identifier: 'snooze', buttonTitle: `Snooze ${SNOOZE_MINUTES} min`, options },
  ]);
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
  let isSetUp = false;
  async function ready(): Promise<void> {
    if (!isSetUp) await setUp(phone);
    isSetUp = true;
  }

  // For a ring with the app in front. `shouldPlaySound: false` would also stop the vibration.
  library.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    limit: ALARM_LIMITS[platform],
    async schedule(id, fireAt, style, details) {
      await ready();
      const { title, body } = details;
      await library.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, categoryIdentifier: CATEGORY, ...alertFor(phone, style) },
        trigger: triggerFor(phone, fireAt, style, details),
      });
    },
    cancel: (id) => library.cancelScheduledNotificationAsync(id),
    cancelAll: () => library.cancelAllScheduledNotificationsAsync(),
    dismiss: (id) => library.dismissNotificationAsync(id),
    async pendingIds() {
      const requests = await library.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    permission: async () => toPermission(phone, await library.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its question only once a channel exists.
      await ready();
      return toPermission(phone, await library.requestPermissionsAsync());
    },
    listen({ onRing, onResponse }) {
      function deliver(response: Notifications.NotificationResponse): void {
        library.clearLastNotificationResponse();
        onResponse(toReminderResponse(response));
      }
      const subscriptions = [
        library.addNotificationResponseReceivedListener(deliver),
        library.addNotificationReceivedListener(({ request: { identifier, content } }) =>
          onRing(identifier, { title: content.title ?? '', body: content.body ?? '' }),
        ),
      ];
      const launchedBy = library.getLastNotificationResponse();
      if (launchedBy) deliver(launchedBy);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
