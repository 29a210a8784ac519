import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AMERICAN, BRITISH, setLocalization } from '@/testing/phone/fakeLocalization';
import { App, core, press } from '@/testing/wholeApp';
import { refreshPhoneDateOrder } from '@/stores/dateOrder';
import { saveSettings } from '@/stores/settings';

const { phone } = jest.requireMock('expo-notifications');

const field = () => screen.getByLabelText('Add a task');
const write = (text) => fireEvent.changeText(field(), text);
const enter = () => act(async () => fireEvent(field(), 'submitEditing'));
const button = (name) => screen.queryByRole('button', { name });
const row = (name) => screen.findByRole('button', { name });
const expectAlarms = (...times) =>
  waitFor(() => expect(phone.alarms.map(({ at }) => at).sort()).toEqual(times.map(Date.parse)));

/** What the phone draws, which is the value and then the children, with marks in brackets. */
function drawn() {
  const runs = within(field())
    .queryAllByText(/.*/)
    .filter(({ props }) => typeof props.children === 'string')
    .map(({ props: { style, children } }) =>
      StyleSheet.flatten(style)?.textDecorationLine === 'underline' ? `[${children}]` : children,
    );
  return (field().props.value ?? '') + runs.join('');
}

async function start(text, settings = BRITISH) {
  setLocalization(settings);
  refreshPhoneDateOrder();
  render(<App />);
  await screen.findByLabelText('Add a task');
  write(text);
}

beforeEach(() => core.db.run('DELETE FROM series'));

test('the words that were read are marked in the same field, which is empty after saving', async () => {
  await start('gym');
  const before = field();
  expect(drawn()).toBe('gym');
  write('tomorrow  gym 🏋️ at 7pm ');
  expect(drawn()).toBe('[tomorrow]  gym 🏋️ [at 7pm] ');
  write('gym tomorrow 7pm');
  expect(drawn()).toBe('gym [tomorrow 7pm]');
  expect(field()).toBe(before);

  await enter();
  expect(field()).toHaveDisplayValue('');
  expect(drawn()).toBe('');
  await expectAlarms('2027-01-05T19:00Z');
});

test('a tap on the preview takes the marks away for this phrase only', async () => {
  await start('USA today 9pm');
  await press('button', /^USA · Today 21:00/);
  expect(drawn()).toBe('USA today 9pm');
  await press('button', /Read the date$/);
  expect(drawn()).toBe('USA [today 9pm]');
  await press('button', /Keep as text$/);
  await enter();
  expect(await screen.findByRole('checkbox', { name: 'USA today 9pm' })).toBeOnTheScreen();
  await expectAlarms();
  write('gym tomorrow');
  expect(drawn()).toBe('gym [tomorrow]');
});

test('the reminders of the phrase are said and armed', async () => {
  await start('dentist friday 3pm remind me 1 day before and 30 min before');
  screen.getByText('dentist · Fri 15:00 · reminds 1 day before and 30 min before');
  await enter();
  await expectAlarms('2027-01-07T15:00Z', '2027-01-08T14:30Z');
});

test('a phrase with unread words has no marks, and is saved as text', async () => {
  const phrase = 'bins every tue except in August';
  await start(phrase);
  screen.getByText(/^No date set: can't read “except.*”\. Enter saves it as text\.$/);
  expect(drawn()).toBe(phrase);
  await enter();
  expect(await screen.findByRole('checkbox', { name: phrase })).toBeOnTheScreen();
  await expectAlarms();
});

test('an offered repeat can be taken back, and does not pass to another word or task', async () => {
  await start('write weekly report friday 9am');
  await press('button', 'Repeat weekly?');
  expect(drawn()).toBe('write [weekly] report [friday 9am]');
  await press('button', "Don't repeat");
  screen.getByText('write weekly report · Fri 09:00');

  await press('button', 'Repeat weekly?');
  write('write fortnightly report friday 9am');
  expect(button('Repeat fortnightly?')).toBeOnTheScreen();
  write('write weekly report friday 9am');
  screen.getByText('write weekly report · Every week on Fri at 09:00 · starts on Fri 8 Jan');
  await enter();
  expect(await row(/^Edit write weekly report, .*Fri 8 Jan 09:00.*weekly/)).toBeOnTheScreen();
  write('read weekly digest');
  expect(button('Repeat weekly?')).toBeOnTheScreen();
});

test('a month-first phone offers the other reading, and the next phrase follows the choice', async () => {
  await start('rent 3/4', AMERICAN);
  screen.getByText('rent · Sat 3 Apr');
  await press('button', '4 Mar instead');
  await screen.findByText('rent · Thu 4 Mar');
  await enter();
  await expectAlarms('2027-03-04T09:00Z');
  write('tax 5/6');
  screen.getByText('tax · Thu 6 May');
  await press('button', '5 Jun instead');
  await screen.findByText('tax · Sat 5 Jun');
});

test('a day-first phone offers it only while the setting is month first', async () => {
  await start('rent 3/4');
  expect(button(/instead$/)).toBeNull();
  await act(() => saveSettings({ dateOrder: 'monthFirst' }));
  await press('button', '3 Apr instead');
  await screen.findByText('rent · Sat 3 Apr');
  expect(button(/instead$/)).toBeNull();
});

test('a screen reader says the preview once the typing pauses', async () => {
  await start('gym tomorrow');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await act(() => jest.advanceTimersByTimeAsync(300));
  write('gym tomorrow 7pm');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(announce.mock.calls).toEqual([['gym · Tue 19:00']]);
});
