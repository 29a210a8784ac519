import {
  ATTACHMENTS_PER_TASK,
  REMINDER_MAX_OFFSET_DAYS,
  REPEAT_MAX_INTERVAL,
  TITLE_MAX_LENGTH,
} from '@/constants/limits';
import { newId } from '@/domain/ids';
import { restartRule } from '@/domain/repeats/rule';
import type { RepeatRule } from '@/domain/repeats/rule';
import { DAY_MINUTES, isLocalDate, isLocalTime } from '@/domain/time/localDate';
import type { LocalDate, LocalTime } from '@/domain/time/localDate';
import { toInstant } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import type { AttachedFile, Task, TaskFields, TaskSchedule } from './task';

export interface TaskDraft extends TaskFields {
  /** Already copied into the attachments folder. */
  attachments: AttachedFile[];
}

export type DraftErrors = Partial<Record<keyof TaskDraft, string>>;

const UNDATED: TaskSchedule = {
  dueDate: null,
  dueTime: null,
  occurrenceDate: null,
  occurrenceTime: null,
  reminderOffsetMin: null,
  repeat: null,
};

/** A task with a date is reminded at its due time unless `fields` says otherwise. */
export function newDraft(fields: Partial<TaskDraft> = {}): TaskDraft {
  const { dueDate = null, dueTime = null } = fields;
  return {
    ...UNDATED,
    title: '',
    body: '',
    color: 'violet',
    alertStyle: 'default',
    attachments: [],
    occurrenceDate: dueDate,
    occurrenceTime: dueTime,
    reminderOffsetMin: dueDate ? 0 : null,
    ...fields,
  };
}

export function fieldsOf(task: TaskFields): TaskFields {
  return {
    title: task.title,
    body: task.body,
    color: task.color,
    alertStyle: task.alertStyle,
    dueDate: task.dueDate,
    dueTime: task.dueTime,
    occurrenceDate: task.occurrenceDate,
    occurrenceTime: task.occurrenceTime,
    reminderOffsetMin: task.reminderOffsetMin,
    repeat: task.repeat,
  };
}

export function newTask(fields: TaskFields, manualOrder: number, now: Moment): Task {
  const stamp = toInstant(now.epochMs);
  return {
    ...fieldsOf(fields),
    title: fields.title.trim(),
    id: newId(),
    seriesId: newId(),
    successorId: null,
    pristine: false,
    status: 'open',
    completedAt: null,
    completedOn: null,
    snoozedUntil: null,
    manualOrder,
    attachmentIds: [],
    createdAt: stamp,
    updatedAt: stamp,
    deletedAt: null,
  };
}

/** Sets the date for this occurrence and all later ones. */
export function withDate(draft: TaskDraft, date: LocalDate | null): TaskDraft {
  if (!date) return { ...draft, ...UNDATED };
  return {
    ...draft,
    dueDate: date,
    occurrenceDate: date,
    occurrenceTime: draft.dueTime,
    reminderOffsetMin: draft.dueDate ? draft.reminderOffsetMin : 0,
    repeat: draft.repeat && restartRule(draft.repeat, date),
  };
}

/** Moves this occurrence alone. Later ones keep the time that was `saved`. */
export function withDateOnce(draft: TaskDraft, date: LocalDate, saved: TaskSchedule): TaskDraft {
  return { ...draft, dueDate: date, occurrenceTime: saved.occurrenceTime };
}

export function withTime(draft: TaskDraft, time: LocalTime | null): TaskDraft {
  const isMovedOnce = draft.dueDate !== draft.occurrenceDate;
  return { ...draft, dueTime: time, occurrenceTime: isMovedOnce ? draft.occurrenceTime : time };
}

/** A rule that counts from somewhere new takes the due date with it. */
export function withRepeat(draft: TaskDraft, repeat: RepeatRule | null): TaskDraft {
  const isSameSeries =
    repeat && JSON.stringify({ ...draft.repeat, until: repeat.until }) === JSON.stringify(repeat);
  if (isSameSeries || repeat?.startDate === draft.occurrenceDate) return { ...draft, repeat };
  return { ...withDate(draft, repeat?.startDate ?? draft.dueDate), repeat };
}

/** Only the fields that differ, so that saving cannot undo a change made elsewhere meanwhile. */
export function changesBetween(before: TaskDraft, after: TaskDraft): Partial<TaskDraft> {
  const differs = ([key, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(before[key as keyof TaskDraft]);
  return Object.fromEntries(Object.entries(after).filter(differs));
}

const isWholeBetween = (value: number, least: number, most: number): boolean =>
  Number.isInteger(value) && value >= least && value <= most;

export const offsetError = (minutes: number): string | undefined =>
  isWholeBetween(minutes, 0, REMINDER_MAX_OFFSET_DAYS * DAY_MINUTES)
    ? undefined
    : `Enter a whole number, up to ${REMINDER_MAX_OFFSET_DAYS} days.`;

export function titleError(title: string): string | undefined {
  const { length } = [...title.trim()];
  if (length === 0) return 'Enter a title.';
  if (length <= TITLE_MAX_LENGTH) return undefined;
  return `Keep the title to ${TITLE_MAX_LENGTH} characters (it has ${length}).`;
}

export function repeatError({ repeat, occurrenceDate }: TaskSchedule): string | undefined {
  if (!repeat) return undefined;
  if (!occurrenceDate) return 'A repeating task needs a date.';
  if (!isWholeBetween(repeat.interval, 1, REPEAT_MAX_INTERVAL)) {
    return `Enter a whole number from 1 to ${REPEAT_MAX_INTERVAL}.`;
  }
  if (repeat.freq === 'weekly' && repeat.weekdays.length === 0) return 'Pick at least one day.';
  if (repeat.until && repeat.until < occurrenceDate) return 'The repeat ends before the due date.';
  return undefined;
}

function dueError({ dueDate, dueTime }: TaskSchedule): string | undefined {
  if (dueDate !== null && !isLocalDate(dueDate)) return 'That date does not exist.';
  if (dueTime !== null && !isLocalTime(dueTime)) return 'That time does not exist.';
  return dueTime && !dueDate ? 'A time needs a date.' : undefined;
}

/** The one set of rules that both the editor and the services apply. */
export function draftErrors(draft: TaskDraft): DraftErrors {
  const errors: DraftErrors = {
    title: titleError(draft.title),
    dueDate: dueError(draft),
    reminderOffsetMin: offsetError(draft.reminderOffsetMin ?? 0),
    repeat: repeatError(draft),
    attachments:
      draft.attachments.length > ATTACHMENTS_PER_TASK
        ? `A task can have up to ${ATTACHMENTS_PER_TASK} files.`
        : undefined,
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}
