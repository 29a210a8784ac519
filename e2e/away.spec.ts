import { add, repeating } from '@/testing/sampleTasks';
import { expect, test } from './support/fixtures';
import { swipe, titles } from './support/rows';
import { Series } from './support/Series';

const line = (phone, count) =>
  phone.button(new RegExp(`^${count} reminders? while you were away$`));
const anyLine = (phone) => line(phone, '\\d+');

/** Away from Monday morning to Wednesday 19:45. Wednesday's dose and the rent have only rung early. */
async function comeBack(phone) {
  await phone.launch({
    async seed(core) {
      const nightly = { ...repeating('daily', '2027-01-04'), dueTime: '20:00' };
      await add(core, { title: 'tablets', ...nightly, reminders: [30, 0] });
      await add(core, { title: 'bank', dueDate: '2027-01-05', dueTime: '14:30' });
      await add(core, { title: 'rent', dueDate: '2027-01-12', reminders: [7 * 24 * 60] });
      await add(core, { title: 'quiet', dueDate: '2027-01-05', reminders: [] });
    },
  });
  await phone.comeBackAt('2027-01-06T19:45:00Z');
  await line(phone, 5).click();
  await expect(phone.text('3 due · 2 not due yet')).toBeVisible();
  await phone.pause();
  return new Series(phone, 'tablets');
}

const ROWS = [
  'tablets, Tue 5 Jan 20:00',
  'bank',
  'tablets, Mon 4 Jan 20:00',
  'tablets, Wed 6 Jan 20:00',
  'rent',
];

test('each can be ticked, skipped, snoozed or opened, and the number follows', async ({
  page,
  phone,
}) => {
  const tablets = await comeBack(phone);
  await expect.poll(() => titles(page)).toEqual(ROWS);
  await phone.expectAccessible();
  await tablets.checkbox('Tue 5 Jan 20:00').click();
  await phone.button('Skip tablets, Mon 4 Jan 20:00').click();
  await phone.button('Snooze bank').click();
  await phone.button('Snooze 1 hour').click();
  await expect(phone.text('Snoozed until 20:45')).toBeVisible();
  await phone.taskRow('rent').click();
  await expect(phone.button('Due date: Tue 12 Jan')).toBeVisible();
  await phone.button('Back').click();
  await tablets.expectRows([
    'done, Tue 5 Jan 20:00',
    'skipped, Mon 4 Jan 20:00',
    'open, Wed 6 Jan 20:00',
  ]);
  await expect(phone.button('Tick all')).toBeDisabled();

  await phone.button('Back').click();
  await phone.tab('Notes').click();
  await phone.restart();
  await expect(phone.tab('Tasks')).toHaveAccessibleName('Tasks, 2 unanswered reminders');
  await expect(phone.tab('Tasks').getByText('2')).toBeVisible();
  await phone.tab('Tasks').click();
  await phone.expectAccessible();
  await phone.checkbox('rent').click();
  await expect(line(phone, 1)).toBeVisible();
});

test('Dismiss takes the line and the number away for good, and answers nothing', async ({
  phone,
}) => {
  const tablets = await comeBack(phone);
  await phone.button('Dismiss').click();
  await expect(phone.tab('Tasks')).toHaveAccessibleName('Tasks');
  await expect(anyLine(phone)).toBeHidden();
  await tablets.expectRows(['overdue, Tue 5 Jan 20:00', 'Wed 6 Jan 20:00']);
  await phone.comeBackAt('2027-01-06T21:00:00Z');
  await expect(line(phone, 1)).toBeVisible();
});

test('Tick all spares what is not due or was answered, and Undo takes back only its own', async ({
  phone,
}) => {
  const tablets = await comeBack(phone);
  await phone.button('Skip tablets, Mon 4 Jan 20:00').click();
  await expect(phone.button('Put back tablets, Mon 4 Jan 20:00')).toBeVisible();
  await phone.button('Tick all').click();
  await expect(phone.text('Done · 2 tasks')).toBeVisible();
  const spared = ['skipped, Mon 4 Jan 20:00', 'open, Wed 6 Jan 20:00'];
  await tablets.expectRows(['done, Tue 5 Jan 20:00', ...spared]);
  await expect(phone.checkbox('bank')).toBeChecked();
  await expect(phone.checkbox('rent')).not.toBeChecked();

  await phone.button('Undo').dblclick();
  await phone.stored();
  await tablets.expectRows(['overdue, Tue 5 Jan 20:00', ...spared]);
  await expect(phone.checkbox('bank')).not.toBeChecked();
});

test('Skip all asks about a task with no repeat, which can be put back', async ({ phone }) => {
  const tablets = await comeBack(phone);
  await phone.button('Skip all').click();
  await expect(phone.text(/^“bank” does not repeat/)).toBeVisible();
  await phone.button('Skip only the repeats').click();
  await expect(phone.text('Skipped · 2 tasks')).toBeVisible();
  await expect(phone.text('1 due · 2 not due yet')).toBeVisible();
  await expect(phone.button('Skip bank')).toBeVisible();
  await phone.button('Undo').click();
  await expect(phone.text('3 due · 2 not due yet')).toBeVisible();

  await phone.button('Skip all').click();
  await phone.button('Skip them all').click();
  await tablets.expectRows([
    'skipped, Tue 5 Jan 20:00',
    'skipped, Mon 4 Jan 20:00',
    'open, Wed 6 Jan 20:00',
  ]);
  await phone.button('Back').click();
  await expect(line(phone, 2)).toBeVisible();
  await expect(phone.checkbox('bank')).toBeHidden();
  await phone.option('All').click();
  await expect(phone.taskRow('bank')).toContainText('Skipped · Tue 5 Jan 14:30');
  await expect(phone.page.getByRole('heading', { name: 'Skipped' })).toBeVisible();
  await swipe(phone, 'bank', -150);
  await expect(phone.text('Moved to Bin · bank')).toBeVisible();
  await phone.button('Undo').click();
  await phone.checkbox('bank').click();
  await expect(phone.text('Done · bank')).toBeVisible();
  await phone.button('Undo').click();
  await phone.taskRow('bank').click();
  await phone.button('Put back').click();
  await phone.option('Open').click();
  await expect(phone.checkbox('bank')).toBeVisible();
});

test('a double tap acts once, and no row moves', async ({ page, phone }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const tablets = await comeBack(phone);
  const places = () => Promise.all(ROWS.map((name) => phone.checkbox(name).boundingBox()));
  const before = await places();
  await phone.stopClockAt('2027-01-06T19:47:00Z');
  /** The second tap comes when the first has had its effect. */
  async function doubleTap(control) {
    const { x, y, width, height } = await control.boundingBox();
    for (let tap = 0; tap < 2; tap++) {
      await page.mouse.click(x + width - 20, y + height / 2);
      await phone.stored();
      await page.clock.runFor(200);
    }
  }
  await doubleTap(tablets.checkbox('Tue 5 Jan 20:00'));
  await doubleTap(phone.button('Skip tablets, Mon 4 Jan 20:00'));
  await phone.passTime('02:00');
  await tablets.expectRows([
    'done, Tue 5 Jan 20:00',
    'skipped, Mon 4 Jan 20:00',
    'open, Wed 6 Jan 20:00',
  ]);
  expect(await places()).toEqual(before);

  // The end of the line is where Dismiss comes to lie.
  await phone.button('Back').click();
  await phone.pause();
  await doubleTap(line(phone, 3));
  await expect(phone.text('1 due · 2 not due yet')).toBeVisible();

  // So is the Set of a snooze's time.
  for (const name of ['Snooze bank', 'Pick a date and time', /^Thursday 7 January/]) {
    await phone.button(name).click();
    await page.clock.runFor(500);
  }
  await doubleTap(phone.button('Set'));
  await expect(phone.text('2 not due yet')).toBeVisible();
});

test('a dose that comes due with the list open joins the others', async ({ phone }) => {
  await comeBack(phone);
  await phone.passTime('16:00');
  await expect(phone.text('4 due · 1 not due yet')).toBeVisible();
});

test('hundreds are one line, of which few are drawn, and all are answered', async ({
  page,
  phone,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const times = Array.from({ length: 12 }, (_, index) => `${index + 11}:00`);
  const drops = {
    title: 'drops',
    dueTime: '11:00',
    ...repeating('daily', '2027-01-04', { times }),
  };
  await phone.launch({ seed: (core) => add(core, drops) });
  const tabAtFirst = await phone.tab('Tasks').boundingBox();
  await phone.comeBackAt('2027-01-29T10:00:00Z');
  await expect(phone.tab('Tasks').getByText('300')).toBeInViewport({ ratio: 1 });
  expect(await phone.tab('Tasks').boundingBox()).toEqual(tabAtFirst);
  await expect(phone.checkbox('drops, Fri 29 Jan 11:00')).toBeInViewport();
  await line(phone, 300).click();
  await expect(phone.text('300 due')).toBeVisible();
  await expect(phone.checkbox('drops, Thu 28 Jan 22:00')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(40);
  await phone.button('Skip all').click();
  await expect(phone.text('Skipped · 300 tasks')).toBeVisible();
  await phone.button('Back').click();
  await expect(phone.tab('Tasks')).toHaveAccessibleName('Tasks');
  await expect(anyLine(phone)).toBeHidden();
});
