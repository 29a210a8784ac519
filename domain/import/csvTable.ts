import { IMPORT_MAX_ROWS } from '@/constants/limits';
import { Refusal } from '@/domain/errors';
import type { Steps } from '@/domain/steps';
import { inThousands, quoted } from './contents';
import { columnsOf, usedColumns } from './csvColumns';
import type { Columns } from './csvColumns';
import { eachRow } from './csvRows';
import type { CsvRow } from './csvRows';
import { withPlainEndings } from './lines';

const SEPARATORS = [',', ';', '\t', '|'];
/** Left around a table that was copied out of a chat or a web page. */
const CLOSING_FENCE = '\n```';
const HEADER_SEARCH = { rows: 30, characters: 32_000 };

export interface CsvTable {
  headings: string[];
  columns: Columns;
  /** The rows under the header that are not blank, with their cells trimmed. */
  rows: CsvRow[];
}

interface Header {
  separator: string;
  number: number;
  headings: string[];
  columns: Columns;
}

/**
 * Title lines and commas inside cells mislead papaparse's own guess at the separator. The header
 * is the first row, under any separator, that names the most columns.
 */
function* findHeader(text: string): Steps<Header | undefined> {
  const known = (header: Header): number => usedColumns(header.columns).length;
  const filled = (header: Header): number => header.headings.filter(Boolean).length;
  const candidates: Header[] = [];
  for (const separator of SEPARATORS) {
    let seen = 0;
    yield* eachRow(text.slice(0, HEADER_SEARCH.characters), separator, ({ number, cells }) => {
      const columns = columnsOf(cells);
      if (columns) candidates.push({ separator, number, headings: cells, columns });
      // A row that names two columns is the header, whatever the tasks below it are called.
      return (!columns || usedColumns(columns).length < 2) && ++seen < HEADER_SEARCH.rows;
    });
  }
  return candidates.sort(
    (a, b) => known(b) - known(a) || filled(b) - filled(a) || a.number - b.number,
  )[0];
}

function withoutClosingFence(text: string): string {
  const trimmed = text.trimEnd();
  return trimmed.endsWith(CLOSING_FENCE) ? trimmed.slice(0, -CLOSING_FENCE.length) : text;
}

export function* readTable(source: string): Steps<CsvTable> {
  const text = withoutClosingFence(yield* withPlainEndings(source));
  const header = yield* findHeader(text);
  if (!header) {
    const firstLine = /\S.{0,200}/.exec(text)?.[0] ?? '';
    throw new Refusal(
      `This file has no title column: it starts with ${quoted(firstLine)}. ` +
        'Name one column Title, Task, Name or Subject.',
    );
  }

  const { separator, headings, columns } = header;
  const rows: CsvRow[] = [];
  let refusal: string | undefined;
  yield* eachRow(text, separator, ({ number, cells }, hasStrayQuote) => {
    if (hasStrayQuote) {
      // The rows after it would be swallowed into one cell.
      refusal = `Row ${number} has a quotation mark that is not closed at the end of its cell. Fix it and pick the file again.`;
    } else if (number > header.number) {
      const isList = headings.length === 1 && cells.length > 1;
      const isHeaderAgain = headings.length > 1 && cells.every((cell, at) => cell === headings[at]);
      if (isList) rows.push({ number, cells: [cells.filter(Boolean).join(`${separator} `)] });
      else if (!isHeaderAgain) rows.push({ number, cells });
    }
    if (rows.length > IMPORT_MAX_ROWS) {
      refusal = `This file is over the limit of ${inThousands(IMPORT_MAX_ROWS)} rows.`;
    }
    return !refusal;
  });
  if (refusal) throw new Refusal(refusal);
  return { headings, columns, rows };
}
