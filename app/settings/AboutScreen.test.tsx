import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { SheetHost } from '@/components/common/SheetHost';
import { core } from '@/services/wiring';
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
beforeEach(() => {
  core.failures.clearLog();
  composeAsync.mockReset();
  openURL.mockReset().mockResolvedValue(true);
});

const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

async function sendFeedback({ feedbackAddress = '', hasComposer = true }) {
  Constants.expoConfig.extra = { feedbackAddress };
  isAvailableAsync.mockResolvedValue(hasComposer);
  render(
    <SheetHost>
      <AboutScreen />
    </SheetHost>,
    { wrapper: NavigationContainer },
  );
  await press('Send feedback');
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

describe('with an error in the log', () => {
  beforeEach(() => core.failures.report('Save & sync failed', null));

  test.each([
    [
      'Add the error log',
      [[{ recipients: [], subject, body: '\n\nError log\n2027-01-04 10:00 Save & sync failed' }]],
    ],
    ['Leave it out', [[{ recipients: [], subject }]]],
    ['Cancel', []],
  ])('"%s" decides what is written', async (answer, mails) => {
    await sendFeedback({});
    expect(composeAsync).not.toHaveBeenCalled();
    await press(answer);
    expect(composeAsync.mock.calls).toEqual(mails);
  });

  test('the log stays text in a mail link', async () => {
    await sendFeedback({ hasComposer: false });
    await press('Add the error log');
    expect(openURL.mock.lastCall[0].split('&').slice(1)).toEqual([
      'body=%0D%0A%0D%0AError%20log%0D%0A2027-01-04%2010%3A00%20Save%20%26%20sync%20failed',
    ]);
  });
});
