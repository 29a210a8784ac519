import {
  ATTACHMENTS_PER_TASK,
  REMINDER_MAX_OFFSET_DAYS,
  RING_AGAIN_MAX_MINUTES,
  REMINDERS_PER_TASK,
  TITLE_MAX_LENGTH,
} from '@/constants/limits';
import { ruleError } from '@/domain/repeats/ruleError';
import { dateOf, UNDATED } from '@/domain/series/slot';
import { DAY_MINUTES, isLocalDate, isLocalTime } from '@/domain/time/localDate';
import type { Schedule, TaskDraft } from './draft';

export type DraftErrors = Partial<Record<keyof TaskDraft, string>>;

export const offsetError = (minutes: number): string | undefined =>
  Number.isInteger(minutes) && minutes >= 0 && minutes <= REMINDER_MAX_OFFSET_DAYS * DAY_MINUTES
    ? undefined
    : `Enter a whole number, up to ${REMINDER_MAX_OFFSET_DAYS} days.`;

/** For a snooze length, and for the interval of "keep reminding". */
export const ringAgainError = (minutes: number): string | undefined =>
  Number.isInteger(minutes) && minutes >= 1 && minutes <= RING_AGAIN_MAX_MINUTES
    ? undefined
    : `Enter a whole number of minutes, from 1 to ${RING_AGAIN_MAX_MINUTES}.`;

function remindersError(offsets: number[]): string | undefined {
  if (offsets.length > REMINDERS_PER_TASK)
    return `A task can have up to ${REMINDERS_PER_TASK} reminders.`;
  if (new Set(offsets).size < offsets.length) return 'Two of the reminders are the same.';
  return offsets.map(offsetError).find(Boolean);
}

export function titleError(title: string): string | undefined {
  const { length } = [...title.trim()];
  if (length === 0) return 'Enter a title.';
  if (length <= TITLE_MAX_LENGTH) return undefined;
  return `Keep the title to ${TITLE_MAX_LENGTH} characters (it has ${length}).`;
}

export function repeatError({ repeat, slot, dueDate }: Schedule): string | undefined {
  if (!repeat) return undefined;
  if (!dueDate || slot === UNDATED) return 'A repeating task needs a date.';
  if (repeat.until && repeat.until < dateOf(slot)) return 'The repeat ends before the due date.';
  return ruleError(repeat);
}

function dueError({ dueDate, dueTime }: Schedule): string | undefined {
  if (dueDate !== null && !isLocalDate(dueDate)) return 'That date does not exist.';
  if (dueTime !== null && !isLocalTime(dueTime)) return 'That time does not exist.';
  return dueTime && !dueDate ? 'A time needs a date.' : undefined;
}

/** The one set of rules that both the editor and the services apply. */
export function draftErrors(draft: TaskDraft): DraftErrors {
  const errors: DraftErrors = {
    title: titleError(draft.title),
    dueDate: dueError(draft),
    reminders: remindersError(draft.reminders),
    keepRemindingMin:
      draft.keepRemindingMin === null ? undefined : ringAgainError(draft.keepRemindingMin),
    repeat: repeatError(draft),
    attachments:
      draft.attachments.length > ATTACHMENTS_PER_TASK
        ? `A task can have up to ${ATTACHMENTS_PER_TASK} files.`
        : undefined,
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}
