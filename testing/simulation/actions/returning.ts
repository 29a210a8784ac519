// Opening the app, and the list of what came due meanwhile.
import { completeAll, skipAll, undoRevisions } from '../driver/doing';
import { dismissAwayReminders, readAwayList } from '../driver/reading';
import { answer } from '../model/answer';
import { dueText, isSame } from '../model/days';
import type { Row } from '../model/row';
import { remember } from '../model/series';
import type { World } from '../World';
import { lookAtHistory } from './looking';

const ANSWER_ALL_CHANCE = 0.06;
const UNDO_CHANCE = 0.25;

const linesOf = (rows: Row[]) => rows.map(({ title, due }) => `${title} ${dueText(due)}`);

async function answerAll(world: World, rows: Row[]) {
  const { judge, random, app, now } = world;
  const [name, inApp, given] = random.pick([
    ['tick all', completeAll, 'done'],
    ['skip all', skipAll, 'skipped'],
  ] as const);
  const touched = judge.series.filter(({ id }) => rows.some(({ seriesId }) => seriesId === id));
  const putBack = remember(...touched, ...touched.flatMap(({ occurrences }) => occurrences));

  async function expectList(expected: Row[]) {
    judge.writeAhead();
    world.rings.checkShown();
    judge.compare('wrongAwayList', name, linesOf(expected), linesOf(await readAwayList(app.core)));
    await lookAtHistory(world, random.pick(touched));
  }

  world.count(name, String(rows.length));
  const process = app.core;
  const ids = rows.map(({ id }) => id);
  const revisions = await world.change((core) => inApp(core, ids));
  for (const { seriesId, slot } of rows) {
    const series = touched.find(({ id }) => id === seriesId);
    const occurrence = series.occurrences.find((each) => isSame(each.slot, slot));
    answer(series, occurrence, given, now);
  }
  await expectList([]);
  if (!app.isInFront || !random.chance(UNDO_CHANCE) || app.core !== process) return;
  world.count('undo all');
  await world.change((core) => undoRevisions(core, revisions));
  putBack();
  await expectList(rows);
}

export async function dealWithAwayList(world: World) {
  const rows = await readAwayList(world.app.core);
  world.away.check(rows);
  const mayAnswer = rows.length > 0 && !world.judge.hasFoundFault;
  if (mayAnswer && world.happens(ANSWER_ALL_CHANCE)) await answerAll(world, rows);
  await dismissAwayReminders(world.app.core);
}

export async function openApp(world: World) {
  await world.open();
  if (world.app.isInFront) await dealWithAwayList(world);
}
