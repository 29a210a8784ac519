import type { Sql } from '@/domain/ports/database';
import { historySince } from '@/domain/series/history';
import { dateOf, earlier, UNDATED } from '@/domain/series/slot';
import type { Task } from '@/domain/tasks/task';
import { taskOf } from '@/domain/tasks/taskOf';
import { addDays, daysBetween } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { findTimeline } from './readTimelines';
import { DONE, selectStored } from './series';
import { missedCounts } from './tasks';

export interface History {
  title: string;
  /** Newest first, as many as were asked for. */
  tasks: Task[];
  counts: Record<'done' | 'skipped' | 'missed', number>;
}

/** Looks back only as far as `limit` needs. Null if the series is gone. */
export async function readHistory(
  sql: Sql,
  seriesId: string,
  limit: number,
  now: Moment,
): Promise<History | null> {
  const timeline = await findTimeline(sql, seriesId, { today: now.date });
  if (!timeline) return null;
  const { series } = timeline;
  const [totals] = await sql.all<{ first: string | null; done: number; skipped: number }>(
    `SELECT min(dueDate) AS first, count(*) FILTER (WHERE ${DONE}) AS done,
       count(*) FILTER (WHERE status = 'skipped') AS skipped
     FROM occurrences WHERE seriesId = ?`,
    [seriesId],
  );
  const { first, done, skipped } = totals!;
  const start = [first ?? UNDATED, dateOf(series.phases[0]?.from ?? UNDATED)].reduce(
    earlier,
    now.date,
  );

  const perDay = series.phases.at(-1)?.repeat?.times.length || 1;
  let days = Math.ceil(limit / perDay);
  let tasks: Task[] = [];
  for (let from = UNDATED; tasks.length < limit && from > start; days *= 8) {
    from = addDays(now.date, -Math.min(days, daysBetween(start, now.date)));
    const stored = await selectStored(
      sql,
      'occurrences WHERE seriesId = ? AND (slot >= ? OR coalesce(dueDate >= ?, TRUE))',
      [seriesId, from, from],
    );
    const occurrences = historySince({ series, stored, from }, now).slice(0, limit);
    tasks = occurrences.map((occurrence) => taskOf(series, occurrence));
  }
  const missed = (await missedCounts(sql, [timeline], now)).get(seriesId)!;
  return {
    title: series.title || (tasks[0]?.title ?? ''),
    tasks,
    counts: series.deletedAt ? { done, skipped: 0, missed: 0 } : { done, skipped, missed },
  };
}
