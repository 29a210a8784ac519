import { ask } from '@/components/common/dialogs';
import type { Task } from '@/domain/tasks/task';
import { dueInWords } from '@/domain/tasks/taskWords';
import { useNow } from '@/stores/now';
import { deleteOne, deleteWholeSeries } from '@/stores/taskActions';

const ONE = { value: deleteOne, label: 'Only this one' };
const SERIES = { value: deleteWholeSeries, label: 'The whole series', destructive: true };

/** Deletes a task, and for a repeat first asks how much of it. False if nothing was deleted. */
export async function askToDelete(task: Task): Promise<boolean> {
  if (!task.repeat || task.isSeriesBinned) return deleteOne(task);
  const isSkipped = task.status === 'skipped';
  const fate = task.status === 'done' ? 'is done, and can go to the Bin' : 'can be skipped';
  const deletion = await ask({
    title: 'Delete',
    message:
      `“${task.title}” repeats. This one, ${dueInWords(task, useNow.getState())}, ` +
      `${isSkipped ? 'is already skipped' : fate}. ` +
      'If the whole series goes to the Bin, its done ones stay in Done.',
    answers: isSkipped ? [SERIES] : [ONE, SERIES],
  });
  return deletion ? deletion(task) : false;
}
