import { add, everydayTasks } from '@/testing/sampleTasks';
import { fillWithLoad } from '@/testing/load';
import { expect, test } from './support/fixtures';
import { dragPast, swipe, titles } from './support/rows';

const abc = async (core) => {
  for (const title of ['c', 'b', 'a']) await add(core, { title });
};

test('a typed task is previewed, saved and still there after a reload', async ({ page, phone }) => {
  await phone.launch();
  await expect(phone.text('No tasks yet — type one above')).toBeVisible();
  await phone.field('Add a task').fill('gym tomorrow 7pm');
  await expect(phone.text('gym · Tue 19:00')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(phone.taskRow('gym')).toContainText('19:00');
  await expect(phone.field('Add a task')).toBeFocused();
  await phone.restart();
  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
  await expect(phone.taskRow('gym')).toContainText('19:00');
});

test('a tap on the preview keeps the phrase as text, and a past time says so', async ({
  phone,
}) => {
  await phone.launch();
  await phone.field('Add a task').fill('USA today 9am');
  await phone.text('USA · Today 09:00 · already passed').click();
  await phone.button('Add').click();
  await expect(phone.checkbox('USA today 9am')).toBeVisible();
  await expect(phone.text('No date')).toBeVisible();
});

test('a refused phrase stays in the field with its reason', async ({ phone }) => {
  await phone.launch();
  await phone.field('Add a task').fill('x'.repeat(201));
  await phone.button('Add').click();
  await expect(phone.text('Keep the title to 200 characters (it has 201).')).toBeVisible();
  await expect(phone.field('Add a task')).toHaveValue('x'.repeat(201));
});

test('swipes complete and bin, and each can be undone', async ({ page, phone }) => {
  await phone.launch({ seed: abc });
  await phone.stopClockAt('2027-01-04T10:05:00Z');
  await swipe(phone, 'c', 40);
  await swipe(phone, 'a', 130);
  await expect(phone.text('Done · a')).toBeVisible();
  await swipe(phone, 'b', -130);
  await expect(phone.text('Moved to Bin · b')).toBeVisible();
  await expect.poll(() => titles(page)).toEqual(['c']);
  await phone.button('Undo').click();
  await phone.button('Undo').click();
  await page.clock.resume();
  await expect.poll(() => titles(page)).toEqual(['a', 'b', 'c']);
});

test('Undo goes after five seconds, and Done and All show the task', async ({ page, phone }) => {
  await phone.launch({ seed: abc });
  await phone.checkbox('a').click();
  await expect(phone.button('Undo')).toBeVisible();
  await phone.passTime(5000);
  await expect(phone.button('Undo')).toBeHidden();
  await phone.option('All').click();
  await expect.poll(() => titles(page)).toEqual(['b', 'c', 'a']);
  await phone.option('Done').click();
  await expect.poll(() => titles(page)).toEqual(['a']);
  await phone.checkbox('a').click();
  await expect(phone.text('Nothing done yet')).toBeVisible();
});

test('the manual order is set by dragging or by buttons, and is kept', async ({ page, phone }) => {
  await phone.launch({ seed: abc });
  await phone.button('Sort: Due date').click();
  await phone.option('Manual').click();
  await phone.button('Move b').click({ delay: 200 });
  await phone.button('Cancel').click();
  await dragPast(phone, 'a', 'c');
  await expect.poll(() => titles(page)).toEqual(['b', 'c', 'a']);
  await phone.button('Move c').click();
  await phone.button('Move up').click();
  await expect.poll(() => titles(page)).toEqual(['c', 'b', 'a']);
  await swipe(phone, 'b', 130);
  await expect.poll(() => titles(page)).toEqual(['c', 'a']);
  await phone.restart();
  await expect(phone.button('Sort: Manual')).toBeVisible();
  await expect.poll(() => titles(page)).toEqual(['c', 'a']);
});

test('headings roll over at midnight', async ({ phone }) => {
  await phone.launch({
    at: '2027-01-04T23:58:00Z',
    seed: (core) => add(core, { title: 'a', dueDate: '2027-01-05' }),
  });
  await expect(phone.text('Tomorrow')).toBeVisible();
  await phone.passTime('02:00');
  await expect(phone.text('Today')).toBeVisible();
  await expect(phone.text('Tue 5 Jan')).toBeVisible();
});

test('scrolling reaches the end of a long list', async ({ page, phone }) => {
  const seed = async (core) => {
    await fillWithLoad(core, 1500);
    await add(core, { title: 'far off', dueDate: '2040-01-01' });
  };
  await phone.launch({ seed });
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(phone.checkbox('far off')).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [50] });
});

test('a second tab says that the data is in use, and leaves it alone', async ({
  context,
  page,
  phone,
}) => {
  await phone.launch({ seed: abc });
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText("Your data couldn't be opened.")).toBeVisible();
  await second.close();
  await phone.restart();
  await expect.poll(() => titles(page)).toEqual(['a', 'b', 'c']);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the task screens are accessible, ${colorScheme}`, async ({ page, phone }) => {
    await page.emulateMedia({ colorScheme });
    await phone.launch({ seed: everydayTasks });
    await phone.field('Add a task').fill('gym tomorrow 7pm');
    await phone.checkbox('Call the bank').click();
    await phone.expectAccessible();
    await phone.taskRow('Put the bins out').click();
    for (const sheet of [/^Due date:/, /^Due time:/, /^Reminder:/, /^Repeat:/]) {
      await phone.button(sheet).click();
      await phone.expectAccessible();
      await phone.button('Cancel').click();
    }
    await phone.expectAccessible();
    await phone.button('Back').click();
    await phone.openSettings();
    await phone.expectAccessible();
    await phone.button('Reminders').click();
    await phone.expectAccessible();
  });
}
