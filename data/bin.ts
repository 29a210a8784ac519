import type { BinContents, BinItem } from '@/domain/bin';
import { noteHeading } from '@/domain/notes/note';
import type { Sql } from '@/domain/ports/database';

const BINNED = 'deletedAt IS NOT NULL';

export async function readBin(sql: Sql, limit: number): Promise<BinContents> {
  const rows = await sql.all<BinItem & { excerpt: string }>(
    `SELECT 'task' AS kind, id, title, '' AS excerpt, deletedAt FROM tasks WHERE ${BINNED}
     UNION ALL SELECT 'note', id, title, excerpt, deletedAt FROM notes WHERE ${BINNED}
     ORDER BY deletedAt DESC LIMIT ?`,
    [limit],
  );
  const [counts] = await sql.all<{ total: number }>(
    `SELECT (SELECT count(*) FROM tasks WHERE ${BINNED})
       + (SELECT count(*) FROM notes WHERE ${BINNED}) AS total`,
  );
  const items = rows.map(({ excerpt, ...item }) =>
    item.kind === 'note' ? { ...item, title: noteHeading({ ...item, excerpt }) } : item,
  );
  return { items, total: counts?.total ?? 0 };
}

/** Deletes the item with this id if it is in the Bin, or all of the Bin. Gives their files. */
export async function deleteBinned(sql: Sql, id?: string): Promise<string[]> {
  const [where, params] = id === undefined ? [BINNED, []] : [`${BINNED} AND id = ?`, [id]];
  const files = await sql.all<{ localPath: string }>(
    `SELECT DISTINCT localPath FROM attachments WHERE taskId IN (SELECT id FROM tasks WHERE ${where})`,
    params,
  );
  await sql.run(`DELETE FROM tasks WHERE ${where}`, params);
  await sql.run(`DELETE FROM notes WHERE ${where}`, params);
  return files.map((file) => file.localPath);
}
