import type { TaskListQuery } from '@/data/taskList';
import type { Task } from '@/domain/tasks/task';
import { loadTaskList } from '@/services/tasks/lists';
import { core } from '@/services/wiring';
import { createLiveStore } from './liveStore';

export interface TaskPage extends TaskListQuery {
  tasks: Task[];
}

export const useTaskList = createLiveStore<TaskListQuery, TaskPage>(['tasks'], async (query) => ({
  ...query,
  tasks: await loadTaskList(core, query),
}));
