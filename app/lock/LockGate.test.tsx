import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Text, TextInput } from 'react-native';
import { SheetHost } from '@/components/common/SheetHost';
import { openSheet } from '@/components/common/sheets';
import { core } from '@/services/wiring';
import { loadLock, removePin, setPin } from '@/stores/lock';
import { LockGate } from './LockGate';

jest.mock('@/services/wiring', () => {
  const core = require('@/testing/testCore').createTestCore();
  const secrets = require('@/testing/memorySecrets').createMemorySecrets();
  return { core, pinLock: require('@/services/lock/pinLock').createPinLock(core, secrets) };
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

let mockIsHidden = false;
jest.mock('expo-screen-capture', () => {
  const [hide, reveal] = [true, false].map((value) => async () => void (mockIsHidden = value));
  // Android has no call for the switcher alone, and iOS needs no ban on screenshots.
  return require('react-native').Platform.OS === 'ios'
    ? { enableAppSwitcherProtectionAsync: hide, disableAppSwitcherProtectionAsync: reveal }
    : { preventScreenCaptureAsync: hide, allowScreenCaptureAsync: reveal };
});

/** Stands in for an event source. Returns its listeners, the latest first. */
function listenersOf(source) {
  const listeners = [];
  jest.spyOn(source, 'addEventListener').mockImplementation((_, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return listeners;
}
const appState = listenersOf(AppState);
const back = listenersOf(BackHandler);

const become = (state) => act(async () => appState.forEach((listener) => listener(state)));
const pressBack = () => act(async () => back.some((listener) => listener()));
const isLocked = () => screen.queryByRole('button', { name: 'Unlock' }) !== null;

async function spend(ms, state) {
  await become(state);
  core.clock.epochMs += ms;
  await become('active');
}

async function unlock() {
  fireEvent.changeText(screen.getByLabelText('Enter your PIN'), '4829');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Unlock' })));
}

async function launch() {
  await setPin('4829');
  await loadLock();
  render(
    <LockGate>
      <SheetHost>
        <TextInput aria-label="Draft" />
      </SheetHost>
    </LockGate>,
  );
}

test('starts locked, with the app mounted but hidden from screen readers', async () => {
  await launch();
  const draft = screen.getByLabelText('Draft', { includeHiddenElements: true });
  expect(draft).not.toBeVisible();
  expect(screen.queryByLabelText('Draft')).toBeNull();
  await unlock();
  expect(screen.getByLabelText('Draft') === draft).toBe(true);
  expect(draft).toBeVisible();
});

test('covers the app on leaving, and locks only after 60 s in the background', async () => {
  await launch();
  await unlock();
  await spend(600_000, 'inactive');
  expect(isLocked()).toBe(false);

  await become('background');
  expect(screen.queryByLabelText('Draft')).toBeNull();
  await spend(59_999, 'background');
  expect(screen.getByLabelText('Draft')).toBeVisible();

  await spend(60_000, 'background');
  expect(isLocked()).toBe(true);
  await spend(1, 'background');
  expect(isLocked()).toBe(true);
});

test('the back button does not reach a sheet under the lock, even one opened later', async () => {
  await launch();
  await act(async () => void openSheet(() => <Text>Discard changes?</Text>));
  await pressBack();
  expect(isLocked()).toBe(true);
  await unlock();
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByText('Discard changes?')).toBeNull();
});

test('hides the app in the task switcher for as long as a PIN is set', async () => {
  await launch();
  await unlock();
  expect(mockIsHidden).toBe(true);
  await act(removePin);
  expect(mockIsHidden).toBe(false);
});
