import { deleteSeriesOf, deleteTask, restoreTask } from '../driver/doing';
import { readBinned } from '../driver/reading';
import { answer } from '../model/answer';
import { dueText, isSame } from '../model/days';
import { sendToBin, takeFromBin } from '../model/listing';
import { isSingle, stateOf } from '../model/series';
import type { World } from '../World';
import { perform, pickTarget } from './acting';
import { lookAtHistory } from './looking';

export async function deleteOne(world: World) {
  const isDone = world.random.chance(0.4);
  const target = pickTarget(world, (each) => each.answer === (isDone ? 'done' : null));
  if (!target) return undefined;
  const { series, occurrence } = target;
  const isAllThatIsLeft =
    !series.rule &&
    series.occurrences.every(
      (each) => each === occurrence || stateOf(series, each, world.now) !== 'open',
    );
  // Whether the last of a stopped repeat is skipped or takes its series to the Bin is open.
  if (!isDone && isAllThatIsLeft && !isSingle(series)) return undefined;
  function expect() {
    if (isDone) occurrence.answer = 'binned';
    else if (isAllThatIsLeft) sendToBin(series, world.now);
    else answer(series, occurrence, 'skipped', world.now);
  }
  return perform(world, {
    ...target,
    name: 'delete one',
    inApp: deleteTask,
    expect,
    isSeriesWide: true,
  });
}

export async function deleteSeries(world: World) {
  const target = pickTarget(world, (_, series) => !isSingle(series));
  if (!target) return undefined;
  const expect = () => sendToBin(target.series, world.now);
  return perform(world, {
    ...target,
    name: 'delete a series',
    inApp: deleteSeriesOf,
    expect,
    isSeriesWide: true,
  });
}

export async function restoreSeries(world: World) {
  const series = world.random.pick(world.judge.series.filter(({ held }) => held));
  if (!series) return;
  world.count('restore a series', series.title);
  await world.change((core) => restoreTask(core, series.id));
  takeFromBin(series, world.now);
  await lookAtHistory(world, series);
}

export async function restoreOne(world: World) {
  const { judge, random, app } = world;
  const binned = judge.series.flatMap((series) =>
    series.occurrences.flatMap((occurrence) =>
      occurrence.answer === 'binned' ? { series, occurrence } : [],
    ),
  );
  if (binned.length === 0) return;
  const { series, occurrence } = random.pick(binned);
  const about = `${series.title} ${dueText(occurrence.due)}`;
  const row = (await readBinned(app.core, series.id)).find(({ slot }) =>
    isSame(slot, occurrence.slot),
  );
  if (!row) return judge.fault('lost', `${about} is not in the Bin`);
  world.count('restore one', about);
  await world.change((core) => restoreTask(core, row.id));
  occurrence.answer = 'done';
  await lookAtHistory(world, series);
}
