import { allAttachments } from '@/data/attachments';
import { selectNotes } from '@/data/notes';
import { readSettings } from '@/data/preferences';
import { selectSeries, selectStored, SERIES } from '@/data/series';
import { createBackup } from '@/services/backup/createBackup';
import { openBackup } from '@/services/backup/openBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import type { RestoreMode } from '@/services/backup/restoreBackup';
import type { Core } from '@/services/core';
import { pickedFile } from './memoryFiles';
import type { createTestCore } from './testCore';

/** An outbox whose one file is `text`, which is null once it has been discarded. */
export function createMemoryOutbox() {
  const outbox = {
    text: null as string | null,
    async create() {
      outbox.text = '';
      return {
        write: async (piece: string) => void (outbox.text += piece),
        close: async () => {},
        share: async () => {},
        discard: async () => void (outbox.text = null),
      };
    },
  };
  return outbox;
}

export async function backupOf(core: Core) {
  const outbox = createMemoryOutbox();
  await createBackup(core, outbox, () => {});
  return outbox.text!;
}

/** What the Backup screen does with a picked file. A merge gives its summary. */
export async function restore(
  core: Core,
  content: string | Uint8Array,
  mode: RestoreMode,
  pieceBytes?: number,
) {
  const picked = pickedFile('backup.json', content, { pieceBytes });
  const { backup, close } = await openBackup(core, picked, () => {});
  try {
    return await restoreBackup(core, backup, mode, () => {});
  } finally {
    await close();
  }
}

/**
 * All that the user has. A file's stored name is the app's own affair, so it is replaced by the
 * first record that uses it, which still shows what is shared.
 */
export async function everythingIn({ db, files }: ReturnType<typeof createTestCore>) {
  const records = await allAttachments(db);
  const firstUser = (name: string) => records.find(({ localPath }) => localPath === name)?.id;
  return {
    settings: await readSettings(db),
    tasks: await selectSeries(db, SERIES, 'ORDER BY rowid'),
    occurrences: await selectStored(db, 'occurrences ORDER BY seriesId, slot'),
    notes: await selectNotes(db, 'ORDER BY rowid'),
    attachments: records.map(({ localPath, ...record }) => ({
      ...record,
      sharedWith: firstUser(localPath),
      content: files.contents.has(localPath)
        ? Buffer.from(files.contents.get(localPath)!).toString('base64')
        : null,
    })),
    strayFiles: [...files.contents.keys()].filter((name) => !firstUser(name)).length,
  };
}
