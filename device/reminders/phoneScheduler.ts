import * as Notifications from 'expo-notifications';
import { ALARM_LIMITS, SNOOZE_MINUTES } from '@/constants/reminders';
import type {
  AlarmDetails,
  ReminderPermission,
  ReminderResponse,
  ReminderScheduler,
} from '@/domain/ports/reminderScheduler';
import type { RingStyle } from '@/domain/tasks/task';
import { channelId, createChannels, isAnyChannelMuted, VIBRATION_PATTERN } from './channels';

export type PhonePlatform = 'ios' | 'android';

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
  platform: PhonePlatform,
  style: RingStyle,
): Notifications.NotificationContentInput {
  if (platform === 'ios') {
    return {
      sound: style === 'vibration' ? SILENT_SOUND : true,
      interruptionLevel: 'timeSensitive',
    };
  }
  return {
    priority: Notifications.AndroidNotificationPriority.HIGH,
    sound: style !== 'vibration',
    // With neither a sound nor a pattern the library silences the notification, channel or not.
    ...(style !== 'sound' && { vibrate: VIBRATION_PATTERN }),
  };
}

function triggerFor(
  platform: PhonePlatform,
  fireAt: number,
  style: RingStyle,
  { wallClock }: AlarmDetails,
): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (platform === 'android') return { type: DATE, date: fireAt, channelId: channelId(style) };
  if (!wallClock) return { type: DATE, date: fireAt };
  // With no zone given, iOS follows the local clock through travel.
  const [year, month, day, hour, minute] = wallClock.split(/\D/).map(Number);
  return { type: CALENDAR, year, month, day, hour, minute, second: 0 };
}

async function setUp(platform: PhonePlatform): Promise<void> {
  if (platform === 'android') await createChannels();
  // iOS runs no background task for a button, so there the buttons open the app.
  const options = { opensAppToForeground: platform === 'ios' };
  await Notifications.setNotificationCategoryAsync(CATEGORY, [
    { identifier: 'done', buttonTitle: 'Done', options },
    { identifier: 'snooze', buttonTitle: `Snooze ${SNOOZE_MINUTES} min`, options },
  ]);
}

async function toPermission(
  platform: PhonePlatform,
  { status, canAskAgain, ios }: Notifications.NotificationPermissionsStatus,
): Promise<ReminderPermission> {
  // `granted` stays true on Android 13+ when notifications are switched off; `status` does not.
  if (status !== 'granted')
    return status === 'undetermined' && canAskAgain ? 'undetermined' : 'denied';
  const isMuted = platform === 'android' ? await isAnyChannelMuted() : ios?.allowsSound === false;
  return isMuted ? 'muted' : 'granted';
}

export function createPhoneScheduler(platform: PhonePlatform): ReminderScheduler {
  let isSetUp = false;
  async function ready(): Promise<void> {
    if (!isSetUp) await setUp(platform);
    isSetUp = true;
  }

  // Without a handler nothing shows while the app is in front. `shouldPlaySound: false` would
  // also stop the vibration.
  Notifications.setNotificationHandler({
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
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, categoryIdentifier: CATEGORY, ...alertFor(platform, style) },
        trigger: triggerFor(platform, fireAt, style, details),
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    async pendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    permission: async () => toPermission(platform, await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its question only once a channel exists.
      await ready();
      return toPermission(platform, await Notifications.requestPermissionsAsync());
    },
    listen({ onRing, onResponse }) {
      function deliver(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        onResponse(toReminderResponse(response));
      }
      const subscriptions = [
        Notifications.addNotificationResponseReceivedListener(deliver),
        Notifications.addNotificationReceivedListener(({ request: { identifier, content } }) =>
          onRing(identifier, { title: content.title ?? '', body: content.body ?? '' }),
        ),
      ];
      const launchedBy = Notifications.getLastNotificationResponse();
      if (launchedBy) deliver(launchedBy);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
