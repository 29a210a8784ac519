import type { Occurrence } from '@/domain/series/occurrences';
import { isSingle } from '@/domain/series/series';
import type { Series } from '@/domain/series/series';
import { occurrenceId } from '@/domain/series/slot';
import type { Task } from './task';

export function taskOf(series: Series, occurrence: Occurrence): Task {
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
    isSeriesBinned: series.deletedAt !== null,
    missedCount: 0,
  };
}
