import type { Sql } from '@/domain/ports/database';
import { firstRingDay } from '@/domain/reminders/taskReminders';
import { searchTextOf } from '@/domain/searchText';
import { answersForSlot } from '@/domain/series/missedCount';
import { openSpanOf } from '@/domain/series/openSpan';
import { isSingle } from '@/domain/series/series';
import type { StoredOccurrence, Timeline } from '@/domain/series/series';
import type { Revision } from '@/domain/series/undo';
import { stepThrough } from '@/domain/steps';
import type { Progress, Steps } from '@/domain/steps';
import { TASK_COLORS } from '@/domain/tasks/task';
import { LIST, upsertRows } from './rows';
import { OCCURRENCES, SERIES } from './series';
import type { Row } from './table';

// A row also gets columns that are worked out from the record, for the queries' sake.

function* seriesRows(timelines: Timeline[]): Steps<Row[]> {
  const rows: Row[] = [];
  for (const timeline of timelines) {
    const { series } = timeline;
    const span = openSpanOf(timeline);
    rows.push(
      Object.assign(SERIES.toRow(series), span, {
        isSingle: Number(isSingle(series)),
        ringFrom: firstRingDay(timeline, span.openFrom),
        colorRank: TASK_COLORS.indexOf(series.color),
        searchText: yield* searchTextOf(series.title, series.body),
      }),
    );
  }
  return rows;
}

const SERIES_COLUMNS = [
  ...SERIES.fields,
  'openFrom',
  'openUntil',
  'isSingle',
  'ringFrom',
  'colorRank',
  'searchText',
];

export interface StoredIn extends Pick<Timeline, 'series'> {
  record: StoredOccurrence;
}

function* occurrenceRows(entries: StoredIn[]): Steps<Row[]> {
  const rows: Row[] = [];
  for (const { series, record } of entries) {
    const { own } = record;
    rows.push(
      Object.assign(OCCURRENCES.toRow(record), {
        answersForSlot: Number(answersForSlot(record, series.phases)),
        colorRank: TASK_COLORS.indexOf((own ?? series).color),
        searchText: own && (yield* searchTextOf(own.title, own.body)),
      }),
    );
  }
  return rows;
}

const OCCURRENCE_COLUMNS = [...OCCURRENCES.fields, 'answersForSlot', 'colorRank', 'searchText'];

/** Writes the series alone, which must come before their occurrences. */
export async function putSeries(
  sql: Sql,
  timelines: Timeline[],
  progress?: Progress,
): Promise<void> {
  await upsertRows(
    sql,
    'series',
    SERIES_COLUMNS,
    await stepThrough(seriesRows(timelines), progress),
  );
}

export async function putStored(sql: Sql, entries: StoredIn[], progress?: Progress): Promise<void> {
  const rows = await stepThrough(occurrenceRows(entries), progress);
  await upsertRows(sql, 'occurrences', OCCURRENCE_COLUMNS, rows);
}

/** Deletes the stored occurrences whose slots a revision left. */
export async function deleteGone(sql: Sql, { before, after }: Revision): Promise<void> {
  const slots = new Set(after.stored.map(({ slot }) => slot));
  const gone = before.stored.flatMap(({ slot }) => (slots.has(slot) ? [] : slot));
  if (gone.length === 0) return;
  await sql.run(`DELETE FROM occurrences WHERE seriesId = ? AND slot IN ${LIST}`, [
    after.series.id,
    JSON.stringify(gone),
  ]);
}

function changedIn({ before, after }: Revision): StoredIn[] {
  const { series } = after;
  const derivesAlike =
    series.phases === before.series.phases && series.color === before.series.color;
  const unchanged = new Set(derivesAlike ? before.stored : []);
  return after.stored.flatMap((record) => (unchanged.has(record) ? [] : { series, record }));
}

export async function putRevisions(sql: Sql, revisions: Revision[]): Promise<void> {
  await putSeries(
    sql,
    revisions.map(({ after }) => after),
  );
  for (const revision of revisions) await deleteGone(sql, revision);
  await putStored(sql, revisions.flatMap(changedIn));
}

export const putRevision = (sql: Sql, revision: Revision): Promise<void> =>
  putRevisions(sql, [revision]);
