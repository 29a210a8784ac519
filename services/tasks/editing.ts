import { attachmentsWithIds, deleteUnlisted, putAttachments } from '@/data/attachments';
import { topOrder } from '@/data/taskOrder';
import { putSeries } from '@/data/writeTimelines';
import { Refusal } from '@/domain/errors';
import { newId } from '@/domain/ids';
import type { Sql } from '@/domain/ports/database';
import type { Located } from '@/domain/series/occurrences';
import { dateOf, earlier, nameIn, UNDATED } from '@/domain/series/slot';
import { applyEdit, draftOf, startSeries } from '@/domain/tasks/applyEdit';
import type { TaskDraft } from '@/domain/tasks/draft';
import { draftErrors } from '@/domain/tasks/draftErrors';
import type { AttachedFile, Attachment, Task } from '@/domain/tasks/task';
import { taskOf } from '@/domain/tasks/taskOf';
import { addDays } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { releaseFiles } from '@/services/attachments/releaseFiles';
import { commit, query, store } from '@/services/core';
import type { Core } from '@/services/core';
import { applyAction, locate, taskIsGone } from './acting';
import type { TaskChange } from './acting';

function requireValid(draft: TaskDraft): void {
  const [message] = Object.values(draftErrors(draft));
  if (message) throw new Refusal(message);
}

/** The record of each file: one of `recorded`, or a new one. */
const recordsOf = (
  files: AttachedFile[],
  taskId: string,
  recorded: Attachment[] = [],
): Attachment[] =>
  files.map(
    (file) =>
      recorded.find(({ localPath }) => localPath === file.localPath) ?? {
        ...file,
        id: newId(),
        taskId,
      },
  );

const idsOf = (attachments: Attachment[]): string[] => attachments.map(({ id }) => id);

/** With every stored occurrence that a change of rule from here, or from `slot`, can touch. */
async function locateForEdit(sql: Sql, id: string, now: Moment, slot = UNDATED): Promise<Located> {
  const first = dateOf([nameIn(id)?.slot ?? UNDATED, slot].reduce(earlier, now.date));
  const found = await locate(sql, id, now, addDays(first, -14));
  if (!found) throw taskIsGone();
  return found;
}

export interface LoadedTask {
  task: Task;
  draft: TaskDraft;
  /** For `previewEdit`. */
  located: Located;
}

export const loadTask = (core: Core, id: string): Promise<LoadedTask> =>
  query(core, async (sql, now) => {
    const located = await locateForEdit(sql, id, now);
    const task = taskOf(located.timeline.series, located.occurrence);
    return {
      task,
      located,
      draft: draftOf(located, task, await attachmentsWithIds(sql, task.attachmentIds), now),
    };
  });

/** Gives its first occurrence. */
export async function addTask(core: Core, draft: TaskDraft): Promise<Task> {
  requireValid(draft);
  const task = await commit(core, ['tasks'], async (tx, now) => {
    const id = newId();
    const attachments = recordsOf(draft.attachments, id);
    const { timeline, occurrence } = startSeries(
      draft,
      { id, attachmentIds: idsOf(attachments), manualOrder: await topOrder(tx) },
      now,
    );
    await putSeries(tx, [timeline]);
    await putAttachments(tx, attachments);
    return taskOf(timeline.series, occurrence);
  });
  if (task.reminders.length > 0) void core.reminders.askPermissionOnce();
  return task;
}

const NOT_IN_ALARMS: string[] = ['body', 'color', 'attachments'] satisfies (keyof TaskDraft)[];

/**
 * Saves what an editor changed. The content is that which the editor was showing: the occurrence's
 * own if `wasOwn`, and otherwise the series', even if a notification has ticked it meanwhile.
 */
export async function editTask(
  core: Core,
  id: string,
  changes: Partial<TaskDraft>,
  wasOwn = true,
): Promise<TaskChange | null> {
  const save = Object.keys(changes).every((field) => NOT_IN_ALARMS.includes(field))
    ? store
    : commit;
  const { change, released } = await save(core, ['tasks'], async (tx, now) => {
    const located = await locateForEdit(tx, id, now, changes.slot);
    const { series } = located.timeline;
    const own = wasOwn ? located.occurrence.stored?.own : null;
    const recorded = await attachmentsWithIds(tx, (own ?? series).attachmentIds);
    const draft = { ...draftOf(located, own ?? series, recorded, now), ...changes };
    requireValid(draft);
    const attachments = recordsOf(draft.attachments, series.id, recorded);
    const content = { attachmentIds: idsOf(attachments), isOwn: !!own };
    const edit = (): Located['timeline'] => applyEdit(located, draft, content, now).timeline;
    const change = await applyAction(tx, located, edit, now);
    await putAttachments(
      tx,
      attachments.filter((each) => !recorded.includes(each)),
    );
    const hasDropped = recorded.some((each) => !attachments.includes(each));
    return { change, released: hasDropped ? await deleteUnlisted(tx) : [] };
  });
  await releaseFiles(core, released);
  if (changes.reminders?.length) void core.reminders.askPermissionOnce();
  return change;
}
