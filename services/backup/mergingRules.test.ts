import { onDates } from '@/domain/repeats/monthDays';
import { addDays } from '@/domain/time/localDate';
import { completeTask, skipTask } from '@/services/tasks/completion';
import { changingRule, editing, onwardFrom } from '@/testing/backup/actions';
import { tasksIn, tasksOn } from '@/testing/backup/phones';
import { twoPhones } from '@/testing/backup/twoPhones';
import { repeating } from '@/testing/sampleTasks';
import { dueOf } from '@/testing/user';

const THREE_A_DAY = { freq: 'daily', times: ['08:00', '14:00', '20:00'] };

describe.each(['A', 'B'])('merged into %s', (into) => {
  /** Slots and days are of 2027, as in "01-05T08:00". */
  async function seriesFrom(first, pattern) {
    const [dueDate, dueTime = null] = `2027-${first}`.split('T');
    const fields = { title: 'Task', ...repeating(pattern.freq, dueDate, pattern), dueTime };
    const { A, B, clock, merged, seriesId } = await twoPhones(fields);
    const userOf =
      (phone) =>
      async (action, ...slots) => {
        for (const slot of slots) await phone.act(`${seriesId}_2027-${slot}`, action);
      };
    /** The Calendar after the merge. What is open has no state beside it. */
    async function calendar(from, to = from) {
      const [core, tasks] = [await merged(into), []];
      for (let day = `2027-${from}`; day <= `2027-${to}`; day = addDays(day, 1))
        tasks.push(...(await tasksOn(core, day)));
      return tasks.map((task) => `${dueOf(task)} ${task.status}`.replace(' open', '')).join(', ');
    }
    return { a: userOf(A), b: userOf(B), clock, calendar, merged };
  }

  test.each([
    ['one changed', '09:00 14:00 20:00', '08:00 done, 14:00 done, 20:00'],
    ['all changed', '07:00 15:00 23:00', '08:00 done, 14:00 done, 23:00'],
    ['one added', '08:00 12:00 14:00 20:00', '08:00 done, 12:00, 14:00 done, 20:00'],
    ['one taken out', '08:00 20:00', '08:00 done, 14:00 done, 20:00'],
    ['one taken out and the rest changed', '09:00 21:00', '08:00 done, 14:00 done, 21:00'],
    [
      'one added and one changed',
      '06:00 09:00 14:00 20:00',
      '06:00, 08:00 done, 14:00 done, 20:00',
    ],
  ])('with %s of the times, each tick stays with its dose', async (_, times, expected) => {
    const { a, b, clock, calendar } = await seriesFrom('01-05T08:00', THREE_A_DAY);
    await b(changingRule({ times: times.split(' ') }), '01-05T08:00');
    clock.set('2027-01-07T14:05');
    await a(completeTask, '01-07T08:00', '01-07T14:00');
    expect((await calendar('01-07')).replaceAll('01-07 ', '')).toBe(expected);
  });

  test.each([
    ['one changed', [10, 28], '02-10, 02-28 done, 03-10 skipped, 03-28'],
    ['both changed', [1, 15], '02-01, 02-15 done, 03-01 skipped, 03-15'],
    ['one added', [10, 20, 25], '02-10, 02-20, 02-25 done, 03-10 skipped, 03-20, 03-25'],
    ['one taken out', [10], '02-10, 02-25 done, 03-10 skipped'],
  ])('with %s of the dates in a month, each keeps its state', async (_, dates, expected) => {
    const { a, b, calendar } = await seriesFrom('01-10', {
      freq: 'monthly',
      monthDays: onDates(10, 25),
    });
    await a(completeTask, '02-25');
    await a(skipTask, '03-10');
    await b(changingRule({ monthDays: onDates(...dates) }), '01-10');
    expect(await calendar('02-01', '03-31')).toBe(expected);
  });

  test.each([
    ['the last Friday', { nth: -1, of: 5 }, '03-26, 04-30 done, 05-28'],
    ['the first working day', { nth: 1, of: 'workday' }, '03-01, 04-01 done, 05-03'],
    ['the second last working day', { nth: -2, of: 'workday' }, '03-30, 04-29 done, 05-28'],
  ])("April's first Monday stays paid when the day becomes %s", async (_, day, expected) => {
    const { a, b, calendar } = await seriesFrom('02-01', {
      freq: 'monthly',
      monthDays: [{ nth: 1, of: 1 }],
    });
    await a(completeTask, '04-05');
    await b(changingRule({ monthDays: [day] }), '02-01');
    expect(await calendar('03-01', '05-31')).toBe(expected);
  });

  test.each([
    ['put off a day', onwardFrom('2027-01-06'), '01-11, 01-12 done, 01-13'],
    ['brought forward a day', onwardFrom('2027-01-04'), '01-09, 01-10, 01-11, 01-12 done, 01-14'],
    [
      'given another day on',
      changingRule({ cycle: { on: 4, off: 1 } }),
      '01-10, 01-11, 01-12 done, 01-13',
    ],
    ['given a day less', changingRule({ cycle: { on: 2, off: 3 } }), '01-10, 01-11, 01-12 done'],
  ])('a tick keeps its day when 3 days on and 2 off is %s', async (_, change, expected) => {
    const { a, b, calendar } = await seriesFrom('01-05', {
      freq: 'daily',
      cycle: { on: 3, off: 2 },
    });
    await a(completeTask, '01-12');
    await b(change, '01-05');
    expect(await calendar('01-09', '01-14')).toBe(expected);
  });

  test('a course that was finished on one phone goes on where the other lengthened it', async () => {
    const course = { count: 4, unit: 'time' };
    const { a, b, calendar, merged } = await seriesFrom('01-05T14:00', { ...THREE_A_DAY, course });
    await b(changingRule({ course: { ...course, count: 5 } }), '01-05T14:00');
    await a(completeTask, '01-05T14:00', '01-05T20:00', '01-06T08:00', '01-06T14:00');
    expect(await calendar('01-06', '01-09')).toBe(
      '01-06 08:00 done, 01-06 14:00 done, 01-06 20:00',
    );
    const [{ position }] = await tasksIn(await merged(into), 'open');
    expect(position.counts).toContainEqual({ unit: 'time', nth: 5, total: 5 });
  });

  test('a weekly course that is put off takes its tick along', async () => {
    const { a, b, calendar } = await seriesFrom('01-05', {
      freq: 'weekly',
      course: { count: 3, unit: 'time' },
    });
    await a(completeTask, '01-05');
    await b(onwardFrom('2027-01-07'), '01-05');
    expect(await calendar('01-04', '02-04')).toBe('01-07 done, 01-14, 01-21');
  });

  test('a week that is put off keeps a tick that the other phone made at a new time', async () => {
    const { a, b, calendar } = await seriesFrom('01-05T08:00', { freq: 'weekly' });
    await a(changingRule({ times: ['09:00'] }), '01-05T08:00');
    await a(completeTask, '01-12T09:00');
    await b(onwardFrom('2027-01-24'), '01-12T08:00');
    expect(await calendar('01-06', '01-31')).toBe('01-24 08:00 done, 01-31 08:00');
  });

  test('a tick of one of two dates is not taken for the other, after the repeat stops', async () => {
    const pattern = { freq: 'monthly', monthDays: onDates(5, 25) };
    const { a, b, calendar } = await seriesFrom('01-05T08:00', pattern);
    await a(changingRule({ times: ['09:00'] }), '01-05T08:00');
    await a(completeTask, '02-05T09:00');
    await b(completeTask, '02-25T08:00');
    await b(changingRule({ until: '2027-01-31' }), '01-05T08:00');
    expect(await calendar('02-01', '02-28')).toBe('02-05 09:00 done, 02-25 08:00 done');
  });

  test('a daily course that is put off past a tick keeps the days that it was given', async () => {
    const { a, b, calendar } = await seriesFrom('01-05', {
      freq: 'daily',
      course: { count: 3, unit: 'time' },
    });
    await a(completeTask, '01-05');
    await b(onwardFrom('2027-01-07'), '01-05');
    expect(await calendar('01-04', '01-14')).toBe('01-05 done, 01-07, 01-08, 01-09');
  });

  test('a dose that the new times take past midnight keeps its tick', async () => {
    const times = ['07:00', '15:00', '23:00'];
    const { a, b, calendar } = await seriesFrom('01-05T07:00', { freq: 'daily', times });
    await a(completeTask, '01-06T23:00');
    await b(changingRule({ times: ['00:00', '08:00', '16:00'] }), '01-05T07:00');
    expect(await calendar('01-07')).toBe('01-07 00:00 done, 01-07 08:00, 01-07 16:00');
  });

  test('a first Friday that one phone no longer has is not taken for the next', async () => {
    const { a, b, calendar } = await seriesFrom('05-07', {
      freq: 'monthly',
      monthDays: [{ nth: 1, of: 5 }],
    });
    await a(changingRule({ monthDays: onDates(10) }), '05-07');
    await a(completeTask, '06-10');
    await b(completeTask, '07-02');
    await b(editing({ repeat: null }), '05-07');
    expect(await calendar('06-01', '07-31')).toBe('06-10 done, 07-02 done');
  });

  test('rent that goes from the 1st to the 28th in its second month keeps each tick', async () => {
    const { a, b, calendar } = await seriesFrom('02-01', { freq: 'monthly' });
    await a(changingRule({ monthDays: onDates(2) }), '03-01');
    await a(completeTask, '04-02');
    await b(changingRule({ monthDays: onDates(28) }), '03-01');
    expect(await calendar('02-01', '04-30')).toBe('02-01, 03-28, 04-28 done');
  });

  test('years after its day changed, a tick still finds its own year', async () => {
    const { A, B, merged, seriesId } = await twoPhones({
      title: 'Tax',
      ...repeating('yearly', '2027-02-25'),
    });
    const idIn = (year) => `${seriesId}_${year}-02-25`;
    for (let year = 2027; year <= 2032; year++)
      for (const phone of [A, B]) await phone.act(idIn(year), completeTask);
    await B.act(idIn(2027), changingRule({ monthDays: onDates(10) }));
    await A.act(idIn(2033), completeTask);
    expect((await tasksIn(await merged(into), 'open')).map(dueOf)).toEqual(['2034-02-10']);
  });

  test('five reminders that were set later all ring', async () => {
    const { a, b, merged } = await seriesFrom('02-01T12:00', { freq: 'monthly' });
    await b(editing({ reminders: [0, 30, 60, 1440, 10_080] }), '02-01T12:00');
    await a(completeTask, '02-01T12:00');
    const core = await merged(into);
    await core.reminders.sync();
    const rings = core.scheduler
      .pending()
      .map(({ wallClock }) => wallClock)
      .sort();
    expect(rings.slice(0, 5).map((each) => each.slice(5))).toEqual([
      '02-22T12:00',
      '02-28T12:00',
      '03-01T11:00',
      '03-01T11:30',
      '03-01T12:00',
    ]);
  });
});
