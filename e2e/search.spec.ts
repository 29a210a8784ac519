import { storeNote } from '@/testing/notes';
import { add } from '@/testing/sampleTasks';
import { expect, test } from './support/fixtures';
import { NotesTab } from './support/NotesTab';

async function seed(core) {
  await add(core, { title: 'Send invoice', dueDate: '2027-01-08' });
  await add(core, { title: 'Water the plants' });
  await storeNote(core, 'The INVOICE came on Friday', { title: 'Plumber' });
  await storeNote(core, 'Old invoice', { deletedAt: '2027-01-01T00:00:00.000Z' });
}

async function searchFor(phone, text) {
  await phone.button('Search').click();
  await expect(phone.field('Search')).toBeFocused();
  await phone.field('Search').pressSequentially(text);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every state of Search is accessible, ${colorScheme}`, async ({ phone, page }) => {
    await page.emulateMedia({ colorScheme });
    await phone.launch({ seed });
    await searchFor(phone, 'invoice');
    await expect(page.getByTestId('match')).toHaveText(['invoice', 'INVOICE']);
    await phone.expectAccessible();
    await phone.field('Search').fill('%');
    await expect(phone.text(/^Nothing found/)).toBeVisible();
    await phone.button('Clear').click();
    await expect(phone.text('Type to search your tasks and notes')).toBeVisible();
    await phone.expectAccessible();
  });
}

test('acceptance 7: search', async ({ phone, page }) => {
  await phone.launch({ seed });
  await searchFor(phone, 'invoice');
  const notes = new NotesTab(phone);
  await expect(page.getByTestId('match')).toHaveText(['invoice', 'INVOICE']);
  await expect(page.getByRole('button', { name: /^(Edit|Open) / })).toHaveCount(2);
  const heading = (name) => page.getByRole('heading', { name });
  const rows = [
    heading('Tasks'),
    phone.taskRow('Send invoice'),
    heading('Notes'),
    notes.row('Plumber'),
  ];
  const tops = await Promise.all(rows.map(async (row) => (await row.boundingBox()).y));
  expect(tops).toEqual([...tops].sort((a, b) => a - b));

  await notes.open('Plumber');
  await expect(notes.text).toHaveText('The INVOICE came on Friday');
  await phone.button('Back').click();
  await phone.taskRow('Send invoice').click();
  await phone.field('Title').fill('Send the bill');
  await phone.button('Save').click();
  await expect(page.getByTestId('match')).toHaveText(['INVOICE']);
});

test('many tasks do not bury the notes, and the rest are a tap away', async ({ phone, page }) => {
  await page.setViewportSize({ width: 390, height: 1200 });
  await phone.launch({
    async seed(core) {
      for (let count = 0; count < 12; count++) await add(core, { title: `Rent ${count}` });
      await storeNote(core, 'Rent book');
    },
  });
  await searchFor(phone, 'rent');
  await expect(new NotesTab(phone).row('Rent book')).toBeInViewport();
  await expect(page.getByRole('checkbox')).toHaveCount(10);
  await phone.button('Show more tasks').click();
  await expect(page.getByRole('checkbox')).toHaveCount(12);
  await expect(phone.button('Show more tasks')).toBeHidden();
});
