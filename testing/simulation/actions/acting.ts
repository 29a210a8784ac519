// Each action is made twice: through the app's services, as a screen does, and to what is expected.
import { isRefusal, undoChange } from '../driver/doing';
import type { Core, TaskChange } from '../driver/doing';
import { dueText, isSame } from '../model/days';
import type { Now } from '../model/days';
import { isOnShow, listed } from '../model/listing';
import { isTouched, remember, writeAhead } from '../model/series';
import type { Occurrence, Series } from '../model/series';
import type { World } from '../World';
import { lookAtDay, lookAtHistory } from './looking';

export interface Target {
  series: Series;
  occurrence: Occurrence;
}

export interface Action extends Target {
  name: string;
  details?: string;
  inApp: (core: Core, id: string) => Promise<TaskChange | null>;
  expect: () => unknown;
  /** It changes more than the one occurrence. */
  isSeriesWide?: boolean;
}

export type Suits = (occurrence: Occurrence, series: Series, now: Now) => boolean;
export type Undo = () => Promise<void>;

/** Changes to a few tasks pile up, as they would not if each action chose among seventy. */
const FAVOURITES = 4;

const FURTHEST_DAYS = 5 * 365;

const isInReach = (occurrence: Occurrence, { today }: Now) =>
  isOnShow(occurrence) &&
  (occurrence.due.day <= today + FURTHEST_DAYS || occurrence.due.day === Infinity);

/** A row of the list, or a day of the Calendar: mostly a near one, and often one already touched. */
export function pickTarget(
  { judge, random, now }: World,
  suits: Suits,
  among = judge.series,
): Target | undefined {
  const isChoiceIn = (series: Series) => (each: Occurrence) =>
    isInReach(each, now) && suits(each, series, now);
  const running = among.filter(
    (series) => !series.held && series.occurrences.some(isChoiceIn(series)),
  );
  const series = random.pick(random.chance(0.5) ? running.slice(-FAVOURITES) : running);
  if (!series) return undefined;
  const distance = ({ due }: Occurrence) => Math.abs(due.day - now.today);
  const choices = series.occurrences
    .filter(isChoiceIn(series))
    .sort((a, b) => distance(a) - distance(b));
  const pool = random.pick([
    listed(series, now).filter((each) => choices.includes(each)),
    choices.slice(0, 3),
    choices.slice(0, 12),
    random.chance(0.5) ? choices.filter(isTouched) : [],
  ]);
  return { series, occurrence: random.pick(pool) ?? choices[0] };
}

export const isUnanswered = ({ answer }: Occurrence) => !answer;

/** Finds the occurrence in the Calendar and acts on it, unless the app has died. Gives any Undo. */
export async function perform(world: World, action: Action): Promise<Undo | undefined> {
  const { name, details = '', series, occurrence, inApp, expect, isSeriesWide } = action;
  if (!world.app.isInFront) return undefined;
  const { due, slot } = occurrence;
  const about = `${series.title} ${dueText(due)} ${details}`;
  const alike = (await lookAtDay(world, due.day)).filter(
    (row) => row.seriesId === series.id && isSame(row.due, due),
  );
  if (alike.length === 0) world.judge.fault('wrongCalendar', `lacks ${about}`);
  if (world.judge.hasFoundFault) return undefined;
  const { id } = alike.find((row) => isSame(row.slot, slot)) ?? alike[0];
  const putBack =
    isSeriesWide || series.chain.length > 0
      ? remember(series, ...series.occurrences)
      : remember(occurrence);

  async function follow(inModel: () => unknown) {
    await inModel();
    writeAhead(series, world.now.today);
    world.rings.checkShown();
    await lookAtHistory(world, series);
  }

  world.count(name, about);
  const change = await world.change((core) => inApp(core, id));
  await follow(expect);
  if (!change) return undefined;
  return async () => {
    if (!world.app.isInFront) return;
    world.count('undo', `${name} ${about}`);
    await world.change((core) => undoChange(core, change));
    await follow(putBack);
  };
}

/** The app has to say no, and change nothing. */
export const beRefused = (world: World, action: Omit<Action, 'expect'>) =>
  perform(world, {
    ...action,
    async inApp(core, id) {
      if (!(await action.inApp(core, id).then(() => false, isRefusal)))
        world.judge.fault('wrongRefusal', `allows ${action.name} ${action.series.title}`);
      return null;
    },
    expect() {},
  });
