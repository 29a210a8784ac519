import { serve } from '../scripts/serve';
import { test } from './support/fixtures';

test('expected to fail: a test whose page asks another origin', async ({ phone, page }) => {
  await phone.launch();
  const other = await serve();
  await page.evaluate((url) => fetch(url).catch(() => undefined), other.url);
  other.close();
  // Nothing after this line can fail but the fixture's own check.
  test.fail();
});
