import { TITLE_MAX_LENGTH } from '@/constants/limits';
import type { PhraseContext } from '@/domain/phrases/facts';
import { forEach } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import { epochMsAt, toInstant } from '@/domain/time/moment';
import { onOneLine, quoted } from './contents';
import type { ImportContents, ImportedTask } from './contents';
import { usedColumns } from './csvColumns';
import { readFileDates } from './csvDates';
import type { FileDates } from './csvDates';
import type { CsvRow } from './csvRows';
import type { CsvTable } from './csvTable';

const ROWS_PER_STEP = 100;

const words = (list: string): Set<string> => new Set(list.split(/, ?/));
/** TickTick writes 2 for a task that is done and archived. */
const YES = words(
  'yes, y, x, [x], true, t, 1, 1.0, 2, 100%, done, complete, completed, finished, closed, resolved, checked, ✓, ✔, ✔️, ☑, ☑️, ✅, ja, wahr, oui, vrai, sí, si, verdadero',
);
const NO = words(
  ', no, n, [ ], [], false, f, 0, 0.0, 0%, -, open, todo, to do, to-do, not done, not started, incomplete, pending, active, in progress, doing, waiting, none, next action, needsaction, unchecked, ☐, nein, falsch, non, faux, falso',
);
/** What spreadsheets and databases write for an empty cell. */
const NOTHING = /^(?:[-–—]|n\/a|#n\/a|na|null|none|nan|nat|no date)$/i;

const valuesIn = ({ cells }: CsvRow, indexes: number[]): string[] =>
  indexes.map((index) => cells[index] ?? '').filter(Boolean);

function valueIn({ cells }: CsvRow, [index = -1]: number[]): string {
  const cell = cells[index] ?? '';
  return NOTHING.test(cell) ? '' : cell;
}

/** Not `join`, which would copy a task's whole body again for each note row under it. */
const paragraphs = (parts: string[]): string =>
  parts.reduce((text, part) => (text && part ? `${text}\n\n${part}` : text || part), '');

/** A title is one line of limited length. */
function splitTitle(cell: string): [title: string, rest: string] {
  const line = onOneLine(cell);
  if (line.length <= TITLE_MAX_LENGTH) return [line, ''];
  const title = [...line.slice(0, TITLE_MAX_LENGTH * 2)].slice(0, TITLE_MAX_LENGTH).join('');
  return [title.trimEnd(), line.slice(title.length).trimStart()];
}

type Completion = Pick<ImportedTask, 'status' | 'completedAt' | 'completedOn'>;

/** A done task whose file gives no date has none, so that it does not count as done today. */
function completionOf(
  cells: string[],
  dates: FileDates,
  zone: string,
  report: (problem: string) => void,
): Completion {
  let isDone = false;
  let unknown: string | undefined;
  for (const cell of cells) {
    const word = cell.toLowerCase();
    if (YES.has(word)) isDone = true;
    else if (!NO.has(word) && !NOTHING.test(cell)) {
      const when = dates.past(cell);
      if (when) {
        const completedAt = toInstant(epochMsAt(`${when.date}T${when.time}`, zone));
        return { status: 'done', completedAt, completedOn: when.date };
      }
      unknown ??= cell;
    }
  }
  if (!isDone && unknown) report(`${quoted(unknown)} is not a word for done, so the task is open`);
  return { status: isDone ? 'done' : 'open', completedAt: null, completedOn: null };
}

function* unusedHeadings({ headings, columns, rows }: CsvTable): Steps<string[]> {
  const used = usedColumns(columns);
  const filled = new Set<number>();
  yield* forEach(rows, ({ cells }) => cells.forEach((cell, index) => cell && filled.add(index)));
  return headings.filter((heading, index) => heading && filled.has(index) && !used.includes(index));
}

export function* tasksFromTable(table: CsvTable, context: PhraseContext): Steps<ImportContents> {
  const { headings, columns, rows } = table;
  const doneColumns = [...columns.done, ...columns.completedAt];
  const dateCells: Record<'due' | 'other', string[]> = { due: [], other: [] };
  yield* forEach(rows, (row) => {
    dateCells.due.push(valueIn(row, columns.date));
    dateCells.other.push(...valuesIn(row, doneColumns));
  });
  const dates = yield* readFileDates(dateCells, context);
  const tasks: ImportedTask[] = [];
  const problems: string[] = [];
  let taskAbove: ImportedTask | undefined;

  function readRow(row: CsvRow): void {
    const [text = ''] = valuesIn(row, columns.title);
    const report = (problem: string): void =>
      void problems.push(`Row ${row.number}${text && ` (${quoted(text)})`}: ${problem}.`);
    const type = valueIn(row, columns.type).toLowerCase();
    // Todoist's view settings, which are not the user's content.
    if (type === 'meta') return;
    if (type === 'note') {
      if (taskAbove) taskAbove.body = paragraphs([taskAbove.body, text]);
      else report('skipped, because it is a note with no task above it');
      return;
    }
    taskAbove = undefined;
    if (type === 'section') return report('skipped, because it is a section, not a task');
    if (!text) return report('skipped, because it has no title');

    const allDay = valueIn(row, columns.allDay).toLowerCase();
    const {
      dueDate,
      dueTime,
      repeat = null,
      problem,
    } = dates.due({
      date: valueIn(row, columns.date),
      time: valueIn(row, columns.time),
      zone: valueIn(row, columns.zone),
      isAllDay: allDay ? YES.has(allDay) : undefined,
    });
    if (problem) report(problem);
    const surplus = row.cells.slice(headings.length).filter(Boolean).join(', ');
    if (surplus) report('it has more cells than the header, and the rest went into its notes');
    const [title, restOfTitle] = splitTitle(text);
    const completion = completionOf(valuesIn(row, doneColumns), dates, context.now.zone, report);
    const isDone = completion.status === 'done';
    if (repeat && isDone) report('it is done, so it does not repeat');
    taskAbove = {
      title,
      body: paragraphs([restOfTitle, ...valuesIn(row, columns.body), surplus]),
      dueDate,
      dueTime,
      repeat: isDone ? null : repeat,
      ...completion,
    };
    tasks.push(taskAbove);
  }

  for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
    yield start / rows.length;
    rows.slice(start, start + ROWS_PER_STEP).forEach(readRow);
  }
  const { openDateOrder } = dates;
  return { tasks, notes: [], problems, openDateOrder, unusedColumns: yield* unusedHeadings(table) };
}
