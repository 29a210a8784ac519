import { add, everydayTasks } from '@/testing/sampleTasks';
import { expect, test } from './support/fixtures';

test('acceptance 2: offline reminder', async ({ context, page, phone }) => {
  await phone.launch();
  await phone.quickAdd('tea in 2 minutes');
  await phone.taskRow('tea').click();
  await phone.button(/^Alert:/).click();
  await phone.option('Vibration').click();
  await phone.button('Save').click();
  await expect(phone.checkbox('tea')).toBeVisible();
  await phone.restart();
  await phone.expectNextReminder('tea, today at 10:02');
  await context.setOffline(true);

  await phone.stopClockAt('2027-01-04T10:01:58Z');
  expect(await phone.notifications()).toEqual([]);
  await page.clock.runFor(3000);
  const rung = [{ title: 'tea', body: 'Due Mon 4 Jan at 10:02', silent: true }];
  expect(await phone.notifications()).toEqual(rung);
  expect(await page.evaluate(() => window.vibrations.length)).toBe(1);
  await phone.passTime('30:00');
  expect(await phone.notifications()).toEqual(rung);
});

test('a typed repeat rings, snoozes over a restart, and Done arms the next', async ({ phone }) => {
  await phone.launch();
  await phone.quickAdd('tablets every day 10:30');
  await phone.expectNextReminder('tablets, today at 10:30');
  await phone.passTime('30:00');
  await phone.button('Snooze 10 min').click();
  await expect(phone.taskRow('tablets')).toContainText('Snoozed until 10:40');
  await phone.restart();
  await phone.expectNextReminder('tablets, today at 10:40');
  await phone.passTime('10:00');
  await phone.button('Done').click();
  await expect(phone.text('Done · next on Tue 5 Jan · tablets')).toBeVisible();
  await phone.expectNextReminder('tablets, tomorrow at 10:30');
});

test('tapping a notification opens its task', async ({ page, phone }) => {
  await phone.launch();
  await phone.quickAdd('tea in 5 minutes');
  await phone.expectNextReminder('tea, today at 10:05');
  await phone.passTime('05:00');
  await expect.poll(phone.notifications).toHaveLength(1);
  await page.evaluate(() => window.shownNotifications[0].dispatchEvent(new Event('click')));
  await expect(phone.field('Title')).toHaveValue('tea');
});

test('keep reminding rings six more times, and the editor says so', async ({ phone }) => {
  await phone.launch();
  await phone.button('New task').click();
  await phone.field('Title').fill('insulin');
  const row = phone.button(/^Keep reminding:/);
  await expect(row).toBeHidden();
  await phone.option('Tomorrow').click();
  await phone.button('Keep reminding: Off').click();
  await expect(phone.text(/^Rings 6 more times .* until it is done or skipped/)).toBeVisible();
  await phone.expectAccessible();
  await phone.option('Every 10 min').click();
  await expect(
    phone.text('Rings tomorrow at 09:00, and keeps reminding until 10:00'),
  ).toBeVisible();

  await phone.button('Reminder: At due time').click();
  await phone.option('None').click();
  await expect(phone.text('No reminder')).toBeVisible();
  await expect(row).toBeHidden();
  await phone.button('Reminder: None').click();
  await phone.option('At due time').click();

  await phone.button('Keep reminding: Every 10 min').click();
  await phone.option('Custom').click();
  await phone.field('Minutes').fill('241');
  await phone.button('Set').click();
  await expect(phone.text('Enter a whole number of minutes, from 1 to 240.')).toBeVisible();
  await phone.field('Minutes').fill('3');
  await phone.button('Set').click();
  await phone.button('Save').click();
  await phone.expectNextReminder('insulin, tomorrow at 09:00');
  await phone.liveUntil('2027-01-05T09:00:05Z');
  for (let rung = 1; rung <= 7; rung++) {
    await expect.poll(phone.notifications).toHaveLength(rung);
    await phone.passTime('03:00');
  }
  await phone.expectNextReminder('No reminder is set');
  expect(await phone.notifications()).toHaveLength(7);
});

test('a clock that is set back on the same day arms what is ahead again', async ({
  page,
  phone,
}) => {
  await phone.launch({
    seed: (core) => add(core, { title: 'tea', dueDate: '2027-01-04', dueTime: '09:00' }),
  });
  await phone.expectNextReminder('No reminder is set');
  await page.clock.setSystemTime('2027-01-04T08:00:00Z');
  await phone.passTime('01:00');
  await phone.expectNextReminder('tea, today at 09:00');
});

test('the test reminder rings in the default style', async ({ page, phone }) => {
  await phone.launch();
  await phone.openSettings();
  await phone.button(/^Default alert:/).click();
  await phone.option('Sound').click();
  await phone.button('Reminders').click();
  await phone.button('Send a test reminder').click();
  await expect.poll(phone.notifications).toMatchObject([{ title: 'Test reminder', silent: false }]);
  expect(await page.evaluate(() => window.vibrations)).toEqual([]);
});

test('with permission denied, the banner shows and nothing promises a ring', async ({
  page,
  phone,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(Notification, 'permission', { value: 'denied' }),
  );
  await phone.launch();
  await expect(phone.text("Notifications are off, so reminders can't ring.")).toBeVisible();
  await phone.button('Open settings').click();
  await expect(phone.text(/^Allow notifications in the browser/)).toBeVisible();
  await phone.expectAccessible();

  await phone.field('Add a task').fill('gym tomorrow 7pm');
  await expect(phone.text('gym · Tue 19:00 · will not ring')).toBeVisible();
  await phone.quickAdd('gym tomorrow 7pm');
  await phone.passTime(6000);
  await phone.taskRow('gym').click();
  await expect(phone.text('Notifications are off, so it will not ring.')).toBeVisible();
  await expect(phone.text(/^Rings/)).toBeHidden();
  await phone.expectAccessible();
  await phone.button('Open settings').click();
  await expect(phone.text(/^Allow notifications in the browser/)).toBeVisible();
  await phone.button('Snooze: Not snoozed').click();
  await phone.button('Snooze 1 hour').click();
  await expect(phone.text('Snoozed until 11:00, but will not ring · gym')).toBeVisible();
  await phone.option('None').click();
  await expect(phone.text('No reminder')).toBeVisible();
  await expect(phone.button('Open settings')).toBeHidden();
});

test('with permission given, a start never shows the banner', async ({ page, phone }) => {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      window.hadBanner ||= document.querySelector('[role=alert]') !== null;
    }).observe(document, { subtree: true, childList: true });
  });
  await phone.launch({ seed: everydayTasks });
  await expect(phone.checkbox('Call the bank')).toBeVisible();
  expect(await page.evaluate(() => window.hadBanner)).toBe(false);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('08:00 stays 08:00 over the clock change', async ({ page, phone }) => {
    await phone.launch({ at: '2027-03-14T02:00:00Z' });
    await expect(phone.text('Sat 13 Mar')).toBeVisible();
    await phone.quickAdd('tablets 8am');
    await phone.expectNextReminder('tablets, tomorrow at 08:00');
    await phone.stopClockAt('2027-03-14T11:59:58Z');
    expect(await phone.notifications()).toEqual([]);
    await page.clock.runFor(3000);
    expect(await phone.notifications()).toHaveLength(1);
  });
});
