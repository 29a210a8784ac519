import {
  ATTACHMENTS_PER_TASK,
  REMINDER_MAX_OFFSET_DAYS,
  REPEAT_MAX_INTERVAL,
  TITLE_MAX_LENGTH,
} from '@/constants/limits';
import { dateOf, UNDATED } from '@/domain/series/slot';
import { DAY_MINUTES, isLocalDate, isLocalTime } from '@/domain/time/localDate';
import type { Schedule, TaskDraft } from './draft';

export type DraftErrors = Partial<Record<keyof TaskDraft, string>>;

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

export function repeatError({ repeat, slot, dueDate }: Schedule): string | undefined {
  if (!repeat) return undefined;
  if (!dueDate || slot === UNDATED) return 'A repeating task needs a date.';
  if (!isWholeBetween(repeat.interval, 1, REPEAT_MAX_INTERVAL)) {
    return `Enter a whole number from 1 to ${REPEAT_MAX_INTERVAL}.`;
  }
  if (repeat.freq === 'weekly' && repeat.weekdays.length === 0) return 'Pick at least one day.';
  if (repeat.until && repeat.until < dateOf(slot)) return 'The repeat ends before the due date.';
  return undefined;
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
    reminders: draft.reminders.map(offsetError).find(Boolean),
    repeat: repeatError(draft),
    attachments:
      draft.attachments.length > ATTACHMENTS_PER_TASK
        ? `A task can have up to ${ATTACHMENTS_PER_TASK} files.`
        : undefined,
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}
