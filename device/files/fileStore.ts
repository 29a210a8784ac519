import { File, Paths } from 'expo-file-system';
import type { FileStore } from '@/domain/ports/fileStore';

export const files: FileStore = {
  async remove(name) {
    const file = new File(Paths.document, 'attachments', name);
    if (file.exists) file.delete();
  },
};
