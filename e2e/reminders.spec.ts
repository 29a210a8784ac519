import { everydayTasks } from '@/testing/sampleTasks';
import { expect, test } from './support/fixtures';

/** The Reminders page shows what is armed, so waiting for it waits for the sync. */
async function expectNext(phone, words) {
  await phone.openSettings('Reminders');
  await expect(phone.text(words)).toBeVisible();
  await phone.button('Back').click();
  await phone.button('Back').click();
}

test('acceptance 2: offline reminder', async ({ context, page, phone }) => {
  await phone.launch();
  await phone.quickAdd('tea in 2 minutes');
  await phone.taskRow('tea').click();
  await phone.button(/^Alert:/).click();
  await phone.option('Vibration').click();
  await phone.button('Save').click();
  await expect(phone.checkbox('tea')).toBeVisible();
  await phone.restart();
  await expectNext(phone, 'tea, today at 10:02');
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
  await expectNext(phone, 'tablets, today at 10:30');
  await phone.passTime('30:00');
  await phone.button('Snooze').click();
  await expect(phone.text('Snoozed for 10 minutes')).toBeVisible();
  await phone.restart();
  await expectNext(phone, 'tablets, today at 10:40');
  await phone.passTime('10:00');
  await phone.button('Done').click();
  await expect(phone.text('Done · next on Tue 5 Jan · tablets')).toBeVisible();
  await expectNext(phone, 'tablets, tomorrow at 10:30');
});

test('tapping a notification opens its task', async ({ page, phone }) => {
  await phone.launch();
  await phone.quickAdd('tea in 5 minutes');
  await expectNext(phone, 'tea, today at 10:05');
  await phone.passTime('05:00');
  await expect.poll(phone.notifications).toHaveLength(1);
  await page.evaluate(() => window.shownNotifications[0].dispatchEvent(new Event('click')));
  await expect(phone.field('Title')).toHaveValue('tea');
});

test('what came due while away is listed until dismissed', async ({ page, phone }) => {
  await phone.launch({ seed: everydayTasks });
  await expectNext(phone, 'Call the bank, today at 14:30');
  await phone.stored();
  await page.goto('/metadata.json');
  await page.clock.setSystemTime('2027-01-04T21:00:00Z');
  await page.goto('/');
  const away = page.getByRole('group', { name: 'Came due while you were away' });
  await expect(away.getByRole('checkbox')).toHaveCount(2);
  await away.getByRole('checkbox', { name: 'Evening tablets' }).click();
  await expect(away.getByRole('checkbox')).toHaveCount(1);
  await phone.restart();
  await expect(away).toContainText('Call the bank');
  await phone.button('Dismiss').click();
  await expect(away).toBeHidden();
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

test('denied permission shows the banner', async ({ page, phone }) => {
  await page.addInitScript(() =>
    Object.defineProperty(Notification, 'permission', { value: 'denied' }),
  );
  await phone.launch();
  await expect(phone.text("Notifications are off, so reminders can't ring.")).toBeVisible();
  await phone.button('Open settings').click();
  await expect(phone.text(/^Allow notifications in the browser/)).toBeVisible();
  await phone.expectAccessible();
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
    await expectNext(phone, 'tablets, tomorrow at 08:00');
    await phone.stopClockAt('2027-03-14T11:59:58Z');
    expect(await phone.notifications()).toEqual([]);
    await page.clock.runFor(3000);
    expect(await phone.notifications()).toHaveLength(1);
  });
});
