// Families of rules within which a test can tell, from a slot alone, which occurrence it is.
import isEqual from 'fast-deep-equal';
import { DateTime } from 'luxon';
import { anyMonthDay } from './randomRules';

const startOf = (unit) => (slot) => DateTime.fromISO(slot).startOf(unit).toISODate();

/**
 * One value from each part, of which the one at `optional` may be left out. Only one part differs from
 * `current`, since a save that takes one out and changes another can be read in two ways.
 */
function oneOfEach(random, parts, optional, current) {
  const changed = random.between(0, parts.length - 1);
  return parts.flatMap((part, at) => {
    if (current && at !== changed)
      return current.filter((value) => part.some((each) => isEqual(each, value)));
    return at === optional && random.chance(0.5) ? [] : random.pick(part);
  });
}

const DOSES = [
  ['08:00', '09:00'],
  ['14:00', '15:00'],
  ['20:00', '21:00'],
];

const doses = (optional) => ({
  pattern: (random, rule) => ({
    freq: 'daily',
    times: oneOfEach(random, DOSES, optional, rule?.times),
  }),
  nameOf: (slot) => [slot.slice(0, 10), DOSES.findIndex((times) => times.includes(slot.slice(11)))],
  timesFor: (slot) => DOSES.find((times) => times.includes(slot.slice(11))),
  hasParts: true,
});

const ENDS_OF_MONTH = [1, -1].map((nth) => [
  { nth: nth > 0 ? 2 : 31, of: 'day' },
  { nth: nth > 0 ? 6 : 25, of: 'day' },
  { nth, of: 5 },
  { nth: nth * 2, of: 'workday' },
]);

const daily = { pattern: () => ({ freq: 'daily' }), nameOf: startOf('day') };
const weekly = {
  pattern: (random) => ({ freq: 'weekly', weekdays: [random.between(0, 6)] }),
  nameOf: startOf('week'),
};

/** `hasParts` marks those with several occurrences in a day or month. */
export const RHYTHMS = [
  daily,
  weekly,
  doses(1),
  doses(2),
  {
    pattern: (random) => ({ freq: 'monthly', monthDays: [anyMonthDay(random)] }),
    nameOf: startOf('month'),
  },
  {
    pattern: (random, rule) => ({
      freq: 'monthly',
      monthDays: oneOfEach(random, ENDS_OF_MONTH, 1, rule?.monthDays),
    }),
    nameOf: (slot) => [slot.slice(0, 7), slot.slice(8, 10) > '15'],
    hasParts: true,
  },
  {
    pattern: (random) => ({ freq: 'yearly', month: 2, monthDays: [anyMonthDay(random)] }),
    nameOf: startOf('year'),
  },
];
