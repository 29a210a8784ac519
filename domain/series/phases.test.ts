import * as fc from 'fast-check';
import { anchorRule } from '@/domain/repeats/rule';
import { countSlots, gives, replaceSlot, slotBefore, slotsIn } from './phases';

const DAYS = 120;
const dateAt = (day) => new Date(Date.UTC(2027, 0, 4 + day)).toISOString().slice(0, 10);

const phase = fc.record({
  freq: fc.constantFrom('daily', 'weekly'),
  interval: fc.integer({ min: 1, max: 3 }),
  weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
  times: fc.subarray(['00:00', '08:00', '14:00', '23:30']),
  firstTime: fc.constantFrom('', 'T08:00', 'T12:00'),
  start: fc.nat(20),
  length: fc.nat(DAYS - 21),
});

/** Day 0 is a Monday. */
function dayByDay({ freq, interval, weekdays, times, firstTime, start, length }) {
  const slots = [dateAt(start) + firstTime];
  for (let day = start; day <= start + length; day++) {
    const falls =
      freq === 'daily'
        ? (day - start) % interval === 0
        : (Math.floor(day / 7) - Math.floor(start / 7)) % interval === 0 &&
          weekdays.includes((day + 1) % 7);
    const ofDay = times.length > 0 ? times.map((time) => `${dateAt(day)}T${time}`) : [dateAt(day)];
    if (falls || day === start) slots.push(...ofDay.filter((slot) => slot > slots[0]));
  }
  return slots;
}

test('slots are listed, counted, found and cut out as a day-by-day count has them', () => {
  fc.assert(
    fc.property(
      phase,
      fc.nat(DAYS),
      fc.constantFrom('', 'T08:00', 'T09:00'),
      (chosen, day, time) => {
        const expected = dayByDay(chosen);
        const pattern = { ...chosen, until: dateAt(chosen.start + chosen.length) };
        const repeat = anchorRule(pattern, dateAt(chosen.start), 1);
        const phases = [{ from: expected[0], through: null, repeat }];
        const probe = dateAt(day) + time;
        const before = expected.filter((slot) => slot < probe);
        const all = (each) => slotsIn(each, dateAt(0), dateAt(DAYS));

        expect(all(phases)).toEqual(expected);
        expect(countSlots(phases[0], probe)).toBe(before.length);
        expect(slotBefore(phases, probe)).toBe(before.at(-1) ?? null);
        expect(gives(phases, probe)).toBe(expected.includes(probe));
        expect(all(replaceSlot(phases, probe))).toEqual(expected.filter((slot) => slot !== probe));
      },
    ),
    { seed: 12, numRuns: 500 },
  );
});
