import { add } from '@/testing/sampleTasks';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const SMALL = { width: 320, height: 568 };
const LONG_TITLE = 'Take the white tablets from the top shelf of the bathroom cupboard with water';

const field = (phone: Phone) => phone.field('Add a task');
const marks = (phone: Phone) => phone.page.locator('u[data-run]');
const expectMarks = (phone: Phone, words: string[]) =>
  expect
    .poll(() => marks(phone).evaluateAll((all) => all.map(({ dataset }) => dataset.run)))
    .toEqual(words);

/** How far the only mark's ends are from those of `words` in the input, by the font's own widths. */
async function markDrift(phone: Phone, words: string) {
  const [left, right] = await field(phone).evaluate((input: HTMLInputElement, marked) => {
    const style = getComputedStyle(input);
    const ruler = document.createElement('canvas').getContext('2d')!;
    ruler.font = `${style.fontSize} ${style.fontFamily}`;
    const origin =
      input.getBoundingClientRect().x + input.clientLeft + parseFloat(style.paddingLeft);
    const start = input.value.indexOf(marked);
    return [start, start + marked.length].map(
      (end) => origin - input.scrollLeft + ruler.measureText(input.value.slice(0, end)).width,
    );
  }, words);
  const { x, width } = (await marks(phone).boundingBox())!;
  return Math.max(Math.abs(x - left), Math.abs(x + width - right));
}

test('words are marked as they are typed, until a tap keeps them as text', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await field(phone).pressSequentially('tomorrow gym');
  await expectMarks(phone, ['tomorrow']);
  await page.keyboard.type(' at 7pm');
  await expectMarks(phone, ['tomorrow', 'at 7pm']);
  await expect(page.getByRole('textbox')).toHaveCount(1);
  await expect(page.getByRole('status').filter({ hasText: 'gym · Tue 19:00' })).toBeVisible();
  await phone.expectAccessible();

  await phone.text('gym · Tue 19:00').click();
  await expectMarks(phone, []);
  await page.keyboard.press('Enter');
  await expect(phone.checkbox('tomorrow gym at 7pm')).toBeVisible();
  await expect(phone.text('No date')).toBeVisible();
});

for (const viewport of [{ width: 390, height: 844 }, SMALL]) {
  test(`marks follow text that scrolls, at ${viewport.width} px`, async ({ page, phone }) => {
    await page.setViewportSize(viewport);
    await phone.launch();
    const scrolled = () => field(phone).evaluate(({ scrollLeft }) => scrollLeft);
    const expectAligned = () => expect.poll(() => markDrift(phone, 'tomorrow 7pm')).toBeLessThan(1);
    await field(phone).pressSequentially(`${LONG_TITLE}  tomorrow 7pm`);
    expect(await scrolled()).toBeGreaterThan(300);
    await expectAligned();
    await expect(marks(phone)).toBeInViewport({ ratio: 0.95 });

    await page.keyboard.press('Home');
    await expect.poll(scrolled).toBe(0);
    await expectAligned();
    await expect(marks(phone)).not.toBeInViewport();

    await field(phone).hover();
    await page.mouse.wheel(120, 0);
    await expect.poll(scrolled).toBe(120);
    await expectAligned();
    await field(phone).blur();
    await expectAligned();
  });
}

test('a long phrase shows its whole schedule and the list on a small phone', async ({
  page,
  phone,
}) => {
  await page.setViewportSize(SMALL);
  await phone.launch({ seed: (core) => add(core, { title: 'milk' }) });
  await field(phone).fill(
    `${LONG_TITLE} 3 times a day for 7 days remind me 10 min before keep reminding every 15 min`,
  );
  const preview = phone.text(
    'Take the white tablets from the top… · Every day at 08:00, 14:00 and 20:00 for 7 days · starts today at 14:00 · last on Mon 11 Jan 08:00 · reminds 10 min before · keeps reminding every 15 min',
  );
  await expect(preview).toBeInViewport({ ratio: 1 });
  await expect(phone.checkbox('milk')).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Enter');
  await phone.expectNextReminder(`${LONG_TITLE}, today at 13:50`);
});

test('half-typed words never move the list back up, and raise no alert', async ({
  page,
  phone,
}) => {
  await phone.launch();
  const top = async () => (await phone.option('Open').boundingBox())!.y;
  const atRest = await top();
  await field(phone).fill('gym every mon');
  const tops = [await top()];
  for (const key of ' and thursday at 7pm') {
    await page.keyboard.type(key);
    await phone.drawn();
    await expect(page.getByRole('alert')).toHaveCount(0);
    tops.push(await top());
  }
  expect(tops).toEqual([...tops].sort((a, b) => a - b));
  expect(new Set(tops).size).toBeLessThanOrEqual(2);
  await page.keyboard.press('Enter');
  await expect.poll(top).toBe(atRest);
});

test('words that cannot be read are named, and Enter saves the text', async ({ page, phone }) => {
  await phone.launch();
  await field(phone).fill('bins every tue except in August');
  await expect(
    phone.text(/^No date set: can't read “except.*”\. Enter saves it as text\.$/),
  ).toBeVisible();
  await expectMarks(phone, []);
  await page.keyboard.press('Enter');
  await expect(phone.checkbox('bins every tue except in August')).toBeVisible();
  await expect(phone.text('No date')).toBeVisible();
});

test('a repeat is offered for a phrase with no date, and can be taken back', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await field(phone).fill('write weekly report');
  expect((await phone.button('Repeat weekly?').boundingBox())!.height).toBeGreaterThanOrEqual(44);
  await phone.expectAccessible();
  await phone.button('Repeat weekly?').click();
  await expectMarks(phone, ['weekly']);
  await phone.button("Don't repeat").click();
  await expect(phone.text('write weekly report · no date')).toBeVisible();
  await phone.button('Repeat weekly?').click();
  await expect(phone.text(/^write weekly report · Every week on Mon · starts today/)).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(phone.taskRow('write weekly report').first()).toContainText('· weekly');
});

test.describe('on a month-first phone', () => {
  test.use({ locale: 'en-US' });

  test('the other reading is one tap away, and is remembered', async ({ page, phone }) => {
    await phone.launch();
    await field(phone).fill('rent 3/4');
    await expect(phone.text('rent · Sat 3 Apr')).toBeVisible();
    await phone.button('4 Mar instead').click();
    await expect(phone.text('rent · Thu 4 Mar')).toBeVisible();
    await page.keyboard.press('Enter');
    await expect(phone.taskRow('rent')).toContainText('Thu 4 Mar');

    await phone.restart();
    await field(phone).fill('tax 5/6');
    await expect(phone.text('tax · Thu 6 May')).toBeVisible();
    await expect(phone.button('5 Jun instead')).toBeVisible();
  });
});
