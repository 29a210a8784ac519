import { withDate } from '@/domain/tasks/scheduleEdits';
import { userRepeating, userWith } from '@/testing/user';
import { undoChange } from './acting';
import { deleteSeriesOf, restoreTask } from './binning';
import { completeTask, reopenTask, skipTask } from './completion';

// It is Monday 4 January, 10:00.
const FERNS = 'ferns tomorrow 18:00 every 5 days after completion';

/** Done on the 7th and the 13th, so the next is due on the 18th. */
async function doneTwice() {
  const user = await userWith(FERNS);
  user.at('01-07 12:00');
  await user.act(completeTask, '01-05 18:00');
  user.at('01-13 12:00');
  await user.act(completeTask, '01-12 18:00');
  return user;
}

test.each([
  ['a late tick', completeTask, '01-09', '01-14 18:00'],
  ['an early tick', completeTask, '01-04', '01-09 18:00'],
  ['a skip', skipTask, '01-06', '01-11 18:00'],
])('the next counts from the day of %s', async (_, service, day, next) => {
  const { at, act, list } = await userWith(FERNS);
  at(`${day} 12:00`);
  const change = await act(service, '01-05 18:00');
  expect([await list(), change.next.dueDate]).toEqual([[next], `2027-${next.slice(0, 5)}`]);
});

test.each([
  ['weekly', '02-14'],
  ['monthly', '03-31'],
  ['yearly', '2029-01-31'],
])('two %s periods from 31 January end on %s', async (freq, next) => {
  const { at, act, list } = await userRepeating('01-05', {
    freq,
    interval: 2,
    fromCompletion: true,
  });
  at('01-31 12:00');
  await act(completeTask, '01-05');
  expect(await list()).toEqual([next]);
});

test('it counts on from a date that is already settled, and can come before the last', async () => {
  const { at, act, list } = await userWith(FERNS);
  await act(completeTask, '01-05 18:00');
  await act(completeTask, '01-09 18:00');
  expect(await list()).toEqual(['01-14 18:00']);
  at('01-05 12:00');
  const { next } = await act(completeTask, '01-14 18:00');
  expect([await list(), next.dueDate]).toEqual([['01-10 18:00'], '2027-01-10']);
});

test('the open one is never missed, and rings each day at its due time', async () => {
  const { at, list, history, rings, day } = await userWith(FERNS, { reminders: [30] });
  expect(await rings(3)).toEqual(['01-05 17:30', '01-06 18:00', '01-07 18:00']);
  at('03-27 12:00');
  expect([await list(), await history(), await day('01-10')]).toEqual([['01-05 18:00'], [], []]);
  expect(await rings(2)).toEqual(['03-27 18:00', '03-28 18:00']);
});

test('with no reminder it stays silent', async () => {
  const { rings } = await userWith(FERNS, { reminders: [] });
  expect(await rings(1)).toEqual([]);
});

test('unticking the latest takes the open one away, moved or not', async () => {
  const { act, move, list, history } = await doneTwice();
  await move('01-18 18:00', '01-20 09:00', 'once');
  await act(reopenTask, '01-12 18:00');
  expect([await list(), await history()]).toEqual([['01-12 18:00'], ['01-05 18:00 done']]);
  await act(reopenTask, '01-05 18:00');
  expect([await list(), await history()]).toEqual([['01-05 18:00'], []]);
});

test('an earlier one only changes between done and skipped', async () => {
  const { act, list, history } = await doneTwice();
  await act(reopenTask, '01-05 18:00');
  expect((await history())[1]).toBe('01-05 18:00 skipped');
  await expect(act(reopenTask, '01-05 18:00')).rejects.toThrow('Only the latest');
  await act(completeTask, '01-05 18:00');
  expect([await list(), (await history())[1]]).toEqual([['01-18 18:00'], '01-05 18:00 done']);
});

test('ticks and an untick are undone in turn', async () => {
  const { core, act, move, list } = await doneTwice();
  await move('01-18 18:00', '01-20 09:00', 'once');
  const untick = await act(reopenTask, '01-12 18:00');
  await undoChange(core, untick);
  expect(await list()).toEqual(['01-20 09:00']);
  const first = await act(completeTask, '01-20 09:00');
  await undoChange(core, await act(skipTask, (await list())[0]));
  await undoChange(core, first);
  expect(await list()).toEqual(['01-20 09:00']);
});

test.each([
  ['once', '01-25 18:00'],
  ['onward', '01-25 09:00'],
])('moved %s to another day and time, the next is due %s', async (scope, next) => {
  const { at, act, move, list, rings } = await doneTwice();
  await move('01-18 18:00', '01-20 09:00', scope);
  expect([await list(), await rings(2)]).toEqual([['01-20 09:00'], ['01-20 09:00', '01-21 09:00']]);
  at('01-20 12:00');
  await act(completeTask, '01-20 09:00');
  expect(await list()).toEqual([next]);
});

test.each(['01-18 18:00', '01-05 18:00'])(
  'a new interval, set on %s, is for the next',
  async (due) => {
    const { at, act, setRule, list } = await doneTwice();
    await setRule(due, { interval: 7 });
    at('01-18 12:00');
    await act(completeTask, '01-18 18:00');
    expect(await list()).toEqual(['01-25 18:00']);
    await act(reopenTask, '01-18 18:00');
    await act(reopenTask, '01-12 18:00');
    expect(await list()).toEqual(['01-12 18:00']);
  },
);

test.each([
  { course: { count: 2, unit: 'time' } },
  { course: { count: 10, unit: 'day' } },
  { until: '2027-01-14' },
])('it ends by %j, and goes on when that is lifted', async (end) => {
  const pattern = { freq: 'daily', interval: 5, fromCompletion: true, ...end };
  const { at, act, setRule, list, rings } = await userRepeating('01-05 18:00', pattern);
  for (const date of ['01-05', '01-10']) {
    at(`${date} 19:00`);
    await act(completeTask, `${date} 18:00`);
  }
  expect([await list(), await rings(1)]).toEqual([[], []]);
  await act(reopenTask, '01-10 18:00');
  await act(completeTask, '01-10 18:00');
  at('01-12 12:00');
  await setRule('01-10 18:00', { course: null, until: null });
  expect(await list()).toEqual(['01-15 18:00']);
});

test('a count goes on across a change to a fixed rule', async () => {
  const pattern = { freq: 'weekly', fromCompletion: true, course: { count: 3, unit: 'time' } };
  const { act, setRule, rings, positions } = await userRepeating('01-05 18:00', pattern);
  await act(completeTask, '01-05 18:00');
  expect(await positions('01-11')).toEqual(['18:00 2 of 3']);
  await setRule('01-11 18:00', { fromCompletion: false });
  expect(await rings(9)).toEqual(['01-11 18:00', '01-18 18:00']);
});

test('a fixed rule that starts to count from completion leaves its missed days missed', async () => {
  const { at, act, setRule, list, history } = await userWith('ferns every day 18:00');
  at('01-05 19:00');
  await setRule('01-05 18:00', { fromCompletion: true, interval: 5 });
  await act(completeTask, '01-05 18:00');
  expect([await list(), await history()]).toEqual([
    ['01-10 18:00'],
    ['01-05 18:00 done', '01-04 18:00 missed'],
  ]);
});

test('a done task that is given the rule counts from its tick', async () => {
  const { at, act, setRule, list } = await userWith('descale today');
  await act(completeTask, '01-04');
  at('01-10 12:00');
  await setRule('01-04', { freq: 'monthly', fromCompletion: true });
  expect(await list()).toEqual(['02-04']);
});

test.each([
  ['the repeat', (user) => user.setRule('01-18 18:00', null), '01-18 18:00'],
  ['the date', (user) => user.edit('01-18 18:00', (draft) => withDate(draft, null)), 'undated'],
])('with %s taken off, nothing follows', async (_, takeOff, left) => {
  const user = await doneTwice();
  await takeOff(user);
  expect(await user.list()).toEqual([left]);
  await completeTask(user.core, (await user.rows())[0].id);
  expect(await user.list()).toEqual([]);
});

test('it comes back from the Bin with the one that was open', async () => {
  const { core, seriesId, at, act, move, list } = await doneTwice();
  await move('01-18 18:00', '01-20 09:00', 'once');
  await act(deleteSeriesOf, '01-20 09:00');
  at('02-01 12:00');
  await restoreTask(core, seriesId);
  await act(completeTask, '01-20 09:00');
  expect(await list()).toEqual(['02-06 18:00']);
});

test('one that was moved before the rule counted from completion stands alone', async () => {
  const { move, setRule, find } = await userWith('ferns every day 18:00');
  await move('01-06 18:00', '01-06 09:00', 'once');
  await setRule('01-04 18:00', { fromCompletion: true });
  expect(await find('01-06 09:00')).toMatchObject({ status: 'open', repeat: null });
});

test('"From now on" leaves its last date', async () => {
  const { act, move, list } = await userWith(`${FERNS} until 1 March`);
  await move('01-05 18:00', '01-08 18:00', 'onward');
  await act(completeTask, '01-08 18:00');
  expect(await list()).toEqual(['01-09 18:00']);
});

test('a fixed rule counts from where the open one was put off to', async () => {
  const { move, setRule, rings } = await userWith(FERNS);
  await move('01-05 18:00', '01-20 18:00', 'onward');
  await setRule('01-20 18:00', { fromCompletion: false });
  expect(await rings(2)).toEqual(['01-20 18:00', '01-25 18:00']);
});

test('a day that was done early is not due again under a fixed rule at another time', async () => {
  const { act, setRule, day } = await userWith(FERNS.replace('tomorrow', '20 Jan'));
  await act(completeTask, '01-20 18:00');
  await setRule('01-09 18:00', { fromCompletion: false, interval: 1, times: ['09:00'] });
  expect((await day('01-20')).map(({ status }) => status)).toEqual(['done']);
});
