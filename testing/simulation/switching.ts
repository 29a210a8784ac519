// Scripted lives of one task, each with one change between standing and single alarms.
import { DAY, HOUR, MINUTE } from '@/testing/phone/zoneRules';
import { perform } from './actions/acting';
import { restoreSeries } from './actions/binning';
import { changeOf } from './actions/changingRules';
import { ordinaryRule } from './actions/newTasks';
import { openApp } from './actions/returning';
import { addWith } from './actions/tasks';
import { completeTask, deleteSeriesOf, setDate, skipTask } from './driver/doing';
import { newTally } from './judge/tally';
import { answer } from './model/answer';
import { dueFrom, isSame } from './model/days';
import { sendToBin } from './model/listing';
import { setDue } from './model/series';
import { World } from './World';

/** Monday at 07:00. London's clocks skip 01:30 on 28 March, 41 days on. */
const SCRIPTED = { start: Date.UTC(2027, 1, 15, 7, 0, 30), zone: 'Europe/London' };
const FIRST = '2027-02-15T08:00';

const onFirst = (inApp, inModel) => (world, series) => {
  const [occurrence] = series.occurrences;
  const expect = () => inModel(series, occurrence, world.now);
  return perform(world, { name: 'act', series, occurrence, inApp, expect, isSeriesWide: true });
};

const answering = (given) => (series, occurrence, now) => answer(series, occurrence, given, now);
const tickEarly = onFirst(completeTask, answering('done'));
const skipEarly = onFirst(skipTask, answering('skipped'));
const bin = onFirst(deleteSeriesOf, (series, _, now) => sendToBin(series, now));

const LATER = dueFrom('2027-02-15T11:00');
const move = onFirst(setDate(LATER, false), (_, occurrence) => setDue(occurrence, LATER));
const retime = changeOf(
  'new time',
  ({ slot }) => isSame(slot, dueFrom('2027-02-17T08:00')),
  (_, shown, { occurrence }) => {
    const slot = { ...occurrence.slot, time: LATER.time };
    return { rule: { ...shown, times: [slot.time] }, slot, inApp: setDate(slot, true) };
  },
);

async function stayAway(world, ms) {
  world.app.kill();
  await world.wait(ms);
}

/** With no wake, so that the change is left to the next run. */
const away =
  (ms, before = undefined) =>
  async (world, series) => {
    world.phone.runsTasks = false;
    await before?.(world, series);
    await stayAway(world, ms);
    world.phone.runsTasks = true;
  };

const nextRun = (world) =>
  world.phone.platform === 'ios' ? openApp(world) : world.phone.runTask();

/** Android is told with the app closed. An iPhone has it in front. */
const flyTo = (zone) => (world) => {
  if (world.phone.platform === 'android') world.app.kill();
  return world.flyTo(zone);
};

export const WAYS = {
  'ticked early': { act: tickEarly },
  'ticked early, monthly': { freq: 'monthly', act: tickEarly, days: 62 },
  'an early tick undone': { before: tickEarly, act: (_, __, undo) => undo() },
  'the ticked one passed': { before: away(2 * HOUR, tickEarly) },
  'skipped, weekly': { freq: 'weekly', act: skipEarly, days: 22 },
  moved: { act: move },
  'the first ring of one not yet started': { first: '2027-02-18T08:00', before: away(74 * HOUR) },
  'a flight west': { before: (world) => world.wait(2 * HOUR), act: flyTo('America/New_York') },
  // Killed before its record, the app on an iPhone cannot tell that the flight came before the ring.
  'a flight east': { act: flyTo('Asia/Tokyo'), mayExcuse: { ios: 'passedOver' } },
  'a new time': { act: retime },
  'sent to the Bin': { act: bin, isSilent: true },
  'taken from the Bin': { before: bin, act: restoreSeries },
  'a clock change coming': { first: '2027-02-16T01:30', before: away(13 * DAY), days: 32 },
  'a clock change over': {
    first: '2027-02-16T01:30',
    before: away(9 * DAY, async (world) => {
      await stayAway(world, 39 * DAY);
      await openApp(world);
    }),
  },
};

const standingOn = (phone) =>
  phone.alarms.flatMap(({ repeats, at }) => (repeats ? `${repeats.type} ${at}` : [])).sort();

/** Kills the sync after `steps`. `calls` is how many alarms it had armed or cancelled by then. */
export async function liveThrough(way, platform, steps: number, tamper = undefined) {
  const { freq = 'daily', before, act = nextRun, days = 9 } = way;
  const tally = newTally();
  let callsAtKill;
  const trace = (line) => line.includes(': kill') && (callsAtKill = world.alarmCalls);
  const world = new World(
    { platform, seed: steps, days, scripted: SCRIPTED, trace, tamper },
    tally,
  );
  const { app, phone } = world;
  const first = dueFrom(way.first ?? FIRST);
  await openApp(world);
  const series = await addWith(
    world,
    { first, rule: ordinaryRule(freq, first), offsets: [0] },
    null,
  );
  const prepared = await before?.(world, series);

  const [standing, calls] = [standingOn(phone), world.alarmCalls];
  world.nextKill = steps;
  await act(world, series, prepared);
  const seen = { wasKilled: !!callsAtKill, calls: (callsAtKill ?? world.alarmCalls) - calls };
  await stayAway(world, 2 * MINUTE);
  const hasSwitched = String(standingOn(phone)) !== String(standing);
  // No later wake may mend what this one left.
  phone.runsTasks = false;
  await stayAway(world, days * DAY);
  await openApp(world);
  await app.driver.close();
  return { ...seen, hasSwitched, tally };
}
