import { allAttachments } from '@/data/attachments';
import { deleteAllRecords } from '@/data/backup';
import { readSettings, writeSettings } from '@/data/preferences';
import { hasReminders } from '@/data/remindedSeries';
import type { MergeSummary } from '@/domain/backup/backupWords';
import type { Backup } from '@/domain/backup/format';
import type { Sql } from '@/domain/ports/database';
import type { Progress } from '@/domain/steps';
import { releaseFiles } from '@/services/attachments/releaseFiles';
import { commit } from '@/services/core';
import type { Core } from '@/services/core';
import { paced } from '@/services/progress';
import type { OnProgress } from '@/services/progress';
import { putRecords } from '@/services/putRecords';
import { mergeBackup } from './mergeBackup';

export type RestoreMode = 'replace' | 'merge';

async function replaceAll(tx: Sql, backup: Backup, progress: Progress): Promise<null> {
  const before = await readSettings(tx);
  const holidaysEnabled = before.holidaysEnabled && backup.settings.holidaysEnabled;
  // It dates the phone's own cache of holidays, which is in no backup.
  const holidaysFetchedAt = holidaysEnabled ? before.holidaysFetchedAt : null;
  await writeSettings(tx, { ...backup.settings, holidaysEnabled, holidaysFetchedAt });
  await deleteAllRecords(tx);
  await putRecords(tx, backup, progress);
  return null;
}

/**
 * One transaction over a backup that `openBackup` has staged: all of it happens, or none. A merge
 * says what it did.
 */
export async function restoreBackup(
  core: Core,
  backup: Backup,
  mode: RestoreMode,
  onProgress: OnProgress,
): Promise<MergeSummary | null> {
  const progress = paced(core, onProgress);
  const present = new Set(await core.files.list());
  const { previous, summary, isReminded } = await commit(
    core,
    ['tasks', 'notes', 'settings', 'holidays'],
    async (tx, now) => {
      const attached = (await allAttachments(tx)).filter(({ localPath }) => present.has(localPath));
      return {
        previous: attached,
        summary: await (mode === 'replace'
          ? replaceAll(tx, backup, progress)
          : mergeBackup(tx, backup, attached, { now, progress })),
        isReminded: await hasReminders(tx),
      };
    },
  );
  await releaseFiles(core, [...new Set(previous.map(({ localPath }) => localPath))]);
  // On a new phone, this is the first reminder that the app is given.
  if (isReminded) void core.reminders.askPermissionOnce();
  return summary;
}
