import { File } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { PIECE_BYTES } from '@/domain/ports/fileStore';
import type { FileStore } from '@/domain/ports/fileStore';
import { append } from './append';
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
    return {
      write: (bytes) => append(file, bytes),
      writeBase64: (base64) => append(file, base64, 'base64'),
      close: async () => {},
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
