import type { Backup } from '@/domain/backup/format';
import { createBackupReader } from '@/domain/backup/reader';
import type { PickedFile } from '@/domain/ports/filePicker';
import type { FileWriter } from '@/domain/ports/fileStore';
import { createStaging } from '@/services/attachments/staging';
import type { Core } from '@/services/core';
import { countTowards } from './progress';
import type { OnProgress } from './progress';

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
  const advance = countTowards(picked.sizeBytes ?? 0, onProgress);
  const staged: { name: string; writer: FileWriter }[] = [];
  try {
    await picked.read(async (bytes) => {
      for (const { file, base64 } of reader.write(bytes)) {
        await (staged[file] ??= await staging.begin()).writer.writeBase64(base64);
      }
      advance(bytes.length);
    });
    await staging.end();
    return { backup: reader.end(staged.map(({ name }) => name)), close: staging.release };
  } catch (error) {
    await staging.release();
    throw error;
  } finally {
    await picked.discard();
  }
}
