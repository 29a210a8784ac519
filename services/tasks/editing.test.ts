import { seriesWithIds } from '@/data/series';
import { add, repeating } from '@/testing/sampleTasks';
import { createTestCore } from '@/testing/testCore';
import { deleteTask, restoreTask } from './binning';
import { completeTask } from './completion';
import { editTask, loadTask } from './editing';
import { loadTaskList } from './lists';
import { reorderSeries } from './ordering';

let core;
beforeEach(() => {
  core = createTestCore();
});

const list = (filter, sort, limit = 100) => loadTaskList(core, { filter, sort, limit });
const seriesOf = async ({ seriesId }) => (await seriesWithIds(core.db, [seriesId]))[0];
const titles = async (...query) => (await list(...query)).map((task) => task.title).join(' ');

test.each([
  [{ title: '  ' }, 'Enter a title.'],
  [{ title: 'x'.repeat(201) }, '200 characters'],
  [{ title: 'x', dueDate: '2027-02-30' }, 'date does not exist'],
  [{ title: 'x', dueTime: '10:00' }, 'A time needs a date.'],
  [{ title: 'x', dueDate: '2027-02-01', reminders: [-5] }, 'whole number'],
  [{ title: 'x', dueDate: '2027-02-01', reminders: [5, 4, 3, 2, 1, 0] }, 'up to 5 reminders'],
  [{ title: 'x', dueDate: '2027-02-01', reminders: [5, 5] }, 'the same'],
  [{ title: 'x', ...repeating('daily', '2027-02-01', { interval: 100 }) }, '1 to 99'],
  [{ title: 'x', ...repeating('daily', '2027-02-01', { until: '2027-01-31' }) }, 'ends before'],
])('refuses %j', async (fields, message) => {
  await expect(add(core, fields)).rejects.toThrow(message);
  expect(await titles('all', 'due')).toBe('');
});

test('text stays text', async () => {
  const fields = { title: `'); DROP TABLE tasks; -- ${'😀'.repeat(170)}`, body: '? $1 "%_\\\n' };
  expect((await loadTask(core, (await add(core, fields)).id)).task).toMatchObject(fields);
});

test('the alarm follows an edit, the Bin and a completion', async () => {
  const armed = async () => {
    await core.reminders.sync();
    return core.scheduler.pending().map(({ wallClock, style }) => `${wallClock} ${style}`);
  };
  const { id, seriesId } = await add(core, { title: 'Call', dueDate: '2027-01-05' });
  expect(await armed()).toEqual(['2027-01-05T09:00 both']);
  await editTask(core, id, { dueTime: '15:00', reminders: [10], alertStyle: 'sound' });
  expect(await armed()).toEqual(['2027-01-05T14:50 sound']);
  await deleteTask(core, id);
  expect(await armed()).toEqual([]);
  await restoreTask(core, seriesId);
  expect(await armed()).toEqual(['2027-01-05T14:50 sound']);
  await completeTask(core, id);
  expect(await armed()).toEqual([]);
});

test('an edit is newer than the last even when the clock has gone back', async () => {
  const task = await add(core, { title: 'a' });
  core.clock.set('2026-01-01T00:00');
  await editTask(core, task.id, { title: 'b' });
  expect(await seriesOf(task)).toMatchObject({
    updatedAt: '2027-01-04T10:00:00.001Z',
    editedAt: '2027-01-04T10:00:00.001Z',
    scheduledAt: '2027-01-04T10:00:00.000Z',
  });
});

test('each filter and sort', async () => {
  const ids = {};
  for (const [title, color, dueDate, dueTime] of [
    ['a', 'pink', '2027-01-05', '09:00'],
    ['b', 'red', null, null],
    ['c', 'green', '2027-01-05', null],
    ['d', 'orange', '2027-01-01', null],
    ['e', 'red', '2027-01-02', null],
    ['f', 'red', '2027-01-03', null],
    ['g', 'red', null, null],
  ]) {
    core.clock.epochMs += 1000;
    ids[title] = (await add(core, { title, color, dueDate, dueTime })).id;
  }
  await completeTask(core, ids.e);
  await completeTask(core, ids.f);
  await deleteTask(core, ids.g);
  expect(await titles('open', 'due')).toBe('d c a b');
  expect(await titles('open', 'color')).toBe('b d c a');
  expect(await titles('open', 'created')).toBe('d c b a');
  expect(await titles('done', 'due')).toBe('f e');
  expect(await titles('all', 'due', 5)).toBe('d c a b f');
  expect(await titles('all', 'manual')).toBe('f e d c b a');
});

test('dragging takes the midpoint, renumbers when the gap runs out, and is no edit', async () => {
  const [c, b, a] = [
    await add(core, { title: 'c' }),
    await add(core, { title: 'b' }),
    await add(core, { title: 'a' }),
  ];
  const before = await seriesOf(c);
  await reorderSeries(core, c.seriesId, { aboveId: a.seriesId, belowId: b.seriesId });
  expect(await seriesOf(c)).toEqual({
    ...before,
    manualOrder: (a.manualOrder + b.manualOrder) / 2,
  });

  for (let move = 0; move < 80; move++) {
    const [first, second, third] = await list('open', 'manual');
    await reorderSeries(core, third.seriesId, {
      aboveId: first.seriesId,
      belowId: second.seriesId,
    });
    const after = await list('open', 'manual');
    expect(after.map((task) => task.seriesId)).toEqual([
      first.seriesId,
      third.seriesId,
      second.seriesId,
    ]);
    expect(after[1].manualOrder - after[0].manualOrder).toBeGreaterThanOrEqual(0.5e-6);
  }
});

test('dropping under the last loaded row stays above the rows not loaded yet', async () => {
  const [, b, a] = [
    await add(core, { title: 'c' }),
    await add(core, { title: 'b' }),
    await add(core, { title: 'a' }),
  ];
  await reorderSeries(core, a.seriesId, { aboveId: b.seriesId, belowId: null });
  expect(await titles('open', 'manual')).toBe('b a c');
});
