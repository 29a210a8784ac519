import { ask } from '@/components/common/dialogs';
import type { Task } from '@/domain/tasks/task';
import { skipMany } from '@/stores/taskActions';

/** A task with no repeat never comes round again, so it is not swept up with the others unasked. */
export async function askToSkipAll(tasks: Task[]): Promise<void> {
  const repeats = tasks.filter(({ repeat }) => repeat);
  const [single, ...others] = tasks.filter(({ repeat }) => !repeat);
  const subject = others.length > 0 ? `and ${others.length} more do` : 'does';
  const chosen = !single
    ? tasks
    : await ask({
        title: 'Skip all',
        message: `“${single.title}” ${subject} not repeat. Once skipped, such a task leaves Open and is kept under All.`,
        answers: [
          { value: repeats, label: 'Skip only the repeats' },
          { value: tasks, label: 'Skip them all' },
        ].filter(({ value }) => value.length > 0),
        actsOnce: true,
      });
  if (chosen) await skipMany(chosen);
}
