import type { Page } from '@playwright/test';

/** expo-sqlite keeps each file behind a header of this size, which starts with the file's path. */
const HEADER_BYTES = 4096;

/** Puts a SQLite file where the browser build keeps its database. The app needs no test hook. */
export async function installDatabase(page: Page, bytes: Buffer) {
  await page.goto('/');
  await page.getByRole('tablist').waitFor();
  await page.goto('/metadata.json');
  await page.route('**/seed.db', (route) => route.fulfill({ body: bytes }));
  await page.evaluate(async (headerBytes) => {
    const database = await (await fetch('/seed.db')).blob();
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of pool.values()) {
      // The app's worker holds the files for a moment after its page has gone.
      let writable;
      while (!writable) writable = await handle.createWritable().catch(() => null);
      const header = await (await handle.getFile()).slice(0, headerBytes).arrayBuffer();
      const [path] = new TextDecoder().decode(header).split('\0');
      await writable.write(new Blob(path.endsWith('.db') ? [header, database] : [header]));
      await writable.close();
    }
  }, HEADER_BYTES);
  await page.unroute('**/seed.db');
}
