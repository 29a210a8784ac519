import { readFileSync } from 'node:fs';
import { onDates } from '@/domain/repeats/monthDays';
import { completeTask } from '@/services/tasks/completion';
import { tasksIn } from '@/testing/backup/phones';
import { everythingIn, restore } from '@/testing/backups';
import { sqliteDriver } from '@/testing/sqliteDriver';
import { createTestCore } from '@/testing/testCore';

const fixture = (name) => readFileSync(require.resolve(`@/testing/fixtures/${name}`));
const STAMP = '2027-01-04T10:00:00.000Z';

const RENT = {
  title: 'Rent',
  body: 'Flat 2, Café Row',
  color: 'orange',
  dueTime: '20:00',
  reminders: [1440],
  repeat: { freq: 'monthly', interval: 1, startDate: '2027-01-31', monthDays: onDates(31) },
};
const LEASE = { fileName: 'lease.txt', sizeBytes: 20 };

async function fromDatabase() {
  return createTestCore({ driver: sqliteDriver(fixture('version1.db')) });
}

async function fromBackup() {
  const core = createTestCore();
  await restore(core, fixture('version1.backup'), 'replace');
  return core;
}

test.each([
  ['database', fromDatabase, null],
  ['backup', fromBackup, btoa('Due on the last day.')],
])('a version 1 %s opens with its values, and its series goes on', async (_, open, content) => {
  const core = await open();
  const stored = await everythingIn(core);
  expect(stored).toMatchObject({
    settings: { theme: 'dark', weekStart: 0, defaultAlert: 'vibration', taskSort: 'manual' },
    tasks: [{ alertStyle: 'sound' }, { title: 'Old errand', deletedAt: STAMP }],
    notes: [
      { title: 'Ideas', typeface: 'lora', pinned: true, createdAt: STAMP, deletedAt: null },
      { title: 'Draft', deletedAt: STAMP },
    ],
    attachments: Array(2).fill({ ...LEASE, content, sharedWith: stored.attachments[0].id }),
  });
  expect(stored.notes[0].contentJson).toContain('Paint the gate');
  const tasks = await tasksIn(core, 'all');
  const [paid, owed] = stored.attachments.map(({ id }) => ({ ...RENT, attachmentIds: [id] }));
  expect(tasks).toMatchObject([
    { ...owed, dueDate: '2027-02-28', status: 'open' },
    { ...paid, dueDate: '2027-01-31', status: 'done', completedOn: '2027-01-04' },
  ]);

  await core.reminders.cameToFront();
  expect(core.scheduler.pending()[0].fireAt).toBe(Date.parse('2027-02-27T20:00Z'));
  expect((await completeTask(core, tasks[0].id)).next.dueDate).toBe('2027-03-31');
});
