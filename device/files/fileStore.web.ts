import { fromByteArray, toByteArray } from 'base64-js';
import type { FileStore } from '@/domain/ports/fileStore';
import { privateFolder, readBlob, storedBlob, unlessMissing } from './blobs.web';

const folder = (): Promise<FileSystemDirectoryHandle> => privateFolder('attachments');
const addresses = new Map<string, string>();

export const files: FileStore = {
  async list() {
    const names: string[] = [];
    for await (const name of (await folder()).keys()) names.push(name);
    return names;
  },

  async create(name) {
    const handle = await (await folder()).getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    const write = (bytes: Uint8Array): Promise<void> =>
      stream.write(bytes as Uint8Array<ArrayBuffer>);
    return {
      write,
      writeBase64: (base64) => write(toByteArray(base64)),
      close: () => stream.close(),
    };
  },

  readBase64: async (name, take) =>
    readBlob(await storedBlob(name), (piece) => take(fromByteArray(piece))),

  async uriOf(name) {
    const address = addresses.get(name) ?? URL.createObjectURL(await storedBlob(name));
    addresses.set(name, address);
    return address;
  },

  async remove(name) {
    await (await folder()).removeEntry(name).catch(unlessMissing);
    URL.revokeObjectURL(addresses.get(name) ?? '');
    addresses.delete(name);
  },
};
