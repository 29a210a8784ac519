import { newId } from '@/domain/ids';
import type { AttachedFile } from '@/domain/tasks/task';

const SHOWN_IMAGE = /^image\/(jpeg|png|gif|webp|heic|heif|avif|bmp)$/i;
const UNFIT_FOR_A_NAME = /[\p{Cc}\p{Cs}/\\:*?"<>|]/u;
// File systems allow 255 bytes, and a character takes up to four.
const NAME_MAX_CHARACTERS = 60;

/** It has an extension because iOS looks for an image without one under ".png". */
export const newStoredName = (): string => `${newId()}.bin`;

export const isImage = ({ mime }: AttachedFile): boolean => SHOWN_IMAGE.test(mime);

/** The user's name for a file, made fit to be one segment of a path. It keeps its extension. */
export function safeFileName(fileName: string): string {
  // One at a time, because the pattern as Babel rewrites it misses some halves of surrogate pairs.
  const plain = [...fileName]
    .map((character) => (UNFIT_FOR_A_NAME.test(character) ? '_' : character))
    .join('')
    .replace(/^[.\s]+|[.\s]+$/g, '');
  const [extension = ''] = /\.\w{1,10}$/.exec(plain) ?? [];
  const stem = [...plain.slice(0, plain.length - extension.length)];
  return (stem.slice(0, NAME_MAX_CHARACTERS).join('') || 'File') + extension;
}

/** "340 KB", "1.2 MB", "25 MB" */
export function sizeInWords(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${Number((kilobytes / 1024).toFixed(1))} MB`;
}
