// The two populations of tasks.
import { endsMonth, NO_DATE, weekdayOf } from '../model/days';
import type { Due } from '../model/days';
import { byDate } from '../model/monthDays';
import type { Rule } from '../model/rule';
import type { World } from '../World';
import { anyDay, anyOffsets, anyRule, anyTime, WEEKDAYS } from './choices';

export interface Schedule {
  first: Due;
  rule: Rule | null;
  offsets: number[];
}

const PLAIN_OFFSETS = [0, 0, 0, 0, 0, 5, 10, 30, 60, 180, 1440, 1500, 2880, 10_080, null];
const PLAIN_FREQUENCIES = [...Array(4).fill('daily'), 'weekly', 'weekly', 'monthly', 'yearly'];

export function anySchedule(world: World): Schedule {
  if (world.random.chance(0.03)) return { first: NO_DATE, rule: null, offsets: [] };
  const first = { day: anyDay(world), time: anyTime(world) };
  const rule = world.random.chance(0.8) ? anyRule(world, first) : null;
  return { first, rule, offsets: anyOffsets(world) };
}

/** Every day, week, month or year from `first`, for ever. */
export const ordinaryRule = (freq: Rule['freq'], { day, time }: Due): Rule => ({
  freq,
  interval: 1,
  fromCompletion: false,
  cycle: null,
  weekdays: [weekdayOf(day)],
  monthDays: [byDate(day)],
  times: [time],
  countsFrom: day,
  until: Infinity,
  course: null,
});

/** One time a day and one reminder, with intervals and last dates. */
export function plainSchedule(world: World): Schedule {
  const { random, now } = world;
  let day = now.today + random.between(-2, random.pick([1, 6, 40]));
  if (random.chance(0.1)) while (!endsMonth(day)) day++;
  const first = { day, time: anyTime(world) };
  const rule = {
    ...ordinaryRule(random.pick(PLAIN_FREQUENCIES), first),
    interval: random.pick([1, 1, 1, 1, 2, 3]),
    weekdays: WEEKDAYS.filter((weekday) => weekday === weekdayOf(day) || random.chance(0.3)),
    until: random.chance(0.15) ? day + random.between(0, 60) : Infinity,
  };
  const offset = random.pick(PLAIN_OFFSETS);
  return {
    first,
    rule: random.chance(0.8) ? rule : null,
    offsets: offset === null ? [] : [offset],
  };
}
