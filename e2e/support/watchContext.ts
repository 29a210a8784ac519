import type { BrowserContext } from '@playwright/test';

/** Cuts a profile off from all but `site`. The list fills with its stray requests and errors. */
export async function watchContext(context: BrowserContext, site: string, expected: RegExp | null) {
  const faults: string[] = [];
  const isForeign = (url: URL) => /^(http|ws)/.test(url.protocol) && url.origin !== site;
  await context.route(isForeign, (route) => route.abort('internetdisconnected'));
  context.on('request', (request) => {
    const url = request.url();
    if (isForeign(new URL(url)) && !expected?.test(url)) faults.push(`Request to ${url}`);
  });
  context.on('page', (page) =>
    page.on('websocket', (socket) => faults.push(`Socket to ${socket.url()}`)),
  );
  context.on('weberror', (error) => faults.push(String(error.error().stack)));
  return faults;
}
