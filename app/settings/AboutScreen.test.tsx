import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { AboutScreen } from './AboutScreen';

jest.mock('@/services/wiring', () => ({ core: require('@/testing/testCore').createTestCore() }));
jest.mock('expo-constants', () => ({ expoConfig: { name: 'Notes & Co', version: '2.1.0' } }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const subject = 'Feedback on Notes & Co 2.1.0';

beforeAll(() => jest.useFakeTimers());

async function sendFeedback({ feedbackAddress = '', hasComposer = true }) {
  Constants.expoConfig.extra = { feedbackAddress };
  isAvailableAsync.mockResolvedValue(hasComposer);
  render(<AboutScreen />, { wrapper: NavigationContainer });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send feedback' })));
}

test('writes to the configured address', async () => {
  await sendFeedback({ feedbackAddress: 'dev@example.org' });
  expect(composeAsync).toHaveBeenLastCalledWith({ recipients: ['dev@example.org'], subject });
});

test('leaves the recipient empty when no address is set', async () => {
  await sendFeedback({});
  expect(composeAsync).toHaveBeenLastCalledWith({ recipients: [], subject });
});

test("uses another mail app when the system's composer has no account", async () => {
  await sendFeedback({ feedbackAddress: 'dev+app@example.org', hasComposer: false });
  expect(openURL).toHaveBeenLastCalledWith(
    'mailto:dev%2Bapp@example.org?subject=Feedback%20on%20Notes%20%26%20Co%202.1.0',
  );
});

test('says so when there is no mail app', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));
  await sendFeedback({ hasComposer: false });
  expect(screen.getByText(/^No mail app is set up/)).toBeOnTheScreen();
});
