import type { TaskDraft } from './draft';
import type { Task } from './task';

/** What an open task editor holds. */
export interface TaskEdit {
  /** Null for a new task. */
  task: Pick<Task, 'id' | 'hasOwnContent'> | null;
  /** The draft as the editor opened with it. */
  initial: TaskDraft;
  draft: TaskDraft;
}

export const beginEdit = (task: Task | null, draft: TaskDraft): TaskEdit => ({
  task: task && { id: task.id, hasOwnContent: task.hasOwnContent },
  initial: draft,
  draft,
});
