import type { Sql, SqlValue } from '@/domain/ports/database';
import type { Series, StoredOccurrence } from '@/domain/series/series';
import type { ShownSeries } from '@/domain/tasks/taskOf';
import { LIST } from './rows';
import { defineTable } from './table';
import type { Row, Table } from './table';

export const TIMING_COLUMNS = {
  id: 'plain',
  phases: 'json',
  missedBefore: 'plain',
  reminders: 'json',
  deletedAt: 'plain',
} as const;

const SHOWN_COLUMNS = {
  ...TIMING_COLUMNS,
  title: 'plain',
  body: 'plain',
  color: 'plain',
  attachmentIds: 'json',
  manualOrder: 'plain',
} as const;

export const SHOWN = defineTable<ShownSeries>('series', SHOWN_COLUMNS);

export const SERIES = defineTable<Series>('series', {
  ...SHOWN_COLUMNS,
  keepRemindingMin: 'plain',
  alertStyle: 'plain',
  heldThrough: 'plain',
  formerPhases: 'json',
  createdAt: 'plain',
  updatedAt: 'plain',
  editedAt: 'plain',
  styledAt: 'plain',
  scheduledAt: 'plain',
});

export const OCCURRENCES = defineTable<StoredOccurrence>('occurrences', {
  seriesId: 'plain',
  slot: 'plain',
  status: 'plain',
  dueDate: 'plain',
  dueTime: 'plain',
  isMoved: 'flag',
  formerSlots: 'json',
  follows: 'plain',
  own: 'json',
  completedAt: 'plain',
  completedOn: 'plain',
  snoozedUntil: 'plain',
  deletedAt: 'plain',
  updatedAt: 'plain',
  tickedAt: 'plain',
  movedAt: 'plain',
});

/** Tasks with no repeat that are open. */
export const OPEN_SINGLE = 'openFrom IS NOT NULL AND isSingle = 1';
/** Other series that can have something open on or after a day, which is the one parameter. */
export const RUNNING = "openFrom IS NOT NULL AND isSingle = 0 AND coalesce(openUntil, '~') >= ?";
/** Occurrences that are done and outside the Bin. */
export const DONE = "status = 'done' AND occurrences.deletedAt IS NULL";
/** For occurrences joined to their series. */
export const SKIPPED_SINGLE = "status = 'skipped' AND isSingle = 1 AND series.deletedAt IS NULL";

/** `clauses` is what follows `FROM series`. */
export async function selectSeries<Fields>(
  sql: Sql,
  table: Table<Fields>,
  clauses: string,
  params: SqlValue[] = [],
): Promise<Fields[]> {
  const rows = await sql.all<Row>(`SELECT ${table.columns} FROM series ${clauses}`, params);
  return rows.map(table.fromRow);
}

export const seriesWithIds = (sql: Sql, ids: string[]): Promise<Series[]> =>
  selectSeries(sql, SERIES, `WHERE id IN ${LIST}`, [JSON.stringify(ids)]);

/** `source` is what follows `FROM`, and has `occurrences` in it. */
export async function selectStored(
  sql: Sql,
  source: string,
  params: SqlValue[] = [],
): Promise<StoredOccurrence[]> {
  const rows = await sql.all<Row>(`SELECT ${OCCURRENCES.columns} FROM ${source}`, params);
  return rows.map(OCCURRENCES.fromRow);
}
