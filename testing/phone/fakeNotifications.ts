import { ANDROID_ALARM_LIMIT, IOS_PENDING_LIMIT } from './FakePhone';
import type { FakePhone, Ring } from './FakePhone';
import { askForPermission, permissionStatus } from './fakePermissions';
import { instantOf } from './zoneRules';

export const TAP = 'expo.modules.notifications.actions.DEFAULT';

/** As ExpoSchedulingDelegate.kt: a time in the past deletes the request with that id. */
function scheduleOnAndroid(phone: FakePhone, { identifier, content, trigger }) {
  if (trigger.type !== 'date') throw new Error(`Trigger of type: ${trigger.type} is not supported`);
  phone.pending.delete(identifier);
  if (trigger.date < phone.epochMs) return;
  if (phone.pending.size >= ANDROID_ALARM_LIMIT) throw new Error('Too many concurrent alarms');
  phone.pending.set(identifier, {
    identifier,
    content,
    channelId: trigger.channelId,
    at: trigger.date,
  });
}

/** As TriggerRecords.swift: a date becomes an interval in whole seconds, which must be positive. */
function iosTiming(phone: FakePhone, { type, date, year, month, day, hour, minute }) {
  if (type === 'calendar') {
    const wall = Date.UTC(year, month - 1, day, hour, minute);
    const at = instantOf(wall, phone.zone);
    return { wall, at: at > phone.epochMs ? at : Infinity };
  }
  const at = Math.floor(date / 1000) * 1000;
  if (at <= phone.epochMs) throw new Error('time interval must be greater than 0');
  return { at };
}

function scheduleOnIos(phone: FakePhone, { identifier, content, trigger }) {
  if (phone.permission !== 'allowed') throw new Error('Notifications are not allowed');
  phone.pending.set(identifier, { identifier, content, ...iosTiming(phone, trigger) });
  if (phone.pending.size <= IOS_PENDING_LIMIT) return;
  const latest = [...phone.pending.values()].reduce((a, b) => (b.at > a.at ? b : a));
  phone.pending.delete(latest.identifier);
}

const notificationOf = ({ id, at, title, body }: Ring) => ({
  date: at,
  request: { identifier: id, content: { title, body } },
});

export const responseTo = (ring: Ring, actionIdentifier: string) => ({
  actionIdentifier,
  notification: notificationOf(ring),
});

/** As NotificationsHandler.ts, until the app sets another. */
const DEFAULT_HANDLER = {
  handleNotification: async () => ({ shouldShowBanner: true, shouldPlaySound: true }),
};

function subscribe(listeners: Set<unknown>, listener: unknown) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/**
 * expo-notifications as one process of the app sees it. `beforeCall` is awaited ahead of each
 * asynchronous call, and may fail it or hold it up.
 */
export function fakeNotifications(
  phone: FakePhone,
  beforeCall: (name: string) => unknown = () => {},
) {
  const receivedListeners = new Set<(notification: unknown) => void>();
  const responseListeners = new Set<(response: unknown) => void>();
  let handler = DEFAULT_HANDLER;
  let lastResponse = null;

  const nativeCalls = {
    scheduleNotificationAsync: (request) =>
      (phone.platform === 'ios' ? scheduleOnIos : scheduleOnAndroid)(phone, request),
    cancelScheduledNotificationAsync: (id) => void phone.pending.delete(id),
    cancelAllScheduledNotificationsAsync: () => phone.pending.clear(),
    dismissNotificationAsync: (id) => void phone.shown.delete(id),
    getAllScheduledNotificationsAsync: () => [...phone.pending.values()],
    getPermissionsAsync: () => permissionStatus(phone),
    requestPermissionsAsync: () => askForPermission(phone),
    setNotificationCategoryAsync: (id, actions) => void phone.categories.set(id, actions),
    // Android ignores new settings for a channel that exists.
    setNotificationChannelAsync: (id, channel) =>
      void (phone.channels.has(id) || phone.channels.set(id, { id, ...channel })),
    getNotificationChannelsAsync: () => [...phone.channels.values()],
  };
  const guarded = Object.entries(nativeCalls).map(([name, call]) => [
    name,
    async (first, second) => {
      await beforeCall(name);
      return call(first, second);
    },
  ]);

  return {
    library: {
      ...Object.fromEntries(guarded),
      AndroidImportance: { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6 },
      AndroidNotificationPriority: { HIGH: 'high' },
      SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
      setNotificationHandler: (given) => void (handler = given),
      addNotificationReceivedListener: (listener) => subscribe(receivedListeners, listener),
      addNotificationResponseReceivedListener: (listener) => subscribe(responseListeners, listener),
      getLastNotificationResponse: () => lastResponse,
      clearLastNotificationResponse: () => void (lastResponse = null),
    },
    /** For `phone.askApp`. With the handler taken away, nothing is presented. */
    async ringInFront(ring: Ring) {
      const notification = notificationOf(ring);
      receivedListeners.forEach((listener) => listener(notification));
      return handler?.handleNotification(notification);
    },
    emitResponse(response: unknown) {
      lastResponse = response;
      responseListeners.forEach((listener) => listener(response));
    },
  };
}
