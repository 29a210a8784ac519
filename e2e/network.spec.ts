import { serve } from '@/scripts/serve';
import { expect, test } from './support/fixtures';
import { watchContext } from './support/watchContext';

test('the watch on every test sees a request to another origin', async ({ browser, site }) => {
  const context = await browser.newContext();
  const faults = await watchContext(context, site, null);
  const page = await context.newPage();
  const other = await serve();
  await page.goto('/');
  await page.evaluate((url) => fetch(url).catch(() => undefined), other.url);
  await context.close();
  other.close();
  expect(faults).toEqual([`Request to ${other.url}/`]);
});
