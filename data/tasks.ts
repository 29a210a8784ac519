import type { Sql, SqlValue } from '@/domain/ports/database';
import type { RepeatRule } from '@/domain/repeats/rule';
import { searchTextOf } from '@/domain/searchText';
import { stepThrough } from '@/domain/steps';
import type { Progress } from '@/domain/steps';
import type { Task } from '@/domain/tasks/task';
import { deleteRows, upsertRows } from './rows';

const COLUMNS = [
  'id',
  'seriesId',
  'successorId',
  'pristine',
  'status',
  'dueDate',
  'dueTime',
  'occurrenceDate',
  'occurrenceTime',
  'reminderOffsetMin',
  'repeat',
  'color',
  'alertStyle',
  'completedAt',
  'completedOn',
  'snoozedUntil',
  'manualOrder',
  'createdAt',
  'updatedAt',
  'deletedAt',
  'title',
  'body',
] as const;

const SELECT = `SELECT ${COLUMNS.map((column) => `tasks.${column}`).join()},
  (SELECT json_group_array(id) FROM attachments WHERE taskId = tasks.id) AS attachmentIds
  FROM tasks`;

/** Open and outside the Bin. */
export const ACTIVE = "status = 'open' AND deletedAt IS NULL";

type TaskRow = Omit<Task, 'pristine' | 'repeat' | 'attachmentIds'> & {
  pristine: number;
  repeat: string | null;
  attachmentIds: string;
};

export const parseRepeat = (json: string | null): RepeatRule | null =>
  json ? JSON.parse(json) : null;

/** `clauses` is what follows `FROM tasks`. */
export async function selectTasks(
  sql: Sql,
  clauses: string,
  params: SqlValue[] = [],
): Promise<Task[]> {
  const rows = await sql.all<TaskRow>(`${SELECT} ${clauses}`, params);
  return rows.map((row) => ({
    ...row,
    pristine: row.pristine === 1,
    repeat: parseRepeat(row.repeat),
    attachmentIds: JSON.parse(row.attachmentIds),
  }));
}

export async function findTask(sql: Sql, id: string | null): Promise<Task | null> {
  return id === null ? null : ((await selectTasks(sql, 'WHERE id = ?', [id]))[0] ?? null);
}

export async function findActiveInSeries(sql: Sql, seriesId: string): Promise<Task | null> {
  return (await selectTasks(sql, `WHERE seriesId = ? AND ${ACTIVE}`, [seriesId]))[0] ?? null;
}

/** Writes in order, and fails if a series would have two open tasks at any step. */
export async function putTasks(sql: Sql, tasks: Task[], progress?: Progress): Promise<void> {
  const rows = [];
  for (const task of tasks) {
    rows.push({
      ...task,
      pristine: Number(task.pristine),
      repeat: task.repeat && JSON.stringify(task.repeat),
      searchText: await stepThrough(searchTextOf(task.title, task.body), progress),
    });
  }
  await upsertRows(sql, 'tasks', [...COLUMNS, 'searchText'], rows);
}

/** Their attachment records go with them; the files are the caller's to release. */
export const deleteTasks = (sql: Sql, ids: string[]): Promise<void> =>
  deleteRows(sql, 'tasks', ids);
