import MarkdownIt from 'markdown-it';
import type { Token } from 'markdown-it';
import { documentFromText, paragraph } from '@/domain/notes/document';
import type { NoteDocument, NoteNode } from '@/domain/notes/document';
import { appendItem, checklistItem, readTickBox } from './checklist';
import { documentFromPlainText } from './textDocument';

const MAX_NESTING = 100;
const DEEPEST_HEADING = 3;
const FRONT_MATTER = /^---[ \t]*\n(?=[\w-]+:)[^]*?\n---[ \t]*(?:\n|$)/;

// With these rules off, what they would have taken apart stays as it was typed.
const parser = new MarkdownIt({ maxNesting: MAX_NESTING }).disable([
  'table',
  'strikethrough',
  'reference',
]);
// An address only ever becomes text, so none needs refusing or encoding.
parser.validateLink = () => true;
parser.normalizeLink = parser.normalizeLinkText = (address) => address;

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

const linesOf = (text: string): NoteNode[] => documentFromText(text.replace(/\n$/, '')).content;

/** Reads the tokens in order. Each method stops after the token that closes what it reads. */
class BlockReader {
  private at = 0;

  constructor(private readonly tokens: Token[]) {}

  private next(): Token | undefined {
    const token = this.tokens[this.at++];
    return token && token.nesting >= 0 ? token : undefined;
  }

  blocks(): NoteNode[] {
    const groups: NoteNode[][] = [];
    for (let token = this.next(); token; token = this.next()) groups.push(this.block(token));
    return groups.flat();
  }

  private block(token: Token): NoteNode[] {
    switch (token.type) {
      case 'paragraph_open':
        return [this.line({ type: 'paragraph' })];
      case 'heading_open': {
        const level = Math.min(Number(token.tag.slice(1)), DEEPEST_HEADING);
        return [this.line({ type: 'heading', attrs: { level } })];
      }
      case 'bullet_list_open':
      case 'ordered_list_open':
        return this.lists(token);
      case 'blockquote_open':
        return this.blocks();
      case 'hr':
        return [paragraph('---')];
      default:
        return linesOf(token.content);
    }
  }

  private line(node: NoteNode): NoteNode {
    this.at += 2;
    return withInline(node, this.tokens[this.at - 2]!);
  }

  /** Takes the box off the item that is about to be read, and says whether it was ticked. */
  private takeTick(): boolean | undefined {
    if (this.tokens[this.at]?.type !== 'paragraph_open') return undefined;
    const inline = this.tokens[this.at + 1]!;
    const box = readTickBox(inline.content);
    const first = inline.children?.[0];
    if (!box || !first) return undefined;
    first.content = first.content.slice(box.length);
    return box.checked;
  }

  /** The editor cannot mix boxes and bullets in one list, so each run of either is a list. */
  private lists(opening: Token): NoteNode[] {
    const lists: NoteNode[] = [];
    for (let start = Number(opening.attrGet('start') ?? 1); this.next(); start++) {
      const checked = this.takeTick();
      const content = this.blocks();
      if (content[0]?.type !== 'paragraph') content.unshift(paragraph(''));
      if (checked !== undefined) {
        appendItem(lists, { type: 'taskList' }, checklistItem(checked, content));
      } else {
        const list =
          opening.tag === 'ol' ? { type: 'orderedList', attrs: { start } } : { type: 'bulletList' };
        appendItem(lists, list, { type: 'listItem', content });
      }
    }
    return lists;
  }
}

export function documentFromMarkdown(source: string): NoteDocument {
  const text = source.replace(/\r\n?/g, '\n');
  const frontMatter = FRONT_MATTER.exec(text)?.[0] ?? '';
  const tokens = parser.parse(text.slice(frontMatter.length), {});
  // The parser drops whatever lies deeper than its limit.
  if (tokens.some(({ level }) => level >= MAX_NESTING - 1)) return documentFromPlainText(text);
  const content = (frontMatter ? linesOf(frontMatter) : []).concat(
    new BlockReader(tokens).blocks(),
  );
  return content.length > 0 ? { type: 'doc', content } : documentFromPlainText(text);
}
