import * as v from 'valibot';
import { documentFromText, paragraph } from '@/domain/notes/document';
import type { NoteNode } from '@/domain/notes/document';
import { contentOf } from '@/domain/notes/longDocument';
import { map } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import { toInstant } from '@/domain/time/moment';
import type { Instant } from '@/domain/time/moment';
import { checklistItem } from './checklist';
import { onOneLine, quoted } from './contents';
import type { ImportedNote } from './contents';
import { linesIn, withPlainEndings } from './lines';

const OWN_KEYS = ['textContent', 'listContent', 'userEditedTimestampUsec', 'createdTimestampUsec'];
const YEAR_10000_MS = Date.UTC(10_000, 0);

const Text = v.nullish(v.string(), '');
const Flag = v.nullish(v.boolean(), false);
const Microseconds = v.nullish(v.union([v.number(), v.string()]), 0);
const listOf = <Entries extends v.ObjectEntries>(entries: Entries) =>
  v.nullish(v.array(v.object(entries)), []);

const KEEP_NOTE = v.object({
  title: Text,
  textContent: Text,
  listContent: listOf({ text: Text, isChecked: Flag }),
  isPinned: Flag,
  isTrashed: Flag,
  createdTimestampUsec: Microseconds,
  userEditedTimestampUsec: Microseconds,
  labels: listOf({ name: Text }),
  annotations: listOf({ url: Text }),
  attachments: listOf({ filePath: Text, mimetype: Text }),
});
type KeepNote = v.InferOutput<typeof KEEP_NOTE>;

/** A Takeout archive can hold other products' JSON as well. */
export const isKeepJson = (json: unknown): boolean =>
  typeof json === 'object' && json !== null && OWN_KEYS.some((key) => key in json);

function instantOf(microseconds: number | string): Instant | null {
  const epochMs = Math.floor(Number(microseconds) / 1000);
  return epochMs > 0 && epochMs < YEAR_10000_MS ? toInstant(epochMs) : null;
}

function lastLine({ labels, annotations }: KeepNote): string {
  const part = (name: string, values: string[]): string =>
    values.some(Boolean) ? `${name}: ${[...new Set(values)].filter(Boolean).join(', ')}` : '';
  const names = labels.map(({ name }) => name);
  const links = annotations.map(({ url }) => url);
  return [part('Labels', names), part('Links', links)].filter(Boolean).join(' · ');
}

const linesOf = (text: string): NoteNode[] => documentFromText(text).content;

function* blocksOf(note: KeepNote): Steps<NoteNode[]> {
  const text = yield* withPlainEndings(note.textContent.trimEnd());
  const lines = text ? yield* map(linesIn(text), paragraph) : [];
  const items = yield* map(note.listContent, (item) =>
    checklistItem(item.isChecked, linesOf(item.text)),
  );
  const last = lastLine(note);
  return lines.concat(
    items.length > 0 ? [{ type: 'taskList', content: items }] : [],
    last ? linesOf(last) : [],
  );
}

function mediaName(mime: string): string {
  if (mime.startsWith('image/')) return 'image';
  return mime.startsWith('audio/') ? 'recording' : 'file';
}

export function* readKeepNote(
  json: unknown,
  fileName: string,
): Steps<{ note?: ImportedNote; problems: string[] }> {
  const parsed = v.safeParse(KEEP_NOTE, json, { abortEarly: true });
  if (!parsed.success) {
    const field = quoted(v.getDotPath(parsed.issues[0]) ?? '');
    return { problems: [`${fileName}: skipped, because its ${field} is not as Keep writes it.`] };
  }

  const keep = parsed.output;
  const title = onOneLine(keep.title);
  const problems = keep.attachments.map(
    ({ filePath, mimetype }) =>
      `${title ? quoted(title) : fileName}: the ${mediaName(mimetype)} ${quoted(filePath)} was left out.`,
  );
  const blocks = yield* blocksOf(keep);
  if (!title && blocks.length === 0) {
    return { problems: [...problems, `${fileName}: skipped, because it has no text.`] };
  }
  const created = instantOf(keep.createdTimestampUsec);
  const edited = instantOf(keep.userEditedTimestampUsec);
  const content = blocks.length > 0 ? blocks : [paragraph('')];
  const note = {
    title,
    ...(yield* contentOf({ type: 'doc', content })),
    pinned: keep.isPinned,
    binned: keep.isTrashed,
    createdAt: created ?? edited,
    updatedAt: edited ?? created,
  };
  return { note, problems };
}
