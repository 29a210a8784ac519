import { ask } from '@/components/common/dialogs';
import type { Task } from '@/domain/tasks/task';

/** A task with no repeat never comes round again, so it is not swept up with the others unasked. */
export async function askWhichToSkip(tasks: Task[]): Promise<Task[] | undefined> {
  const [single, ...others] = tasks.filter(({ repeat }) => !repeat);
  if (!single) return tasks;
  const subject = `“${single.title}” ${others.length > 0 ? `and ${others.length} more do` : 'does'}`;
  return ask({
    title: 'Skip all',
    message: `${subject} not repeat. Once skipped, such a task leaves Open and is kept under All.`,
    answers: [
      { value: tasks.filter(({ repeat }) => repeat), label: 'Skip only the repeats' },
      { value: tasks, label: 'Skip them all' },
    ].filter(({ value }) => value.length > 0),
    actsOnce: true,
  });
}
