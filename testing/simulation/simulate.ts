import { TAP } from '@/testing/phone/fakeNotifications';
import { DAY, MINUTE } from '@/testing/phone/zoneRules';
import { seededRandom } from '@/testing/seededRandom';
import type { Undo } from './actions/acting';
import { deleteOne, deleteSeries, restoreOne, restoreSeries } from './actions/binning';
import { pressOld, pressShown } from './actions/buttons';
import { denyExactAlarms, putDeliveryRight, turnAlarmClockOff } from './actions/delivery';
import { glance, lookAtEverything } from './actions/looking';
import {
  moveOnce,
  skip,
  tick,
  undoTheOneBefore,
  untick,
  workOnAChain,
} from './actions/occurrences';
import { openApp } from './actions/returning';
import { changeDate, changeMonthDay, changeWeekdays } from './actions/ruleDays';
import * as rules from './actions/rules';
import { addTime, changeTime, changeTimeSooner, swapTime, takeTimeOut } from './actions/ruleTimes';
import { changeSnoozeLength, endSnooze, snoozeToAnyTime } from './actions/snoozing';
import * as tasks from './actions/tasks';
import { isRefusal } from './driver/doing';
import type { Tally } from './judge/tally';
import { World, ZONES } from './World';
import type { Life } from './World';

/** An action that may find nothing to act on counts itself, and so has no name here. */
type Event = [weight: number, happen: (world: World) => Promise<Undo | void>, name?: string];

export const TASK_COUNTS = [2, 20, 50, 70];
const UNDO_CHANCE = 0.12;

const minutes = ({ random }: World, least: number, most: number) =>
  random.between(least, most) * MINUTE;

async function happen(world: World, events: Event[]) {
  const { random, judge, rings } = world;
  if (judge.hasFoundFault) return;
  let draw = random.fraction() * events.reduce((sum, [weight]) => sum + weight, 0);
  const [, action, name] = events.find(([weight]) => (draw -= weight) < 0);
  if (name) world.count(name);
  const undo = await action(world);
  if (undo && random.chance(UNDO_CHANCE)) await undo();
  judge.writeAhead();
  rings.checkShown();
}

const IN_THE_APP: Event[] = [
  [12, tick],
  [2, untick],
  [2, skip],
  [4, moveOnce],
  [1, undoTheOneBefore],
  [1.2, workOnAChain],
  [4, tasks.add],
  [1, tasks.rename],
  [1, tasks.restyle],
  [0.5, tasks.recolour],
  [0.5, tasks.reorder],
  [0.3, tasks.changeDefaultStyle],
  [2, tasks.changeReminders],
  [1, tasks.changeKeepReminding],
  [1.5, snoozeToAnyTime],
  [0.8, endSnooze],
  [0.3, changeSnoozeLength],
  [0.1, turnAlarmClockOff],
  [0.03, denyExactAlarms],
  [0.3, takeOff, 'flight with the app in front'],
  [2.5, changeTime],
  [0.8, changeTimeSooner],
  [2.5, changeDate],
  [2, changeWeekdays],
  [1.5, changeMonthDay],
  [1.2, addTime],
  [1, takeTimeOut],
  [1.2, swapTime],
  [0.8, rules.startCourse],
  [1.2, rules.changeCourse],
  [0.8, rules.countFromCompletion],
  [0.5, rules.fixDays],
  [1, rules.changeInterval],
  [1.5, rules.changeFrequency],
  [1, rules.changeEnd],
  [0.6, rules.stopRepeat],
  [0.3, rules.takeDateOff],
  [1, rules.startRepeat],
  [1, rules.redate],
  [1.5, deleteOne],
  [1.5, deleteSeries],
  [0.5, restoreOne],
  [1.3, restoreSeries],
  [1, pressShown('done')],
  [2, pressShown('snooze')],
  [2, pressOld],
  [2, (world) => world.wait(minutes(world, 1, 90)), 'stay in front'],
  [1, lookAtEverything, 'look at every screen'],
];

/** What the user had yet to do when a kill ended their visit. */
const leftOver = new WeakMap<World, number>();

async function visitTheApp(world: World) {
  world.count('open');
  await openApp(world);
  await putDeliveryRight(world);
  let left = (leftOver.get(world) ?? 0) + world.random.between(0, 6) + Number(world.happens(0.2));
  for (; left > 0 && world.app.isInFront; left--) await happen(world, IN_THE_APP);
  leftOver.set(world, left);
  await glance(world);
}

/** Not before the wake has had its turn. */
async function bringToFront(world: World) {
  while (!world.app.isInFront) {
    if (world.rings.isSyncCut) await world.wait(15 * MINUTE);
    await openApp(world);
  }
}

async function switchOff(world: World) {
  world.app.kill();
  world.phone.switchOff();
  await world.wait(minutes(world, 1, world.random.pick([3, 600])));
  await world.switchOn();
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

function takeOff(world: World) {
  return world.flyTo(world.random.pick(ZONES.filter((zone) => zone !== world.phone.zone)));
}

async function fly(world: World) {
  await takeOff(world);
  await comeBackSoon(world);
}

async function swipeAway({ phone, rings }: World) {
  rings.swiping();
  phone.shown.clear();
}

async function refreshInBackground(world: World) {
  if (!world.phone.isForceStopped) await world.sync();
}

const IN_DAILY_LIFE: Event[] = [
  [30, visitTheApp],
  [10, pressShown('done')],
  [6, pressShown('snooze')],
  [2, pressShown(TAP)],
  [3, pressOld],
  [5, swipeAway, 'swipe away'],
  [8.5, async ({ app }) => app.kill(), 'process ended'],
  [2, refreshInBackground, 'background refresh'],
  [3.2, switchOff, 'reboot'],
  [1.6, forceStop, 'force-stop'],
  [3.2, fly, 'flight'],
  [0.22, (world) => world.wait(world.random.between(5, 45) * DAY), 'weeks away'],
];

async function live(world: World, { days, taskCount }: Life) {
  const { phone, app, random, judge } = world;
  const end = phone.epochMs + days * DAY;
  for (let left = taskCount; left > 0; left--) {
    await bringToFront(world);
    await tasks.add(world);
  }
  while (phone.epochMs < end && !judge.hasFoundFault) {
    app.leave();
    await world.wait(minutes(world, 1, random.pick([30, 1440, 2880])));
    await happen(world, IN_DAILY_LIFE);
    while (!(phone.allowsExact && judge.usesAlarmClock) && !judge.hasFoundFault) {
      app.leave();
      await comeBackSoon(world);
    }
  }
  if (judge.hasFoundFault) return;
  app.leave();
  await bringToFront(world);
  await lookAtEverything(world);
}

/** Lives one user's months, and adds what was seen to `tally`. The same seed gives the same life. */
export async function simulate(life: Life, tally: Tally) {
  // Ids settle the order of reminders in the same minute, so they are seeded too.
  const { randomUUID } = crypto;
  const ids = seededRandom(life.seed);
  crypto.randomUUID = () => `${ids.between(1e9, 2e9)}-0-0-0-${ids.between(1e9, 2e9)}`;
  const world = new World(life, tally);
  const { taskCount = world.random.pick(TASK_COUNTS) } = life;
  try {
    await live(world, { ...life, taskCount });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    world.judge.fault('wrongRefusal', error.message);
  } finally {
    crypto.randomUUID = randomUUID;
    await world.app.driver.close();
  }
  return { taskCount };
}
