import { ATTACHMENTS_PER_TASK } from '@/constants/limits';
import { newId } from '@/domain/ids';
import type { Timeline } from '@/domain/series/series';
import { forEach, keyed, map, runsOf } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import { newTimeline } from '@/domain/tasks/applyEdit';
import { newDraft } from '@/domain/tasks/draft';
import type { Content } from '@/domain/tasks/task';
import type { Moment } from '@/domain/time/moment';

const textOf = ({ title, body }: Content): string => `${title}\n${body}`;

const contentsOf = ({ series, stored }: Timeline): Content[] =>
  [series, ...stored.flatMap(({ own }) => own ?? [])].filter(({ title }) => title !== '');

/** Undated, so that restoring it cannot ring a dose twice. */
function copyInBin(
  { title, body, color }: Content,
  attachmentIds: string[],
  source: Timeline,
  now: Moment,
): Timeline {
  const identity = { id: newId(), attachmentIds, manualOrder: source.series.manualOrder };
  const copy = newTimeline(newDraft({ title, body, color }), identity, now);
  return { ...copy, series: { ...copy.series, deletedAt: copy.series.createdAt } };
}

/** Copies for the Bin: of the phone's text that a merge replaced, and with the files it had no room for. */
export function* binCopies(
  ours: Timeline,
  merged: Timeline,
  overflow: string[],
  now: Moment,
): Steps<Timeline[]> {
  const kept = contentsOf(merged);
  const replaced = yield* keyed(contentsOf(ours), textOf);
  yield* forEach(kept, (content) => replaced.delete(textOf(content)));
  // A done occurrence that still says it is no place to look for the series' text.
  const { series } = ours;
  if (series.title !== '' && textOf(series) !== textOf(merged.series)) {
    replaced.set(textOf(series), series);
  }
  const fileLists = runsOf(overflow, () => 1, ATTACHMENTS_PER_TASK);
  return [
    ...(yield* map(replaced.values(), (content) => copyInBin(content, [], merged, now))),
    ...(yield* map(fileLists, (ids) => copyInBin(kept[0]!, ids, merged, now))),
  ];
}
