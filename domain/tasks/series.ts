import { newId } from '@/domain/ids';
import { nextOccurrence } from '@/domain/repeats/occurrences';
import { addDays } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { stampAfter, toInstant } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import { newTask } from './draft';
import { hasRungOrComeDue, laterOccurrences, ownOccurrence } from './schedule';
import type { Occurrence } from './schedule';
import { isActive } from './task';
import type { Task, TaskSchedule } from './task';

/**
 * The occurrence that a tick now stands for. A daily or weekly task catches up to the latest one
 * that has rung; a monthly or yearly one never does, so missed rent stays visible.
 */
export function coveredOccurrence(
  task: TaskSchedule,
  now: Moment,
  hasRung: (date: LocalDate) => boolean = () => false,
): Occurrence | null {
  let covered = ownOccurrence(task);
  if (task.repeat?.freq !== 'daily' && task.repeat?.freq !== 'weekly') return covered;
  const { until, interval } = task.repeat;
  const lookBackFrom = addDays(until && until < now.date ? until : now.date, -interval * 7);
  for (const later of laterOccurrences(task, lookBackFrom)) {
    if (later.dueDate > now.date) break;
    if (hasRung(later.dueDate) || hasRungOrComeDue(later, task.reminderOffsetMin, now)) {
      covered = later;
    }
  }
  return covered;
}

/** Where the series goes after `covered`, or null when it ends there. */
export function occurrenceAfter(task: TaskSchedule, covered: Occurrence | null): Occurrence | null {
  const date = task.repeat && covered && nextOccurrence(task.repeat, covered.occurrenceDate);
  return date ? { occurrenceDate: date, dueDate: date, dueTime: task.occurrenceTime } : null;
}

export function complete(
  task: Task,
  covered: Occurrence | null,
  now: Moment,
): { done: Task; successor: Task | null } {
  const next = occurrenceAfter(task, covered);
  const successor = next && {
    ...newTask({ ...task, ...next }, task.manualOrder, now),
    seriesId: task.seriesId,
    pristine: true,
  };
  const done: Task = {
    ...task,
    ...covered,
    // Moved past the occurrences that it covers, it keeps the date it was moved to.
    ...(covered &&
      task.dueDate &&
      task.dueDate > covered.dueDate && { dueDate: task.dueDate, dueTime: task.dueTime }),
    status: 'done',
    completedAt: toInstant(now.epochMs),
    completedOn: now.date,
    snoozedUntil: null,
    successorId: successor?.id ?? null,
    updatedAt: stampAfter(task.updatedAt, now),
  };
  return { done, successor };
}

/** The task as a one-off outside its series. */
export function detach(task: Task): Task {
  return {
    ...task,
    seriesId: newId(),
    repeat: null,
    successorId: null,
    pristine: false,
    occurrenceDate: task.dueDate,
    occurrenceTime: task.dueTime,
  };
}

export interface Reopening {
  /** To be written in this order. */
  changed: Task[];
  removedId: string | null;
}

/** `rival` is the series' open task, if it has one. */
export function reopen(
  task: Task,
  successor: Task | null,
  rival: Task | null,
  now: Moment,
): Reopening {
  const open: Task = {
    ...task,
    status: 'open',
    completedAt: null,
    completedOn: null,
    successorId: null,
    updatedAt: stampAfter(task.updatedAt, now),
  };
  const followsOn = successor?.seriesId === task.seriesId;
  if (followsOn && isActive(successor) && successor.pristine) {
    return { changed: [open], removedId: successor.id };
  }
  if (followsOn && successor.deletedAt && successor.status === 'open' && !rival) {
    const withoutRule = { ...detach(successor), updatedAt: stampAfter(successor.updatedAt, now) };
    return { changed: [withoutRule, open], removedId: null };
  }
  const seriesMovedOn = task.successorId !== null || rival !== null;
  return { changed: [seriesMovedOn ? detach(open) : open], removedId: null };
}
