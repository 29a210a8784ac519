import { onTimeRate } from '@/domain/statistics/statistics';
import { addDue } from '@/testing/dueTasks';
import { createTestCore } from '@/testing/testCore';
import { loadStatistics } from './statistics';
import { deleteTask } from './tasks/binning';
import { completeTask, reopenTask } from './tasks/completion';

let core;
beforeEach(() => (core = createTestCore()));

async function completeAt(wallClock, dueDate = null) {
  core.clock.set(wallClock);
  const { id } = await addDue(core, 'Task', dueDate);
  await completeTask(core, id);
  return id;
}

function statisticsAt(wallClock, weekStart = 1) {
  core.clock.set(wallClock);
  return loadStatistics(core, weekStart);
}

test('with nothing done, all is zero and the rate is a dash', async () => {
  await addDue(core, 'Open', '2027-01-01');
  const statistics = await statisticsAt('2027-01-04T10:00');
  expect(statistics).toMatchObject({ week: 0, month: 0, year: 0, streak: 0 });
  expect(statistics.lastDays.map((day) => day.count)).toEqual(Array(30).fill(0));
  expect(onTimeRate(statistics)).toBe('–');
});

// One completion a day. 31 December 2026 is a Thursday, and the clocks change on Sundays.
describe.each([
  [0, [5, 6], 1],
  [1, [4, 5], 7],
  [2, [3, 4], 6],
  [3, [2, 3], 5],
  [4, [1, 2], 4],
  [5, [7, 1], 3],
  [6, [6, 7], 2],
])('with weeks from day %i', (weekStart, atNewYear, onSunday) => {
  test('midnight at New Year starts a month and a year, and keeps the streak', async () => {
    for (let day = 22; day <= 31; day++) await completeAt(`2026-12-${day}T23:59`);
    expect(await statisticsAt('2026-12-31T23:59', weekStart)).toMatchObject({
      week: atNewYear[0],
      month: 10,
      year: 10,
      streak: 10,
    });
    expect(await statisticsAt('2027-01-01T00:00', weekStart)).toMatchObject({
      year: 0,
      streak: 10,
    });
    await completeAt('2027-01-01T00:00');
    expect(await statisticsAt('2027-01-01T00:00', weekStart)).toMatchObject({
      week: atNewYear[1],
      month: 1,
      year: 1,
      streak: 11,
    });
  });

  test.each([
    ['2027-03', 28, '2027-03-29'],
    ['2027-10', 31, '2027-11-01'],
  ])('the clock change in %s loses and doubles no day', async (month, sunday, monday) => {
    for (let day = sunday - 9; day <= sunday; day++) await completeAt(`${month}-${day}T00:00`);
    const before = await statisticsAt(`${month}-${sunday}T23:59`, weekStart);
    expect(before).toMatchObject({ week: onSunday, month: 10, streak: 10 });
    await completeAt(`${monday}T00:00`);
    const after = await statisticsAt(`${monday}T00:00`, weekStart);
    expect(after).toMatchObject({ week: (onSunday % 7) + 1, year: 11, streak: 11 });
    expect(after.lastDays.map((day) => day.count).join('')).toBe('0'.repeat(19) + '1'.repeat(11));
    expect(after.lastDays.at(-1).date).toBe(monday);
  });
});

test('a whole day with no completion ends the streak', async () => {
  for (const day of ['01', '03', '04', '04']) await completeAt(`2027-01-${day}T12:00`);
  expect((await statisticsAt('2027-01-05T23:59')).streak).toBe(2);
  expect((await statisticsAt('2027-01-06T00:00')).streak).toBe(0);
});

test('travel does not move a completion to another day', async () => {
  await completeAt('2027-01-03T23:30', '2027-01-03');
  core.clock.zone = 'Asia/Tokyo';
  const { lastDays, onTime } = await statisticsAt('2027-01-04T18:00');
  expect(lastDays.slice(-2).map((day) => day.count)).toEqual([1, 0]);
  expect(onTime).toBe(1);
});

test('on time means by the end of the due day, among tasks that have one', async () => {
  await completeAt('2027-01-02T10:00', '2027-01-03');
  await completeAt('2027-01-03T23:59', '2027-01-03');
  await completeAt('2027-01-04T00:00', '2027-01-03');
  await completeAt('2027-01-04T09:00');
  expect(onTimeRate(await statisticsAt('2027-01-04T10:00'))).toBe('67%');
});

test('reopened and binned tasks do not count', async () => {
  await reopenTask(core, await completeAt('2027-01-04T08:00'));
  await deleteTask(core, await completeAt('2027-01-04T09:00'));
  expect(await statisticsAt('2027-01-04T10:00')).toMatchObject({ year: 0, streak: 0 });
});

test.each([
  [0, '0%'],
  [1, '1%'],
  [999, '99%'],
  [1000, '100%'],
])('%i of 1000 on time is %s', (onTime, rate) => {
  expect(onTimeRate({ onTime, withDueDate: 1000 })).toBe(rate);
});
