// Every change that the user makes goes through here, which moves the stamps that a merge reads.
import { changesBetween } from '@/domain/changesBetween';
import { stampAfter } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import { untouched } from './series';
import type { Series, StoredOccurrence, Timeline } from './series';
import type { Slot } from './slot';

type SeriesStamp = 'updatedAt' | 'editedAt' | 'styledAt' | 'scheduledAt';

/** The stamp that dates each field of a series. */
export const SERIES_STAMPS: Record<Exclude<keyof Series, SeriesStamp>, SeriesStamp> = {
  id: 'updatedAt',
  title: 'editedAt',
  body: 'editedAt',
  color: 'styledAt',
  alertStyle: 'styledAt',
  reminders: 'styledAt',
  keepRemindingMin: 'styledAt',
  phases: 'scheduledAt',
  formerPhases: 'scheduledAt',
  missedBefore: 'scheduledAt',
  attachmentIds: 'updatedAt',
  manualOrder: 'updatedAt',
  createdAt: 'updatedAt',
  deletedAt: 'updatedAt',
  heldThrough: 'updatedAt',
};

export type SeriesChanges = Partial<Omit<Series, SeriesStamp>>;
export type StoredChanges = Partial<Omit<StoredOccurrence, 'updatedAt' | 'tickedAt' | 'movedAt'>>;

export function reviseSeries(timeline: Timeline, changes: SeriesChanges, now: Moment): Timeline {
  const fields = Object.keys(changesBetween<SeriesChanges>(timeline.series, changes));
  if (fields.length === 0) return timeline;
  const updatedAt = stampAfter(timeline.series.updatedAt, now);
  const series = { ...timeline.series, ...changes, updatedAt };
  for (const field of fields) series[SERIES_STAMPS[field as keyof SeriesChanges]] = updatedAt;
  return { ...timeline, series };
}

/** What is stored for a slot, or would be. */
export function recordAt({ series, stored }: Timeline, slot: Slot): StoredOccurrence {
  const blank = untouched({ seriesId: series.id, slot });
  const record = stored.find((each) => each.slot === slot) ?? blank;
  const { updatedAt, tickedAt, movedAt } = record;
  return record.status === 'dropped' ? { ...blank, updatedAt, tickedAt, movedAt } : record;
}

export function reviseOccurrence(
  timeline: Timeline,
  slot: Slot,
  changes: StoredChanges,
  now: Moment,
): Timeline {
  const before = recordAt(timeline, slot);
  const changed = changesBetween<StoredChanges>(before, changes);
  if (Object.keys(changed).length === 0) return timeline;
  const updatedAt = stampAfter(timeline.series.updatedAt, now);
  const after = { ...before, ...changed, updatedAt };
  if ((before.status === 'done') !== (after.status === 'done')) after.tickedAt = updatedAt;
  const isElsewhere = 'dueDate' in changed || 'dueTime' in changed;
  if ('isMoved' in changed || (after.isMoved && isElsewhere)) after.movedAt = updatedAt;
  return {
    ...timeline,
    series: { ...timeline.series, updatedAt },
    stored: [...timeline.stored.filter((each) => each.slot !== slot), after],
  };
}
