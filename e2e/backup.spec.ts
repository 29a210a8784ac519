import { randomBytes } from 'node:crypto';
import { backupOf } from '@/testing/backups';
import { storeNote } from '@/testing/notes';
import { addTaskWithFiles } from '@/testing/records';
import { createTestCore } from '@/testing/testCore';
import { attach, downloadWith, pickWith, storedSizes } from './support/files';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const asUpload = (text: string) => ({
  name: 'backup.json',
  mimeType: 'application/json',
  buffer: Buffer.from(text),
});

async function backupWithFile(bytes: number) {
  const core = createTestCore();
  await addTaskWithFiles(core, { title: 'Boiler' }, { 'manual.pdf': randomBytes(bytes) });
  return backupOf(core);
}

async function expectToRingAtEleven(phone: Phone, title: string) {
  await phone.button('Back').click();
  await phone.button('Reminders').click();
  await expect(phone.text(/11:00/).first()).toBeVisible();
  await phone.passTime('01:00:00');
  await expect.poll(phone.notifications).toMatchObject([{ title }]);
  await phone.restart();
}

test('acceptance 8: backup and restore', async ({ phone, page }) => {
  const tasks = ['Tablets', 'Rent', 'Read'];
  const notes = ['Recipes', 'Ideas'];
  await phone.launch({
    async seed(core) {
      await addTaskWithFiles(core, { title: 'Tablets', dueDate: '2027-01-04', dueTime: '11:00' });
      await addTaskWithFiles(core, { title: 'Rent', dueDate: '2027-01-31' });
      await addTaskWithFiles(core, { title: 'Read' });
      for (const title of notes) await storeNote(core, 'Some text', { title });
    },
  });
  await phone.openSettings('Backup');
  const file = await downloadWith(phone, 'Create backup');
  expect(file.name).toMatch(/^offline-calendar-notes-2027-01-04-10\d{4}\.json$/);

  await phone.restart();
  for (const title of tasks) {
    await phone.taskRow(title).click();
    await phone.button('Delete').click();
  }
  await phone.tab('Notes').click();
  for (const title of notes) {
    await phone.text(title).click();
    await phone.button('Menu').click();
    await phone.button('Delete').click();
  }
  await phone.openSettings('Bin');
  await phone.button('Empty bin').click();
  await expect(phone.text(/^5 items/)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Empty bin' }).click();
  await expect(phone.text('Bin is empty')).toBeVisible();

  await phone.button('Back').click();
  await phone.button('Backup').click();
  await pickWith(phone, 'Restore', [file]);
  await expect(page.getByRole('dialog')).toContainText('Backup of 4 Jan 2027 at 10:0');
  await expect(page.getByRole('dialog')).toContainText('3 tasks, 2 notes and 0 files');
  await phone.button('Replace all').click();
  await expect(phone.text('Restored 3 tasks, 2 notes and 0 files.')).toBeVisible();

  await expectToRingAtEleven(phone, 'Tablets');
  for (const title of notes) await expect(phone.text(title)).toBeVisible();
  await phone.tab('Tasks').click();
  for (const title of tasks) await expect(phone.checkbox(title).last()).toBeVisible();
});

test('an empty profile gets the same bytes and an armed reminder', async ({
  phone,
  anotherPhone,
}) => {
  const scan = { name: 'scan.zip', mimeType: 'application/zip', buffer: randomBytes(3_000_001) };
  await phone.launch();
  await phone.quickAdd('Dentist today 11am');
  await phone.taskRow('Dentist').click();
  await attach(phone, [scan]);
  await phone.button('Save').click();
  await phone.openSettings('Backup');
  const file = await downloadWith(phone, 'Create backup');

  const newPhone = await anotherPhone();
  await newPhone.launch();
  await newPhone.openSettings('Backup');
  await pickWith(newPhone, 'Restore', [file]);
  await newPhone.button('Replace all').click();
  await expect(newPhone.text('Restored 1 task, 0 notes and 1 file.')).toBeVisible();

  await expectToRingAtEleven(newPhone, 'Dentist');
  await newPhone.taskRow('Dentist').last().click();
  await newPhone.button(/^scan\.zip/).click();
  expect((await downloadWith(newPhone, 'Share')).buffer.equals(scan.buffer)).toBe(true);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a cut-off or cancelled restore leaves nothing, and Merge adds, ${colorScheme}`, async ({
    phone,
    page,
  }) => {
    const text = await backupWithFile(600_000);
    await page.emulateMedia({ colorScheme });
    await phone.launch();
    await phone.quickAdd('Read');
    await phone.openSettings('Backup');
    await expect(phone.text(/not encrypted/)).toBeVisible();

    await pickWith(phone, 'Restore', [asUpload(text.slice(0, -1000))]);
    await expect(phone.text("This backup can't be read.")).toBeVisible();
    expect(await storedSizes(phone)).toEqual([]);
    await phone.expectAccessible();

    await pickWith(phone, 'Restore', [asUpload(text)]);
    await expect(phone.button('Merge')).toBeVisible();
    await phone.expectAccessible();
    await phone.button('Cancel').click();
    await expect.poll(() => storedSizes(phone)).toEqual([]);

    await pickWith(phone, 'Restore', [asUpload(text)]);
    await phone.button('Merge').click();
    await expect(phone.text('Merged. Added 1 task and 1 file.')).toBeVisible();
    await phone.restart();
    await expect(page.getByRole('checkbox')).toHaveCount(2);
    expect(await storedSizes(phone)).toEqual([600_000]);
  });
}

test('a long restore shows its progress and can be stopped', async ({ phone, page }) => {
  const text = await backupWithFile(2_000_000);
  await phone.launch();
  await phone.openSettings('Backup');
  await page.evaluate(() => {
    const read = Blob.prototype.arrayBuffer;
    const letGo = new Promise((resolve) => (window.letDiskGo = resolve));
    let reads = 0;
    Blob.prototype.arrayBuffer = async function stallingDisk() {
      if (++reads > 1) await letGo;
      return read.call(this);
    };
  });
  await pickWith(phone, 'Restore', [asUpload(text)]);
  await expect(phone.text(/^Checking backup [1-9]\d?%$/)).toBeVisible();
  await phone.button('Stop').click();
  await page.evaluate(() => window.letDiskGo());
  await expect(phone.text('Cancelled. Nothing was changed.')).toBeVisible();
  expect(await storedSizes(phone)).toEqual([]);
});
