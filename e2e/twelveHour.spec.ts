// The other specs run on a 24-hour phone whose week starts on Monday.
import { storeNote } from '@/testing/notes';
import { add, repeating } from '@/testing/sampleTasks';
import { downloadWith, pickWith } from './support/files';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { RuleEditor } from './support/RuleEditor';
import { Series } from './support/Series';

test.use({ locale: 'en-US' });

const DOSES = ['08:00', '12:30', '22:45'];

/** From Monday 13:00 to Tuesday 14:00, so that some were missed and some rang meanwhile. */
async function comeBack(phone: Phone) {
  await phone.launch({
    at: '2027-01-04T13:00:00Z',
    async seed(core) {
      const doses = repeating('daily', '2027-01-04', { times: DOSES, until: '2027-01-20' });
      await add(core, { title: 'tablets', ...doses, dueTime: '22:45', keepRemindingMin: 10 });
      await add(core, { title: 'dentist', dueDate: '2027-01-05', dueTime: '19:00' });
      await storeNote(core, 'Ask the dentist', { updatedAt: '2027-01-05T13:15:00.000Z' });
    },
  });
  await phone.comeBackAt('2027-01-05T14:00:00Z');
  return new Series(phone, 'tablets');
}

/** Waits for `words`. Then no text or label may hold a time that lacks its am or pm, or could lose it. */
async function expectOnly12Hour(phone: Phone, words: string | RegExp) {
  await expect(phone.text(words).first()).toBeVisible();
  await phone.drawn();
  const texts = await phone.page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...[...document.querySelectorAll('[aria-label]')].map(({ ariaLabel }) => ariaLabel),
  ]);
  expect(texts.filter((text) => /\d:\d\d(?!\u00a0[ap]m)|(0\d|1[3-9]|2\d):\d\d/.test(text))).toEqual(
    [],
  );
}

test('lists, Calendar, Orbit, Notes, Search and Settings show no 24-hour time', async ({
  phone,
}) => {
  const tablets = await comeBack(phone);
  await expectOnly12Hour(phone, '7:00 pm');
  await phone.field('Add a task').fill('gym tomorrow 19:30');
  await expectOnly12Hour(phone, /7:30\spm/);
  await phone.field('Add a task').fill('drops 14:30 and 22:00 for 3 days remind me 1 hour before');
  await expectOnly12Hour(phone, /last on Thu 7 Jan 10:00\spm.*first rings today at 9:00\spm/);
  await phone.field('Add a task').clear();

  await phone.button(/while you were away$/).click();
  await expectOnly12Hour(phone, 'Mon 4 Jan 10:45 pm');
  await phone.button('Back').click();
  await phone.tab('Calendar').click();
  await expectOnly12Hour(phone, /10:45\spm/);
  await phone.tab('Orbit').click();
  await expectOnly12Hour(phone, '12:30 pm');
  await phone.tab('Notes').click();
  await expectOnly12Hour(phone, '1:15 pm');
  await phone.button('Search').click();
  await phone.page.getByRole('textbox').last().fill('dentist');
  await expectOnly12Hour(phone, 'Tue 5 Jan 7:00 pm');
  await phone.button('Back').click();

  await phone.tab('Tasks').click();
  await tablets.checkbox('Tue 5 Jan 12:30 pm').click();
  await expectOnly12Hour(phone, 'Done · next at 10:45 pm · tablets');
  await phone
    .button(/missed: History of tablets$/)
    .first()
    .click();
  await expectOnly12Hour(phone, 'Done at 2:00 pm');
  await phone.button('Back').click();

  await phone.taskRow('dentist').click();
  await phone.button('Delete').click();
  await phone.openSettings('Bin');
  await expectOnly12Hour(phone, 'dentist');
  await phone.button('Back').click();
  await phone.button('Reminders').click();
  await expectOnly12Hour(phone, 'tablets, today at 10:45 pm');
});

test('nor do the editor, its sheets and its questions', async ({ phone }) => {
  const tablets = await comeBack(phone);
  const rule = new RuleEditor(phone);
  await tablets.row('Tue 5 Jan 10:45.pm').click();
  await expectOnly12Hour(phone, 'Rings today at 10:45 pm, and keeps reminding until 11:45 pm');
  await rule.open();
  await expectOnly12Hour(phone, 'Every day at 8:00 am, 12:30 pm and 10:45 pm until 20 Jan');
  await phone.button(/^Times:/).click();
  await expectOnly12Hour(phone, '8:00 am, 8:00 pm');
  await rule.pick('Every 2 hours');
  await expectOnly12Hour(phone, /every 2 hours from 12:45\sam/);
  await phone.button('Cancel').click();

  await phone.button('Snooze: Not snoozed').click();
  await expectOnly12Hour(phone, /stays due on Tue 5 Jan 10:45\spm/);
  await phone.button('Snooze 1 hour').click();
  await expectOnly12Hour(phone, 'Snoozed until 3:00 pm · tablets');
  await phone.pause();
  await phone.button('Delete').click();
  await expectOnly12Hour(phone, /This one, Tue 5 Jan 10:45\spm/);
  await phone.button('Cancel').click();

  await phone.button('Due time: 10:45 pm').click();
  await phone.button('All day').click();
  await phone.button('From now on').click();
  await expectOnly12Hour(phone, /repeats at 8:00\sam, 12:30\spm and 10:45\spm/);
  await phone.button('Cancel').click();
  await tablets.setTime('2130', 'Only this time');
  await phone.button('Save').click();
  await expectOnly12Hour(phone, 'Moved to Tue 5 Jan 9:30 pm · tablets');
});

test('a backup is dated in 12-hour style, and holds its times as they are stored', async ({
  phone,
}) => {
  await comeBack(phone);
  await phone.openSettings('Backup');
  const file = await downloadWith(phone, 'Create backup');
  expect(file.buffer.toString()).toContain(JSON.stringify(DOSES));
  await pickWith(phone, 'Restore', [file]);
  await expectOnly12Hour(phone, /Backup of 5 Jan 2027 at 2:00\spm/);
});

test('a typed hour needs its am or pm, and then rings at that time', async ({ phone }) => {
  await phone.launch();
  await phone.quickAdd('dose today');
  await phone.taskRow('dose').click();
  await phone.button('Due time: All day').click();
  await phone.option('11 pm').click();
  await phone.option(':30').click();
  await expect(phone.field('Time')).toHaveValue('11:30');
  await expect(phone.option('pm')).toBeChecked();

  await phone.field('Time').fill('7');
  await phone.field('Time').press('Enter');
  await expectOnly12Hour(phone, 'Choose am or pm.');
  await phone.expectAccessible();
  await phone.option('pm').click();
  await expect(phone.option('7 pm')).toBeChecked();
  await phone.button('Set').click();
  await phone.button('Save').click();
  await phone.expectNextReminder('dose, today at 7:00 pm');

  await phone.liveUntil('2027-01-04T19:00:30Z');
  await expect
    .poll(phone.notifications)
    .toMatchObject([{ title: 'dose', body: 'Due Mon 4 Jan at 7:00\u00a0pm' }]);
});
