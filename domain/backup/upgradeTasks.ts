// Version 1 kept a row for each done occurrence of a repeat, and one open row that held the rule.
// Nothing here reads a clock or makes an id, so two phones name the same occurrence alike.
import type { RepeatRule } from '@/domain/repeats/rule';
import { isSingle, NEVER, untouched } from '@/domain/series/series';
import type { Series, StoredOccurrence, Timeline } from '@/domain/series/series';
import {
  BEGINNING,
  compareSlots,
  earlier,
  later,
  occurrenceId,
  slotAt,
  slotOf,
} from '@/domain/series/slot';
import type { OccurrenceName, Slot } from '@/domain/series/slot';
import { forEach, map } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import type { TaskDraft } from '@/domain/tasks/draft';
import type { TaskEdit } from '@/domain/tasks/edit';
import { contentOf } from '@/domain/tasks/task';
import type { Attachment } from '@/domain/tasks/task';
import { toInstant } from '@/domain/time/moment';
import type { Instant } from '@/domain/time/moment';
import type { Records } from './version1';

export type Version1Task = Records['tasks'][number];
type Version1Draft = Version1Task & Pick<TaskDraft, 'attachments'>;
export interface Version1Edit {
  task: Version1Task | null;
  initial: Version1Draft;
  draft: Version1Draft;
}

/** The rows of one series. `head` is the one that it went on from or ended with. */
interface Family {
  id: string;
  head: Version1Task | undefined;
  rows: Version1Task[];
}

const slotOfRow = (row: Version1Task): Slot =>
  row.occurrenceDate ? slotAt(row.occurrenceDate, row.occurrenceTime) : slotOf(row);

const ruleOf = ({ repeat, occurrenceTime }: Version1Task): RepeatRule | null =>
  repeat && { ...repeat, times: occurrenceTime ? [occurrenceTime] : [] };

/** Whether `updatedAt` is that of an edit, and not of a tick or a deletion. */
function endsInEdit({ updatedAt, deletedAt, completedAt }: Version1Task): boolean {
  const closedAt = deletedAt ?? completedAt;
  return !closedAt || Date.parse(updatedAt) > Date.parse(closedAt) + 1000;
}

/**
 * The earliest that the user can last have edited a series. A tick hid the real time, and taking the
 * tick's would let it put old text back in a merge.
 */
function lastEdit(head: Version1Task, rows: Version1Task[]): Instant {
  const forerunners = new Map(head.pristine ? rows.map((row) => [row.successorId, row]) : []);
  let row = head;
  for (let before; row.pristine && (before = forerunners.get(row.id)); row = before) {
    forerunners.delete(row.id);
  }
  if (row !== head || row.pristine || !endsInEdit(row)) return row.createdAt;
  // One that was certainly never edited gives way to a copy that may have been.
  return row.updatedAt === row.createdAt ? toInstant(Date.parse(row.createdAt) - 1) : row.updatedAt;
}

function seriesOf({ id, head, rows }: Family): Series {
  const { title, body, color, attachmentIds, alertStyle, manualOrder } = head ?? rows.at(-1)!;
  const editedAt = head ? lastEdit(head, rows) : NEVER;
  const from = head && slotOfRow(head);
  const isOver = head?.repeat ? head.status === 'done' : rows.length > 1;
  return {
    id,
    title: head ? title : '',
    body: head ? body : '',
    color,
    attachmentIds: head ? attachmentIds : [],
    phases: from ? [{ from, through: isOver ? from : null, repeat: ruleOf(head) }] : [],
    reminders: typeof head?.reminderOffsetMin === 'number' ? [head.reminderOffsetMin] : [],
    alertStyle,
    manualOrder,
    createdAt: rows.map((row) => row.createdAt).reduce(earlier),
    deletedAt: head?.status === 'open' ? head.deletedAt : null,
    updatedAt: head ? rows.map((row) => row.updatedAt).reduce(later) : NEVER,
    editedAt,
    styledAt: editedAt,
    scheduledAt: editedAt,
  };
}

function recordOf(row: Version1Task, seriesId: string, isAlone: boolean): StoredOccurrence | null {
  const { status, dueDate, dueTime, snoozedUntil, updatedAt } = row;
  const slot = slotOfRow(row);
  const isMoved = slotOf(row) !== slot;
  if (status === 'open' && !isMoved && !snoozedUntil) return null;
  const movedAt = isMoved ? updatedAt : NEVER;
  const record = Object.assign(untouched({ seriesId, slot }), {
    status,
    dueDate,
    dueTime,
    isMoved,
    updatedAt,
    movedAt,
  });
  if (status === 'open') return Object.assign(record, { snoozedUntil });
  return Object.assign(record, {
    own: isAlone ? null : { ...contentOf(row), editedAt: endsInEdit(row) ? updatedAt : NEVER },
    completedAt: row.completedAt,
    completedOn: row.completedOn,
    deletedAt: row.deletedAt,
    tickedAt: row.completedAt ?? updatedAt,
  });
}

/** A row that has no slot to itself behind the head becomes a task of its own. */
function familiesOf(id: string, rows: Version1Task[]): Family[] {
  if (rows.length > 1) {
    const rank = (row: Version1Task): string =>
      `${row.deletedAt ?? ''} ${row.completedAt} ${row.id}`;
    rows.sort((a, b) => compareSlots(rank(a), rank(b)));
  }
  const head =
    rows.find(({ status }) => status === 'open') ??
    rows.filter(({ successorId }) => !successorId).at(-1);
  const family: Family = { id, head, rows: [] };
  const families = [family];
  const taken = new Set<Slot>();
  for (const row of rows) {
    const slot = slotOfRow(row);
    const isBehind = row.status === 'done' && !taken.has(slot) && (!head || slot < slotOfRow(head));
    if (row === head || isBehind) {
      family.rows.push(row);
      taken.add(slot);
    } else {
      const single = { ...row, repeat: null };
      families.push({ id: row.id, head: single, rows: [single] });
    }
  }
  return families;
}

interface Upgraded {
  timelines: Timeline[];
  attachments: Attachment[];
  /** What each row became, by its id. */
  names: Map<string, OccurrenceName>;
}

export function* upgradeTasks(tasks: Version1Task[], files: Attachment[]): Steps<Upgraded> {
  const bySeries = new Map<string, Version1Task[]>();
  yield* forEach(
    tasks,
    (row) => bySeries.get(row.seriesId)?.push(row) ?? bySeries.set(row.seriesId, [row]),
  );

  const timelines: Timeline[] = [];
  function* members(): Generator<[Version1Task, Timeline]> {
    for (const [id, rows] of bySeries) {
      for (const family of familiesOf(id, rows)) {
        const timeline = { series: seriesOf(family), stored: [], from: BEGINNING };
        timelines.push(timeline);
        for (const row of family.rows) yield [row, timeline];
      }
    }
  }
  const names = new Map<string, OccurrenceName>();
  yield* forEach(members(), ([row, { series, stored }]) => {
    const record = recordOf(row, series.id, isSingle(series));
    if (record) stored.push(record);
    names.set(row.id, record ?? { seriesId: series.id, slot: slotOfRow(row) });
  });
  const attachments = yield* map(files, (file) => ({
    ...file,
    taskId: names.get(file.taskId)!.seriesId,
  }));
  return { timelines, attachments, names };
}

function upgradeDraft(draft: Version1Draft): TaskDraft {
  const { title, body, color, alertStyle, attachments, dueDate, dueTime, reminderOffsetMin } =
    draft;
  const reminders = reminderOffsetMin === null ? [] : [reminderOffsetMin];
  const schedule = { dueDate, dueTime, slot: slotOfRow(draft), repeat: ruleOf(draft) };
  return { title, body, color, alertStyle, attachments, reminders, ...schedule };
}

export function upgradeEdit(
  { task, initial, draft }: Version1Edit,
  names: Upgraded['names'],
): TaskEdit {
  const name = task && names.get(task.id);
  return {
    task: name ? { id: occurrenceId(name), hasOwnContent: task.status === 'done' } : null,
    initial: upgradeDraft(initial),
    draft: upgradeDraft(draft),
  };
}
