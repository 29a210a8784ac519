import { readFileSync } from 'node:fs';
import { attach, downloadWith, pickWith } from './support/files';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { pickImport } from './support/pickImport';

const PHOTO = {
  name: 'passport.png',
  mimeType: 'image/png',
  buffer: readFileSync('assets/icon.png'),
};

/** Lives until `instant`, and checks that exactly `titles` ring then and nothing just before. */
async function expectRings(phone: Phone, instant: string, titles: string[]) {
  const { page } = phone;
  const before = (await phone.notifications()).length;
  const heard = async () => (await phone.notifications()).slice(before).map(({ title }) => title);
  await phone.stopClockAt(Date.parse(instant) - 2000);
  expect(await heard()).toEqual([]);
  await page.clock.runFor(3000);
  expect((await heard()).sort()).toEqual(titles);
  await page.clock.resume();
}

async function pressDone(phone: Phone) {
  await phone.button('Done').click();
  await expect(phone.button('Snooze 10 min')).toBeHidden();
}

test('a fortnight of tablets, bins and rent, with a flight and a new phone', async ({
  anotherPhone,
  page,
  phone,
}) => {
  test.slow();
  await phone.launch({ at: '2027-01-18T06:00:00Z' });
  await phone.quickAdd('morning tablets every day 8am');
  await phone.quickAdd('evening tablets every day 8pm');
  await phone.quickAdd('rent every month on the last day');
  await phone.quickAdd('bins every second tuesday 7am');
  await phone.quickAdd('passport');
  await phone.taskRow('passport').click();
  await attach(phone, [PHOTO]);
  await phone.button('Save').click();
  await phone.openSettings('Import');
  await pickImport(phone, 'CSV', 'old.csv', 'Task;Due date\nflight;24/01/2027 11:30\n');
  await phone.button('Import').click();
  await expect(phone.text('Imported 0 notes, 1 task')).toBeVisible();
  await phone.button('Done').click();
  await phone.button('Back').click();

  for (let day = 18; day <= 23; day++) {
    if (day === 19) {
      await expectRings(phone, '2027-01-19T07:00Z', ['bins']);
      await pressDone(phone);
    }
    for (const [hour, title] of [
      ['08', 'morning tablets'],
      ['20', 'evening tablets'],
    ]) {
      await expectRings(phone, `2027-01-${day}T${hour}:00Z`, [title]);
      // Two days go unticked, and the next still rings.
      await (day === 20 || day === 21 ? phone.button('Close reminder').click() : pressDone(phone));
    }
  }
  await expectRings(phone, '2027-01-24T08:00Z', ['morning tablets']);
  await pressDone(phone);
  await expectRings(phone, '2027-01-24T11:30Z', ['flight']);
  await pressDone(phone);
  await phone.openSettings('Backup');
  const backup = await downloadWith(phone, 'Create backup');

  const newPhone = await anotherPhone({ timezoneId: 'America/New_York' });
  await page.close();
  await newPhone.launch({ at: '2027-01-24T20:00:00Z' });
  await newPhone.openSettings('Backup');
  await pickWith(newPhone, 'Restore', [backup]);
  await newPhone.button('Replace all').click();
  await expect(newPhone.text(/^Restored .* 1 file\.$/)).toBeVisible();
  await newPhone.button('Back').click();
  await newPhone.button('Reminders').click();
  await expect(newPhone.text('evening tablets, today at 20:00')).toBeVisible();
  await newPhone.button('Back').click();
  await newPhone.button('Back').click();

  for (let day = 25; day <= 31; day++) {
    await expectRings(newPhone, `2027-01-${day - 1}T20:00-05:00`, ['evening tablets']);
    await pressDone(newPhone);
    await expectRings(newPhone, `2027-01-${day}T08:00-05:00`, ['morning tablets']);
    await pressDone(newPhone);
  }
  await expectRings(newPhone, '2027-01-31T09:00-05:00', ['rent']);
  await pressDone(newPhone);
  await expect(newPhone.taskRow('rent')).toContainText('Sun 28 Feb');
  await expect(newPhone.taskRow('bins')).toContainText('Tue 2 Feb 07:00');
  await expect(newPhone.taskRow('passport')).toHaveAccessibleName(/has files/);
});
