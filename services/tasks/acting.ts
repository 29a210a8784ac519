import { timelineNamedBy, timelinesById } from '@/data/readTimelines';
import { SERIES } from '@/data/series';
import { putRevision, putRevisions } from '@/data/writeTimelines';
import { Refusal } from '@/domain/errors';
import type { Sql } from '@/domain/ports/database';
import type { Action } from '@/domain/series/actions';
import { nextOpen } from '@/domain/series/listing';
import { findOccurrence } from '@/domain/series/occurrences';
import type { Located } from '@/domain/series/occurrences';
import { nameIn } from '@/domain/series/slot';
import type { Due } from '@/domain/series/slot';
import { touchedSlots, undo } from '@/domain/series/undo';
import type { Revision } from '@/domain/series/undo';
import { forEach, stepThrough } from '@/domain/steps';
import type { Task } from '@/domain/tasks/task';
import { taskOf } from '@/domain/tasks/taskOf';
import type { LocalDate } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { commit } from '@/services/core';
import type { Core } from '@/services/core';
import { paced } from '@/services/progress';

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
    const names = ids.flatMap((id) => nameIn(id) ?? []);
    const seriesIds = names.map(({ seriesId }) => seriesId);
    const timelines = await timelinesById(tx, SERIES, seriesIds, { today: now.date, names });
    const revisions = new Map<string, Revision>();
    const acting = forEach(names, ({ seriesId, slot }) => {
      const before = timelines.get(seriesId);
      if (!before) return;
      const soFar = revisions.get(seriesId)?.after ?? before;
      const occurrence = findOccurrence(soFar, slot, now);
      const after = occurrence ? action(soFar, occurrence, now) : soFar;
      if (after !== soFar) revisions.set(seriesId, { before, after });
    });
    await stepThrough(acting, paced(core));
    await putRevisions(tx, [...revisions.values()]);
    return [...revisions.values()];
  });

export const undoRevisions = (core: Core, revisions: Revision[]): Promise<void> =>
  commit(core, ['tasks'], async (tx, now) => {
    const sinceOf = new Map(revisions.map(({ before }) => [before.series.id, before.from]));
    const names = revisions.flatMap((revision) =>
      touchedSlots(revision).map((slot) => ({ seriesId: revision.before.series.id, slot })),
    );
    const timelines = await timelinesById(tx, SERIES, sinceOf.keys(), {
      today: now.date,
      sinceOf,
      names,
    });
    const undone = revisions.map((revision) => {
      const before = timelines.get(revision.before.series.id);
      if (!before) throw taskIsGone();
      return { before, after: undo(before, revision, now) };
    });
    await putRevisions(tx, undone);
  });

export const undoChange = (core: Core, { revision }: TaskChange): Promise<void> =>
  undoRevisions(core, [revision]);
