import type { Sql } from '@/domain/ports/database';
import type { Attachment } from '@/domain/tasks/task';
import { LIST, upsertRows } from './rows';
import { defineTable } from './table';

const ATTACHMENTS = defineTable<Attachment>('attachments', {
  id: 'plain',
  taskId: 'plain',
  fileName: 'plain',
  mime: 'plain',
  sizeBytes: 'plain',
  localPath: 'plain',
});

/** In the order of `ids`. */
export async function attachmentsWithIds(sql: Sql, ids: string[]): Promise<Attachment[]> {
  if (ids.length === 0) return [];
  return sql.all(
    `SELECT ${ATTACHMENTS.columns} FROM json_each(?) CROSS JOIN attachments ON attachments.id = value
     ORDER BY key`,
    [JSON.stringify(ids)],
  );
}

export const allAttachments = (sql: Sql): Promise<Attachment[]> =>
  sql.all(`SELECT ${ATTACHMENTS.columns} FROM attachments ORDER BY rowid`);

export const putAttachments = (sql: Sql, attachments: Attachment[]): Promise<void> =>
  upsertRows(sql, 'attachments', ATTACHMENTS.fields, attachments.map(ATTACHMENTS.toRow));

/** Deletes the records that no series or occurrence lists, and gives their files. */
export async function deleteUnlisted(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ localPath: string }>(
    `DELETE FROM attachments WHERE id NOT IN (
       SELECT value FROM series, json_each(attachmentIds) WHERE attachmentIds <> '[]'
       UNION ALL SELECT value FROM occurrences, json_each(own, '$.attachmentIds') WHERE own IS NOT NULL)
     RETURNING localPath`,
  );
  return rows.map((row) => row.localPath);
}

/** Those of `names` that no record uses. */
export async function unrecordedFiles(sql: Sql, names: string[]): Promise<string[]> {
  const rows = await sql.all<{ localPath: string }>(
    `SELECT DISTINCT localPath FROM attachments WHERE localPath IN ${LIST}`,
    [JSON.stringify(names)],
  );
  const recorded = new Set(rows.map((row) => row.localPath));
  return names.filter((name) => !recorded.has(name));
}
