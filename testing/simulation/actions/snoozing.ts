// Snoozing from the app, and the length of the button's snooze.
import { MINUTE } from '@/testing/phone/zoneRules';
import { changeSettings, snoozeTask } from '../driver/doing';
import type { World } from '../World';
import { isUnanswered, perform, pickTarget } from './acting';
import type { Suits } from './acting';

const snoozing =
  (name: string, suits: Suits, choose: (world: World) => number | null) => async (world: World) => {
    const target = pickTarget(world, suits);
    if (!target) return undefined;
    const until = choose(world);
    return perform(world, {
      ...target,
      name,
      details: until ? `to ${new Date(until).toISOString()}` : '',
      inApp: (core, id) => snoozeTask(core, id, until),
      expect: () => (target.occurrence.snoozeAt = until),
    });
  };

export const snoozeToAnyTime = snoozing(
  'snooze to any time',
  (each) => isUnanswered(each) && each.due.day !== Infinity,
  ({ random, now }) =>
    (Math.floor(now.epochMs / MINUTE) + random.between(1, random.pick([90, 1440, 7200]))) * MINUTE,
);

export const endSnooze = snoozing(
  'end a snooze',
  ({ snoozeAt }, _, now) => snoozeAt > now.epochMs,
  () => null,
);

export async function changeSnoozeLength(world: World) {
  const snoozeMinutes = world.random.pick([1, 5, 10, 15, 30, 60, 240]);
  world.count('snooze length', String(snoozeMinutes));
  await world.change((core) => changeSettings(core, { snoozeMinutes }));
  world.judge.snoozeMinutes = snoozeMinutes;
}
