import { copyOfContent, isSpareCopy } from '@/domain/series/actions';
import { SERIES_STAMPS } from '@/domain/series/revise';
import { isSingle } from '@/domain/series/series';
import type { OwnContent, Series, StoredOccurrence, Timeline } from '@/domain/series/series';
import { earlier } from '@/domain/series/slot';
import { forEach, keyed, map } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import type { Moment } from '@/domain/time/moment';
import { alignSlots } from './alignSlots';
import { mergeOccurrence } from './mergeOccurrence';

/** The attachment ids of both sides as one list. */
export type JoinFiles = (ours: string[], theirs: string[]) => string[];

/** Both phones must choose alike, since the slots depend on it. A later start invents no missed days. */
const scheduleRank = ({ scheduledAt, phases }: Series): string =>
  `${scheduledAt} ${phases[0]?.from ?? ''} ${JSON.stringify(phases)}`;

function mergeFields(ours: Series, theirs: Series, leader: Series, joinFiles: JoinFiles): Series {
  const merged = { ...ours };
  for (const [field, stamp] of Object.entries(SERIES_STAMPS)) {
    if (theirs[stamp] > ours[stamp]) {
      Object.assign(merged, { [field]: theirs[field as keyof Series], [stamp]: theirs[stamp] });
    }
  }
  merged.phases = leader.phases;
  merged.createdAt = earlier(ours.createdAt, theirs.createdAt);
  merged.attachmentIds = joinFiles(ours.attachmentIds, theirs.attachmentIds);
  return merged;
}

function mergeOwn(
  ours: OwnContent | null,
  theirs: OwnContent | null,
  joinFiles: JoinFiles,
): OwnContent | null {
  if (!ours || !theirs) return ours ?? theirs;
  const newer = theirs.editedAt > ours.editedAt ? theirs : ours;
  return { ...newer, attachmentIds: joinFiles(ours.attachmentIds, theirs.attachmentIds) };
}

/** A single task is in one place: if it is done, it is its occurrence that is in the Bin. */
function inOnePlace(timeline: Timeline): Timeline {
  const { series, stored } = timeline;
  const { deletedAt, updatedAt } = series;
  if (!deletedAt || !isSingle(series) || !stored.some(({ status }) => status === 'done'))
    return timeline;
  return {
    ...timeline,
    series: { ...series, deletedAt: null },
    stored: stored.map((record) =>
      record.status === 'done' ? { ...record, deletedAt, updatedAt } : record,
    ),
  };
}

/** One series from the whole of it on the phone and in a backup. No stamp is moved on. */
export function* mergeSeries(
  ours: Timeline,
  theirs: Timeline,
  joinFiles: JoinFiles,
  now: Moment,
): Steps<Timeline> {
  const leader = scheduleRank(theirs.series) > scheduleRank(ours.series) ? theirs : ours;
  const series = mergeFields(ours.series, theirs.series, leader.series, joinFiles);

  function recordsOf(side: Timeline): Steps<StoredOccurrence[]> {
    // A task that was done as a single one needs its own content once it is one of several.
    const own = isSingle(side.series) && !isSingle(series) ? copyOfContent(side.series) : null;
    return map(side === leader ? side.stored : alignSlots(side, leader, now), (record) =>
      own && record.status === 'done' && !record.own ? { ...record, own } : record,
    );
  }
  const bySlot = yield* keyed(yield* recordsOf(ours), ({ slot }) => slot);
  yield* forEach(yield* recordsOf(theirs), (record) => {
    const held = bySlot.get(record.slot);
    if (!held) return bySlot.set(record.slot, record);
    const merged = mergeOccurrence(held, record);
    const own = mergeOwn(held.own, record.own, joinFiles);
    if (merged.own || (own && !isSpareCopy(own, series))) merged.own = own;
    merged.formerSlots = (leader === ours ? held : record).formerSlots;
    return bySlot.set(record.slot, merged);
  });

  const stored = [...bySlot.values()];
  const [only] = series.phases;
  if (only && isSingle(series) && stored.some(({ slot }) => slot !== only.from)) {
    series.phases = [{ ...only, through: only.from }];
  }
  return inOnePlace({ ...ours, series, stored });
}
