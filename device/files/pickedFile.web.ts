import type { PickedFile } from '@/domain/ports/filePicker';
import { readBlob } from './blobs.web';

type Contents = Pick<PickedFile, 'read' | 'discard'>;

/** In a browser both pickers always give the `file`. */
export const contentsOf = ({ uri, file }: { uri: string; file: Blob }): Contents => ({
  read: (take) => readBlob(file, take),
  discard: async () => URL.revokeObjectURL(uri),
});

export const unclaimedPhotos = (): string[] => [];
