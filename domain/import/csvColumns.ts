import { foldText } from '@/domain/searchText';

/** The headings that each field goes by, best first, without case, spaces or punctuation. */
const HEADINGS = {
  title: 'title tasktitle taskname task name subject content',
  date: 'duedate due dueon dueat dueby duedatetime datedue date datetime deadline when startdate',
  time: 'duetime time timedue starttime',
  done: 'done isdone completed iscompleted complete finished checked status state',
  completedAt: 'completedat completedon completeddate completedtime completiondate datecompleted',
  body: 'notes note description body details comments comment content',
  allDay: 'allday isallday alldayevent',
  zone: 'timezone zone tz',
  type: 'type',
};

type Field = keyof typeof HEADINGS;

/** For each field, the indexes of the columns that hold it, best first. */
export type Columns = Record<Field, number[]>;

const FIELDS = Object.keys(HEADINGS) as Field[];

/** "Due Date (dd/mm/yyyy)" and "due_date" are both "duedate". */
const simplified = (heading: string): string =>
  foldText(heading).replace(/[([][^()[\]]*[)\]]$|[\s_\-.:?*/]+/g, '');

/** Null for a row that has no title heading. */
export function columnsOf(row: string[]): Columns | null {
  const headings = row.map(simplified);
  const find = (field: Field): number[] =>
    HEADINGS[field]
      .split(' ')
      .flatMap((name) => headings.flatMap((heading, index) => (heading === name ? [index] : [])));

  const [title] = find('title');
  if (title === undefined) return null;
  const columns = Object.fromEntries(
    FIELDS.map((field) => [field, find(field).filter((index) => index !== title)]),
  ) as Columns;
  const isStart = (index: number | undefined): boolean =>
    headings[index ?? -1]?.startsWith('start') ?? false;
  return {
    ...columns,
    title: [title],
    // A start is when a calendar's event is due, but beside a due date it is something else.
    date: columns.date.slice(0, 1),
    time: columns.time.filter((index) => !isStart(index) || isStart(columns.date[0])).slice(0, 1),
    // Todoist's layout. Anywhere else, "type" is a column of the user's own.
    type: headings[title] === 'content' ? columns.type : [],
  };
}

export const usedColumns = (columns: Columns): number[] => Object.values(columns).flat();
