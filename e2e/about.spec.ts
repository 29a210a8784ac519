import { version } from '../package.json';
import { expect, test } from './support/fixtures';
import { mailFrom } from './support/mail';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`About shows the version in the ${colorScheme} theme`, async ({ phone, page }) => {
    await page.emulateMedia({ colorScheme });
    await phone.launch();
    await phone.openSettings('About');
    await expect(phone.text(version)).toBeVisible();
    await phone.expectAccessible();
  });
}

test('"Send feedback" starts a mail that names the version', async ({ phone }) => {
  await phone.launch();
  await phone.openSettings('About');
  const { subject } = await mailFrom(phone, 'Send feedback');
  expect(subject).toBe(`Feedback on Offline Calendar Notes ${version}`);
});
