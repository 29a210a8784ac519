import { Refusal } from '@/domain/errors';
import { contentOf } from '@/domain/notes/longDocument';
import type { PhraseContext } from '@/domain/phrases/facts';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { stepThrough } from '@/domain/steps';
import type { Progress, Steps } from '@/domain/steps';
import type { Moment } from '@/domain/time/moment';
import { decodeText } from './bytes';
import type { ImportContents } from './contents';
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

function* textIn({ format, bytes }: ImportSource): Steps<string> {
  const text = yield* decodeText(bytes);
  if (text === null) {
    const how = format === 'csv' ? 'as “CSV UTF-8”' : 'with the encoding UTF-8';
    throw new Refusal(`This file is not UTF-8 text. Save it again ${how}.`);
  }
  if (text.trim() === '') throw new Refusal('This file is empty.');
  return text;
}

function* readTextFile(source: ImportSource, context: PhraseContext): Steps<ImportContents> {
  const text = yield* textIn(source);
  if (source.format === 'csv') return yield* tasksFromTable(yield* readTable(text), context);

  const toDocument = source.format === 'markdown' ? documentFromMarkdown : documentFromPlainText;
  const note = {
    title: withoutExtension(source.fileName),
    ...(yield* contentOf(yield* toDocument(text))),
    pinned: false,
    binned: false,
    createdAt: null,
    updatedAt: null,
  };
  return { tasks: [], notes: [note], problems: [] };
}

/** `dateOrder` counts only for a CSV whose own dates do not settle it. */
export const readContents = (
  source: ImportSource,
  now: Moment,
  progress: Progress = () => undefined,
  { dateOrder, weekStart = DEFAULT_SETTINGS.weekStart }: Partial<Omit<PhraseContext, 'now'>> = {},
): Promise<ImportContents> =>
  source.format === 'keep'
    ? readKeepArchive(source.bytes, progress)
    : stepThrough(readTextFile(source, { now, weekStart, dateOrder }), progress);
