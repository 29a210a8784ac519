import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { AMERICAN, BRITISH, setLocalization } from '@/testing/phone/fakeLocalization';
import { App, core, press, type } from '@/testing/wholeApp';

const { phone } = jest.requireMock('expo-notifications');

const button = (name) => screen.findByRole('button', { name });
const expectBodies = (...bodies) =>
  waitFor(() => expect(phone.alarms.map(({ content }) => content.body)).toEqual(bodies));

async function resumeWith(settings) {
  setLocalization(settings);
  const calls = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => calls.forEach(([event, heed]) => event === 'change' && heed('active')));
}

// The first to open the database is a sync with no screen, on a phone whose week starts on Saturday.
beforeAll(async () => {
  setLocalization({ firstWeekday: 7 });
  await core.reminders.sync();
});
beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  setLocalization(BRITISH);
  await core.db.run('DELETE FROM series');
});

test('Settings shows the week start that the phone had at first', async () => {
  render(<App />);
  await press('button', 'Settings');
  expect(await button('Week start: Saturday')).toBeOnTheScreen();
});

test('screens and alarms follow a change of hour style, on resume or within the minute', async () => {
  render(<App />);
  await type('gym tomorrow 7pm');
  await screen.findByText('19:00');
  await expectBodies('Due Tue 5 Jan at 19:00');

  await resumeWith({ uses24hourClock: false });
  expect(screen.getByText('7:00 pm')).toBeOnTheScreen();
  await expectBodies('Due Tue 5 Jan at 7:00\u00a0pm');

  // As when the system's settings share the screen with the app.
  setLocalization(BRITISH);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByText('19:00')).toBeOnTheScreen();
  await expectBodies('Due Tue 5 Jan at 19:00');
});

test('"Typed dates" shows on a month-first phone, and elsewhere while it is month first', async () => {
  const row = () => screen.queryByRole('button', { name: /^Typed dates/ });
  render(<App />);
  await press('button', 'Settings');
  await button(/^Week start/);
  expect(row()).toBeNull();

  await resumeWith(AMERICAN);
  await press('button', 'Typed dates: 3/4 is 3 April');
  await press('radio', '3/4 is March 4');
  await resumeWith(BRITISH);
  await press('button', 'Typed dates: 3/4 is March 4');
  await press('radio', '3/4 is 3 April');
  await waitFor(() => expect(row()).toBeNull());
});
