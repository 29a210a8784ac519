import * as fc from 'fast-check';
import { RRule } from 'rrule';
import { addDays, weekdayOf } from '@/domain/time/localDate';
import cases from './cases.json';
import { nextDate, nextDates } from './dates';
import { repeatInWords } from './repeatWords';
import { anchorRule, FREQUENCIES, restartRule } from './rule';

const ruleFrom = (startDate, pattern, weekStart = 1) =>
  anchorRule({ interval: 1, weekdays: [], until: null, ...pattern }, startDate, weekStart);

test.each(cases)('$why', ({ input: { dueDate, repeat, weekStart, count }, expected }) => {
  expect(nextDates(ruleFrom(dueDate, repeat, weekStart), dueDate, count)).toEqual(expected);
});

/** The same rule in RFC 5545 terms, where "the day or the last before it" needs BYSETPOS. */
function asRRule({ freq, interval, weekdays, startDate, weekStart, monthDay }) {
  const dtstart = new Date(startDate);
  const fromMonday = (weekday) => (weekday + 6) % 7;
  const byMonthDay = {
    bymonthday: [28, 29, 30].filter((day) => day < monthDay).concat(monthDay),
    bysetpos: -1,
  };
  const extras = {
    daily: {},
    weekly: { byweekday: weekdays.map(fromMonday), wkst: fromMonday(weekStart) },
    monthly: byMonthDay,
    yearly: { ...byMonthDay, bymonth: dtstart.getUTCMonth() + 1 },
  };
  return new RRule({ freq: RRule[freq.toUpperCase()], interval, dtstart, ...extras[freq] });
}

test('agrees with the rrule package from any day on', () => {
  const weekday = fc.integer({ min: 0, max: 6 });
  const pattern = fc.record({
    freq: fc.constantFrom(...FREQUENCIES),
    interval: fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 99 })),
    weekdays: fc.uniqueArray(weekday),
  });
  fc.assert(
    fc.property(pattern, weekday, fc.nat(1500), fc.nat(1500), (chosen, weekStart, startIn, age) => {
      const rule = ruleFrom(addDays('2027-01-01', startIn), chosen, weekStart);
      const after = addDays(rule.startDate, age);
      expect(nextDate(rule, after)).toBe(
        asRRule(rule).after(new Date(after)).toISOString().slice(0, 10),
      );
    }),
    { seed: 3, numRuns: 400 },
  );
});

test.each([
  ['2027-01-05', { freq: 'weekly', interval: 2 }, 'Every 2 weeks on Tue'],
  ['2027-01-05', { freq: 'weekly', weekdays: [0, 1, 3] }, 'Every week on Mon, Wed and Sun'],
  ['2027-01-05', { freq: 'weekly', weekdays: [1, 2, 3, 4, 5] }, 'Every week on weekdays'],
  ['2027-01-31', { freq: 'monthly' }, 'Every month on the last day'],
  ['2027-01-22', { freq: 'monthly', interval: 3 }, 'Every 3 months on the 22nd'],
  ['2027-01-12', { freq: 'monthly' }, 'Every month on the 12th'],
  ['2028-02-29', { freq: 'yearly' }, 'Every year on 29 February'],
  ['2027-01-05', { freq: 'daily', until: '2028-06-01' }, 'Every day until 1 Jun 2028'],
])('from %s, %j reads "%s"', (start, pattern, words) => {
  expect(repeatInWords(ruleFrom(start, pattern), '2027-01-04')).toBe(words);
});

test('restarting takes a single weekday along and keeps "last day" where it fits', () => {
  expect(
    restartRule(ruleFrom('2027-01-05', { freq: 'weekly' }), '2027-01-05', '2027-01-07').weekdays,
  ).toEqual([weekdayOf('2027-01-07')]);
  const lastDay = ruleFrom('2027-01-31', { freq: 'monthly' });
  expect(restartRule(lastDay, '2027-01-31', '2027-04-30').monthDay).toBe(31);
  expect(restartRule({ ...lastDay, freq: 'yearly' }, '2027-01-31', '2027-04-30').monthDay).toBe(30);
  expect(restartRule(lastDay, '2027-01-31', '2027-04-29').monthDay).toBe(29);
});
