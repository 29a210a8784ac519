import { readSettings } from '@/data/preferences';
import { createHolidaySource } from '@/device/holidaySource';
import { findCountries } from '@/domain/holidays/holiday';
import { json, startHolidayServer, status, v3List } from '@/testing/holidayServer';
import { createTestCore } from '@/testing/testCore';
import { loadCalendar } from './calendar';
import { refreshHolidays, refreshHolidaysIfDue, turnHolidaysOff } from './holidays';
import { changeSettings } from './settings';

let server, core, ports;
beforeEach(async () => {
  server = await startHolidayServer();
  core = createTestCore();
  ports = { source: createHolidaySource(server.addresses, core.clock), region: () => 'GB' };
  await changeSettings(core, { holidaysEnabled: true });
});
afterEach(() => server.close());

const cached = async () =>
  (await core.db.all('SELECT countryCode, year, count(*) AS n FROM holidays GROUP BY 1, 2')).map(
    ({ countryCode, year, n }) => `${countryCode} ${year}: ${n}`,
  );
const shownOn = async (date, country) =>
  (await loadCalendar(core, { view: 'month', date, weekStart: 1 }, country)).holidays;
const BOTH_YEARS = ['GB 2027: 3', 'GB 2028: 3'];

test("this year and next are stored for the phone's region, once each", async () => {
  expect(await refreshHolidays(core, ports)).toBe('updated');
  await refreshHolidays(core, ports);
  expect(await cached()).toEqual(BOTH_YEARS);
  expect(await shownOn('2027-01-12', 'GB')).toMatchObject([
    { name: 'Harbour Day', regional: true },
  ]);
});

test('with the toggle off there is no cache and no request', async () => {
  await refreshHolidays(core, ports);
  await turnHolidaysOff(core);
  expect(await cached()).toEqual([]);
  server.asked.length = 0;
  expect(await refreshHolidays(core, ports)).toBe('unwanted');
  expect(await refreshHolidaysIfDue(core, ports)).toBe('unwanted');
  expect(server.asked).toEqual([]);
});

test('the cache also goes when a restore turned the toggle off', async () => {
  await refreshHolidays(core, ports);
  await changeSettings(core, { holidaysEnabled: false });
  await refreshHolidaysIfDue(core, ports);
  expect(await cached()).toEqual([]);
});

test.each([null, '419', 'ZZ'])('nothing is asked for the region %s', async (region) => {
  expect(await refreshHolidays(core, { ...ports, region: () => region })).toBe('unwanted');
  expect(server.asked).toEqual([]);
});

test.each([status(503), status(204), json([]), json('?')])(
  'a failure keeps the cache, its date and the toggle (%#)',
  async (answer) => {
    await refreshHolidays(core, ports);
    const before = await readSettings(core.db);
    core.clock.set('2027-01-20T10:00');
    server.answers.v3 = answer;
    expect(await refreshHolidays(core, ports)).toBe('failed');
    expect(await cached()).toEqual(BOTH_YEARS);
    expect(await readSettings(core.db)).toEqual(before);
  },
);

test('this year is kept when only the next one fails, and is tried again', async () => {
  server.answers.v3 = (response, country, year) =>
    (year === 2027 ? v3List : status(204))(response, country, year);
  expect(await refreshHolidays(core, ports)).toBe('failed');
  expect(await cached()).toEqual(['GB 2027: 3']);
  server.answers.v3 = v3List;
  expect(await refreshHolidaysIfDue(core, ports)).toBe('updated');
});

test.each([
  ['the toggle went off', () => turnHolidaysOff(core)],
  ['the country changed', () => changeSettings(core, { country: 'DE' })],
])('a reply that arrives after %s is dropped', async (_name, change) => {
  server.answers.v3 = (...request) => change().then(() => v3List(...request));
  expect(await refreshHolidays(core, ports)).toBe('unwanted');
  expect(await cached()).toEqual([]);
});

test("a new country takes the old one's place, and never shows its days", async () => {
  await refreshHolidays(core, ports);
  await changeSettings(core, { country: 'DE' });
  expect(await shownOn('2027-01-01', 'DE')).toEqual([]);
  expect(await refreshHolidaysIfDue(core, ports)).toBe('updated');
  expect(await cached()).toEqual(['DE 2027: 3', 'DE 2028: 3']);
});

test('the refresh is due after a month, and at New Year, which keeps the old year', async () => {
  const outcomeAt = (wallClock) => (core.clock.set(wallClock), refreshHolidaysIfDue(core, ports));
  expect(await outcomeAt('2027-01-04T10:00')).toBe('updated');
  expect(await outcomeAt('2027-02-03T23:59')).toBe('fresh');
  expect(await outcomeAt('2027-02-04T00:00')).toBe('updated');
  expect(await outcomeAt('2027-12-31T23:59')).toBe('updated');
  expect(await outcomeAt('2028-01-01T00:00')).toBe('updated');
  expect(await cached()).toEqual([...BOTH_YEARS, 'GB 2029: 3']);
});

test('countries are found without case or accents, with the current one first', () => {
  expect(findCountries(' ALAND ', null).map(([code]) => code)).toEqual(['AX', 'NZ']);
  expect(findCountries('united', 'US').map(([code]) => code)).toEqual(['US', 'GB']);
});
