import { nthsOf, onDates } from '@/domain/repeats/monthDays';
import { COURSE_UNITS, FREQUENCIES } from '@/domain/repeats/rule';
import { everyHours, HOUR_STEPS } from '@/domain/repeats/times';

const several = (random, draw) => Array.from({ length: random.between(1, 3) }, draw);

/** A date, a weekday or a working day of a month. */
export function anyMonthDay(random) {
  const of = random.pick(['day', 'workday', random.between(0, 6)]);
  return { nth: random.pick(nthsOf(of)), of };
}

export const anyCycle = (random) => ({ on: random.between(1, 5), off: random.between(1, 3) });

export const anyCourse = (random) => ({
  count: random.between(1, 9),
  unit: random.pick(['time', 'time', 'day', ...COURSE_UNITS]),
});

export function anyTimes(random) {
  const time = () => random.pick(['08:00', '09:00', '14:00', '20:00', '23:30']);
  if (random.chance(0.2)) return everyHours(random.pick(HOUR_STEPS), time());
  return [...new Set([time(), ...several(random, time)])];
}

/** Any rule that the editor can set. */
export function anyPattern(random) {
  const monthDays = several(random, () => anyMonthDay(random));
  const pace = { freq: random.pick(['daily', ...FREQUENCIES]), interval: random.between(1, 3) };
  const pattern = random.pick([
    { freq: 'daily' },
    { freq: 'daily', cycle: anyCycle(random) },
    { freq: 'weekly', weekdays: several(random, () => random.between(0, 6)) },
    { freq: 'monthly', monthDays: onDates(...several(random, () => random.between(1, 31))) },
    { freq: 'monthly', monthDays },
    { freq: 'yearly', monthDays, month: random.between(1, 12) },
    pace,
    ...Array(3).fill({ ...pace, fromCompletion: true }),
  ]);
  return {
    ...pattern,
    ...(!pattern.fromCompletion && random.chance(0.3) && { times: anyTimes(random) }),
    ...(random.chance(0.3) && { course: anyCourse(random) }),
  };
}
