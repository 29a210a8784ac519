import { dosesTaken } from './support/dosesTaken';
import { expect, test } from './support/fixtures';
import { Series } from './support/Series';

async function openTea(phone) {
  await phone.launch();
  await phone.quickAdd('tea today 9am');
  await phone.taskRow('tea').click();
}

test('a snooze leaves the edit open, shows wherever the task does, and rings', async ({
  phone,
}) => {
  await openTea(phone);
  await phone.field('Notes').fill('with milk');
  await phone.button('Snooze: Not snoozed').click();
  await phone.expectAccessible();
  await phone.button('Snooze 1 hour').click();
  await expect(phone.text('Snoozed until 11:00 · tea')).toBeVisible();
  await expect(phone.button('Snooze: Until 11:00')).toBeVisible();
  await expect(phone.text('Rings today at 11:00')).toBeVisible();
  await expect(phone.field('Notes')).toHaveValue('with milk');
  await phone.button('Save').click();

  await phone.tab('Orbit').click();
  await expect(phone.button('tea, overdue, Mon 4 Jan 09:00, Snoozed until 11:00')).toBeVisible();
  for (const tab of ['Calendar', 'Tasks']) {
    await phone.tab(tab).click();
    await expect(phone.taskRow('tea')).toContainText('Snoozed until 11:00');
    await expect(phone.taskRow('tea')).toHaveAccessibleName(/Snoozed until 11:00$/);
  }
  await phone.passTime('01:01:00');
  await expect.poll(phone.notifications).toMatchObject([{ title: 'tea' }]);
  await expect(phone.taskRow('tea')).not.toContainText('Snoozed');
});

test('a snooze can be undone, ended and brought back, and a move says that it ends it', async ({
  phone,
}) => {
  await openTea(phone);
  for (const isUndone of [true, false]) {
    await phone.button('Snooze: Not snoozed').click();
    await expect(phone.button('End the snooze')).toBeHidden();
    await phone.button('Snooze 10 min').click();
    await expect(phone.button('Snooze: Until 10:10')).toBeVisible();
    if (isUndone) await phone.button('Undo').click();
  }
  await phone.button('Snooze: Until 10:10').click();
  await phone.button('End the snooze').click();
  await expect(phone.text('Snooze ended · tea')).toBeVisible();
  await expect(phone.text('The time for this reminder has passed')).toBeVisible();
  await phone.button('Undo').click();
  await expect(phone.text('Rings today at 10:10')).toBeVisible();

  await phone.option('Tomorrow').click();
  await expect(phone.text('Saving your changes will end the snooze.')).toBeVisible();
  await phone.button('Save').click();
  await phone.expectNextReminder('tea, tomorrow at 09:00');
});

test('a missed dose is snoozed to any date and time that is ahead', async ({ phone }) => {
  await phone.launch({ seed: dosesTaken });
  const tablets = new Series(phone, 'tablets');
  await phone.button('2 missed: History of tablets').click();
  await tablets.row('Sun 3 Jan 08:00').click();
  async function snoozeTo(day) {
    await phone.button('Snooze: Not snoozed').click();
    await phone.button('Pick a date and time').click();
    await phone.pause();
    await phone.button(new RegExp(`^${day}`)).click();
    await phone.field('Time').fill('07:15');
    await phone.button('Set').click();
  }
  await snoozeTo('Monday 4 January');
  await expect(phone.text('That time has passed.')).toBeVisible();
  await phone.button('Cancel').click();
  await snoozeTo('Tuesday 5 January');
  await expect(phone.text('Rings tomorrow at 07:15')).toBeVisible();
  await phone.button('Back').click();
  await expect(tablets.row('Sun 3 Jan 08:00')).toContainText('Snoozed until Tue 5 Jan 07:15');
  await phone.liveUntil('2027-01-05T07:15:05Z');
  await expect.poll(phone.notifications).toMatchObject([{ body: 'Due Sun 3 Jan at 08:00' }]);
});

test("a ring has a button for the user's own length, and one for an hour", async ({
  page,
  phone,
}) => {
  await phone.launch();
  await phone.quickAdd('tea in 5 minutes');
  await phone.openSettings('Reminders');
  await phone.button('Snooze length: 10 min').click();
  await phone.option('Custom').click();
  await phone.field('Minutes').fill('25');
  await phone.button('Set').click();
  await expect(phone.button('Snooze length: 25 min')).toBeVisible();
  await phone.expectAccessible();
  await phone.restart();

  await phone.passTime('05:00');
  const card = page.getByRole('alert', { name: 'Reminder' });
  await expect(card.getByRole('button', { name: /^(Done|Snooze)/ })).toHaveText([
    'Done',
    'Snooze 25 min',
    'Snooze 1 hour',
  ]);
  await phone.button('Snooze 25 min').click();
  await expect(page.getByRole('status')).toHaveText('Snoozed until 10:30');
  await phone.passTime('25:00');
  await phone.button('Snooze 1 hour').click();
  await expect(page.getByRole('status')).toHaveText('Snoozed until 11:30');
  await phone.expectNextReminder('tea, today at 11:30');
});
