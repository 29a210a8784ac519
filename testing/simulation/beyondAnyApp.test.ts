import { DAY } from '@/testing/phone/zoneRules';
import { ordinaryRule } from './actions/newTasks';
import { openApp } from './actions/returning';
import { addWith } from './actions/tasks';
import { newTally } from './judge/tally';
import { dueFrom } from './model/days';
import { World } from './World';

test('the floor gives a daily task one place, and each ring of every second day its own', async () => {
  const tally = newTally();
  const scripted = { start: Date.UTC(2027, 4, 1, 0, 0, 30), zone: 'Europe/London' };
  const world = new World({ platform: 'ios', seed: 1, days: 40, scripted }, tally);
  const first = dueFrom('2027-05-01T08:00');
  await openApp(world);
  for (const interval of [1, 1, 2, 2, 2, 2, 2]) {
    const rule = { ...ordinaryRule('daily', first), interval };
    await addWith(world, { first, rule, offsets: [0] }, null);
  }
  world.app.kill();
  await world.wait(40 * DAY);
  await openApp(world);
  expect(tally.examples).toEqual([]);
  expect(tally.beyondAnyApp).toBe(5 * 20 - (64 - 2));
  expect(tally.reminders.pastNotice).toBe(5 * 20 - (60 - 2));
});
