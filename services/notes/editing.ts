import { NOTE_MAX_BYTES } from '@/constants/limits';
import { findNote, putNotes } from '@/data/notes';
import { deleteRows } from '@/data/rows';
import { Refusal } from '@/domain/errors';
import { plainText } from '@/domain/notes/document';
import { isLoadableDocument, readDocument } from '@/domain/notes/documentCheck';
import type { NoteDraft } from '@/domain/notes/draft';
import { stampAfter, toInstant } from '@/domain/time/moment';
import { store } from '@/services/core';
import type { Core } from '@/services/core';

export const UNLOADABLE = "This note can't be shown. It is kept as it was.";

export async function openNote(core: Core, id: string): Promise<NoteDraft> {
  const note = await findNote(core.db, id);
  if (!note) throw new Refusal('This note no longer exists.');
  const content = readDocument(note.contentJson);
  if (!content) throw new Refusal(UNLOADABLE);
  return { id, title: note.title, typeface: note.typeface, pinned: note.pinned, content };
}

/** A note that `isNew` is not kept while it is empty, even if an earlier save stored it. */
export async function saveNote(core: Core, draft: NoteDraft, isNew: boolean): Promise<void> {
  const { content, ...fields } = draft;
  if (!isLoadableDocument(content)) {
    throw new Refusal("Couldn't save this formatting. Take back the last change, then try again.");
  }
  const text = plainText(content);
  const written = draft.title + text;
  if (new TextEncoder().encode(written).length > NOTE_MAX_BYTES) {
    throw new Refusal(`A note holds up to ${NOTE_MAX_BYTES / 2 ** 20} MB. Shorten it to save it.`);
  }
  await store(core, ['notes'], async (tx, now) => {
    if (isNew && written.trim() === '') return deleteRows(tx, 'notes', [draft.id]);
    const stored = await findNote(tx, draft.id);
    const createdAt = stored?.createdAt ?? toInstant(now.epochMs);
    const updatedAt = stored ? stampAfter(stored.updatedAt, now) : createdAt;
    const deletedAt = stored?.deletedAt ?? null;
    const contentJson = JSON.stringify(content);
    const hasSameText = stored?.title === draft.title && stored.contentJson === contentJson;
    const hasSameStyle = stored?.pinned === draft.pinned && stored.typeface === draft.typeface;
    const stamps = {
      createdAt,
      updatedAt,
      editedAt: hasSameText ? stored.editedAt : updatedAt,
      styledAt: hasSameStyle ? stored.styledAt : updatedAt,
    };
    return putNotes(tx, [{ ...fields, ...stamps, contentJson, text, deletedAt }]);
  });
}
