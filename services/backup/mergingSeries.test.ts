import { onDates } from '@/domain/repeats/monthDays';
import { emptyBin } from '@/services/bin';
import { deleteSeriesOf, deleteTask } from '@/services/tasks/binning';
import { completeTask, reopenTask, skipTask } from '@/services/tasks/completion';
import { editing, movingTo, onwardAt, onwardFrom, snooze } from '@/testing/backup/actions';
import { binOf, edit, inWords, repeatingBy, tasksIn, tasksOn } from '@/testing/backup/phones';
import { twoPhones } from '@/testing/backup/twoPhones';
import { repeating } from '@/testing/sampleTasks';

const TABLETS = { title: 'Tablets', ...repeating('daily', '2027-01-05'), dueTime: '08:00' };
const RENT = { title: 'Rent', ...repeating('monthly', '2027-02-01') };
const CLEAN = { title: 'Clean', ...repeating('weekly', '2027-01-05') };

const newRule = (fields) => (core, id) => edit(core, id, repeatingBy(core, fields));
const forever = (remove) => (core, id) => remove(core, id).then(() => emptyBin(core));
const stopRepeating = editing({ repeat: null });

const listOf = async (core) => inWords(await tasksIn(core, 'all'));

describe.each(['A', 'B'])('merged into %s', (into) => {
  test('a month ticked on both phones is done once, and one series goes on', async () => {
    const { A, B, merged } = await twoPhones(RENT);
    await A.on('02-01', completeTask);
    await A.on('03-01', completeTask);
    await B.on('02-01', completeTask);
    await B.on('04-01', editing({ color: 'red' }));
    expect(await listOf(await merged(into))).toEqual([
      '04-01 Rent open',
      '03-01 Rent done',
      '02-01 Rent done',
    ]);
  });

  test('two days ticked in the same instant on two phones are both done', async () => {
    const { A, B, merged, seriesId } = await twoPhones(TABLETS);
    await completeTask(A.core, `${seriesId}_2027-01-05T08:00`);
    await completeTask(B.core, `${seriesId}_2027-01-06T08:00`);
    expect(await tasksIn(await merged(into), 'done')).toHaveLength(2);
  });

  test.each([
    ['an edit', editing({ body: 'With food' })],
    ['a snooze', snooze],
    ['a skip', skipTask],
    ['a move', movingTo('2027-01-09')],
    ['the end of the repeat', stopRepeating],
    ['deleting the series', deleteSeriesOf],
    ['deleting the series forever', forever(deleteSeriesOf)],
  ])('%s does not undo an earlier tick', async (_, action) => {
    const { A, B, merged } = await twoPhones(TABLETS);
    await A.on('01-05', completeTask);
    await B.on('01-05', action);
    expect(await tasksIn(await merged(into), 'done')).toMatchObject([
      { slot: '2027-01-05T08:00', completedAt: '2027-01-04T10:01:00.000Z', snoozedUntil: null },
    ]);
  });

  test('a later untick undoes a tick, and an earlier one does not', async () => {
    const { A, B, merged } = await twoPhones(RENT);
    await A.on('02-01', completeTask);
    await B.on('02-01', completeTask, reopenTask);
    await B.on('03-01', completeTask, reopenTask);
    await A.on('03-01', completeTask);
    expect(await listOf(await merged(into))).toEqual(['02-01 Rent open', '03-01 Rent done']);
  });

  test('an untick holds after its phone has dropped the occurrence', async () => {
    const { A, B, merged } = await twoPhones(RENT);
    await A.on('03-01', completeTask);
    await B.on('03-01', completeTask, reopenTask);
    await B.on('02-01', stopRepeating);
    expect(await listOf(await merged(into))).toEqual(['02-01 Rent open']);
  });

  test.each([
    ['a tick', completeTask, '10mg done'],
    ['a snooze', snooze, '20mg open'],
    ['a skip', skipTask, '20mg skipped'],
    ['a new colour', editing({ color: 'red' }), '20mg open'],
  ])('%s on the other phone does not put an old title back', async (_, action, first) => {
    const { A, B, merged } = await twoPhones({ ...TABLETS, title: '10mg' });
    await A.on('01-05', editing({ title: '20mg' }));
    await B.on('01-05', action);
    const core = await merged(into);
    expect(inWords(await tasksOn(core, '2027-01-05'))).toEqual([`01-05 08:00 ${first}`]);
    expect(inWords(await tasksOn(core, '2027-01-06'))).toEqual(['01-06 08:00 20mg open']);
  });

  test('the tablet taken at 08:00 is not due again at the new 09:00', async () => {
    const { A, B, clock, merged } = await twoPhones(TABLETS);
    await B.on('01-05', onwardAt('09:00'));
    clock.set('2027-01-05T08:05');
    await A.on('01-05', completeTask);
    const core = await merged(into);
    expect(await listOf(core)).toEqual(['01-06 09:00 Tablets open', '01-05 08:00 Tablets done']);
    await core.reminders.sync();
    expect(core.scheduler.pending()[0].wallClock).toBe('2027-01-06T09:00');
  });

  test('a day ticked at the old time on one phone and the new on the other is done once', async () => {
    const { A, B, clock, merged } = await twoPhones(TABLETS);
    await B.on('01-05', onwardAt('09:00'));
    clock.set('2027-01-08T12:00');
    for (const day of ['01-05', '01-06', '01-07']) await A.on(day, completeTask);
    for (const day of ['01-07', '01-08']) await B.on(day, completeTask);
    const tasks = await tasksIn(await merged(into), 'all');
    expect(tasks[0].missedCount).toBe(0);
    expect(inWords(tasks)).toEqual([
      '01-09 09:00 Tablets open',
      '01-08 09:00 Tablets done',
      '01-07 09:00 Tablets done',
      '01-06 08:00 Tablets done',
      '01-05 08:00 Tablets done',
    ]);
  });

  test('a day is done once when the phones went over to the new time a day apart', async () => {
    const { A, B, merged } = await twoPhones(TABLETS);
    await A.on('01-05', onwardAt('09:00'), completeTask);
    await B.on('01-05', completeTask);
    await B.on('01-06', onwardAt('09:00'));
    expect(await listOf(await merged(into))).toEqual([
      '01-06 09:00 Tablets open',
      '01-05 08:00 Tablets done',
    ]);
  });

  test('of two doses a day, the one whose time changed keeps its tick', async () => {
    const repeat = { ...TABLETS.repeat, times: ['08:00', '20:00'] };
    const { A, B, merged } = await twoPhones({ ...TABLETS, repeat });
    await A.on('01-07', completeTask);
    await B.on('01-05', onwardAt('21:00'));
    expect(inWords(await tasksOn(await merged(into), '2027-01-07'))).toEqual([
      '01-07 20:00 Tablets open',
      '01-07 21:00 Tablets done',
    ]);
  });

  test('rent paid early stays paid, and a skip and a move hold, when its day changes', async () => {
    const { A, B, merged } = await twoPhones(RENT);
    await A.on('02-01', completeTask);
    await A.on('03-01', completeTask);
    await A.on('04-01', skipTask);
    await A.on('05-01', movingTo('2027-07-04'));
    await B.on('02-01', newRule({ freq: 'monthly', monthDays: onDates(28) }));
    expect(await listOf(await merged(into))).toEqual([
      '06-28 Rent open',
      '07-04 Rent open',
      '03-28 Rent done',
      '02-28 Rent done',
    ]);
  });

  test.each([
    ['the Sunday after', '2027-01-17', '12-26'],
    ['the Sunday before', '2027-01-10', '12-19'],
  ])('months after Tuesday became %s, its tick goes the same way', async (_, from, done) => {
    const { A, B, merged } = await twoPhones(CLEAN);
    await B.on('01-12', onwardFrom(from));
    await A.on('12-21', completeTask);
    expect(inWords(await tasksIn(await merged(into), 'done'))).toEqual([`${done} Clean done`]);
  });

  test("Tuesday's tablet is not Wednesday's because the other phone starts a day later", async () => {
    const { A, B, merged } = await twoPhones(TABLETS);
    await A.on('01-05', completeTask);
    await B.on('01-05', onwardFrom('2027-01-06'));
    expect(await listOf(await merged(into))).toEqual([
      '01-06 08:00 Tablets open',
      '01-05 08:00 Tablets done',
    ]);
  });

  test('a month that one phone no longer has does not shift the ticks after it', async () => {
    const { A, B, merged } = await twoPhones(RENT);
    await A.on('02-01', newRule({ freq: 'monthly', monthDays: onDates(23) }));
    await A.on('03-23', completeTask);
    await B.on('02-01', completeTask);
    await B.on('04-01', completeTask, forever(deleteSeriesOf));
    expect(inWords(await tasksIn(await merged(into), 'done'))).toEqual([
      '04-23 Rent done',
      '03-23 Rent done',
      '02-23 Rent done',
    ]);
  });

  test('a task done on one phone and made to repeat on the other is done the first time', async () => {
    const { A, B, merged } = await twoPhones({ title: 'Clean', dueDate: '2027-01-05' });
    await A.on('01-05', completeTask);
    await B.on('01-05', newRule({ freq: 'weekly', weekdays: [4] }));
    expect(await listOf(await merged(into))).toEqual(['01-14 Clean open', '01-07 Clean done']);
  });

  test('a task done on one phone and then deleted on the other is in the Bin once', async () => {
    const { A, B, merged } = await twoPhones({ title: 'Post', dueDate: '2027-01-05' });
    await A.on('01-05', completeTask);
    await B.on('01-05', deleteTask);
    const core = await merged(into);
    expect([await listOf(core), await binOf(core)]).toMatchObject([[], [{ title: 'Post' }]]);
  });

  test('a tick that was deleted forever does not come due again for a later snooze', async () => {
    const { A, B, merged } = await twoPhones(RENT);
    await A.on('02-01', completeTask, forever(deleteTask));
    await B.on('02-01', snooze);
    expect(await listOf(await merged(into))).toEqual(['03-01 Rent open']);
  });

  test('a series deleted on both phones does not come back', async () => {
    const { A, B, merged } = await twoPhones(RENT);
    await A.on('02-01', deleteSeriesOf);
    await B.on('02-01', completeTask, forever(deleteSeriesOf));
    expect(await listOf(await merged(into))).toEqual(['02-01 Rent done']);
  });
});
