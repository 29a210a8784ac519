import { JSONParser } from '@streamparser/json';
import * as v from 'valibot';
import { ATTACHMENT_MAX_BYTES } from '@/constants/limits';
import { isConsistent } from './consistency';
import { base64Size, isBase64, unreadableBackup } from './format';
import type { Backup } from './format';
import { AttachmentRecord, Envelope, NoteRecord, TaskRecord } from './schema';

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
  write(bytes: Uint8Array): FilePiece[];
  /** `storedNames` has a name for each file, and those are the names the records get. */
  end(storedNames: string[]): Backup;
}

function must(isSound: boolean): asserts isSound {
  if (!isSound) throw unreadableBackup();
}

function orUnreadable<Result>(work: () => Result): Result {
  try {
    return work();
  } catch {
    throw unreadableBackup();
  }
}

/**
 * The parser decodes text a run at a time, and its own decoder would drop a U+FEFF at the start of
 * each run as a byte order mark. It has no option for this; the round-trip test holds it.
 */
function keepEveryCharacter(parser: JSONParser): void {
  parser['tokenizer'].bufferedString.decoder = new TextDecoder('utf-8', {
    fatal: true,
    ignoreBOM: true,
  });
}

/** Reads a backup whatever its spacing and key order, and keeps no file's contents. */
export function createBackupReader(): BackupReader {
  const records: Pick<Backup, 'tasks' | 'notes' | 'attachments'> = {
    tasks: [],
    notes: [],
    attachments: [],
  };
  const files = new Map<string, { file: number; sizeBytes: number }>();
  let envelope: unknown;
  let pieces: FilePiece[] = [];
  let fileBytes: number | null = null;
  let bytesSinceValue = 0;

  function takePiece(base64: unknown): void {
    must(isBase64(base64));
    fileBytes = (fileBytes ?? 0) + base64Size(base64);
    must(fileBytes <= ATTACHMENT_MAX_BYTES);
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

  const parser = new JSONParser({
    paths: [
      '$',
      '$.format',
      '$.version',
      '$.tasks.*',
      '$.notes.*',
      '$.attachments.*',
      '$.attachments.*.base64.*',
    ],
  });
  keepEveryCharacter(parser);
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

  return {
    write: (bytes) =>
      orUnreadable(() => {
        pieces = [];
        bytesSinceValue += bytes.length;
        parser.write(bytes);
        must(bytesSinceValue <= RECORD_MAX_BYTES);
        return pieces;
      }),

    end: (storedNames) =>
      orUnreadable(() => {
        if (!parser.isEnded) parser.end();
        const { createdAt, settings } = v.parse(Envelope, envelope);
        const attachments = records.attachments.map((attachment) => {
          const contents = files.get(attachment.localPath);
          const localPath = contents && storedNames[contents.file];
          must(localPath !== undefined && contents?.sizeBytes === attachment.sizeBytes);
          return { ...attachment, localPath };
        });
        const backup = { ...records, attachments, createdAt, settings };
        must(isConsistent(backup));
        return backup;
      }),
  };
}
