import { binNote } from '@/services/notes/binning';
import { deleteTask } from '@/services/tasks/binning';
import { storeNote } from '@/testing/notes';
import { addTaskWithFiles } from '@/testing/records';
import { attach, storedSizes } from './support/files';
import { expect, test } from './support/fixtures';

async function fillBin(core) {
  const fields = { title: 'Tablets', dueDate: '2027-01-04', dueTime: '10:30' };
  const task = await addTaskWithFiles(core, fields);
  const note = await storeNote(core, 'Ideas for the garden\nPlant beans');
  await deleteTask(core, task.id);
  core.clock.set('2025-12-24T10:00');
  await binNote(core, note.id);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the Bin dates its items and asks before emptying, ${colorScheme}`, async ({
    phone,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await phone.launch({ seed: fillBin });
    await phone.openSettings('Bin');
    await expect(phone.text('Task · deleted 4 Jan')).toBeVisible();
    await expect(phone.text('Note · deleted 24 Dec 2025')).toBeVisible();
    await phone.expectAccessible();

    await phone.button('Empty bin').click();
    await expect(phone.text(/^2 items will be deleted forever/)).toBeVisible();
    await phone.expectAccessible();
    await phone.button('Cancel').click();
    await expect(phone.text('Ideas for the garden')).toBeVisible();

    await phone.button('Empty bin').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Empty bin' }).click();
    await expect(phone.text('Bin is empty')).toBeVisible();
    await phone.expectAccessible();
  });
}

test('a restored task rings', async ({ phone }) => {
  await phone.launch({ seed: fillBin });
  await phone.openSettings('Bin');
  await phone.button('Restore Tablets').click();
  await expect(phone.button('Restore Tablets')).toBeHidden();
  await phone.button('Back').click();
  await phone.button('Reminders').click();
  await expect(phone.text(/10:30/).first()).toBeVisible();
  await phone.passTime('31:00');
  await expect.poll(phone.notifications).toMatchObject([{ title: 'Tablets' }]);
});

test("a task's file stays in the Bin, and goes when it is deleted forever", async ({ phone }) => {
  await phone.launch();
  await phone.quickAdd('Boiler');
  await phone.taskRow('Boiler').click();
  await attach(phone, [{ name: 'a.txt', mimeType: 'text/plain', buffer: Buffer.from('abc') }]);
  await phone.button('Save').click();
  await phone.taskRow('Boiler').click();
  await phone.button('Delete').click();
  await phone.openSettings('Bin');
  await phone.button('Delete forever: Boiler').click();
  expect(await storedSizes(phone)).toEqual([3]);
  await phone.button('Delete forever').click();
  await expect(phone.text('Bin is empty')).toBeVisible();
  await expect.poll(() => storedSizes(phone)).toEqual([]);
});
