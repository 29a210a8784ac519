import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findBrowser } from '@/scripts/browser';
import { storeNote } from '@/testing/notes';
import { cameraArguments, printPage } from './support/fakeCamera';
import { test as base, expect } from './support/fixtures';
import { enter, leaveFor, PIN, turnLockOn } from './support/lock';
import { NotesTab } from './support/NotesTab';

const CAMERA_FILE = join(tmpdir(), `printed-page-${process.pid}.mjpeg`);
const PAGE = [
  'Notice to all tenants',
  'The water will be off on Friday from 9 until noon.',
  'Please fill a kettle the night before.',
];

const test = base.extend<{ notes: NotesTab }>({
  notes: ({ phone }, use) => use(new NotesTab(phone)),
});
test.use({
  permissions: ['camera'],
  launchOptions: { executablePath: findBrowser(), args: cameraArguments(CAMERA_FILE) },
});
test.beforeEach(() => printPage(CAMERA_FILE, PAGE));
test.afterAll(() => rmSync(CAMERA_FILE, { force: true }));

async function capture(phone) {
  await phone.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await phone.button('Capture').click();
  await expect(phone.text('Reading the page…')).toBeHidden({ timeout: 60_000 });
}

test('acceptance 6: offline scan', async ({ phone, notes }) => {
  await notes.launch();
  await notes.add('Scan page');
  await capture(phone);
  await phone.button('Insert').click();
  await expect(notes.text.locator('p', { hasText: /./ })).toHaveText(PAGE);

  await notes.back();
  await phone.restart();
  await expect(notes.row(PAGE[0])).toContainText(PAGE[1]);
});

test('corrected text is added to the open note', async ({ page, phone, notes }) => {
  await notes.launch({ seed: (core) => storeNote(core, 'Flat') });
  await notes.open('Flat');
  await notes.text.click();
  await page.keyboard.type(' 4');
  await notes.fromMenu('Scan page');
  await capture(phone);
  await phone.field('Scanned text').fill('Water off\n\n</script> Friday');

  await phone.button('Back').click();
  await expect(page.getByRole('dialog', { name: 'Discard the text?' })).toBeVisible();
  await phone.button('Cancel').click();
  await phone.button('Insert').click();
  const lines = ['Flat 4', 'Water off', '', '</script> Friday'];
  await expect(notes.text.locator('p')).toHaveText(lines);

  await notes.back();
  await notes.open('Flat 4');
  await expect(notes.text.locator('p')).toHaveText(lines);
});

test('the lock stops the camera and keeps the scanned text', async ({ page, phone, notes }) => {
  await notes.launch();
  await turnLockOn(phone);
  await notes.back();
  await notes.add('Scan page');
  await expect(page.locator('video')).toHaveCount(1);
  await leaveFor(phone, 61_000);
  await expect(page.locator('video')).toHaveCount(0);
  await enter(phone, PIN);

  await capture(phone);
  await phone.field('Scanned text').fill('Corrected');
  await leaveFor(phone, 61_000);
  await enter(phone, PIN);
  await phone.button('Insert').click();
  await expect(notes.text).toHaveText('Corrected');
});

test('a blank page asks for more light', async ({ phone, notes }) => {
  await printPage(CAMERA_FILE, []);
  await notes.launch();
  await notes.add('Scan page');
  await capture(phone);
  await expect(phone.text('No text found — try more light.')).toBeVisible();
  await expect(phone.button('Capture')).toBeEnabled();
});

test('a recogniser that cannot load says so', async ({ context, phone, notes }) => {
  await context.route('**/eng.traineddata.gz', (route) => route.fulfill({ status: 404 }));
  await notes.launch();
  await notes.add('Scan page');
  await capture(phone);
  await expect(phone.text(/^Couldn't read the page. The error was .*404/)).toBeVisible();
});

test('a denied camera is explained', async ({ context, phone, notes }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await notes.launch();
  await notes.add('Scan page');
  await expect(phone.text(/^Scanning needs the camera/)).toBeVisible();
  await phone.expectAccessible();
  await phone.button('Open settings').click();
  await expect(phone.text(/^Allow the camera/)).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`scanning is accessible in ${colorScheme}`, async ({ page, phone, notes }) => {
    await page.emulateMedia({ colorScheme });
    await notes.launch();
    await notes.add('Scan page');
    await expect(phone.button('Capture')).toBeEnabled();
    await phone.expectAccessible();
    await capture(phone);
    await expect(phone.field('Scanned text')).toBeVisible();
    await phone.expectAccessible();
  });
}
