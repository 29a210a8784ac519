import { completeTask } from '@/services/tasks/completion';
import { addDue } from '@/testing/dueTasks';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function expectFigures({ page }: Phone, figures: string[]) {
  for (const name of figures) await expect(page.getByRole('group', { name })).toBeVisible();
}

test('with nothing done, the figures are zero and the rate is a dash', async ({ phone }) => {
  await phone.launch();
  await phone.openSettings('Statistics');
  await expectFigures(phone, ['This week: 0', 'Current streak: 0 days', 'On-time rate: –']);
  await expect(phone.text('Nothing completed')).toBeVisible();
  await phone.expectAccessible();
});

test('a tick in the list counts in every figure and in the chart', async ({ phone, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await phone.launch({
    seed: async (core) => {
      for (const day of ['2026-12-30', '2027-01-03', '2027-01-03']) {
        core.clock.set(`${day}T12:00`);
        await completeTask(core, (await addDue(core, 'Earlier', day)).id);
      }
      await addDue(core, 'Late invoice', '2027-01-02');
    },
  });
  await phone.checkbox('Late invoice').click();
  await phone.openSettings('Statistics');
  await expectFigures(phone, [
    'This week: 1',
    'This month: 3',
    'This year: 3',
    'Current streak: 2 days',
    'On-time rate: 75%, 3 of 4',
  ]);
  const chart = page.getByRole('img', { name: '30 Dec: 1, 3 Jan: 2, 4 Jan: 1' });
  const heights = await chart
    .locator('rect')
    .evaluateAll((bars) => bars.map((bar) => Math.round(bar.getBBox().height / 70)));
  expect(heights.join('')).toBe(`${'0'.repeat(24)}100021`);
  await phone.expectAccessible();
});
