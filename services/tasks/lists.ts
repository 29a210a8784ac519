import { readHistory } from '@/data/history';
import type { History } from '@/data/history';
import { unansweredReminders } from '@/data/reminderHistory';
import { listTasks } from '@/data/taskList';
import type { TaskListQuery } from '@/data/taskList';
import type { Task } from '@/domain/tasks/task';
import { query } from '@/services/core';
import type { Core } from '@/services/core';

export const loadTaskList = (core: Core, list: TaskListQuery): Promise<Task[]> =>
  query(core, (sql, now) => listTasks(sql, list, now));

export const loadHistory = (core: Core, seriesId: string, limit: number): Promise<History | null> =>
  query(core, (sql, now) => readHistory(sql, seriesId, limit, now));

/** Tasks whose reminders came due while the app was not open, and still have no answer. */
export const loadAwayReminders = (core: Core): Promise<Task[]> => query(core, unansweredReminders);
