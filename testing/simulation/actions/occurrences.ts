// Actions on one occurrence, past or future. None of them may touch another.
import { completeTask, reopenTask, setDate, skipTask } from '../driver/doing';
import { dueText, isSame } from '../model/days';
import { answer, setDue } from '../model/series';
import type { Occurrence } from '../model/series';
import type { World } from '../World';
import { isUnanswered, perform, pickTarget } from './acting';
import type { Action, Suits, Target, Undo } from './acting';
import { anyTime } from './choices';

interface Kind {
  suits: Suits;
  act: (world: World, target: Target) => Promise<Undo | undefined>;
}

function tenseOf({ now }: World, { due }: Occurrence) {
  if (due.day === now.today) return "today's";
  return due.day < now.today ? 'a past one' : 'a future one';
}

const answering =
  (verb: string, inApp: Action['inApp'], given: Occurrence['answer']): Kind['act'] =>
  (world, { series, occurrence }) =>
    perform(world, {
      series,
      occurrence,
      name: `${verb} ${tenseOf(world, occurrence)}`,
      inApp,
      expect: () => answer(series, occurrence, given, world.now),
    });

/** Otherwise only its answer holds it where it is, and where it goes without that is open. */
const hasItsPlace = ({ isMoved, standing, slot, due }: Occurrence) =>
  isMoved || (standing !== 'extra' && isSame(slot, due));

const saysTheSame = (a, b) => a.title === b.title && a.color === b.color;

const TICK: Kind = {
  suits: (each) => each.answer !== 'done',
  act: answering('tick', completeTask, 'done'),
};

const SKIP: Kind = {
  suits: (each) => isUnanswered(each) && !!each.rule,
  act: answering('skip', skipTask, 'skipped'),
};

const UNTICK: Kind = {
  // Which text a past one then has, its own or that of a series since edited, is open.
  suits: (each, series, { today }) =>
    !isUnanswered(each) &&
    hasItsPlace(each) &&
    (each.due.day >= today || saysTheSame(each.tick ?? series, series)),
  act: answering('untick', reopenTask, null),
};

const MOVE: Kind = {
  suits: (each) => each.answer !== 'skipped' && !!each.rule && each.standing !== 'extra',
  async act(world, { series, occurrence }) {
    const { random, now } = world;
    const { due, slot } = occurrence;
    const day = random.pick([due.day, now.today]) + random.between(-2, 9);
    const time = anyTime(world);
    const to = random.pick([{ ...due, day }, { ...due, time }, { day, time }, slot]);
    if (isSame(to, due)) return undefined;
    world.rings.rescheduling(series);
    return perform(world, {
      series,
      occurrence,
      name: `move ${tenseOf(world, occurrence)}`,
      details: `to ${dueText(to)}`,
      inApp: setDate(to, false),
      expect: () => setDue(occurrence, to),
    });
  },
};

const onAny =
  ({ suits, act }: Kind) =>
  async (world: World) => {
    const target = pickTarget(world, suits);
    return target && act(world, target);
  };

export const [tick, skip, untick, moveOnce] = [TICK, SKIP, UNTICK, MOVE].map(onAny);

/** Two occurrences of one series in quick succession, and then the Undo of the first. */
export async function undoTheOneBefore(world: World) {
  const [one, other] = [0, 1].map(() => world.random.pick([TICK, SKIP, UNTICK, MOVE]));
  const first = pickTarget(world, one.suits);
  if (!first) return undefined;
  const undoFirst = await one.act(world, first);
  const suits: Suits = (each, ...rest) => each !== first.occurrence && other.suits(each, ...rest);
  const second = pickTarget(world, suits, [first.series]);
  const undoSecond = second && (await other.act(world, second));
  await undoFirst?.();
  return undoSecond;
}
