import { putNotes } from '@/data/notes';
import { topOrder } from '@/data/taskOrder';
import { putTasks } from '@/data/tasks';
import { newId } from '@/domain/ids';
import type { ImportContents, ImportedNote, ImportedTask } from '@/domain/import/contents';
import { TYPEFACES } from '@/domain/notes/note';
import type { Note } from '@/domain/notes/note';
import { newDraft, newTask } from '@/domain/tasks/draft';
import type { Task } from '@/domain/tasks/task';
import { toInstant } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import { commit } from '@/services/core';
import type { Core } from '@/services/core';

const ITEMS_PER_STEP = 400;

/** A file of all-day tasks would otherwise ring in a heap at 09:00. */
const isReminded = (task: ImportedTask): boolean => task.status === 'open' && task.dueTime !== null;

function toTask(imported: ImportedTask, manualOrder: number, now: Moment): Task {
  const draft = newDraft({ ...imported, reminderOffsetMin: isReminded(imported) ? 0 : null });
  return { ...newTask(draft, manualOrder, now), ...imported };
}

function toNote({ binned, createdAt, updatedAt, ...imported }: ImportedNote, now: Moment): Note {
  const stamp = toInstant(now.epochMs);
  return {
    ...imported,
    id: newId(),
    typeface: TYPEFACES[0],
    createdAt: createdAt ?? stamp,
    updatedAt: updatedAt ?? stamp,
    deletedAt: binned ? stamp : null,
  };
}

/** All or nothing. The tasks go to the top of the manual order, in the order of the file. */
export async function saveImport(
  core: Core,
  { tasks, notes }: ImportContents,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  await commit(core, ['tasks', 'notes'], async (tx, now) => {
    const firstOrder = (await topOrder(tx)) - tasks.length + 1;
    const longest = Math.max(tasks.length, notes.length);
    for (let start = 0; start < longest; start += ITEMS_PER_STEP) {
      onProgress?.(start / longest);
      const someTasks = tasks
        .slice(start, start + ITEMS_PER_STEP)
        .map((task, index) => toTask(task, firstOrder + start + index, now));
      const someNotes = notes.slice(start, start + ITEMS_PER_STEP).map((note) => toNote(note, now));
      await putTasks(tx, someTasks);
      await putNotes(tx, someNotes);
    }
  });
  if (tasks.some(isReminded)) void core.reminders.askPermissionOnce();
}
