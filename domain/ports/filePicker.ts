import type { TakePiece } from './fileStore';

export interface PickedFile {
  name: string;
  mime: string;
  /** Null when the picker does not say. Whoever sets a limit also counts while reading. */
  sizeBytes: number | null;
  /** From the start, each time. A piece is the reader's to keep. */
  read(take: TakePiece<Uint8Array>): Promise<void>;
  /** Removes the copy that picking left in the cache, never the user's own file. Never fails. */
  discard(): Promise<void>;
}

/** Each gives an empty list when the user cancels. Discard every file that it gives. */
export interface FilePicker {
  /** Offers files of every type, since providers label CSV, Markdown and JSON in many ways. */
  pickFiles(options: { multiple: boolean }): Promise<PickedFile[]>;
  pickPhotos(): Promise<PickedFile[]>;
  takePhoto(): Promise<PickedFile[] | 'denied'>;
  /** What was taken or picked for a run of the app that Android ended meanwhile. */
  recoverPhotos(): Promise<PickedFile[]>;
}
