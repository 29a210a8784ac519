import { attachmentsOf, deleteAttachments, putAttachments } from '@/data/attachments';
import { topOrder } from '@/data/taskOrder';
import { findActiveInSeries, findTask, putTasks } from '@/data/tasks';
import { Refusal } from '@/domain/errors';
import { newId } from '@/domain/ids';
import type { Sql } from '@/domain/ports/database';
import { draftErrors, fieldsOf, newTask } from '@/domain/tasks/draft';
import type { TaskDraft } from '@/domain/tasks/draft';
import type { AttachedFile, Task } from '@/domain/tasks/task';
import { stampAfter } from '@/domain/time/moment';
import { releaseFiles } from '@/services/attachments/releaseFiles';
import { commit } from '@/services/core';
import type { Core } from '@/services/core';

export async function requireTask(sql: Sql, id: string): Promise<Task> {
  const task = await findTask(sql, id);
  if (!task) throw new Refusal('This task no longer exists.');
  return task;
}

function requireValid(draft: TaskDraft): void {
  const [message] = Object.values(draftErrors(draft));
  if (message) throw new Refusal(message);
}

export const recordFiles = (sql: Sql, taskId: string, files: AttachedFile[]): Promise<void> =>
  putAttachments(
    sql,
    files.map((file) => ({ ...file, id: newId(), taskId })),
  );

const lacksFile =
  (files: AttachedFile[]) =>
  (file: AttachedFile): boolean =>
    !files.some(({ localPath }) => localPath === file.localPath);

export async function loadTask(core: Core, id: string): Promise<{ task: Task; draft: TaskDraft }> {
  const task = await requireTask(core.db, id);
  return { task, draft: { ...fieldsOf(task), attachments: await attachmentsOf(core.db, id) } };
}

export async function addTask(core: Core, draft: TaskDraft): Promise<Task> {
  requireValid(draft);
  const task = await commit(core, ['tasks'], async (tx, now) => {
    const added = newTask(draft, await topOrder(tx), now);
    await putTasks(tx, [added]);
    await recordFiles(tx, added.id, draft.attachments);
    return added;
  });
  if (task.reminderOffsetMin !== null) void core.reminders.askPermissionOnce();
  return task;
}

export async function editTask(core: Core, id: string, changes: Partial<TaskDraft>): Promise<void> {
  const removed = await commit(core, ['tasks'], async (tx, now) => {
    const task = await requireTask(tx, id);
    const attachments = await attachmentsOf(tx, id);
    const draft: TaskDraft = { ...fieldsOf(task), attachments, ...changes };
    requireValid(draft);
    const keepsSnooze =
      draft.dueDate === task.dueDate &&
      draft.dueTime === task.dueTime &&
      draft.reminderOffsetMin !== null;
    await putTasks(tx, [
      {
        ...task,
        ...fieldsOf(draft),
        title: draft.title.trim(),
        pristine: false,
        snoozedUntil: keepsSnooze ? task.snoozedUntil : null,
        updatedAt: stampAfter(task.updatedAt, now),
      },
    ]);
    const dropped = attachments.filter(lacksFile(draft.attachments));
    await deleteAttachments(
      tx,
      dropped.map((attachment) => attachment.id),
    );
    await recordFiles(tx, id, draft.attachments.filter(lacksFile(attachments)));
    return dropped;
  });
  await releaseFiles(
    core,
    removed.map((file) => file.localPath),
  );
  if (typeof changes.reminderOffsetMin === 'number') void core.reminders.askPermissionOnce();
}

/** Saves an editor's changes. If a notification's Done moved the series on meanwhile, they follow it. */
export async function saveEdits(
  core: Core,
  opened: Task,
  changes: Partial<TaskDraft>,
): Promise<void> {
  const isForSeries = opened.status === 'open' && (!changes.dueDate || !!changes.occurrenceDate);
  const current = isForSeries ? await findActiveInSeries(core.db, opened.seriesId) : null;
  await editTask(core, (current ?? opened).id, changes);
}
