// Version 1 kept a row for each done occurrence of a repeat, and one open row that held the rule.
// Nothing here reads a clock or makes an id, so two phones name the same occurrence alike.
import { gives, hasSlotOn, ruleSlotAfter } from '@/domain/series/phases';
import { isSingle, NEVER, untouched } from '@/domain/series/series';
import type { Phase, Series, StoredOccurrence, Timeline } from '@/domain/series/series';
import { BEGINNING, compareSlots, dateOf, earlier, later, slotOf } from '@/domain/series/slot';
import type { OccurrenceName, Slot } from '@/domain/series/slot';
import { startPhases } from '@/domain/series/start';
import { filter, forEach, map } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import { contentOf } from '@/domain/tasks/task';
import type { Attachment } from '@/domain/tasks/task';
import { DAY_MS, MINUTE_MS } from '@/domain/time/localDate';
import { toInstant } from '@/domain/time/moment';
import type { Instant } from '@/domain/time/moment';
import { endsInEdit, lastChange, remindersOfRow, ruleOfRow, slotOfRow } from './version1Rows';
import type { Version1Task } from './version1Rows';

/** The rows of one series. */
interface Family {
  id: string;
  /** The row that it had got to or ended with, unless that was deleted forever. */
  head: Version1Task | undefined;
  /** Its other rows, which are done. Newest first. */
  past: Version1Task[];
}

/** An open row in the Bin that another has replaced is a single task, as restoring it made it. */
function familiesOf(id: string, rows: Version1Task[]): Family[] {
  const [open, ...replaced] = rows
    .filter(({ status }) => status === 'open')
    .sort((a, b) => compareSlots(`${b.deletedAt ?? '~'}${b.id}`, `${a.deletedAt ?? '~'}${a.id}`));
  const past = rows
    .filter(({ status }) => status === 'done')
    .sort(
      (a, b) =>
        compareSlots(b.createdAt, a.createdAt) ||
        compareSlots(slotOfRow(b), slotOfRow(a)) ||
        compareSlots(b.id, a.id),
    );
  const head = open ?? past.find(({ successorId }) => !successorId);
  return [
    { id, head, past: past.filter((row) => row !== head) },
    ...replaced.map((row) => ({ id: row.id, head: { ...row, repeat: null }, past: [] })),
  ];
}

/** They start at the head, so that no day before it can be missed. */
function phasesOf(head: Version1Task, hasPast: boolean, createdAt: Instant): Phase[] {
  const [from, repeat] = [slotOfRow(head), ruleOfRow(head)];
  const isCutShort = repeat ? head.status === 'done' && ruleSlotAfter(repeat, from) : hasPast;
  if (isCutShort) return [{ from, through: from, repeat }];
  // The zone is not known, so this is the earliest day on which it can have been added.
  const addedOn = dateOf(toInstant(Math.max(Date.parse(createdAt) - DAY_MS / 2, 0)));
  return startPhases(from, repeat, addedOn);
}

function seriesOf({ id, head, past }: Family): Series {
  const latest = head ?? past[0]!;
  const { color, alertStyle, manualOrder } = latest;
  const createdAt = earlier(latest.createdAt, (past.at(-1) ?? latest).createdAt);
  const updatedAt = past.reduce((stamp, row) => later(stamp, row.updatedAt), latest.updatedAt);
  const changeOf = (...fields: (keyof Version1Task)[]): Instant =>
    head ? lastChange(head, past, fields) : NEVER;
  return {
    id,
    title: head?.title ?? '',
    body: head?.body ?? '',
    color,
    attachmentIds: head?.attachmentIds ?? [],
    phases: head ? phasesOf(head, past.length > 0, createdAt) : [],
    reminders: head ? remindersOfRow(head) : [],
    keepRemindingMin: null,
    alertStyle,
    manualOrder,
    createdAt,
    deletedAt: head?.status === 'open' ? head.deletedAt : null,
    heldThrough: null,
    formerPhases: null,
    missedBefore: null,
    updatedAt,
    editedAt: changeOf('title', 'body'),
    styledAt: changeOf('color', 'alertStyle', 'reminderOffsetMin'),
    scheduledAt: changeOf('occurrenceTime', 'repeat'),
  };
}

/**
 * A row keeps its slot, unless an earlier row has it or the series was sent back over it. It is then
 * named by a free minute of its day, so that it stays done and what was open stays open.
 */
function* slotsOfPast(past: Version1Task[], phases: Phase[]): Steps<Map<Slot, Version1Task>> {
  const rows = new Map<Slot, Version1Task>();
  const isFree = (slot: Slot): boolean => !rows.has(slot) && !gives(phases, slot);
  const displaced = yield* filter([...past].reverse(), (row) => {
    const slot = slotOfRow(row);
    // An alarm of version 1 names an open occurrence by its date alone.
    const isAlarmName = slot === row.occurrenceDate && hasSlotOn(phases, slot);
    if (isAlarmName || !isFree(slot)) return true;
    rows.set(slot, row);
    return false;
  });

  const dayOf = ({ occurrenceDate }: Version1Task): number => Date.parse(occurrenceDate ?? NEVER);
  const slotAtMinute = (epochMs: number): Slot => toInstant(epochMs).slice(0, 16);
  let minute = -Infinity;
  displaced.sort((a, b) => dayOf(a) - dayOf(b));
  yield* forEach(displaced, (row) => {
    minute = Math.max(minute, dayOf(row));
    while (!isFree(slotAtMinute(minute))) minute += MINUTE_MS;
    rows.set(slotAtMinute(minute), row);
  });
  return rows;
}

/** Null if the rule says it all. */
function recordOf(row: Version1Task, slot: Slot, series: Series): StoredOccurrence | null {
  const { status, dueDate, dueTime, snoozedUntil, updatedAt } = row;
  const isMoved = slotOf(row) !== slot;
  if (status === 'open' && !isMoved && !snoozedUntil) return null;
  const movedAt = isMoved ? updatedAt : NEVER;
  const state = { status, dueDate, dueTime, isMoved, updatedAt, movedAt };
  const record = Object.assign(untouched({ seriesId: series.id, slot }), state);
  if (status === 'open') return Object.assign(record, { snoozedUntil });
  const editedAt = endsInEdit(row) ? updatedAt : NEVER;
  return Object.assign(record, {
    own: isSingle(series) ? null : { ...contentOf(row), editedAt },
    completedAt: row.completedAt,
    completedOn: row.completedOn,
    deletedAt: row.deletedAt,
    tickedAt: row.completedAt ?? updatedAt,
    movedAt: later(movedAt, editedAt),
  });
}

interface Upgraded {
  timelines: Timeline[];
  attachments: Attachment[];
  /** What each row became, by its id. */
  names: Map<string, OccurrenceName>;
  /** When each series' head was created, by the series' id. */
  lastRowsCreatedAt: Map<string, Instant>;
}

export function* upgradeTasks(tasks: Version1Task[], files: Attachment[]): Steps<Upgraded> {
  const bySeries = new Map<string, Version1Task[]>();
  yield* forEach(
    tasks,
    (row) => bySeries.get(row.seriesId)?.push(row) ?? bySeries.set(row.seriesId, [row]),
  );

  const timelines: Timeline[] = [];
  const names = new Map<string, OccurrenceName>();
  const lastRowsCreatedAt = new Map<string, Instant>();
  for (const [id, rows] of bySeries) {
    for (const family of familiesOf(id, rows)) {
      const { head, past } = family;
      const series = seriesOf(family);
      yield;
      const slots = yield* slotsOfPast(past, series.phases);
      if (head) {
        slots.set(slotOfRow(head), head);
        lastRowsCreatedAt.set(series.id, head.createdAt);
      }
      const stored: StoredOccurrence[] = [];
      yield* forEach(slots, ([slot, row]) => {
        const record = recordOf(row, slot, series);
        if (record) stored.push(record);
        names.set(row.id, { seriesId: series.id, slot });
      });
      timelines.push({ series, stored, from: BEGINNING });
    }
  }
  const attachments = yield* map(files, (file) => ({
    ...file,
    taskId: names.get(file.taskId)!.seriesId,
  }));
  return { timelines, attachments, names, lastRowsCreatedAt };
}
