import { allAttachments } from '@/data/attachments';
import { countRecords, inPages } from '@/data/backup';
import { NOTES } from '@/data/notes';
import { readSettings } from '@/data/preferences';
import { OCCURRENCES, SERIES } from '@/data/series';
import type { Table } from '@/data/table';
import {
  BACKUP_FORMAT,
  BACKUP_MIME,
  BACKUP_VERSION,
  backupFileName,
  base64Size,
} from '@/domain/backup/format';
import type { Sql } from '@/domain/ports/database';
import type { Outbox, OutgoingFile } from '@/domain/ports/outbox';
import type { Attachment, Content } from '@/domain/tasks/task';
import { toInstant } from '@/domain/time/moment';
import type { Core } from '@/services/core';
import { countTowards } from '@/services/progress';
import type { OnProgress } from '@/services/progress';

/** For progress: a record takes about as long as this many bytes of a file. */
const RECORD_WEIGHT = 2000;

export interface CreatedBackup {
  file: OutgoingFile;
  /** Names of attachments that were left out because their file is gone from the phone. */
  missing: string[];
}

interface Snapshot {
  attachments: Attachment[];
  missing: Attachment[];
  advance: (amount: number) => void;
}

/** An object's JSON without its closing brace. */
const opened = (fields: object): string => JSON.stringify(fields).slice(0, -1);

/** Gives what goes before each item of a list: nothing for the first, then a comma. */
function commas(): () => string {
  let count = 0;
  return () => (count++ === 0 ? '' : ',');
}

async function writeRecords(
  core: Core,
  tx: Sql,
  file: OutgoingFile,
  onProgress: OnProgress,
): Promise<Snapshot> {
  const present = new Set(await core.files.list());
  const recorded = await allAttachments(tx);
  const attachments = recorded.filter(({ localPath }) => present.has(localPath));
  const keptIds = new Set(attachments.map(({ id }) => id));
  const sizes = new Map(attachments.map(({ localPath, sizeBytes }) => [localPath, sizeBytes]));
  const fileBytes = [...sizes.values()].reduce((sum, size) => sum + size, 0);
  const advance = countTowards(fileBytes + (await countRecords(tx)) * RECORD_WEIGHT, onProgress);

  async function writeList<Item>(
    key: string,
    table: Table<Item>,
    sound: (item: Item) => Item,
  ): Promise<void> {
    const comma = commas();
    await file.write(`"${key}":[`);
    await inPages(tx, table, async (page) => {
      await file.write(page.map((item) => `${comma()}\n${JSON.stringify(sound(item))}`).join(''));
      advance(page.length * RECORD_WEIGHT);
    });
    await file.write('],\n');
  }
  const withKeptFiles = <Item extends Content>(item: Item): Item => ({
    ...item,
    attachmentIds: item.attachmentIds.filter((id) => keptIds.has(id)),
  });

  const header = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: toInstant(core.clock.now().epochMs),
    settings: await readSettings(tx),
  };
  await file.write(`${opened(header)},\n`);
  await writeList('tasks', SERIES, withKeptFiles);
  await writeList('occurrences', OCCURRENCES, (record) => ({
    ...record,
    own: record.own && withKeptFiles(record.own),
  }));
  await writeList('notes', NOTES, (note) => note);
  return { attachments, missing: recorded.filter(({ id }) => !keptIds.has(id)), advance };
}

/** The first record of a file carries it. Sizes are those found, so the backup is always sound. */
async function writeAttachments(
  core: Core,
  file: OutgoingFile,
  { attachments, advance }: Snapshot,
): Promise<void> {
  const sizes = new Map<string, number>();
  const recordComma = commas();
  await file.write('"attachments":[');
  for (const { sizeBytes: _recordedSize, ...record } of attachments) {
    let start = `${recordComma()}\n${opened(record)}`;
    if (!sizes.has(record.localPath)) {
      await file.write(`${start},"base64":[`);
      const pieceComma = commas();
      let size = 0;
      await core.files.readBase64(record.localPath, async (piece) => {
        await file.write(`${pieceComma()}\n"${piece}"`);
        size += base64Size(piece);
        advance(base64Size(piece));
      });
      sizes.set(record.localPath, size);
      start = ']';
    }
    await file.write(`${start},"sizeBytes":${sizes.get(record.localPath)}}`);
  }
  await file.write(']}\n');
}

/** Writes everything to one file, a piece at a time. A failure leaves no file. */
export async function createBackup(
  core: Core,
  outbox: Pick<Outbox, 'create'>,
  onProgress: OnProgress,
): Promise<CreatedBackup> {
  const file = await outbox.create(backupFileName(core.clock.now()), BACKUP_MIME);
  try {
    // The records are of one moment. The files never change, so reminders need not wait for them.
    const snapshot = await core.db.transaction((tx) => writeRecords(core, tx, file, onProgress));
    await writeAttachments(core, file, snapshot);
    await file.close();
    return { file, missing: [...new Set(snapshot.missing.map(({ fileName }) => fileName))] };
  } catch (error) {
    await file.discard();
    throw error;
  }
}
