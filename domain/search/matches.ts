import { foldText } from '@/domain/searchText';

const EXCERPT_LENGTH = 120;
/** Short enough that the match is in view on a narrow screen. */
const LEAD_IN_LENGTH = 24;

export interface Span {
  text: string;
  isMatch: boolean;
}

/** The folded words of a query. An item matches when it holds all of them. */
export const searchWords = (query: string): string[] => [...new Set(foldText(query).match(/\S+/g))];

const splitsPair = (text: string, index: number): boolean =>
  (text.charCodeAt(index) & 0xfc00) === 0xdc00;

/** The index of the character in `text` that folds to position `foldedIndex`, found by halving. */
function unfoldedIndex(text: string, foldedIndex: number): number {
  let [start, end, remaining] = [0, text.length, foldedIndex];
  for (;;) {
    let middle = Math.floor((start + end) / 2);
    if (splitsPair(text, middle)) middle += 1;
    if (middle === end) middle -= 2;
    if (middle <= start) return start;
    const { length } = foldText(text.slice(start, middle));
    if (length > remaining) end = middle;
    else [start, remaining] = [middle, remaining - length];
  }
}

/** Cuts a short text into the parts that match one of `words` and the parts between. */
export function markMatches(text: string, words: string[]): Span[] {
  // A letter together with any accents typed after it.
  const letters = text.match(/\P{M}\p{M}*|\p{M}+/gu) ?? [];
  const foldedLetters = letters.map(foldText);
  const folded = foldedLetters.join('');
  const matched = new Uint8Array(folded.length);
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + 1)) {
      matched.fill(1, at, at + word.length);
    }
  }
  const spans: Span[] = [];
  let position = 0;
  letters.forEach((letter, index) => {
    const isMatch = matched
      .subarray(position, (position += foldedLetters[index]!.length))
      .includes(1);
    const last = spans.at(-1);
    if (last?.isMatch === isMatch) last.text += letter;
    else spans.push({ text: letter, isMatch });
  });
  return spans;
}

/** One line of `body` that shows why it matched: for choice, a word that `heading` does not show. */
export function excerptFor(heading: string, body: string, words: string[]): string {
  const foldedHeading = foldText(heading);
  const foldedBody = foldText(body);
  const inBody = words.filter((word) => foldedBody.includes(word));
  const word = inBody.find((each) => !foldedHeading.includes(each)) ?? inBody[0];
  const matchAt = word ? unfoldedIndex(body, foldedBody.indexOf(word)) : 0;

  let start = Math.max(0, matchAt - LEAD_IN_LENGTH);
  if (start > 0) start += body.slice(start, matchAt).search(/\s/) + 1;
  if (splitsPair(body, start)) start += 1;
  const end = start + EXCERPT_LENGTH + Number(splitsPair(body, start + EXCERPT_LENGTH));
  const line = body.slice(start, end).replace(/\s+/g, ' ').trim();
  return `${start > 0 ? '…' : ''}${line}${end < body.length ? '…' : ''}`;
}
