// Databases and backups as version 1 wrote them, from literal rows.
import { createHash } from 'node:crypto';
import { VERSION_1 } from '@/data/migrations/version1';
import { addDays, daysFrom } from '@/domain/time/localDate';
import { restore } from '@/testing/backups';
import type { sqliteDriver } from '@/testing/sqliteDriver';
import { createTestClock, createTestCore } from '@/testing/testCore';

/** The same name always gives the same UUID. */
export const idOf = (name: string) =>
  createHash('md5')
    .update(name)
    .digest('hex')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** "01-05T08:10" as an instant of 2027. */
export const at = (time: string) => `2027-${time}:00.000Z`;

export const rule = (freq: string, startDate: string, fields = {}) => ({
  freq,
  interval: 1,
  weekdays: freq === 'weekly' ? [new Date(startDate).getUTCDay()] : [],
  until: null,
  startDate,
  weekStart: 1,
  monthDay: Number(startDate.slice(8)),
  ...fields,
});

/**
 * The rows of one series, oldest first. As a tick did, each starts as a copy of the one before, apart
 * from its state. `files` names its attachments.
 */
export function series(name: string, ...changes) {
  let before = {
    title: name,
    body: '',
    dueDate: null,
    dueTime: null,
    reminderOffsetMin: changes[0].dueDate ? 0 : null,
    repeat: null,
    color: 'violet',
    alertStyle: 'default',
    manualOrder: 0,
    files: [],
    completedAt: at('01-01T00:00'),
  };
  return changes.map((fields, index) => {
    const { dueDate, dueTime } = { ...before, ...fields };
    const createdAt = fields.createdAt ?? before.completedAt;
    return (before = {
      ...before,
      id: idOf(`${name} ${index}`),
      seriesId: idOf(name),
      successorId: fields.completedAt && changes[index + 1] ? idOf(`${name} ${index + 1}`) : null,
      pristine: index > 0 && !fields.updatedAt,
      status: fields.completedAt ? 'done' : 'open',
      occurrenceDate: dueDate,
      occurrenceTime: dueTime,
      completedAt: null,
      completedOn: fields.completedAt?.slice(0, 10) ?? null,
      snoozedUntil: null,
      createdAt,
      updatedAt: fields.deletedAt ?? fields.completedAt ?? createdAt,
      deletedAt: null,
      ...fields,
    });
  });
}

/** A daily series that was ticked on each of the `days` before 4 January 2027, as it came due. */
export function dailyTicks(name: string, days: number, dueTime = '08:00') {
  const dates = daysFrom(addDays('2027-01-04', -days), days);
  const [first, ...rest] = dates.map((dueDate) => ({
    dueDate,
    completedAt: `${dueDate}T${dueTime}:00.000Z`,
  }));
  const start = { dueTime, repeat: rule('daily', first.dueDate), createdAt: first.completedAt };
  return series(name, { ...first, ...start }, ...rest, { dueDate: '2027-01-04' });
}

/** Each file holds its own name. */
const attachmentsOf = ({ id, files }) =>
  files.map((fileName) => ({
    id: idOf(`${id} ${fileName}`),
    taskId: id,
    fileName,
    mime: 'text/plain',
    sizeBytes: fileName.length,
    localPath: fileName,
  }));

function asStored(value) {
  if (typeof value === 'boolean') return Number(value);
  return value && typeof value === 'object' ? JSON.stringify(value) : value;
}

/** Makes an empty database one of version 1, with these rows for each table. */
export function writeVersion1({ raw }: ReturnType<typeof sqliteDriver>, tables) {
  raw.exec(`${VERSION_1}; PRAGMA user_version = 1; BEGIN`);
  const attachments = tables.tasks.flatMap(attachmentsOf);
  for (const [table, rows] of Object.entries<object[]>({ ...tables, attachments })) {
    const columns = (raw.pragma(`table_info(${table})`) as { name: string }[]).map(
      ({ name }) => name,
    );
    const insert = raw.prepare(`INSERT INTO ${table} VALUES (${columns.map(() => '?').join()})`);
    for (const row of rows) {
      const fields = { searchText: '', excerpt: '', ...row };
      insert.run(columns.map((column) => asStored(fields[column])));
    }
  }
  raw.exec('COMMIT');
}

export const version1Backup = (tasks, createdAt = at('01-10T12:00')) =>
  JSON.stringify({
    format: 'app-backup',
    version: 1,
    createdAt,
    settings: {
      theme: 'system',
      defaultAlert: 'both',
      weekStart: 1,
      holidaysEnabled: false,
      country: null,
      holidaysFetchedAt: null,
      taskSort: 'due',
    },
    tasks: tasks.map((task) => ({
      ...task,
      attachmentIds: attachmentsOf(task).map(({ id }) => id),
    })),
    notes: [],
    attachments: tasks.flatMap(attachmentsOf).map((record, index, all) => {
      const isFirst = all.findIndex(({ localPath }) => localPath === record.localPath) === index;
      return isFirst ? { ...record, base64: [btoa(record.fileName)] } : record;
    }),
  });

const sundayNoon = () => createTestClock('2027-01-10T12:00');

/** The app on a version 1 database, on Sunday 10 January 2027 at 12:00. */
export async function upgradedFrom(tasks, otherTables = {}) {
  const core = createTestCore({ clock: sundayNoon() });
  writeVersion1(core.driver, { tasks, ...otherTables });
  for (const name of tasks.flatMap(({ files }) => files))
    core.files.contents.set(name, Buffer.from(name));
  return core;
}

/** The same, from a version 1 backup. */
export async function restoredFrom(tasks) {
  const core = createTestCore({ clock: sundayNoon() });
  await restore(core, version1Backup(tasks), 'replace');
  return core;
}
