// Draws the README's pictures from the browser build: `npm run screenshots`.
import { chromium } from '@playwright/test';
import { findBrowser } from '@/scripts/browser';
import { serve } from '@/scripts/serve';
import { everydayTasks } from '@/testing/sampleTasks';
import { Phone } from './support/Phone';

async function main() {
  const site = await serve();
  const browser = await chromium.launch({ executablePath: findBrowser() });
  const page = await browser.newPage({
    baseURL: site.url,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    locale: 'en-GB',
    permissions: ['notifications'],
  });
  const phone = new Phone(page);
  async function shoot(name: string, colorScheme: 'light' | 'dark') {
    await page.emulateMedia({ colorScheme });
    await phone.drawn();
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await phone.launch({ seed: everydayTasks });
  await phone.field('Add a task').fill('gym tomorrow 7pm');
  await phone.field('Add a task').blur();
  await shoot('tasks', 'light');
  await phone.taskRow('Put the bins out').click();
  await shoot('editor', 'dark');
  await phone.button('Back').click();
  await phone.tab('Calendar').click();
  await phone.button(/^Tuesday 12 January/).click();
  await shoot('calendar', 'light');
  await phone.tab('Orbit').click();
  await shoot('orbit', 'dark');
  await browser.close();
  site.close();
}

void main();
