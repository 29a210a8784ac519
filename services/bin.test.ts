import { readBin } from '@/data/bin';
import { everythingIn } from '@/testing/backups';
import { storeNote } from '@/testing/notes';
import { addTaskWithFiles, repeating } from '@/testing/records';
import { createTestCore } from '@/testing/testCore';
import { deleteForever, emptyBin, restoreFromBin } from './bin';
import { binNote } from './notes/binning';
import { deleteSeriesOf, deleteTask } from './tasks/binning';
import { completeTask } from './tasks/completion';

test('the Bin lists tasks and notes, latest deleted first, and restores either', async () => {
  const core = createTestCore();
  const task = await addTaskWithFiles(core, { title: 'Rent', dueDate: '2027-01-31' });
  const note = await storeNote(core, 'First line\nSecond');
  await deleteTask(core, task.id);
  core.clock.set('2027-01-05T09:00');
  await binNote(core, note.id);

  const { items } = await readBin(core.db, 10);
  expect(items).toEqual([
    { kind: 'note', id: note.id, title: 'First line', deletedAt: '2027-01-05T09:00:00.000Z' },
    { kind: 'task', id: task.seriesId, title: 'Rent', deletedAt: '2027-01-04T10:00:00.000Z' },
  ]);
  expect(await readBin(core.db, 1)).toEqual({ items: [items[0]], total: 2 });

  for (const item of items) await restoreFromBin(core, item);
  await core.reminders.sync();
  expect(await readBin(core.db, 10)).toEqual({ items: [], total: 0 });
  expect(core.scheduler.pending()).toMatchObject([
    { title: 'Rent', wallClock: '2027-01-31T09:00' },
  ]);
});

test('only what is in the Bin can be deleted forever', async () => {
  const core = createTestCore();
  const kept = await addTaskWithFiles(core, { title: 'Kept' }, { a: 'kept' });
  await storeNote(core, 'Kept');
  const before = await everythingIn(core);
  await deleteTask(core, (await addTaskWithFiles(core, { title: 'Gone' }, { a: 'gone' })).id);
  await binNote(core, (await storeNote(core, 'Gone')).id);

  await deleteForever(core, kept.seriesId);
  expect((await readBin(core.db, 10)).total).toBe(2);
  await emptyBin(core);
  expect(await everythingIn(core)).toEqual(before);
});

test("a series' file goes with the last of its tasks", async () => {
  const core = createTestCore();
  const fields = { title: 'Tablets', ...repeating('daily') };
  const first = await addTaskWithFiles(core, fields, { leaflet: 'dose' });
  await completeTask(core, first.id);
  await deleteSeriesOf(core, first.id);
  await deleteTask(core, first.id);

  await deleteForever(core, first.id);
  expect(core.files.contents.size).toBe(1);
  await deleteForever(core, first.seriesId);
  expect(core.files.contents.size).toBe(0);
});
