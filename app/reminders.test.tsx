import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App, core, press, type } from '@/testing/wholeApp';

const { phone } = jest.requireMock('expo-notifications');
const isAndroid = Platform.OS === 'android';
const LATE = 'Exact alarms are off, so reminders can be up to an hour late.';
const GYM_AT = Date.parse('2027-01-05T19:00Z');

const synced = () => act(() => core.reminders.sync());
const expectAlarms = (alarms) => waitFor(() => expect(phone.alarms).toMatchObject(alarms));

async function start(phrase) {
  render(<App />);
  await type(phrase);
  await synced();
}

async function openReminders() {
  await press('button', 'Settings');
  await press('button', 'Reminders');
  await screen.findByLabelText(/^Next:/);
}

beforeEach(async () => {
  Object.assign(phone, { allowsExact: true, willAllow: true });
  await core.db.run('DELETE FROM series');
});

test('on Android, denied exact alarms show a banner until the setting is turned on', async () => {
  phone.denyExactAlarms();
  await start('gym tomorrow 7pm');
  if (isAndroid) {
    phone.willAllow = false;
    await press('button', 'Open settings');
    expect(screen.getByText(LATE)).toBeOnTheScreen();
    await expectAlarms([{ at: Date.parse('2027-01-05T20:00Z') }]);
    phone.willAllow = true;
    await press('button', 'Open settings');
  }
  await expectAlarms([{ at: GYM_AT }]);
  await waitFor(() => expect(screen.queryByText(LATE)).toBeNull());
});

test('only Android has the alarm-clock switch, which arms the reminders anew', async () => {
  await start('gym tomorrow 7pm');
  await openReminders();
  expect(screen.queryAllByRole('switch', { name: 'Alarm clock' })).toHaveLength(Number(isAndroid));
  expect(screen.queryAllByText(/alarm icon/)).toHaveLength(Number(isAndroid));
  for (const isAlarmClock of isAndroid ? [true, false] : []) {
    await screen.findByRole('switch', { name: 'Alarm clock', checked: isAlarmClock });
    await expectAlarms([{ at: GYM_AT, isAlarmClock }]);
    await press('switch', 'Alarm clock');
  }
});

test('the overview gives a standing alarm no end, and says who sets the rest', async () => {
  await start('tablets every day 20:00');
  await openReminders();
  await screen.findByLabelText('Repeating: 1 reminder that will never run out');
  expect(screen.getByLabelText('Next: tablets, today at 20:00')).toBeOnTheScreen();
  expect(screen.queryByText(/the last|More follow/)).toBeNull();
  await press('button', 'Back');
  await press('button', 'Back');

  await type('bins every 2 weeks');
  await synced();
  await openReminders();
  await screen.findByLabelText(/^Set ahead:/);
  const topUp = isAndroid ? /The app sets the next ones by itself/ : /open the app, which sets/;
  expect(screen.getByText(topUp)).toBeOnTheScreen();
});

test('a screen reader can snooze a dated row, and a task in the Orbit', async () => {
  await start('tea today 9am');
  await type('post');
  const row = (name) => screen.findByRole('button', { name });
  const actionsOf = async (name) =>
    (await row(name)).props.accessibilityActions.map(({ label }) => label);
  const snooze = async (name) =>
    void fireEvent(await row(name), 'accessibilityAction', {
      nativeEvent: { actionName: 'snooze' },
    });
  expect(await actionsOf(/^Edit post/)).toEqual(['Delete']);
  expect(await actionsOf(/^Edit tea/)).toEqual(['Snooze', 'Delete']);
  await snooze(/^Edit tea/);
  await press('button', 'Snooze 10 min');
  await row(/^Edit tea, .*Snoozed until 10:10$/);
  await expectAlarms([{ content: { title: 'tea' } }]);

  await press('tab', 'Orbit');
  await snooze(/^tea, .*Snoozed until 10:10$/);
  await press('button', 'End the snooze');
  await expectAlarms([]);
});
