// How the reminders that came due while the user was away are laid out to be answered.
import { byDue, hasComeDue, slotOf } from '@/domain/series/slot';
import { soonestFirst } from '@/domain/tasks/task';
import type { Task } from '@/domain/tasks/task';
import type { Moment } from '@/domain/time/moment';

export interface AwayTask extends Task {
  /** Ticked, skipped, snoozed or moved since the list was opened. */
  isAnswered: boolean;
}

export interface AwayList {
  /** Latest first. */
  due: AwayTask[];
  /** Only an early reminder has rung, so an answer to them all leaves these out. Soonest first. */
  early: AwayTask[];
}

export function arrangeAway(tasks: AwayTask[], now: Moment): AwayList {
  const isDue = (task: Task): boolean => hasComeDue(slotOf(task), now);
  return {
    due: tasks.filter(isDue).sort((a, b) => byDue(b, a) || a.manualOrder - b.manualOrder),
    early: tasks.filter((task) => !isDue(task)).sort(soonestFirst),
  };
}

/** The rows of `shown`, each as it is now. None is added or moved. */
export function refreshInPlace(shown: AwayList, tasks: AwayTask[]): AwayList {
  const byId = new Map(tasks.map((task) => [task.id, task]));
  const refresh = (rows: AwayTask[]): AwayTask[] => rows.flatMap(({ id }) => byId.get(id) ?? []);
  return { due: refresh(shown.due), early: refresh(shown.early) };
}

export const unansweredOf = (tasks: AwayTask[]): AwayTask[] =>
  tasks.filter(({ isAnswered }) => !isAnswered);
