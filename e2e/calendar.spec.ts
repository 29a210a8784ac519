import { changeSettings } from '@/services/settings';
import { addDue } from '@/testing/dueTasks';
import { fillWithLoad } from '@/testing/load';
import { storeNote } from '@/testing/notes';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const day = (phone: Phone, name: string) => phone.button(new RegExp(`^${name}(,|$)`));
const heading = (phone: Phone, name: string) =>
  phone.page.getByRole('heading', { name, exact: true });

async function openCalendar(phone: Phone, options?: Parameters<Phone['launch']>[0]) {
  await phone.launch(options);
  await phone.tab('Calendar').click();
}

async function swipe(phone: Phone, y: number, fromX: number, toX: number) {
  const { page } = phone;
  await phone.drawn();
  await page.mouse.move(fromX, y);
  await page.mouse.down();
  await page.mouse.move(toX, y, { steps: 8 });
  await page.mouse.up();
}

test('acceptance 1: quick entry shows on Tuesday in the Calendar', async ({ phone }) => {
  await phone.launch();
  await phone.quickAdd('gym tomorrow 7pm');
  await phone.tab('Calendar').click();
  await expect(day(phone, 'Tuesday 5 January')).toHaveAccessibleName('Tuesday 5 January, 1 task');
  await expect(phone.checkbox('gym')).toBeHidden();
  await day(phone, 'Tuesday 5 January').click();
  await expect(phone.checkbox('gym')).toBeVisible();
  await expect(phone.taskRow('gym')).toHaveAccessibleName(/^Edit gym, 19:00,/);
});

test('acceptance 3: day panel', async ({ phone }) => {
  await openCalendar(phone, {
    seed: async (core) => {
      await addDue(core, 'Dentist', '2027-01-12', { dueTime: '09:30' });
      await addDue(core, 'Birthday card', '2027-01-12');
      await addDue(core, 'Library', '2027-01-13');
    },
  });
  await day(phone, 'Tuesday 12 January').click();

  await expect(phone.checkbox('Birthday card')).toBeVisible();
  await expect(phone.page.getByRole('checkbox')).toHaveCount(2);
  await expect(phone.tab('Calendar')).toHaveAttribute('aria-selected', 'true');
  const lastCell = await day(phone, 'Sunday 31 January').boundingBox();
  const row = await phone.checkbox('Dentist').boundingBox();
  expect(row.y).toBeGreaterThan(lastCell.y + lastCell.height);

  await phone.checkbox('Dentist').click();
  await expect(phone.checkbox('Dentist')).toBeChecked();
  await phone.button('Undo').click();
  await expect(phone.checkbox('Dentist')).not.toBeChecked();
});

test('arrows and swipes change the period in each view, and Today returns', async ({ phone }) => {
  await openCalendar(phone);
  await phone.button('Previous month').click();
  await expect(heading(phone, 'December 2026')).toBeVisible();
  await swipe(phone, 300, 300, 100);
  await expect(heading(phone, 'Monday 4 January')).toBeVisible();
  await swipe(phone, 300, 300, 100);
  await expect(heading(phone, 'Monday 1 February')).toBeVisible();

  await phone.option('Week').click();
  await phone.button('Next week').click();
  await expect(heading(phone, '8 – 14 Feb')).toBeVisible();
  await swipe(phone, 250, 100, 300);
  await expect(heading(phone, '1 – 7 Feb')).toBeVisible();

  await phone.option('Day').click();
  await phone.button('Previous day').click();
  await swipe(phone, 500, 100, 300);
  await expect(heading(phone, 'Saturday 30 January')).toBeVisible();
  await phone.button('Today').click();
  await expect(heading(phone, 'Monday 4 January')).toBeVisible();
  await expect(phone.text('Nothing on this day — tap + to add a task')).toBeVisible();
});

test('+ opens the editor with the day filled in', async ({ phone }) => {
  await openCalendar(phone);
  await day(phone, 'Friday 22 January').click();
  await phone.button('New task on Friday 22 January').click();
  await phone.field('Title').fill('Boiler service');
  await phone.button('Save').click();
  await expect(phone.checkbox('Boiler service')).toBeVisible();
  await expect(day(phone, 'Friday 22 January')).toHaveAccessibleName(/1 task/);
});

test("the panel shows later occurrences with their checkboxes, and the day's notes", async ({
  phone,
}) => {
  const stamp = '2026-12-30T09:00:00.000Z';
  await openCalendar(phone, {
    seed: async (core) => {
      await addDue(core, 'Bins', '2027-01-05', { every: 'weekly' });
      await storeNote(core, 'Paint the hall', {
        title: 'Plans',
        createdAt: stamp,
        updatedAt: stamp,
      });
    },
  });
  await day(phone, 'Tuesday 19 January').click();
  await expect(phone.taskRow('Bins')).toBeVisible();
  await expect(phone.checkbox('Bins, Tue 19 Jan')).toBeVisible();
  await day(phone, 'Wednesday 30 December 2026').click();
  await expect(phone.button(/^Open Plans/)).toBeVisible();
});

test('the grid follows Week start, and moves on at midnight', async ({ phone }) => {
  await openCalendar(phone, {
    at: '2026-12-31T23:50:00Z',
    seed: (core) => changeSettings(core, { weekStart: 0 }),
  });
  const firstCell = phone.button(/^\w+day \d/).first();
  await expect(firstCell).toHaveAccessibleName('Sunday 29 November');
  await phone.passTime('10:00');
  await expect(heading(phone, 'January 2027')).toBeVisible();
  await expect(firstCell).toHaveAccessibleName('Sunday 27 December 2026');
  await expect(day(phone, 'Friday 1 January')).toHaveAccessibleName(/today, selected/);
});

test('on a small phone a tap brings the panel into view', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openCalendar(phone, {
    at: '2027-05-03T10:00:00Z',
    seed: (core) => addDue(core, 'Dentist', '2027-05-12'),
  });
  await day(phone, 'Wednesday 12 May').click();
  await expect(phone.checkbox('Dentist')).toBeInViewport({ ratio: 1 });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a crowded calendar is accessible in ${colorScheme}`, async ({ phone, page }) => {
    await page.emulateMedia({ colorScheme });
    await openCalendar(phone, { seed: (core) => fillWithLoad(core, 2000) });
    for (const view of ['Month', 'Week', 'Day']) {
      await phone.option(view).click();
      await expect(phone.button(/^Edit /).first()).toBeVisible();
      await phone.expectAccessible();
    }
  });
}
