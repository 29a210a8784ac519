import { confirmByTouch } from '@/device/haptics';
import type { Task } from '@/domain/tasks/task';
import { shortDate } from '@/domain/time/dateWords';
import { binTask, restoreTask } from '@/services/tasks/binning';
import {
  completeTask,
  reopenTask,
  skipOccurrence,
  undoCompletion,
} from '@/services/tasks/completion';
import type { Completion } from '@/services/tasks/completion';
import { core } from '@/services/wiring';
import { useNow } from './now';
import { attempt, offerUndo, showToast } from './toasts';

export function offerToUndoCompletion(completion: Completion): void {
  const next = completion.successor?.dueDate;
  const detail = next
    ? `next on ${shortDate(next, useNow.getState().date)}`
    : completion.before.title;
  offerUndo(`Done · ${detail}`, () => undoCompletion(core, completion));
}

/** Completes an open task, with Undo, or reopens a done one. Says whether it worked. */
export function toggleTask({ id, status }: Pick<Task, 'id' | 'status'>): Promise<boolean> {
  if (status === 'done') return attempt("Couldn't reopen the task", () => reopenTask(core, id));
  confirmByTouch();
  return attempt("Couldn't complete the task", async () => {
    const completion = await completeTask(core, id);
    if (completion) offerToUndoCompletion(completion);
  });
}

export const sendTaskToBin = ({ id, title }: Pick<Task, 'id' | 'title'>): Promise<boolean> =>
  attempt("Couldn't delete the task", async () => {
    await binTask(core, id);
    offerUndo(`Moved to Bin · ${title}`, () => restoreTask(core, id));
  });

export const skipTask = ({ id }: Pick<Task, 'id'>): Promise<boolean> =>
  attempt("Couldn't skip the task", async () => {
    const { dueDate } = await skipOccurrence(core, id);
    showToast(`Skipped · next on ${shortDate(dueDate, useNow.getState().date)}`);
  });
