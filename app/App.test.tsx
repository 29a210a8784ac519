import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App, core, press, pressBack, type } from '@/testing/wholeApp';

test('a database that cannot be opened is reported, and can be tried again', async () => {
  const { openExpoDriver } = jest.requireMock('@/data/expoDriver');
  openExpoDriver.mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App />);
  expect(await screen.findByText(/storage could not be read or written/)).toBeOnTheScreen();
  await press('button', 'Try again');
  expect(await screen.findByText('No tasks yet — type one above')).toBeOnTheScreen();
});

test('a typed task is armed on the phone, and a tick cancels it', async () => {
  render(<App />);
  await type('gym tomorrow 7pm');
  const { phone } = jest.requireMock('expo-notifications');
  await waitFor(() =>
    expect(phone.alarms).toMatchObject([
      {
        at: Date.parse('2027-01-05T19:00Z'),
        content: { title: 'gym', body: 'Due Tue 5 Jan at 19:00' },
      },
    ]),
  );
  await press('checkbox', 'gym');
  await waitFor(() => expect(phone.alarms).toEqual([]));
});

test('a failed write is shown and loses no typed text', async () => {
  await core.db.run(
    "CREATE TRIGGER full BEFORE INSERT ON series BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END",
  );
  render(<App />);
  await type('pay rent');
  expect(
    await screen.findByText(/^Couldn't save the task. The phone is out of storage space/),
  ).toBeOnTheScreen();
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
  expect(screen.getByText('Daily')).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByText('Daily')).toBeNull();
  await pressBack();
  await press('button', 'Discard');
  expect(await screen.findByLabelText('Add a task')).toBeOnTheScreen();
});

test('the repeat sheets set days of the month and times of the day', async () => {
  render(<App />);
  await press('button', 'New task');
  await press('button', 'Repeat: Never');
  await press('button', 'Several times a day');
  await press('radio', 'Twice a day: 08:00, 20:00');
  await press('button', 'Repeats: Daily');
  await press('radio', 'Monthly');
  await press('button', 'On: The 4th');
  await press('radio', 'Weekdays');
  await press('checkbox', 'The last Friday');
  await press('button', 'Set');
  await screen.findByRole('button', { name: 'On: The last Friday' });
  await press('button', 'Set');
  expect(
    await screen.findByText('Then 29 Jan 20:00, 26 Feb 08:00, 26 Feb 20:00'),
  ).toBeOnTheScreen();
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
