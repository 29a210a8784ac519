import { newId } from '@/domain/ids';
import { documentFromText } from './document';
import type { NoteDocument } from './document';
import type { Note } from './note';

/** What the editor can change of a note. */
export interface NoteDraft extends Pick<Note, 'id' | 'title' | 'typeface' | 'pinned'> {
  content: NoteDocument;
}

export const newNoteDraft = (text = ''): NoteDraft => ({
  id: newId(),
  title: '',
  typeface: 'oxanium',
  pinned: false,
  content: documentFromText(text),
});
