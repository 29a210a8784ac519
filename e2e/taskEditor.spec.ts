import { add, everydayTasks } from '@/testing/sampleTasks';
import { expect, test } from './support/fixtures';

test('every field of a new task is saved', async ({ phone }) => {
  await phone.launch();
  await phone.button('New task').click();
  await phone.button('Save').click();
  await expect(phone.text('Enter a title.')).toBeVisible();
  await phone.field('Title').fill('Dentist');
  await phone.field('Notes').fill('Bring the form');
  await phone.button('Due date: No date').click();
  await phone.button('Tuesday 12 January').click();
  await expect(phone.text('Rings on Tue 12 Jan at 09:00')).toBeVisible();
  await phone.button('Due time: All day').click();
  await phone.field('Time').fill('2561');
  await phone.button('Set').click();
  await expect(phone.text('Enter a time from 00:00 to 23:59.')).toBeVisible();
  await phone.option('14').click();
  await phone.option(':35').click();
  await phone.button('Set').click();
  await phone.button('Reminder: At due time').click();
  await phone.option('Custom').click();
  await phone.field('How long before').fill('2');
  await phone.option('Hours').click();
  await phone.button('Set').click();
  await phone.button(/^Alert:/).click();
  await phone.option('Vibration').click();
  await phone.option('Green').click();
  await phone.button('Save').click();
  await expect(phone.taskRow('Dentist')).toContainText('Tue 12 Jan 14:35');

  await phone.restart();
  await phone.taskRow('Dentist').click();
  await expect(phone.field('Notes')).toHaveValue('Bring the form');
  await expect(phone.text('Rings on Tue 12 Jan at 12:35')).toBeVisible();
  await expect(phone.button('Alert: Vibration')).toBeVisible();
  await expect(phone.option('Green')).toBeChecked();
});

test('leaving with changes asks first', async ({ phone }) => {
  await phone.launch({ seed: (core) => add(core, { title: 'Call', dueDate: '2027-01-04' }) });
  await phone.taskRow('Call').click();
  await expect(phone.text('The time for this reminder has passed')).toBeVisible();
  await phone.field('Title').fill('Call Sam');
  await phone.button('Back').click();
  await phone.button('Cancel').click();
  await expect(phone.field('Title')).toHaveValue('Call Sam');
  await phone.button('Back').click();
  await phone.button('Discard').click();
  await phone.taskRow('Call').click();
  await phone.button('Delete').click();
  await expect(phone.text('No tasks yet — type one above')).toBeVisible();
  await phone.button('Undo').click();
  await expect(phone.checkbox('Call')).toBeVisible();
});

test('rent on the last day of the month', async ({ phone }) => {
  await phone.launch();
  await phone.quickAdd('Rent 15 Feb');
  await phone.taskRow('Rent').click();
  await phone.button('Repeat: Never').click();
  await phone.option('Monthly on the 15th').click();
  await phone.button('Repeat: Every month on the 15th').click();
  await phone.button('On: The 15th').click();
  await phone.checkbox('The 15th').click();
  await expect(phone.button('Set')).toBeDisabled();
  await phone.checkbox('The last day').click();
  await phone.button('Set').click();
  await phone.field('Interval').fill('100');
  await expect(phone.text('Enter a whole number from 1 to 99.')).toBeVisible();
  await phone.field('Interval').fill('1');
  await phone.button('Set').click();
  await expect(phone.text('Then 31 Mar, 30 Apr, 31 May')).toBeVisible();
  await phone.button('Save').click();
  await expect(phone.taskRow('Rent')).toContainText('Sun 28 Feb · monthly');
  await phone.checkbox('Rent, Sun 28 Feb').click();
  await expect(phone.text('Done · next on Wed 31 Mar · Rent')).toBeVisible();
});

test('weekdays, an end date, and no more repeating', async ({ page, phone }) => {
  await phone.launch({ seed: everydayTasks });
  await phone.taskRow('Put the bins out').click();
  await phone.button(/^Repeat:/).click();
  await phone.checkbox('Friday').click();
  await phone.button('Ends: Never').click();
  await phone.option('On a date').click();
  await phone.button('Wednesday 20 January').click();
  await phone.button('Set').click();
  await expect(phone.button('Repeat: Every 2 weeks on Tue and Fri until 20 Jan')).toBeVisible();
  await expect(phone.text('Then 8 Jan, 19 Jan')).toBeVisible();
  await phone.button(/^Repeat:/).click();
  await page.keyboard.press('Escape');
  await phone.button(/^Repeat:/).click();
  await phone.button("Don't repeat").click();
  await phone.button('Stop repeating').click();
  await expect(phone.button('Repeat: Never')).toBeVisible();
});

test('moving one occurrence, moving the series, and skipping', async ({ phone }) => {
  await phone.launch({ seed: everydayTasks });
  const bins = phone.taskRow('Put the bins out');
  await bins.click();
  await phone.option('Today').click();
  await phone.button('Only this time').click();
  await expect(phone.text('Then 19 Jan, 2 Feb, 16 Feb')).toBeVisible();
  await phone.button('Skip this one').click();
  await expect(bins).toContainText('Tue 19 Jan 07:00');

  await bins.click();
  await phone.button(/^Due date:/).click();
  await phone.button('Thursday 21 January').click();
  await phone.button('From now on').click();
  await expect(phone.button('Repeat: Every 2 weeks on Thu')).toBeVisible();
  await expect(phone.text('Then 4 Feb, 18 Feb, 4 Mar')).toBeVisible();
});

test('a repeat gives an undated task a date and a reminder', async ({ phone }) => {
  await phone.launch({ seed: (core) => add(core, { title: 'Stretch' }) });
  await phone.taskRow('Stretch').click();
  await phone.button('Repeat: Never').click();
  await phone.option('Daily').click();
  await expect(phone.text('The next one rings tomorrow at 09:00')).toBeVisible();
  await phone.button('Save').click();
  await expect(phone.text('Repeat set · Stretch')).toBeVisible();
  await expect(phone.checkbox('Stretch, Mon 4 Jan')).toBeVisible();
  await phone.button('Undo').click();
  await expect(phone.checkbox('Stretch')).toBeVisible();
});
