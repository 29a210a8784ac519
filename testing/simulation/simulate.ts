import type { Ports } from '@/services/core';
import { TAP } from '@/testing/phone/fakeNotifications';
import { DAY, MINUTE } from '@/testing/phone/zoneRules';
import { seededRandom } from '@/testing/seededRandom';
import { bin, press, restore, skip, tick } from './completions';
import {
  add,
  changeDefaultStyle,
  changeOffset,
  changeTime,
  moveFromNowOn,
  moveOnce,
  rename,
  restyle,
} from './edits';
import type { Series } from './series';
import type { Tally } from './tally';
import { World, ZONES } from './World';

type Event = [weight: number, name: string, happen: (world: World) => Promise<unknown>];

const onAnyTask =
  (act: (world: World, series: Series) => Promise<unknown>) => async (world: World) => {
    const series = world.pickSeries('open');
    if (series) await act(world, series);
  };

const onAnyNotification = (button) => async (world: World) => {
  const ring = world.random.pick([...world.phone.shown.values()]);
  if (ring) await press(world, ring, button);
};

const minutes = ({ random }: World, least: number, most: number) =>
  random.between(least, most) * MINUTE;

async function happen(world: World, events: Event[]) {
  let draw = world.random.fraction() * events.reduce((sum, [weight]) => sum + weight, 0);
  const [, name, action] = events.find(([weight]) => (draw -= weight) < 0);
  world.count(name);
  await action(world);
  world.judge.checkShown();
}

const IN_THE_APP: Event[] = [
  [12, 'tick', onAnyTask(tick)],
  [4, 'add', add],
  [1, 'rename', onAnyTask(rename)],
  [1, 'alert style', onAnyTask(restyle)],
  [0.3, 'default alert style', changeDefaultStyle],
  [1, 'offset', onAnyTask(changeOffset)],
  [1, 'time', onAnyTask(changeTime)],
  [1.5, 'move once', onAnyTask(moveOnce)],
  [1, 'move from now on', onAnyTask(moveFromNowOn)],
  [1, 'skip', onAnyTask(skip)],
  [2, 'bin', onAnyTask(bin)],
  [1, 'restore', restore],
  [1, 'Done in front', onAnyNotification('done')],
  [1, 'Snooze in front', onAnyNotification('snooze')],
  [2, 'stay in front', (world) => world.wait(minutes(world, 1, 90))],
];

async function visitTheApp(world: World) {
  await world.open();
  for (let left = world.random.between(0, 3); left > 0; left--) await happen(world, IN_THE_APP);
}

async function switchOff(world: World) {
  world.app.kill();
  world.phone.switchOff();
  await world.wait(minutes(world, 1, world.random.pick([3, 600])));
  world.phone.switchOn();
}

async function forceStop(world: World) {
  world.app.kill();
  world.phone.forceStop();
  await comeBackSoon(world);
}

/** Mostly, but not always, so that mishaps also overlap. */
async function comeBackSoon(world: World) {
  await world.wait(minutes(world, 0, world.random.pick([10, 600])));
  if (world.random.chance(0.7)) await visitTheApp(world);
}

async function fly(world: World) {
  const { phone, judge, random } = world;
  phone.flyTo(random.pick(ZONES.filter((zone) => zone !== phone.zone)));
  judge.flew();
  await comeBackSoon(world);
}

async function refreshInBackground(world: World) {
  const { app, phone } = world;
  if (phone.isForceStopped) return;
  await world.run(() => {
    app.start();
    return app.finish(app.core.reminders.sync());
  });
}

const IN_DAILY_LIFE: Event[] = [
  [30, 'open', visitTheApp],
  [10, 'Done', onAnyNotification('done')],
  [6, 'Snooze', onAnyNotification('snooze')],
  [2, 'tap', onAnyNotification(TAP)],
  [5, 'swipe away', async ({ phone }) => phone.shown.clear()],
  [8, 'process ended', async ({ app }) => app.kill()],
  [2, 'background refresh', refreshInBackground],
  [3, 'reboot', switchOff],
  [1.5, 'force-stop', forceStop],
  [3, 'flight', fly],
  [0.2, 'weeks away', (world) => world.wait(world.random.between(5, 45) * DAY)],
];

export interface Life {
  platform: 'ios' | 'android';
  seed: number;
  days: number;
  tamper?: (ports: Ports) => Ports;
}

async function live(world: World, days: number) {
  const { phone, app, random } = world;
  const end = phone.epochMs + days * DAY;
  await world.open();
  for (let left = random.pick([2, 20, 50, 70]); left > 0; left--) await add(world);
  // After a fault the app and the judge disagree, so the rest would only repeat it.
  const faultsBefore = world.tally.examples.length;
  while (phone.epochMs < end && world.tally.examples.length === faultsBefore) {
    app.leave();
    await world.wait(minutes(world, 1, random.pick([30, 1440, 2880])));
    await happen(world, IN_DAILY_LIFE);
  }
  app.leave();
  await world.open();
  await app.driver.close();
}

/** Lives one user's months, and adds what was seen to `tally`. The same seed gives the same life. */
export async function simulate({ platform, seed, days, tamper }: Life, tally: Tally) {
  // Ids settle the order of reminders in the same minute, so they are seeded too.
  const { randomUUID } = crypto;
  const ids = seededRandom(seed);
  crypto.randomUUID = () => `${ids.between(1e9, 2e9)}-0-0-0-${ids.between(1e9, 2e9)}`;
  try {
    await live(new World(platform, seed, tally, tamper), days);
  } finally {
    crypto.randomUUID = randomUUID;
  }
}
