import type { AttachedFile } from '@/domain/tasks/task';

/** A text file that is written in pieces, closed, and then handed to the user. */
export interface OutgoingFile {
  write(text: string): Promise<void>;
  close(): Promise<void>;
  /** The share sheet, or a download in a browser. Resolves alike if the user cancels. */
  share(): Promise<void>;
  /** Only where the share sheet cannot save (Android). False if the user cancels. */
  saveToFolder?(): Promise<boolean>;
  /** Never fails. */
  discard(): Promise<void>;
}

/**
 * Hands files to other apps. These may read a copy long after their sheet has closed, so copies
 * stay until `clear`.
 */
export interface Outbox {
  /** Takes the place of the file that it made last. */
  create(fileName: string, mime: string): Promise<OutgoingFile>;
  open(file: AttachedFile): Promise<void>;
  share(file: AttachedFile): Promise<void>;
  /** Removes what earlier runs of the app left in the cache, the pickers' copies included. */
  clear(): Promise<void>;
}
