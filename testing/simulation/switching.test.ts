import { PLATFORMS } from '@/testing/phone/openPhone';
import { EXCUSES } from './judge/outcomes';
import { liveThrough, WAYS } from './switching';

/** The calls after these only arm or cancel one more single alarm, so the kills stride to the last. */
const VARIED_CALLS = 11;
const STRIDE = 25;

async function live(platform, way, steps) {
  const { tally, hasSwitched, ...seen } = await liveThrough(way, platform, steps);
  const barred = Object.keys(EXCUSES).filter((excuse) => excuse !== way.mayExcuse?.[platform]);
  expect(tally.examples).toEqual([]);
  expect(barred.filter((excuse) => tally.reminders[excuse] > 0)).toEqual([]);
  expect(tally.reminders.onTime >= 2).toBe(!way.isSilent);
  expect(hasSwitched).toBe(true);
  return seen;
}

describe.each(PLATFORMS)('on %s no kill loses or doubles a ring', (platform) => {
  test.each(Object.entries(WAYS))(
    '%s',
    async (_, way) => {
      const whole = await live(platform, way, Infinity);
      let steps = 0;
      for (let seen; (seen = await live(platform, way, steps)).wasKilled;) {
        const stride =
          seen.calls < VARIED_CALLS ? 1 : Math.min(STRIDE, whole.calls - 2 - seen.calls);
        steps += Math.max(stride, 1);
      }
      expect(steps).toBeGreaterThan(whole.calls);
    },
    60_000,
  );
});
