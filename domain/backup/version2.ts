// Backup file version 2: what differs from version 1. The types hold each schema to its record.
import * as v from 'valibot';
import type { Note } from '@/domain/notes/note';
import { COURSE_UNITS } from '@/domain/repeats/rule';
import { ruleError } from '@/domain/repeats/ruleError';
import { slotBefore } from '@/domain/series/phases';
import { NEVER, STORED_STATUSES } from '@/domain/series/series';
import type { Phase, Series, StoredOccurrence } from '@/domain/series/series';
import { dateOf, timeOf, slotAt, UNDATED } from '@/domain/series/slot';
import * as version1 from './version1';

const REMINDERS_PER_TASK = 5;
const FILES_PER_TASK = 10;

const task = version1.TaskRecord.entries;
const { id, title, body, color, dueDate, dueTime, updatedAt: instant } = task;

const isAscending = (values: string[]): boolean =>
  values.every((value, index) => index === 0 || values[index - 1]! < value);

const isDistinct = <Item>(items: Item[]): boolean => new Set(items).size === items.length;

const slot = v.custom<string>(
  (value) =>
    value === UNDATED ||
    (typeof value === 'string' &&
      v.is(dueDate, dateOf(value)) &&
      v.is(dueTime, timeOf(value)) &&
      slotAt(dateOf(value), timeOf(value)) === value),
);

const attachmentIds = v.pipe(
  v.array(id),
  v.check((ids) => ids.length <= FILES_PER_TASK && isDistinct(ids)),
);

const { monthDay: _monthDay, ...ruleOfVersion1 } = task.repeat.wrapped.entries;

const repeat = v.pipe(
  v.object({
    ...ruleOfVersion1,
    fromCompletion: v.boolean(),
    cycle: v.nullable(v.object({ on: v.number(), off: v.number() })),
    cycleOffset: v.pipe(v.number(), v.integer()),
    monthDays: v.array(
      v.object({
        nth: v.number(),
        of: v.union([v.picklist(['day', 'workday']), ruleOfVersion1.weekStart]),
      }),
    ),
    month: v.nullable(v.number()),
    times: v.array(dueTime.wrapped),
    course: v.nullable(v.object({ count: v.number(), unit: v.picklist(COURSE_UNITS) })),
  }),
  v.check((rule) => !ruleError(rule) && isDistinct(rule.weekdays) && isAscending(rule.times)),
);

function areInOrder(phases: Phase[]): boolean {
  return phases.every(({ from, through, repeat: rule }, index) => {
    const last = through ?? (rule ? UNDATED : from);
    const next = phases[index + 1];
    return (
      (rule ? from !== UNDATED && through !== UNDATED : last === from) &&
      from <= last &&
      (!next || last < next.from)
    );
  });
}

/** The app takes `through` to be one of the phase's own slots. */
const endingOnSlot = (phase: Phase): Phase => ({
  ...phase,
  through: phase.through && slotBefore([{ ...phase, through: null }], `${phase.through} `),
});

const phaseList = v.pipe(
  v.array(
    v.object({
      from: slot,
      through: v.nullable(slot),
      repeat: v.nullable(repeat),
      tally: v.optional(v.object({ start: slot, slot, number: v.number() })),
      follows: v.optional(slot),
    }),
  ),
  v.check((list) => areInOrder(list)),
  v.transform((list) => list.map(endingOnSlot)),
);

export const SeriesRecord: v.GenericSchema<unknown, Series> = v.pipe(
  v.object({
    id,
    title: v.union([title, v.literal('')]),
    body,
    color,
    attachmentIds,
    phases: phaseList,
    formerPhases: v.nullable(phaseList),
    reminders: v.array(task.reminderOffsetMin.wrapped),
    alertStyle: task.alertStyle,
    manualOrder: task.manualOrder,
    createdAt: instant,
    deletedAt: v.nullable(instant),
    heldThrough: v.nullable(slot),
    missedBefore: v.nullable(slot),
    updatedAt: instant,
    editedAt: instant,
    styledAt: instant,
    scheduledAt: instant,
  }),
  v.check(
    (series) =>
      (series.title !== '' || (series.phases.length === 0 && series.editedAt === NEVER)) &&
      series.reminders.length <= REMINDERS_PER_TASK &&
      isDistinct(series.reminders),
  ),
);

export const OccurrenceRecord: v.GenericSchema<unknown, StoredOccurrence> = v.pipe(
  v.object({
    seriesId: id,
    slot,
    status: v.picklist(STORED_STATUSES),
    dueDate,
    dueTime,
    isMoved: v.boolean(),
    formerSlots: v.array(slot),
    follows: v.nullable(slot),
    own: v.nullable(v.object({ title, body, color, attachmentIds, editedAt: instant })),
    completedAt: v.nullable(instant),
    completedOn: task.completedOn,
    snoozedUntil: v.nullable(instant),
    deletedAt: v.nullable(instant),
    updatedAt: instant,
    tickedAt: instant,
    movedAt: instant,
  }),
  v.check(
    (record) =>
      (!record.dueTime || !!record.dueDate) && (!record.deletedAt || record.status === 'done'),
  ),
);

export const NoteRecord: v.GenericSchema<unknown, Note> = v.object({
  ...version1.NoteRecord.entries,
  editedAt: instant,
  styledAt: instant,
});

export const Envelope = v.object({
  ...version1.Envelope.entries,
  version: v.literal(2),
  occurrences: v.custom(Array.isArray),
});
