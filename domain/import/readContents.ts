import { Refusal } from '@/domain/errors';
import type { Moment } from '@/domain/time/moment';
import { decodeText } from './bytes';
import type { DateOrder, ImportContents, Progress } from './contents';
import { readTable } from './csvTable';
import { tasksFromTable } from './csvTasks';
import { withoutExtension } from './formats';
import type { ImportFormat } from './formats';
import { readKeepArchive } from './keepArchive';
import { documentFromMarkdown } from './markdownDocument';
import { documentFromPlainText } from './textDocument';

export interface ImportSource {
  format: ImportFormat;
  fileName: string;
  bytes: Uint8Array;
}

function textOf({ format, bytes }: ImportSource): string {
  const text = decodeText(bytes);
  if (text === null) {
    const how = format === 'csv' ? 'as “CSV UTF-8”' : 'with the encoding UTF-8';
    throw new Refusal(`This file is not UTF-8 text. Save it again ${how}.`);
  }
  if (text.trim() === '') throw new Refusal('This file is empty.');
  return text;
}

/** `dateOrder` counts only for a CSV whose own dates do not settle it. */
export async function readContents(
  source: ImportSource,
  now: Moment,
  progress: Progress = () => undefined,
  dateOrder?: DateOrder,
): Promise<ImportContents> {
  if (source.format === 'keep') return readKeepArchive(source.bytes, progress);
  const text = textOf(source);
  if (source.format === 'csv') return tasksFromTable(readTable(text), now, progress, dateOrder);

  const toDocument = source.format === 'markdown' ? documentFromMarkdown : documentFromPlainText;
  const note = {
    title: withoutExtension(source.fileName),
    contentJson: JSON.stringify(toDocument(text)),
    pinned: false,
    binned: false,
    createdAt: null,
    updatedAt: null,
  };
  return { tasks: [], notes: [note], problems: [] };
}
