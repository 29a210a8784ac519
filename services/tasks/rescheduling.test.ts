import { onDates } from '@/domain/repeats/monthDays';
import { anchorRule } from '@/domain/repeats/rule';
import { withDate, withTime } from '@/domain/tasks/scheduleEdits';
import { changesBetween } from '@/domain/changesBetween';
import { repeating } from '@/testing/sampleTasks';
import { dueOf, userWith } from '@/testing/user';
import { undoChange } from './acting';
import { completeTask, reopenTask, skipTask } from './completion';
import { editTask, loadTask } from './editing';

const TABLETS = 'tablets every day 08:00';
const BINS = 'bins every tue 07:00';
const RENT = 'rent every month on the 5th 09:00';

describe('"Only this time"', () => {
  test('leaves the others alone, and the moved one is never missed', async () => {
    const { at, act, move, list, history } = await userWith(BINS);
    await move('01-05 07:00', '01-14 09:00', 'once');
    expect(await list()).toEqual(['01-12 07:00', '01-14 09:00']);
    await act(completeTask, '01-12 07:00');
    at('01-27 12:00');
    expect(await list()).toEqual(['01-14 09:00', '01-26 07:00']);
    expect(await history()).toEqual(['01-19 07:00 missed', '01-12 07:00 done']);
  });

  test('onto another occurrence gives two, which ring and are ticked apart', async () => {
    const { act, move, day, rings } = await userWith(TABLETS);
    await move('01-05 08:00', '01-06 08:00', 'once');
    expect(await rings(3)).toEqual(['01-06 08:00', '01-06 08:00', '01-07 08:00']);
    await act(completeTask, '01-06 08:00');
    expect((await day('01-06')).map(({ status }) => status).sort()).toEqual(['done', 'open']);
  });

  test('and back again is no move', async () => {
    const { at, move, history } = await userWith(TABLETS);
    await move('01-05 08:00', '01-05 12:00', 'once');
    await move('01-05 12:00', '01-05 08:00', 'once');
    at('01-06 09:00');
    expect(await history()).toEqual(['01-05 08:00 missed']);
  });
});

describe('"From now on"', () => {
  test.each([
    [
      'a later day',
      'bins every 2 weeks on tue 07:00',
      '01-05 07:00',
      '01-14 07:00',
      ['01-14 07:00', '01-28 07:00'],
    ],
    [
      'from a later one',
      BINS,
      '01-19 07:00',
      '01-21 18:00',
      ['01-05 07:00', '01-12 07:00', '01-21 18:00', '01-28 18:00'],
    ],
    [
      'into the week before',
      BINS,
      '01-12 07:00',
      '01-10 07:00',
      ['01-05 07:00', '01-10 07:00', '01-17 07:00'],
    ],
    [
      'one of two weekdays',
      'gym every mon and thu 19:00',
      '01-04 19:00',
      '01-05 19:00',
      ['01-05 19:00', '01-07 19:00', '01-12 19:00'],
    ],
    [
      'a time that has passed',
      'pill every day 20:00',
      '01-04 20:00',
      '01-04 08:00',
      ['01-04 20:00', '01-05 08:00'],
    ],
    [
      'a day that has passed',
      BINS,
      '01-05 07:00',
      '01-03 07:00',
      ['01-05 07:00', '01-10 07:00', '01-17 07:00'],
    ],
    [
      'a later time, from tomorrow',
      'pill every day 12:00',
      '01-05 12:00',
      '01-05 20:00',
      ['01-04 12:00', '01-05 20:00'],
    ],
    [
      'today, at a time that has passed',
      'pill every day 20:00',
      '01-05 20:00',
      '01-04 08:00',
      ['01-04 20:00', '01-05 08:00', '01-06 08:00'],
    ],
    ['all day', TABLETS, '01-06 08:00', '01-06', ['01-05 08:00', '01-06 09:00', '01-07 09:00']],
  ])('to %s', async (_, phrase, due, to, expected) => {
    const { move, rings } = await userWith(phrase);
    await move(due, to, 'onward');
    expect(await rings(expected.length)).toEqual(expected);
  });

  test('leaves the past as it was', async () => {
    const { at, act, move, list, history, rows } = await userWith(TABLETS);
    await act(completeTask, '01-06 08:00');
    at('01-08 08:30');
    await move('01-05 08:00', '01-05 09:00', 'onward');
    expect(await history()).toEqual([
      '01-07 08:00 missed',
      '01-06 08:00 done',
      '01-05 08:00 missed',
    ]);
    expect([await list(), (await rows())[0].missedCount]).toEqual([['01-08 09:00'], 2]);
  });

  test('a tablet taken at 08:00 with the editor open is not due again at the new 09:00', async () => {
    const { core, at, act, find, history, rings } = await userWith(TABLETS);
    at('01-05 08:05');
    const { task, draft } = await loadTask(core, (await find('01-05 08:00')).id);
    await act(completeTask, '01-05 08:00');
    await editTask(core, task.id, changesBetween(draft, withTime(draft, '09:00')), false);
    expect([await history(), await rings(1)]).toEqual([['01-05 08:00 done'], ['01-06 09:00']]);
  });

  test.each([
    ['01-20', '02-20', '03-20'],
    ['01-28', '02-28', '03-28'],
    ['01-02', '02-02', '03-02'],
  ])('rent paid early stays paid when it moves to %s', async (to, paid, next) => {
    const { act, move, list, history } = await userWith(RENT);
    await act(completeTask, '02-05 09:00');
    await move('01-05 09:00', `${to} 09:00`, 'onward');
    expect(await history()).toEqual([`${paid} 09:00 done`]);
    await act(completeTask, (await list())[0]);
    expect(await list()).toEqual([`${next} 09:00`]);
  });

  test('from an old unpaid month keeps the unpaid months after it', async () => {
    const { at, move, day, list } = await userWith(RENT);
    at('03-10 12:00');
    await move('01-05 09:00', '03-15 09:00', 'onward');
    expect(await list()).toEqual(['02-05 09:00', '03-05 09:00']);
    expect(
      [await day('01-05'), await day('03-15'), await day('04-05')].map(({ length }) => length),
    ).toEqual([0, 1, 0]);
  });

  test('keeps a move of one occurrence, which is not given again', async () => {
    const { move, rings } = await userWith(BINS);
    await move('01-12 07:00', '01-16 12:00', 'once');
    await move('01-05 07:00', '01-06 07:00', 'onward');
    expect(await rings(3)).toEqual(['01-06 07:00', '01-16 12:00', '01-20 07:00']);
  });

  test('a new time, set on a moved one, leaves the weekday', async () => {
    const { move, rings } = await userWith(BINS);
    await move('01-05 07:00', '01-14 07:00', 'once');
    await move('01-14 07:00', '01-14 10:00', 'onward');
    expect(await rings(3)).toEqual(['01-12 10:00', '01-14 10:00', '01-19 10:00']);
  });

  test('a series put off by weeks does not start on a skip that was meant for another', async () => {
    const { act, move, rings } = await userWith(BINS);
    await act(skipTask, '01-19 07:00');
    await act(skipTask, '01-26 07:00');
    await move('01-05 07:00', '01-19 07:00', 'onward');
    expect(await rings(2)).toEqual(['01-19 07:00', '02-02 07:00']);
  });

  test('onto the slot of one that was moved away keeps both', async () => {
    const { move, rings } = await userWith(BINS);
    await move('01-12 07:00', '01-16 12:00', 'once');
    await move('01-05 07:00', '01-12 07:00', 'onward');
    expect(await rings(3)).toEqual(['01-12 07:00', '01-16 12:00', '01-19 07:00']);
  });

  test('a row from before two changes still names its occurrence', async () => {
    const { core, find, move, history } = await userWith(BINS);
    const { id } = await find('01-05 07:00');
    await move('01-05 07:00', '01-06 07:00', 'onward');
    await move('01-06 07:00', '01-07 09:00', 'onward');
    await completeTask(core, id);
    expect(await history()).toEqual(['01-07 09:00 done']);
  });

  test('a row from between two changes names its occurrence once both are undone', async () => {
    const { core, find, move, history } = await userWith(BINS);
    const first = await move('01-05 07:00', '01-06 07:00', 'onward');
    const { id } = await find('01-06 07:00');
    await undoChange(core, await move('01-06 07:00', '01-07 09:00', 'onward'));
    await undoChange(core, first);
    await completeTask(core, id);
    expect(await history()).toEqual(['01-05 07:00 done']);
  });

  test('can be undone, with the ticks and skips that it carried', async () => {
    const { core, act, move, history, rings } = await userWith(BINS);
    await act(completeTask, '01-12 07:00');
    await act(skipTask, '01-19 07:00');
    await undoChange(core, await move('01-05 07:00', '01-07 09:00', 'onward'));
    expect(await history()).toEqual(['01-19 07:00 skipped', '01-12 07:00 done']);
    expect(await rings(2)).toEqual(['01-05 07:00', '01-26 07:00']);
  });
});

describe('a change of rule', () => {
  test.each([
    ['another weekday', BINS, '01-05 07:00', { weekdays: [4] }, ['01-07 07:00', '01-14 07:00']],
    [
      'an earlier weekday',
      'bins every fri 07:00',
      '01-08 07:00',
      { weekdays: [3] },
      ['01-06 07:00', '01-13 07:00'],
    ],
    [
      'two other weekdays',
      'gym every mon and tue 19:00',
      '01-04 19:00',
      { weekdays: [4, 5] },
      ['01-07 19:00', '01-08 19:00', '01-14 19:00'],
    ],
    [
      'one weekday fewer',
      'gym every mon and thu 19:00',
      '01-04 19:00',
      { weekdays: [4] },
      ['01-07 19:00', '01-14 19:00'],
    ],
    [
      'the last day',
      RENT,
      '01-05 09:00',
      { monthDays: onDates(31) },
      ['01-31 09:00', '02-28 09:00'],
    ],
    ['an interval', TABLETS, '01-05 08:00', { interval: 3 }, ['01-05 08:00', '01-08 08:00']],
  ])('to %s takes the due date along', async (_, phrase, due, changes, expected) => {
    const { setRule, list, rings } = await userWith(phrase);
    await setRule(due, changes);
    expect([await list(), await rings(expected.length)]).toEqual([[expected[0]], expected]);
  });

  test('an added weekday starts with its next occurrence', async () => {
    const { at, act, setRule, rings } = await userWith(BINS);
    await act(completeTask, '01-05 07:00');
    at('01-06 12:00');
    await setRule('01-12 07:00', { weekdays: [2, 3, 4] });
    expect(await rings(3)).toEqual(['01-07 07:00', '01-12 07:00', '01-13 07:00']);
  });

  test.each([
    ['past another', 'mon and thu', '01-15 12:00', '01-18', [4, 6], ['01-21', '01-23', '01-28']],
    [
      'for one that has passed',
      'fri and sat',
      '01-15 06:00',
      '01-16',
      [3, 5],
      ['01-15', '01-16', '01-20'],
    ],
    [
      'for one before the open one',
      'wed and fri',
      '01-10 12:00',
      '01-13',
      [1, 3],
      ['01-11', '01-13', '01-18'],
    ],
    [
      'in the first week',
      'wed and fri',
      '01-04 12:00',
      '01-06',
      [2, 3],
      ['01-05', '01-06', '01-12'],
    ],
    ['after its day', 'mon and thu', '01-11 12:00', '01-14', [2, 4], ['01-14', '01-19', '01-21']],
  ])(
    'a weekday swapped %s leaves its week with two',
    async (_, days, now, date, weekdays, expected) => {
      const { at, setRule, rings } = await userWith(`gym every ${days} 08:00`);
      at(now);
      await setRule(`${date} 08:00`, { weekdays });
      expect(await rings(3)).toEqual(expected.map((day) => `${day} 08:00`));
    },
  );

  test('taking a weekday out leaves a skip of the next, and the weeks of a fortnight', async () => {
    const { act, setRule, rings } = await userWith('gym every 2 weeks on tue and fri 08:00');
    await act(skipTask, '01-19 08:00');
    await setRule('01-08 08:00', { weekdays: [2] });
    expect(await rings(2)).toEqual(['01-05 08:00', '02-02 08:00']);
  });

  test('a repeat that is started again at another time keeps a tick that stood ahead', async () => {
    const { act, move, setRule, rings } = await userWith(BINS);
    await act(completeTask, '01-12 07:00');
    await setRule('01-05 07:00', null);
    await move('01-05 07:00', '01-05 20:00', 'onward');
    await setRule('01-05 20:00', { freq: 'weekly' });
    expect(await rings(2)).toEqual(['01-05 20:00', '01-19 20:00']);
  });

  test('a tick from before the one that is changed takes no later month', async () => {
    const { at, act, move, setRule, list, rings } = await userWith(
      'rent every month on the 20th 09:00',
    );
    await act(completeTask, '01-20 09:00');
    await move('02-20 09:00', '01-27 09:00', 'onward');
    at('02-01 12:00');
    await setRule('01-27 09:00', { monthDays: onDates(5) });
    expect([await list(), await rings(1)]).toEqual([['01-27 09:00'], ['02-05 09:00']]);
  });

  test('taking the repeat off from a missed one leaves it missed', async () => {
    const { at, setRule, list, history, rings } = await userWith(TABLETS);
    at('01-06 12:00');
    await setRule('01-05 08:00', null);
    expect([await list(), await history(), await rings(1)]).toEqual([
      ['01-06 08:00'],
      ['01-05 08:00 missed'],
      [],
    ]);
  });

  test('a day of the month that is set on a first date in the past doubles no month', async () => {
    const { setRule, rings } = await userWith('rent', repeating('monthly', '2026-10-13'));
    await setRule('2026-10-13', { monthDays: onDates(28) });
    expect(await rings(2)).toEqual(['01-28 09:00', '02-28 09:00']);
  });

  test('of the time and a weekday at once leaves a tick on its own day', async () => {
    const { act, edit, history } = await userWith('gym every mon, wed and thu 19:00');
    await act(completeTask, '01-06 19:00');
    await edit('01-04 19:00', (draft) =>
      withTime({ ...draft, repeat: { ...draft.repeat, weekdays: [1, 2, 3] } }, '20:00'),
    );
    expect(await history()).toEqual(['01-06 20:00 done']);
  });

  test('from an old unpaid month leaves each tick in its month', async () => {
    const { at, act, move, setRule, rings } = await userWith(RENT);
    await move('02-05 09:00', '02-28 09:00', 'onward');
    await act(completeTask, '02-28 09:00');
    await act(completeTask, '04-28 09:00');
    at('03-04 12:00');
    await setRule('01-05 09:00', { monthDays: onDates(8) });
    expect(await rings(2)).toEqual(['03-08 09:00', '05-08 09:00']);
  });

  test('a repeat that is started again leaves those before it', async () => {
    const { find, setRule, rings } = await userWith(TABLETS);
    const { repeat } = await find('01-07 08:00');
    await setRule('01-07 08:00', null);
    await setRule('01-07 08:00', { ...repeat, freq: 'weekly', weekdays: [4, 5] });
    expect(await rings(4)).toEqual(['01-05 08:00', '01-06 08:00', '01-07 08:00', '01-08 08:00']);
  });

  test('a weekday that is swapped brings no other in before the first date', async () => {
    const { setRule, rings } = await userWith(
      'gym',
      repeating('weekly', '2027-01-16', { weekdays: [3, 5, 6] }),
    );
    await setRule('01-16', { weekdays: [4, 5, 6] });
    expect(await rings(2)).toEqual(['01-16 09:00', '01-21 09:00']);
  });

  test('to fewer days keeps a tick on a day that is gone, and drops a skip', async () => {
    const { act, setRule, history, rings } = await userWith(TABLETS);
    await act(completeTask, '01-06 08:00');
    await act(skipTask, '01-07 08:00');
    await act(skipTask, '01-12 08:00');
    await setRule('01-05 08:00', { freq: 'weekly', weekdays: [2] });
    expect(await history()).toEqual(['01-12 08:00 skipped', '01-06 08:00 done']);
    expect(await rings(2)).toEqual(['01-05 08:00', '01-19 08:00']);
  });

  test('a new end, set on one from before a change of time, keeps that change', async () => {
    const { move, setRule, rings } = await userWith(TABLETS);
    await move('01-06 08:00', '01-06 09:00', 'onward');
    await setRule('01-05 08:00', { until: '2027-01-07' });
    expect(await rings(9)).toEqual(['01-05 08:00', '01-06 09:00', '01-07 09:00']);
  });

  test('a course that is taken up again has no missed days for its break', async () => {
    const { at, setRule, list, history } = await userWith('pills every day 08:00 until 6 jan');
    at('01-20 07:00');
    await setRule('01-06 08:00', { until: null });
    expect(await list()).toEqual(['01-06 08:00', '01-20 08:00']);
    expect(await history()).toEqual(['01-05 08:00 missed']);
  });

  test.each([
    ['the repeat', (user) => user.setRule('01-07 08:00', null), '01-07 08:00'],
    ['the date', (user) => user.edit('01-07 08:00', (draft) => withDate(draft, null)), 'undated'],
  ])('taking %s off leaves one task and the history', async (_, takeOff, left) => {
    const user = await userWith(TABLETS);
    await user.act(completeTask, '01-05 08:00');
    user.at('01-07 09:00');
    await takeOff(user);
    user.at('02-01 09:00');
    expect((await user.rows()).map((task) => [dueOf(task), task.repeat])).toEqual([[left, null]]);
    expect(await user.history()).toEqual(['01-06 08:00 missed', '01-05 08:00 done']);
    await user.act(reopenTask, '01-05 08:00');
    expect(await user.list()).toEqual([left]);
  });

  test('taking the date off a later one leaves the earlier ones ringing, and can be undone', async () => {
    const { core, edit, rings } = await userWith(TABLETS);
    const change = await edit('01-06 08:00', (draft) => withDate(draft, null));
    expect(await rings(3)).toEqual(['01-05 08:00']);
    await undoChange(core, change);
    expect(await rings(3)).toEqual(['01-05 08:00', '01-06 08:00', '01-07 08:00']);
  });

  test('a repeat that is given to an overdue task starts today', async () => {
    const { at, move, setRule, list, history } = await userWith('walk today');
    await move('01-04', '01-06', 'onward');
    at('01-20 12:00');
    await setRule(
      '01-06',
      anchorRule({ freq: 'daily', interval: 1, weekdays: [], until: null }, '2027-01-06', 1),
    );
    expect([await list(), await history()]).toEqual([['01-20'], ['01-06 missed']]);
  });
});

describe('a second change, from one that the first left behind, keeps the first:', () => {
  test('a day of the month, then a time', async () => {
    const { move, setRule, rings } = await userWith('rent every month on the 25th 09:00');
    await setRule('01-25 09:00', { monthDays: onDates(1) });
    await move('01-25 09:00', '01-25 10:00', 'onward');
    expect(await rings(3)).toEqual(['01-25 10:00', '02-01 10:00', '03-01 10:00']);
  });

  test('a weekday from next week, then a time', async () => {
    const { at, move, setRule, rings } = await userWith(BINS);
    at('01-06 12:00');
    await setRule('01-12 07:00', { weekdays: [4] });
    await move('01-05 07:00', '01-05 08:00', 'onward');
    expect(await rings(1)).toEqual(['01-14 08:00']);
  });

  test('a weekday, then another one more', async () => {
    const { at, setRule, list, rings } = await userWith(BINS);
    at('01-07 12:00');
    await setRule('01-05 07:00', { weekdays: [3] });
    await setRule('01-05 07:00', { weekdays: [3, 5] });
    expect([await list(), await rings(2)]).toEqual([
      ['01-05 07:00'],
      ['01-08 07:00', '01-13 07:00'],
    ]);
  });

  test.each([
    ['08:00', { interval: 2 }, ['01-04 20:00', '01-06 08:00', '01-08 08:00']],
    ['21:00', { interval: 2 }, ['01-04 21:00', '01-06 21:00', '01-08 21:00']],
    ['21:00', { until: '2027-01-04' }, ['01-04 20:00']],
  ])('%s from tomorrow, then %j', async (time, changes, expected) => {
    const { move, setRule, rings } = await userWith('pill every day 20:00');
    await move('01-05 20:00', `01-05 ${time}`, 'onward');
    await setRule('01-04 20:00', changes);
    expect(await rings(3)).toEqual(expected);
  });
});

describe('a course keeps its length when it moves', () => {
  test.each([
    ['a day on', '01-05', '01-06', ['01-06', '01-13', '01-20']],
    ['from its last', '01-19', '01-21', ['01-05', '01-12', '01-21']],
    ['a week on', '01-12', '01-19', ['01-05', '01-19', '01-26']],
  ])('%s', async (_, from, to, expected) => {
    const { move, rings } = await userWith(`${BINS} until 19 jan`);
    await move(`${from} 07:00`, `${to} 07:00`, 'onward');
    expect(await rings(9)).toEqual(expected.map((date) => `${date} 07:00`));
  });

  test('to another day of the month', async () => {
    const { setRule, rings } = await userWith(`${RENT} until 5 feb`);
    await setRule('01-05 09:00', { monthDays: onDates(7) });
    expect(await rings(9)).toEqual(['01-07 09:00', '02-07 09:00']);
  });
});

test.each([null, { until: '2027-01-17' }, { interval: 2 }])(
  'a new time keeps every day up to a change of %j that was planned for later',
  async (planned) => {
    const { setRule, move, rings } = await userWith(TABLETS);
    await setRule('01-15 08:00', planned);
    await move('01-05 08:00', '01-05 09:00', 'onward');
    expect((await rings(10)).at(-1)).toBe('01-14 09:00');
  },
);

test('a slot that two had in turn names the one that is still on its day', async () => {
  const { core, at, find, move, history } = await userWith(TABLETS);
  await move('01-05 08:00', '01-08 08:00', 'onward');
  await move('01-08 08:00', '01-07 08:00', 'onward');
  at('01-08 08:05');
  const { id } = await find('01-08 08:00');
  await move('01-08 08:00', '01-08 09:00', 'onward');
  await completeTask(core, id);
  expect((await history())[0]).toBe('01-08 09:00 done');
});

test('a move that would take the whole of a series into the past is refused', async () => {
  const { move, list } = await userWith('pills every day until 5 jan');
  await expect(move('01-04', '2026-12-31', 'onward')).rejects.toThrow('no dates');
  expect(await list()).toEqual(['01-04']);
});
