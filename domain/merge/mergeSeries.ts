import isEqual from 'fast-deep-equal';
import { headOf } from '@/domain/series/chain';
import { copyOfContent } from '@/domain/series/ownContent';
import { SERIES_STAMPS } from '@/domain/series/revise';
import { isSingle, takesSlot } from '@/domain/series/series';
import type { Series, StoredOccurrence, Timeline } from '@/domain/series/series';
import { BEGINNING, earlier } from '@/domain/series/slot';
import { forEach, keyed, map } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import type { Moment } from '@/domain/time/moment';
import { alignSlots } from './alignSlots';
import { withDroppedUnticks } from './droppedUnticks';
import { mergeChain, withoutPassedLinks } from './mergeChain';
import type { JoinFiles } from './mergeFiles';
import { mergeOccurrence } from './mergeOccurrence';

/** Whether the merge keeps the backup's phases. Both phones must choose alike. */
function backupLeads(ours: Series, theirs: Series): boolean {
  const rule = ours.phases[0]?.repeat;
  const keepsToRule = ({ phases }: Series): boolean =>
    phases.at(-1)?.through === null && phases.every(({ repeat }) => isEqual(repeat, rule));
  // Under one rule they differ only in when they ran, and the later start invents no missed days.
  const isOneRule = !!rule && keepsToRule(ours) && keepsToRule(theirs);
  function rank({ scheduledAt, updatedAt, phases, formerPhases }: Series): string {
    if (phases.length === 0) return JSON.stringify([BEGINNING, formerPhases]);
    // A chain's head can go back as well as on, so its date does not tell which is newer.
    const tieBreak = headOf(phases) ? [updatedAt] : [phases.at(-1)!.from, phases];
    return JSON.stringify([isOneRule || scheduledAt, ...tieBreak]);
  }
  return rank(theirs) > rank(ours);
}

function mergeFields(ours: Series, theirs: Series, joinFiles: JoinFiles): Series {
  const merged = { ...ours };
  for (const [field, stamp] of Object.entries(SERIES_STAMPS)) {
    if (theirs[stamp] > ours[stamp]) {
      Object.assign(merged, { [field]: theirs[field as keyof Series], [stamp]: theirs[stamp] });
    }
  }
  // Deleting it forever on one side does not take it out of the other's Bin.
  const [living, another] = [ours, theirs].filter(({ phases }) => phases.length > 0);
  if (living && !another) {
    merged.deletedAt = living.deletedAt;
    merged.heldThrough = living.heldThrough;
  }
  merged.createdAt = earlier(ours.createdAt, theirs.createdAt);
  merged.attachmentIds = joinFiles(ours.attachmentIds, theirs.attachmentIds);
  return merged;
}

/** A single task that gains other occurrences becomes the last of a series. */
function phasesHolding(records: StoredOccurrence[], { phases }: Series): Series['phases'] {
  const [only] = phases;
  const isOutgrown =
    only &&
    isSingle({ phases }) &&
    records.some((each) => takesSlot(each) && each.slot !== only.from);
  return isOutgrown ? [{ ...only, through: only.from }] : phases;
}

/** A single task is in one place: if it is done, it is its occurrence that is in the Bin. */
function inOnePlace(timeline: Timeline): Timeline {
  const { series, stored } = timeline;
  const { deletedAt, updatedAt } = series;
  if (!deletedAt || !isSingle(series) || !stored.some(({ status }) => status === 'done'))
    return timeline;
  return {
    ...timeline,
    series: { ...series, deletedAt: null, heldThrough: null },
    stored: stored.map((record) =>
      record.status === 'done' ? { ...record, deletedAt, updatedAt } : record,
    ),
  };
}

/** One series from the whole of it on the phone and in a backup. No stamp is moved on. */
export function* mergeSeries(
  onPhone: Timeline,
  inBackup: Timeline,
  joinFiles: JoinFiles,
  now: Moment,
): Steps<Timeline> {
  const ours = yield* withDroppedUnticks(onPhone, inBackup);
  const theirs = yield* withDroppedUnticks(inBackup, onPhone);
  const [leader, follower] = backupLeads(ours.series, theirs.series)
    ? [theirs, ours]
    : [ours, theirs];
  const aligned = yield* alignSlots(yield* withoutPassedLinks(follower, leader), leader, now);
  const series = {
    ...mergeFields(ours.series, theirs.series, joinFiles),
    phases: phasesHolding(aligned.stored, leader.series),
    formerPhases: leader.series.formerPhases,
  };

  function recordsOf(side: Timeline): Steps<StoredOccurrence[]> {
    // A task that was done as a single one needs its own content once it is one of several.
    const own = isSingle(side.series) && !isSingle(series) ? copyOfContent(side.series) : null;
    return map((side === leader ? side : aligned).stored, (record) =>
      own && record.status === 'done' && !record.own ? { ...record, own } : record,
    );
  }
  const bySlot = yield* keyed(yield* recordsOf(ours), ({ slot }) => slot);
  yield* forEach(yield* recordsOf(theirs), (record) => {
    const held = bySlot.get(record.slot);
    bySlot.set(record.slot, held ? mergeOccurrence(held, record, series, joinFiles) : record);
  });
  const merged = inOnePlace({ ...ours, series, stored: [...bySlot.values()] });
  const sides = { leader: leader === ours ? onPhone : inBackup, follower: aligned };
  return yield* mergeChain(merged, sides, now);
}
