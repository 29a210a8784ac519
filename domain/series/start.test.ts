import * as fc from 'fast-check';
import { RRule } from 'rrule';
import { firstDateFrom } from '@/domain/repeats/dates';
import { anchorRule } from '@/domain/repeats/rule';
import { everyHours } from '@/domain/repeats/times';
import { countSlots, gives, slotAfter, slotBefore, slotsIn } from './phases';
import { startPhases } from './start';

const DAY_MS = 86_400_000;
const LOOKED_AT = 40;

const dateAt = (day) => new Date(Date.UTC(2027, 0, 1 + day)).toISOString().slice(0, 10);
const asDate = (slot) => new Date(`${slot.padEnd(16, 'T00:00')}Z`);
const clock = (hour, minute) => new Date((hour * 60 + minute) * 60_000).toISOString().slice(11, 16);

const between = (min, max) => fc.integer({ min, max });
const some = (item, maxLength) => fc.uniqueArray(item, { minLength: 1, maxLength });
const weekday = between(0, 6);
const interval = fc.oneof(between(1, 3), between(1, 99));
const byMonths = fc.constantFrom('monthly', 'yearly');

function phasesOf(pattern, first, weekStart = 1) {
  const date = first.slice(0, 10);
  return startPhases(first, anchorRule(pattern, date, weekStart), date);
}

/** Each way that the app asks a series for its slots. `expected` is all of them, or the first 40. */
function expectSlots(phases, expected, probe) {
  const stepped = [];
  for (let slot = slotAfter(phases, ''); slot; slot = slotAfter(phases, slot))
    if (stepped.push(slot) === LOOKED_AT) break;
  expect(stepped).toEqual(expected);

  const [first, last] = [expected[0], expected.at(-1)];
  const listed = slotsIn(phases, first.slice(0, 10), last.slice(0, 10));
  expect(listed.slice(0, LOOKED_AT)).toEqual(expected);

  const probedMs = +asDate(first) + (probe / 1000) * (asDate(last) - asDate(first));
  const probed = new Date(probedMs).toISOString().slice(0, first.length);
  const before = expected.filter((slot) => slot < probed);
  expect(countSlots(phases[0], probed)).toBe(before.length);
  expect(slotBefore(phases, probed)).toBe(before.at(-1) ?? null);
  expect(gives(phases, probed)).toBe(expected.includes(probed));
  if (probed < last) expect(slotAfter(phases, probed)).toBe(expected.find((slot) => slot > probed));
}

describe('agrees with the rrule package', () => {
  const DAYS = [RRule.SU, RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA];
  /** Each form in our terms and in RFC 5545's. The 29th and 30th differ by our month-end rule. */
  const FORMS = {
    daily: fc.constant([{ freq: 'daily' }, {}]),
    weekdays: some(weekday, 7).map((weekdays) => [
      { freq: 'weekly', weekdays },
      { byweekday: weekdays.map((day) => DAYS[day]) },
    ]),
    'dates and the last day': fc
      .tuple(byMonths, some(fc.oneof(between(1, 28), fc.constant(31)), 4))
      .map(([freq, nths]) => [
        { freq, monthDays: nths.map((nth) => ({ nth, of: 'day' })) },
        { bymonthday: nths.map((nth) => (nth === 31 ? -1 : nth)) },
      ]),
    'weekdays of a month': fc
      .tuple(byMonths, some(fc.tuple(fc.constantFrom(1, 2, 3, 4, -1), weekday), 3))
      .map(([freq, days]) => [
        { freq, monthDays: days.map(([nth, of]) => ({ nth, of })) },
        { byweekday: days.map(([nth, of]) => DAYS[of].nth(nth)) },
      ]),
    'working days': fc
      .tuple(byMonths, some(fc.oneof(between(1, 20), between(-20, -1)), 3))
      .map(([freq, nths]) => [
        { freq, monthDays: nths.map((nth) => ({ nth, of: 'workday' })) },
        { byweekday: DAYS.slice(1, 6), bysetpos: nths },
      ]),
  };
  const setting = fc.record({
    interval,
    weekStart: weekday,
    month: between(1, 12),
    from: between(0, 1500),
    hours: fc.uniqueArray(between(0, 23), { maxLength: 12 }),
    minute: between(0, 59),
    end: fc.oneof(
      fc.constant({}),
      fc.record({ count: between(1, 30) }),
      fc.record({ daysLater: between(0, 900) }),
    ),
    probe: between(0, 1000),
  });

  test.each(Object.entries(FORMS))('on %s, at any times and with any end', (_, form) => {
    const property = fc.property(form, setting, ([days, byDays], chosen) => {
      const { weekStart, month, minute, end } = chosen;
      const hours = [...chosen.hours].sort((a, b) => a - b);
      const asSlot = (date) => date.toISOString().slice(0, hours.length > 0 ? 16 : 10);
      // BYSETPOS counts each time of each day.
      const perDay = hours.length > 0 ? hours : [0];
      const positions = byDays.bysetpos?.flatMap((nth) =>
        perDay.map((_hour, index) => nth * perDay.length - Math.sign(nth) * index),
      );
      const options = {
        ...byDays,
        freq: RRule[days.freq.toUpperCase()],
        wkst: DAYS[weekStart],
        bymonth: days.freq === 'yearly' ? month : null,
        bysetpos: positions,
        byhour: perDay,
        byminute: hours.length > 0 ? minute : 0,
      };
      const from = asDate(dateAt(chosen.from));
      const dtstart = new RRule({ ...options, dtstart: from }).after(from, true);
      const until = 'daysLater' in end && new Date(+dtstart + end.daysLater * DAY_MS);
      const lastDay = until && until.toISOString().slice(0, 10);
      const theirs = new RRule({
        ...options,
        dtstart,
        interval: chosen.interval,
        count: end.count,
        until: lastDay ? asDate(`${lastDay}T23:59`) : null,
      })
        .all((_date, index) => index < LOOKED_AT)
        .map(asSlot);
      // The package gives a day twice when two positions name it, which RFC 5545 does not.
      fc.pre(new Set(theirs).size === theirs.length);

      const pattern = {
        ...days,
        month,
        interval: chosen.interval,
        times: hours.map((hour) => clock(hour, minute)),
        until: lastDay || null,
        course: end.count && { count: end.count, unit: 'time' },
      };
      const earliest = dateAt(chosen.from);
      expect(firstDateFrom(anchorRule(pattern, earliest, weekStart), earliest)).toBe(
        theirs[0].slice(0, 10),
      );
      expectSlots(phasesOf(pattern, theirs[0], weekStart), theirs, chosen.probe);
    });
    fc.assert(property, { seed: 13, numRuns: 150 });
  });

  test('on every N hours', () => {
    const hours = fc.constantFrom(2, 3, 4, 6, 8, 12);
    const start = fc.tuple(between(0, 23), between(0, 59)).map((time) => clock(...time));
    const property = fc.property(hours, start, between(1, 39), (step, time, count) => {
      const first = `2027-01-04T${time}`;
      const theirs = new RRule({
        freq: RRule.HOURLY,
        interval: step,
        count,
        dtstart: asDate(first),
      });
      const pattern = {
        freq: 'daily',
        times: everyHours(step, time),
        course: { count, unit: 'time' },
      };
      const expected = theirs.all().map((date) => date.toISOString().slice(0, 16));
      expectSlots(phasesOf(pattern, first), expected, 500);
    });
    fc.assert(property, { seed: 13, numRuns: 100 });
  });
});

describe('agrees with a day-by-day count', () => {
  function dayByDay(start, falls) {
    const dates = [];
    for (let day = start; dates.length < LOOKED_AT; day++) if (falls(day)) dates.push(dateAt(day));
    return dates;
  }
  const dateInMonth = (day) => Number(dateAt(day).slice(8));
  /** The month-end rule. */
  const isOnDate = (day, nth) =>
    dateInMonth(day) === nth || (dateInMonth(day) < nth && dateInMonth(day + 1) === 1);

  test('on cycles', () => {
    const cycle = fc.record({ on: between(1, 30), off: between(1, 30) });
    const property = fc.property(
      cycle,
      between(0, 900),
      between(0, 1000),
      (chosen, start, probe) => {
        const expected = dayByDay(
          start,
          (day) => (day - start) % (chosen.on + chosen.off) < chosen.on,
        );
        expectSlots(phasesOf({ freq: 'daily', cycle: chosen }, expected[0]), expected, probe);
      },
    );
    fc.assert(property, { seed: 13, numRuns: 150 });
  });

  test('on dates that a short month lacks', () => {
    const nths = some(between(28, 31), 4);
    const property = fc.property(
      nths,
      between(0, 900),
      between(0, 1000),
      (chosen, start, probe) => {
        const expected = dayByDay(start, (day) => chosen.some((nth) => isOnDate(day, nth)));
        const monthDays = chosen.map((nth) => ({ nth, of: 'day' }));
        expectSlots(phasesOf({ freq: 'monthly', monthDays }, expected[0]), expected, probe);
      },
    );
    fc.assert(property, { seed: 13, numRuns: 60 });
  });

  test('on the last of a course of days, weeks, months or years', () => {
    const chosen = fc.record({
      count: between(1, 4),
      unit: fc.constantFrom('day', 'week', 'month', 'year'),
      apart: between(1, 3),
      times: fc.subarray(['00:00', '06:00', '14:00', '22:00'], { minLength: 1 }),
      skipped: between(0, 3),
      start: fc.oneof(between(27, 31), between(420, 430), between(0, 900)),
    });
    const property = fc.property(chosen, ({ count, unit, apart, times, skipped, start }) => {
      const time = times[skipped % times.length];
      let end = start + count * ({ day: 1, week: 7 }[unit] ?? 0);
      for (let months = count * ({ month: 1, year: 12 }[unit] ?? 0); months > 0;)
        if (isOnDate(++end, dateInMonth(start))) months--;
      const [first, tooLate] = [start, end].map((day) => `${dateAt(day)}T${time}`);
      const expected = [];
      for (let day = start; day <= end; day += apart) {
        const slots = times.map((each) => `${dateAt(day)}T${each}`);
        expected.push(...slots.filter((slot) => slot >= first && slot < tooLate));
      }
      const pattern = { freq: 'daily', interval: apart, times, course: { count, unit } };
      expect(slotsIn(phasesOf(pattern, first), dateAt(0), dateAt(end + 99))).toEqual(expected);
    });
    fc.assert(property, { seed: 13, numRuns: 150 });
  });
});
