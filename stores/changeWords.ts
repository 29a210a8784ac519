// What the Undo toast says. Each reads what an action did, which may not be what the screen expected.
import isEqual from 'fast-deep-equal';
import { findOccurrence } from '@/domain/series/occurrences';
import { dueInWords } from '@/domain/tasks/taskWords';
import { shortDate } from '@/domain/time/dateWords';
import type { Moment } from '@/domain/time/moment';
import type { TaskChange } from '@/services/tasks/acting';

export type ChangeWords = (change: TaskChange, now: Moment) => string;

const settled =
  (verb: string): ChangeWords =>
  ({ task, next }, now) =>
    next?.dueDate
      ? `${verb} · next on ${shortDate(next.dueDate, now.date)} · ${task.title}`
      : `${verb} · ${task.title}`;

export const tickInWords = settled('Done');

export const skipInWords = settled('Skipped');

export const reopeningInWords: ChangeWords = ({ task }) =>
  `${task.status === 'done' ? 'Not done' : 'Put back'} · ${task.title}`;

export const deletionInWords: ChangeWords = (change, now) => {
  const { task, revision } = change;
  const { series } = revision.after;
  if (series.deletedAt !== revision.before.series.deletedAt) {
    return `Moved to Bin · ${series.title || task.title}`;
  }
  if (task.status !== 'done') return skipInWords(change, now);
  return `Moved to Bin · ${task.title}${task.repeat ? ` · ${dueInWords(task, now.date)}` : ''}`;
};

export const reschedulingInWords: ChangeWords = ({ task, revision: { before, after } }, now) => {
  const result = findOccurrence(after, task.slot, now);
  const { title } = result?.stored?.own ?? after.series;
  if (result && task.repeat && !result.repeat) return `Repeat stopped · ${title}`;
  if (!result || !isEqual(before.series.phases, after.series.phases)) {
    return `Repeat ${task.repeat ? 'changed' : 'set'} · ${title}`;
  }
  return `${result.dueDate ? `Moved to ${dueInWords(result, now.date)}` : 'Date removed'} · ${title}`;
};
