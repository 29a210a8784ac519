// Backup file version 2: what differs from version 1. The types hold each schema to its record.
import * as v from 'valibot';
import type { Note } from '@/domain/notes/note';
import { NEVER, STORED_STATUSES } from '@/domain/series/series';
import type { Series, StoredOccurrence } from '@/domain/series/series';
import * as version1 from './version1';
import { phaseList, slot } from './version2Phases';

const REMINDERS_PER_TASK = 5;
const FILES_PER_TASK = 10;
const RING_AGAIN_MAX_MINUTES = 240;

const task = version1.TaskRecord.entries;
const { id, title, body, color, dueDate, dueTime, updatedAt: instant } = task;

const isDistinct = <Item>(items: Item[]): boolean => new Set(items).size === items.length;

const attachmentIds = v.pipe(
  v.array(id),
  v.check((ids) => ids.length <= FILES_PER_TASK && isDistinct(ids)),
);

const ringAgainMinutes = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1),
  v.maxValue(RING_AGAIN_MAX_MINUTES),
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
    keepRemindingMin: v.nullable(ringAgainMinutes),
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
      (!record.dueTime || !!record.dueDate) &&
      (!record.deletedAt || record.status === 'done') &&
      (!record.own || record.status !== 'dropped'),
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
  settings: v.object({
    ...version1.Envelope.entries.settings.entries,
    snoozeMinutes: ringAgainMinutes,
    usesAlarmClock: v.boolean(),
    dateOrder: v.picklist(['dayFirst', 'monthFirst']),
  }),
});
