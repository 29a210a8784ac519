import type { Sql, SqlValue } from '@/domain/ports/database';

const ROWS_PER_STATEMENT = 200;

/** For `WHERE x IN ${LIST}`, with `JSON.stringify(values)` as the one parameter. */
export const LIST = '(SELECT value FROM json_each(?))';

/** Inserts rows, or updates those whose key exists. The key begins with the first column. */
export async function upsertRows<Column extends string>(
  sql: Sql,
  table: string,
  columns: readonly Column[],
  rows: Record<Column, SqlValue>[],
): Promise<void> {
  const placeholders = `(${columns.map(() => '?').join()})`;
  const updates = columns.slice(1).map((column) => `${column} = excluded.${column}`);
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await sql.run(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()}
       ON CONFLICT DO UPDATE SET ${updates.join()}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}

export async function deleteRows(sql: Sql, table: string, ids: string[]): Promise<void> {
  if (ids.length > 0)
    await sql.run(`DELETE FROM ${table} WHERE id IN ${LIST}`, [JSON.stringify(ids)]);
}
