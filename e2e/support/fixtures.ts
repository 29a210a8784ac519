import { test as base, expect } from '@playwright/test';
import { serve } from '../../scripts/serve';
import { Phone } from './Phone';

interface Fixtures {
  phone: Phone;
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
    const faults: string[] = [];
    const isForeign = (url: URL) => /^(http|ws)/.test(url.protocol) && url.origin !== site;
    await context.route(isForeign, (route) => route.abort('internetdisconnected'));
    context.on('request', (request) => {
      const url = request.url();
      if (isForeign(new URL(url)) && !expectedRequests?.test(url)) faults.push(`Request to ${url}`);
    });
    context.on('page', (page) =>
      page.on('websocket', (socket) => faults.push(`Socket to ${socket.url()}`)),
    );
    context.on('weberror', (error) => faults.push(String(error.error().stack)));
    await use(context);
    expect(faults).toEqual([]);
  },
  phone: ({ page }, use) => use(new Phone(page)),
});

export { expect };
