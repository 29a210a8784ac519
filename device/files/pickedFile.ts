import { File, FileMode } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { newId } from '@/domain/ids';
import type { PickedFile } from '@/domain/ports/filePicker';
import { PIECE_BYTES } from '@/domain/ports/fileStore';
import { discardCopy, ensured, photosFolder, transitFolder } from './folders';

type Contents = Pick<PickedFile, 'read' | 'discard'>;

/** A `file:` address is a copy made for the app; a `content:` one is the user's own document. */
export function contentsOf({ uri }: { uri: string; file?: Blob }): Contents {
  let needsCopy = uri.startsWith('content:');
  const local = needsCopy ? new File(ensured(transitFolder()), newId()) : new File(uri);
  return {
    async read(take) {
      // A provider's document may be a pipe, which a handle reads as empty.
      if (needsCopy) await copyAsync({ from: uri, to: local.uri });
      needsCopy = false;
      const handle = local.open(FileMode.ReadOnly);
      try {
        let piece: Uint8Array;
        while ((piece = await handle.readBytes(PIECE_BYTES)).length > 0) await take(piece);
      } finally {
        handle.close();
      }
    },
    discard: async () => discardCopy(local),
  };
}

/** The addresses of photos that the camera wrote and the app never took in. */
export const unclaimedPhotos = (): string[] =>
  ensured(photosFolder())
    .list()
    // The picker makes the file, empty, before the camera opens.
    .filter((entry) => entry.size)
    .map((entry) => entry.uri);
