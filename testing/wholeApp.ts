// The whole app on fakes of the phone. Import this before any of the app's own modules.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { App } from '@/app/App';
import { core } from '@/services/wiring';
import { resetDisk } from './fakeExpoFiles';

export { App, core };

jest.mock('@/data/expoDriver', () => ({
  openExpoDriver: jest.fn(async () => require('@/testing/sqliteDriver').sqliteDriver()),
}));
jest.mock('expo-notifications', () => {
  const { FakePhone } = require('@/testing/phone/FakePhone');
  const { fakeNotifications } = require('@/testing/phone/fakeNotifications');
  const phone = new FakePhone(
    require('react-native').Platform.OS,
    Date.parse('2027-01-04T10:00Z'),
    'Europe/London',
  );
  return { ...fakeNotifications(phone).library, phone };
});
jest.mock('expo-localization', () => require('@/testing/phone/fakeLocalization'));
jest.mock('expo-file-system', () => require('@/testing/fakeExpoFiles'));
jest.mock('expo-file-system/legacy', () => require('@/testing/fakeExpoFiles'));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

const backListeners = new Set();
beforeAll(() => {
  resetDisk();
  // The draggable list passes hooks' dependencies, of which Reanimated warns at every render.
  configureReanimatedLogger({ level: ReanimatedLogLevel.error });
  jest.useFakeTimers({ now: new Date('2027-01-04T10:00:00Z') });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});
afterEach(() => act(() => core.reminders.sync()));

export const pressBack = () =>
  act(async () => [...backListeners].reverse().some((listener) => listener()));

export async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export async function type(phrase) {
  const field = await screen.findByLabelText('Add a task');
  fireEvent.changeText(field, phrase);
  await act(async () => fireEvent(field, 'submitEditing'));
}
