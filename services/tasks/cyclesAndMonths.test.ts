import { userRepeating } from '@/testing/user';
import { completeTask } from './completion';

// It is Monday 4 January, 10:00.
const datesOf = async ({ rings }, count) => (await rings(count)).map((due) => due.slice(0, 5));

describe('three days on and four off, on its second day', () => {
  async function onSecondDay() {
    const user = await userRepeating('01-04 21:00', { freq: 'daily', cycle: { on: 3, off: 4 } });
    user.at('01-12 10:00');
    return user;
  }

  test('says so, and counts only the days on as missed', async () => {
    const { positions, rows } = await onSecondDay();
    expect(await positions('01-12')).toEqual(['21:00 day 2 of 3']);
    expect((await rows())[0]).toMatchObject({ dueDate: '2027-01-11', missedCount: 3 });
  });

  test.each([
    ['01-12 22:00', ['01-12', '01-13', '01-18', '01-19']],
    ['01-13 21:00', ['01-13', '01-14', '01-19', '01-20']],
  ])('keeps its place in the cycle when it moves to %s', async (to, expected) => {
    const user = await onSecondDay();
    await user.move('01-12 21:00', to, 'onward');
    expect(await datesOf(user, 4)).toEqual(expected);
  });

  test.each([
    [{ on: 4, off: 1 }, ['01-12', '01-13', '01-14', '01-16']],
    [{ on: 2, off: 2 }, ['01-12', '01-15', '01-16', '01-19']],
    [{ on: 1, off: 2 }, ['01-14', '01-17', '01-20', '01-23']],
    [null, ['01-12', '01-13', '01-14', '01-15']],
  ])('goes on from there as %j', async (cycle, expected) => {
    const user = await onSecondDay();
    await user.setRule('01-12 21:00', { cycle });
    expect(await datesOf(user, 4)).toEqual(expected);
  });
});

describe('days of a month', () => {
  const FRIDAY = 5;
  const on = (of, ...nths) => nths.map((nth) => ({ nth, of }));
  const monthly = (first, monthDays) => userRepeating(first, { freq: 'monthly', monthDays });

  test.each([
    ['one of two dates', on('day', 10, 25), '01-10', '01-12', ['01-12', '01-25', '02-12']],
    ['a date past the other', on('day', 10, 25), '01-10', '01-27', ['01-25', '01-27', '02-25']],
    ['the second Friday', on(FRIDAY, 2), '01-08', '01-19', ['01-19', '02-16', '03-16']],
    ['the last Friday', on(FRIDAY, -1), '01-29', '01-26', ['01-26', '02-23', '03-30']],
    ['one of two Fridays', on(FRIDAY, 1, 3), '01-15', '01-21', ['01-21', '02-05', '02-18']],
    ['the last working day', on('workday', -1), '01-29', '01-28', ['01-28', '02-25', '03-30']],
    ['a working day to a Sunday', on('workday', -1), '01-29', '01-24', ['01-24', '02-24', '03-24']],
  ])('"From now on" moves %s', async (_, monthDays, from, to, expected) => {
    const user = await monthly(from, monthDays);
    await user.move(from, to, 'onward');
    expect(await datesOf(user, 3)).toEqual(expected);
  });

  test.each([
    ['a date more', on('day', 10, 20, 25), ['01-20', '01-25', '02-10']],
    ['a date fewer', on('day', 10), ['02-10', '03-10', '04-10']],
    ['the paid date put later', on('day', 15, 25), ['01-25', '02-15', '02-25']],
    ['both dates put later', on('day', 15, 28), ['01-28', '02-15', '02-28']],
    ['one date for both', on('day', 12), ['02-12', '03-12', '04-12']],
    ['two Fridays', on(FRIDAY, 3, -1), ['01-29', '02-19', '02-26']],
  ])('with the 10th paid, %s doubles no payment and drops none', async (_, monthDays, expected) => {
    const user = await monthly('01-10', on('day', 10, 25));
    user.at('01-11 10:00');
    await user.act(completeTask, '01-10');
    await user.setRule('01-25', { monthDays });
    expect(await datesOf(user, 3)).toEqual(expected);
  });

  test('rent paid early stays paid when its date becomes the last working day', async () => {
    const user = await monthly('01-05', on('day', 5));
    await user.act(completeTask, '02-05');
    await user.setRule('01-05', { monthDays: on('workday', -1) });
    expect([await datesOf(user, 2), await user.history()]).toEqual([
      ['01-29', '03-31'],
      ['02-26 done'],
    ]);
  });

  test('unpaid ones stay overdue', async () => {
    const { at, list } = await monthly('01-15', on(FRIDAY, 1, 3));
    at('02-20 10:00');
    expect(await list()).toEqual(['01-15', '02-05', '02-19']);
  });

  test('a yearly one takes another month within its year', async () => {
    const { setRule, list, act } = await userRepeating('06-20', { freq: 'yearly' });
    await setRule('06-20', { month: 5, monthDays: on(0, 2) });
    await act(completeTask, '05-09');
    expect(await list()).toEqual(['2028-05-14']);
  });
});
