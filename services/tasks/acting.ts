import { findTimeline, timelineNamedBy } from '@/data/readTimelines';
import { putRevision } from '@/data/writeTimelines';
import { Refusal } from '@/domain/errors';
import type { Sql } from '@/domain/ports/database';
import type { Action } from '@/domain/series/actions';
import { nextOpen } from '@/domain/series/listing';
import { findOccurrence } from '@/domain/series/occurrences';
import type { Located } from '@/domain/series/occurrences';
import { nameIn } from '@/domain/series/slot';
import type { Due, OccurrenceName } from '@/domain/series/slot';
import { touchedSlots, undo } from '@/domain/series/undo';
import type { Revision } from '@/domain/series/undo';
import type { Task } from '@/domain/tasks/task';
import { taskOf } from '@/domain/tasks/taskOf';
import type { LocalDate } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { commit } from '@/services/core';
import type { Core } from '@/services/core';

/** What an action did, and what `undoChange` takes. */
export interface TaskChange {
  /** As it was before. */
  task: Task;
  /** The open occurrence that follows it. */
  next: Due | undefined;
  revision: Revision;
}

export const taskIsGone = (): Refusal => new Refusal('This task no longer exists.');

/** Finds the occurrence that a task's id names. Null if it is gone or in the Bin. */
export async function locate(
  sql: Sql,
  id: string,
  now: Moment,
  since?: LocalDate,
): Promise<Located | null> {
  const named = await timelineNamedBy(sql, id, { today: now.date, since });
  const occurrence = named && findOccurrence(named.timeline, named.slot, now);
  return occurrence ? { timeline: named.timeline, occurrence } : null;
}

/** Null if it changed nothing, as after a double tap. */
export async function applyAction(
  tx: Sql,
  { timeline: before, occurrence }: Located,
  action: Action,
  now: Moment,
): Promise<TaskChange | null> {
  const after = action(before, occurrence, now);
  if (after === before) return null;
  const revision = { before, after };
  await putRevision(tx, revision);
  return {
    task: taskOf(before.series, occurrence),
    next: nextOpen(after, occurrence, now),
    revision,
  };
}

export const act = (core: Core, id: string, action: Action): Promise<TaskChange | null> =>
  commit(core, ['tasks'], async (tx, now) => {
    const found = await locate(tx, id, now);
    return found && applyAction(tx, found, action, now);
  });

/** One transaction for them all. Gives what `undoRevisions` takes: a revision for each series it changed. */
export const actOnAll = (core: Core, ids: string[], action: Action): Promise<Revision[]> =>
  commit(core, ['tasks'], async (tx, now) => {
    const bySeries = new Map<string, OccurrenceName[]>();
    for (const name of ids.flatMap((id) => nameIn(id) ?? []))
      bySeries.set(name.seriesId, [...(bySeries.get(name.seriesId) ?? []), name]);
    const revisions: Revision[] = [];
    for (const [seriesId, names] of bySeries) {
      const before = await findTimeline(tx, seriesId, { today: now.date, names });
      if (!before) continue;
      const after = names.reduce((timeline, { slot }) => {
        const occurrence = findOccurrence(timeline, slot, now);
        return occurrence ? action(timeline, occurrence, now) : timeline;
      }, before);
      if (after === before) continue;
      await putRevision(tx, { before, after });
      revisions.push({ before, after });
    }
    return revisions;
  });

export const undoRevisions = (core: Core, revisions: Revision[]): Promise<void> =>
  commit(core, ['tasks'], async (tx, now) => {
    for (const revision of revisions) {
      const seriesId = revision.before.series.id;
      const names = touchedSlots(revision).map((slot) => ({ seriesId, slot }));
      const reach = { today: now.date, since: revision.before.from, names };
      const before = await findTimeline(tx, seriesId, reach);
      if (!before) throw taskIsGone();
      await putRevision(tx, { before, after: undo(before, revision, now) });
    }
  });

export const undoChange = (core: Core, { revision }: TaskChange): Promise<void> =>
  undoRevisions(core, [revision]);
