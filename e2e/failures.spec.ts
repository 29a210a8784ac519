import { editTask } from '@/services/tasks/editing';
import { add } from '@/testing/sampleTasks';
import { attach, downloadWith, storedSizes } from './support/files';
import { expect, test } from './support/fixtures';
import { mailFrom } from './support/mail';

/** An occurrence whose own title is not text, which its row cannot draw. */
async function undrawableTask(core) {
  const { id } = await add(core, { title: 'Clinic', dueDate: '2027-01-05', reminders: [] });
  await editTask(core, id, { dueDate: '2027-01-06' });
  const own = { title: { toString: null }, body: '', color: 'red', attachmentIds: [] };
  await core.db.run('UPDATE occurrences SET own = ?', [JSON.stringify(own)]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a screen that cannot be drawn leads to a backup, ${colorScheme}`, async ({
    phone,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await phone.launch({ seed: undrawableTask });
    await phone.button('Try again').click();
    await expect(phone.text(/^This screen couldn't be shown/)).toBeVisible();
    await phone.expectAccessible();
    await phone.button('Go to Backup').click();
    const { buffer } = await downloadWith(phone, 'Create backup');
    expect(JSON.parse(String(buffer)).tasks).toMatchObject([{ title: 'Clinic' }]);
  });

  test(`a failure names its cause, and its log can go with feedback, ${colorScheme}`, async ({
    phone,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await phone.launch({
      seed: (core) =>
        core.db.run(`CREATE TRIGGER broken BEFORE INSERT ON series
          BEGIN SELECT RAISE(ABORT, 'disk I/O error at Clinic'); END`),
    });
    await phone.field('Add a task').fill('Clinic');
    await phone.button('Add').click();
    const cause = "Couldn't save the task. The phone's storage could not be read or written.";
    await expect(phone.text(`${cause} Restart the phone, then try again.`)).toBeVisible();

    await phone.restart();
    await phone.openSettings('About');
    await phone.button('Error log').click();
    await expect(page.getByText(cause)).toBeVisible();
    await phone.expectAccessible();
    await phone.button('Back').click();
    await phone.button('Send feedback').click();
    await phone.expectAccessible();
    const { body } = await mailFrom(phone, 'Add the error log');
    expect(body).toContain(cause);
    expect(body).not.toContain('Clinic');

    await phone.button('Error log').click();
    await phone.button('Clear').click();
    await expect(phone.text('No errors are logged')).toBeVisible();
  });
}

test('an edit comes back, with its files, if the app is ended under a picker', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.launch();
  await phone.button('New task').click();
  await phone.field('Title').fill('Read the meters');
  await attach(phone, [{ name: 'gas.txt', mimeType: 'text/plain', buffer: Buffer.from('4471') }]);
  await phone.button('Attach a photo or file').click();
  const chooser = page.waitForEvent('filechooser');
  await phone.button('Choose photos').click();
  await chooser;

  await phone.restart();
  await expect(phone.field('Title')).toHaveValue('Read the meters');
  await expect(phone.button(/^gas\.txt/)).toBeInViewport();
  await phone.button('Save').click();
  await expect(phone.taskRow('Read the meters')).toHaveAccessibleName(/has files/);
  await phone.restart();
  await expect(phone.checkbox('Read the meters')).toBeVisible();
  expect(await storedSizes(phone)).toEqual([4]);
});
