import { IOS_PENDING_LIMIT, WAKE_ID } from './FakePhone';
import type { FakePhone, PendingRequest, Ring } from './FakePhone';
import { askForPermission, permissionStatus } from './fakePermissions';
import type { RepeatingTrigger } from './fakeTriggers';
import { instantOf } from './zoneRules';

export const TAP = 'expo.modules.notifications.actions.DEFAULT';

type OneOff =
  | { type: 'date'; date: number }
  | ({ type: 'calendar' } & Record<
      'year' | 'month' | 'day' | 'hour' | 'minute' | 'second',
      number
    >);
type Trigger = (OneOff | RepeatingTrigger) & {
  channelId?: string;
  delivery?: string;
  repeats?: boolean;
};
type Request = Pick<PendingRequest, 'identifier' | 'content'> & { trigger: Trigger };
type Listener = (event: unknown) => void;

function scheduleOnAndroid(phone: FakePhone, { identifier, content, trigger }: Request) {
  if (trigger.type === 'calendar') throw new Error('Trigger of type: calendar is not supported');
  phone.armOnAndroid({
    identifier,
    content,
    channelId: trigger.channelId,
    isAlarmClock: trigger.delivery === 'alarmClock',
    ...(trigger.type === 'date' ? { date: trigger.date } : { repeats: trigger }),
  });
}

/** As TriggerRecords.swift: a date becomes an interval in whole seconds, which must be positive. */
function iosTiming(phone: FakePhone, trigger: OneOff) {
  if (trigger.type === 'calendar') {
    const { year, month, day, hour, minute, second } = trigger;
    const wall = Date.UTC(year, month - 1, day, hour, minute, second);
    const at = instantOf(wall, phone.zone);
    return { wall, at: at > phone.epochMs ? at : Infinity };
  }
  const at = Math.floor(trigger.date / 1000) * 1000;
  if (at <= phone.epochMs) throw new Error('time interval must be greater than 0');
  return { at };
}

function scheduleOnIos(phone: FakePhone, { identifier, content, trigger }: Request) {
  if (phone.permission !== 'allowed') throw new Error('Notifications are not allowed');
  if (trigger.type === 'calendar' && trigger.repeats)
    phone.repeatOnIos({ identifier, content, repeats: { ...trigger, type: 'monthly' } });
  else if (trigger.type === 'date' || trigger.type === 'calendar')
    phone.pending.set(identifier, { identifier, content, ...iosTiming(phone, trigger) });
  else phone.repeatOnIos({ identifier, content, repeats: trigger });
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
  handleNotification: async (_notification: unknown) => ({
    shouldShowBanner: true,
    shouldPlaySound: true,
  }),
};

function subscribe(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/**
 * expo-notifications as one process of the app sees it. `beforeCall` is awaited ahead of each
 * asynchronous call, and may fail it or hold it up.
 */
export function fakeNotifications(
  phone: FakePhone,
  beforeCall: (name: string, argument: unknown) => unknown = () => {},
) {
  const receivedListeners = new Set<Listener>();
  const responseListeners = new Set<Listener>();
  let handler = DEFAULT_HANDLER;
  let lastResponse: unknown = null;

  const nativeCalls = {
    scheduleNotificationAsync: (request: Request) =>
      (phone.platform === 'ios' ? scheduleOnIos : scheduleOnAndroid)(phone, request),
    cancelScheduledNotificationAsync: (id: string) => void phone.pending.delete(id),
    cancelAllScheduledNotificationsAsync: () => phone.pending.clear(),
    dismissNotificationAsync: (id: string) => void phone.shown.delete(id),
    getAllScheduledNotificationsAsync: () => [...phone.pending.values()],
    getPresentedNotificationsAsync: () => [...phone.shown.values()].map(notificationOf),
    getExactAlarmPermissionsAsync: () => ({
      granted: phone.platform === 'ios' || phone.allowsExact,
    }),
    requestExactAlarmPermissionsAsync: () => ({ granted: (phone.allowsExact ||= phone.willAllow) }),
    getPermissionsAsync: () => permissionStatus(phone),
    requestPermissionsAsync: () => askForPermission(phone),
    setNotificationCategoryAsync: (id: string, actions: unknown) =>
      void phone.categories.set(id, actions),
    // Android ignores new settings for a channel that exists.
    setNotificationChannelAsync: (id: string, channel: object) =>
      void (phone.channels.has(id) || phone.channels.set(id, { id, ...channel })),
    getNotificationChannelsAsync: () => [...phone.channels.values()],
  };
  const guarded = Object.entries(nativeCalls).map(([name, call]) => [
    name,
    async (first: never, second: never) => {
      await beforeCall(name, first);
      return call(first, second);
    },
  ]);

  return {
    library: {
      ...Object.fromEntries(guarded),
      AndroidImportance: { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6 },
      AndroidNotificationPriority: { HIGH: 'high', MAX: 'max' },
      SchedulableTriggerInputTypes: {
        CALENDAR: 'calendar',
        DATE: 'date',
        DAILY: 'daily',
        WEEKLY: 'weekly',
        MONTHLY: 'monthly',
      },
      setNotificationHandler: (given: typeof handler) => void (handler = given),
      addNotificationReceivedListener: (listener: Listener) =>
        subscribe(receivedListeners, listener),
      addNotificationResponseReceivedListener: (listener: Listener) =>
        subscribe(responseListeners, listener),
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

/** It arms, cancels or dismisses something that the user can hear or see. */
export const changesAnAlarm = (name: string, argument: string | Request) =>
  /^(schedule|cancel|dismiss)/.test(name) &&
  !(typeof argument === 'string' ? argument : argument.identifier).startsWith(WAKE_ID);
