import { findNote, setBinned } from '@/data/notes';
import { stampAfter, toInstant } from '@/domain/time/moment';
import { commit } from '@/services/core';
import type { Core } from '@/services/core';

const moveNote = (core: Core, id: string, intoBin: boolean): Promise<void> =>
  commit(core, ['notes'], async (tx, now) => {
    const note = await findNote(tx, id);
    if (!note || (note.deletedAt !== null) === intoBin) return;
    const deletedAt = intoBin ? toInstant(now.epochMs) : null;
    await setBinned(tx, { id, deletedAt, updatedAt: stampAfter(note.updatedAt, now) });
  });

export const binNote = (core: Core, id: string): Promise<void> => moveNote(core, id, true);

export const restoreNote = (core: Core, id: string): Promise<void> => moveNote(core, id, false);
