import Papa from 'papaparse';
import type { Steps } from '@/domain/steps';
import { startOfLine } from './lines';

const CHARACTERS_PER_PART = 16 * 1024;

export interface CsvRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

/** People type a space after the separator, and papaparse then takes the quotes for text. */
function withoutSpaceBeforeQuotes(part: string, separator: string, mayEndInCell: boolean): string {
  if (!part.includes(' "')) return part;
  const quotedCell = `"[^"]*(?:""[^"]*)*${mayEndInCell ? '"?' : '"'}`;
  return part.replace(new RegExp(`(^|[${separator}]) *(${quotedCell})`, 'gm'), '$1$2');
}

/** Calls `take` with each row that is not blank, until it returns false. */
export function* eachRow(
  text: string,
  separator: string,
  take: (row: CsvRow, hasStrayQuote: boolean) => boolean,
  partLength = CHARACTERS_PER_PART,
): Steps {
  const parser = new Papa.Parser({ delimiter: separator, newline: '\n' });
  let number = 0;
  for (let start = 0, length = partLength; ; yield) {
    const part = text.slice(start, start + length);
    const hasMore = start + length < text.length;
    const tidied = withoutSpaceBeforeQuotes(part, separator, hasMore);
    // While more follows, the last row may be cut short, and is left for the next part.
    const { data, errors, meta }: Papa.ParseResult<string[]> = parser.parse(tidied, 0, hasMore);
    for (const [index, row] of data.entries()) {
      number += 1;
      const cells = row.map((cell) => cell.trim());
      if (cells.some(Boolean) && !take({ number, cells }, errors[0]?.row === index)) return;
    }
    if (!hasMore) return;
    start += startOfLine(part, tidied.slice(0, meta.cursor).split('\n').length - 1);
    length = data.length > 0 ? partLength : length * 2;
  }
}
