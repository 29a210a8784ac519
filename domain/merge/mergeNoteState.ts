import type { NoteState } from '@/domain/notes/note';

/** Each part from the side that changed it last. The text is that of the side whose `editedAt` this has. */
export function mergeNoteState(ours: NoteState, theirs: NoteState): NoteState {
  const newerBy = (stamp: 'updatedAt' | 'editedAt' | 'styledAt'): NoteState =>
    theirs[stamp] > ours[stamp] ? theirs : ours;
  const { updatedAt, deletedAt } = newerBy('updatedAt');
  const { styledAt, pinned, typeface } = newerBy('styledAt');
  const { editedAt } = newerBy('editedAt');
  return { id: ours.id, updatedAt, deletedAt, styledAt, pinned, typeface, editedAt };
}
