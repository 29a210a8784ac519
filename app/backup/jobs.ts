import { ask } from '@/components/common/dialogs';
import { backupCounts, backupDate, mergeInWords } from '@/domain/backup/backupWords';
import type { Backup } from '@/domain/backup/format';
import type { OutgoingFile } from '@/domain/ports/outbox';
import { listed } from '@/domain/words';
import { createBackup } from '@/services/backup/createBackup';
import { openBackup } from '@/services/backup/openBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import type { RestoreMode } from '@/services/backup/restoreBackup';
import { core, outbox, picker } from '@/services/wiring';
import type { BeginStep } from './useJob';

async function share(file: OutgoingFile): Promise<string> {
  await file.share();
  // The share sheet does not say whether it was cancelled.
  return 'Backup created. Check that the file arrived where you sent it.';
}

/** Null if the user chose nowhere. */
async function handOver(file: OutgoingFile): Promise<string | null> {
  if (!file.saveToFolder) return share(file);
  const destination = await ask({
    title: 'Keep the backup',
    answers: [
      { value: 'folder', label: 'Save to a folder' },
      { value: 'share', label: 'Share' },
    ],
  });
  if (destination === 'share') return share(file);
  try {
    return destination && (await file.saveToFolder()) ? 'Backup saved.' : null;
  } finally {
    await file.discard();
  }
}

export async function backUp(beginStep: BeginStep): Promise<string> {
  const { file, missing } = await createBackup(core, outbox, beginStep('Creating backup'));
  const message = await handOver(file);
  if (!message) return 'The backup was not saved.';
  if (missing.length === 0) return message;
  return `${message} Left out, because the phone no longer has the file: ${listed(missing)}.`;
}

const askHowToRestore = (backup: Backup): Promise<RestoreMode | undefined> =>
  ask<RestoreMode>({
    title: 'Restore',
    message: [
      `Backup of ${backupDate(backup, core.clock.now())}\n${backupCounts(backup)}`,
      'Merge adds it to what is here. It keeps the ticks and files of both, and the newer text.',
      "Replace all deletes the tasks, notes and Bin that are here, and takes the backup's settings.",
    ].join('\n\n'),
    answers: [
      { value: 'replace', label: 'Replace all', destructive: true },
      { value: 'merge', label: 'Merge' },
    ],
  });

export async function restore(beginStep: BeginStep): Promise<string | null> {
  const [picked] = await picker.pickFiles({ multiple: false });
  if (!picked) return null;
  const { backup, close } = await openBackup(core, picked, beginStep('Checking backup'));
  try {
    const mode = await askHowToRestore(backup);
    if (!mode) return null;
    const merged = await restoreBackup(core, backup, mode, beginStep('Restoring'));
    return merged ? mergeInWords(merged) : `Restored ${backupCounts(backup)}.`;
  } finally {
    await close();
  }
}
