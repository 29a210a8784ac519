import { readFileSync } from 'node:fs';
import { deleteTask } from '@/services/tasks/binning';
import { completeTask } from '@/services/tasks/completion';
import { addRepeating, FORMS } from '@/testing/backup/forms';
import { backupOf, everythingIn, restore } from '@/testing/backups';
import { pickedFile } from '@/testing/memoryFiles';
import { storeNote } from '@/testing/notes';
import { addTaskWithFiles, repeating } from '@/testing/records';
import { createTestCore } from '@/testing/testCore';
import { openBackup } from './openBackup';

const MESSAGE = "This backup can't be read.";
const OTHER_ID = '00000000-0000-4000-8000-000000000000';
const VERSION_1 = readFileSync(require.resolve('@/testing/fixtures/version1.backup'), 'utf8');
let sound, everyForm, core, before;

beforeAll(async () => {
  const old = createTestCore();
  const tablets = { title: 'Tablets', ...repeating('weekly') };
  const { id } = await addTaskWithFiles(old, tablets, { a: 'abcd', b: '' });
  await completeTask(old, id);
  await deleteTask(old, id);
  await addTaskWithFiles(old, { title: 'Café' });
  await storeNote(old, 'Ideas');
  sound = await backupOf(old);
  const other = createTestCore();
  for (const pattern of Object.values(FORMS)) await addRepeating(other, pattern);
  everyForm = await backupOf(other);
  core = createTestCore();
  await addTaskWithFiles(core, { title: 'Mine' }, { mine: 'mine' });
  before = await everythingIn(core);
});

async function expectRefused(content) {
  await expect(restore(core, content, 'replace', 500)).rejects.toThrow(MESSAGE);
  expect(await everythingIn(core)).toEqual(before);
}

const phasesOf = (form) => `tasks.${Object.keys(FORMS).indexOf(form)}.phases`;

function withValue(path, value, text = sound) {
  const file = JSON.parse(text);
  const keys = path.split('.');
  keys.slice(0, -1).reduce((parent, key) => parent[key], file)[keys.at(-1)] =
    typeof value === 'function' ? value(file) : value;
  return JSON.stringify(file);
}

test.each([
  ['format', 'other-backup'],
  ['format', undefined],
  ['version', 1],
  ['version', 3],
  ['version', undefined],
  ['version', '2'],
  ['createdAt', 'yesterday'],
  ['settings.theme', 'sepia'],
  ['settings.country', '../x'],
  ['tasks', {}],
  ['tasks', (file) => ({ ...file.tasks })],
  ['notes', undefined],
  ['tasks.1', null],
  ['tasks.1.id', 'test'],
  ['tasks.1.id', (file) => file.tasks[0].id],
  ['tasks.1.title', ''],
  ['tasks.1.title', 'x'.repeat(201)],
  ['tasks.1.body', undefined],
  ['tasks.1.updatedAt', '2027-02-30T10:00:00.000Z'],
  ['tasks.1.editedAt', undefined],
  ['tasks.1.attachmentIds', [OTHER_ID]],
  ['tasks.1.attachmentIds', (file) => Array(2).fill(file.attachments[0].id)],
  ['tasks.1.phases.0.from', '2027-02-30'],
  ['tasks.1.phases.0.from', '2027-01-04T24:00'],
  ['tasks.1.phases.0.from', '2027-01-04 08:00'],
  ['tasks.1.phases.0.from', ''],
  ['tasks.1.phases.0', { from: '2027-01-04', through: '2027-01-05', repeat: null }],
  ['tasks.0.reminders', [-1]],
  ['tasks.0.reminders', [0, 0]],
  ['tasks.0.reminders', [0, 1, 2, 3, 4, 5]],
  ['tasks.0.phases.0.from', 'undated'],
  ['tasks.0.phases.0.through', '2027-01-03'],
  ['tasks.0.phases.1', { from: '2028-01-01', through: null, repeat: null }],
  ['tasks.0.phases.0.repeat.interval', 0],
  ['tasks.0.phases.0.repeat.weekdays', []],
  ['tasks.0.phases.0.repeat.weekdays', [1, 1]],
  ['tasks.0.phases.0.repeat.times', ['20:00', '08:00']],
  ['tasks.0.phases.0.repeat.times', Array.from({ length: 13 }, (_, hour) => `${hour + 10}:00`)],
  ['occurrences', undefined],
  ['occurrences', (file) => ({ ...file.occurrences })],
  ['occurrences.1', (file) => file.occurrences[0]],
  ['occurrences.0.seriesId', OTHER_ID],
  ['occurrences.0.slot', '2027-01-04_snooze'],
  ['occurrences.0.formerSlots', ['soon']],
  ['occurrences.0.status', 'missed'],
  ['occurrences.0.status', 'open'],
  ['occurrences.0', (file) => ({ ...file.occurrences[0], status: 'dropped', deletedAt: null })],
  ['occurrences.0.dueDate', null],
  ['occurrences.0.own.title', ''],
  ['occurrences.0.own.attachmentIds', [OTHER_ID]],
  ['notes.0.id', (file) => file.tasks[0].id],
  ['notes.0.styledAt', undefined],
  ['notes.0.contentJson', '{"type":'],
  ['notes.0.contentJson', '{"type":"doc","content":[null]}'],
  ['notes.0.contentJson', '{"type":"doc","content":"text"}'],
  ['notes.0.pinned', 1],
  ['attachments.0.base64', ['YWJj!A==']],
  ['attachments.0.base64', ['YWJjZA']],
  ['attachments.0.base64', ['YW==ZA==']],
  ['attachments.0.base64', ['YWJj']],
  ['attachments.0.base64', [1]],
  ['attachments.0.base64', 'YWJjZA=='],
  ['attachments.0.base64', undefined],
  ['attachments.2', (file) => ({ ...file.attachments[0], base64: undefined })],
  ['attachments.2', (file) => ({ ...file.attachments[0], base64: undefined, id: OTHER_ID })],
  ['attachments.1.localPath', (file) => file.attachments[0].localPath],
])('%s as %j is refused and changes nothing', (path, value) =>
  expectRefused(withValue(path, value)),
);

test.each([
  ['doses', 'repeat.times', ['08:00', '08:00']],
  ['doses', 'repeat.weekdays', [1]],
  ['doses', 'repeat.cycleOffset', 1],
  ['doses', 'repeat.course', { count: 3, unit: 'time' }],
  ['doses', 'tally', { start: '2027-01-05', slot: '2027-01-05', number: 1 }],
  ['doses', 'follows', '2027-01-01'],
  ['cycle', 'repeat.cycleOffset', 28],
  ['cycle', 'repeat.cycleOffset', -1],
  ['cycle', 'repeat.cycle.off', 0],
  ['cycle', 'repeat.interval', 2],
  ['dates', 'repeat.monthDays', []],
  ['dates', 'repeat.monthDays.0.nth', 25],
  ['dates', 'repeat.monthDays.0.nth', 26],
  ['dates', 'repeat.monthDays.1.nth', 32],
  ['dates', 'repeat.month', 5],
  ['dates', 'repeat.cycle', { on: 1, off: 1 }],
  ['workday', 'repeat.monthDays.0.nth', 0],
  ['workday', 'repeat.monthDays.0.nth', -21],
  ['yearly', 'repeat.monthDays.0.nth', 5],
  ['yearly', 'repeat.monthDays.0.of', 7],
  ['yearly', 'repeat.month', 13],
  ['yearly', 'repeat.month', null],
  ['times', 'tally', undefined],
  ['times', 'through', null],
  ['times', 'through', '9999-01-01'],
  ['times', 'tally.number', 1.5],
  ['times', 'tally.slot', '2028-01-01'],
  ['times', 'repeat.until', '2027-02-01'],
  ['times', 'repeat.course.count', 1000],
  ['days', 'tally.start', 'undated'],
  ['days', 'tally.number', -1e9],
  ['chain', 'through', null],
  ['chain', 'through', '2027-02-01'],
  ['chain', 'follows', 'undated'],
  ['chain', 'follows', '2027-01-05T08:00'],
  ['chain', 'repeat.times', ['08:00', '20:00']],
  ['chain', 'repeat.cycle', { on: 1, off: 1 }],
])('in a phase of %s, %s as %j is refused', (form, path, value) =>
  expectRefused(withValue(`${phasesOf(form)}.0.${path}`, value, everyForm)),
);

test('a series that counts from completion and has nothing open is refused', () => {
  const [ticked] = JSON.parse(sound).occurrences;
  const onHead = (file) => [
    { ...ticked, own: null, seriesId: file.tasks.at(-1).id, slot: '2027-01-05T08:00' },
  ];
  return expectRefused(withValue('occurrences', onHead, everyForm));
});

test('a phase after one that counts from completion is refused', () => {
  const phase = { from: '2028-01-01', through: null, repeat: null };
  return expectRefused(withValue(`${phasesOf('chain')}.1`, phase, everyForm));
});

test.each([
  ['version', 2],
  ['tasks.1.id', (file) => file.tasks[0].id],
  ['tasks.1.seriesId', `${OTHER_ID}_2027-01-04`],
  ['tasks.0.status', 'open'],
  ['tasks.0.dueDate', '2027-02-30'],
  ['tasks.0.reminderOffsetMin', -1],
  ['tasks.0.repeat.interval', 0],
  ['tasks.2.dueTime', '10:00'],
  ['attachments.0.taskId', OTHER_ID],
])('in a version 1 file, %s as %j is refused', (path, value) =>
  expectRefused(withValue(path, value, VERSION_1)),
);

test.each([[[1]], [{ any: 1 }]])('a version 1 file may have "occurrences" as %j', async (value) => {
  const other = createTestCore();
  await restore(other, withValue('occurrences', value, VERSION_1), 'replace');
  expect((await everythingIn(other)).tasks).toHaveLength(2);
});

test('a file cut off at any byte is refused', async () => {
  const bytes = Buffer.from(sound.trimEnd());
  for (let length = 0; length < bytes.length; length++) {
    await expectRefused(bytes.subarray(0, length));
  }
});

test('files of other kinds are refused', async () => {
  const others = ['[]', '12', 'null', '{}', 'title,date\n', sound + sound];
  for (const content of [...others, Buffer.from(sound, 'latin1')]) await expectRefused(content);
});

test('a newer version is refused without reading on', async () => {
  const picked = pickedFile('backup.json', withValue('version', 3), { pieceBytes: 100 });
  const onProgress = jest.fn();
  await expect(openBackup(core, picked, onProgress)).rejects.toThrow(MESSAGE);
  expect(onProgress).not.toHaveBeenCalled();
  expect(picked.discarded).toBe(true);
});

test('a name inside the file does not decide where anything is written', async () => {
  const other = createTestCore();
  await restore(other, withValue('attachments.0.localPath', '../SQLite/app.db'), 'replace');
  const madeByTheApp = expect.stringMatching(/^[\da-f-]{36}\.bin$/);
  expect(await other.files.list()).toEqual([madeByTheApp, madeByTheApp]);
});
