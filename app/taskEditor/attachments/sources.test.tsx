import { openSettings } from 'expo-linking';
import { ask } from '@/components/common/dialogs';
import { askForSource } from './sources';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('@/components/common/dialogs', () => ({ ask: jest.fn() }));
jest.mock('@/services/wiring', () => ({ picker: { takePhoto: async () => 'denied' } }));

test('a denied camera explains itself and links to the settings', async () => {
  const answer = (label) => async (question) =>
    question.answers.find((option) => option.label === label).value;
  ask.mockImplementationOnce(answer('Take a photo'));
  ask.mockImplementationOnce(answer('Open settings'));

  expect(await (await askForSource())()).toEqual([]);
  expect(ask.mock.lastCall[0].message).toMatch('allow this app to use the camera');
  expect(openSettings).toHaveBeenCalledTimes(1);
});
