import { addDays } from '@/domain/time/localDate';
import { addDue } from '@/testing/dueTasks';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const TODAY = '2027-01-04';
const seat = (phone: Phone, title: string) => phone.button(new RegExp(`^${title},`));
const centre = (phone: Phone) => phone.page.getByRole('img', { name: /done today$/ });

async function openOrbit(phone: Phone, options?: Parameters<Phone['launch']>[0]) {
  await phone.launch(options);
  await phone.tab('Orbit').click();
  await expect(centre(phone)).toBeVisible();
}

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function fromCentre(phone: Phone, locator) {
  const [point, origin] = [await middleOf(locator), await middleOf(centre(phone))];
  const [x, y] = [point.x - origin.x, point.y - origin.y];
  return { radius: Math.hypot(x, y), angle: Math.atan2(y, x) };
}

const stopClock = (phone: Phone) => phone.stopClockAt('2027-01-04T10:05:00Z');

async function spiralAtItsStart({ page }: Phone) {
  const spiral = page.getByTestId('spiral');
  await expect(async () => {
    await page.clock.runFor(1);
    expect(await spiral.count()).toBe(1);
  }).toPass();
  return spiral;
}

/** Forty on each ring and forty in the tray. */
async function twoHundredTasks(core) {
  for (let index = 0; index < 200; index++) {
    const days = [0, 2, 5, 30, null][index % 5];
    await addDue(core, `Job ${index}`, days === null ? null : addDays(TODAY, days));
  }
}

test('acceptance 5: orbit completion', async ({ phone, page }) => {
  await openOrbit(phone, { seed: (core) => addDue(core, 'Call the bank', TODAY) });
  await stopClock(phone);
  await seat(phone, 'Call the bank').click();

  const spiral = await spiralAtItsStart(phone);
  const path = [];
  for (let frame = 0; frame < 3; frame++) {
    await page.clock.runFor(150);
    path.push(await fromCentre(phone, spiral));
  }
  for (const [earlier, later] of [path.slice(0, 2), path.slice(1)]) {
    expect(later.radius).toBeLessThan(earlier.radius - 5);
    expect(Math.sin(later.angle - earlier.angle)).toBeGreaterThan(0.3);
  }

  await page.clock.runFor(4000);
  await expect(spiral).toBeHidden();
  await expect(seat(phone, 'Call the bank')).toBeHidden();
  await expect(centre(phone)).toHaveAccessibleName('1 task done today');
  await phone.button('Undo').click();
  await page.clock.resume();
  await expect(seat(phone, 'Call the bank')).toBeVisible();
  await expect(centre(phone)).toHaveAccessibleName('0 tasks done today');

  await seat(phone, 'Call the bank').click();
  await expect(phone.button('Undo')).toBeVisible();
  await phone.passTime(5000);
  await expect(phone.button('Undo')).toBeHidden();
  await expect(phone.text('No open tasks — add one in Tasks')).toBeVisible();
  await phone.tab('Tasks').click();
  await phone.option('Done').click();
  await expect(phone.checkbox('Call the bank')).toBeChecked();
});

test('sooner is nearer, and a task moves in at midnight', async ({ phone }) => {
  await openOrbit(phone, {
    at: '2027-01-04T23:50:00Z',
    seed: async (core) => {
      for (const days of [0, 1, 4, 8]) await addDue(core, `In ${days}`, addDays(TODAY, days));
    },
  });
  const radii = async () => {
    const found = [];
    for (const days of [0, 1, 4, 8]) {
      found.push((await fromCentre(phone, seat(phone, `In ${days}`).locator('svg'))).radius);
    }
    return found.map(Math.round);
  };
  const [today, soon, week, later] = await radii();
  expect(today < soon && soon < week && week < later).toBe(true);
  await phone.passTime('10:00');
  await expect.poll(radii).toEqual([today, today, soon, week]);
});

test('a long press opens the editor, from a ring and from the tray', async ({ phone }) => {
  await openOrbit(phone, {
    seed: async (core) => [await addDue(core, 'Rent', TODAY), await addDue(core, 'Read', null)],
  });
  for (const title of ['Rent', 'Read']) {
    await seat(phone, title).click({ delay: 900 });
    await expect(phone.field('Title')).toHaveValue(title);
    await phone.button('Back').click();
  }
  await expect(centre(phone)).toHaveAccessibleName('0 tasks done today');
});

test('with 200 tasks nothing moves under the finger after a tap', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openOrbit(phone, { seed: twoHundredTasks });
  const places = () =>
    phone
      .button(/^(Job|\+)/)
      .evaluateAll((all) =>
        all.map((one) => `${one.ariaLabel} ${JSON.stringify(one.getBoundingClientRect())}`),
      );
  const before = await places();
  await stopClock(phone);

  for (const title of ['Job 195', 'Job 199']) {
    const { x, y } = await middleOf(seat(phone, title));
    await page.mouse.click(x, y);
    await expect(phone.text(`Done · ${title}`)).toBeVisible();
    await page.mouse.click(x, y);
  }
  await expect(centre(phone)).toHaveAccessibleName('2 tasks done today');
  expect(await places()).toEqual(before.filter((place) => !/^Job 19[59],/.test(place)));

  await phone.button('Undo').click();
  await phone.button('Undo').click();
  await page.clock.resume();
  await expect.poll(places).toEqual(before);
});

test('+N lists the rest, which can be ticked there', async ({ phone, page }) => {
  await openOrbit(phone, { seed: twoHundredTasks });
  await phone.button('+36 more: Today').click();
  await phone.checkbox('Job 175').click();
  await expect(phone.checkbox('Job 175')).toBeHidden();
  await expect(phone.checkbox('Job 195')).toBeHidden();
  await page.keyboard.press('Escape');
  await expect(phone.button('+35 more: Today')).toBeVisible();
  await phone.button('+33 more: No date').click();
  await expect(phone.checkbox('Job 164')).toBeVisible();
});

test('with reduced motion a task leaves without a spiral', async ({ phone, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openOrbit(phone, { seed: (core) => addDue(core, 'Rent', '2027-02-01') });
  await stopClock(phone);
  await seat(phone, 'Rent').click();
  await expect(centre(phone)).toHaveAccessibleName('1 task done today');
  const spiral = await spiralAtItsStart(phone);
  await page.clock.runFor(150);
  expect((await fromCentre(phone, spiral)).radius).toBeLessThan(2);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a crowded orbit is accessible in ${colorScheme}`, async ({ phone, page }) => {
    await page.emulateMedia({ colorScheme });
    await openOrbit(phone, { seed: twoHundredTasks });
    await phone.expectAccessible();
    await phone.button(/more: Later$/).click();
    await expect(page.getByRole('checkbox').first()).toBeVisible();
    await phone.expectAccessible();
  });
}
