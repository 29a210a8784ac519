import { readAlarms } from '@/data/alarms';
import { attachmentsOf } from '@/data/attachments';
import { deleteTasks, findActiveInSeries, findTask, putTasks } from '@/data/tasks';
import { Refusal } from '@/domain/errors';
import type { Sql } from '@/domain/ports/database';
import { alarmId } from '@/domain/reminders/alarm';
import { hasRung, indexBySeries, isStillWanted } from '@/domain/reminders/records';
import { ownOccurrence } from '@/domain/tasks/schedule';
import type { Occurrence } from '@/domain/tasks/schedule';
import { complete, coveredOccurrence, occurrenceAfter, reopen } from '@/domain/tasks/series';
import { isActive } from '@/domain/tasks/task';
import type { Task } from '@/domain/tasks/task';
import { stampAfter } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import { releaseFiles } from '@/services/attachments/releaseFiles';
import { commit } from '@/services/core';
import type { Core } from '@/services/core';
import { recordFiles, requireTask } from './editing';

export interface Completion {
  before: Task;
  done: Task;
  successor: Task | null;
}

/** After a flight west, today's reminder may have rung although its time here is still to come. */
async function covered(tx: Sql, task: Task, now: Moment): Promise<Occurrence | null> {
  const id = alarmId({ seriesId: task.seriesId, occurrenceDate: now.date, isSnooze: false });
  const [record] = task.repeat ? await readAlarms(tx, id) : [];
  const rangToday = !!record && hasRung(record) && isStillWanted(record, indexBySeries([task]));
  return coveredOccurrence(task, now, (date) => rangToday && date === now.date);
}

export async function completeIn(tx: Sql, task: Task, now: Moment): Promise<Completion> {
  const { done, successor } = complete(task, await covered(tx, task, now), now);
  await putTasks(tx, successor ? [done, successor] : [done]);
  if (successor && task.attachmentIds.length > 0) {
    await recordFiles(tx, successor.id, await attachmentsOf(tx, task.id));
  }
  return { before: task, done, successor };
}

/** Null if the task was not open, as after a double tap. */
export const completeTask = (core: Core, id: string): Promise<Completion | null> =>
  commit(core, ['tasks'], async (tx, now) => {
    const task = await findTask(tx, id);
    return task && isActive(task) ? completeIn(tx, task, now) : null;
  });

/** Takes back the date that a late tick recorded and the snooze it cleared, unless edited since. */
function beforeTick(task: Task, { before, done }: Completion): Task {
  if (task.updatedAt !== done.updatedAt) return task;
  const { dueDate, dueTime, occurrenceDate, snoozedUntil } = before;
  return { ...task, dueDate, dueTime, occurrenceDate, snoozedUntil };
}

export async function reopenTask(core: Core, id: string, undone?: Completion): Promise<void> {
  const released = await commit(core, ['tasks'], async (tx, now) => {
    const task = await findTask(tx, id);
    if (task?.status !== 'done' || task.deletedAt) return [];
    const successor = await findTask(tx, task.successorId);
    const rival = await findActiveInSeries(tx, task.seriesId);
    const { changed, removedId } = reopen(
      undone ? beforeTick(task, undone) : task,
      successor,
      rival,
      now,
    );
    const files = removedId ? await attachmentsOf(tx, removedId) : [];
    await deleteTasks(tx, removedId ? [removedId] : []);
    await putTasks(tx, changed);
    return files;
  });
  await releaseFiles(
    core,
    released.map((file) => file.localPath),
  );
}

export const undoCompletion = (core: Core, completion: Completion): Promise<void> =>
  reopenTask(core, completion.done.id, completion);

/** Moves the task on to its next occurrence without counting as done. Returns that occurrence. */
export const skipOccurrence = (core: Core, id: string): Promise<Occurrence> =>
  commit(core, ['tasks'], async (tx, now) => {
    const task = await requireTask(tx, id);
    if (!isActive(task)) throw new Refusal('This task is no longer open.');
    const next = occurrenceAfter(task, ownOccurrence(task));
    if (!next) throw new Refusal('This is the last one, so there is nothing to skip to.');
    const updatedAt = stampAfter(task.updatedAt, now);
    await putTasks(tx, [{ ...task, ...next, pristine: false, snoozedUntil: null, updatedAt }]);
    return next;
  });
