import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { core } from '@/services/wiring';
import { App } from './App';

let mockOpenFailure = null;
jest.mock('@/data/expoDriver', () => ({
  async openExpoDriver() {
    if (mockOpenFailure) throw mockOpenFailure;
    return require('@/testing/sqliteDriver').sqliteDriver();
  },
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
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/London' }],
  getLocales: () => [{ regionCode: 'GB' }],
}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

const backListeners = new Set();
beforeAll(() => {
  jest.useFakeTimers({ now: new Date('2027-01-04T10:00:00Z') });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});
afterEach(() => act(() => core.reminders.sync()));

const pressBack = () =>
  act(async () => [...backListeners].reverse().some((listener) => listener()));
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

async function type(phrase) {
  const field = await screen.findByLabelText('Add a task');
  fireEvent.changeText(field, phrase);
  await act(async () => fireEvent(field, 'submitEditing'));
}

test('a database that cannot be opened is reported, and can be tried again', async () => {
  mockOpenFailure = new Error('disk I/O error');
  render(<App />);
  expect(await screen.findByText('disk I/O error')).toBeOnTheScreen();
  mockOpenFailure = null;
  await press('button', 'Try again');
  expect(await screen.findByText('No tasks yet — type one above')).toBeOnTheScreen();
});

test('a typed task is armed on the phone, and a tick cancels it', async () => {
  render(<App />);
  await type('gym tomorrow 7pm');
  const { phone } = jest.requireMock('expo-notifications');
  await waitFor(() =>
    expect([...phone.pending.values()]).toMatchObject([
      {
        at: Date.parse('2027-01-05T19:00Z'),
        content: { title: 'gym', body: 'Due Tue 5 Jan at 19:00' },
      },
    ]),
  );
  await press('checkbox', 'gym');
  await waitFor(() => expect(phone.pending.size).toBe(0));
});

test('a failed write is shown and loses no typed text', async () => {
  await core.db.run(
    "CREATE TRIGGER full BEFORE INSERT ON tasks BEGIN SELECT RAISE(FAIL, 'disk full'); END",
  );
  render(<App />);
  await type('pay rent');
  expect(await screen.findByText(/Couldn't save the task/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('pay rent');

  fireEvent.changeText(screen.getByLabelText('Add a task'), '');
  await press('button', 'New task');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'pay rent');
  await press('button', 'Save');
  expect(await screen.findByText(/Couldn't save the task/)).toBeOnTheScreen();
  await core.db.run('DROP TRIGGER full');
  await press('button', 'Save');
  expect(await screen.findByRole('checkbox', { name: 'pay rent' })).toBeOnTheScreen();
});

test('the back button closes a sheet first, then asks about unsaved changes', async () => {
  render(<App />);
  await press('button', 'New task');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'half typed');
  await press('button', 'Repeat: Never');
  await pressBack();
  expect(screen.queryByText('Weekly')).toBeNull();
  await pressBack();
  await press('button', 'Discard');
  expect(await screen.findByLabelText('Add a task')).toBeOnTheScreen();
});

test('every tab and settings page draws', async () => {
  render(<App />);
  for (const [tab, words] of [
    ['Calendar', 'January 2027'],
    ['Orbit', 'This week'],
    ['Notes', 'No notes yet'],
  ]) {
    await press('tab', tab);
    expect(await screen.findByText(words, { includeHiddenElements: true })).toBeOnTheScreen();
  }
  await press('button', 'Settings');
  for (const page of ['Reminders', 'Statistics', 'Import', 'Backup', 'Bin', 'About']) {
    await press('button', page);
    expect(await screen.findByRole('heading', { name: page })).toBeOnTheScreen();
    await press('button', 'Back');
  }
});

test('a screen reader can step the calendar, and edit or complete a task in the orbit', async () => {
  render(<App />);
  await press('tab', 'Tasks');
  await type('boiler 12 Feb');
  await press('tab', 'Calendar');
  await press('button', 'Next month');
  expect(await screen.findByRole('button', { name: /^Friday 12 February, \d task/ })).toBeTruthy();

  await press('tab', 'Orbit');
  const seat = () => screen.findByRole('button', { name: 'boiler, Fri 12 Feb' });
  fireEvent(await seat(), 'accessibilityAction', { nativeEvent: { actionName: 'edit' } });
  expect(await screen.findByDisplayValue('boiler')).toBeOnTheScreen();
  await press('button', 'Back');
  fireEvent.press(await seat());
  expect(await screen.findByText('Done · boiler')).toBeOnTheScreen();
});
