import { isEarlierLink } from '@/domain/series/chain';
import type { Occurrence } from '@/domain/series/occurrences';
import { positionOf } from '@/domain/series/position';
import { isSingle } from '@/domain/series/series';
import type { Series, Timing } from '@/domain/series/series';
import { occurrenceId } from '@/domain/series/slot';
import type { Content, Task } from './task';

/** As much of a series as a row needs. */
export type ShownSeries = Timing & Content & Pick<Series, 'manualOrder'>;

export function taskOf(series: ShownSeries, occurrence: Occurrence): Task {
  const { seriesId, slot, dueDate, dueTime, status, repeat, stored } = occurrence;
  const { title, body, color, attachmentIds } = stored?.own ?? series;
  return {
    id: occurrenceId(occurrence),
    seriesId,
    slot,
    dueDate,
    dueTime,
    status,
    repeat,
    position: positionOf(series.phases, occurrence),
    title,
    body,
    color,
    attachmentIds,
    reminders: dueDate ? series.reminders : [],
    completedAt: stored?.completedAt ?? null,
    completedOn: stored?.completedOn ?? null,
    snoozedUntil: stored?.snoozedUntil ?? null,
    manualOrder: series.manualOrder,
    hasOwnContent: !!stored?.own,
    hasHistory: !isSingle(series),
    isEarlierLink: isEarlierLink(series.phases, occurrence),
    isSeriesBinned: series.deletedAt !== null,
    missedCount: 0,
  };
}
