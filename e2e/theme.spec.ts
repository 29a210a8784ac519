import { expect, test } from './support/fixtures';

const TEXT = { light: 'rgb(11, 0, 79)', dark: 'rgb(201, 192, 255)' };

test('the theme follows the system until it is set by hand', async ({ page, phone }) => {
  await phone.launch();
  await phone.openSettings();
  for (const colorScheme of ['dark', 'light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expect(phone.text('Week start')).toHaveCSS('color', TEXT[colorScheme]);
  }
  await phone.button('Theme: System').click();
  await phone.option('Light').click();
  await expect(phone.text('Week start')).toHaveCSS('color', TEXT.light);

  await page.addInitScript(() => {
    window.colours = new Set();
    new MutationObserver(() => {
      const heading = document.querySelector('h1');
      if (heading) window.colours.add(getComputedStyle(heading).color);
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await phone.restart();
  await expect(phone.tab('Tasks')).toBeVisible();
  expect(await page.evaluate(() => [...window.colours])).toEqual([TEXT.light]);
});
