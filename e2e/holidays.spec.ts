import { changeSettings } from '@/services/settings';
import { startHolidayServer, status } from '@/testing/holidayServer';
import { expect, test as base } from './support/fixtures';
import type { Phone } from './support/Phone';

const SERVICE = /^https:\/\/(date\.nager\.at|nagerholidays\.com)\/api\//;
const FAILURE = "Couldn't update holidays";

/** The phone is offline until `goOnline`, which passes the service's requests to a stand-in. */
const test = base.extend({
  service: async ({ page }, use) => {
    const server = await startHolidayServer();
    const goOnline = () =>
      page.route(SERVICE, async (route) => {
        const reply = await fetch(server.origin + new URL(route.request().url()).pathname);
        const headers = { 'access-control-allow-origin': '*' };
        await route.fulfill({ status: reply.status, headers, body: await reply.text() });
      });
    await use({ ...server, goOnline });
    await server.close();
  },
});
test.use({ expectedRequests: SERVICE });

const toggle = (phone: Phone) => phone.page.getByRole('switch', { name: 'Holidays' });
const newYear = (phone: Phone) => phone.button(/^Friday 1 January/);
const turnedOn = (core) => changeSettings(core, { holidaysEnabled: true });

async function backToCalendar(phone: Phone) {
  await phone.button('Back').click();
  await phone.tab('Calendar').click();
}

test('acceptance 10: holidays offline', async ({ phone, service }) => {
  await phone.launch();
  await phone.openSettings();
  await toggle(phone).click();
  await expect(phone.text(FAILURE)).toBeVisible();
  await expect(toggle(phone)).toBeChecked();
  await expect(phone.text('Not downloaded yet')).toBeVisible();

  await service.goOnline();
  await phone.button('Refresh').click();
  await expect(phone.text('Updated today')).toBeVisible();
  expect(service.asked.sort()).toEqual([
    '/api/v3/PublicHolidays/2027/GB',
    '/api/v3/PublicHolidays/2028/GB',
  ]);
  await backToCalendar(phone);
  await expect(newYear(phone)).toContainText("New Year's Day");
  await phone.button(/^Tuesday 12 January/).click();
  await expect(phone.text('Harbour Day (regional)')).toHaveCount(1);
});

test('a refusal keeps the holidays, and the toggle removes them', async ({ phone, service }) => {
  await service.goOnline();
  await phone.launch({ seed: turnedOn });
  await phone.openSettings();
  await expect(phone.text('Updated today')).toBeVisible();
  service.answers.v3 = status(503);
  await phone.button('Refresh').click();
  await expect(phone.text(FAILURE)).toBeVisible();
  await backToCalendar(phone);
  await expect(newYear(phone)).toContainText("New Year's Day");

  await phone.openSettings();
  await toggle(phone).click();
  await expect(toggle(phone)).not.toBeChecked();
  await backToCalendar(phone);
  await expect(newYear(phone)).toHaveAccessibleName('Friday 1 January');
});

test('a silent service is given ten seconds', async ({ phone, page }) => {
  await page.route(SERVICE, () => undefined);
  await phone.launch();
  await phone.openSettings();
  await phone.stopClockAt('2027-01-04T10:05:00Z');
  const asked = page.waitForRequest(/2028/);
  await toggle(phone).click();
  await asked;
  await page.clock.runFor(9900);
  await expect(phone.text('Updating…')).toBeVisible();
  await page.clock.runFor(100);
  await expect(phone.text(FAILURE)).toBeVisible();
});

test('the refresh runs by itself after a month, on version 4 if need be', async ({
  phone,
  service,
}) => {
  await service.goOnline();
  await phone.launch({ seed: turnedOn });
  await phone.openSettings();
  await expect(phone.text('Updated today')).toBeVisible();
  service.answers.v3 = status(500);
  await phone.passTime(20 * 86_400_000);
  await expect(phone.text('Updated on Mon 4 Jan')).toBeVisible();
  expect(service.asked).toHaveLength(2);
  await phone.passTime(12 * 86_400_000);
  await expect(phone.text('Updated today')).toBeVisible();
  expect(service.asked).toContain('/api/v4/Holidays/GB/2027');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`nothing is asked for until the toggle is on (${colorScheme})`, async ({
    phone,
    page,
    service,
  }) => {
    await page.emulateMedia({ colorScheme });
    await service.goOnline();
    await phone.launch();
    await phone.openSettings();
    await phone.button('Country: United Kingdom').click();
    await phone.field('Find a country').fill('germ');
    await expect(page.getByRole('radio')).toHaveCount(1);
    await phone.expectAccessible();
    await phone.option('Germany').click();
    await expect(phone.button('Country: Germany')).toBeVisible();
    expect(service.asked).toEqual([]);

    await toggle(phone).click();
    await expect(phone.text('Updated today')).toBeVisible();
    expect(service.asked.map((path) => path.slice(-2))).toEqual(['DE', 'DE']);
    await phone.expectAccessible();
  });
}

test.describe('on a phone whose region has no holidays', () => {
  test.use({ locale: 'en-IN' });

  test('the toggle asks for a country first', async ({ phone, service }) => {
    await service.goOnline();
    await phone.launch();
    await phone.openSettings();
    await toggle(phone).click();
    await phone.option('Zimbabwe').click();
    await expect(phone.text('Updated today')).toBeVisible();
    expect(service.asked).toContain('/api/v3/PublicHolidays/2027/ZW');
  });
});
