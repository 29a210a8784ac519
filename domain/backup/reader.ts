import * as v from 'valibot';
import { createJsonParser, JSON_PER_STEP } from '@/domain/json';
import { map } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import type { Attachment } from '@/domain/tasks/task';
import { createCollectors } from './collectors';
import type { Collector } from './collectors';
import { BACKUP_FORMAT, base64Size, isBase64, must, unreadableBackup } from './format';
import type { Backup } from './format';
import { AttachmentRecord, FILE_MAX_BYTES } from './version1';

/** More than any record takes. It keeps a large file of other JSON from filling the memory. */
const RECORD_MAX_BYTES = 64 * 1024 * 1024;

/** Files are numbered from 0 in the order they come. Even an empty one has a piece. */
export interface FilePiece {
  file: number;
  base64: string;
}

/** Both throw `unreadableBackup` as soon as the file is seen to be unsound. */
export interface BackupReader {
  /** Gives the pieces of attached files that these bytes completed. */
  write(bytes: Uint8Array): Steps<FilePiece[]>;
  /** `storedNames` has a name for each file, and those are the names the records get. */
  end(storedNames: string[]): Steps<Backup>;
}

function* orUnreadable<Result>(steps: Steps<Result>): Steps<Result> {
  try {
    return yield* steps;
  } catch {
    throw unreadableBackup();
  }
}

/** Reads a backup whatever its spacing and key order, and keeps no file's contents. */
export function createBackupReader(): BackupReader {
  // The version may come last, so each collects until the file shows that it is of another.
  let collectors = createCollectors();
  const records: Attachment[] = [];
  const files = new Map<string, { file: number; sizeBytes: number }>();
  let envelope: unknown;
  let pieces: FilePiece[] = [];
  let fileBytes: number | null = null;
  let bytesSinceValue = 0;

  function offer(give: (collector: Collector) => void): void {
    collectors = collectors.filter((collector) => {
      try {
        give(collector);
        return true;
      } catch {
        return false;
      }
    });
    must(collectors.length > 0);
  }

  function takePiece(base64: unknown): void {
    must(isBase64(base64));
    fileBytes = (fileBytes ?? 0) + base64Size(base64);
    must(fileBytes <= FILE_MAX_BYTES);
    pieces.push({ file: files.size, base64 });
  }

  function takeAttachment(value: unknown): void {
    const { base64, ...attachment } = v.parse(AttachmentRecord, value);
    records.push(attachment);
    if (!base64) return;
    if (fileBytes === null) takePiece('');
    must(!files.has(attachment.localPath));
    files.set(attachment.localPath, { file: files.size, sizeBytes: fileBytes ?? 0 });
    fileBytes = null;
  }

  const parser = createJsonParser([
    '$',
    '$.format',
    '$.version',
    '$.tasks.*',
    '$.occurrences.*',
    '$.notes.*',
    '$.attachments.*',
    '$.attachments.*.base64.*',
  ]);
  parser.onValue = ({ value, key, parent, stack }) => {
    // What should be a list and is not is left for its schema to refuse.
    if (stack.length > 1 && !Array.isArray(parent)) return;
    bytesSinceValue = 0;
    if (stack.length === 0) envelope = value;
    else if (stack.length === 1 && key === 'format') must(value === BACKUP_FORMAT);
    else if (stack.length === 1) offer(({ version }) => must(value === version));
    else if (Array.isArray(parent)) {
      parent.pop();
      const list = String(stack[1]?.key);
      if (list !== 'attachments') offer((collector) => collector.take(list, value));
      else if (stack.length === 2) takeAttachment(value);
      else takePiece(value);
    }
  };

  function* write(bytes: Uint8Array): Steps<FilePiece[]> {
    pieces = [];
    bytesSinceValue += bytes.length;
    for (let start = 0; start < bytes.length; start += JSON_PER_STEP) {
      parser.write(bytes.subarray(start, start + JSON_PER_STEP));
      yield;
    }
    must(bytesSinceValue <= RECORD_MAX_BYTES);
    return pieces;
  }

  function* end(storedNames: string[]): Steps<Backup> {
    if (!parser.isEnded) parser.end();
    const attachments = yield* map(records, (attachment) => {
      const contents = files.get(attachment.localPath);
      const localPath = contents && storedNames[contents.file];
      must(localPath !== undefined && contents?.sizeBytes === attachment.sizeBytes);
      return { ...attachment, localPath };
    });
    return yield* collectors[0]!.end(envelope, attachments);
  }

  return {
    write: (bytes) => orUnreadable(write(bytes)),
    end: (storedNames) => orUnreadable(end(storedNames)),
  };
}
