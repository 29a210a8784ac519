import type { TaskDraft } from './draft';
import type { Task } from './task';

/** What an open task editor holds. */
export interface TaskEdit {
  /** Null for a new task. */
  task: Task | null;
  /** The draft as the editor opened with it. */
  initial: TaskDraft;
  draft: TaskDraft;
}

export const beginEdit = (task: Task | null, draft: TaskDraft): TaskEdit => ({
  task,
  initial: draft,
  draft,
});
