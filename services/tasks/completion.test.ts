import { onTimeRate } from '@/domain/statistics/statistics';
import { loadStatistics } from '@/services/statistics';
import { repeating } from '@/testing/sampleTasks';
import { dueOf, userWith } from '@/testing/user';
import { undoChange } from './acting';
import { completeTask, reopenTask, skipTask } from './completion';
import { editTask, loadTask } from './editing';

const TABLETS = 'tablets every day 08:00';
const retitled = (title) => (draft) => ({ ...draft, title });

test('today’s dose can be ticked early with yesterday’s forgotten, which is then missed', async () => {
  const { at, act, list, history } = await userWith(TABLETS);
  at('01-06 07:55');
  expect(await list()).toEqual(['01-05 08:00', '01-06 08:00']);
  await act(completeTask, '01-06 08:00');
  expect(await list()).toEqual(['01-05 08:00']);
  at('01-06 08:00');
  expect(await history()).toEqual(['01-06 08:00 done', '01-05 08:00 missed']);
  expect(await list()).toEqual(['01-07 08:00']);
});

test('skipping when three days behind makes tomorrow next, and can be undone', async () => {
  const { core, at, act, list } = await userWith(TABLETS);
  at('01-08 09:00');
  const change = await act(skipTask, (await list())[0]);
  expect([dueOf(change.next), await list()]).toEqual(['01-09 08:00', ['01-09 08:00']]);
  await undoChange(core, change);
  expect(await list()).toEqual(['01-08 08:00']);
});

test.each([
  ['a daily one with no time, at midnight', 'walk every day', '01-05 00:00', ['01-05']],
  [
    'a weekly one, only when the next is due',
    'bins every tue 07:00',
    '01-12 06:59',
    ['01-05 07:00', '01-12 07:00'],
  ],
  [
    'never a monthly one',
    'rent every month on the 5th',
    '03-06 12:00',
    ['01-05', '02-05', '03-05'],
  ],
  ['never a yearly one', 'tax 5 jan every year', '2028-02-01 12:00', ['01-05', '2028-01-05']],
  ['never the last', 'pills every day 08:00 until 7 jan', '06-01 12:00', ['01-07 08:00']],
])('what becomes missed: %s', async (_, phrase, now, listed) => {
  const { at, list } = await userWith(phrase);
  at(now);
  expect(await list()).toEqual(listed);
});

test('rent can be paid in any order, and the 31st comes back', async () => {
  const { at, act, list } = await userWith('rent 31 jan every month');
  at('04-01 12:00');
  await act(completeTask, '02-28');
  expect(await list()).toEqual(['01-31', '03-31']);
  await act(completeTask, '01-31');
  await act(completeTask, '03-31');
  expect(await list()).toEqual(['04-30']);
  await act(reopenTask, '01-31');
  expect(await list()).toEqual(['01-31']);
});

test('the last of a course can be skipped or ticked ahead, and the others are still due', async () => {
  const { at, act, list } = await userWith('pills every day 08:00 until 6 jan');
  await act(skipTask, '01-06 08:00');
  at('01-06 07:00');
  expect(await list()).toEqual(['01-05 08:00']);
  at('01-07 07:00');
  expect(await list()).toEqual([]);
  await act(reopenTask, '01-06 08:00');
  expect(await list()).toEqual(['01-06 08:00']);
});

test('a first date in the past gives that one, and none between it and today', async () => {
  const rent = await userWith('rent', repeating('monthly', '2026-06-05'));
  expect(await rent.list()).toEqual(['2026-06-05']);
  await rent.act(completeTask, '2026-06-05');
  expect(await rent.list()).toEqual(['01-05']);

  const walk = await userWith('walk', repeating('daily', '2026-06-05'));
  expect([await walk.list(), await walk.history()]).toEqual([['01-04'], ['2026-06-05 missed']]);
});

test('a double tap ticks once', async () => {
  const { core, find, history } = await userWith(TABLETS);
  const { id } = await find('01-05 08:00');
  const changes = await Promise.all([completeTask(core, id), completeTask(core, id)]);
  expect([changes[1], await history()]).toEqual([null, ['01-05 08:00 done']]);
});

test('quick successive actions are each undone, with the time of an earlier tick', async () => {
  const { core, at, act, move, day } = await userWith(TABLETS);
  const days = () => Promise.all(['01-05', '01-06', '01-07', '01-08', '01-09'].map(day));
  await act(completeTask, '01-05 08:00');
  at('01-07 12:00');
  const before = await days();
  const changes = [
    await act(reopenTask, '01-05 08:00'),
    await act(skipTask, '01-06 08:00'),
    await act(completeTask, '01-06 08:00'),
    await move('01-07 08:00', '01-09 12:00', 'once'),
    await act(completeTask, '01-09 12:00'),
  ];
  for (const change of changes.reverse()) await undoChange(core, change);
  expect(await days()).toEqual(before);
});

test('Undo after editing the done task keeps the edit', async () => {
  const { core, act, move, list } = await userWith('call today');
  const change = await act(completeTask, '01-04');
  await move('01-04', '01-09', 'once');
  await undoChange(core, change);
  expect(await list()).toEqual(['01-09']);
});

test('Statistics goes by each occurrence’s own due day, and counts the missed', async () => {
  const { core, at, act } = await userWith(TABLETS);
  for (const date of ['01-05', '01-06', '01-15']) {
    at(`${date} 09:00`);
    await act(completeTask, `${date} 08:00`);
  }
  for (const date of ['07', '08', '09', '10', '11']) await act(completeTask, `01-${date} 08:00`);
  const statistics = await loadStatistics(core, 1);
  expect([onTimeRate(statistics), statistics.missed]).toEqual(['38%', 3]);
});

test('after a tick by a clock that was days fast, the days between are due and ring', async () => {
  const { at, act, list, rings } = await userWith('tablets every day 18:00');
  await rings(1);
  at('01-07 19:00');
  await act(completeTask, '01-07 18:00');
  await rings(1);
  at('01-04 10:05');
  expect(await list()).toEqual(['01-04 18:00']);
  expect(await rings(4)).toEqual(['01-04 18:00', '01-05 18:00', '01-06 18:00', '01-08 18:00']);
});

describe('the content of a done occurrence', () => {
  test('stays as it was, with its files, and an edit changes it alone', async () => {
    const { core, act, edit, find } = await userWith(
      TABLETS,
      { title: '10mg' },
      { leaflet: 'old' },
    );
    await act(completeTask, '01-05 08:00');
    await act(completeTask, '01-06 08:00');
    await edit('01-07 08:00', (draft) => ({ ...draft, title: '20mg', attachments: [] }));
    await edit('01-06 08:00', retitled('10mg, half'));

    const shown = await Promise.all(['01-05 08:00', '01-06 08:00', '01-08 08:00'].map(find));
    expect(shown.map((task) => [task.title, task.attachmentIds.length])).toEqual([
      ['10mg', 1],
      ['10mg, half', 1],
      ['20mg', 0],
    ]);
    expect([...core.files.contents.values()].map(String)).toEqual(['old']);
  });

  test('gives way to the series’ when a dose still to take is unticked, unless it was edited', async () => {
    const { act, edit, find } = await userWith(TABLETS, { title: '10mg' });
    const dues = ['01-05 08:00', '01-06 08:00'];
    for (const due of dues) await act(completeTask, due);
    await edit('01-06 08:00', retitled('at the clinic'));
    await edit('01-07 08:00', retitled('20mg'));
    for (const due of dues) await act(reopenTask, due);
    expect(await Promise.all(dues.map(find))).toMatchObject([
      { title: '20mg' },
      { title: 'at the clinic' },
    ]);
  });

  test('keeps a file that the series has dropped, under the series’ text, when it is unticked', async () => {
    const { act, edit, find } = await userWith(TABLETS, { title: '10mg' }, { leaflet: 'old' });
    await act(completeTask, '01-05 08:00');
    await edit('01-06 08:00', (draft) => ({ ...draft, title: '20mg', attachments: [] }));
    await act(reopenTask, '01-05 08:00');
    expect(await find('01-05 08:00')).toMatchObject({
      title: '20mg',
      attachmentIds: [expect.any(String)],
    });
  });

  test('is its own once a single task that is done becomes a series', async () => {
    const { act, edit, setRule, find } = await userWith('10mg today');
    await act(completeTask, '01-04');
    await setRule('01-04', repeating('daily', '2027-01-04').repeat);
    await edit('01-05', retitled('20mg'));
    expect(await find('01-04')).toMatchObject({ title: '10mg', status: 'done' });
  });

  test('is not what an editor changes that was opened before the tick', async () => {
    const { core, act, find } = await userWith(TABLETS, { title: '10mg' });
    const { task } = await loadTask(core, (await find('01-05 08:00')).id);
    await act(completeTask, '01-05 08:00');
    await editTask(core, task.id, { title: '20mg' }, task.hasOwnContent);
    expect([await find('01-05 08:00'), await find('01-06 08:00')]).toMatchObject([
      { title: '10mg', status: 'done' },
      { title: '20mg', status: 'open' },
    ]);
  });
});
