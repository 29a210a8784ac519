import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { addTaskWithFiles } from '@/testing/records';
import { attach, downloadWith, storedSizes } from './support/files';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const MB = 1024 * 1024;
const upload = (name: string, bytes: number, mimeType = 'application/zip') => ({
  name,
  mimeType,
  buffer: randomBytes(bytes),
});

/** Playwright hands a large file over much sooner by its path. */
function onDisk(name: string, bytes: number) {
  const path = test.info().outputPath(name);
  writeFileSync(path, Buffer.alloc(bytes));
  return path;
}

async function editBoiler(phone: Phone) {
  await phone.launch({ seed: (core) => addTaskWithFiles(core, { title: 'Boiler' }) });
  await phone.taskRow('Boiler').click();
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a photo has a thumbnail and a full-screen view, ${colorScheme}`, async ({
    phone,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await editBoiler(phone);
    const photo = { name: 'meter.png', mimeType: 'image/png', buffer: await page.screenshot() };
    await phone.button('Attach a photo or file').click();
    await phone.expectAccessible();
    await phone.button('Cancel').click();
    await attach(phone, [photo], 'Choose photos');
    await attach(phone, [upload('rota.pdf', 10, 'application/pdf')]);
    await expect(phone.text('Files 2/10')).toBeVisible();
    await expect(phone.button(/^meter\.png/).locator('img')).toHaveJSProperty('naturalWidth', 390);
    await phone.expectAccessible();

    await phone.button(/^meter\.png/).click();
    const view = page.getByRole('dialog', { name: 'Photo' });
    await expect(view.locator('img')).toHaveJSProperty('naturalWidth', 390);
    expect((await view.boundingBox()).height).toBeGreaterThan(800);
    await phone.expectAccessible();
  });
}

test('two files of one odd name survive a restart, and are shared and removed apart', async ({
  phone,
}) => {
  const name = 'Müller’s 請求書 100% #1 🧾.zip';
  const [small, large] = [upload(name, 1000), upload(name, 500_000)];
  await editBoiler(phone);
  await attach(phone, [small, large]);
  await phone.button('Save').click();
  await expect(phone.taskRow('Boiler')).toHaveAccessibleName(/has files/);
  await phone.restart();

  await phone.taskRow('Boiler').click();
  await phone.button(`${name}, 489 KB`).click();
  const shared = await downloadWith(phone, 'Share');
  expect(shared.name).toBe(name);
  expect(shared.buffer.equals(large.buffer)).toBe(true);

  await phone.button('Remove').click();
  expect(await storedSizes(phone)).toEqual([1000, 500_000]);
  await phone.button('Save').click();
  await expect.poll(() => storedSizes(phone)).toEqual([1000]);
});

test('a file over 25 MB and the eleventh file are refused with the reason', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await editBoiler(phone);
  await attach(phone, [onDisk('film.mp4', 25 * MB + 1)]);
  await expect(phone.text('film.mp4 is over the limit of 25 MB a file.')).toBeInViewport();

  await attach(
    phone,
    Array.from({ length: 11 }, (_, index) => upload(`page ${index + 1}.zip`, 10)),
  );
  await expect(phone.text('A task can have up to 10 files.')).toBeInViewport();
  await expect(phone.text('Files 10/10')).toBeVisible();
  expect(await storedSizes(phone)).toHaveLength(10);
});

test('Save pressed during a copy keeps the file', async ({ phone }) => {
  await editBoiler(phone);
  await attach(phone, [onDisk('manual.zip', 25 * MB)]);
  await phone.button('Save').click();
  await expect(phone.taskRow('Boiler')).toHaveAccessibleName(/has files/);
  expect(await storedSizes(phone)).toEqual([25 * MB]);
});

test('an edit that is discarded, or cut short by a kill, leaves no file', async ({ phone }) => {
  await editBoiler(phone);
  await attach(phone, [onDisk('a.zip', 10), onDisk('b.zip', 25 * MB)]);
  await expect(phone.button('a.zip, 1 KB')).toBeVisible();
  await phone.button('Back').click();
  await phone.button('Discard').click();
  await expect.poll(() => storedSizes(phone)).toEqual([]);

  await phone.taskRow('Boiler').click();
  await attach(phone, [upload('c.zip', 10)]);
  await expect(phone.text('Files 1/10')).toBeVisible();
  await phone.restart();
  await expect.poll(() => storedSizes(phone)).toEqual([]);
});
