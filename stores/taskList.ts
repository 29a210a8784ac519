import { tasksWithMissedReminders } from '@/data/reminderHistory';
import { listTasks } from '@/data/taskList';
import type { TaskListQuery } from '@/data/taskList';
import type { Task } from '@/domain/tasks/task';
import { core } from '@/services/wiring';
import { createLiveStore } from './liveStore';

export interface TaskPage extends TaskListQuery {
  tasks: Task[];
}

let shown = new Map<string, Task>();

/** Hands back the object already on screen for a task that has not changed, so its row rests. */
function keepUnchanged(tasks: Task[]): Task[] {
  const kept = tasks.map((task) => {
    const previous = shown.get(task.id);
    return previous && JSON.stringify(previous) === JSON.stringify(task) ? previous : task;
  });
  shown = new Map(kept.map((task) => [task.id, task]));
  return kept;
}

export const useTaskList = createLiveStore<TaskListQuery, TaskPage>(['tasks'], async (query) => ({
  ...query,
  tasks: keepUnchanged(await listTasks(core.db, query)),
}));

export const useMissedReminders = createLiveStore<void, Task[]>(['tasks', 'reminders'], () =>
  tasksWithMissedReminders(core.db),
);
