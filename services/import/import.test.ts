import { selectNotes } from '@/data/notes';
import { loadTaskList } from '@/services/tasks/lists';
import { readContents } from '@/domain/import/readContents';
import { keepNote, zipOf } from '@/testing/importFiles';
import { pickedFile } from '@/testing/memoryFiles';
import { add } from '@/testing/sampleTasks';
import { createTestCore } from '@/testing/testCore';
import { loadSource } from './loadSource';
import { saveImport } from './saveImport';

const MB = 2 ** 20;

async function importFile(core, format, name, content, onProgress?) {
  const source = await loadSource(format, pickedFile(name, content, { pieceBytes: 999 }));
  await saveImport(core, await readContents(source, core.clock.now()), onProgress);
}

test('tasks go to the top in the order of the file, and only open ones with a time ring', async () => {
  const core = createTestCore();
  await add(core, { title: 'Own' });
  const csv =
    'title,due,done\nTimed,2027-01-05 08:00,\nAll day,2027-01-05,\nDone,2027-01-05 08:00,x';
  await importFile(core, 'csv', 'tasks.csv', csv);
  await core.reminders.sync();

  expect(await loadTaskList(core, { filter: 'all', sort: 'manual', limit: 10 })).toMatchObject([
    { title: 'Timed', reminders: [0], dueDate: '2027-01-05', dueTime: '08:00' },
    { title: 'All day', reminders: [] },
    { title: 'Done', reminders: [], status: 'done' },
    { title: 'Own' },
  ]);
  expect(await core.db.all('SELECT title, fireAt FROM alarms')).toEqual([
    { title: 'Timed', fireAt: Date.parse('2027-01-05T08:00:00Z') },
  ]);
});

test("a text file is one note under the file's name, and trashed Keep notes go to the Bin", async () => {
  const core = createTestCore();
  await importFile(core, 'markdown', 'Trip v1.2.MD', '# Lisbon');
  await importFile(
    core,
    'keep',
    'takeout.zip',
    await zipOf({ 'a.json': keepNote({ isTrashed: true }) }),
  );
  expect(await selectNotes(core.db, 'ORDER BY rowid')).toMatchObject([
    { title: 'Trip v1.2', createdAt: '2027-01-04T10:00:00.000Z', deletedAt: null },
    {
      title: 'Packing',
      createdAt: '2024-03-01T08:00:00.000Z',
      deletedAt: '2027-01-04T10:00:00.000Z',
    },
  ]);
});

test('a failure part of the way through imports nothing', async () => {
  const core = createTestCore();
  await add(core, { title: 'Own' });
  core.driver.raw.exec(`CREATE TRIGGER full BEFORE INSERT ON series WHEN new.title = 'Last'
    BEGIN SELECT RAISE(FAIL, 'disk is full'); END`);
  const fractions = [];
  const csv = `title\n${'Row\n'.repeat(999)}Last`;
  await expect(
    importFile(core, 'csv', 'a.csv', csv, (done) => fractions.push(done)),
  ).rejects.toThrow('disk is full');
  expect(fractions.at(-1)).toBe(0.8);
  expect(await loadTaskList(core, { filter: 'all', sort: 'manual', limit: 10 })).toMatchObject([
    { title: 'Own' },
  ]);
});

test.each([
  [
    'csv',
    'takeout.zip',
    1,
    '“takeout.zip” is a zip archive. Choose the format “Keep archive” for it.',
  ],
  ['keep', 'tasks.csv', 1, '“tasks.csv” is a CSV file. Choose the format “CSV” for it.'],
  ['csv', 'Tasks.XLSX', 1, '“Tasks.XLSX” is a spreadsheet. Save it as “CSV UTF-8” first.'],
  ['csv', 'a.csv', 20 * MB + 1, 'limit of 20 MB'],
  ['text', 'a.txt', 5 * MB + 1, 'limit of 5 MB for one note'],
  ['keep', 'a.zip', 200 * MB + 1, 'limit of 200 MB'],
])('%s refuses %s of %d bytes without reading it', async (format, name, sizeBytes, message) => {
  const file = pickedFile(name, '', { sizeBytes, read: jest.fn() });
  await expect(loadSource(format, file)).rejects.toThrow(message);
  expect(file.read).not.toHaveBeenCalled();
  expect(file.discarded).toBe(true);
});

test('a file of unknown size is refused once it passes the limit', async () => {
  const file = pickedFile('long', new Uint8Array(6 * MB), { sizeBytes: null });
  await expect(loadSource('text', file)).rejects.toThrow('limit of 5 MB');
});
