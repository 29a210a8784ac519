import { PLACES } from '@/domain/orbit/rings';
import { TASK_SORTS } from '@/domain/tasks/task';
import { loadOrbit, loadPlace } from '@/services/orbit';
import { FIRST_PAGE, search } from '@/services/search/search';
import { fillWithLoad } from '@/testing/load';
import { add } from '@/testing/sampleTasks';
import { createTestCore } from '@/testing/testCore';
import { dueOf, userWith } from '@/testing/user';
import { completeTask, skipTask } from './completion';
import { loadHistory, loadTaskList } from './lists';
import { reorderSeries } from './ordering';

const idsOf = (tasks) => tasks.map(({ id }) => id);

describe('with many tasks, some of them months behind', () => {
  const core = createTestCore();
  const list = (filter, sort, limit) => loadTaskList(core, { filter, sort, limit });
  beforeAll(async () => {
    await fillWithLoad(core, 2000);
    core.clock.set('2027-04-06T07:00');
  });

  test.each(TASK_SORTS)('each page by %s is the start of the whole list', async (sort) => {
    for (const filter of ['open', 'done', 'all']) {
      const whole = await list(filter, sort, 5000);
      for (const limit of [1, 7, 40, 230]) {
        expect(await list(filter, sort, limit)).toEqual(whole.slice(0, limit));
      }
    }
  });

  test('every sort and the Orbit have the same occurrences', async () => {
    const places = await Promise.all(PLACES.map((place) => loadPlace(core, place, 5000)));
    const { crowds } = await loadOrbit(core);
    expect(PLACES.map((place) => crowds[place].total)).toEqual(places.map(({ length }) => length));
    expect(places.flat().length).toBeGreaterThan(200);
    for (const sort of TASK_SORTS) {
      expect(idsOf(await list('open', sort, 5000)).sort()).toEqual(idsOf(places.flat()).sort());
    }
  });
});

test('in Manual, the rows of a series stay and move together', async () => {
  const { core, seriesId, at, rows } = await userWith('rent every month on the 5th');
  const other = await add(core, { title: 'call', dueDate: '2027-01-20' });
  at('02-06 12:00');
  expect((await rows('open', 'manual')).map(dueOf)).toEqual(['01-20', '01-05', '02-05']);
  await reorderSeries(core, seriesId, { aboveId: null, belowId: other.seriesId });
  expect((await rows('open', 'manual')).map(dueOf)).toEqual(['01-05', '02-05', '01-20']);
});

test('ten years of a daily series are counted, and read a page at a time', async () => {
  const { core, seriesId, at, act, move, rows } = await userWith('tablets every day 08:00');
  at('2037-01-05 07:00');
  await act(completeTask, '01-06 08:00');
  await act(skipTask, '2037-01-02 08:00');
  await act(completeTask, '2037-02-01 08:00');
  await move('01-07 08:00', '01-07 12:00', 'once');

  // 3,653 days, less yesterday's, which is still open, and the three above.
  expect((await rows()).map((task) => [dueOf(task), task.missedCount])).toEqual([
    ['01-07 12:00', 3649],
    ['2037-01-04 08:00', 0],
    ['2037-01-05 08:00', 0],
  ]);
  const { tasks, counts } = await loadHistory(core, seriesId, 4);
  expect(counts).toEqual({ done: 2, skipped: 1, missed: 3649 });
  expect(tasks.map((task) => `${task.dueDate} ${task.completedAt ?? task.status}`)).toEqual([
    '2037-02-01 2037-01-05T07:00:00.000Z',
    '2037-01-03 missed',
    '2037-01-02 skipped',
    '2037-01-01 missed',
  ]);
  expect((await loadHistory(core, seriesId, 5000)).tasks).toHaveLength(3652);
});

test('Search gives a series as the list does, and each done occurrence by its own text', async () => {
  const { core, at, act, edit } = await userWith('tablets 10mg every day 08:00');
  await act(completeTask, '01-05 08:00');
  at('01-09 07:55');
  await edit('01-09 08:00', (draft) => ({ ...draft, title: 'tablets 20mg' }));
  const found = async (text) =>
    (await search(core, { text, limits: FIRST_PAGE })).tasks.hits.map(({ item }) => dueOf(item));
  expect([await found('tablets'), await found('10mg'), await found('20mg')]).toEqual([
    ['01-08 08:00', '01-09 08:00', '01-05 08:00'],
    ['01-05 08:00'],
    ['01-08 08:00', '01-09 08:00'],
  ]);
});
