// A phrase is read at each keystroke, so a word is shown only to the readers that can start with it.
import type { Cursor, Reader, Table } from './cursor';

/** Stands for any number in digits. */
export const DIGITS = '0';

export type OpeningReader<Value> = Reader<Value> & { openers: string[] };

/** Wordings between `|`, a table of them, or whatever opens another reader. */
export type Openers = string | Table<unknown> | OpeningReader<unknown>;

function firstWordsOf(openers: Openers): string[] {
  if (typeof openers === 'string')
    return openers.split('|').map((wording) => wording.split(' ')[0]!);
  return openers instanceof Map ? [...openers.keys()] : openers.openers;
}

export function opening<Value>(openers: Openers[], read: Reader<Value>): OpeningReader<Value> {
  const words = openers.flatMap(firstWordsOf).map((word) => word.replace(/^\d+$/, DIGITS));
  return Object.assign(read, { openers: [...new Set(words)] });
}

export function longestOf<Value>(readers: OpeningReader<Value>[]): OpeningReader<Value> {
  const byWord = new Map<string, Reader<Value>[]>();
  for (const read of readers) {
    for (const word of read.openers) byWord.set(word, [...(byWord.get(word) ?? []), read]);
  }
  return opening(readers, (cursor: Cursor) => {
    const { kind, text } = cursor.peek();
    const possible = byWord.get(kind === 'digits' ? DIGITS : text);
    return possible && cursor.longest(possible);
  });
}
