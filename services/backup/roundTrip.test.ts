import { attachmentsOf } from '@/data/attachments';
import { readDeviceState, readSettings, writeDeviceState } from '@/data/preferences';
import { selectNotes } from '@/data/notes';
import { selectTasks } from '@/data/tasks';
import { TYPEFACES } from '@/domain/notes/note';
import { FREQUENCIES } from '@/domain/repeats/rule';
import { isActive, TASK_COLORS } from '@/domain/tasks/task';
import { stageFile } from '@/services/attachments/attaching';
import { deleteForever } from '@/services/bin';
import { binNote } from '@/services/notes/binning';
import { changeSettings } from '@/services/settings';
import { binTask, restoreTask } from '@/services/tasks/binning';
import { completeTask, reopenTask, skipOccurrence } from '@/services/tasks/completion';
import { editTask } from '@/services/tasks/editing';
import { backupOf, createMemoryOutbox, everythingIn, restore } from '@/testing/backups';
import { pickedFile } from '@/testing/memoryFiles';
import { storeNote } from '@/testing/notes';
import { addTaskWithFiles, repeating } from '@/testing/records';
import { seededRandom } from '@/testing/seededRandom';
import { createTestCore } from '@/testing/testCore';
import { createBackup } from './createBackup';

const WORDS = [
  'rent',
  'é請求書',
  '🧾',
  '"\\',
  '\n\t',
  '\uFEFFmarked for order',
  '\u2028',
  "'); --",
  '"]}',
];

/** Does `steps` things that a user might, through the real services. */
async function actAtRandom(core, random, steps) {
  const text = () => `x${random.pick(WORDS)}${random.pick(WORDS)}x`;
  const bytes = () =>
    Uint8Array.from({ length: random.between(0, 9) }, () => random.between(0, 255));
  for (let step = 0; step < steps; step++) {
    core.clock.epochMs += random.between(0, 20) * 3_600_000;
    const tasks = await selectTasks(core.db, 'ORDER BY rowid');
    const task = random.pick(random.chance(0.6) ? tasks.filter(isActive) : tasks);
    const note = random.pick(await selectNotes(core.db, 'ORDER BY rowid'));
    const schedule = repeating(random.pick(FREQUENCIES), core.clock.now().date);
    const add = () =>
      addTaskWithFiles(
        core,
        { title: text(), color: random.pick(TASK_COLORS), ...(random.chance(0.8) && schedule) },
        random.chance(0.5) ? { [text()]: bytes(), b: bytes() } : {},
      );
    const tick = () => completeTask(core, task.id);
    const reopen = () => reopenTask(core, task.id);
    const actions = [
      add,
      tick,
      tick,
      tick,
      tick,
      reopen,
      reopen,
      () => editTask(core, task.id, { body: text() }),
      () => isActive(task) && task.repeat && skipOccurrence(core, task.id),
      () => binTask(core, task.id),
      () => restoreTask(core, task.id),
      () => binTask(core, task.id).then(() => deleteForever(core, task.id)),
      async () => {
        const kept = (await attachmentsOf(core.db, task.id)).slice(1);
        const added = await stageFile(core, pickedFile(text(), bytes()), kept.length);
        await editTask(core, task.id, { attachments: [...kept, added] });
      },
      () =>
        storeNote(core, text(), { title: text(), typeface: random.pick(TYPEFACES), pinned: true }),
      () => note && binNote(core, note.id),
      () => changeSettings(core, { weekStart: random.between(0, 6), theme: 'dark' }),
    ];
    await (task ? random.pick(actions) : add)();
  }
}

/** Arming hundreds of alarms after each step would only make these slow. */
function quietCore() {
  const core = createTestCore();
  return { ...core, reminders: { ...core.reminders, sync: async () => {} } };
}

const seeds = (count) => Array.from({ length: count }, (_, seed) => seed);

test('backup and Replace all give back exactly what was there', async () => {
  for (const seed of seeds(30)) {
    const random = seededRandom(seed);
    const [old, other] = [quietCore(), quietCore()];
    await actAtRandom(old, random, random.between(0, 40));
    await actAtRandom(other, random, 10);
    await restore(other, await backupOf(old), 'replace', random.pick([1, 7, 100, 100_000]));
    expect({ seed, ...(await everythingIn(other)) }).toEqual({
      seed,
      ...(await everythingIn(old)),
    });
  }
});

test('merging twice equals merging once, and keeps every newer edit', async () => {
  for (const seed of seeds(80)) {
    const random = seededRandom(seed);
    const [phone, tablet] = [quietCore(), quietCore()];
    await actAtRandom(phone, random, 6);
    await restore(tablet, await backupOf(phone), 'replace');
    tablet.clock.epochMs = phone.clock.epochMs + 60_000;
    await actAtRandom(phone, random, random.between(0, 12));
    await actAtRandom(tablet, random, random.between(0, 12));
    const [ours, theirs] = [await everythingIn(phone), await everythingIn(tablet)];
    const backup = await backupOf(tablet);

    await restore(phone, backup, 'merge');
    const once = await everythingIn(phone);
    await restore(phone, backup, 'merge');
    expect({ seed, ...(await everythingIn(phone)) }).toEqual({ seed, ...once });

    expect([once.settings, once.strayFiles]).toEqual([ours.settings, 0]);
    const versions = [ours, theirs]
      .flatMap((side) => side.tasks.map((task) => ({ side, task })))
      .sort((a, b) => b.task.updatedAt.localeCompare(a.task.updatedAt));
    const contentOf = (side, id) => {
      const { title, body, status, dueDate, deletedAt } = side.tasks.find((t) => t.id === id) ?? {};
      const files = side.attachments.filter(({ taskId }) => taskId === id);
      return [seed, title, body, status, dueDate, deletedAt, files.map((file) => file.content)];
    };
    for (const id of new Set(versions.map(({ task }) => task.id))) {
      const { side, task } = versions.find((version) => version.task.id === id);
      if (task.pristine && isActive(task)) continue;
      // An untouched occurrence that both sides ticked is kept once, under either id.
      const isTwin = (other) =>
        other.seriesId === task.seriesId && other.occurrenceDate === task.occurrenceDate;
      const matches = once.tasks.filter(
        (other) => other.id === id || (task.pristine && isTwin(other)),
      );
      expect(matches.map((kept) => contentOf(once, kept.id).slice(1))).toContainEqual(
        contentOf(side, id).slice(1),
      );
    }
    await restore(tablet, await backupOf(phone), 'replace');
    expect((await everythingIn(tablet)).tasks).toEqual(once.tasks);
  }
});

test('a year of a daily task holds its file once, on disk, in a backup and after one', async () => {
  const core = quietCore();
  const content = Buffer.alloc(500_000, 'leaflet');
  let task = await addTaskWithFiles(core, { title: 'Tablets', ...repeating('daily') }, { content });
  const early = await backupOf(core);
  for (let day = 0; day < 365; day++) task = (await completeTask(core, task.id)).successor;
  const backup = await backupOf(core);
  expect(core.files.contents.size).toBe(1);
  expect(
    JSON.parse(backup)
      .attachments.flatMap((record) => record.base64 ?? [])
      .join(''),
  ).toBe(content.toString('base64'));

  const other = quietCore();
  await restore(other, early, 'replace');
  await restore(other, backup, 'merge');
  expect([...other.files.contents.values()].map((file) => content.equals(file))).toEqual([true]);
  expect(await selectTasks(other.db, '')).toHaveLength(366);
});

test('a backup that was reformatted on its way gives the same result', async () => {
  const core = quietCore();
  await actAtRandom(core, seededRandom('reformatted'), 30);
  const backwards = (_, value) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;
  const text = JSON.stringify(JSON.parse(await backupOf(core)), backwards, 2);
  const other = quietCore();
  await restore(other, `\uFEFF${text.replace(/\n/g, '\r\n')}\r\n`, 'replace');
  expect(await everythingIn(other)).toEqual(await everythingIn(core));
});

test("Replace all arms the backup's reminders in place of the phone's", async () => {
  const [old, core] = [createTestCore(), createTestCore()];
  const task = await addTaskWithFiles(old, { title: 'Rent', dueDate: '2027-01-31' });
  await addTaskWithFiles(core, { title: 'Other', dueDate: '2027-01-20' });
  await core.reminders.sync();
  const ask = jest.spyOn(core.reminders, 'askPermissionOnce');
  await restore(core, await backupOf(old), 'replace');
  await core.reminders.sync();
  expect([...(await core.scheduler.pendingIds())]).toEqual([`${task.seriesId}_2027-01-31`]);
  expect(ask).toHaveBeenCalled();
});

test.each(['replace', 'merge'])('%s leaves holidays off and the PIN marker alone', async (mode) => {
  const [old, core] = [createTestCore(), createTestCore()];
  await changeSettings(old, { holidaysEnabled: true, country: 'DE' });
  await writeDeviceState(old.db, { installMarker: 'old marker' });
  await writeDeviceState(core.db, { installMarker: 'this phone' });
  const backup = await backupOf(old);
  await restore(core, backup, mode);

  expect(backup).not.toContain('old marker');
  expect((await readDeviceState(core.db)).installMarker).toBe('this phone');
  expect(await readSettings(core.db)).toMatchObject({
    holidaysEnabled: false,
    country: mode === 'replace' ? 'DE' : null,
  });
});

test('a file that the phone has lost or cut short does not stop the rest being kept', async () => {
  const core = createTestCore();
  await addTaskWithFiles(core, { title: 'Boiler' }, { lost: 'a', short: 'abcd' });
  const [lost, short] = core.files.contents.keys();
  core.files.contents.delete(lost);
  core.files.contents.set(short, Buffer.from('ab'));
  const outbox = createMemoryOutbox();
  expect((await createBackup(core, outbox, () => {})).missing).toEqual(['lost']);

  await restore(core, outbox.text, 'replace');
  expect((await everythingIn(core)).attachments).toMatchObject([
    { fileName: 'short', sizeBytes: 2, content: btoa('ab') },
  ]);
});
