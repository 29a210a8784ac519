import { repeating } from '@/testing/sampleTasks';
import { userWith } from '@/testing/user';
import { scheduleInBrief } from './taskWords';

const times = ['08:00', '14:00', '20:00'];
const course = (count, unit) => ({ course: { count, unit } });

test.each([
  ['Thu 7 Jan 08:00 · daily', '01-07 08:00', {}],
  ['Thu 7 Jan 14:00 · dose 2 of 3 today', '01-07 14:00', { times }],
  ['Fri 8 Jan 14:00 · dose 2 of 3 · day 5 of 7', '01-08 14:00', { times, ...course(7, 'day') }],
  ['Sun 10 Jan 08:00 · day 7 of 7 · last one', '01-10 08:00', course(7, 'day')],
  [
    'Tue 5 Jan 08:00 · dose 1 of 3 · 4 of 10 in all',
    '01-05 08:00',
    { times, ...course(10, 'time') },
  ],
  ['Tue 12 Jan 08:00 · daily · week 2 of 4', '01-12 08:00', course(4, 'week')],
  ['Tue 2 Feb 08:00 · day 2 of 21', '02-02 08:00', { cycle: { on: 21, off: 7 } }],
  [
    'Thu 4 Mar 08:00 · monthly · 3 of 10',
    '03-04 08:00',
    { freq: 'monthly', ...course(10, 'time') },
  ],
  [
    'Mon 4 Jan 08:00 · 5 days after completion',
    '01-04 08:00',
    { interval: 5, fromCompletion: true },
  ],
])('on 7 January a row reads "%s"', async (words, due, pattern) => {
  const user = await userWith('task 08:00', repeating('daily', '2027-01-04', pattern));
  expect(
    scheduleInBrief(await user.find(due), { date: '2027-01-07', timeStyle: '24-hour' }, true),
  ).toBe(words);
});
