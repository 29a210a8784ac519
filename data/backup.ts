import type { Sql } from '@/domain/ports/database';
import type { Timeline } from '@/domain/series/series';
import { BEGINNING } from '@/domain/series/slot';
import { runsOf } from '@/domain/steps';
import { clearAwayReminders } from './reminderHistory';
import { LIST } from './rows';
import { selectStored, seriesWithIds } from './series';
import type { Row, Table } from './table';

const TABLES = ['occurrences', 'series', 'notes'];
const ROWS_PER_PAGE = 250;
/** A note can be megabytes long. */
const NOTES_PER_PAGE = 25;

/** Goes through a table a page at a time, in the order its rows were made. */
export async function inPages<Item>(
  sql: Sql,
  { name, columns, fromRow }: Table<Item>,
  take: (page: Item[]) => void | Promise<void>,
): Promise<void> {
  const pageSize = name === 'notes' ? NOTES_PER_PAGE : ROWS_PER_PAGE;
  const query = `SELECT rowid, ${columns} FROM ${name} WHERE rowid > ? ORDER BY rowid LIMIT ${pageSize}`;
  let page: Row[] = [];
  while ((page = await sql.all<Row>(query, [page.at(-1)?.rowid ?? 0])).length > 0) {
    await take(page.map(({ rowid: _rowid, ...row }) => fromRow(row)));
  }
}

export async function countRecords(sql: Sql): Promise<number> {
  const counts = TABLES.map((table) => `(SELECT count(*) FROM ${table})`);
  const [row] = await sql.all<{ total: number }>(`SELECT ${counts.join(' + ')} AS total`);
  return row?.total ?? 0;
}

/** These series with all their stored occurrences, by id. */
export async function wholeTimelines(sql: Sql, ids: string[]): Promise<Map<string, Timeline>> {
  const timelines = new Map<string, Timeline>();
  for (const series of await seriesWithIds(sql, ids)) {
    timelines.set(series.id, { series, stored: [], from: BEGINNING });
  }
  const [found] = await sql.all<{ rowids: string }>(
    `SELECT json_group_array(rowid) AS rowids FROM (
       SELECT rowid FROM occurrences WHERE seriesId IN ${LIST} ORDER BY rowid)`,
    [JSON.stringify(ids)],
  );
  for (const page of runsOf<number>(JSON.parse(found!.rowids), () => 1, ROWS_PER_PAGE)) {
    const source = `occurrences WHERE rowid IN ${LIST} ORDER BY rowid`;
    for (const record of await selectStored(sql, source, [JSON.stringify(page)])) {
      timelines.get(record.seriesId)!.stored.push(record);
    }
  }
  return timelines;
}

/** The record of armed alarms stays, so that what has rung does not ring again. */
export async function deleteAllRecords(sql: Sql): Promise<void> {
  for (const table of ['attachments', ...TABLES]) await sql.run(`DELETE FROM ${table}`);
  await clearAwayReminders(sql);
}
