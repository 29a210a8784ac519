import * as v from 'valibot';
import { createJsonParser, JSON_PER_STEP } from '@/domain/json';
import { map } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import { base64Size, isBase64, unreadableBackup } from './format';
import type { Backup } from './format';
import { upgradeVersion1 } from './upgrade';
import {
  AttachmentRecord,
  Envelope,
  FILE_MAX_BYTES,
  isConsistent,
  NoteRecord,
  TaskRecord,
} from './version1';
import type { Records } from './version1';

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

function must(isSound: boolean): asserts isSound {
  if (!isSound) throw unreadableBackup();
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
  const records: Records = { tasks: [], notes: [], attachments: [] };
  const files = new Map<string, { file: number; sizeBytes: number }>();
  let envelope: unknown;
  let pieces: FilePiece[] = [];
  let fileBytes: number | null = null;
  let bytesSinceValue = 0;

  function takePiece(base64: unknown): void {
    must(isBase64(base64));
    fileBytes = (fileBytes ?? 0) + base64Size(base64);
    must(fileBytes <= FILE_MAX_BYTES);
    pieces.push({ file: files.size, base64 });
  }

  function takeAttachment(value: unknown): void {
    const { base64, ...attachment } = v.parse(AttachmentRecord, value);
    records.attachments.push(attachment);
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
    '$.notes.*',
    '$.attachments.*',
    '$.attachments.*.base64.*',
  ]);
  parser.onValue = ({ value, key, parent, stack }) => {
    bytesSinceValue = 0;
    if (stack.length === 0) envelope = value;
    else if (stack.length === 1) v.parse(Envelope.entries[key as 'format' | 'version'], value);
    else {
      must(Array.isArray(parent));
      parent.pop();
      const list = stack[1]?.key;
      if (list === 'tasks') records.tasks.push(v.parse(TaskRecord, value));
      else if (list === 'notes') records.notes.push(v.parse(NoteRecord, value));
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
    const { createdAt, settings } = v.parse(Envelope, envelope);
    must(yield* isConsistent(records));
    const attachments = yield* map(records.attachments, (attachment) => {
      const contents = files.get(attachment.localPath);
      const localPath = contents && storedNames[contents.file];
      must(localPath !== undefined && contents?.sizeBytes === attachment.sizeBytes);
      return { ...attachment, localPath };
    });
    return yield* upgradeVersion1({ ...records, attachments, createdAt, settings });
  }

  return {
    write: (bytes) => orUnreadable(write(bytes)),
    end: (storedNames) => orUnreadable(end(storedNames)),
  };
}
