import type { Note } from '@/domain/notes/note';
import type { Sql, SqlValue } from '@/domain/ports/database';
import { clearMissed } from './reminderHistory';

type Select<Item> = (sql: Sql, clauses: string, params: SqlValue[]) => Promise<Item[]>;

/** Goes through a table a page at a time, in the order its rows were made. */
export async function inPages<Item extends { id: string }>(
  sql: Sql,
  table: 'tasks' | 'notes',
  select: Select<Item>,
  take: (page: Item[]) => void | Promise<void>,
): Promise<void> {
  // A note can be megabytes long.
  const pageSize = table === 'notes' ? 25 : 250;
  const clauses = `WHERE rowid > coalesce((SELECT rowid FROM ${table} WHERE id = ?), 0)
    ORDER BY rowid LIMIT ${pageSize}`;
  let page: Item[] = [];
  while ((page = await select(sql, clauses, [page.at(-1)?.id ?? null])).length > 0) {
    await take(page);
  }
}

export async function countRecords(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ total: number }>(
    'SELECT (SELECT count(*) FROM tasks) + (SELECT count(*) FROM notes) AS total',
  );
  return row?.total ?? 0;
}

export const noteStamps = (sql: Sql): Promise<Pick<Note, 'id' | 'updatedAt'>[]> =>
  sql.all('SELECT id, updatedAt FROM notes');

/** The record of armed alarms stays, so that what has rung does not ring again. */
export async function deleteAllRecords(sql: Sql): Promise<void> {
  for (const table of ['attachments', 'tasks', 'notes']) await sql.run(`DELETE FROM ${table}`);
  await clearMissed(sql);
}
