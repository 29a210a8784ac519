import { putNotes } from '@/data/notes';
import { dotsOf } from '@/domain/calendar/days';
import { periodTitle, stepPeriod } from '@/domain/calendar/period';
import { documentFromText } from '@/domain/notes/document';
import { weekdayOf } from '@/domain/time/localDate';
import { addDue } from '@/testing/dueTasks';
import { fillWithLoad } from '@/testing/load';
import { createTestClock, createTestCore } from '@/testing/testCore';
import { loadCalendar } from './calendar';
import { deleteSeriesOf } from './tasks/binning';
import { completeTask, skipTask } from './tasks/completion';
import { editTask } from './tasks/editing';

const open = (core, view, date, weekStart = 1) =>
  loadCalendar(core, { view, date, weekStart }, null);
const rowsOn = async (core, date) =>
  (await open(core, 'day', date)).tasks.map((task) =>
    [task.dueTime, task.title, task.status].filter(Boolean).join(' '),
  );

describe.each([0, 1, 2, 3, 4, 5, 6])('the month grid with weeks from day %i', (weekStart) => {
  test.each([
    ['2026-12-31T23:59', '2026-12', 31],
    ['2027-01-01T00:00', '2027-01', 31],
    ['2027-02-28T23:59', '2027-02', 28],
    ['2027-03-28T02:00', '2027-03', 31],
    ['2027-10-31T23:59', '2027-10', 31],
    ['2027-11-01T00:00', '2027-11', 30],
    ['2028-02-29T00:00', '2028-02', 29],
  ])('at %s has whole weeks, and a daily task once a day', async (now, month, length) => {
    const core = createTestCore({ clock: createTestClock('2026-11-01T00:00') });
    await addDue(core, 'Tablets', '2026-11-01', { every: 'daily', dueTime: '01:30' });
    core.clock.set(now);
    const { weeks, marks } = await open(core, 'month', core.clock.now().date, weekStart);

    for (const week of weeks) {
      expect(week.map(weekdayOf)).toEqual([0, 1, 2, 3, 4, 5, 6].map((n) => (weekStart + n) % 7));
      expect(week.some((date) => date.startsWith(month))).toBe(true);
    }
    expect(new Set(weeks.flat().filter((date) => date.startsWith(month))).size).toBe(length);
    expect([...marks].map(([date, day]) => [date, day.taskCount])).toEqual(
      weeks.flat().map((date) => [date, 1]),
    );
  });
});

test('a day lists all-day tasks first, keeps done ones and leaves out the Bin', async () => {
  const core = createTestCore();
  await addDue(core, 'Dentist', '2027-01-12', { dueTime: '09:30' });
  await addDue(core, 'Bins', '2027-01-05', { dueTime: '07:00', every: 'weekly' });
  await completeTask(core, (await addDue(core, 'Card', '2027-01-12')).id);
  await deleteSeriesOf(core, (await addDue(core, 'Gone', '2027-01-05', { every: 'daily' })).id);
  await addDue(core, 'Some day', null);
  expect(await rowsOn(core, '2027-01-12')).toEqual([
    'Card done',
    '07:00 Bins open',
    '09:30 Dentist open',
  ]);
});

test('a series has a dot for a tick and where one was moved to, and none for a skip', async () => {
  const core = createTestCore();
  const { id } = await addDue(core, 'Bins', '2027-01-04', { every: 'weekly' });
  const idOn = async (date) => (await open(core, 'day', date)).tasks[0].id;
  await completeTask(core, id);
  await editTask(core, await idOn('2027-01-11'), { dueDate: '2027-01-13' });
  await skipTask(core, await idOn('2027-01-18'));
  expect(await rowsOn(core, '2027-01-18')).toEqual(['Bins skipped']);
  const { marks } = await open(core, 'month', '2027-01-04');
  expect([...marks].map(([date, day]) => `${date.slice(8)}: ${day.taskCount}`).sort()).toEqual([
    '04: 1',
    '13: 1',
    '25: 1',
  ]);
});

test("each cell counts what its day's panel lists", async () => {
  const core = createTestCore();
  await fillWithLoad(core, 2000);
  const { marks } = await open(core, 'month', '2027-01-04');
  expect(marks.size).toBeGreaterThan(30);
  for (const [date, { taskCount }] of marks) {
    expect(await rowsOn(core, date)).toHaveLength(taskCount);
  }
});

test('a full cell shows each colour before it repeats one', () => {
  const marks = { taskCount: 6, colors: { red: 5, blue: 1 }, holidays: [] };
  expect(dotsOf(marks, 3)).toEqual(['red', 'blue', 'red']);
  expect(dotsOf(marks, 9)).toHaveLength(6);
});

test('notes belong to the local day they were created on, also one of 25 hours', async () => {
  const core = createTestCore();
  const note = (id, createdAt, deletedAt = null) => ({
    id,
    title: id,
    contentJson: JSON.stringify(documentFromText(id)),
    text: id,
    typeface: 'inter',
    pinned: false,
    createdAt,
    updatedAt: '2027-12-01T00:00:00.000Z',
    editedAt: createdAt,
    styledAt: createdAt,
    deletedAt,
  });
  await putNotes(core.db, [
    note('eve', '2027-10-30T22:59:59.999Z'),
    note('first', '2027-10-30T23:00:00.000Z'),
    note('binned', '2027-10-31T12:00:00.000Z', '2027-11-02T00:00:00.000Z'),
    note('last', '2027-10-31T23:59:59.999Z'),
    note('next', '2027-11-01T00:00:00.000Z'),
  ]);
  const { notes } = await open(core, 'day', '2027-10-31');
  expect(notes.map(({ id }) => id)).toEqual(['first', 'last']);
});

test.each([
  ['month', '2027-01-31', 1, '2027-02-01', 'February 2027'],
  ['month', '2027-02-01', -1, '2027-01-04', 'January 2027'],
  ['month', '2027-01-04', -1, '2026-12-01', 'December 2026'],
  ['week', '2027-01-04', 1, '2027-01-11', '11 – 17 Jan'],
  ['week', '2027-01-04', -1, '2026-12-28', '28 Dec – 3 Jan'],
  ['week', '2026-12-28', -1, '2026-12-21', '21 – 27 Dec 2026'],
  ['day', '2027-01-01', -1, '2026-12-31', 'Thursday 31 December 2026'],
])('a %s from %s, stepped by %i, opens %s', (view, from, direction, to, title) => {
  expect(stepPeriod({ view, date: from, weekStart: 1 }, direction, '2027-01-04')).toBe(to);
  expect(periodTitle({ view, date: to, weekStart: 1 }, '2027-01-04')).toBe(title);
});
