import { json, startHolidayServer, status } from '@/testing/holidayServer';
import { createTestClock } from '@/testing/testCore';
import { createHolidaySource } from './holidaySource';

const V3 = '/api/v3/PublicHolidays/2027/GB';
const V4 = '/api/v4/Holidays/GB/2027';
const LAST_DAY = '2027-01-31T23:59';
const DAY_AFTER = '2027-02-01T00:00';
const row = (fields) => ({ date: '2027-05-03', name: 'May Day', countryCode: 'GB', ...fields });

let server;
beforeEach(async () => (server = await startHolidayServer()));
afterEach(() => server.close());

const fetchOn = (wallClock, timeOutMs?) =>
  createHolidaySource(server.addresses, createTestClock(wallClock), timeOutMs).fetch('GB', 2027);

const LIST = [
  ['2027-01-01', "New Year's Day", false],
  ['2027-01-12', 'Harbour Day', true],
  ['2027-12-25', 'Christmas Day', false],
].map(([date, name, regional]) => ({
  id: `GB/${date}/${name}`,
  countryCode: 'GB',
  date,
  name,
  type: 'Public',
  regional,
  year: 2027,
}));

test.each([LAST_DAY, DAY_AFTER])('version 3 is asked first, and is enough (%s)', async (now) => {
  expect(await fetchOn(now)).toEqual(LIST);
  expect(server.asked).toEqual([V3]);
});

test.each([404, 410])('version 4 gives the same list when version 3 answers %i', async (code) => {
  server.answers.v3 = status(code);
  expect(await fetchOn(LAST_DAY)).toEqual(LIST);
  expect(server.asked).toEqual([V3, V4]);
});

describe.each([
  ['a server error', status(500)],
  ['a refusal', status(429)],
  ['no content', status(204)],
  ['an empty list', json([])],
  ['an object', json({ title: 'Moved' })],
  ["a hotel's sign-in page", (response) => response.end('<html>Sign in</html>')],
  ['a dropped connection', (response) => response.destroy()],
  ['a date that does not exist', json([row({}), row({ date: '2027-02-30' })])],
  ['a row with no name', json([row({ name: ' ' })])],
  ['another country', json([row({ countryCode: 'FR' })])],
  ['another year', json([row({ date: '2026-05-04' })])],
])('%s', (_name, answer) => {
  test('is a failure while version 3 is promised', async () => {
    server.answers.v3 = answer;
    await expect(fetchOn(LAST_DAY)).rejects.toBeDefined();
    expect(server.asked).toEqual([V3]);
  });

  test('leads to version 4 after that', async () => {
    server.answers.v3 = answer;
    expect(await fetchOn(DAY_AFTER)).toEqual(LIST);
  });

  test('is a failure when version 4 answers the same', async () => {
    server.answers.v3 = server.answers.v4 = answer;
    await expect(fetchOn(DAY_AFTER)).rejects.toBeDefined();
  });
});

test.each([
  ['never answers', () => undefined],
  ['stops halfway', (response) => response.writeHead(200).write('[{"date":')],
])('a service that %s times out, and version 4 is not asked', async (_name, answer) => {
  server.answers.v3 = answer;
  await expect(fetchOn(DAY_AFTER, 100)).rejects.toThrow('Timed out');
  expect(server.asked).not.toContain(V4);
});

test('the time-out holds where an abort leaves the body waiting, as on Android', async () => {
  const stalled = { ok: true, json: () => new Promise(() => undefined) };
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue(stalled);
  await expect(fetchOn(LAST_DAY, 10)).rejects.toThrow('Timed out');
  fetch.mockRestore();
});

test('a repeated row is regional only if every copy is', async () => {
  server.answers.v3 = json([row({ global: false }), row({ global: true }), row({ global: false })]);
  expect(await fetchOn(LAST_DAY)).toMatchObject([{ name: 'May Day', regional: false }]);
});

test('a day off in lieu may fall in the year before', async () => {
  server.answers.v3 = json([row({ date: '2026-12-31', name: "New Year's Day" }), row({})]);
  expect(await fetchOn(LAST_DAY)).toMatchObject([{ date: '2026-12-31', year: 2027 }, {}]);
});
