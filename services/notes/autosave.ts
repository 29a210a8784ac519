import type { NoteDocument } from '@/domain/notes/document';
import type { NoteDraft } from '@/domain/notes/draft';
import type { Core } from '@/services/core';
import { saveNote } from './editing';

const QUIET_MS = 1000;

export interface AutosaveState {
  draft: NoteDraft;
  isUnsaved: boolean;
  /** What to tell the user, from a failed save until one works. */
  failure: string | null;
}

/** Fetches the text from the editor. Undefined if the editor has been restarted from the draft. */
export type ReadContent = () => Promise<NoteDocument | undefined>;

export interface Autosave {
  state(): AutosaveState;
  subscribe(listener: () => void): () => void;
  change(changes: Partial<Omit<NoteDraft, 'id'>>): void;
  /** The text changed in the editor. It is fetched once per save, not once per key. */
  typed(read: ReadContent): void;
  /** Saves now. Says whether everything is stored. */
  save(): Promise<boolean>;
}

/** Holds an open note, and saves it a second after the last change. */
export function createAutosave(core: Core, opened: NoteDraft, isNew: boolean): Autosave {
  const listeners = new Set<() => void>();
  let state: AutosaveState = { draft: opened, isUnsaved: false, failure: null };
  let unread: ReadContent | undefined;
  let revision = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastSave = Promise.resolve(true);

  function update(changes: Partial<AutosaveState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function touch(): void {
    revision++;
    clearTimeout(timer);
    timer = setTimeout(saveInTurn, QUIET_MS);
    if (!state.isUnsaved) update({ isUnsaved: true });
  }

  async function saveOnce(): Promise<void> {
    clearTimeout(timer);
    const saving = revision;
    const content = await unread?.();
    if (content) update({ draft: { ...state.draft, content } });
    if (saving === revision) unread = undefined;
    await saveNote(core, state.draft, isNew);
    update({ isUnsaved: saving !== revision, failure: null });
  }

  function saveInTurn(): Promise<boolean> {
    lastSave = lastSave.then(async () => {
      try {
        if (state.isUnsaved) await saveOnce();
        return true;
      } catch (error) {
        update({ failure: core.failures.report("Couldn't save the note", error) });
        return false;
      }
    });
    return lastSave;
  }

  return {
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    change(changes) {
      update({ draft: { ...state.draft, ...changes } });
      touch();
    },
    typed(read) {
      unread = read;
      touch();
    },
    async save() {
      while (await saveInTurn()) if (!state.isUnsaved) return true;
      return false;
    },
  };
}
