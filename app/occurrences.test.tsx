import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App, core, press, type } from '@/testing/wholeApp';

const START = new Date('2027-01-04T10:00:00Z');
const names = () => screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);

beforeEach(async () => {
  jest.setSystemTime(START);
  AppState.addEventListener.mockClear();
  await core.db.run('DELETE FROM series');
  render(<App />);
  await type('tablets every day 20:00');
});

async function comeBackAt(time) {
  jest.setSystemTime(new Date(time));
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
}

test('the list catches up on resume and by the minute, and leaves unchanged rows alone', async () => {
  await type('post');
  const drawing = async () => (await screen.findByRole('checkbox', { name: 'post' })).props;
  await comeBackAt('2027-01-05T19:59:00Z');
  await waitFor(() =>
    expect(names()).toEqual(['tablets, Mon 4 Jan 20:00', 'tablets, Tue 5 Jan 20:00', 'post']),
  );
  const before = await drawing();

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await screen.findByRole('button', { name: '1 missed: History of tablets' });
  expect(names()).toEqual(['tablets, Tue 5 Jan 20:00', 'post']);
  expect((await drawing()) === before).toBe(true);
});

test("a screen reader's Delete asks too, and the series can be brought back", async () => {
  const row = await screen.findByRole('button', { name: /^Edit tablets/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'bin' } });
  await press('button', 'The whole series');
  expect(await screen.findByText('Moved to Bin · tablets')).toBeOnTheScreen();
  await screen.findByText('No tasks yet — type one above');
  await press('button', 'Undo');
  await waitFor(() => expect(names()).toEqual(['tablets, Mon 4 Jan 20:00']));
});

test('Undo of a move reaches an editor that is open, and spares what was typed there', async () => {
  await press('button', /^Edit tablets/);
  await press('button', 'Due time: 20:00');
  await press('radio', '21');
  await press('button', 'Set');
  await press('button', 'From now on');
  await press('button', 'Save');
  await press('button', /^Edit tablets, Mon 4 Jan 21:00/);
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'with food');
  await press('button', 'Undo');
  expect(await screen.findByRole('button', { name: 'Due time: 20:00' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('with food');
});

test('a History that cannot be read says why, and can be tried again', async () => {
  await press('button', /^Edit tablets/);
  await screen.findByLabelText('Title');
  await core.db.run('ALTER TABLE occurrences RENAME TO hidden');
  await press('button', /^History:/);
  const failure = await screen
    .findByText("Couldn't read the history.")
    .finally(() => core.db.run('ALTER TABLE hidden RENAME TO occurrences'));
  expect(failure).toBeOnTheScreen();
  await press('button', 'Try again');
  expect(await screen.findByText(/^Nothing yet/)).toBeOnTheScreen();
});
