import { listNotes } from '@/data/notes';
import { binNote, restoreNote } from '@/services/notes/binning';
import { core } from '@/services/wiring';
import { createLiveStore } from './liveStore';
import { attempt, offerUndo } from './toasts';

export const useNotes = createLiveStore(['notes'], (limit: number) => listNotes(core.db, limit));

export const sendNoteToBin = (id: string): Promise<boolean> =>
  attempt("Couldn't delete the note", async () => {
    if (await binNote(core, id)) offerUndo('Note moved to Bin', () => restoreNote(core, id));
  });
