import type { Sql } from '@/domain/ports/database';
import type { Attachment } from '@/domain/tasks/task';
import { deleteRows, LIST, upsertRows } from './rows';

const COLUMNS = ['id', 'taskId', 'fileName', 'mime', 'sizeBytes', 'localPath'] as const;

export const attachmentsOf = (sql: Sql, taskId: string): Promise<Attachment[]> =>
  sql.all(`SELECT ${COLUMNS.join()} FROM attachments WHERE taskId = ? ORDER BY rowid`, [taskId]);

export const allAttachments = (sql: Sql): Promise<Attachment[]> =>
  sql.all(`SELECT ${COLUMNS.join()} FROM attachments ORDER BY rowid`);

export const putAttachments = (sql: Sql, attachments: Attachment[]): Promise<void> =>
  upsertRows(sql, 'attachments', COLUMNS, attachments);

export const deleteAttachments = (sql: Sql, ids: string[]): Promise<void> =>
  deleteRows(sql, 'attachments', ids);

/** Those of `names` that no record uses. */
export async function unrecordedFiles(sql: Sql, names: string[]): Promise<string[]> {
  const rows = await sql.all<{ localPath: string }>(
    `SELECT DISTINCT localPath FROM attachments WHERE localPath IN ${LIST}`,
    [JSON.stringify(names)],
  );
  const recorded = new Set(rows.map((row) => row.localPath));
  return names.filter((name) => !recorded.has(name));
}
