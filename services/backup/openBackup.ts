import type { Backup } from '@/domain/backup/format';
import { createBackupReader } from '@/domain/backup/reader';
import type { PickedFile } from '@/domain/ports/filePicker';
import type { FileWriter } from '@/domain/ports/fileStore';
import { stepThrough } from '@/domain/steps';
import { createStaging } from '@/services/attachments/staging';
import type { Core } from '@/services/core';
import { countTowards, paced } from '@/services/progress';
import type { OnProgress } from '@/services/progress';

export interface OpenedBackup {
  /** Its attachments name files that are staged in the app's folder. */
  backup: Backup;
  /** Removes the staged files that no restore has recorded. Call it however things end. */
  close(): Promise<void>;
}

/** Checks the whole file and stages its attachments. It changes no record. */
export async function openBackup(
  core: Core,
  picked: PickedFile,
  onProgress: OnProgress,
): Promise<OpenedBackup> {
  const reader = createBackupReader();
  const staging = createStaging(core);
  const progress = paced(core, onProgress);
  const advance = countTowards(picked.sizeBytes ?? 0, progress);
  const staged: { name: string; writer: FileWriter }[] = [];
  try {
    await picked.read(async (bytes) => {
      for (const { file, base64 } of await stepThrough(reader.write(bytes), progress)) {
        await (staged[file] ??= await staging.begin()).writer.writeBase64(base64);
      }
      await advance(bytes.length);
    });
    await staging.end();
    const backup = await stepThrough(reader.end(staged.map(({ name }) => name)), progress);
    return { backup, close: staging.release };
  } catch (error) {
    await staging.release();
    throw error;
  } finally {
    await picked.discard();
  }
}
