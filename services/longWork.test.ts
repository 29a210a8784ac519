import { readContents } from '@/domain/import/readContents';
import { backupOf, everythingIn, restore } from '@/testing/backups';
import { keepNote, zipOf } from '@/testing/importFiles';
import { pickedFile } from '@/testing/memoryFiles';
import { addTaskWithFiles } from '@/testing/records';
import { createTestCore } from '@/testing/testCore';
import { openBackup } from './backup/openBackup';
import { restoreBackup } from './backup/restoreBackup';
import { loadSource } from './import/loadSource';
import { saveImport } from './import/saveImport';
import { paced } from './progress';

// A phone so slow that every step uses up a turn.
let elapsed = 0;
beforeAll(() => jest.spyOn(performance, 'now').mockImplementation(() => (elapsed += 1000)));
afterAll(() => jest.restoreAllMocks());

const slowPhone = () => createTestCore({ nextTurn: jest.fn(async () => {}) });

async function importFile(core, format, content) {
  const progress = paced(core);
  const source = await loadSource(format, pickedFile('Long', content), progress);
  await saveImport(core, await readContents(source, core.clock.now(), progress));
}

const LINES = Array.from({ length: 20_000 }, (_, index) => `Café "${index}" \\ 🙂\ufeff.`);

test.each([
  ['text', () => LINES.join('\r\n')],
  ['markdown', () => LINES.join('\r\n\r\n')],
  ['keep', () => zipOf({ 'a.json': keepNote({ title: 'Long', textContent: LINES.join('\n') }) })],
])('a long %s note is imported and restored whole, a little at a time', async (format, make) => {
  const [old, next] = [slowPhone(), slowPhone()];
  await importFile(old, format, await make());
  await restore(next, await backupOf(old), 'replace');

  const content = LINES.map((text) => ({ type: 'paragraph', content: [{ type: 'text', text }] }));
  const folded = LINES.map((_, index) => `cafe "${index}" \\ 🙂\ufeff.`);
  for (const core of [old, next]) {
    const [note] = await core.db.all('SELECT contentJson, searchText FROM notes');
    // As booleans, since a difference would take minutes to print.
    expect(note.contentJson === JSON.stringify({ type: 'doc', content })).toBe(true);
    expect(note.searchText === ['long', ...folded].join('\n')).toBe(true);
    expect(core.nextTurn.mock.calls.length).toBeGreaterThan(50);
  }
});

test('the soonest of 5,000 imported reminders are armed, planned a little at a time', async () => {
  const core = slowPhone();
  const dueAt = (index) => Date.UTC(2027, 0, 5, 0, index);
  const row = (_, index) => `Task ${index},${new Date(dueAt(index)).toISOString()}`;
  await importFile(core, 'csv', ['title,due', ...Array.from({ length: 5000 }, row)].join('\n'));
  await core.reminders.sync();
  core.nextTurn.mockClear();
  await core.reminders.sync();

  const armed = core.scheduler.pending();
  expect(armed.map(({ title, fireAt }) => [title, fireAt])).toEqual(
    Array.from({ length: 200 }, (_, index) => [`Task ${index}`, dueAt(index)]),
  );
  expect(armed.filter(({ body }) => body.includes('Open the app'))).toEqual([armed[199]]);
  expect(core.nextTurn.mock.calls.length).toBeGreaterThan(20);
});

test.each(['replace', 'merge'])('%s, stopped at any step, changes nothing', async (mode) => {
  const old = slowPhone();
  await importFile(old, 'csv', `title\n${'Row\n'.repeat(250)}`);
  await addTaskWithFiles(old, { title: 'Boiler' }, { 'manual.pdf': 'theirs' });
  const text = await backupOf(old);
  const core = slowPhone();
  await addTaskWithFiles(core, { title: 'Rent' }, { 'lease.pdf': 'ours' });
  const before = await everythingIn(core);

  async function finishesWithin(steps) {
    function onProgress() {
      if (steps-- === 0) throw new Error('Stopped');
    }
    try {
      const { backup, close } = await openBackup(core, pickedFile('a.json', text), onProgress);
      await restoreBackup(core, backup, mode, onProgress).finally(close);
      return true;
    } catch (error) {
      expect(error.message).toBe('Stopped');
      return false;
    }
  }

  let steps = 0;
  while (!(await finishesWithin(steps++))) expect(await everythingIn(core)).toEqual(before);
  expect(steps).toBeGreaterThan(10);
  expect((await everythingIn(core)).tasks).toHaveLength(mode === 'merge' ? 252 : 251);
});
