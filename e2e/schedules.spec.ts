import { add, repeating } from '@/testing/sampleTasks';
import { expect, test } from './support/fixtures';
import { RuleEditor } from './support/RuleEditor';
import { Series } from './support/Series';

test.use({ viewport: { width: 320, height: 568 } });

test('a three-a-day course runs to its end with ticks, a miss and a skip', async ({ phone }) => {
  const tablets = new Series(phone, 'tablets');
  const rule = new RuleEditor(phone);
  async function expectRing(time: string, text: string) {
    await phone.liveUntil(`2027-01-${time}:01Z`);
    await expect.poll(async () => (await phone.notifications()).at(-1)?.body).toBe(text);
  }
  async function take(due: string, toast: string) {
    await tablets.checkbox(due).click();
    await expect(phone.text(`Done · ${toast} · tablets`)).toBeVisible();
  }

  await phone.launch({ at: '2027-01-04T07:00:00Z' });
  await phone.button('New task').click();
  await phone.field('Title').fill('tablets');
  await rule.open('Several times a day');
  await rule.pick('3 times a day');
  await rule.endAfter(2, 'days');
  await rule.set();
  await expect(phone.text('Last on Tue 5 Jan 20:00')).toBeVisible();
  await phone.button('Save').click();
  await tablets.expectRows(['Mon 4 Jan 08:00', 'Mon 4 Jan 14:00', 'Mon 4 Jan 20:00']);
  await expect(tablets.row('Mon 4 Jan 14:00')).toContainText('dose 2 of 3 today · day 1 of 2');
  await phone.tab('Orbit').click();
  await expect(
    phone.button('tablets, Mon 4 Jan 20:00 · dose 3 of 3 today · day 1 of 2'),
  ).toContainText('20:00');
  await phone.tab('Tasks').click();

  await expectRing('04T08:00', 'Due Mon 4 Jan at 08:00 · dose 1 of 3 · day 1 of 2');
  await take('Mon 4 Jan 08:00', 'next at 14:00');
  await phone.liveUntil('2027-01-04T19:50:00Z');
  await phone.button('Close reminder').click();
  await take('Mon 4 Jan 20:00', 'next on Tue 5 Jan 08:00');
  await tablets.expectRows(['overdue, Mon 4 Jan 14:00']);

  await phone.liveUntil('2027-01-05T07:55:00Z');
  await tablets.expectRows(['Tue 5 Jan 08:00', 'Tue 5 Jan 14:00', 'Tue 5 Jan 20:00']);
  await expect(phone.button('1 missed: History of tablets')).toBeVisible();
  await take('Tue 5 Jan 08:00', 'next at 14:00');
  await tablets.row('Tue 5 Jan 14:00').click();
  await expect(phone.text('Dose 2 of 3 today · day 2 of 2')).toBeVisible();
  await phone.button('Skip this one').click();
  await expect(phone.text('Skipped · next at 20:00 · tablets')).toBeVisible();
  await expect(tablets.row('Tue 5 Jan 20:00')).toContainText('day 2 of 2 · last one');
  await expectRing('05T20:00', 'Due Tue 5 Jan at 20:00 · dose 3 of 3 · day 2 of 2 · last one');
  await take('Tue 5 Jan 20:00', 'the last one');

  await phone.liveUntil('2027-01-06T21:00:00Z');
  await tablets.expectRows([]);
  await tablets.showDay('Tuesday 5 January');
  expect(await phone.notifications()).toHaveLength(3);
  await tablets.row('Tue 5 Jan 08:00').click();
  await phone.button(/^History:/).click();
  for (const total of ['Done: 4', 'Skipped: 1', 'Missed: 1'])
    await expect(phone.fact(total)).toBeVisible();
  for (const row of [
    'Tue 5 Jan 20:00, Done at 20:00, dose 3 of 3, day 2 of 2, last one',
    'Tue 5 Jan 14:00, Skipped, dose 2 of 3, day 2 of 2',
    'Tue 5 Jan 08:00, Done at 07:55, dose 1 of 3, day 2 of 2',
    'Mon 4 Jan 20:00, Done at 19:50, dose 3 of 3, day 1 of 2',
    'Mon 4 Jan 14:00, Missed, dose 2 of 3, day 1 of 2',
    'Mon 4 Jan 08:00, Done at 08:00, dose 1 of 3, day 1 of 2',
  ]) {
    await phone.button(`Edit tablets, ${row}`).scrollIntoViewIfNeeded();
    await expect(phone.button(`Edit tablets, ${row}`)).toBeInViewport();
  }

  await tablets.row('Tue 5 Jan 20:00').click();
  await rule.open();
  await phone.field('Number of days').fill('4');
  await rule.set();
  await expect(phone.text('Last on Thu 7 Jan 20:00')).toBeVisible();
  await phone.button('Save').click();
  await phone.restart();
  await phone.tab('Tasks').click();
  await tablets.expectRows(['Thu 7 Jan 08:00']);
});

test('from completion, a tick sets the next, and Undo or an untick takes it away', async ({
  phone,
}) => {
  const ferns = new Series(phone, 'ferns');
  const repeat = repeating('daily', '2027-01-04', { interval: 5, fromCompletion: true });
  await phone.launch({ seed: (core) => add(core, { title: 'ferns', ...repeat, reminders: [] }) });
  await phone.liveUntil('2027-01-06T10:00:00Z');
  await ferns.checkbox('Mon 4 Jan').click();
  await expect(phone.text('Done · next on Mon 11 Jan · ferns')).toBeVisible();
  await phone.button('Undo').click();
  await ferns.expectRows(['overdue, Mon 4 Jan']);
  await ferns.checkbox('Mon 4 Jan').click();
  await ferns.expectRows(['Mon 11 Jan']);

  await phone.liveUntil('2027-01-10T10:00:00Z');
  await ferns.checkbox('Mon 11 Jan').click();
  await ferns.expectRows(['Fri 15 Jan']);
  await phone.option('Done').click();
  await ferns.checkbox('Mon 4 Jan').click();
  await expect(phone.text('Changed to skipped · ferns')).toBeVisible();
  await ferns.row('Mon 11 Jan').click();
  await phone.button(/^History:/).click();
  await expect(ferns.row('Mon 4 Jan')).toContainText('Skipped');
  await expect(phone.button(/^Put back/)).toBeHidden();
  await ferns.row('Mon 4 Jan').click();
  await expect(phone.fact('Status: Skipped')).toBeVisible();
  await expect(phone.button('Put back')).toBeHidden();
  await ferns.setDate('Tuesday 5 January');
  await phone.button('Save').click();
  await expect(phone.text('Moved to Tue 5 Jan · ferns')).toBeVisible();

  await phone.restart();
  await phone.option('Done').click();
  await ferns.checkbox('Mon 11 Jan').click();
  await expect(phone.text('Not done · ferns')).toBeVisible();
  await phone.option('Open').click();
  await ferns.expectRows(['Mon 11 Jan']);
});
