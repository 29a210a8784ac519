import { backupOf, createMemoryOutbox, everythingIn, restore } from '@/testing/backups';
import { createMemoryFiles, pickedFile } from '@/testing/memoryFiles';
import { storeNote } from '@/testing/notes';
import { addTaskWithFiles, repeating } from '@/testing/records';
import { sqliteDriver } from '@/testing/sqliteDriver';
import { createTestCore } from '@/testing/testCore';
import { stageFile } from './attachments/attaching';
import { releaseFiles } from './attachments/releaseFiles';
import { sweepStrayFiles } from './attachments/staging';
import { createBackup } from './backup/createBackup';
import { deleteForever, emptyBin } from './bin';
import { deleteTask } from './tasks/binning';
import { completeTask } from './tasks/completion';
import { editTask } from './tasks/editing';

/** A full disk fails one operation. After a kill, no later one happens either. */
function createFault(kind, failAt) {
  let count = 0;
  const fault = {
    hasStruck: false,
    /** The same object, with each of its methods, and theirs in turn, liable to fail. */
    over: (target) =>
      new Proxy(target, {
        get: (_, key) =>
          typeof target[key] !== 'function'
            ? target[key]
            : async (...args) => {
                if (count++ === failAt || (kind === 'kill' && fault.hasStruck)) {
                  fault.hasStruck = true;
                  throw new Error(kind);
                }
                const result = await target[key](...args);
                return result?.write ? fault.over(result) : result;
              },
      }),
  };
  return fault;
}

let start, backup, ids;

beforeAll(async () => {
  start = createTestCore();
  const fields = { title: 'Tablets', ...repeating('daily') };
  const tablets = await addTaskWithFiles(start, fields, { leaflet: 'dose' });
  const binned = await addTaskWithFiles(start, { title: 'Old' }, { a: 'one', b: 'two' });
  await deleteTask(start, binned.id);
  ids = { tablets: tablets.id, binned: binned.seriesId };

  const other = createTestCore();
  await restore(other, await backupOf(start), 'replace');
  await completeTask(other, tablets.id);
  await addTaskWithFiles(other, { title: 'New' }, { big: Buffer.alloc(200_000, 'x'), c: 'three' });
  await storeNote(other, 'Ideas');
  backup = await backupOf(other);
  await storeNote(start, 'Only here');
  await start.reminders.sync();
});

function copyOfStart() {
  const files = createMemoryFiles();
  start.files.contents.forEach((bytes, name) => files.contents.set(name, bytes));
  return { driver: sqliteDriver(start.driver.raw.serialize()), files };
}

/** With no reminder sync, whose own queries would make the order of operations vary. */
function coreOver(parts) {
  const core = createTestCore(parts);
  return { ...core, reminders: { sync: async () => {}, askPermissionOnce: async () => {} } };
}

async function afterRestart({ driver, files }) {
  if (driver.raw.inTransaction) driver.raw.exec('ROLLBACK');
  const core = createTestCore({ driver, files });
  await sweepStrayFiles(core);
  // New attachment records get new ids on each run.
  const ofRecord = (key, value) =>
    ['id', 'attachmentIds', 'sharedWith'].includes(key) ? undefined : value;
  return JSON.parse(JSON.stringify(await everythingIn(core), ofRecord));
}

const ACTIONS = {
  async 'attaching in place of another file'(core) {
    const file = await stageFile(core, pickedFile('new', 'in pieces', { pieceBytes: 4 }), 0);
    await editTask(core, ids.tablets, { attachments: [file] }).finally(() =>
      releaseFiles(core, [file.localPath]),
    );
  },
  'deleting forever': (core) => deleteForever(core, ids.binned),
  'emptying the Bin': emptyBin,
  'Replace all': (core) => restore(core, backup, 'replace'),
  Merge: (core) => restore(core, backup, 'merge'),
};

describe.each(['full disk', 'kill'])('a %s at each operation in turn', (kind) => {
  test.each(Object.keys(ACTIONS))('%s leaves all of the old or all of the new', async (name) => {
    const old = await afterRestart(copyOfStart());
    const undisturbed = copyOfStart();
    await ACTIONS[name](coreOver(undisturbed));
    const changed = await afterRestart(undisturbed);
    expect(changed).not.toEqual(old);
    expect(changed.strayFiles).toBe(0);
    expect(changed.attachments.map((file) => file.content)).not.toContain(null);

    let failAt = 0;
    for (let hasStruck = true; hasStruck; failAt++) {
      const parts = copyOfStart();
      const fault = createFault(kind, failAt);
      const driver = { ...parts.driver };
      const core = coreOver({ driver, files: fault.over(parts.files) });
      await core.db.all('SELECT 1');
      const { run, all, script } = fault.over(parts.driver);
      Object.assign(driver, { run, all, script });

      const succeeded = await ACTIONS[name](core).then(
        () => true,
        () => false,
      );
      expect([failAt, await afterRestart(parts)]).toEqual([failAt, succeeded ? changed : old]);
      ({ hasStruck } = fault);
    }
    expect(failAt).toBeGreaterThan(7);
  });
});

test('a backup that fails at any step leaves no file', async () => {
  for (let failAt = 0; ; failAt++) {
    const fault = createFault('full disk', failAt);
    const { driver, files } = copyOfStart();
    const outbox = createMemoryOutbox();
    const core = coreOver({ driver, files: fault.over(files) });
    const error = await createBackup(core, fault.over(outbox), () => {}).catch((cause) => cause);
    if (!fault.hasStruck) return expect(failAt).toBeGreaterThan(15);
    expect([error.message, outbox.text]).toEqual(['full disk', null]);
  }
});
