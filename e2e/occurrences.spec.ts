import { add, repeating } from '@/testing/sampleTasks';
import { expect, test } from './support/fixtures';
import { dragPast, swipe, titles } from './support/rows';
import { Series, startSeries } from './support/Series';

const startTablets = (phone) => startSeries(phone, 'tablets', 'every day 08:00');
const ring = ({ page }) => page.getByRole('alert', { name: 'Reminder' });

test("Done on Tuesday's ring, pressed on Wednesday, ticks Tuesday", async ({ phone }) => {
  const tablets = await startTablets(phone);
  await phone.liveUntil('2027-01-05T08:00:01Z');
  await phone.liveUntil('2027-01-06T08:05:00Z');
  await expect(ring(phone)).toContainText('Due Wed 6 Jan at 08:00');
  await phone.button('Close reminder').click();
  await expect(ring(phone)).toContainText('Due Tue 5 Jan at 08:00');
  await phone.button('Done').click();
  await expect(phone.text('Done · next on Wed 6 Jan · tablets')).toBeVisible();
  await tablets.expectDays({
    'Tuesday 5 January': ['done, Tue 5 Jan 08:00'],
    'Wednesday 6 January': ['overdue, Wed 6 Jan 08:00'],
  });
});

for (const tab of ['Tasks', 'Calendar', 'Orbit']) {
  test(`today's dose, ticked early in ${tab}, leaves yesterday's to be missed`, async ({
    phone,
  }) => {
    const tablets = await startTablets(phone);
    await phone.liveUntil('2027-01-06T07:55:00Z');
    await phone.button('Close reminder').click();
    await tablets.expectRows(['overdue, Tue 5 Jan 08:00', 'Wed 6 Jan 08:00']);
    await phone.tab(tab).click();
    await (
      tab === 'Orbit' ? phone.button(/^tablets, Wed 6 Jan/) : tablets.checkbox('Wed 6 Jan 08:00')
    ).click();
    await expect(phone.text('Done · next on Thu 7 Jan · tablets')).toBeVisible();
    await tablets.expectDays({
      'Wednesday 6 January': ['done, Wed 6 Jan 08:00'],
      'Tuesday 5 January': ['overdue, Tue 5 Jan 08:00'],
    });
    await phone.liveUntil('2027-01-06T08:00:01Z');
    await tablets.expectRows(['missed, Tue 5 Jan 08:00']);
    await expect(tablets.row('Tue 5 Jan')).toContainText('Missed');
    await expect(ring(phone)).toBeHidden();
  });
}

test("Done on the evening before ticks this week's bins, not last week's", async ({ phone }) => {
  const fields = { ...repeating('weekly', '2027-01-05'), dueTime: '07:00', reminders: [11 * 60] };
  await phone.launch({ seed: (core) => add(core, { title: 'bins', ...fields }) });
  const bins = new Series(phone, 'bins');
  await phone.liveUntil('2027-01-11T19:58:00Z');
  await phone.button('Close reminder').click();
  await bins.expectRows(['overdue, Tue 5 Jan 07:00']);
  await phone.liveUntil('2027-01-11T20:00:01Z');
  await bins.expectRows(['overdue, Tue 5 Jan 07:00', 'Tue 12 Jan 07:00']);
  await expect(ring(phone)).toContainText('Due Tue 12 Jan at 07:00');
  await phone.button('Done').click();
  await bins.expectDays({
    'Tuesday 5 January': ['overdue, Tue 5 Jan 07:00'],
    'Tuesday 12 January': ['done, Tue 12 Jan 07:00'],
  });
});

test('one that was moved past the next stays open when the next is done', async ({ phone }) => {
  const clean = await startSeries(phone, 'clean', 'every tue 09:00');
  await clean.row('Tue 5 Jan').click();
  await clean.setDate('Thursday 14 January', 'Only this time');
  await phone.button('Save').click();
  await expect(phone.text('Moved to Thu 14 Jan 09:00 · clean')).toBeVisible();
  await clean.expectRows(['Tue 12 Jan 09:00', 'Thu 14 Jan 09:00']);
  await phone.liveUntil('2027-01-12T09:00:01Z');
  await phone.button('Done').click();
  await clean.expectRows(['Thu 14 Jan 09:00']);
  await clean.expectDays({ 'Tuesday 12 January': ['done, Tue 12 Jan 09:00'] });
});

test('a later day that is opened from the Calendar is the one that changes', async ({ phone }) => {
  const tablets = await startTablets(phone);
  async function open(day) {
    await tablets.showDay(day);
    await phone.taskRow('tablets').click();
  }
  await open('Friday 8 January');
  await phone.button('Skip this one').click();
  await expect(phone.text('Skipped · next on Sat 9 Jan · tablets')).toBeVisible();
  await open('Sunday 10 January');
  await tablets.setTime('11:30', 'Only this time');
  await phone.button('Save').click();
  await open('Tuesday 12 January');
  await phone.button('Delete').click();
  await phone.button('Only this one').click();
  await expect(phone.text('Skipped · next on Wed 13 Jan · tablets')).toBeVisible();
  await tablets.expectDays({
    'Tuesday 5 January': ['Tue 5 Jan 08:00'],
    'Friday 8 January': ['skipped, Fri 8 Jan 08:00'],
    'Sunday 10 January': ['Sun 10 Jan 11:30'],
    'Monday 11 January': ['Mon 11 Jan 08:00'],
    'Tuesday 12 January': ['skipped, Tue 12 Jan 08:00'],
  });
  await phone.expectAccessible();
});

test('three days behind, a skip leads to tomorrow, and can be undone', async ({ phone }) => {
  const tablets = await startTablets(phone);
  await phone.liveUntil('2027-01-08T10:00:00Z');
  await phone.restart();
  await tablets.row('Fri 8 Jan').last().click();
  await phone.button('Skip this one').click();
  await expect(phone.text('Skipped · next on Sat 9 Jan · tablets')).toBeVisible();
  await expect(tablets.row('Sat 9 Jan')).toBeVisible();
  await expect(tablets.row('Fri 8 Jan')).toHaveCount(0);
  await phone.button('Undo').click();
  await expect(tablets.row('Fri 8 Jan').last()).toBeVisible();
  await expect(phone.button('3 missed: History of tablets')).toBeVisible();
});

test('a skipped one can be put back, and only its series is left to delete', async ({ phone }) => {
  const tablets = await startTablets(phone);
  await swipe(phone, 'tablets', -130);
  await phone.button('Only this one').click();
  await tablets.showDay('Tuesday 5 January');
  await tablets.row('Tue 5 Jan').click();
  await expect(phone.fact('Status: Skipped')).toBeVisible();
  await phone.button('Delete').click();
  await expect(phone.button('The whole series')).toBeVisible();
  await expect(phone.button('Only this one')).toBeHidden();
  await phone.button('Cancel').click();
  await phone.button('Put back').click();
  await expect(phone.text('Put back · tablets')).toBeVisible();
  await tablets.expectRows(['Tue 5 Jan 08:00']);
});

test('the due date follows a change of weekday, and Undo takes both back', async ({ phone }) => {
  const clean = await startSeries(phone, 'clean', 'every tue 09:00');
  await clean.row('Tue 5 Jan').click();
  await phone.button(/^Repeat:/).click();
  await phone.checkbox('Tuesday').click();
  await expect(phone.text('Pick at least one day.')).toBeVisible();
  await phone.checkbox('Thursday').click();
  await phone.button('Set').click();
  await expect(phone.button('Due date: Thu 7 Jan')).toBeVisible();
  await expect(phone.text('Then 14 Jan, 21 Jan, 28 Jan')).toBeVisible();
  await expect(phone.text('Rings on Thu 7 Jan at 09:00')).toBeVisible();
  await phone.button('Save').click();
  await expect(phone.text('Repeat changed · clean')).toBeVisible();
  await clean.expectRows(['Thu 7 Jan 09:00']);
  await phone.button('Undo').click();
  await clean.expectRows(['Tue 5 Jan 09:00']);
});

test('a new time that has passed leaves this one, and a skip still finds it', async ({ phone }) => {
  const tablets = await startTablets(phone);
  await tablets.row('Tue 5 Jan').click();
  await tablets.setTime('05:00', 'From now on');
  await expect(
    phone.text('Tue 5 Jan 05:00 has passed, so this one stays on Tue 5 Jan 08:00.'),
  ).toBeVisible();
  await expect(phone.text('Rings today at 08:00')).toBeVisible();
  await phone.button('Skip this one').click();
  await tablets.expectDays({
    'Tuesday 5 January': ['skipped, Tue 5 Jan 08:00'],
    'Wednesday 6 January': ['Wed 6 Jan 05:00'],
  });
});

test('taking the date off a repeat says that it will stop, and can be undone', async ({
  phone,
}) => {
  const tablets = await startTablets(phone);
  await tablets.row('Tue 5 Jan').click();
  await phone.option('None').click();
  await expect(phone.text(/repeats daily\. The repeat will stop/)).toBeVisible();
  await phone.expectAccessible();
  await phone.button('Cancel').click();
  await expect(phone.button('Repeat: Every day')).toBeVisible();
  await phone.option('None').click();
  await phone.button('Stop repeating').click();
  await phone.button('Save').click();
  await expect(phone.text('Repeat stopped · tablets')).toBeVisible();
  await expect(phone.checkbox('tablets')).toBeVisible();
  await phone.button('Undo').click();
  await expect(tablets.row('Tue 5 Jan 08:00')).toHaveAccessibleName(/reminder, repeats/);
});

for (const [answer, toast, open, done] of [
  ['Only this one', 'Moved to Bin · tablets · Tue 5 Jan 08:00', ['Wed 6 Jan 08:00'], []],
  ['The whole series', 'Moved to Bin · tablets', [], ['done, Tue 5 Jan 08:00']],
]) {
  test(`Delete asks after Done on the ring, with the editor open: ${answer}`, async ({ phone }) => {
    const tablets = await startTablets(phone);
    await tablets.row('Tue 5 Jan').click();
    await phone.liveUntil('2027-01-05T08:00:01Z');
    await phone.button('Done').click();
    await expect(phone.fact('Status: Done at 08:00')).toBeVisible();
    await phone.button('Delete').click();
    await phone.expectAccessible();
    await phone.button(answer).click();
    await expect(phone.text(toast)).toBeVisible();
    await tablets.expectDays({ 'Tuesday 5 January': done, 'Wednesday 6 January': open });
    await phone.liveUntil('2027-01-06T08:00:01Z');
    expect(await phone.notifications()).toHaveLength(1 + open.length);
  });
}

test('a done one is edited and moved alone, with no question', async ({ phone }) => {
  const tablets = await startTablets(phone);
  await tablets.showDay('Tuesday 5 January');
  await tablets.checkbox('Tue 5 Jan 08:00').click();
  await tablets.row('Tue 5 Jan').click();
  await expect(phone.text(/are for this one alone/)).toBeVisible();
  await expect(phone.button(/^(Reminder|Repeat|Alert):/)).toHaveCount(0);
  await expect(phone.option('None')).toBeHidden();
  await phone.field('Title').fill('half a tablet');
  await tablets.setTime('05:45');
  await phone.expectAccessible();
  await phone.button('Save').click();
  await expect(phone.checkbox('half a tablet, Tue 5 Jan 05:45')).toBeChecked();
  await tablets.expectDays({ 'Wednesday 6 January': ['Wed 6 Jan 08:00'] });
});

test("in Manual a series' rows move together, and time waits for a drag", async ({
  page,
  phone,
}) => {
  await phone.launch({
    at: '2027-01-06T07:50:00Z',
    async seed(core) {
      core.clock.set('2027-01-05T06:00');
      for (const title of ['b', 'a']) await add(core, { title });
      const daily = { ...repeating('daily', '2027-01-05'), dueTime: '08:00', reminders: [] };
      await add(core, { title: 'tablets', ...daily });
    },
  });
  const [tuesday, wednesday] = ['tablets, Tue 5 Jan 08:00', 'tablets, Wed 6 Jan 08:00'];
  const expectOrder = (order) => expect.poll(() => titles(page)).toEqual(order);
  async function step(name, direction) {
    await phone.button(`Move ${name}`).click();
    await phone.button(`Move ${direction}`).click();
  }
  await phone.button('Sort: Due date').click();
  await phone.option('Manual').click();
  await step(tuesday, 'down');
  await expectOrder(['a', tuesday, wednesday, 'b']);
  await step('b', 'up');
  await expectOrder(['a', 'b', tuesday, wednesday]);
  await step(wednesday, 'up');
  await expectOrder(['a', tuesday, wednesday, 'b']);

  await phone.liveUntil('2027-01-06T07:59:40Z');
  await dragPast(phone, wednesday, 'b', async () => {
    await phone.liveUntil('2027-01-06T08:00:01Z');
    await phone.stored();
    await expect(phone.checkbox(tuesday)).toBeVisible();
  });
  await expectOrder(['a', 'b', wednesday]);
  await phone.restart();
  await expectOrder(['a', 'b', wednesday]);
});
