import { noteStates, setNoteState } from '@/data/notes';
import { stampAfter, toInstant } from '@/domain/time/moment';
import { store } from '@/services/core';
import type { Core } from '@/services/core';

const moveNote = (core: Core, id: string, intoBin: boolean): Promise<boolean> =>
  store(core, ['notes'], async (tx, now) => {
    const [note] = await noteStates(tx, [id]);
    if (!note || (note.deletedAt !== null) === intoBin) return false;
    const deletedAt = intoBin ? toInstant(now.epochMs) : null;
    await setNoteState(tx, { ...note, deletedAt, updatedAt: stampAfter(note.updatedAt, now) });
    return true;
  });

/** Says whether there was such a note to move. */
export const binNote = (core: Core, id: string): Promise<boolean> => moveNote(core, id, true);

export async function restoreNote(core: Core, id: string): Promise<void> {
  await moveNote(core, id, false);
}
