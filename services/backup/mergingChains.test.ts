import { completeTask, reopenTask, skipTask } from '@/services/tasks/completion';
import { loadHistory } from '@/services/tasks/lists';
import { changingRule, editing, movingTo, onwardAt, snooze } from '@/testing/backup/actions';
import { tasksIn } from '@/testing/backup/phones';
import { seeds } from '@/testing/backup/seeds';
import { twoPhones } from '@/testing/backup/twoPhones';
import { repeating } from '@/testing/sampleTasks';
import { seededRandom } from '@/testing/seededRandom';
import { dueOf } from '@/testing/user';

const WEEKLY = { freq: 'weekly', interval: 1, fromCompletion: false };
const times = (count) => ({ course: { count, unit: 'time' } });
const atNine = onwardAt('09:00');

describe.each(['A', 'B'])('merged into %s', (into) => {
  /** Water the ferns 5 days after it was last done, first on 5 January at 08:00. */
  async function ferns(pattern = {}) {
    const rule = { interval: 5, fromCompletion: true, ...pattern };
    const fields = { title: 'Ferns', ...repeating('daily', '2027-01-05', rule), dueTime: '08:00' };
    const { A, B, clock, merged, seriesId } = await twoPhones(fields);
    /** Early on `today`, acts on what is due on `day`. */
    const userOf =
      (phone) =>
      (today, day, ...actions) => {
        if (clock.now().date < `2027-${today}`) clock.set(`2027-${today}T07:00`);
        return phone.on(day, ...actions);
      };
    async function outcome() {
      const core = await merged(into);
      const { tasks } = await loadHistory(core, seriesId, 50);
      const numbered = (task) =>
        [dueOf(task), ...(task.position?.counts ?? []).map((n) => `${n.nth} of ${n.total}`)].join(
          ', ',
        );
      return {
        open: (await tasksIn(core, 'open')).map(numbered),
        past: tasks.reverse().map(({ dueDate, status }) => `${dueDate.slice(5)} ${status}`),
      };
    }
    return { a: userOf(A), b: userOf(B), outcome, core: { A, B }[into].core };
  }

  test('the phone that is ahead has the open one, and only that rings', async () => {
    const { a, b, outcome, core } = await ferns();
    await a('01-05', '01-05', completeTask);
    await a('01-11', '01-10', completeTask);
    await b('01-12', '01-05', snooze);
    expect(await outcome()).toEqual({ open: ['01-16 08:00'], past: ['01-05 done', '01-10 done'] });
    await core.reminders.sync();
    expect(
      core.scheduler
        .pending()
        .map(({ wallClock }) => wallClock)
        .sort()[0],
    ).toBe('2027-01-16T08:00');
  });

  test('one ticked on different days counts from the later, whatever became of the other next', async () => {
    const { a, b, outcome } = await ferns();
    await a('01-05', '01-05', completeTask);
    await b('01-07', '01-05', completeTask);
    await a('01-08', '01-10', movingTo('2027-01-09'));
    expect(await outcome()).toEqual({ open: ['01-12 08:00'], past: ['01-05 done'] });
  });

  test('phones that went their own ways keep every tick, and count from the last', async () => {
    const { a, b, outcome } = await ferns();
    await a('01-05', '01-05', completeTask);
    await b('01-07', '01-05', completeTask);
    await b('01-12', '01-12', completeTask);
    await a('01-13', '01-10', completeTask);
    await b('01-14', '01-17', atNine);
    expect(await outcome()).toEqual({
      open: ['01-18 09:00'],
      past: ['01-05 done', '01-10 done', '01-12 done'],
    });
  });

  test('an old one that was ticked last of all is counted from', async () => {
    const { a, b, outcome } = await ferns();
    await a('01-05', '01-05', completeTask);
    await a('01-10', '01-10', completeTask);
    await b('03-01', '01-05', completeTask);
    expect((await outcome()).open).toEqual(['03-06 08:00']);
  });

  test('a later untick of the latest opens it again and takes its successor away', async () => {
    const { a, b, outcome } = await ferns(times(3));
    await a('01-05', '01-05', completeTask);
    await b('01-06', '01-05', completeTask, reopenTask);
    await a('01-07', '01-10', movingTo('2027-01-11'));
    expect(await outcome()).toEqual({ open: ['01-05 08:00, 1 of 3'], past: [] });
  });

  test('a later untick of an earlier one leaves it skipped', async () => {
    const { a, b, outcome } = await ferns();
    await a('01-05', '01-05', completeTask);
    await a('01-10', '01-10', completeTask);
    await b('01-11', '01-05', completeTask, reopenTask);
    expect(await outcome()).toEqual({
      open: ['01-15 08:00'],
      past: ['01-05 skipped', '01-10 done'],
    });
  });

  test.each([
    ['ticks', completeTask],
    ['skips', skipTask],
  ])('two %s that were later taken back are both gone', async (_, settle) => {
    const { a, b, outcome } = await ferns();
    for (const day of ['01-05', '01-10']) for (const user of [a, b]) await user(day, day, settle);
    await b('01-11', '01-10', reopenTask);
    await b('01-11', '01-05', reopenTask);
    await a('01-12', '01-15', editing({ color: 'red' }));
    expect(await outcome()).toEqual({ open: ['01-05 08:00'], past: [] });
  });

  test('a successor that stays for its own text is not counted from', async () => {
    const { a, b, outcome } = await ferns();
    for (const day of ['01-05', '01-10'])
      for (const user of [a, b]) await user(day, day, completeTask);
    await a('01-10', '01-10', editing({ body: 'Fed as well' }));
    for (const day of ['01-10', '01-05']) await b('01-11', day, reopenTask);
    expect(await outcome()).toEqual({ open: ['01-05 08:00'], past: ['01-10 skipped'] });
  });

  test('a tick holds against a later skip, and the next counts from the tick', async () => {
    const { a, b, outcome } = await ferns();
    await a('01-05', '01-05', completeTask);
    await b('01-07', '01-05', skipTask);
    expect(await outcome()).toEqual({ open: ['01-10 08:00'], past: ['01-05 done'] });
  });

  test.each([
    ['tick', completeTask],
    ['skip', skipTask],
  ])('a later %s does not put the old rule back', async (_, settle) => {
    const { a, b, outcome } = await ferns();
    await a('01-04', '01-05', atNine, changingRule({ interval: 3 }));
    await b('01-05', '01-05', completeTask);
    await b('01-11', '01-10', settle);
    expect((await outcome()).open).toEqual(['01-14 09:00']);
  });

  test('a day ticked at the old time on one phone and the new on the other is done once', async () => {
    const { a, b, outcome } = await ferns();
    await a('01-04', '01-05', atNine);
    for (const day of ['01-05', '01-10'])
      for (const user of [a, b]) await user(day, day, completeTask);
    expect(await outcome()).toEqual({ open: ['01-15 09:00'], past: ['01-05 done', '01-10 done'] });
  });

  test("the open one keeps its move under the other phone's rule", async () => {
    const { a, b, outcome } = await ferns();
    await b('01-05', '01-05', completeTask);
    await b('01-05', '01-10', movingTo('2027-01-20'));
    await a('01-06', '01-05', changingRule({ interval: 3 }));
    expect((await outcome()).open).toEqual(['01-20 08:00']);
  });

  test('after a merge, the ticks of the other phone can be taken back one by one', async () => {
    const { a, b, outcome } = await ferns();
    await a('01-04', '01-05', atNine);
    for (const day of ['01-05', '01-10']) await b(day, day, completeTask);
    await outcome();
    for (const day of ['01-10', '01-05']) await { A: a, B: b }[into]('01-11', day, reopenTask);
    expect(await outcome()).toEqual({ open: ['01-05 09:00'], past: [] });
  });

  test('under a later fixed rule, a tick answers for its own day and no other', async () => {
    const { a, b, outcome } = await ferns();
    await a('01-04', '01-05', atNine, changingRule(WEEKLY));
    await b('01-05', '01-05', completeTask);
    await b('01-10', '01-10', completeTask);
    await b('01-10', '01-15', movingTo('2027-01-11'));
    expect(await outcome()).toEqual({ open: ['01-12 09:00'], past: ['01-05 done', '01-10 done'] });
  });

  test('a series that is made to count from completion counts from a tick under the fixed rule', async () => {
    const { a, b, outcome } = await ferns(WEEKLY);
    await a('01-04', '01-05', changingRule({ freq: 'daily', interval: 5, fromCompletion: true }));
    await b('01-13', '01-12', completeTask);
    expect(await outcome()).toEqual({ open: ['01-18 08:00'], past: ['01-12 done'] });
  });

  test('"N times" counts one that both ticked once, and the others of each', async () => {
    const { a, b, outcome } = await ferns(times(5));
    await a('01-05', '01-05', completeTask);
    await b('01-07', '01-05', completeTask);
    await a('01-10', '01-10', skipTask);
    await b('01-12', '01-12', completeTask);
    expect((await outcome()).open).toEqual(['01-17 08:00, 4 of 5']);
  });

  test.each([
    ['finished', times(2), editing({ color: 'red' }), []],
    ['shortened', times(5), changingRule(times(2)), []],
    ['lengthened', times(2), changingRule(times(3)), ['01-16 08:00, 3 of 3']],
    ['given a last date', {}, changingRule({ until: '2027-01-15' }), []],
  ])('%s, it ends where the kept rule says', async (_, end, change, open) => {
    const { a, b, outcome } = await ferns(end);
    await a('01-05', '01-05', completeTask);
    await a('01-11', '01-10', skipTask);
    await b('01-12', '01-05', change);
    expect(await outcome()).toEqual({ open, past: ['01-05 done', '01-10 skipped'] });
  });

  test('a day missed under the earlier fixed rule stays missed', async () => {
    const { a, b, outcome } = await ferns({ interval: 1, fromCompletion: false });
    await a('01-04', '01-06', changingRule({ interval: 5, fromCompletion: true }));
    await b('01-07', '01-06', completeTask);
    expect(await outcome()).toEqual({
      open: ['01-12 08:00'],
      past: ['01-05 missed', '01-06 done'],
    });
  });
});

test.each(seeds(10))('the open one follows the last tick or skip (seed %i)', async (seed) => {
  const random = seededRandom(seed);
  const count = random.between(3, 12);
  const rule = { interval: 5, fromCompletion: true, ...times(count) };
  const { A, B, clock, merged } = await twoPhones({
    title: 'Ferns',
    ...repeating('daily', '2027-01-05', rule),
    dueTime: '08:00',
  });
  const dateOn = (day) => new Date(Date.UTC(2027, 0, day)).toISOString().slice(5, 10);
  const users = [A, B].map((phone) => ({ phone, due: 5, left: count, interval: 5, time: '08:00' }));
  let ruler = Object.assign(users[0], { interval: random.pick([3, 5]) });
  await A.on('01-05', changingRule({ interval: ruler.interval }));

  /** By the day it was due. */
  const settled = new Map();
  for (let step = random.between(1, 10), today = 4; step > 0; step--) {
    const user = random.pick(users);
    if (user.left-- <= 0) continue;
    today = Math.max(today + 1, user.due + random.between(-1, 2));
    clock.set(`2027-${dateOn(today)}T07:00`);
    const isTick = random.chance(0.7);
    await user.phone.on(dateOn(user.due), isTick ? completeTask : skipTask);
    if (isTick || !settled.get(user.due)?.isTick) settled.set(user.due, { today, isTick });
    user.due = today + user.interval;
    if (user.left > 0 && random.chance(0.2)) {
      ruler = Object.assign(user, { time: `${10 + step}:00` });
      await user.phone.on(dateOn(user.due), onwardAt(user.time));
    }
  }

  const next = Math.max(...[...settled.values()].map(({ today }) => today)) + ruler.interval;
  const open = await tasksIn(await merged(random.pick(['A', 'B'])), 'open');
  expect(open.map((task) => [dueOf(task), task.position.counts[0].nth])).toEqual(
    settled.size < count ? [[`${dateOn(next)} ${ruler.time}`, settled.size + 1]] : [],
  );
});
