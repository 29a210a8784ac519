import type { Token } from 'markdown-it';
import { documentFromText, paragraph } from '@/domain/notes/document';
import type { NoteDocument, NoteNode } from '@/domain/notes/document';
import type { Steps } from '@/domain/steps';
import { appendItem, checklistItem, readTickBox } from './checklist';
import { withPlainEndings } from './lines';
import { isTooDeep, markdownTokens } from './markdownTokens';
import { documentFromPlainText } from './textDocument';

const DEEPEST_HEADING = 3;
const FRONT_MATTER = /^---[ \t]*\n(?=[\w-]+:)[^]*?\n---[ \t]*(?:\n|$)/;

function addressAfter(token: Token, attribute: string): string {
  const address = [token.attrGet(attribute), token.attrGet('title')].filter(Boolean).join(' ');
  return address && token.markup !== 'autolink' ? ` (${address})` : '';
}

function inlineNodes(tokens: Token[]): NoteNode[] {
  const nodes: NoteNode[] = [];
  const depths = { bold: 0, italic: 0 };
  let address = '';

  function addText(text: string): void {
    if (!text) return;
    const marks = (['bold', 'italic'] as const).filter((type) => depths[type] > 0);
    nodes.push({
      type: 'text',
      text,
      ...(marks.length > 0 && { marks: marks.map((type) => ({ type })) }),
    });
  }

  for (const token of tokens) {
    if (token.tag === 'strong') depths.bold += token.nesting;
    else if (token.tag === 'em') depths.italic += token.nesting;
    else if (token.tag === 'br') nodes.push({ type: 'hardBreak' });
    else if (token.type === 'link_open') address = addressAfter(token, 'href');
    else if (token.type === 'link_close') addText(address);
    else if (token.type === 'image') addText((token.content + addressAfter(token, 'src')).trim());
    else addText(token.content);
  }
  return nodes;
}

function withInline(node: NoteNode, inline: Token): NoteNode {
  const content = inlineNodes(inline.children ?? []);
  return content.length > 0 ? { ...node, content } : node;
}

const linesOf = (text: string): NoteNode[] =>
  text ? documentFromText(text.replace(/\n$/, '')).content : [];

/** The document, a list or an item that is being read. */
interface Container {
  content: NoteNode[];
  /** For a numbered list, that of the item being read. */
  number?: number;
  /** For an item with a box. */
  checked?: boolean;
}

/** The editor cannot mix boxes and bullets in one list, so each run of either is a list. */
function addItem(list: Container, { content, checked }: Container): void {
  const start = list.number;
  if (start !== undefined) list.number = start + 1;
  if (content[0]?.type !== 'paragraph') content.unshift(paragraph(''));
  if (checked !== undefined) {
    appendItem(list.content, { type: 'taskList' }, checklistItem(checked, content));
  } else {
    const kind =
      start === undefined ? { type: 'bulletList' } : { type: 'orderedList', attrs: { start } };
    appendItem(list.content, kind, { type: 'listItem', content });
  }
}

/** Takes the box off the start of an item, and says whether it was ticked. */
function takeTick(inline: Token): boolean | undefined {
  const box = readTickBox(inline.content);
  const first = inline.children?.[0];
  if (!box || !first) return undefined;
  first.content = first.content.slice(box.length);
  return box.checked;
}

/** Adds blocks to the containers that are `open`, innermost last. A quote is not one. */
function addBlocks(open: Container[], tokens: Token[]): void {
  const add = (node: NoteNode): unknown => open.at(-1)!.content.push(node);
  tokens.forEach((token, index) => {
    const inline = tokens[index + 1]!;
    switch (token.type) {
      case 'paragraph_open':
        if (tokens[index - 1]?.type === 'list_item_open') open.at(-1)!.checked = takeTick(inline);
        return add(withInline({ type: 'paragraph' }, inline));
      case 'heading_open': {
        const level = Math.min(Number(token.tag.slice(1)), DEEPEST_HEADING);
        return add(withInline({ type: 'heading', attrs: { level } }, inline));
      }
      case 'hr':
        return add(paragraph('---'));
      case 'fence':
      case 'code_block':
        return linesOf(token.content).forEach(add);
      case 'ordered_list_open':
        return open.push({ content: [], number: Number(token.attrGet('start') ?? 1) });
      case 'bullet_list_open':
      case 'list_item_open':
        return open.push({ content: [] });
      case 'list_item_close':
        return addItem(open.at(-2)!, open.pop()!);
      case 'ordered_list_close':
      case 'bullet_list_close':
        return open.pop()!.content.forEach(add);
    }
  });
}

export function* documentFromMarkdown(source: string, partLength?: number): Steps<NoteDocument> {
  const text = yield* withPlainEndings(source);
  const frontMatter = FRONT_MATTER.exec(text)?.[0] ?? '';
  const content = linesOf(frontMatter);
  const open = [{ content }];
  for (const { tokens, fraction } of markdownTokens(text.slice(frontMatter.length), partLength)) {
    if (tokens.some(isTooDeep)) return yield* documentFromPlainText(text);
    addBlocks(open, tokens);
    yield fraction;
  }
  return content.length > 0 ? { type: 'doc', content } : yield* documentFromPlainText(text);
}
