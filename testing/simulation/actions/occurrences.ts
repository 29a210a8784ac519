// Actions on one occurrence, past or future. None may touch another, unless it counts from it.
import { completeTask, reopenTask, setDate, skipTask } from '../driver/doing';
import { answer, isEarlierLink } from '../model/answer';
import { dueText, isSame } from '../model/days';
import { setDue } from '../model/series';
import type { Occurrence, Series } from '../model/series';
import type { World } from '../World';
import { beRefused, isUnanswered, perform, pickTarget } from './acting';
import type { Action, Suits, Target, Undo } from './acting';
import { anyTime } from './choices';

interface Kind {
  suits: Suits;
  act: (world: World, target: Target) => Promise<Undo | undefined>;
}

function whichOne({ now }: World, { series, occurrence }: Target) {
  const { due } = occurrence;
  if (series.chain.includes(occurrence))
    return isEarlierLink(series, occurrence) ? 'an earlier link' : 'the latest link';
  if (due.day === now.today) return "today's";
  return due.day < now.today ? 'a past one' : 'a future one';
}

const answering =
  (verb: string, inApp: Action['inApp'], given: Occurrence['answer']): Kind['act'] =>
  (world, { series, occurrence }) =>
    perform(world, {
      series,
      occurrence,
      name: `${verb} ${whichOne(world, { series, occurrence })}`,
      inApp,
      expect: () => answer(series, occurrence, given, world.now),
    });

/** Otherwise only its answer holds it where it is, and where it goes without that is open. */
function hasItsPlace(occurrence: Occurrence, { chain }: Series) {
  const { rule, isMoved, standing, slot, due } = occurrence;
  if (rule?.fromCompletion) return chain.includes(occurrence);
  // Known limit: once a chain has ended, one that was moved before it began is taken for a link.
  if (chain.at(-1)?.answer && slot.day > chain[0].slot.day) return false;
  return isMoved || (standing !== 'extra' && isSame(slot, due));
}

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
    hasItsPlace(each, series) &&
    (each.due.day >= today || saysTheSame(each.tick ?? series, series)),
  act: (world, target) =>
    target.occurrence.answer === 'skipped' && isEarlierLink(target.series, target.occurrence)
      ? beRefused(world, { ...target, name: 'put back an earlier link', inApp: reopenTask })
      : answering('untick', reopenTask, null)(world, target),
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
    // Counted from completion, a new date is a move even "from now on".
    const isAlwaysAMove =
      series.chain.includes(occurrence) &&
      !occurrence.answer &&
      to.day <= series.rule.until &&
      [due, to].every((each) => each.time === occurrence.dose);
    world.rings.rescheduling(series);
    return perform(world, {
      series,
      occurrence,
      name: `move ${whichOne(world, { series, occurrence })}`,
      details: `to ${dueText(to)}`,
      inApp: setDate(to, isAlwaysAMove && random.chance(0.5)),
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
  // Counted from completion, the second may rest on the first, so they are undone as the bar offers.
  const [sooner, later] =
    first.series.chain.length > 0 ? [undoSecond, undoFirst] : [undoFirst, undoSecond];
  await sooner?.();
  return later;
}

/** A run of actions on a series that counts from completion, where each rests on those before. */
export async function workOnAChain(world: World) {
  const { random, judge } = world;
  const series = random.pick(judge.series.filter(({ chain }) => chain.length > 0));
  for (let left = series ? random.between(2, 5) : 0; left > 0; left--) {
    const { suits, act } = random.pick([TICK, TICK, SKIP, UNTICK, UNTICK, MOVE]);
    const target = pickTarget(world, suits, [series]);
    if (target) await act(world, target);
  }
}
