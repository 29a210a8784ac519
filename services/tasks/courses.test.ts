import { userRepeating, userWith } from '@/testing/user';
import { undoChange } from './acting';
import { deleteSeriesOf, restoreTask } from './binning';
import { completeTask, skipTask } from './completion';

// It is Monday 4 January, 10:00.
const days = (count) => ({ count, unit: 'day' });
const times = (count) => ({ count, unit: 'time' });
const antibiotic = (course) =>
  userRepeating('01-04 14:00', { freq: 'daily', times: ['06:00', '14:00', '22:00'], course });
const physio = (first = '01-07 15:00') =>
  userRepeating(first, { freq: 'weekly', course: times(4) });

test('a week of doses every 8 hours has 21, and says where each stands', async () => {
  const { core, rings, positions } = await antibiotic(days(7));
  expect(await rings(99)).toHaveLength(21);
  expect(await positions('01-05')).toEqual([
    '06:00 dose 1 of 3, day 1 of 7',
    '14:00 dose 2 of 3, day 2 of 7',
    '22:00 dose 3 of 3, day 2 of 7',
  ]);
  expect(await positions('01-11')).toEqual(['06:00 day 7 of 7, last one']);
  expect(core.scheduler.pending().map(({ body }) => body)).toContain(
    'Due Thu 7 Jan at 14:00 · dose 2 of 3 · day 4 of 7',
  );
});

test('a miss and a skip count, and the last one stays overdue', async () => {
  const { at, act, list, history, positions } = await physio();
  await act(skipTask, '01-14 15:00');
  await act(completeTask, '01-21 15:00');
  at('03-01 12:00');
  expect([await list(), await positions('01-28'), await positions('01-14')]).toEqual([
    ['01-28 15:00'],
    ['15:00 4 of 4, last one'],
    ['15:00 2 of 4'],
  ]);
  await act(completeTask, '01-28 15:00');
  expect([await list(), (await history()).length]).toEqual([[], 4]);
});

describe.each([days(3), times(9)])('a course of %j, with six doses left,', (course) => {
  async function onSecondDay() {
    const user = await antibiotic(course);
    user.at('01-05 10:00');
    return user;
  }

  test.each([
    ['an earlier first time', '01-05 13:00', '01-07 06:00'],
    ['a later first time', '01-05 15:00', '01-07 06:00'],
    ['a time past the next', '01-05 23:00', '01-07 06:00'],
    ['two days later', '01-07 14:00', '01-09 06:00'],
  ])('keeps them at %s', async (_, to, last) => {
    const { move, rings, positions } = await onSecondDay();
    await move('01-05 14:00', to, 'onward');
    const left = await rings(99);
    expect([left.length, left.at(-1)]).toEqual([6, last]);
    expect(await positions(last)).toEqual([
      `06:00 ${course.unit === 'day' ? 'day 3 of 3' : '9 of 9'}, last one`,
    ]);
  });

  test('keeps its days or its number when it goes to twice a day', async () => {
    const { setRule, rings } = await onSecondDay();
    await setRule('01-05 14:00', { times: ['06:00', '14:00'] });
    expect((await rings(99)).at(-1)).toBe(course.unit === 'day' ? '01-07 06:00' : '01-08 06:00');
  });

  test.each([
    [days(5), '01-09 06:00'],
    [days(2), '01-06 06:00'],
    [times(10), '01-07 14:00'],
    [times(4), '01-05 14:00'],
    [null, '01-15 14:00'],
  ])('changed to %j, counts from its first', async (changed, last) => {
    const { core, setRule, rings } = await onSecondDay();
    const change = await setRule('01-05 14:00', { course: changed });
    expect((await rings(99)).at(-1)).toBe(last);
    await undoChange(core, change);
    expect(await rings(99)).toHaveLength(6);
  });

  test.each([days(1), times(3)])('refuses %j, which is over already', async (changed) => {
    const { setRule, rings } = await onSecondDay();
    await expect(setRule('01-05 14:00', { course: changed })).rejects.toThrow('would end before');
    expect(await rings(99)).toHaveLength(6);
  });
});

test('a course that was put off and is then lengthened keeps the delay', async () => {
  const { at, move, setRule, rings } = await antibiotic(days(3));
  at('01-05 10:00');
  await move('01-05 14:00', '01-07 14:00', 'onward');
  await setRule('01-07 14:00', { course: days(4) });
  expect(await rings(99)).toHaveLength(9);
});

test('a course that is given to a running series starts with the one it was set on', async () => {
  const { at, setRule, rings, positions } = await userWith('tablets every day 20:00');
  at('02-01 10:00');
  await setRule('02-01 20:00', { course: days(3) });
  expect(await rings(99)).toEqual(['02-01 20:00', '02-02 20:00', '02-03 20:00']);
  expect([await positions('01-31'), await positions('02-02')]).toEqual([
    ['20:00'],
    ['20:00 day 2 of 3'],
  ]);
});

test('one that was done ahead counts, though the new rule has no place for it', async () => {
  const { act, setRule, rings } = await physio();
  await act(completeTask, '01-14 15:00');
  await setRule('01-07 15:00', { interval: 2 });
  expect(await rings(99)).toEqual(['01-07 15:00', '01-21 15:00', '02-04 15:00']);
  await setRule('01-07 15:00', { interval: 1 });
  expect(await rings(99)).toEqual(['01-07 15:00', '01-21 15:00', '01-28 15:00']);
});

test('a finished course that is lengthened goes on from today', async () => {
  const { at, act, setRule, rings, positions } = await physio();
  at('03-01 10:00');
  await act(completeTask, '01-28 15:00');
  await setRule('01-28 15:00', { course: times(6) });
  expect([await rings(99), await positions('03-04')]).toEqual([
    ['03-04 15:00', '03-11 15:00'],
    ['15:00 5 of 6'],
  ]);
});

test('a first date in the past, or a stay in the Bin, does not move the end', async () => {
  const { core, seriesId, at, act, move, rings, positions } = await physio('2026-12-24 15:00');
  expect([await rings(99), await positions('01-07')]).toEqual([
    ['01-07 15:00', '01-14 15:00'],
    ['15:00 3 of 4'],
  ]);
  await act(deleteSeriesOf, '01-07 15:00');
  at('01-10 10:00');
  await restoreTask(core, seriesId);
  await move('01-14 15:00', '01-15 15:00', 'onward');
  expect([await rings(99), await positions('01-15')]).toEqual([
    ['01-15 15:00'],
    ['15:00 4 of 4, last one'],
  ]);
});

test.each([false, true])(
  'an earlier time keeps the days (from completion: %s)',
  async (fromCompletion) => {
    const pattern = { freq: 'daily', interval: 2, fromCompletion, course: days(4) };
    const { at, act, move, list, positions } = await userRepeating('01-05 20:00', pattern);
    at('01-05 20:05');
    await act(completeTask, '01-05 20:00');
    await move('01-07 20:00', '01-07 10:00', 'onward');
    expect((await positions('01-07'))[0]).toContain('10:00 day 3 of 4');
    at('01-07 10:05');
    await act(completeTask, '01-07 10:00');
    expect(await list()).toEqual([]);
  },
);

test('a course that outlasts the year 9999 can still be changed', async () => {
  const pattern = { freq: 'yearly', interval: 99, course: times(999) };
  const { setRule, rings } = await userRepeating('01-05 08:00', pattern);
  await setRule('01-05 08:00', { freq: 'daily', interval: 1 });
  expect(await rings(2)).toEqual(['01-05 08:00', '01-06 08:00']);
});

test('a course that is set with an earlier time, which has passed today, gains no dose', async () => {
  const { setRule, rings } = await userRepeating('01-04 09:00', { freq: 'daily' });
  await setRule('01-04 09:00', { times: ['07:00'], course: days(3) });
  expect(await rings(9)).toEqual(['01-05 07:00', '01-06 07:00']);
});

test('a course that ended in mid-day goes on that day when it is lengthened', async () => {
  const { setRule, rings } = await antibiotic(times(1));
  await setRule('01-04 14:00', { course: times(2) });
  expect(await rings(9)).toEqual(['01-04 14:00', '01-04 22:00']);
});

test('a tick that lies beyond the end of a new course is one of its times', async () => {
  const { act, setRule, move, rings } = await userWith('physio every thu 15:00');
  await act(completeTask, '01-28 15:00');
  await setRule('01-07 15:00', { course: times(3) });
  await move('01-07 15:00', '01-07 16:00', 'onward');
  expect(await rings(9)).toEqual(['01-07 16:00', '01-14 16:00']);
});

test.each([
  ['2026-12-24 15:00', '01-07 15:00', '1 of 4', '01-28 15:00'],
  ['01-07 15:00', '2026-12-24 15:00', '3 of 4', '01-14 15:00'],
])('a first date of %s, corrected to %s, counts afresh', async (first, to, position, last) => {
  const { move, rings, positions } = await physio(first);
  await move(first, to, 'onward');
  expect([await positions('01-07'), (await rings(9)).at(-1)]).toEqual([
    [`15:00 ${position}`],
    last,
  ]);
});

test('one that ended in the Bin before it began can still be opened', async () => {
  const { core, seriesId, at, act, history } = await antibiotic(times(1));
  await act(skipTask, '01-04 14:00');
  await act(deleteSeriesOf, '01-04 14:00');
  at('01-10 10:00');
  await restoreTask(core, seriesId);
  expect(await history()).toEqual(['01-04 14:00 skipped']);
});
