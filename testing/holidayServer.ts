import { createServer } from 'node:http';
import type { ServerResponse } from 'node:http';

export type Answer = (response: ServerResponse, country: string, year: number) => unknown;

export const json =
  (body: unknown): Answer =>
  (response) =>
    response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(body));

export const status =
  (code: number): Answer =>
  (response) =>
    response.writeHead(code).end();

const DAYS = [
  { day: '01-01', name: "New Year's Day", national: true },
  { day: '01-12', name: 'Harbour Day', national: false },
  { day: '01-12', name: 'Harbour Day', national: false },
  { day: '12-25', name: 'Christmas Day', national: true },
];

export const v3List: Answer = (response, countryCode, year) =>
  json(
    DAYS.map(({ day, name, national }, index) => ({
      date: `${year}-${day}`,
      localName: name,
      name,
      countryCode,
      global: national,
      counties: national ? null : [`${countryCode}-${index}`],
      types: ['Public'],
    })),
  )(response, countryCode, year);

const v4List: Answer = (response, countryCode, year) =>
  json(
    DAYS.map(({ day, name, national }, index) => ({
      date: `${year}-${day}`,
      name,
      countryCode,
      nationalHoliday: national,
      subdivisionCodes: national ? null : [`${countryCode}-${index}`],
      holidayTypes: ['Public'],
    })),
  )(response, countryCode, year);

/** A stand-in for both versions of Nager.Date, on loopback. A test changes its `answers`. */
export async function startHolidayServer() {
  const answers = { v3: v3List, v4: v4List };
  const asked: string[] = [];
  const server = createServer(({ url = '' }, response) => {
    asked.push(url);
    const v3 = /^\/api\/v3\/PublicHolidays\/(\d{4})\/([A-Z]{2})$/.exec(url);
    const v4 = /^\/api\/v4\/Holidays\/([A-Z]{2})\/(\d{4})$/.exec(url);
    if (v3) answers.v3(response, v3[2], Number(v3[1]));
    else if (v4) answers.v4(response, v4[1], Number(v4[2]));
    else response.writeHead(400).end();
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${server.address().port}`;
  return {
    origin,
    addresses: { v3: `${origin}/api/v3`, v4: `${origin}/api/v4` },
    answers,
    asked,
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
