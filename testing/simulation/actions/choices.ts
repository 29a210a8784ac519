import { endsMonth, weekdayOf } from '../model/days';
import type { Due } from '../model/days';
import { countingFrom } from '../model/rule';
import type { Rule } from '../model/rule';
import type { World } from '../World';

export const RING_STYLES = ['both', 'sound', 'vibration'] as const;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const OFFSETS = [0, 0, 0, 0, 0, 5, 10, 30, 60, 180, 720, 1440, 1500, 2880, 10_080];
/** No two are whole half hours apart, or after a flight one could pass for the other. */
const SETS_OF_OFFSETS = [[], [], [0, 10], [5, 1440], [10, 45, 2880]];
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

export const anyOffsets = ({ random }: World) =>
  random.chance(0.2) ? random.pick(SETS_OF_OFFSETS) : [random.pick(OFFSETS)];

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

export const anyStyle = ({ random }: World) => random.pick(['default', 'default', ...RING_STYLES]);

export function anyDay({ random, now }: World) {
  let day = now.today + random.between(random.pick([-2, -2, -2, -40]), random.pick([1, 6, 40]));
  if (random.chance(0.1)) while (!endsMonth(day)) day++;
  return day;
}

export function anyRule({ random }: World, { day, time }: Due): Rule {
  return {
    ...countingFrom(day),
    freq: random.pick(FREQUENCIES),
    interval: random.pick([1, 1, 1, 1, 2, 3]),
    weekdays: WEEKDAYS.filter((weekday) => weekday === weekdayOf(day) || random.chance(0.25)),
    time,
    until: random.chance(0.15) ? day + random.between(0, 60) : Infinity,
  };
}
