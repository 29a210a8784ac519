import { putNotes } from '@/data/notes';
import { newId } from '@/domain/ids';
import { documentFromText, paragraph, plainText } from '@/domain/notes/document';
import type { Note } from '@/domain/notes/note';
import { toInstant } from '@/domain/time/moment';
import type { Core } from '@/services/core';

/** Stores a note as it is given, with none of the editor's checks. */
export async function storeNote(core: Core, text: string, fields: Partial<Note> = {}) {
  const stamp = toInstant(core.clock.now().epochMs);
  const note: Note = {
    id: newId(),
    title: '',
    contentJson: JSON.stringify(documentFromText(text)),
    typeface: 'oxanium',
    pinned: false,
    createdAt: stamp,
    updatedAt: stamp,
    editedAt: stamp,
    styledAt: stamp,
    deletedAt: null,
    ...fields,
  };
  await putNotes(core.db, [{ ...note, text: plainText(JSON.parse(note.contentJson)) }]);
  return note;
}

const item = (text: string) => ({ type: 'listItem', content: [paragraph(text)] });
const tick = (text: string, checked: boolean, ...nested) => ({
  type: 'taskItem',
  attrs: { checked },
  content: [paragraph(text), ...nested],
});

/** One of each node and mark that a note can hold. */
export const EVERY_FORMAT = {
  type: 'doc',
  content: [
    ...['Lisbon', 'Getting there', 'Trams'].map((text, index) => ({
      type: 'heading',
      attrs: { level: index + 1 },
      content: [{ type: 'text', text }],
    })),
    {
      type: 'paragraph',
      content: [
        { type: 'text', marks: [{ type: 'bold' }], text: 'Leave by six' },
        { type: 'hardBreak' },
        { type: 'text', marks: [{ type: 'italic' }], text: 'Gate closes early' },
      ],
    },
    { type: 'bulletList', content: [item('Alfama'), item('Belém')] },
    { type: 'orderedList', attrs: { start: 3 }, content: [item('Check in')] },
    {
      type: 'taskList',
      content: [
        tick('Passport', true),
        tick('Pack', false, { type: 'taskList', content: [tick('Charger', false)] }),
      ],
    },
    paragraph(''),
  ],
};
