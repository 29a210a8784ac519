import { add } from '@/testing/sampleTasks';
import { expect, test } from './support/fixtures';

test('a ring stays on the page until its own task is ticked', async ({ page, phone }) => {
  await phone.launch({
    async seed(core) {
      await add(core, { title: 'Tea', dueDate: '2027-01-04', dueTime: '10:30' });
      await add(core, { title: 'Post' });
    },
  });
  await phone.checkbox('Post').click();
  await expect(phone.checkbox('Post')).toBeHidden();
  await phone.passTime('31:00');
  const card = page.getByRole('alert', { name: 'Reminder' });
  await phone.quickAdd('milk');
  await expect(card).toContainText('Tea');
  await phone.checkbox('Tea').click();
  await expect(card).toBeHidden();
});
