import { Paths } from 'expo-file-system';
import type { File } from 'expo-file-system';

/** More than a piece can take. It also leaves SQLite room to go on saving. */
const SPARE_BYTES = 16 * 1024 * 1024;

/**
 * Checks for room first, because on a full disk an append raises an Objective-C exception on iOS
 * and can be cut short in silence on Android.
 */
export async function append(
  file: File,
  piece: string | Uint8Array,
  encoding?: 'base64',
): Promise<void> {
  if (Paths.availableDiskSpace < piece.length + SPARE_BYTES) throw new Error('The disk is full.');
  await file.write(piece, { append: true, encoding: encoding ?? 'utf8' });
}
