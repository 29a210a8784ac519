import { storeNote } from '@/testing/notes';
import { expect, test } from './support/fixtures';
import {
  enter,
  leaveFor,
  LOCK,
  PIN,
  pinField,
  pinSwitch,
  setVisibility,
  turnLockOn,
} from './support/lock';
import { NotesTab } from './support/NotesTab';
import type { Phone } from './support/Phone';

async function enterWrong(phone: Phone, times: number, label = LOCK) {
  for (let entry = 0; entry < times; entry++) {
    await enter(phone, '0000', label);
    await expect(phone.text(/^Wrong PIN|^Too many wrong PINs/)).toBeVisible();
  }
}

/** Holds the time still, so that a wait can be read to the second. Timers go on. */
const setTime = ({ page }: Phone, seconds: number) =>
  page.clock.setFixedTime(Date.parse('2027-01-04T11:00:00Z') + seconds * 1000);

/** Chromium's own tree, which is what a screen reader is given. */
async function accessibilityTree({ page }: Phone) {
  const session = await page.context().newCDPSession(page);
  const { nodes } = await session.send('Accessibility.getFullAXTree');
  return nodes.map(({ name, value }) => `${name?.value ?? ''} ${value?.value ?? ''}`).join('\n');
}

async function expectHidden(phone: Phone, words: RegExp) {
  await expect(pinField(phone)).toBeVisible();
  await expect(phone.page.getByText(words).first()).toBeAttached();
  await expect(phone.page.getByText(words).filter({ visible: true })).toHaveCount(0);
  const tree = await accessibilityTree(phone);
  expect(tree).toContain(LOCK);
  expect(tree).not.toMatch(words);
}

test('acceptance 9: PIN lockout', async ({ phone }) => {
  await phone.launch();
  await turnLockOn(phone);
  await phone.restart();
  await setTime(phone, 0);

  await enterWrong(phone, 4);
  await expect(pinField(phone)).toBeEditable();
  await enterWrong(phone, 1);
  await expect(phone.text('Too many wrong PINs. Try again in 30 seconds.')).toBeVisible();
  await expect(pinField(phone)).not.toBeEditable();
  await expect(phone.button('Unlock')).toBeDisabled();

  await setTime(phone, 29);
  await expect(phone.text('Too many wrong PINs. Try again in 1 second.')).toBeVisible();
  await expect(pinField(phone)).not.toBeEditable();
  await setTime(phone, 30);
  await expect(pinField(phone)).toBeFocused();
  await enter(phone, PIN);
  await expect(phone.tab('Tasks')).toBeVisible();
});

test('the lockout survives a reload, and doubles', async ({ phone }) => {
  await phone.launch();
  await turnLockOn(phone);
  await phone.restart();
  await setTime(phone, 0);
  await enterWrong(phone, 5);

  await setTime(phone, 10);
  await phone.restart();
  await expect(phone.text('Too many wrong PINs. Try again in 20 seconds.')).toBeVisible();
  await expect(pinField(phone)).not.toBeEditable();
  await setTime(phone, 30);
  await enterWrong(phone, 1);
  await expect(phone.text('Too many wrong PINs. Try again in 60 seconds.')).toBeVisible();
});

test('no task is drawn or read out from launch until the PIN is entered', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.quickAdd('Call the clinic tomorrow');
  await turnLockOn(phone);
  await page.addInitScript(() => {
    new MutationObserver(() => {
      window.wasShown ||= document.body?.innerText.includes('clinic');
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await phone.restart();

  await expectHidden(phone, /clinic/);
  expect(await page.evaluate(() => window.wasShown)).toBe(false);
  await enter(phone, PIN);
  await expect(phone.checkbox('Call the clinic')).toBeVisible();
  expect(await page.evaluate(() => window.wasShown)).toBe(true);
});

test('locks after 60 s away, and returns to the unsaved work', async ({ phone, page }) => {
  await phone.launch();
  await phone.quickAdd('Call the clinic');
  await turnLockOn(phone);
  await phone.button('Back').click();
  await phone.taskRow('Call the clinic').click();
  await phone.field('Title').fill('Call the clinic about results');
  await phone.button(/^Alert/).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeVisible();

  await setVisibility(phone, 'hidden');
  await expect(sheet).toBeHidden();
  await leaveFor(phone, 45_000);
  await expect(sheet).toBeVisible();

  await leaveFor(phone, 60_000);
  await expectHidden(phone, /clinic|Vibration/);
  await page.keyboard.press('Escape');
  await leaveFor(phone, 1000);
  await enter(phone, PIN);
  await sheet.getByRole('button', { name: 'Cancel' }).click();
  await expect(phone.field('Title')).toHaveValue('Call the clinic about results');
});

test('notes are hidden too, and the open one takes no typing meant for the lock', async ({
  phone,
  page,
}) => {
  const notes = new NotesTab(phone);
  await notes.launch({ seed: (core) => storeNote(core, 'Safe code is', { title: 'Safe' }) });
  await turnLockOn(phone);
  await phone.button('Back').click();
  await leaveFor(phone, 60_000);
  await expectHidden(phone, /Safe/);
  await enter(phone, PIN);

  await notes.open('Safe');
  await notes.text.click();
  await page.keyboard.type(' behind the clock');
  await leaveFor(phone, 60_000);
  await expectHidden(phone, /Safe|Note editor/);
  await page.keyboard.type(`${PIN}\n`);
  await expect(phone.button('Menu')).toBeVisible();
  await expect(notes.text).toHaveText('Safe code is behind the clock');
});

test('a reminder rings while locked, and its task opens only after the PIN', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.quickAdd('Tablets at 10:30');
  await turnLockOn(phone);
  await leaveFor(phone, 60_000);
  await phone.passTime('30:00');
  await expect.poll(phone.notifications).toMatchObject([{ title: 'Tablets' }]);
  await page.evaluate(() => window.shownNotifications[0].dispatchEvent(new Event('click')));
  await expect(page.getByText('Edit task')).toBeAttached();

  await expectHidden(phone, /Tablets/);
  await expect(pinField(phone)).toBeFocused();
  await enter(phone, PIN);
  await expect(phone.field('Title')).toHaveValue('Tablets');
});

test('setting a PIN warns, and refuses a short or mistyped one', async ({ phone, page }) => {
  await phone.launch();
  await phone.openSettings();
  await pinSwitch(phone).click();
  await expect(phone.text(/A forgotten PIN can't be recovered.*reinstall/)).toBeVisible();
  await enter(phone, '1a2b3', 'New PIN');
  await expect(page.getByRole('alert')).toHaveText('A PIN has 4 to 6 digits.');
  await enter(phone, '123456', 'New PIN');
  await enter(phone, '123455', 'Repeat the new PIN');
  await expect(page.getByRole('alert')).toHaveText("The two PINs didn't match. Start again.");

  await phone.button('Back').click();
  await leaveFor(phone, 120_000);
  await expect(pinSwitch(phone)).not.toBeChecked();
});

test('changing the PIN and turning it off both ask for it', async ({ phone }) => {
  await phone.launch();
  await turnLockOn(phone);
  await phone.button('Change PIN').click();
  await enterWrong(phone, 1, 'Current PIN');
  await enter(phone, PIN, 'Current PIN');
  await enter(phone, '007007', 'New PIN');
  await enter(phone, '007007', 'Repeat the new PIN');
  await expect(phone.text('PIN changed')).toBeVisible();

  await pinSwitch(phone).click();
  await enter(phone, PIN, 'Current PIN');
  await expect(phone.text('Wrong PIN.')).toBeVisible();
  await enterWrong(phone, 4, 'Current PIN');
  await expect(phone.button('Turn off')).toBeDisabled();
  await phone.passTime(30_000);
  await enter(phone, '007007', 'Current PIN');
  await expect(pinSwitch(phone)).not.toBeChecked();
  await phone.restart();
  await expect(phone.tab('Tasks')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the PIN screens are accessible in the ${colorScheme} theme`, async ({ phone, page }) => {
    await page.emulateMedia({ colorScheme });
    await phone.launch();
    await turnLockOn(phone);
    await phone.expectAccessible();
    await phone.button('Change PIN').click();
    await enter(phone, PIN, 'Current PIN');
    await enter(phone, '1', 'New PIN');
    await phone.expectAccessible();
    await leaveFor(phone, 60_000);
    await phone.expectAccessible();
    await enterWrong(phone, 5);
    await phone.expectAccessible();
  });
}
