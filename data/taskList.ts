import type { Sql } from '@/domain/ports/database';
import { TASK_COLORS } from '@/domain/tasks/task';
import type { Task, TaskFilter, TaskSort } from '@/domain/tasks/task';
import { selectTasks } from './tasks';

export interface TaskListQuery {
  filter: TaskFilter;
  sort: TaskSort;
  limit: number;
}

/** A stretch of the list that one index can deliver in order, however many tasks there are. */
interface Stretch {
  where: string;
  order: string;
}

function stretchesOf(status: Task['status'], sort: TaskSort): Stretch[] {
  const where = `status = '${status}'`;
  switch (sort) {
    case 'manual':
      return [{ where: `+${where}`, order: 'manualOrder, rowid' }];
    case 'created':
      return [{ where, order: 'createdAt DESC, rowid DESC' }];
    case 'color':
      return TASK_COLORS.map((color) => ({
        where: `${where} AND color = '${color}'`,
        order: 'manualOrder',
      }));
    case 'due':
      if (status === 'open')
        return [{ where, order: 'dueDate IS NULL, dueDate, dueTime, manualOrder' }];
      // Finished work reads from the most recent back.
      return [0, 1].map((isUndated) => ({
        where: `${where} AND (dueDate IS NULL) = ${isUndated}`,
        order: 'dueDate DESC, dueTime DESC, manualOrder DESC',
      }));
  }
}

function stretchesFor({ filter, sort }: TaskListQuery): Stretch[] {
  if (filter !== 'all') return stretchesOf(filter, sort);
  if (sort === 'manual') return [{ where: 'TRUE', order: 'manualOrder, rowid' }];
  return [...stretchesOf('open', sort), ...stretchesOf('done', sort)];
}

/** The first `limit` tasks. Under All, open tasks come first unless the order is manual. */
export async function listTasks(sql: Sql, query: TaskListQuery): Promise<Task[]> {
  let tasks: Task[] = [];
  for (const { where, order } of stretchesFor(query)) {
    if (tasks.length >= query.limit) break;
    const clauses = `WHERE deletedAt IS NULL AND ${where} ORDER BY ${order} LIMIT ?`;
    tasks = tasks.concat(await selectTasks(sql, clauses, [query.limit - tasks.length]));
  }
  return tasks;
}
