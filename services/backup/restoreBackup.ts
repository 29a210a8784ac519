import { allAttachments, putAttachments } from '@/data/attachments';
import { deleteAllRecords, inPages, noteStamps } from '@/data/backup';
import { putNotes } from '@/data/notes';
import { readSettings, writeSettings } from '@/data/preferences';
import { deleteTasks, putTasks, selectTasks } from '@/data/tasks';
import type { Backup } from '@/domain/backup/format';
import { mergeTasks, newerThan, reuseFiles } from '@/domain/backup/merge';
import type { Sql } from '@/domain/ports/database';
import { isActive } from '@/domain/tasks/task';
import type { Attachment, Task } from '@/domain/tasks/task';
import { releaseFiles } from '@/services/attachments/releaseFiles';
import { commit } from '@/services/core';
import type { Core } from '@/services/core';
import { countTowards } from './progress';
import type { OnProgress } from './progress';

export type RestoreMode = 'replace' | 'merge';

type Records = Pick<Backup, 'tasks' | 'notes' | 'attachments'>;

/** Few enough to prepare between two frames of the progress bar. */
const BATCH_SIZE = 100;

async function makeWayForAll(tx: Sql, backup: Backup): Promise<Records> {
  const before = await readSettings(tx);
  const holidaysEnabled = before.holidaysEnabled && backup.settings.holidaysEnabled;
  // It dates the phone's own cache of holidays, which is in no backup.
  const holidaysFetchedAt = holidaysEnabled ? before.holidaysFetchedAt : null;
  await writeSettings(tx, { ...backup.settings, holidaysEnabled, holidaysFetchedAt });
  await deleteAllRecords(tx);
  return backup;
}

async function makeWayForNewer(tx: Sql, backup: Backup, reusable: Attachment[]): Promise<Records> {
  const ours: Task[] = [];
  await inPages(tx, 'tasks', selectTasks, (page) => void ours.push(...page));
  const { taken, detached, droppedIds } = mergeTasks(ours, backup.tasks);
  const takenIds = new Set(taken.map(({ id }) => id));
  // Old versions go first, so that no series has two open tasks even for one statement.
  await deleteTasks(tx, [...droppedIds, ...takenIds]);
  await putTasks(tx, detached);
  return {
    tasks: taken,
    notes: newerThan(await noteStamps(tx), backup.notes),
    attachments: reuseFiles(reusable, backup.attachments).filter(({ taskId }) =>
      takenIds.has(taskId),
    ),
  };
}

async function putRecords(tx: Sql, records: Records, onProgress: OnProgress): Promise<void> {
  const { tasks, notes, attachments } = records;
  const advance = countTowards(tasks.length + notes.length + attachments.length, onProgress);
  async function putAll<Item>(
    items: Item[],
    put: (sql: Sql, batch: Item[]) => Promise<void>,
  ): Promise<void> {
    for (let start = 0; start < items.length; start += BATCH_SIZE) {
      const batch = items.slice(start, start + BATCH_SIZE);
      await put(tx, batch);
      advance(batch.length);
    }
  }
  await putAll(tasks, putTasks);
  await putAll(notes, putNotes);
  await putAll(attachments, putAttachments);
}

/** One transaction over a backup that `openBackup` has staged: all of it happens, or none. */
export async function restoreBackup(
  core: Core,
  backup: Backup,
  mode: RestoreMode,
  onProgress: OnProgress,
): Promise<void> {
  const present = new Set(await core.files.list());
  const previous = await commit(core, ['tasks', 'notes', 'settings', 'holidays'], async (tx) => {
    const ours = await allAttachments(tx);
    const reusable = ours.filter(({ localPath }) => present.has(localPath));
    const records = await (mode === 'replace'
      ? makeWayForAll(tx, backup)
      : makeWayForNewer(tx, backup, reusable));
    await putRecords(tx, records, onProgress);
    return ours;
  });
  await releaseFiles(core, [...new Set(previous.map(({ localPath }) => localPath))]);
  // On a new phone, this is the first reminder that the app is given.
  if (backup.tasks.some((task) => isActive(task) && task.reminderOffsetMin !== null)) {
    void core.reminders.askPermissionOnce();
  }
}
