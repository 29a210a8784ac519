import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { safeFileName } from '@/domain/attachments/files';
import type { Outbox } from '@/domain/ports/outbox';
import type { AttachedFile } from '@/domain/tasks/task';
import { append } from './append';
import {
  attachmentsFolder,
  discardCopy,
  ensured,
  photosFolder,
  removeIfPresent,
  transitFolder,
} from './folders';

function emptiedFolder(name: string): Directory {
  const folder = new Directory(transitFolder(), name);
  removeIfPresent(folder);
  return ensured(folder);
}

/** Other apps get a copy, under the name that the user knows. */
async function namedCopy({ localPath, fileName }: AttachedFile): Promise<File> {
  // Given a name, the library leaves `[`, `]` and `^` in the address, and Android refuses those.
  const name = encodeURIComponent(safeFileName(fileName));
  const copy = new File(`${emptiedFolder(localPath).uri}/${name}`);
  await new File(attachmentsFolder(), localPath).copy(copy);
  return copy;
}

/** Told a type, iOS adds its own extension for it: "meter.jpg" would go out as "meter.jpg.jpeg". */
const share = ({ uri }: File, mimeType: string): Promise<void> =>
  shareAsync(uri, Platform.OS === 'android' ? { mimeType } : {});

async function saveToFolder(file: File): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  if (!folder) return false;
  const namesakes = (): (Directory | File)[] =>
    folder.list().filter((entry) => entry.uri.endsWith(file.name));
  const isNameTaken = namesakes().length > 0;
  try {
    await file.copy(folder);
  } catch (error) {
    // Half a file would pass for a whole one until the day it is needed.
    if (!isNameTaken) namesakes().forEach(discardCopy);
    throw error;
  }
  return true;
}

export const outbox: Outbox = {
  async create(fileName, mimeType) {
    const file = new File(emptiedFolder('outgoing'), fileName);
    file.create();
    return {
      write: (text) => append(file, text),
      close: async () => {},
      share: () => share(file, mimeType),
      ...(Platform.OS === 'android' && { saveToFolder: () => saveToFolder(file) }),
      discard: async () => discardCopy(file),
    };
  },

  async open(file) {
    const copy = await namedCopy(file);
    // With no app for the type, the share sheet can still save or send it.
    await copy.preview({ mimeType: file.mime }).catch(() => share(copy, file.mime));
  },

  share: async (file) => share(await namedCopy(file), file.mime),

  clear: async () => [transitFolder(), photosFolder()].forEach(discardCopy),
};
