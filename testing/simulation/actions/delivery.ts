// Android's two switches that make an alarm less punctual.
import { MINUTE } from '@/testing/phone/zoneRules';
import { changeSettings } from '../driver/doing';
import type { World } from '../World';
import { openApp } from './returning';

async function setAlarmClock(world: World, usesAlarmClock: boolean) {
  world.count(`alarm clock ${usesAlarmClock ? 'on' : 'off'}`);
  await world.change((core) => changeSettings(core, { usesAlarmClock }));
  world.judge.usesAlarmClock = usesAlarmClock;
}

export async function turnAlarmClockOff(world: World) {
  if (world.phone.platform === 'android') await setAlarmClock(world, false);
}

/** In the system's settings, from which the user comes straight back. */
export async function denyExactAlarms(world: World) {
  const { phone, app } = world;
  if (phone.platform !== 'android' || !phone.allowsExact) return;
  await world.wait(MINUTE);
  world.count('exact alarms denied');
  app.kill();
  phone.denyExactAlarms();
  await openApp(world);
}

/** Mostly, so that a spell lasts for a visit or two. */
export async function putDeliveryRight(world: World) {
  const { phone, app, judge, random } = world;
  if (app.isInFront && !judge.usesAlarmClock && random.chance(0.8))
    await setAlarmClock(world, true);
  if (!app.isInFront || phone.allowsExact || !random.chance(0.8)) return;
  world.count('exact alarms allowed');
  app.leave();
  phone.allowsExact = true;
  await openApp(world);
}
