// What the Undo toast says. Each reads what an action did, which may not be what the screen expected.
import isEqual from 'fast-deep-equal';
import { untilInWords } from '@/domain/reminders/reminderWords';
import { findOccurrence } from '@/domain/series/occurrences';
import { recordAt } from '@/domain/series/revise';
import { touchedSlots } from '@/domain/series/undo';
import type { Revision } from '@/domain/series/undo';
import { dueInWords, isOneOfSeveral } from '@/domain/tasks/taskWords';
import { shortDate } from '@/domain/time/dateWords';
import type { Now } from '@/domain/time/moment';
import { timeInWords } from '@/domain/time/timeWords';
import { counted } from '@/domain/words';
import type { TaskChange } from '@/services/tasks/acting';
import { isSilenced, useReminderHealth } from './reminderHealth';

export type ChangeWords = (change: TaskChange, now: Now) => string;

/** "next on Wed 6 Jan", and with several a day "next at 14:00" or "next on Wed 6 Jan 08:00". */
function sequelInWords({ task, next }: TaskChange, now: Now): string | undefined {
  if (!next?.dueDate) return task.position?.isLast ? 'the last one' : undefined;
  if (!isOneOfSeveral({ ...task, ...next })) return `next on ${shortDate(next.dueDate, now.date)}`;
  if (next.dueDate !== now.date) return `next on ${dueInWords(next, now)}`;
  return `next at ${timeInWords(next.dueTime!, now.timeStyle)}`;
}

const settled =
  (verb: string): ChangeWords =>
  (change, now) =>
    [verb, sequelInWords(change, now), change.task.title].filter(Boolean).join(' · ');

export const tickInWords = settled('Done');

export const skipInWords = settled('Skipped');

const settledCount = ({ before, after }: Revision): number =>
  touchedSlots({ before, after }).filter(
    (slot) => recordAt(before, slot).status !== recordAt(after, slot).status,
  ).length;

/** "Done · 12 tasks" */
export function manyInWords(verb: string, revisions: Revision[]): string {
  const count = revisions.reduce((sum, revision) => sum + settledCount(revision), 0);
  return `${verb} · ${counted(count, 'task')}`;
}

export function snoozingInWords(untilMs: number | null, now: Now): string {
  if (untilMs === null) return 'Snooze ended';
  const warning = isSilenced(useReminderHealth.getState()) ? ', but will not ring' : '';
  return `Snoozed ${untilInWords(untilMs, now)}${warning}`;
}

export const reopeningInWords: ChangeWords = ({ task: { title, status, isEarlierLink } }) => {
  if (isEarlierLink) return `Changed to skipped · ${title}`;
  return `${status === 'done' ? 'Not done' : 'Put back'} · ${title}`;
};

export const deletionInWords: ChangeWords = (change, now) => {
  const { task, revision } = change;
  const { series } = revision.after;
  if (series.deletedAt !== revision.before.series.deletedAt) {
    return `Moved to Bin · ${series.title || task.title}`;
  }
  if (task.status !== 'done') return skipInWords(change, now);
  return `Moved to Bin · ${task.title}${task.repeat ? ` · ${dueInWords(task, now)}` : ''}`;
};

export const reschedulingInWords: ChangeWords = ({ task, revision: { before, after } }, now) => {
  const result = findOccurrence(after, task.slot, now);
  const { title } = result?.stored?.own ?? after.series;
  if (result && task.repeat && !result.repeat) return `Repeat stopped · ${title}`;
  if (!result || !isEqual(before.series.phases, after.series.phases)) {
    return `Repeat ${task.repeat ? 'changed' : 'set'} · ${title}`;
  }
  return `${result.dueDate ? `Moved to ${dueInWords(result, now)}` : 'Date removed'} · ${title}`;
};
