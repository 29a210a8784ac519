import { ATTACHMENT_MAX_BYTES } from '@/constants/limits';
import { safeFileName, sizeInWords } from '@/domain/attachments/files';
import { newDraft } from '@/domain/tasks/draft';
import { addTask, editTask, loadTask } from '@/services/tasks/editing';
import { pickedFile } from '@/testing/memoryFiles';
import { addTaskWithFiles } from '@/testing/records';
import { createTestCore } from '@/testing/testCore';
import { stageFile } from './attaching';
import { sweepStrayFiles } from './staging';

const TOO_BIG = 'film.mp4 is over the limit of 25 MB a file.';
const pieceBytes = 8_000_000;

test('files of one name are kept apart, under names that the app makes', async () => {
  const core = createTestCore();
  const name = '../../a/b\\c?.txt';
  const picks = [pickedFile(name, 'one'), pickedFile(name, '')];
  const staged = [await stageFile(core, picks[0], 0), await stageFile(core, picks[1], 1)];

  expect(staged.map(({ fileName, sizeBytes }) => [fileName, sizeBytes])).toEqual([
    [name, 3],
    [name, 0],
  ]);
  expect(staged.map(({ localPath }) => String(core.files.contents.get(localPath)))).toEqual([
    'one',
    '',
  ]);
  for (const { localPath } of staged) expect(localPath).toMatch(/^[\da-f-]{36}\.bin$/);
  expect(picks.map((picked) => picked.discarded)).toEqual([true, true]);
});

test('exactly 25 MB is taken, and measured when the picker gives no size', async () => {
  const content = Buffer.alloc(ATTACHMENT_MAX_BYTES);
  const picked = pickedFile('film.mp4', content, { sizeBytes: null, pieceBytes });
  expect((await stageFile(createTestCore(), picked, 9)).sizeBytes).toBe(ATTACHMENT_MAX_BYTES);
});

test.each([null, 0, 100])('a byte more is refused when the picker says %s', async (sizeBytes) => {
  const core = createTestCore();
  const content = Buffer.alloc(ATTACHMENT_MAX_BYTES + 1);
  const picked = pickedFile('film.mp4', content, { sizeBytes, pieceBytes });
  await expect(stageFile(core, picked, 0)).rejects.toThrow(TOO_BIG);
  expect([core.files.contents.size, picked.discarded]).toEqual([0, true]);
});

test.each([
  [4e9, 0, TOO_BIG],
  [1, 10, 'A task can have up to 10 files.'],
])('%d bytes after %d files are refused unread', async (sizeBytes, count, message) => {
  const picked = pickedFile('film.mp4', '', { sizeBytes, read: jest.fn() });
  await expect(stageFile(createTestCore(), picked, count)).rejects.toThrow(message);
  expect(picked.read).not.toHaveBeenCalled();
  expect(picked.discarded).toBe(true);
});

test('a file removed in an edit goes when the edit is saved', async () => {
  const core = createTestCore();
  const { id } = await addTaskWithFiles(core, { title: 'Boiler' }, { a: 'one', b: 'two' });
  await editTask(core, id, { attachments: (await loadTask(core, id)).draft.attachments.slice(1) });
  expect([...core.files.contents.values()].map(String)).toEqual(['two']);
});

test("the sweep removes an earlier run's strays, and spares an edit under way", async () => {
  const earlier = createTestCore();
  await addTaskWithFiles(earlier, { title: 'Saved' }, { a: 'saved' });
  await stageFile(earlier, pickedFile('b', 'abandoned'), 0);
  await earlier.reminders.sync();

  const core = createTestCore(earlier);
  const file = await stageFile(core, pickedFile('c', 'in the editor'), 0);
  await sweepStrayFiles(core);
  await addTask(core, newDraft({ title: 'New', attachments: [file] }));
  expect([...core.files.contents.values()].map(String)).toEqual(['saved', 'in the editor']);
});

test.each([
  ['Müller’s 請求書 100% #1.pdf', 'Müller’s 請求書 100% #1.pdf'],
  ['../../etc/passwd', '_.._etc_passwd'],
  ['a\0b\n:c.txt', 'a_b__c.txt'],
  ['..', 'File'],
  ['', 'File'],
  ['half \ud83d.txt', 'half _.txt'],
  [`${'🧾'.repeat(300)}.jpeg`, `${'🧾'.repeat(60)}.jpeg`],
])('%j is shared as %j', (name, safe) => expect(safeFileName(name)).toBe(safe));

test('sizes are rounded for reading', () => {
  expect([0, 1, 348_000, 1_048_000, 1_300_000].map(sizeInWords)).toEqual([
    '0 KB',
    '1 KB',
    '340 KB',
    '1 MB',
    '1.2 MB',
  ]);
});
