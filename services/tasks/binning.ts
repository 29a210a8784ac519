import { findTimeline } from '@/data/readTimelines';
import { seriesWithIds } from '@/data/series';
import { putRevision } from '@/data/writeTimelines';
import { binSeries, remove, restoreSeries } from '@/domain/series/binning';
import { reviseOccurrence } from '@/domain/series/revise';
import { BEGINNING, dateOf, nameIn } from '@/domain/series/slot';
import { commit } from '@/services/core';
import type { Core } from '@/services/core';
import { act } from './acting';
import type { TaskChange } from './acting';

/** "Only this one": to the Bin, unless it is an undone occurrence of a repeat, which is skipped. */
export const deleteTask = (core: Core, id: string): Promise<TaskChange | null> =>
  act(core, id, remove);

/** "The whole series" that this occurrence belongs to. Its done occurrences stay. */
export const deleteSeriesOf = (core: Core, id: string): Promise<TaskChange | null> =>
  act(core, id, binSeries);

/** Takes the id that the Bin lists: a series', or a done occurrence's. */
export const restoreTask = (core: Core, id: string): Promise<void> =>
  commit(core, ['tasks'], async (tx, now) => {
    const name = nameIn(id);
    const [series] = await seriesWithIds(tx, [name?.seriesId ?? id]);
    if (!series) return;
    const since = series.deletedAt ? dateOf(series.heldThrough ?? BEGINNING) : undefined;
    const reach = { today: now.date, since, names: name ? [name] : [] };
    const before = (await findTimeline(tx, series.id, reach))!;
    const after = name
      ? reviseOccurrence(before, name.slot, { deletedAt: null }, now)
      : restoreSeries(before, now);
    await putRevision(tx, { before, after });
  });
