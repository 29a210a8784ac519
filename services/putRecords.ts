import { putAttachments } from '@/data/attachments';
import { putNotes } from '@/data/notes';
import { putSeries, putStored } from '@/data/writeTimelines';
import type { StoredIn } from '@/data/writeTimelines';
import type { Backup } from '@/domain/backup/format';
import type { Sql } from '@/domain/ports/database';
import type { Timeline } from '@/domain/series/series';
import { forEach, runsOf, stepThrough } from '@/domain/steps';
import type { Progress } from '@/domain/steps';

export type Records = Pick<Backup, 'timelines' | 'notes' | 'attachments'>;

/** A record takes about as long to prepare as this many characters of its text. */
const RECORD_WEIGHT = 2000;
const WEIGHT_PER_STEP = 200 * RECORD_WEIGHT;

/** Writes any number of records, in batches small enough to prepare between two frames. */
export async function putRecords(
  tx: Sql,
  { timelines, notes, attachments }: Records,
  progress: Progress,
): Promise<void> {
  const stored: StoredIn[] = [];
  const list = ({ series, stored: records }: Timeline): void =>
    records.forEach((record) => stored.push({ series, record }));
  await stepThrough(forEach(timelines, list), progress);
  const total = timelines.length + stored.length + notes.length + attachments.length;
  let done = 0;
  async function putAll<Item>(
    items: Item[],
    textOf: (item: Item) => string,
    put: (sql: Sql, batch: Item[], progress: Progress) => Promise<void>,
  ): Promise<void> {
    const weightOf = (item: Item): number => Math.max(RECORD_WEIGHT, textOf(item).length);
    for (const batch of runsOf(items, weightOf, WEIGHT_PER_STEP)) {
      await put(tx, batch, progress);
      await progress((done += batch.length) / total);
    }
  }
  await putAll(timelines, ({ series }) => series.body, putSeries);
  await putAll(stored, ({ record }) => record.own?.body ?? '', putStored);
  await putAll(notes, ({ contentJson }) => contentJson, putNotes);
  await putAll(attachments, ({ fileName }) => fileName, putAttachments);
}
