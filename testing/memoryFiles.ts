import type { PickedFile } from '@/domain/ports/filePicker';
import { PIECE_BYTES } from '@/domain/ports/fileStore';
import type { FileStore, TakePiece } from '@/domain/ports/fileStore';

async function readPieces(bytes: Uint8Array, take: TakePiece<Uint8Array>, size = PIECE_BYTES) {
  for (let start = 0; start < bytes.length; start += size) {
    await take(new Uint8Array(bytes.subarray(start, start + size)));
  }
}

/** The attachments folder, in memory. As on a disk, a file is there from its first piece. */
export function createMemoryFiles(): FileStore & { contents: Map<string, Uint8Array> } {
  const contents = new Map<string, Uint8Array>();
  const stored = (name: string) => {
    const bytes = contents.get(name);
    if (!bytes) throw new Error(`No such file: ${name}`);
    return bytes;
  };
  return {
    contents,
    list: async () => [...contents.keys()],
    async create(name) {
      if (contents.has(name)) throw new Error(`Already exists: ${name}`);
      contents.set(name, Buffer.alloc(0));
      const write = async (bytes: Uint8Array) =>
        void contents.set(name, Buffer.concat([stored(name), bytes]));
      return {
        write,
        writeBase64: (base64) => write(Buffer.from(base64, 'base64')),
        close: async () => {},
      };
    },
    readBase64: async (name, take) =>
      readPieces(stored(name), (piece) => take(Buffer.from(piece).toString('base64'))),
    uriOf: async (name) => `memory:${name}`,
    remove: async (name) => void contents.delete(name),
  };
}

/** What a picker gives. `discarded` says whether its cache copy was cleared. */
export function pickedFile(
  name: string,
  content: string | Uint8Array,
  { pieceBytes, ...details }: Partial<PickedFile> & { pieceBytes?: number } = {},
): PickedFile & { discarded: boolean } {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  const file = {
    name,
    mime: 'application/octet-stream',
    sizeBytes: bytes.length,
    discarded: false,
    read: (take: TakePiece<Uint8Array>) => readPieces(bytes, take, pieceBytes),
    discard: async () => void (file.discarded = true),
    ...details,
  };
  return file;
}
