import type { BinContents, BinItem } from '@/domain/bin';
import { noteHeading } from '@/domain/notes/note';
import type { Sql } from '@/domain/ports/database';
import { NEVER } from '@/domain/series/series';
import type { LocalDate } from '@/domain/time/localDate';
import { deleteUnlisted } from './attachments';
import { LIST } from './rows';

const BINNED = 'deletedAt IS NOT NULL';
const OCCURRENCE_ID = "seriesId || '_' || slot";

export async function readBin(sql: Sql, limit: number): Promise<BinContents> {
  const rows = await sql.all<BinItem & { excerpt: string }>(
    `SELECT 'task' AS kind, id, '' AS excerpt, deletedAt, coalesce(nullif(title, ''), (
         SELECT own ->> 'title' FROM occurrences WHERE seriesId = series.id AND own IS NOT NULL
         ORDER BY status = 'open' DESC)) AS title
       FROM series WHERE ${BINNED}
     UNION ALL SELECT 'task', ${OCCURRENCE_ID}, '', deletedAt,
         coalesce(own ->> 'title', (SELECT title FROM series WHERE id = seriesId))
       FROM occurrences WHERE ${BINNED}
     UNION ALL SELECT 'note', id, excerpt, deletedAt, title FROM notes WHERE ${BINNED}
     ORDER BY deletedAt DESC LIMIT ?`,
    [limit],
  );
  const counts = ['series', 'occurrences', 'notes'].map(
    (table) => `(SELECT count(*) FROM ${table} WHERE ${BINNED})`,
  );
  const [counted] = await sql.all<{ total: number }>(`SELECT ${counts.join(' + ')} AS total`);
  const items = rows.map(({ excerpt, ...item }) =>
    item.kind === 'note' ? { ...item, title: noteHeading({ ...item, excerpt }) } : item,
  );
  return { items, total: counted?.total ?? 0 };
}

/**
 * Takes everything from these series but their done occurrences. With no stamps left, a merge
 * prefers a backup's.
 */
async function emptySeries(sql: Sql, ids: string): Promise<void> {
  await sql.run(
    `DELETE FROM occurrences WHERE seriesId IN ${LIST} AND (status <> 'done' OR own IS NULL)`,
    [ids],
  );
  await sql.run(`UPDATE occurrences SET answersForSlot = 0 WHERE seriesId IN ${LIST}`, [ids]);
  await sql.run(
    `UPDATE series SET title = '', body = '', searchText = '', attachmentIds = '[]',
       formerPhases = coalesce(nullif(phases, '[]'), formerPhases), phases = '[]',
       reminders = '[]', isSingle = 0, openFrom = NULL, openUntil = NULL, ringFrom = NULL,
       deletedAt = NULL, heldThrough = NULL, editedAt = ?, styledAt = ?, scheduledAt = ?
     WHERE id IN ${LIST}`,
    [NEVER, NEVER, NEVER, ids],
  );
}

/** Deletes the item with this id if it is in the Bin, or all of the Bin. Gives their files. */
export async function deleteBinned(sql: Sql, today: LocalDate, id?: string): Promise<string[]> {
  const params = id === undefined ? [] : [id];
  const chosen = (idColumn: string): string =>
    id === undefined ? BINNED : `${BINNED} AND ${idColumn} = ?`;
  const idsFrom = async (query: string, values: string[]): Promise<string[]> =>
    (await sql.all<{ id: string }>(query, values)).map((row) => row.id);

  await sql.run(`DELETE FROM notes WHERE ${chosen('id')}`, params);
  const thinned = await idsFrom(
    `UPDATE occurrences SET status = 'erased', own = NULL, searchText = NULL, completedAt = NULL,
       completedOn = NULL, deletedAt = NULL, tickedAt = ?
     WHERE ${chosen(OCCURRENCE_ID)} RETURNING seriesId AS id`,
    [NEVER, ...params],
  );
  const hasNoneDone =
    "NOT EXISTS (SELECT 1 FROM occurrences WHERE seriesId = series.id AND status = 'done')";
  // A series that is over goes with its last done occurrence.
  const ended = await idsFrom(
    `SELECT id FROM series WHERE ${chosen('id')}
     UNION SELECT id FROM series WHERE id IN ${LIST} AND deletedAt IS NULL
       AND (openFrom IS NULL OR openUntil < ?) AND ${hasNoneDone}`,
    [...params, JSON.stringify(thinned), today],
  );
  await emptySeries(sql, JSON.stringify(ended));
  await sql.run(`DELETE FROM series WHERE id IN ${LIST} AND ${hasNoneDone}`, [
    JSON.stringify(ended),
  ]);
  return deleteUnlisted(sql);
}
