// A phrase as a row of items, each an ordinary word or the words of a part.
import type { Cursor } from '@/domain/phrases/cursor';
import type { Reading } from '@/domain/phrases/facts';
import { findParts } from '@/domain/phrases/parts';
import { isBetweenWords } from '@/domain/phrases/tokens';
import { FUNCTION_WORDS, wordSet } from '@/domain/phrases/wordClasses';
import { remembered } from '@/domain/remembered';

export interface Span {
  start: number;
  end: number;
}

export interface Item extends Span {
  /** In lower case. */
  text: string;
  typed: string;
  firstWord: string;
  /** A link or a quotation. */
  isLiteral: boolean;
  part?: Reading;
  /** Its neighbours, unless punctuation comes between. */
  previous?: Item;
  next?: Item;
}

const SAME_WORDS = new Map([
  ['and then', 'then'],
  ['&', 'and'],
  ['+', 'and'],
  ['@', 'at'],
]);

export function itemsOf(cursor: Cursor): Item[] {
  const { tokens, text, phrase } = cursor;
  const parts = new Map(findParts(cursor).map((part) => [part.from, part]));
  const items: Item[] = [];
  let previous: Item | undefined;
  for (let from = 0, to; from < tokens.length; from = to) {
    const { start, kind, text: first } = tokens[from]!;
    const part = parts.get(from);
    to = part?.to ?? from + 1;
    if (!part && kind === 'break' && !SAME_WORDS.has(first)) {
      previous = undefined;
      continue;
    }
    if (first === 'and' && tokens[to]?.text === 'then' && !part) to++;
    while (!isBetweenWords(tokens, to)) to++;
    const { end } = tokens[to - 1]!;
    const written = text.slice(start, end);
    const words = SAME_WORDS.get(written) ?? written;
    const typed = phrase.slice(start, end);
    const item = {
      start,
      end,
      text: words,
      typed,
      firstWord: words.split(' ', 1)[0]!,
      isLiteral: kind === 'literal',
      part,
      previous,
    };
    if (previous) previous.next = item;
    items.push((previous = item));
  }
  return items;
}

/** A noun, verb or adjective, as far as can be told. */
export const isContentWord = (item: Item | undefined): boolean =>
  !!item && /^\p{L}/u.test(item.text) && !FUNCTION_WORDS.has(item.firstWord);

const wordsIn = remembered(wordSet);

/** `words` are between spaces. */
export const isPrecededBy = ({ previous }: Item, words: string): boolean =>
  !!previous && wordsIn(words).has(previous.text);

export const isFollowedBy = ({ next }: Item, words: string): boolean =>
  !!next && wordsIn(words).has(next.text);
