import { expect } from '@playwright/test';

/** The checkboxes' labels, from the top. */
export const titles = (page) =>
  page
    .getByRole('checkbox')
    .evaluateAll((boxes) =>
      boxes
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((box) => box.ariaLabel),
    );

/** Presses on the middle of `locator`, and gives a way to move from there. */
async function hold(phone, locator) {
  const { page } = phone;
  await phone.stored();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  // In a browser a press begins after 50 ms.
  await page.clock.runFor(50);
  return (dx, dy) => page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 12 });
}

export async function swipe(phone, title, dx) {
  const moveBy = await hold(phone, phone.taskRow(title));
  await moveBy(dx, 0);
  await phone.page.mouse.up();
}

export async function dragPast(phone, title, otherTitle, whileHeld?: () => Promise<unknown>) {
  const { page } = phone;
  const top = async (name) => (await phone.checkbox(name).boundingBox()).y;
  const lifted = page.locator('[style*="z-index: 999"]');
  const moveBy = await hold(phone, phone.button(`Move ${title}`));
  await expect(lifted.getByRole('checkbox', { name: title, exact: true })).toBeVisible();
  const otherTop = await top(otherTitle);
  await moveBy(0, otherTop - (await top(title)));
  await expect.poll(() => top(otherTitle)).toBeLessThan(otherTop);
  await whileHeld?.();
  await page.mouse.up();
  await expect(lifted).toHaveCount(0);
}
