import type { Sql } from '@/domain/ports/database';
import { soonestFirst } from '@/domain/tasks/task';
import type { Task, TaskFilter, TaskSort } from '@/domain/tasks/task';
import type { Moment } from '@/domain/time/moment';
import { selectTimelines } from './readTimelines';
import { DONE, OPEN_SINGLE, RUNNING, SHOWN, SKIPPED_SINGLE } from './series';
import { listedTasks, missedCounts, selectStoredTasks } from './tasks';

export interface TaskListQuery {
  filter: TaskFilter;
  sort: TaskSort;
  limit: number;
}

/** Each is worded as an index is. `within` says that a series' key is on the page's side of a bound. */
const OPEN_ORDERS: Record<TaskSort, { key: string; within: string; order: string }> = {
  manual: { key: 'manualOrder', within: '<=', order: 'manualOrder, rowid' },
  due: { key: 'openFrom', within: '<=', order: 'openFrom, manualOrder' },
  color: { key: 'colorRank', within: '<=', order: 'colorRank, manualOrder' },
  created: { key: 'createdAt', within: '>=', order: 'createdAt DESC, rowid DESC' },
};

const BY_SERIES = `series CROSS JOIN occurrences ON seriesId = series.id WHERE ${DONE}`;

/** Finished work reads from the most recent back. */
const DONE_SOURCES: Record<TaskSort, string> = {
  manual: `${BY_SERIES} ORDER BY manualOrder, series.rowid, slot DESC`,
  due: `occurrences WHERE ${DONE} ORDER BY dueDate DESC, dueTime DESC, rowid DESC`,
  color: `occurrences WHERE ${DONE} ORDER BY colorRank, dueDate DESC`,
  created: `${BY_SERIES} ORDER BY createdAt DESC, series.rowid DESC, slot DESC`,
};

/** Reads a page of single tasks, and only the repeats that could come before its last. */
async function listOpen(sql: Sql, { sort, limit }: TaskListQuery, now: Moment): Promise<Task[]> {
  const { key, within, order } = OPEN_ORDERS[sort];
  const singles = `FROM series WHERE ${OPEN_SINGLE} ORDER BY ${order}`;
  const clauses = `WHERE rowid IN (
      SELECT * FROM (SELECT rowid ${singles} LIMIT ?)
      UNION ALL SELECT rowid FROM series WHERE ${RUNNING}
        AND coalesce(${key} ${within} (SELECT ${key} ${singles} LIMIT 1 OFFSET ?), TRUE))
    ORDER BY ${order}`;
  const timelines = await selectTimelines(sql, SHOWN, [clauses, [limit, now.date, limit - 1]], {
    today: now.date,
  });
  const listed = listedTasks(timelines, now);
  if (sort === 'due') listed.sort(soonestFirst);
  const tasks = listed.slice(0, limit);

  const firstRows = new Map<string, Task>();
  for (const task of tasks) {
    if (task.hasHistory && !firstRows.has(task.seriesId)) firstRows.set(task.seriesId, task);
  }
  const onPage = timelines.filter(({ series }) => firstRows.has(series.id));
  for (const [id, count] of await missedCounts(sql, onPage, now))
    firstRows.get(id)!.missedCount = count;
  return tasks;
}

/** A task with no repeat has no History to be found in. */
const skippedSingles = (sort: TaskSort): string =>
  `occurrences INDEXED BY occurrences_skipped CROSS JOIN series ON seriesId = series.id
   WHERE ${SKIPPED_SINGLE} ORDER BY ${sort === 'manual' ? 'manualOrder' : 'dueDate DESC'}`;

/** The first `limit` tasks. All has the open, the skipped and then the done, unless the order is manual. */
export async function listTasks(sql: Sql, query: TaskListQuery, now: Moment): Promise<Task[]> {
  const { filter, sort, limit } = query;
  let tasks = filter === 'done' ? [] : await listOpen(sql, query, now);
  if (filter === 'open') return tasks;
  for (const source of [...(filter === 'all' ? [skippedSingles(sort)] : []), DONE_SOURCES[sort]]) {
    const room = sort === 'manual' ? limit : limit - tasks.length;
    if (room > 0)
      tasks = tasks.concat(await selectStoredTasks(sql, `${source} LIMIT ?`, [room], now));
  }
  if (sort === 'manual') tasks.sort((a, b) => a.manualOrder - b.manualOrder);
  return tasks.slice(0, limit);
}
