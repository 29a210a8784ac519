import { add, repeating } from '@/testing/sampleTasks';
import { dosesTaken } from './support/dosesTaken';
import { expect, test } from './support/fixtures';
import { Series, startSeries } from './support/Series';

async function openHistory(phone) {
  await phone.launch({ seed: dosesTaken });
  await phone.button('2 missed: History of tablets').click();
  return new Series(phone, 'tablets');
}

async function expectCounts(phone, done, skipped, missed) {
  for (const name of [`Done: ${done}`, `Skipped: ${skipped}`, `Missed: ${missed}`]) {
    await expect(phone.fact(name)).toBeVisible();
  }
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`History says what was taken and when, ${colorScheme}`, async ({ page, phone }) => {
    await page.emulateMedia({ colorScheme });
    const tablets = await openHistory(phone);
    await tablets.expectRows([
      'Mon 4 Jan 08:00, Done at 08:12',
      'Sun 3 Jan 08:00, Missed',
      'Sat 2 Jan 08:00, Done yesterday at 00:40',
      'Fri 1 Jan 08:00, Skipped',
      'Thu 31 Dec 2026 08:00, Missed',
      'Wed 30 Dec 2026 08:00, Done at 08:05',
    ]);
    await expectCounts(phone, 3, 1, 2);
    await phone.expectAccessible();
    await phone.button('Back').click();
    await phone.expectAccessible();
    await phone.openSettings('Statistics');
    await expect(phone.fact(/^Missed: 2,/)).toBeVisible();
  });
}

test('a row of History can be ticked, skipped, put back and opened', async ({ phone }) => {
  const tablets = await openHistory(phone);
  await tablets.checkbox('Sun 3 Jan 08:00').click();
  await expectCounts(phone, 4, 1, 1);
  await phone.button('Skip tablets, Thu 31 Dec 2026 08:00').click();
  await expectCounts(phone, 4, 2, 0);
  await phone.button('Put back tablets, Fri 1 Jan 08:00').click();
  await expectCounts(phone, 4, 1, 1);

  await tablets.row('Fri 1 Jan').click();
  await expect(phone.fact('Status: Missed')).toBeVisible();
  await phone.button(/^History:/).click();
  await expectCounts(phone, 4, 1, 1);
  await phone.button('Back').click();
  await expect(phone.button('1 missed: History of tablets')).toBeVisible();
});

test("today's row stays under the finger when it is unticked", async ({ phone }) => {
  const today = (await openHistory(phone)).checkbox('Mon 4 Jan 08:00');
  await phone.drawn();
  const place = await today.boundingBox();
  await phone.stopClockAt('2027-01-04T10:05:00Z');
  await today.click();
  await expect(phone.text('Not done · tablets')).toBeVisible();
  await expectCounts(phone, 2, 1, 2);
  await expect(today).not.toBeChecked();
  expect(await today.boundingBox()).toEqual(place);
  await phone.liveUntil('2027-01-04T10:05:10Z');
  await expect(today).toBeHidden();
});

test('an empty History fills as time passes, and the editor keeps its edit', async ({ phone }) => {
  const water = await startSeries(phone, 'water', 'every day');
  await water.row('Tue 5 Jan').click();
  await phone.field('Notes').fill('the fern too');
  await phone.button(/^History:/).click();
  await expect(phone.text(/^Nothing yet/)).toBeVisible();
  await phone.expectAccessible();
  await phone.liveUntil('2027-01-06T00:00:01Z');
  await phone.button('Close reminder').click();
  await water.expectRows(['Tue 5 Jan, Missed']);
  await water.row('Tue 5 Jan').click();
  await expect(phone.field('Notes')).toHaveValue('the fern too');
  await expect(phone.fact('Status: Missed')).toBeVisible();
});

test('scrolling reaches the first day of a long History', async ({ page, phone }) => {
  await phone.launch({
    async seed(core) {
      core.clock.set('2026-09-01T07:00');
      await add(core, { title: 'walk', ...repeating('daily', '2026-09-01'), reminders: [] });
    },
  });
  await phone.button('125 missed: History of walk').click();
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(phone.checkbox('walk, Tue 1 Sep 2026')).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [50] });
});
