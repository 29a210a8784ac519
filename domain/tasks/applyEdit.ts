// From a series to the editor's draft, and back.
import isEqual from 'fast-deep-equal';
import { move } from '@/domain/series/actions';
import { findOccurrence } from '@/domain/series/occurrences';
import type { Located } from '@/domain/series/occurrences';
import { endOf, ruleAhead, startPhases } from '@/domain/series/phases';
import { reschedule } from '@/domain/series/reschedule';
import { recordAt, reviseOccurrence, reviseSeries } from '@/domain/series/revise';
import type { Series, Timeline } from '@/domain/series/series';
import { dateOf, later, slotOf } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import { stampAfter, toInstant } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import type { Schedule, TaskDraft } from './draft';
import { contentOf, isUnsettled } from './task';
import type { AttachedFile, Content } from './task';

type Identity = Pick<Series, 'id' | 'attachmentIds' | 'manualOrder'>;

export function newTimeline(draft: TaskDraft, identity: Identity, now: Moment): Timeline {
  const { body, color, alertStyle, reminders, repeat } = draft;
  const stamp = toInstant(now.epochMs);
  const slot = slotOf(draft);
  const series: Series = {
    id: identity.id,
    title: draft.title.trim(),
    body,
    color,
    attachmentIds: identity.attachmentIds,
    phases: startPhases(slot, repeat, now.date),
    reminders,
    alertStyle,
    manualOrder: identity.manualOrder,
    createdAt: stamp,
    deletedAt: null,
    heldThrough: null,
    formerPhases: null,
    missedBefore: null,
    updatedAt: stamp,
    editedAt: stamp,
    styledAt: stamp,
    scheduledAt: stamp,
  };
  return { series, stored: [], from: dateOf(slot) };
}

/** A new series and its first occurrence. */
export function startSeries(draft: TaskDraft, identity: Identity, now: Moment): Located {
  const timeline = newTimeline(draft, identity, now);
  return { timeline, occurrence: findOccurrence(timeline, slotOf(draft), now)! };
}

/** The rule is the one that follows the occurrence, with the end of the whole series. */
function scheduleOf({ timeline, occurrence }: Located, now: Moment): Schedule {
  const { slot, dueDate, dueTime } = occurrence;
  const repeat = ruleAhead(timeline.series.phases, slot, now);
  const last = timeline.series.phases.at(-1);
  const end = last ? endOf(last) : null;
  return {
    slot,
    dueDate,
    dueTime,
    repeat: repeat && { ...repeat, until: end && later(end, dateOf(slot)) },
  };
}

export function draftOf(
  located: Located,
  { title, body, color }: Content,
  attachments: AttachedFile[],
  now: Moment,
): TaskDraft {
  const { alertStyle, reminders } = located.timeline.series;
  return { ...scheduleOf(located, now), title, body, color, attachments, alertStyle, reminders };
}

function withOwnContent(timeline: Timeline, slot: Slot, content: Content, now: Moment): Timeline {
  const { own } = recordAt(timeline, slot);
  if (own && isEqual(contentOf(own), content)) return timeline;
  const editedAt = stampAfter(timeline.series.updatedAt, now);
  return reviseOccurrence(timeline, slot, { own: { ...content, editedAt } }, now);
}

/** Turning reminders off ends the snoozes too. */
function withAlerts(
  timeline: Timeline,
  { alertStyle, reminders }: TaskDraft,
  now: Moment,
): Timeline {
  const isSilenced = reminders.length === 0 && timeline.series.reminders.length > 0;
  return timeline.stored
    .filter(({ snoozedUntil }) => snoozedUntil && isSilenced)
    .reduce(
      (revised, { slot }) => reviseOccurrence(revised, slot, { snoozedUntil: null }, now),
      reviseSeries(timeline, { alertStyle, reminders }, now),
    );
}

function withSchedule(located: Located, draft: Schedule, now: Moment): Located {
  const was = scheduleOf(located, now);
  const isNewRule =
    !isEqual(draft.repeat, was.repeat) || (!!draft.repeat && draft.slot !== was.slot);
  const { timeline, slot } = isNewRule
    ? reschedule(located.timeline, was.slot, draft, now)
    : { timeline: located.timeline, slot: was.slot };
  const occurrence = findOccurrence(timeline, slot, now);
  if (!occurrence) {
    return {
      timeline,
      occurrence: findOccurrence(timeline, draft.slot, now) ?? located.occurrence,
    };
  }
  // The rule leaves one behind that is settled, or whose new time has passed.
  const goesWithRule = isNewRule && !!draft.repeat && slotOf(draft) === draft.slot;
  const hasStayed = goesWithRule && (slot !== draft.slot || !isUnsettled(occurrence));
  const isPlaced = slotOf(draft) !== slotOf(was) || (isNewRule && !was.repeat);
  if (hasStayed || !isPlaced) return { timeline, occurrence };
  const moved = move(timeline, slot, draft, now);
  return { timeline: moved, occurrence: findOccurrence(moved, slot, now)! };
}

/** The series and the occurrence once a draft of it is saved. */
export function applyEdit(
  { timeline, occurrence }: Located,
  draft: TaskDraft,
  { attachmentIds, isOwn }: { attachmentIds: string[]; isOwn: boolean },
  now: Moment,
): Located {
  const content = contentOf({ ...draft, title: draft.title.trim(), attachmentIds });
  // A series that was deleted forever has no content, until a new repeat needs it.
  const isForSeries = !isOwn || (timeline.series.phases.length === 0 && draft.repeat !== null);
  const alone = isOwn ? withOwnContent(timeline, occurrence.slot, content, now) : timeline;
  const written = isForSeries ? reviseSeries(alone, content, now) : alone;
  return withSchedule({ timeline: withAlerts(written, draft, now), occurrence }, draft, now);
}

/** When a sound draft would fall and ring if it were saved now. `saved` is null for a new task. */
export const previewEdit = (saved: Located | null, draft: TaskDraft, now: Moment): Located =>
  saved
    ? withSchedule({ ...saved, timeline: withAlerts(saved.timeline, draft, now) }, draft, now)
    : startSeries(draft, { id: 'unsaved', attachmentIds: [], manualOrder: 0 }, now);
