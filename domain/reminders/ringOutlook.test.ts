// It is 10:00 on Monday 4 January 2027 at first.
import { completeTask } from '@/services/tasks/completion';
import { loadTask } from '@/services/tasks/editing';
import { snoozeTask } from '@/services/tasks/snoozing';
import { userWith } from '@/testing/user';
import { ringOutlook } from './ringOutlook';

const DUE = '01-04 20:00';
const insisting = { keepRemindingMin: 10 };

async function outlookOf({ core, find }) {
  const { located } = await loadTask(core, (await find(DUE)).id);
  return ringOutlook(located, core.clock.now());
}

test.each([
  ['Rings today at 20:00', {}, '10:00'],
  ['Rings today at 20:00, and keeps reminding until 21:00', insisting, '10:00'],
  [
    'Rings today at 19:30, and keeps reminding until 21:00',
    { ...insisting, reminders: [30] },
    '10:00',
  ],
  [
    'Rings today at 20:10, and keeps reminding until 21:00',
    { ...insisting, reminders: [30] },
    '19:45',
  ],
  ['Rings today at 21:00', insisting, '20:55'],
  ['The next one rings tomorrow at 20:00', insisting, '21:00'],
  [
    'Rings today at 20:00, and keeps reminding until Tue 5 Jan 02:00',
    { keepRemindingMin: 60 },
    '10:00',
  ],
  ['No reminder', { ...insisting, reminders: [] }, '10:00'],
])('"%s"', async (words, fields, time) => {
  const user = await userWith('tablets every day 20:00', fields);
  user.at(`01-04 ${time}`);
  expect(await outlookOf(user)).toEqual({ words, promisesRing: words !== 'No reminder' });
});

test.each([
  ['Rings today at 22:00, and keeps reminding until 23:00', insisting, '20:05'],
  ['Rings today at 20:00', {}, '10:00'],
  ['Rings today at 22:00', { ...insisting, reminders: [] }, '10:00'],
])('snoozed until 22:00, "%s"', async (words, fields, time) => {
  const user = await userWith('tablets 20:00', fields);
  user.at(`01-04 ${time}`);
  await user.act((core, id) => snoozeTask(core, id, Date.parse('2027-01-04T22:00Z')), DUE);
  expect(await outlookOf(user)).toEqual({ words, promisesRing: true });
});

test('one that is over or done promises nothing', async () => {
  const user = await userWith('tablets 20:00', insisting);
  user.at('01-04 21:00');
  const silent = (words) => ({ words, promisesRing: false });
  expect(await outlookOf(user)).toEqual(silent('The time for this reminder has passed'));
  await user.act(completeTask, DUE);
  expect(await outlookOf(user)).toEqual(silent('Done, so it will not ring'));
});
