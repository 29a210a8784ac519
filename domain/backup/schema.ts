import * as v from 'valibot';
import { ATTACHMENT_MAX_BYTES, REPEAT_MAX_INTERVAL } from '@/constants/limits';
import { TYPEFACES } from '@/domain/notes/note';
import { FREQUENCIES, LAST_DAY_OF_MONTH } from '@/domain/repeats/rule';
import { THEME_CHOICES } from '@/domain/settings';
import { offsetError, titleError } from '@/domain/tasks/draft';
import { RING_STYLES, TASK_COLORS, TASK_SORTS } from '@/domain/tasks/task';
import { isLocalDate, isLocalTime } from '@/domain/time/localDate';
import { BACKUP_FORMAT, BACKUP_VERSION } from './format';

const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i;

// One check in place of a pipe of them, which takes twice as long without a JIT.
const text = (isSound: (value: string) => boolean): v.GenericSchema<string> =>
  v.custom((value) => typeof value === 'string' && isSound(value));

const whole = (least: number, most: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));

/** Ids become part of alarm ids. */
const id = text((value) => UUID.test(value));
const date = text(isLocalDate);
const time = text(isLocalTime);
/** Instants are compared as text, so only the app's own spelling will do. */
const instant = text((value) => value.length === 24 && new Date(value).toJSON() === value);
const weekday = v.picklist([0, 1, 2, 3, 4, 5, 6]);

const repeat = v.pipe(
  v.object({
    freq: v.picklist(FREQUENCIES),
    interval: whole(1, REPEAT_MAX_INTERVAL),
    weekdays: v.array(weekday),
    until: v.nullable(date),
    startDate: date,
    weekStart: weekday,
    monthDay: whole(1, LAST_DAY_OF_MONTH),
  }),
  v.check((rule) => rule.freq !== 'weekly' || rule.weekdays.length > 0),
);

export const TaskRecord = v.pipe(
  v.object({
    id,
    seriesId: id,
    successorId: v.nullable(id),
    pristine: v.boolean(),
    title: text((title) => !titleError(title)),
    body: v.string(),
    dueDate: v.nullable(date),
    dueTime: v.nullable(time),
    occurrenceDate: v.nullable(date),
    occurrenceTime: v.nullable(time),
    reminderOffsetMin: v.nullable(v.number()),
    repeat: v.nullable(repeat),
    color: v.picklist(TASK_COLORS),
    alertStyle: v.picklist(['default', ...RING_STYLES]),
    status: v.picklist(['open', 'done']),
    completedAt: v.nullable(instant),
    completedOn: v.nullable(date),
    snoozedUntil: v.nullable(instant),
    manualOrder: v.pipe(v.number(), v.finite()),
    attachmentIds: v.array(id),
    createdAt: instant,
    updatedAt: instant,
    deletedAt: v.nullable(instant),
  }),
  v.check(
    (task) =>
      !offsetError(task.reminderOffsetMin ?? 0) &&
      (!task.dueTime || !!task.dueDate) &&
      (!task.repeat || !!task.occurrenceDate),
  ),
);

interface Outline {
  text?: string;
  content?: Outline[];
}

/** Less than the editor asks for, so that a note it cannot show is still kept. */
const isOutline = (node: Outline | null): boolean =>
  typeof node === 'object' &&
  node !== null &&
  typeof (node.text ?? '') === 'string' &&
  (node.content ?? []).every(isOutline);

function isDocumentJson(json: string): boolean {
  try {
    return isOutline(JSON.parse(json));
  } catch {
    return false;
  }
}

export const NoteRecord = v.object({
  id,
  title: v.string(),
  contentJson: text(isDocumentJson),
  typeface: v.picklist(TYPEFACES),
  pinned: v.boolean(),
  createdAt: instant,
  updatedAt: instant,
  deletedAt: v.nullable(instant),
});

export const AttachmentRecord = v.object({
  id,
  taskId: id,
  fileName: v.string(),
  mime: v.string(),
  sizeBytes: whole(0, ATTACHMENT_MAX_BYTES),
  /** Only tells which records share a file. */
  localPath: v.string(),
  /** The pieces are taken out as they are read. */
  base64: v.optional(v.custom(Array.isArray)),
});

/** The file once its records have been taken out of their lists. */
export const Envelope = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  createdAt: instant,
  settings: v.object({
    theme: v.picklist(THEME_CHOICES),
    defaultAlert: v.picklist(RING_STYLES),
    weekStart: weekday,
    holidaysEnabled: v.boolean(),
    country: v.nullable(text((code) => /^[A-Z]{2}$/.test(code))),
    holidaysFetchedAt: v.nullable(instant),
    taskSort: v.picklist(TASK_SORTS),
  }),
  tasks: v.custom(Array.isArray),
  notes: v.custom(Array.isArray),
  attachments: v.custom(Array.isArray),
});
