import MarkdownIt from 'markdown-it';
import type { Token } from 'markdown-it';
import { safeCut } from '@/domain/steps';
import { startOfLine } from './lines';

const MAX_NESTING = 100;
const CHARACTERS_PER_PART = 12 * 1024;
const MARKED = ['li', 'blockquote'];
const CONTAINERS = ['ul', 'ol', ...MARKED];

// With these rules off, what they would have taken apart stays as it was typed.
const parser = new MarkdownIt({ maxNesting: MAX_NESTING }).disable([
  'table',
  'strikethrough',
  'reference',
]);
// An address only ever becomes text, so none needs refusing or encoding.
parser.validateLink = () => true;
parser.normalizeLink = parser.normalizeLinkText = (address) => address;

/** The parser drops whatever lies deeper than its limit. */
export const isTooDeep = ({ level }: Token): boolean => level >= MAX_NESTING - 1;

/** A place between two blocks. */
interface Cut {
  /** Of the first token after it. */
  index: number;
  line: number;
  /** The opening tokens of the lists, items and quotes that it lies in. */
  open: Token[];
}

/** The place after each paragraph, heading, rule, block of code and empty item. */
function cutsIn(tokens: Token[]): Cut[] {
  const cuts: Cut[] = [];
  let open: Token[] = [];
  tokens.forEach((token, index) => {
    const opening = token.nesting < 0 ? open.at(-1)! : token;
    if (token.nesting !== 0) open = token.nesting > 0 ? [...open, token] : open.slice(0, -1);
    const isWhole = token.nesting <= 0 && token.type !== 'inline';
    const holdsBlocks = CONTAINERS.includes(token.tag) && tokens[index - 1] !== opening;
    if (isWhole && !holdsBlocks) cuts.push({ index: index + 1, line: opening.map![1], open });
  });
  return cuts;
}

const lineCount = (text: string): number => text.replace(/\n$/, '').split('\n').length;

const isUnclosedFence = ({ type, content, map }: Token): boolean =>
  type === 'fence' && content !== '' && map![1] - map![0] === 1 + lineCount(content);

/** Lines that go before a part to open again what the part before it left open. */
interface Lead {
  text: string;
  /** What they parse to, which has been given out already. */
  repeated: Token[];
  /** What closes the same blocks, should the lead not open them. */
  closing: Token[];
}

const NO_LEAD: Lead = { text: '', repeated: [], closing: [] };

/** The first `count` bullets, numbers or quote marks of a line, with their spacing. */
const markersOf = (line: string, count: number): string =>
  new RegExp(`^(?:\\s*(?:[-*+>]|\\d+[.)])){0,${count}}[ \t]*`).exec(`${line.trimEnd()} `)![0];

function leadFor(source: string, tokens: Token[], { index, open }: Cut, fence?: Token): Lead {
  const lines = source.split('\n');
  const starts = open.filter(({ tag }) => MARKED.includes(tag)).map(({ map }) => map![0]);
  const fenceLine = fence?.map![0];
  const reopening = [...new Set(starts)]
    .filter((line) => line !== fenceLine)
    .map(
      (line) => `${markersOf(lines[line]!, starts.filter((each) => each === line).length)}x\n\n`,
    );
  const text = reopening.join('') + (fenceLine === undefined ? '' : `${lines[fenceLine]}\n`);
  const own = parser.parse(text, {});
  const after = tokens.slice(index);
  return {
    text,
    repeated: own.slice(0, own.length - open.length - (fence ? 1 : 0)),
    closing: open.map(({ level }) => after.find((token) => token.level === level)!).reverse(),
  };
}

/** Whether the lead's tokens are all that it gave, and leave the right blocks open. */
function isLedRightly(tokens: Token[], { repeated, closing }: Lead): boolean {
  const open: string[] = [];
  for (const [index, { type, tag, content, nesting }] of repeated.entries()) {
    if (tokens[index]?.type !== type || tokens[index].content !== content) return false;
    if (nesting > 0) open.unshift(tag);
    if (nesting < 0) open.shift();
  }
  return open.join() === closing.map(({ tag }) => tag).join();
}

/** Whole lines, or else whole words. */
function nextPart(text: string, start: number, length: number): string {
  const most = text.slice(start, safeCut(text, start + length));
  if (start + most.length >= text.length) return most;
  return most.slice(0, most.lastIndexOf('\n') + 1 || most.lastIndexOf(' ') + 1 || most.length);
}

/**
 * The text's tokens a part at a time, since the parser cannot pause. They are those of the whole,
 * except that a paragraph or quote longer than a part goes on as another.
 */
export function* markdownTokens(
  text: string,
  partLength = CHARACTERS_PER_PART,
): Generator<{ tokens: Token[]; fraction: number }> {
  let lead = NO_LEAD;
  for (let start = 0; start < text.length;) {
    const fraction = start / text.length;
    const part = nextPart(text, start, partLength);
    const source = lead.text + part;
    const tokens = parser.parse(source, {});
    if (!isLedRightly(tokens, lead)) {
      yield { tokens: lead.closing, fraction };
      lead = NO_LEAD;
      continue;
    }
    const first = lead.repeated.length;
    if (start + part.length === text.length) return yield { tokens: tokens.slice(first), fraction };

    const cuts = cutsIn(tokens).filter(({ index }) => index > first);
    // The last block may go on in the next part, so it is read again there unless it is alone.
    const last = cuts.pop();
    const cut =
      cuts.filter(({ open }) => open.every(({ tag }) => tag !== 'blockquote')).pop() ?? cuts.pop();
    const end = cut ?? last;
    start += cut ? startOfLine(source, cut.line) - lead.text.length : part.length;
    if (!end) continue;
    yield { tokens: tokens.slice(first, end.index), fraction };
    const block = tokens[end.index - 1]!;
    lead = leadFor(source, tokens, end, !cut && isUnclosedFence(block) ? block : undefined);
  }
}
