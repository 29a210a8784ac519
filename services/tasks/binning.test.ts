import { readBin } from '@/data/bin';
import { emptyBin, restoreFromBin } from '@/services/bin';
import { respondToReminder } from '@/services/reminders/responses';
import { loadStatistics } from '@/services/statistics';
import { userWith } from '@/testing/user';
import { undoChange } from './acting';
import { deleteSeriesOf, deleteTask } from './binning';
import { completeTask, reopenTask } from './completion';

const TABLETS = 'tablets every day 08:00';

const binned = async (core) => (await readBin(core.db, 10)).items;
const restoreAll = async (core) => {
  for (const item of await binned(core)) await restoreFromBin(core, item);
};

test('deleting one open occurrence skips it', async () => {
  const { core, act, history, rings } = await userWith(TABLETS);
  await act(deleteTask, '01-06 08:00');
  expect([await history(), await binned(core)]).toEqual([['01-06 08:00 skipped'], []]);
  expect(await rings(2)).toEqual(['01-05 08:00', '01-07 08:00']);
});

test('deleting the one that a repeat stops at leaves those before it', async () => {
  const { act, setRule, rings } = await userWith(TABLETS);
  await setRule('01-07 08:00', null);
  await act(deleteTask, '01-07 08:00');
  expect(await rings(9)).toEqual(['01-05 08:00', '01-06 08:00']);
});

test('a done one goes to the Bin, and its slot never comes due again', async () => {
  const { core, at, act, list, history, rows } = await userWith(TABLETS);
  await act(completeTask, '01-05 08:00');
  await act(deleteTask, '01-05 08:00');
  expect([await list(), await history()]).toEqual([['01-06 08:00'], []]);
  await restoreAll(core);
  expect(await history()).toEqual(['01-05 08:00 done']);

  await act(deleteTask, '01-05 08:00');
  await emptyBin(core);
  at('01-06 09:00');
  expect([await history(), await rows()]).toMatchObject([[], [{ missedCount: 0 }]]);
});

test('the whole series leaves its done occurrences, also once it is deleted forever', async () => {
  const { core, act, edit, rows, rings } = await userWith(TABLETS, {}, { leaflet: 'dose' });
  await act(completeTask, '01-05 08:00');
  await edit('01-06 08:00', (draft) => ({ ...draft, body: 'private' }));
  await act(deleteSeriesOf, '01-05 08:00');
  await expect(act(reopenTask, '01-05 08:00')).rejects.toThrow('Restore that first');
  for (const step of [() => {}, emptyBin]) {
    await step(core);
    expect(await rows('all')).toMatchObject([{ title: 'tablets', status: 'done' }]);
    expect([await rings(1), (await loadStatistics(core, 1)).year]).toEqual([[], 1]);
    expect(core.files.contents.size).toBe(1);
  }
  expect(JSON.stringify(await core.db.all('SELECT * FROM series'))).not.toContain('private');

  await act(reopenTask, '01-05 08:00');
  expect(await rows()).toMatchObject([{ title: 'tablets', repeat: null }]);
  await act(deleteTask, '01-05 08:00');
  expect(await binned(core)).toMatchObject([{ title: 'tablets' }]);
  await emptyBin(core);
  expect([await core.db.all('SELECT * FROM series'), core.files.contents.size]).toEqual([[], 0]);
});

test('a single task that is done and deleted forever leaves nothing', async () => {
  const { core, act } = await userWith('call tomorrow', {}, { bill: 'paid' });
  await act(completeTask, '01-05');
  await act(deleteTask, '01-05');
  await emptyBin(core);
  expect([await core.db.all('SELECT * FROM series'), core.files.contents.size]).toEqual([[], 0]);
});

test('a series gives nothing for its time in the Bin but the one that it held', async () => {
  const rent = await userWith('rent every month on the 5th');
  await rent.act(deleteSeriesOf, '01-05');
  rent.at('04-10 12:00');
  await restoreAll(rent.core);
  expect(await rent.list()).toEqual(['01-05']);
  await rent.act(completeTask, '01-05');
  expect(await rent.list()).toEqual(['05-05']);

  const { core, at, act, list, history } = await userWith(TABLETS);
  at('01-06 12:00');
  await act(deleteSeriesOf, '01-06 08:00');
  at('01-20 12:00');
  await restoreAll(core);
  at('01-21 12:00');
  expect(await list()).toEqual(['01-21 08:00']);
  expect(await history()).toEqual(['01-06 08:00 missed', '01-05 08:00 missed']);
});

test('a series that is restored in another zone holds what it held', async () => {
  const { core, at, act, list } = await userWith('walk every day');
  at('01-06 01:00');
  await act(deleteSeriesOf, '01-06');
  core.clock.zone = 'America/New_York';
  at('01-20 12:00');
  await restoreAll(core);
  await act(completeTask, '01-06');
  expect(await list('all')).toEqual(['01-20', '01-06']);
});

test('what is left of a series that was deleted forever can repeat again', async () => {
  const { core, act, setRule, find } = await userWith(TABLETS);
  const { repeat } = await find('01-05 08:00');
  await act(completeTask, '01-05 08:00');
  await act(deleteSeriesOf, '01-05 08:00');
  await emptyBin(core);
  await act(reopenTask, '01-05 08:00');
  await setRule('01-05 08:00', repeat);
  expect(await find('01-06 08:00')).toMatchObject({ title: 'tablets' });
});

test.each([
  ['a single task', 'dentist tomorrow 08:00', deleteTask],
  ['one occurrence', TABLETS, deleteTask],
  ['a series', TABLETS, deleteSeriesOf],
])('Undo after deleting %s brings its snooze back', async (_, phrase, remove) => {
  const { core, at, act, rings } = await userWith(phrase);
  await rings(1);
  const [alarmId] = await core.scheduler.pendingIds();
  at('01-05 08:01');
  await respondToReminder(core, { alarmId, action: 'snooze', deliveredAt: 1 });
  const change = await act(remove, '01-05 08:00');
  expect(await rings(1)).not.toContain('01-05 08:11');
  await undoChange(core, change);
  expect(await rings(1)).toEqual(['01-05 08:11']);
});
