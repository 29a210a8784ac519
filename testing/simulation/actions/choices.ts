import { daysFrom, endsMonth, weekdayOf } from '../model/days';
import type { Due } from '../model/days';
import { byDate, namesOf } from '../model/monthDays';
import type { Rule } from '../model/rule';
import type { World } from '../World';

export const RING_STYLES = ['both', 'sound', 'vibration'] as const;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const OFFSETS = [0, 0, 0, 0, 0, 5, 10, 30, 45, 60, 180, 720, 1440, 1500, 2880, 10_080];
const MOST_OFFSETS = 5;
const LONGEST_COURSES = { time: 20, day: 21, week: 6, month: 3, year: 2 };
const FREQUENCIES = [
  'daily',
  'daily',
  'daily',
  'daily',
  'weekly',
  'weekly',
  'weekly',
  'monthly',
  'monthly',
  'yearly',
] as const;

/** No two in a day are whole half hours apart, or after a flight one could pass for the other. */
export function withAnotherOffset({ random }: World, offsets: number[]) {
  const free = OFFSETS.filter((one) =>
    offsets.every((other) => (one - other) % 30 !== 0 || Math.abs(one - other) >= 1440),
  );
  return [...offsets, random.pick(free)].slice(0, MOST_OFFSETS);
}

export function anyOffsets(world: World) {
  const count = world.random.chance(0.3) ? world.random.pick([0, 0, 2, 2, 3, 4, 5, 5]) : 1;
  let offsets = [];
  while (offsets.length < count) offsets = withAnotherOffset(world, offsets);
  return offsets;
}

/** Often in the small hours, where the clocks change, and often shared with another task. */
export const anyTime = ({ random }: World) =>
  random.pick([
    null,
    480,
    480,
    random.between(0, 6) * 30,
    random.between(0, 1439),
    random.between(0, 1439),
  ]);

export const anyFollowUpGap = ({ random }: World) => random.pick([1, 5, 10, 10, 15, 30, 60, 240]);

export const anyStyle = ({ random }: World) => random.pick(['default', 'default', ...RING_STYLES]);

export function anyDay({ random, now }: World) {
  let day = now.today + random.between(random.pick([-2, -2, -2, -40]), random.pick([1, 6, 40]));
  if (random.chance(0.1)) while (!endsMonth(day)) day++;
  return day;
}

export const inTimeOrder = (times: Due['time'][]) => [...times].sort((a, b) => a - b);

/** A time of day that is none of these. */
export function anotherTime(world: World, times: Due['time'][]): number {
  const time = anyTime(world);
  return time === null || times.includes(time) ? anotherTime(world, times) : time;
}

function anyTimes(world: World, first: Due['time'], isDaily: boolean) {
  const { random } = world;
  const times = [first];
  if (first === null || !random.chance(isDaily ? 0.35 : 0.15)) return times;
  const isEveryNHours = isDaily && random.chance(0.35);
  const count = random.pick(isEveryNHours ? [2, 3, 4, 6, 8, 12] : [2, 2, 3, 3, 4]);
  while (times.length < count)
    times.push(isEveryNHours ? (times.at(-1) + 1440 / count) % 1440 : anotherTime(world, times));
  return inTimeOrder(times);
}

/** Few days are the last of anything, so those are mostly named that way. */
export function anyNameOf({ random }: World, day: number) {
  const names = namesOf(day);
  const last = random.pick(names.filter(({ nth }) => nth === -1));
  return random.pick([
    byDate(day),
    last ?? byDate(day),
    last ?? random.pick(names),
    random.pick(names),
  ]);
}

export function anyCourse({ random }: World, freq: Rule['freq']): Rule['course'] {
  const isSparse = freq === 'monthly' || freq === 'yearly';
  const unit = random.pick(
    isSparse
      ? (['time', 'month', 'year'] as const)
      : (['time', 'time', 'day', 'day', 'week', 'month'] as const),
  );
  return { unit, count: random.between(1, freq === 'yearly' ? 3 : LONGEST_COURSES[unit]) };
}

/** The days of a rule whose first occurrence is on `day`. */
export function anyRhythm(world: World, day: number) {
  const { random } = world;
  const freq = random.pick(FREQUENCIES);
  const cycles = [
    { on: 21, off: 7 },
    ...[3, 6].map((most) => ({ on: random.between(1, most), off: random.between(1, most) })),
  ];
  const cycle = freq === 'daily' && random.chance(0.2) ? random.pick(cycles) : null;
  const others = daysFrom(1, random.pick([0, 0, 0, 1, 1, 3])).map(
    () => day + random.between(1, 27),
  );
  return {
    countsFrom: day,
    freq,
    interval: cycle ? 1 : random.pick([1, 1, 1, 1, 2, 3]),
    fromCompletion: false,
    cycle,
    weekdays: WEEKDAYS.filter((weekday) => weekday === weekdayOf(day) || random.chance(0.25)),
    monthDays: [day, ...new Set(others)].map((each) => anyNameOf(world, each)),
  };
}

export function anyWait({ random }: World, time: Due['time']) {
  const freq = random.pick(['daily', 'daily', 'daily', ...FREQUENCIES] as const);
  const interval = random.between(1, freq === 'daily' ? 5 : 2);
  return { fromCompletion: true, freq, interval, cycle: null, times: [time] };
}

export function anyRule(world: World, { day, time }: Due): Rule {
  const { random } = world;
  const rhythm = anyRhythm(world, day);
  const rule = {
    ...rhythm,
    ...(random.chance(0.15)
      ? anyWait(world, time)
      : { times: anyTimes(world, time, rhythm.freq === 'daily') }),
  };
  const course = random.chance(0.22) ? anyCourse(world, rule.freq) : null;
  const until = !course && random.chance(0.15) ? day + random.between(0, 60) : Infinity;
  return { ...rule, course, until };
}
