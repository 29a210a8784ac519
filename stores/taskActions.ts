// Each acts on the occurrence that it is given, offers Undo, and says whether it worked.
import { confirmByTouch } from '@/device/haptics';
import type { Revision } from '@/domain/series/undo';
import type { Schedule, TaskDraft } from '@/domain/tasks/draft';
import type { Task } from '@/domain/tasks/task';
import { undoChange, undoRevisions } from '@/services/tasks/acting';
import type { TaskChange } from '@/services/tasks/acting';
import { deleteSeriesOf, deleteTask } from '@/services/tasks/binning';
import {
  completeAll,
  completeTask,
  reopenTask,
  skipAll,
  skipTask,
} from '@/services/tasks/completion';
import { editTask } from '@/services/tasks/editing';
import { snoozeTask } from '@/services/tasks/snoozing';
import { core } from '@/services/wiring';
import {
  deletionInWords,
  manyInWords,
  reopeningInWords,
  reschedulingInWords,
  skipInWords,
  snoozingInWords,
  tickInWords,
} from './changeWords';
import type { ChangeWords } from './changeWords';
import { attempt, offerUndo } from './toasts';

type Named = Pick<Task, 'id'>;

const SCHEDULE_FIELDS: (keyof Schedule)[] = ['slot', 'dueDate', 'dueTime', 'repeat'];

export function offerToUndo(change: TaskChange | null, inWords: ChangeWords): void {
  if (change) offerUndo(inWords(change, core.clock.now()), () => undoChange(core, change));
}

/** Takes back a tick or a skip. */
export const putBack = ({ id }: Named): Promise<boolean> =>
  attempt("Couldn't reopen the task", async () =>
    offerToUndo(await reopenTask(core, id), reopeningInWords),
  );

export function toggleTask({ id, status }: Pick<Task, 'id' | 'status'>): Promise<boolean> {
  if (status === 'done') return putBack({ id });
  confirmByTouch();
  return attempt("Couldn't complete the task", async () =>
    offerToUndo(await completeTask(core, id), tickInWords),
  );
}

export const skipOne = ({ id }: Named): Promise<boolean> =>
  attempt("Couldn't skip the task", async () => offerToUndo(await skipTask(core, id), skipInWords));

const idsOf = (tasks: Named[]): string[] => tasks.map(({ id }) => id);

function offerToUndoMany(verb: string, revisions: Revision[]): void {
  if (revisions.length > 0)
    offerUndo(manyInWords(verb, revisions), () => undoRevisions(core, revisions));
}

export function tickMany(tasks: Named[]): Promise<boolean> {
  confirmByTouch();
  return attempt("Couldn't complete the tasks", async () =>
    offerToUndoMany('Done', await completeAll(core, idsOf(tasks))),
  );
}

export const skipMany = (tasks: Named[]): Promise<boolean> =>
  attempt("Couldn't skip the tasks", async () =>
    offerToUndoMany('Skipped', await skipAll(core, idsOf(tasks))),
  );

/** Null ends the snooze. */
export const snoozeOne = ({ id }: Named, untilMs: number | null): Promise<boolean> =>
  attempt("Couldn't snooze the task", async () =>
    offerToUndo(
      await snoozeTask(core, id, untilMs),
      ({ task }, now) => `${snoozingInWords(untilMs, now)} · ${task.title}`,
    ),
  );

export const deleteOne = ({ id }: Named): Promise<boolean> =>
  attempt("Couldn't delete the task", async () =>
    offerToUndo(await deleteTask(core, id), deletionInWords),
  );

export const deleteWholeSeries = ({ id }: Named): Promise<boolean> =>
  attempt("Couldn't delete the series", async () =>
    offerToUndo(await deleteSeriesOf(core, id), deletionInWords),
  );

/** Undo is for a move or a change of rule, and leaves the rest of the edit. */
export const saveChanges = (
  { id, hasOwnContent }: Pick<Task, 'id' | 'hasOwnContent'>,
  changes: Partial<TaskDraft>,
): Promise<boolean> =>
  attempt("Couldn't save the task", async () => {
    const change = await editTask(core, id, changes, hasOwnContent);
    if (SCHEDULE_FIELDS.some((field) => field in changes)) offerToUndo(change, reschedulingInWords);
  });
