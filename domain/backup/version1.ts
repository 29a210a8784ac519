// Backup file version 1, as released. Never edit what it accepts. It has its own copy of every
// list, limit and rule, so that a change to the app's cannot change it; the linter holds that.
import * as v from 'valibot';
import { parseJson } from '@/domain/json';
import { filter, forEach, keyed } from '@/domain/steps';
import type { Steps } from '@/domain/steps';

export const FILE_MAX_BYTES = 25 * 1024 * 1024;
const FILES_PER_TASK = 10;
const TITLE_MAX_LENGTH = 200;
const OFFSET_MAX_MINUTES = 365 * 24 * 60;
const RING_STYLES = ['both', 'sound', 'vibration'] as const;

// One check in place of a pipe of them, which takes twice as long without a JIT.
const text = (isSound: (value: string) => boolean): v.GenericSchema<string> =>
  v.custom((value) => typeof value === 'string' && isSound(value));

const whole = (least: number, most: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));

/** Ids become part of alarm ids. */
const id = text((value) => /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i.test(value));
const date = text(
  (value) =>
    /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(value) &&
    new Date(value).getUTCDate() === Number(value.slice(8)),
);
const time = text((value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value));
/** Instants are compared as text, so only the app's own spelling will do. */
const instant = text((value) => value.length === 24 && new Date(value).toJSON() === value);
const weekday = v.picklist([0, 1, 2, 3, 4, 5, 6]);

const repeat = v.pipe(
  v.object({
    freq: v.picklist(['daily', 'weekly', 'monthly', 'yearly']),
    interval: whole(1, 99),
    weekdays: v.array(weekday),
    until: v.nullable(date),
    startDate: date,
    weekStart: weekday,
    monthDay: whole(1, 31),
  }),
  v.check((rule) => rule.freq !== 'weekly' || rule.weekdays.length > 0),
);

export const TaskRecord = v.pipe(
  v.object({
    id,
    seriesId: id,
    successorId: v.nullable(id),
    pristine: v.boolean(),
    title: text((title) => title.trim() !== '' && [...title.trim()].length <= TITLE_MAX_LENGTH),
    body: v.string(),
    dueDate: v.nullable(date),
    dueTime: v.nullable(time),
    occurrenceDate: v.nullable(date),
    occurrenceTime: v.nullable(time),
    reminderOffsetMin: v.nullable(whole(0, OFFSET_MAX_MINUTES)),
    repeat: v.nullable(repeat),
    color: v.picklist(['red', 'orange', 'yellow', 'green', 'teal', 'blue', 'violet', 'pink']),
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
  v.check((task) => (!task.dueTime || !!task.dueDate) && (!task.repeat || !!task.occurrenceDate)),
);

export const NoteRecord = v.object({
  id,
  title: v.string(),
  /** `outlineOf` checks it. */
  contentJson: v.string(),
  typeface: v.picklist(['oxanium', 'inter', 'lora', 'spaceMono', 'caveat']),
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
  sizeBytes: whole(0, FILE_MAX_BYTES),
  /** Only tells which records share a file. */
  localPath: v.string(),
  /** The pieces are taken out as they are read. */
  base64: v.optional(v.custom(Array.isArray)),
});

/** The file once its records have been taken out of their lists. */
export const Envelope = v.object({
  format: v.literal('app-backup'),
  version: v.literal(1),
  createdAt: instant,
  settings: v.object({
    theme: v.picklist(['system', 'light', 'dark']),
    defaultAlert: v.picklist(RING_STYLES),
    weekStart: weekday,
    holidaysEnabled: v.boolean(),
    country: v.nullable(text((code) => /^[A-Z]{2}$/.test(code))),
    holidaysFetchedAt: v.nullable(instant),
    taskSort: v.picklist(['manual', 'due', 'color', 'created']),
  }),
  tasks: v.custom(Array.isArray),
  notes: v.custom(Array.isArray),
  attachments: v.custom(Array.isArray),
});

export interface Records {
  tasks: v.InferOutput<typeof TaskRecord>[];
  notes: v.InferOutput<typeof NoteRecord>[];
  attachments: Omit<v.InferOutput<typeof AttachmentRecord>, 'base64'>[];
}

export type Contents = Records & Pick<v.InferOutput<typeof Envelope>, 'createdAt' | 'settings'>;

interface Outline {
  type: string;
  text?: string;
  content?: Outline[];
}

const isNode = (node: Outline | null): boolean =>
  typeof node === 'object' &&
  node !== null &&
  typeof (node.text ?? '') === 'string' &&
  Array.isArray(node.content ?? []);

/** Throws on less than the editor would, so that a note which it cannot show is still kept. */
export function* outlineOf(contentJson: string): Steps<Outline> {
  const root = (yield* parseJson(contentJson)) as Outline;
  const lists = [[root]];
  function* nodes(): Generator<Outline> {
    for (let list; (list = lists.pop());) yield* list;
  }
  yield* forEach(nodes(), (node) => {
    if (!isNode(node)) throw new Error('A note is not a document.');
    if (node.content) lists.push(node.content);
  });
  return root;
}

/** Whether records that are each sound also agree with one another. */
export function* isConsistent({ tasks, notes, attachments }: Records): Steps<boolean> {
  const records = yield* keyed([...tasks, ...notes], (record) => record.id);
  const open = yield* filter(tasks, ({ status, deletedAt }) => status === 'open' && !deletedAt);
  const series = yield* keyed(open, (task) => task.seriesId);
  const unlisted = yield* keyed(attachments, (attachment) => attachment.id);
  if (unlisted.size < attachments.length) return false;
  const listsItsOwn = (task: Records['tasks'][number]): boolean =>
    task.attachmentIds.length <= FILES_PER_TASK &&
    task.attachmentIds.every(
      (each) => unlisted.get(each)?.taskId === task.id && unlisted.delete(each),
    );
  const sound = yield* filter(tasks, listsItsOwn);
  return (
    records.size === tasks.length + notes.length &&
    series.size === open.length &&
    sound.length === tasks.length &&
    unlisted.size === 0
  );
}
