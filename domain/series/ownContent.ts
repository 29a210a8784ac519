import isEqual from 'fast-deep-equal';
import { contentOf } from '@/domain/tasks/task';
import type { Moment } from '@/domain/time/moment';
import { NEVER } from './series';
import type { OwnContent, Series, StoredOccurrence } from './series';

export const copyOfContent = (series: Series): OwnContent => ({
  ...contentOf(series),
  editedAt: NEVER,
});

/** Nothing that the user gave this occurrence alone would go with it. */
export const isSpareCopy = ({ editedAt, attachmentIds }: OwnContent, series: Series): boolean =>
  series.phases.length > 0 &&
  editedAt === NEVER &&
  attachmentIds.every((id) => series.attachmentIds.includes(id));

/** A dose still to take says what the series says now. */
export function ownOnceOpen(
  { own, dueDate }: StoredOccurrence,
  series: Series,
  now: Moment,
): OwnContent | null {
  if (!own || isEqual(contentOf(own), contentOf(series))) return null;
  if (own.editedAt !== NEVER || series.phases.length === 0 || (dueDate ?? now.date) < now.date)
    return own;
  return isSpareCopy(own, series)
    ? null
    : { ...copyOfContent(series), attachmentIds: own.attachmentIds };
}
