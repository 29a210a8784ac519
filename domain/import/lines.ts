import { mapText } from '@/domain/steps';
import type { Steps } from '@/domain/steps';

/** With "\n" for every kind of line ending. */
export const withPlainEndings = (text: string): Steps<string> =>
  mapText(text, (piece) => piece.replace(/\r\n?/g, '\n'));

/** As `split('\n')`, one line at a time. */
export function* linesIn(text: string): Generator<string> {
  let start = 0;
  for (let end; (end = text.indexOf('\n', start)) >= 0; start = end + 1)
    yield text.slice(start, end);
  yield text.slice(start);
}

/** The index at which a line starts, counting lines from 0. */
export function startOfLine(text: string, line: number): number {
  let index = 0;
  for (let count = 0; count < line; count++) index = text.indexOf('\n', index) + 1;
  return index;
}
