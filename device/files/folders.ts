import { Directory, Paths } from 'expo-file-system';
import type { File } from 'expo-file-system';

// Worked out on each use, since iOS moves the app's container on an update.
export const attachmentsFolder = (): Directory => new Directory(Paths.document, 'attachments');

/** For copies on their way in from a picker or out to another app. */
export const transitFolder = (): Directory => new Directory(Paths.cache, 'transit');

/** Where expo-image-picker puts its copies, and has the camera write. */
export const photosFolder = (): Directory => new Directory(Paths.cache, 'ImagePicker');

export const logFolder = (): Directory => new Directory(Paths.document, 'log');

export function ensured(folder: Directory): Directory {
  folder.create({ idempotent: true, intermediates: true });
  return folder;
}

export function removeIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export function discardCopy(entry: Directory | File): void {
  try {
    removeIfPresent(entry);
  } catch {
    // The cache is cleared at the next start.
  }
}
