import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { isLocalDate, weeksOfMonth } from './localDate';
import { epochMsAt, toInstant, wallClockAt } from './moment';

test.each([
  ['2027-03-28T01:30', 'Europe/London', '2027-03-28T01:30'],
  ['2027-10-31T01:30', 'Europe/London', '2027-10-31T00:30'],
  ['2027-03-14T02:30', 'America/New_York', '2027-03-14T07:30'],
  ['2027-11-07T01:30', 'America/New_York', '2027-11-07T05:30'],
  ['2027-10-03T02:15', 'Australia/Lord_Howe', '2027-10-02T15:45'],
  ['2027-04-04T02:30', 'Pacific/Auckland', '2027-04-03T13:30'],
  ['2027-01-05T08:00', 'Asia/Kathmandu', '2027-01-05T02:15'],
])('%s in %s is %s UTC', (wallClock, zone, utc) => {
  expect(toInstant(epochMsAt(wallClock, zone))).toBe(`${utc}:00.000Z`);
});

test('the cached offsets agree with the zone database', () => {
  const zones = fc.constantFrom(
    'Europe/London',
    'America/Santiago',
    'Africa/Casablanca',
    'Pacific/Chatham',
  );
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
  fc.assert(
    fc.property(zones, instants, (zone, epochMs) => {
      expect(wallClockAt(epochMs, zone)).toBe(
        DateTime.fromMillis(epochMs, { zone }).toFormat("yyyy-MM-dd'T'HH:mm"),
      );
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test('a zone that the engine does not know follows its local time', () => {
  expect(epochMsAt('2027-07-05T08:00', 'Nowhere/Known')).toBe(new Date(2027, 6, 5, 8).getTime());
});

test('only real dates are dates', () => {
  const texts = ['2028-02-29', '2027-02-29', '2027-04-31', '2027-13-01', '2027-1-1', ''];
  expect(texts.filter(isLocalDate)).toEqual(['2028-02-29']);
});

test('a month takes as many weeks as it needs', () => {
  expect(weeksOfMonth('2027-02-10', 1).map((week) => week[0])).toEqual([
    '2027-02-01',
    '2027-02-08',
    '2027-02-15',
    '2027-02-22',
  ]);
  expect(weeksOfMonth('2027-01-10', 0)).toHaveLength(6);
});
