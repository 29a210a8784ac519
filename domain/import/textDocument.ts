import { paragraph } from '@/domain/notes/document';
import type { NoteDocument, NoteNode } from '@/domain/notes/document';
import { forEach } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import { appendItem, checklistItem, readTickBox } from './checklist';
import { linesIn, withPlainEndings } from './lines';

const BULLET = /^([ \t]*)[-*+][ \t]+/;
const MAX_NESTING = 20;

/** A paragraph for each line, except that `- [ ]` lines make checklists, nested by their indent. */
export function* documentFromPlainText(text: string): Steps<NoteDocument> {
  const blocks: NoteNode[] = [];
  let openItems: { indent: number; content: NoteNode[] }[] = [];
  yield* forEach(linesIn(yield* withPlainEndings(text.trimEnd())), (line) => {
    const bullet = BULLET.exec(line);
    const box = bullet && readTickBox(line.slice(bullet[0].length));
    if (!bullet || !box) {
      openItems = [];
      blocks.push(paragraph(line));
      return;
    }
    const indent = bullet[1]!.replaceAll('\t', '    ').length;
    openItems = openItems.filter((item) => item.indent < indent).slice(0, MAX_NESTING);
    const content = [paragraph(line.slice(bullet[0].length + box.length).trimEnd())];
    const siblings = openItems.at(-1)?.content ?? blocks;
    appendItem(siblings, { type: 'taskList' }, checklistItem(box.checked, content));
    openItems.push({ indent, content });
  });
  return { type: 'doc', content: blocks };
}
