export interface Token {
  /** In lower case. */
  text: string;
  start: number;
  end: number;
  /** A `joint` holds a word together, as in "3:15" or "£5". A `literal` is a link or a quotation. */
  kind: 'letters' | 'digits' | 'joint' | 'break' | 'literal';
  /** No space comes before it. */
  isGlued: boolean;
}

const CHUNK = /"[^"]+"|\S+/g;
const PIECE = /(\d{1,3}(?:,\d{3})+(?!\d)|\d+)|(\p{L}[\p{L}\p{M}]*(?:'\p{L}+)?)|\S/gu;
const ONE_WORD = /^[a-z]+$/;
const LITERAL =
  /^".+"$|:\/\/|www\.|[_\\]|^#|\.(?:com?|org|net|edu|gov|io|uk|pdf|docx?|xlsx?|pptx?|txt|csv|md|jpe?g|png|zip)\b/;
const SIGNS = '£$€¥₹%#~<>=°';
const JOINTS = ".:'-/";

/** With every character in its old place: lower-casing beyond ASCII can change the length. */
export const plainly = (phrase: string): string =>
  phrase
    .replace(/[A-Z]+/g, (letters) => letters.toLowerCase())
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s/g, ' ');

function piecesOf(chunk: string, offset: number): Token[] {
  const pieces: Token[] = [];
  for (let match; (match = PIECE.exec(chunk));) {
    const [text, digits, letters] = match;
    const start = offset + match.index;
    const mark = SIGNS.includes(text) ? 'joint' : 'break';
    const kind = digits ? 'digits' : letters ? 'letters' : mark;
    pieces.push({ text, start, end: start + text.length, kind, isGlued: match.index > 0 });
  }
  const isBreak = (index: number): boolean => (pieces[index]?.kind ?? 'break') === 'break';
  pieces.forEach((piece, index) => {
    if (JOINTS.includes(piece.text) && !isBreak(index - 1) && !isBreak(index + 1))
      piece.kind = 'joint';
  });
  return pieces;
}

/** `text` is as `plainly` gives it. */
export function tokensOf(text: string): Token[] {
  const tokens: Token[] = [];
  for (let match; (match = CHUNK.exec(text));) {
    const { 0: chunk, index: start } = match;
    const kind = ONE_WORD.test(chunk) ? 'letters' : LITERAL.test(chunk) && 'literal';
    if (kind) tokens.push({ text: chunk, start, end: start + chunk.length, kind, isGlued: false });
    else tokens.push(...piecesOf(chunk, start));
  }
  return tokens;
}

/** Whether the place before the token at `index` is outside any word. */
export function isBetweenWords(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  return !token?.isGlued || token.kind === 'break' || tokens[index - 1]!.kind === 'break';
}
