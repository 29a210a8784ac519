import type { Sql } from '@/domain/ports/database';

async function readOrder(
  sql: Sql,
  query: string,
  params: (string | number)[] = [],
): Promise<number | null> {
  const [row] = await sql.all<{ manualOrder: number }>(query, params);
  return row?.manualOrder ?? null;
}

/** A place above every task. */
export async function topOrder(sql: Sql): Promise<number> {
  return (
    ((await readOrder(sql, 'SELECT manualOrder FROM series ORDER BY manualOrder LIMIT 1')) ?? 1) - 1
  );
}

export const orderOf = (sql: Sql, id: string): Promise<number | null> =>
  readOrder(sql, 'SELECT manualOrder FROM series WHERE id = ?', [id]);

export const orderAfter = (sql: Sql, order: number): Promise<number | null> =>
  readOrder(
    sql,
    'SELECT manualOrder FROM series WHERE manualOrder > ? ORDER BY manualOrder LIMIT 1',
    [order],
  );

export const setOrder = (sql: Sql, id: string, order: number): Promise<void> =>
  sql.run('UPDATE series SET manualOrder = ? WHERE id = ?', [order, id]);

export const renumberTasks = (sql: Sql): Promise<void> =>
  sql.run(`
    UPDATE series SET manualOrder = ranked.position
    FROM (SELECT id, row_number() OVER (ORDER BY manualOrder, rowid) AS position FROM series) AS ranked
    WHERE ranked.id = series.id`);
