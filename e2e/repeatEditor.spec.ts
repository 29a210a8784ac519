// On the smallest phone, at 10:00 on Monday 4 January 2027.
import { add, repeating } from '@/testing/sampleTasks';
import { expect, test } from './support/fixtures';
import { RuleEditor } from './support/RuleEditor';
import { Series } from './support/Series';

test.use({ viewport: { width: 320, height: 568 } });

const THREE_TIMES = ['08:00', '14:00', '20:00'];

async function editorOf(phone, fields = {}) {
  await phone.launch({ seed: (core) => add(core, { title: 'task', ...fields }) });
  await phone.taskRow('task').first().click();
  return new RuleEditor(phone);
}

const threeADay = (pattern = {}) => ({
  ...repeating('daily', '2027-01-04', { times: THREE_TIMES, ...pattern }),
  dueTime: '08:00',
});

test('a plain repeat takes one tap, from the due date', async ({ phone }) => {
  const rule = await editorOf(phone, { dueDate: '2027-04-30' });
  for (const [choice, words, next] of [
    ['Daily', 'Every day', '1 May, 2 May, 3 May'],
    ['Weekly on Friday', 'Every week on Fri', '7 May, 14 May, 21 May'],
    ['Monthly on the 30th', 'Every month on the 30th', '30 May, 30 Jun, 30 Jul'],
    ['Monthly on the last day', 'Every month on the last day', '31 May, 30 Jun, 31 Jul'],
    ['Monthly on the last Friday', 'Every month on the last Friday', '28 May, 25 Jun, 30 Jul'],
    [
      'Monthly on the last working day',
      'Every month on the last working day',
      '31 May, 30 Jun, 30 Jul',
    ],
    ['Yearly on 30 Apr', 'Every year on 30 April', '30 Apr 2028, 30 Apr 2029, 30 Apr 2030'],
  ]) {
    await rule.open();
    await rule.pick(choice);
    await expect(phone.text(`Then ${next}`)).toBeVisible();
    await phone.button(`Repeat: ${words}`).click();
    await phone.button("Don't repeat").click();
  }
});

const monthlyOn =
  (kind, ...days) =>
  async (rule) => {
    await rule.choose('Repeats', 'Monthly');
    await rule.toggleDays(kind, ...days);
  };

const FORMS = [
  {
    entry: 'Several times a day',
    fill: (rule) => rule.pick('3 times a day'),
    words: 'Every day at 08:00, 14:00 and 20:00',
    dates: ['Mon 4 Jan 14:00', 'Then 4 Jan 20:00, 5 Jan 08:00, 5 Jan 14:00'],
    row: 'dose 1 of 2 today',
  },
  {
    entry: 'Several times a day',
    fill: (rule) => rule.pick('Every 8 hours'),
    words: 'Every day at 03:00, 11:00 and 19:00',
    dates: ['Mon 4 Jan 11:00', 'Then 4 Jan 19:00, 5 Jan 03:00, 5 Jan 11:00'],
    row: 'dose 1 of 2 today',
  },
  {
    fill: (rule) => rule.endAfter(7, 'days'),
    words: 'Every day for 7 days',
    dates: ['Mon 4 Jan', 'Then 5 Jan, 6 Jan, 7 Jan', 'Last on Sun 10 Jan'],
    row: 'day 1 of 7',
  },
  {
    async fill(rule) {
      await rule.choose('Repeats', 'Weekly');
      await rule.endAfter(10, 'times');
    },
    words: 'Every week on Mon, 10 times',
    dates: ['Mon 4 Jan', 'Then 11 Jan, 18 Jan, 25 Jan', 'Last on Mon 8 Mar'],
    row: 'weekly · 1 of 10',
  },
  {
    entry: 'Days on and off',
    async fill(rule) {
      await rule.expectSummary('21 days on, 7 off', 'Due Mon 4 Jan', 'Then 5 Jan, 6 Jan, 7 Jan');
      await rule.phone.field('Days on').fill('2');
      await rule.phone.field('Days off').fill('3');
    },
    words: '2 days on, 3 off',
    dates: ['Mon 4 Jan', 'Then 5 Jan, 9 Jan, 10 Jan'],
    row: 'day 1 of 2',
  },
  {
    fill: monthlyOn('Weekdays', 'The first Monday'),
    words: 'Every month on the first Monday',
    dates: ['Mon 4 Jan', 'Then 1 Feb, 1 Mar, 5 Apr'],
  },
  {
    fill: monthlyOn('Weekdays', 'The last Friday'),
    words: 'Every month on the last Friday',
    dates: ['Fri 29 Jan', 'Then 26 Feb, 26 Mar, 30 Apr'],
  },
  {
    fill: monthlyOn('Weekdays', 'The third Friday', 'The first Friday'),
    words: 'Every month on the first and third Friday',
    dates: ['Fri 15 Jan', 'Then 5 Feb, 19 Feb, 5 Mar'],
  },
  {
    async fill(rule) {
      await rule.choose('Repeats', 'Yearly');
      await rule.choose('Month', 'May');
      await rule.toggleDays('Weekdays', 'The second Sunday');
    },
    words: 'Every year on the second Sunday in May',
    dates: ['Sun 9 May', 'Then 14 May 2028, 13 May 2029, 12 May 2030'],
    row: 'yearly',
  },
  {
    fill: monthlyOn('Dates', 'The 4th', 'The 10th', 'The 25th'),
    words: 'Every month on the 10th and 25th',
    dates: ['Sun 10 Jan', 'Then 25 Jan, 10 Feb, 25 Feb'],
  },
  {
    fill: monthlyOn('Working days', 'The last working day'),
    words: 'Every month on the last working day',
    dates: ['Fri 29 Jan', 'Then 26 Feb, 31 Mar, 30 Apr'],
  },
  {
    fill: monthlyOn('Working days', 'The second last working day'),
    words: 'Every month on the second last working day',
    dates: ['Thu 28 Jan', 'Then 25 Feb, 30 Mar, 29 Apr'],
  },
  {
    fill: monthlyOn('Working days', 'The last working day', 'Also on the 4th'),
    words: 'Every month on the 4th and the last working day',
    dates: ['Mon 4 Jan', 'Then 29 Jan, 4 Feb, 26 Feb'],
  },
  {
    entry: 'After completion',
    fill: (rule) => rule.phone.field('Interval').fill('5'),
    words: '5 days after completion',
    dates: ['Mon 4 Jan', 'Then 9 Jan, 14 Jan, 19 Jan, if each is done on time'],
    row: '5 days after completion',
  },
];

test('each form of rule is set, put in words, dated and saved', async ({ phone }) => {
  test.slow();
  await phone.launch();
  const rule = new RuleEditor(phone);
  for (const { entry = 'Custom', fill, words, dates, row = 'monthly' } of FORMS) {
    await test.step(words, async () => {
      const [due, ...following] = dates;
      await phone.button('New task').click();
      await phone.field('Title').fill('task');
      await rule.open(entry);
      await fill(rule);
      await rule.expectSummary(words, `Due ${due}`, ...following);
      await expect(phone.text(`Due ${dates.join(' ')}`)).toBeInViewport({ ratio: 1 });
      await rule.set();
      await phone.button('Save').click();
      await phone.button(new RegExp(`^Edit task, ${due} · ${row},`)).click();
      await expect(phone.button(`Repeat: ${words}`)).toBeVisible();
      for (const line of following) await expect(phone.text(line)).toBeVisible();
      await phone.button('Delete').click();
      await phone.button('The whole series').click();
    });
  }
});

test('times are added, changed and removed, up to twelve', async ({ phone }) => {
  const rule = await editorOf(phone, { dueDate: '2027-01-05', dueTime: '07:30' });
  await rule.open('Several times a day');
  await rule.pick('Every 2 hours');
  await expect(phone.button(/^Time: /)).toHaveCount(12);
  await expect(phone.button('Add a time')).toBeHidden();
  await phone.expectAccessible();
  await rule.choose('Times', 'Twice a day');
  await rule.typeTime('Add a time', '20:00');
  await rule.expectRefusal('Two of the times are the same.');
  await phone.button('Time: 20:00').last().click();
  await phone.button('Remove').click();
  await rule.typeTime('Add a time', '13:15');
  await rule.typeTime('Time: 08:00', '22:00');
  await rule.expectSummary(
    'Every day at 13:15, 20:00 and 22:00',
    'Due Tue 5 Jan 13:15',
    'Then 5 Jan 20:00, 5 Jan 22:00, 6 Jan 13:15',
  );
  await rule.set();
  await new Series(phone, 'task').setTime('20:00');
  await expect(phone.text('Then 5 Jan 22:00, 6 Jan 13:15, 6 Jan 20:00')).toBeVisible();
});

test('several times are never lost without a word', async ({ phone }) => {
  const rule = await editorOf(phone, threeADay());
  await new Series(phone, 'task').setTime('14:00', 'From now on');
  await expect(phone.text('Two of the times are the same.')).toBeVisible();
  await phone.button('Back').click();
  await phone.button('Discard').click();

  await phone.taskRow('task').first().click();
  await phone.button('Due time: 08:00').click();
  await phone.button('All day').click();
  await phone.button('From now on').click();
  await expect(phone.text(/^This task repeats at 08:00, 14:00 and 20:00\./)).toBeVisible();
  await phone.button('Cancel').click();

  await rule.open();
  await rule.choose('Repeats', 'After completion');
  await rule.expectRefusal('Counted from completion, it has one time a day.');
  await rule.choose('Times', 'Once a day');
  await rule.choose('Unit', 'month');
  await rule.expectSummary(
    '1 month after completion',
    'Due Mon 4 Jan 08:00',
    'Then 4 Feb, 4 Mar, 4 Apr, if each is done on time',
  );
});

test('trying another kind of repeat loses no choice', async ({ page, phone }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const rule = await editorOf(phone, repeating('weekly', '2027-01-04', { weekdays: [1, 4] }));
  await rule.open();
  await rule.choose('Repeats', 'Monthly');
  await rule.choose('On', 'Weekdays');
  await phone.expectAccessible();
  await phone.button('Cancel').click();
  await rule.choose('Repeats', 'Days on and off');
  await phone.field('Days off').fill('0');
  await rule.expectRefusal('Enter a whole number from 1 to 365.');
  await rule.choose('Repeats', 'Weekly');
  await rule.expectSummary(
    'Every week on Mon and Thu',
    'Due Mon 4 Jan',
    'Then 7 Jan, 11 Jan, 14 Jan',
  );
});

test('a rule that ends before this occurrence is refused', async ({ phone }) => {
  await phone.launch({
    seed: (core) =>
      add(core, { title: 'task', ...threeADay({ course: { count: 9, unit: 'time' } }) }),
  });
  await new Series(phone, 'task').row('Mon 4 Jan 20:00').click();
  const rule = new RuleEditor(phone);
  await rule.open();
  await phone.field('Number of times').fill('2');
  await rule.expectRefusal('Counted from its first, the repeat would end before this one.');
  await phone.field('Number of times').fill('');
  await rule.expectRefusal('Enter a whole number from 1 to 999.');
  await rule.choose('Ends', 'On a date');
  await phone.button('Sunday 3 January').click();
  await rule.expectRefusal('The repeat ends before the due date.');
});

test('five reminders are kept in order, and each rings', async ({ phone }) => {
  await editorOf(phone, { dueDate: '2027-01-12', dueTime: '09:30' });
  for (const offset of ['1 day before', '1 week before', '5 min before', '1 hour before']) {
    await phone.button('Add a reminder').click();
    await expect(phone.option(offset)).toBeVisible();
    await expect(phone.option('At due time')).toBeHidden();
    await phone.option(offset).click();
  }
  await expect(phone.text('Rings tomorrow at 09:30')).toBeVisible();
  await expect(phone.button('Add a reminder')).toBeHidden();
  await phone.button('Remove reminder: 5 min before').click();
  await phone.button('Add a reminder').click();
  await phone.option('Custom').click();
  await phone.field('How long before').fill('60');
  await expect(phone.text('That reminder is already set.')).toBeVisible();
  await phone.field('How long before').fill('90');
  await phone.button('Set').click();
  await phone.button('Save').click();

  await phone.taskRow('task').click();
  await expect(phone.button(/^Reminder: /)).toHaveText([
    '1 week before',
    '1 day before',
    '90 min before',
    '1 hour before',
    'At due time',
  ]);
  await phone.expectAccessible();
  const rings = ['05T09:30', '11T09:30', '12T08:00', '12T08:30', '12T09:30'];
  for (const [index, time] of rings.entries()) {
    await expect(phone.text(new RegExp(`^Rings .* at ${time.slice(3)}$`))).toBeVisible();
    await phone.liveUntil(`2027-01-${time}:01Z`);
    await expect.poll(phone.notifications).toHaveLength(index + 1);
  }
});
