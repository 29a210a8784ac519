import { withTime, withTimeAlone } from '@/domain/tasks/scheduleEdits';
import { dueOf, userRepeating, userWith } from '@/testing/user';
import { undoChange } from './acting';
import { completeTask, skipTask } from './completion';

// It is Monday 4 January, 10:00.
const THRICE = 'metformin every day 08:00, 14:00 and 20:00';
const TWICE = 'drops every day 08:00 and 20:00';

test('each time is ticked by itself, and is missed only once its day is over', async () => {
  const { at, act, list, history, positions } = await userWith(THRICE);
  expect(await positions('01-04')).toEqual(['14:00 dose 1 of 2 today', '20:00 dose 2 of 2 today']);
  at('01-05 21:00');
  await act(completeTask, '01-05 14:00');
  expect(await list()).toEqual(['01-05 08:00', '01-05 20:00']);
  expect(await positions('01-06')).toEqual([
    '08:00 dose 1 of 3',
    '14:00 dose 2 of 3',
    '20:00 dose 3 of 3',
  ]);
  at('01-06 08:00');
  expect((await history()).slice(0, 3)).toEqual([
    '01-05 20:00 missed',
    '01-05 14:00 done',
    '01-05 08:00 missed',
  ]);
});

describe('with the 08:00 dose taken, at 08:30', () => {
  async function afterFirstDose(phrase) {
    const user = await userWith(phrase);
    user.at('01-06 08:30');
    await user.act(completeTask, '01-06 08:00');
    return user;
  }

  test.each([
    ['a later first time', '09:00 14:00 20:00', '06 14:00,06 20:00,07 09:00'],
    ['later times all round', '09:00 15:00 21:00', '06 15:00,06 21:00,07 09:00'],
    ['a time more', '08:00 11:00 14:00 20:00', '06 11:00,06 14:00,06 20:00'],
    ['a time more that has passed', '06:00 08:00 14:00 20:00', '06 14:00,06 20:00,07 06:00'],
    ['its own time taken out', '08:00 20:00', '06 20:00,07 08:00,07 20:00'],
    ['the last two taken out', '08:00', '07 08:00,08 08:00,09 08:00'],
    ['the first taken out', '14:00 20:00', '06 14:00,06 20:00,07 14:00'],
    ['two for three', '09:00 21:00', '06 21:00,07 09:00,07 21:00'],
    ['four for three', '08:00 12:00 16:00 20:00', '06 12:00,06 16:00,06 20:00'],
  ])('%s doubles no dose and drops none', async (_, times, expected) => {
    const { setRule, rings, history } = await afterFirstDose(THRICE);
    await setRule('01-06 14:00', { times: times.split(' ') });
    expect(await rings(3)).toEqual(expected.split(',').map((due) => `01-${due}`));
    expect((await history())[0]).toBe('01-06 08:00 done');
  });

  test.each([
    ['08:00 20:00', ['01-06 20:00', '01-07 08:00']],
    ['09:00 20:00', ['01-06 20:00', '01-07 09:00']],
  ])("%s, set on tomorrow's, starts tonight", async (times, expected) => {
    const { setRule, rings } = await afterFirstDose('tablets every day 08:00');
    await setRule('01-07 08:00', { times: times.split(' ') });
    expect(await rings(2)).toEqual(expected);
  });

  test('"From now on" moves one of the times, with its ticks and skips', async () => {
    const { core, act, move, rings, history } = await afterFirstDose(THRICE);
    await act(skipTask, '01-07 14:00');
    const change = await move('01-06 14:00', '01-06 21:00', 'onward');
    expect(await rings(5)).toEqual([
      '01-06 20:00',
      '01-06 21:00',
      '01-07 08:00',
      '01-07 20:00',
      '01-08 08:00',
    ]);
    expect((await history())[0]).toBe('01-07 21:00 skipped');
    await undoChange(core, change);
    expect((await history())[0]).toBe('01-07 14:00 skipped');
  });

  test('"From now on" onto another of its times is refused', async () => {
    const { edit } = await afterFirstDose(THRICE);
    await expect(edit('01-06 14:00', (draft) => withTime(draft, '20:00'))).rejects.toThrow(
      'Two of the times are the same.',
    );
  });
});

test('a time from before the series began does not come due by being put later', async () => {
  const { setRule, rings } = await userWith(TWICE);
  await setRule('01-04 20:00', { times: ['11:00', '20:00'] });
  expect(await rings(2)).toEqual(['01-04 20:00', '01-05 11:00']);
});

test('a series that is put off starts again with the dose that was moved', async () => {
  const { move, rings } = await userWith(THRICE);
  await move('01-04 14:00', '01-07 14:00', 'onward');
  expect(await rings(3)).toEqual(['01-07 14:00', '01-07 20:00', '01-08 08:00']);
});

test.each([
  ['drops today', ['01-04 14:00', '01-04 20:00']],
  ['drops today 15:00', ['01-04 14:00', '01-04 20:00']],
  ['drops tomorrow', ['01-05 08:00', '01-05 14:00']],
  ['drops tomorrow 20:00', ['01-05 20:00', '01-06 08:00']],
  ['drops every day', ['01-04 14:00', '01-04 20:00']],
])('"%s", given three times a day, starts with %j', async (phrase, expected) => {
  const { list, setRule, rings } = await userWith(phrase);
  await setRule((await list())[0], { freq: 'daily', times: ['08:00', '14:00', '20:00'] });
  expect([(await list())[0], await rings(2)]).toEqual([expected[0], expected]);
});

test.each(['01-04', '01-05'])('a time taken out on the first day, %s, just goes', async (date) => {
  const times = ['08:00', '14:00', '20:00'];
  const { setRule, day } = await userRepeating(`${date} 14:00`, { freq: 'daily', times });
  await setRule(`${date} 14:00`, { times: times.slice(0, 2) });
  expect((await day(date)).map(dueOf)).toEqual([`${date} 14:00`]);
});

test('the tick of a time that was taken out goes to no other dose', async () => {
  const { act, setRule, move, day } = await userWith(THRICE);
  await act(completeTask, '01-08 20:00');
  await setRule('01-04 14:00', { times: ['08:00', '14:00'] });
  await move('01-07 08:00', '01-07 21:00', 'onward');
  expect((await day('01-08')).map(({ dueTime, status }) => `${dueTime} ${status}`)).toEqual([
    '14:00 open',
    '20:00 done',
    '21:00 open',
  ]);
});

test('a dose that was moved off its day and taken does not show there again', async () => {
  const { act, move, day } = await userWith('dose every month on the 27th 08:00 and 20:00');
  await act(completeTask, '01-27 20:00');
  await move('01-27 08:00', '01-11 08:00', 'once');
  await act(completeTask, '01-11 08:00');
  expect((await day('01-27')).map(dueOf)).toEqual(['01-27 20:00']);
});

test('a series that starts a day sooner has all its doses on what was its first day', async () => {
  const times = ['08:00', '14:00'];
  const { move, rings } = await userRepeating('01-06 14:00', { freq: 'daily', times });
  await move('01-06 14:00', '01-05 14:00', 'onward');
  expect(await rings(3)).toEqual(['01-05 14:00', '01-06 08:00', '01-06 14:00']);
});

test.each([
  [THRICE, '01-04 14:00', '01-04 20:00', { times: ['08:00', '21:00'] }, '01-05 08:00'],
  [
    'gym every tue and thu 08:00',
    '01-05 08:00',
    '01-07 08:00',
    { weekdays: [4], times: ['09:00'] },
    '01-14 09:00',
  ],
])(
  '"%s" keeps a tick when the one before goes and its time changes',
  async (phrase, first, ticked, changes, next) => {
    const { act, setRule, rings } = await userWith(phrase);
    await act(completeTask, ticked);
    await setRule(first, changes);
    expect(await rings(1)).toEqual([next]);
  },
);

test('a dose that was left at its old time does not bring the old times back', async () => {
  const { setRule, move, rings } = await userWith(`${TWICE} on 6 Jan`);
  await setRule('01-06 20:00', { times: ['12:00', '20:00'] });
  await move('01-06 20:00', '01-06 06:00', 'onward');
  await move('01-06 06:00', '01-06 06:30', 'onward');
  expect(await rings(4)).toEqual(['01-06 06:30', '01-06 12:00', '01-07 06:30', '01-07 12:00']);
});

test("a day's other doses take no slot of another day", async () => {
  const { move, rings } = await userWith('dose every thu 08:00 and 20:00');
  await move('01-07 20:00', '01-05 20:00', 'onward');
  expect(await rings(4)).toEqual(['01-05 20:00', '01-07 08:00', '01-12 08:00', '01-12 20:00']);
});

test("the rest of today stays when a time changes and tomorrow's was put off", async () => {
  const { at, move, rings, list } = await userWith(THRICE);
  await move('01-05 08:00', '01-08 08:00', 'onward');
  await move('01-04 14:00', '01-04 15:00', 'onward');
  expect(await rings(3)).toEqual(['01-04 15:00', '01-04 20:00', '01-08 08:00']);
  at('01-07 12:00');
  expect(await list()).toEqual(['01-04 20:00']);
});

test('a time that is added from a later day starts on that day', async () => {
  const { setRule, day } = await userWith(TWICE);
  await setRule('01-11 08:00', { times: ['08:00', '14:00', '20:00'] });
  expect([(await day('01-10')).length, (await day('01-11')).length]).toEqual([2, 3]);
});

describe('times that shift across midnight', () => {
  const [EARLY, LATE] = [
    ['07:00', '15:00', '23:00'],
    ['00:00', '08:00', '16:00'],
  ];

  test.each([
    [EARLY, '01-05 15:00', '01-05 23:00', LATE, ['01-06 00:00', '01-06 08:00']],
    [EARLY, '01-05 07:00', '01-05 15:00', LATE, ['01-05 16:00', '01-06 00:00']],
    [EARLY, '01-05 23:00', '01-06 07:00', LATE, ['01-06 08:00', '01-06 16:00']],
    [LATE, '01-05 08:00', '01-05 16:00', EARLY, ['01-05 15:00', '01-05 23:00']],
    [LATE, '01-05 16:00', '01-06 00:00', EARLY, ['01-05 23:00', '01-06 07:00']],
  ])(
    '%j, with %s taken, keep the doses 8 hours apart',
    async (times, taken, next, shifted, expected) => {
      const { at, act, setRule, rings } = await userRepeating(`01-04 ${times[2]}`, {
        freq: 'daily',
        times,
      });
      at(taken.replace(':00', ':05'));
      await act(completeTask, taken);
      await setRule(next, { times: shifted });
      expect(await rings(2)).toEqual(expected);
    },
  );

  test('take a skip along, and keep a course whole', async () => {
    const pattern = { freq: 'daily', times: EARLY, course: { count: 1, unit: 'day' } };
    const { act, setRule, rings, history } = await userRepeating('01-04 15:00', pattern);
    await act(skipTask, '01-04 23:00');
    await setRule('01-04 15:00', { times: LATE });
    expect([await rings(9), await history()]).toEqual([
      ['01-04 16:00', '01-05 08:00'],
      ['01-05 00:00 skipped'],
    ]);
  });

  test.each([
    ['its date and time', ({ move }) => move('01-04 23:00', '01-05 00:30', 'onward')],
    ['its time', ({ edit }) => edit('01-04 23:00', (draft) => withTimeAlone(draft, '00:30'))],
  ])('can be one alone, moved from now on by %s', async (_, change) => {
    const user = await userWith('drops every day 08:00 and 23:00');
    await change(user);
    expect(await user.rings(3)).toEqual(['01-05 00:30', '01-05 08:00', '01-06 00:30']);
  });
});
