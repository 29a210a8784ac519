import { readDeviceState, readSettings, writeDeviceState } from '@/data/preferences';
import { addDays } from '@/domain/time/localDate';
import { changeSettings } from '@/services/settings';
import { loadStatistics } from '@/services/statistics';
import { completeTask } from '@/services/tasks/completion';
import { addRepeating, FORMS } from '@/testing/backup/forms';
import { binOf, quietCore, tasksIn } from '@/testing/backup/phones';
import { RandomUser } from '@/testing/backup/RandomUser';
import { seeds } from '@/testing/backup/seeds';
import { backupOf, createMemoryOutbox, everythingIn, restore } from '@/testing/backups';
import { addTaskWithFiles, repeating } from '@/testing/records';
import { add } from '@/testing/sampleTasks';
import { seededRandom } from '@/testing/seededRandom';
import { createTestCore } from '@/testing/testCore';
import { dueOf } from '@/testing/user';
import { createBackup } from './createBackup';

const screensOf = async (core) => [
  await tasksIn(core, 'all', 'manual'),
  await binOf(core),
  await loadStatistics(core, 1),
];

test.each(seeds(20))(
  'Replace all gives back exactly what was backed up (seed %i)',
  async (seed) => {
    const random = seededRandom(seed);
    const old = quietCore();
    const other = quietCore({ clock: old.clock });
    await new RandomUser(old, random).live(random.between(0, 80));
    await new RandomUser(other, random).live(5);
    await restore(other, await backupOf(old), 'replace', random.pick([7, 100, 100_000]));
    expect(await everythingIn(other)).toEqual(await everythingIn(old));
    expect(await screensOf(other)).toEqual(await screensOf(old));
  },
);

test.each([
  ['doses', '01-05 14:00', '01-05 20:00'],
  ['cycle', '01-06 08:00', '01-07 08:00'],
  ['dates', '01-25 08:00', '02-10 08:00'],
  ['weekdays', '02-05 08:00', '02-19 08:00'],
  ['workday', '02-25 08:00', '03-30 08:00'],
  ['yearly', '2028-05-14 08:00', '2029-05-13 08:00'],
  ['times', '01-12 08:00', undefined],
  ['days', '01-06 08:00', undefined],
  ['chain', '01-09 08:00', '01-14 08:00'],
])('a series of %s goes on from its first tick on a new phone', async (form, second, third) => {
  const [old, core] = [createTestCore(), createTestCore()];
  await completeTask(old, (await addRepeating(old, FORMS[form])).id);
  await restore(core, await backupOf(old), 'replace');
  expect(await everythingIn(core)).toEqual(await everythingIn(old));
  await Promise.all([old, core].map(({ reminders }) => reminders.sync()));
  expect(new Set(core.scheduler.pending())).toEqual(new Set(old.scheduler.pending()));

  const [task] = await tasksIn(core, 'open');
  expect(task.reminders).toHaveLength(5);
  const { next } = await completeTask(core, task.id);
  expect([dueOf(task), next && dueOf(next)]).toEqual([second, third]);
});

test('a year of a daily task holds its file once, on disk, in a backup and after one', async () => {
  const core = quietCore();
  const content = Buffer.alloc(500_000, 'leaflet');
  const task = await addTaskWithFiles(
    core,
    { title: 'Tablets', ...repeating('daily') },
    { content },
  );
  const early = await backupOf(core);
  for (let day = 0; day < 365; day++) {
    await completeTask(core, `${task.seriesId}_${addDays('2027-01-04', day)}T20:00`);
  }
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
  expect(await tasksIn(other, 'done')).toHaveLength(365);
});

test('a backup that was reformatted on its way gives the same result', async () => {
  const core = quietCore();
  await new RandomUser(core, seededRandom('reformatted')).live(60);
  const backwards = (_, value) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;
  const text = JSON.stringify(JSON.parse(await backupOf(core)), backwards, 2);
  const other = quietCore();
  await restore(other, `\uFEFF${text.replace(/\n/g, '\r\n')}\r\n`, 'replace', 1);
  expect(await everythingIn(other)).toEqual(await everythingIn(core));
});

test("Replace all arms the backup's reminders in place of the phone's", async () => {
  const [old, core] = [createTestCore(), createTestCore()];
  await addTaskWithFiles(old, { title: 'Rent', dueDate: '2027-01-31' });
  await addTaskWithFiles(core, { title: 'Other', dueDate: '2027-01-20' });
  await core.reminders.sync();
  const ask = jest.spyOn(core.reminders, 'askPermissionOnce');
  await restore(core, await backupOf(old), 'replace');
  await core.reminders.sync();
  expect(core.scheduler.pending()).toMatchObject([{ title: 'Rent', body: 'Due Sun 31 Jan' }]);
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

test('a new phone keeps reminding, and snoozes, as the old one did', async () => {
  const [old, core] = [createTestCore(), createTestCore()];
  await add(old, { title: 'Insulin', dueDate: '2027-01-05', keepRemindingMin: 15 });
  await changeSettings(old, { snoozeMinutes: 25, usesAlarmClock: false, dateOrder: 'monthFirst' });
  await restore(core, await backupOf(old), 'replace');
  await core.reminders.sync();
  expect(core.scheduler.pending().at(-1).fireAt).toBe(Date.UTC(2027, 0, 5, 10, 30));
  expect(await readSettings(core.db)).toMatchObject({
    snoozeMinutes: 25,
    usesAlarmClock: false,
    dateOrder: 'monthFirst',
  });
});
