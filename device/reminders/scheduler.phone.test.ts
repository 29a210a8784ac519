// The real JavaScript of expo-notifications, to see what reaches its native code.
import nativeScheduler from 'expo-notifications/build/NotificationScheduler';
import { Platform } from 'react-native';
import { scheduler } from './scheduler';

jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  __esModule: true,
  default: { scheduleNotificationAsync: jest.fn() },
}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationsHandlerModule', () => ({
  addListener: () => ({ remove() {} }),
}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/setNotificationCategoryAsync');
// Warns on import that it could not reach the push service, which this app never uses.
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));

const AT = Date.UTC(2027, 0, 31, 8);

const DETAILS = {
  title: 'Rent',
  body: 'Due',
  wallClock: '2027-01-31T08:00',
  delivery: 'alarmClock',
};

const EXPECTED = {
  ios: [
    { sound: 'silence.wav', interruptionLevel: 'timeSensitive' },
    {
      type: 'calendar',
      year: 2027,
      month: 1,
      day: 31,
      hour: 8,
      minute: 0,
      second: 0,
      repeats: false,
    },
  ],
  android: [
    { sound: false, vibrate: [0, 400, 200, 400], priority: 'high' },
    { type: 'date', timestamp: AT, channelId: 'reminders-vibration-v1', delivery: 'alarmClock' },
  ],
};

test('a reminder that only vibrates reaches native code whole', async () => {
  const [alert, trigger] = EXPECTED[Platform.OS];
  await scheduler.schedule('a', AT, 'vibration', DETAILS);
  expect(nativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'a',
    { title: 'Rent', body: 'Due', categoryIdentifier: 'reminder', ...alert },
    trigger,
  );
});

test.each([
  ['daily', {}],
  ['weekly', { weekday: 1 }],
  ['monthly', { day: 24 }],
])('a %s alarm from Sunday 24 January reaches native code as that trigger', async (period, day) => {
  await scheduler.schedule('a', AT, 'both', { ...DETAILS, wallClock: '2027-01-24T21:05', period });
  const manner = { channelId: 'reminders-both-v1', delivery: 'alarmClock' };
  expect(nativeScheduler.scheduleNotificationAsync.mock.lastCall[2]).toEqual({
    type: period,
    hour: 21,
    minute: 5,
    ...day,
    ...(Platform.OS === 'android' ? manner : day.day && { type: 'calendar', repeats: true }),
  });
});

test('only Android is asked for a wake, and not as an alarm clock', async () => {
  nativeScheduler.scheduleNotificationAsync.mockClear();
  await scheduler.wakeAt(AT);
  expect(nativeScheduler.scheduleNotificationAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['wake', {}, { type: 'date', timestamp: AT }]] : [],
  );
});
