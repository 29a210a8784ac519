import type { NoteNode } from '@/domain/notes/document';

/** The box that starts a checklist item: `[ ]` or `[x]`. */
const TICK_BOX = /^\[([ xX])\](?:[ \t]+|(?=\n)|$)/;

export function readTickBox(text: string): { checked: boolean; length: number } | null {
  const match = TICK_BOX.exec(text);
  return match && { checked: match[1] !== ' ', length: match[0].length };
}

export const checklistItem = (checked: boolean, content: NoteNode[]): NoteNode => ({
  type: 'taskItem',
  attrs: { checked },
  content,
});

/** Adds an item to the list that `blocks` ends with, or starts a list if that is of another type. */
export function appendItem(blocks: NoteNode[], list: NoteNode, item: NoteNode): void {
  const last = blocks.at(-1);
  if (last?.type === list.type) last.content!.push(item);
  else blocks.push({ ...list, content: [item] });
}
