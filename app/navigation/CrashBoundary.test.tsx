import { act, render, screen } from '@testing-library/react-native';
import { App, core, press } from '@/testing/wholeApp';
import { openSheet } from '@/components/common/sheets';
import { useLock } from '@/stores/lock';
import { add } from '@/testing/sampleTasks';

const MESSAGE = /^This screen couldn't be shown/;

let mockBrokenIcon = null;
jest.mock('@/components/icons/Icon', () => ({
  Icon({ name }) {
    if (name === mockBrokenIcon) throw new TypeError('Cannot draw “clinic”');
    return null;
  },
}));

beforeEach(() => {
  mockBrokenIcon = null;
  // React prints each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

function BrokenSheet() {
  throw new RangeError('Out of range');
}
const openBrokenSheet = () => act(async () => void openSheet(() => <BrokenSheet />));

test('a tab that fails to draw leads to Backup, and can be tried again', async () => {
  mockBrokenIcon = 'bell';
  await add(core, { title: 'clinic', dueDate: '2027-01-05' });
  render(<App />);
  expect(await screen.findByText(MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Notes' })).toBeOnTheScreen();
  expect(core.logFile.read()).toMatch("Couldn't show a screen. TypeError at Icon:");
  expect(core.logFile.read()).not.toMatch('clinic');

  await press('button', 'Go to Backup');
  expect(await screen.findByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
  await press('button', 'Back');
  mockBrokenIcon = null;
  await press('button', 'Try again');
  expect(await screen.findByRole('checkbox', { name: 'clinic' })).toBeOnTheScreen();
});

test('a page that fails to draw has a way back', async () => {
  mockBrokenIcon = 'forward';
  render(<App />);
  await press('button', 'Settings');
  expect(await screen.findByText(MESSAGE)).toBeOnTheScreen();
  await press('button', 'Back');
  expect(await screen.findByLabelText('Add a task')).toBeOnTheScreen();
});

test('a crash outside every screen still leads to Backup', async () => {
  render(<App />);
  await screen.findByLabelText('Add a task');
  await openBrokenSheet();
  expect(screen.getByText('The error was “Out of range”.')).toBeOnTheScreen();
  await press('button', 'Go to Backup');
  expect(await screen.findByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
});

test('a crash is no way past the lock', async () => {
  render(<App />);
  await screen.findByLabelText('Add a task');
  act(() => useLock.setState({ isLocked: true }));
  await openBrokenSheet();
  expect(screen.getByLabelText('Enter your PIN')).toBeOnTheScreen();
  expect(screen.queryByText(/Out of range|Backup/)).toBeNull();
});
