import { PIECE_BYTES } from '@/domain/ports/fileStore';
import type { TakePiece } from '@/domain/ports/fileStore';

export async function readBlob(blob: Blob, take: TakePiece<Uint8Array>): Promise<void> {
  for (let start = 0; start < blob.size; start += PIECE_BYTES) {
    await take(new Uint8Array(await blob.slice(start, start + PIECE_BYTES).arrayBuffer()));
  }
}

/** A folder in the origin's private file system. */
export const privateFolder = async (name: string): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });

export const storedBlob = async (name: string): Promise<File> =>
  (await (await privateFolder('attachments')).getFileHandle(name)).getFile();

export function unlessMissing(error: unknown): void {
  if ((error as DOMException).name !== 'NotFoundError') throw error;
}
