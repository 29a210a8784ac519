import { test as base, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions } from '@playwright/test';
import { serve } from '../../scripts/serve';
import { Phone } from './Phone';
import { watchContext } from './watchContext';

interface Fixtures {
  phone: Phone;
  /** One more phone, with nothing on it. */
  anotherPhone: (options?: BrowserContextOptions) => Promise<Phone>;
  /** Addresses outside the app that a test expects to be asked for. It must route them itself. */
  expectedRequests: RegExp | null;
}

/** Every test runs offline, and fails on a request that leaves the app or on an uncaught error. */
export const test = base.extend<Fixtures, { site: string }>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixtures from this pattern
    async ({}, use) => {
      const { url, close } = await serve();
      await use(url);
      close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, use) => use(site),
  expectedRequests: [null, { option: true }],
  context: async ({ context, site, expectedRequests }, use) => {
    const faults = await watchContext(context, site, expectedRequests);
    await use(context);
    expect(faults).toEqual([]);
  },
  anotherPhone: async ({ browser, site }, use) => {
    let context: BrowserContext | undefined;
    let faults: string[] = [];
    await use(async (options) => {
      context = await browser.newContext(options);
      faults = await watchContext(context, site, null);
      return new Phone(await context.newPage());
    });
    await context?.close();
    expect(faults).toEqual([]);
  },
  phone: ({ page }, use) => use(new Phone(page)),
});

export { expect };
