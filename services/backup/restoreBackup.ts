import { allAttachments } from '@/data/attachments';
import { deleteAllRecords, inPages, noteStamps } from '@/data/backup';
import { readSettings, writeSettings } from '@/data/preferences';
import { deleteTasks, selectTasks } from '@/data/tasks';
import type { Backup } from '@/domain/backup/format';
import { mergeTasks, newerThan, reuseFiles } from '@/domain/backup/merge';
import type { Sql } from '@/domain/ports/database';
import { stepThrough } from '@/domain/steps';
import type { Progress } from '@/domain/steps';
import { isActive } from '@/domain/tasks/task';
import type { Attachment, Task } from '@/domain/tasks/task';
import { releaseFiles } from '@/services/attachments/releaseFiles';
import { commit } from '@/services/core';
import type { Core } from '@/services/core';
import { paced } from '@/services/progress';
import type { OnProgress } from '@/services/progress';
import { putRecords } from '@/services/putRecords';
import type { Records } from '@/services/putRecords';

export type RestoreMode = 'replace' | 'merge';

async function makeWayForAll(tx: Sql, backup: Backup): Promise<Records> {
  const before = await readSettings(tx);
  const holidaysEnabled = before.holidaysEnabled && backup.settings.holidaysEnabled;
  // It dates the phone's own cache of holidays, which is in no backup.
  const holidaysFetchedAt = holidaysEnabled ? before.holidaysFetchedAt : null;
  await writeSettings(tx, { ...backup.settings, holidaysEnabled, holidaysFetchedAt });
  await deleteAllRecords(tx);
  return backup;
}

async function makeWayForNewer(
  tx: Sql,
  backup: Backup,
  reusable: Attachment[],
  progress: Progress,
): Promise<Records> {
  const ours: Task[] = [];
  await inPages(tx, 'tasks', selectTasks, (page) => {
    ours.push(...page);
    return progress();
  });
  const { taken, detached, droppedIds } = await stepThrough(
    mergeTasks(ours, backup.tasks),
    progress,
  );
  // Old versions go first, so that no series has two open tasks even for one statement.
  await deleteTasks(tx, [...droppedIds, ...taken.keys()]);
  const attachments = await stepThrough(reuseFiles(reusable, backup.attachments), progress);
  return {
    tasks: [...detached, ...taken.values()],
    notes: await stepThrough(newerThan(await noteStamps(tx), backup.notes), progress),
    attachments: attachments.filter(({ taskId }) => taken.has(taskId)),
  };
}

/** One transaction over a backup that `openBackup` has staged: all of it happens, or none. */
export async function restoreBackup(
  core: Core,
  backup: Backup,
  mode: RestoreMode,
  onProgress: OnProgress,
): Promise<void> {
  const progress = paced(core, onProgress);
  const present = new Set(await core.files.list());
  const previous = await commit(core, ['tasks', 'notes', 'settings', 'holidays'], async (tx) => {
    const ours = await allAttachments(tx);
    const reusable = ours.filter(({ localPath }) => present.has(localPath));
    const records = await (mode === 'replace'
      ? makeWayForAll(tx, backup)
      : makeWayForNewer(tx, backup, reusable, progress));
    await putRecords(tx, records, progress);
    return ours;
  });
  await releaseFiles(core, [...new Set(previous.map(({ localPath }) => localPath))]);
  // On a new phone, this is the first reminder that the app is given.
  if (backup.tasks.some((task) => isActive(task) && task.reminderOffsetMin !== null)) {
    void core.reminders.askPermissionOnce();
  }
}
