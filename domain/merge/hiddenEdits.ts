import type { Backup } from '@/domain/backup/format';
import { NEVER } from '@/domain/series/series';
import type { Series, Timeline } from '@/domain/series/series';

/**
 * A series of a version 1 backup, without what may only look newer than the phone's. In version 1 a
 * tick hid when its row was last edited, so the upgrade dates that edit from the row's creation, and
 * a move that was overtaken left no trace. The phone's own older backup still has both.
 */
export function allowForHiddenEdits(
  ours: Series,
  theirs: Timeline,
  { createdAt, lastRowsCreatedAt }: Backup,
): Timeline {
  const rowCreatedAt = lastRowsCreatedAt?.get(ours.id);
  if (!rowCreatedAt || ours.updatedAt <= createdAt) return theirs;
  const series = { ...theirs.series };
  for (const stamp of ['editedAt', 'styledAt', 'scheduledAt'] as const) {
    if (ours[stamp] === rowCreatedAt) series[stamp] = NEVER;
  }
  return { ...theirs, series, stored: theirs.stored.filter(({ status }) => status === 'done') };
}
