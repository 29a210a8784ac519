import { safeFileName } from '@/domain/attachments/files';
import type { Outbox } from '@/domain/ports/outbox';
import type { AttachedFile } from '@/domain/tasks/task';
import { privateFolder, storedBlob } from './blobs.web';

/** A page or an SVG opened in a tab would run with the app's rights, so others are downloaded. */
const SAFE_IN_A_TAB =
  /^(application\/pdf|text\/plain|image\/(jpeg|png|gif|webp)|(audio|video)\/\w+)$/;
const ADDRESS_KEPT_MS = 60_000;

function follow(blob: Blob, type: string, how: { download: string } | { target: string }): void {
  const href = URL.createObjectURL(new Blob([blob], { type }));
  Object.assign(document.createElement('a'), { href, ...how }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_KEPT_MS);
}

const download = async ({ localPath, fileName }: AttachedFile): Promise<void> =>
  follow(await storedBlob(localPath), 'application/octet-stream', {
    download: safeFileName(fileName),
  });

async function clear(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await root.removeEntry('transit', { recursive: true }).catch(() => undefined);
}

export const outbox: Outbox = {
  async create(fileName, mime) {
    await clear();
    const handle = await (await privateFolder('transit')).getFileHandle(fileName, { create: true });
    const stream = await handle.createWritable();
    return {
      write: (text) => stream.write(text),
      close: () => stream.close(),
      share: async () => follow(await handle.getFile(), mime, { download: fileName }),
      discard: () => stream.abort().then(clear, clear),
    };
  },

  open: async (file) =>
    SAFE_IN_A_TAB.test(file.mime)
      ? follow(await storedBlob(file.localPath), file.mime, { target: '_blank' })
      : download(file),

  share: download,
  clear,
};
