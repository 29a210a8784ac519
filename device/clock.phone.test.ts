import { setLocalization } from '@/testing/phone/fakeLocalization';
import { clock } from './clock';

jest.mock('expo-localization', () => require('@/testing/phone/fakeLocalization'));

test('the hour style is the switch in the system settings, whatever the region', () => {
  setLocalization({ regionCode: 'US', uses24hourClock: true });
  expect(clock.now().timeStyle).toBe('24-hour');
  setLocalization({ regionCode: 'GB', uses24hourClock: false });
  expect(clock.now().timeStyle).toBe('12-hour');
});

test.each([
  ['Sunday', 1, 0],
  ['Monday', 2, 1],
  ['Friday', 6, 5],
  ['Saturday', 7, 6],
])('a week that starts on %s', (_, firstWeekday, weekStart) => {
  setLocalization({ firstWeekday });
  expect(clock.weekStart()).toBe(weekStart);
});

test.each([
  ['en', 'US', 'monthFirst'],
  ['ja', 'JP', 'monthFirst'],
  ['en', 'GB', 'dayFirst'],
  ['en', 'DE', 'dayFirst'],
  ['en', 'IN', 'dayFirst'],
  ['ar', 'EG', 'dayFirst'],
  ['fr', null, 'dayFirst'],
  ['en', 'not a region', 'dayFirst'],
])('%s in %s writes dates %s', (languageCode, regionCode, order) => {
  setLocalization({ languageCode, regionCode });
  expect(clock.dateOrder()).toBe(order);
});
