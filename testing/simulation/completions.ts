import { binTask, restoreTask } from '@/services/tasks/binning';
import {
  completeTask,
  reopenTask,
  skipOccurrence,
  undoCompletion,
} from '@/services/tasks/completion';
import type { Completion } from '@/services/tasks/completion';
import type { Ring } from '@/testing/phone/FakePhone';
import type { Button } from '@/testing/phone/InstalledApp';
import { MINUTE } from '@/testing/phone/zoneRules';
import { dateText } from './edits';
import { coveredBy, dueAfter, reminderFor } from './series';
import type { Series } from './series';
import type { World } from './World';

/** Each occurrence that a tick now could stand for, with the one after it. */
function possibleTicks({ phone, judge, today }: World, series: Series) {
  const fate = judge.fateOf(reminderFor(series, today, phone.zone));
  // The app cannot tell a reminder that rang early in another zone from one that was dropped there.
  const readings = fate === 'excused' ? [true, false] : [fate === 'rung'];
  return readings.map((rangToday) => {
    const covered = coveredBy(series, phone.epochMs, phone.zone, rangToday);
    return { covered, next: dueAfter(series, covered) };
  });
}

/** Moves the series on as a tick or skip should have, and returns the occurrence that it covered. */
async function expectMovedOn(world: World, series: Series, ticks = possibleTicks(world, series)) {
  const dueDate = (await world.openTask(series))?.dueDate ?? null;
  const matching = ticks.find(({ next }) => dateText(next?.day ?? null) === dueDate);
  if (!matching) world.judge.fault('wrongDate', `${series.title} is due ${dueDate}`);
  const { covered, next } = matching ?? ticks[0];
  Object.assign(series, { snoozeAt: null }, next ? { own: next } : { state: 'done' });
  return covered;
}

export async function tick(world: World, series: Series) {
  const { random, judge } = world;
  const before = { ...series };
  const { id } = await world.openTask(series);
  let completion: Completion;
  await world.change(async (core) => (completion = await completeTask(core, id)));
  const covered = await expectMovedOn(world, series);
  if (random.chance(0.1)) {
    world.count('undo');
    await world.change((core) => undoCompletion(core, completion));
    Object.assign(series, before);
  } else if (random.chance(0.04)) {
    world.count('reopen');
    judge.checkShown();
    await world.wait(random.between(1, 20) * MINUTE);
    await world.change((core) => reopenTask(core, id));
    const own = before.own.day > covered.day ? { ...before.own, slot: covered.slot } : covered;
    Object.assign(series, { state: 'open', own });
  }
}

export async function skip(world: World, series: Series) {
  const next = dueAfter(series, series.own);
  if (!next) return;
  const { id } = await world.openTask(series);
  await world.change((core) => skipOccurrence(core, id));
  await expectMovedOn(world, series, [{ covered: series.own, next }]);
}

const binnedTaskIds = new WeakMap<Series, string>();

export async function bin(world: World, series: Series) {
  const { id } = await world.openTask(series);
  await world.change((core) => binTask(core, id));
  binnedTaskIds.set(series, id);
  Object.assign(series, { state: 'binned', snoozeAt: null });
}

export async function restore(world: World) {
  const series = world.pickSeries('binned');
  if (!series) return;
  await world.change((core) => restoreTask(core, binnedTaskIds.get(series)));
  series.state = 'open';
}

/** The system sometimes delivers the press a second time. */
export async function press(world: World, ring: Ring, button: Button) {
  const { app, judge, phone, random } = world;
  const series = judge.reminderOf(ring)?.series;
  let hasOpened = await world.change(() => app.press(ring, button));
  if (series && button === 'done') await expectMovedOn(world, series);
  if (series && button === 'snooze') series.snoozeAt = phone.epochMs + 10 * MINUTE;
  if (random.chance(0.15)) {
    world.count('response delivered twice');
    if (!app.isInFront && random.chance(0.5)) app.kill();
    hasOpened = (await world.change(() => app.press(ring, button))) || hasOpened;
  }
  phone.shown.delete(ring.id);
  if (hasOpened) await world.readMissedList();
}
