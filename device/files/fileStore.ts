import { File } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { PIECE_BYTES } from '@/domain/ports/fileStore';
import type { FileStore } from '@/domain/ports/fileStore';
import { attachmentsFolder, ensured, removeIfPresent } from './folders';

const stored = (name: string): File => new File(attachmentsFolder(), name);

export const files: FileStore = {
  list: async () =>
    ensured(attachmentsFolder())
      .list()
      .map((entry) => entry.name),

  async create(name) {
    const file = stored(name);
    file.create({ intermediates: true });
    let writtenBytes = 0;
    return {
      async write(bytes) {
        file.write(bytes, { append: true });
        writtenBytes += bytes.length;
      },
      writeBase64: async (base64) => file.write(base64, { append: true, encoding: 'base64' }),
      async close() {
        // Android ignores a short write of bytes, which is how a disk that fills up first shows.
        if (file.size < writtenBytes) throw new Error('The file was not written in full.');
      },
    };
  },

  async readBase64(name, take) {
    const { uri, size, exists } = stored(name);
    if (!exists) throw new Error('The file is missing.');
    for (let position = 0; position < size; position += PIECE_BYTES) {
      const length = Math.min(PIECE_BYTES, size - position);
      // Only the legacy interface encodes a part of a file.
      await take(await readAsStringAsync(uri, { encoding: 'base64', position, length }));
    }
  },

  uriOf: async (name) => stored(name).uri,
  remove: async (name) => removeIfPresent(stored(name)),
};
