// The user looks at a screen, and the judge looks over their shoulder.
import { readBinned, readDay, readHistory, readList, readOrbit } from '../driver/reading';
import {
  checkCalendarDay,
  checkDoneList,
  checkHistory,
  checkList,
  checkOrbit,
  SORTS,
} from '../judge/screens';
import type { Sort } from '../judge/screens';
import type { Series } from '../model/series';
import type { World } from '../World';

async function lookAtList({ app, judge, random }: World, sort: Sort) {
  const limit = random.between(1, 30);
  const page = await readList(app.core, 'open', sort, limit);
  checkList(judge, sort, await readList(app.core, 'open', sort), page, limit);
}

export async function lookAtDay({ app, judge }: World, day: number) {
  const rows = await readDay(app.core, day);
  checkCalendarDay(judge, day, rows);
  return rows;
}

export async function lookAtHistory({ app, judge }: World, series: Series) {
  if (!series.held) checkHistory(judge, series, await readHistory(app.core, series.id));
}

/** One sort of the list, the Orbit, one day and one History. */
export async function glance(world: World) {
  const { app, judge, random, now } = world;
  await lookAtList(world, random.pick(SORTS));
  checkOrbit(judge, await readOrbit(app.core));
  await lookAtDay(world, now.today + random.between(-10, 40));
  await lookAtHistory(world, random.pick(judge.series));
}

export async function lookAtEverything(world: World) {
  const { app, judge, random } = world;
  for (const sort of SORTS) await lookAtList(world, sort);
  checkDoneList(judge, await readList(app.core, 'done', random.pick(SORTS)));
  for (const series of judge.series) await lookAtHistory(world, series);
}

/** Not judged: these rows settle the choices that a change of rule leaves open. */
export async function rowsOf({ app: { core } }: World, { id }: Series, days: number[]) {
  const screens = await Promise.all([
    readList(core, 'open', 'due'),
    readHistory(core, id).then(({ rows }) => rows),
    readBinned(core, id),
    ...[...new Set(days)].map((day) => readDay(core, day)),
  ]);
  return screens.flat().filter(({ seriesId }) => seriesId === id);
}
