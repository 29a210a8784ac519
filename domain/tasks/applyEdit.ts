// From a series to the editor's draft, and back.
import isEqual from 'fast-deep-equal';
import { move } from '@/domain/series/actions';
import { headOf } from '@/domain/series/chain';
import { findOccurrence } from '@/domain/series/occurrences';
import type { Located } from '@/domain/series/occurrences';
import { endOf, lastRuleOf, ruleAhead } from '@/domain/series/phases';
import { reschedule } from '@/domain/series/reschedule';
import { recordAt, reviseOccurrence, reviseSeries } from '@/domain/series/revise';
import type { Phase, Series, Timeline } from '@/domain/series/series';
import { dateOf, later, slotAt, slotOf } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import { startPhases } from '@/domain/series/start';
import type { LocalDate } from '@/domain/time/localDate';
import { stampAfter, toInstant } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import type { Schedule, TaskDraft } from './draft';
import { contentOf, isUnsettled } from './task';
import type { AttachedFile, Content } from './task';

type Identity = Pick<Series, 'id' | 'attachmentIds' | 'manualOrder'>;

type Alerts = Pick<Series, 'reminders' | 'keepRemindingMin' | 'alertStyle'>;

const alertsOf = ({ reminders, keepRemindingMin, alertStyle }: Alerts): Alerts => ({
  reminders,
  keepRemindingMin,
  alertStyle,
});

export function newTimeline(draft: TaskDraft, identity: Identity, now: Moment): Timeline {
  const { body, color, repeat } = draft;
  const stamp = toInstant(now.epochMs);
  const slot = slotOf(draft);
  const series: Series = {
    id: identity.id,
    title: draft.title.trim(),
    body,
    color,
    attachmentIds: identity.attachmentIds,
    phases: startPhases(slot, repeat, now.date),
    ...alertsOf(draft),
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

/** The last date of the whole series, unless a course or the ticks decide it. */
function untilOf(phases: Phase[], slot: Slot): LocalDate | null {
  const last = phases.at(-1);
  if (!last || lastRuleOf(phases)?.course) return null;
  const end = last.repeat?.fromCompletion ? last.repeat.until : endOf(last);
  return end && later(end, dateOf(slot));
}

/** The rule is the one that follows the occurrence, with the end of the whole series. */
function scheduleOf({ timeline, occurrence }: Located, now: Moment): Schedule {
  const { slot, dueDate, dueTime } = occurrence;
  const { phases } = timeline.series;
  const repeat = ruleAhead(phases, slot, now);
  return { slot, dueDate, dueTime, repeat: repeat && { ...repeat, until: untilOf(phases, slot) } };
}

export function draftOf(
  located: Located,
  { title, body, color }: Content,
  attachments: AttachedFile[],
  now: Moment,
): TaskDraft {
  const alerts = alertsOf(located.timeline.series);
  return { ...scheduleOf(located, now), ...alerts, title, body, color, attachments };
}

function withOwnContent(timeline: Timeline, slot: Slot, content: Content, now: Moment): Timeline {
  const { own } = recordAt(timeline, slot);
  if (own && isEqual(contentOf(own), content)) return timeline;
  const editedAt = stampAfter(timeline.series.updatedAt, now);
  return reviseOccurrence(timeline, slot, { own: { ...content, editedAt } }, now);
}

/** Turning reminders off ends the snoozes too. */
function withAlerts(timeline: Timeline, draft: TaskDraft, now: Moment): Timeline {
  const isSilenced = draft.reminders.length === 0 && timeline.series.reminders.length > 0;
  return timeline.stored
    .filter(({ snoozedUntil }) => snoozedUntil && isSilenced)
    .reduce(
      (revised, { slot }) => reviseOccurrence(revised, slot, { snoozedUntil: null }, now),
      reviseSeries(timeline, alertsOf(draft), now),
    );
}

/** A chain's rule belongs to its head, from whichever link it is set, and a new date is only a move. */
function turnOf(located: Located, was: Schedule, draft: Schedule): [pivot: Slot, slot: Slot] {
  const head = was.repeat?.fromCompletion && headOf(located.timeline.series.phases)?.from;
  const canTurn = head === was.slot || located.occurrence.status === 'open';
  const keepsHead = draft.repeat?.fromCompletion && (head === was.slot || draft.slot === was.slot);
  if (!head || (canTurn && !keepsHead)) return [was.slot, draft.slot];
  return [head, slotAt(dateOf(head), draft.repeat?.times[0])];
}

function withSchedule(located: Located, draft: Schedule, now: Moment): Located {
  const was = scheduleOf(located, now);
  const isNewRule =
    !isEqual(draft.repeat, was.repeat) || (!!draft.repeat && draft.slot !== was.slot);
  const [pivot, target] = turnOf(located, was, draft);
  const { timeline, slot } = isNewRule
    ? reschedule(located.timeline, pivot, { slot: target, repeat: draft.repeat }, now)
    : { timeline: located.timeline, slot: was.slot };
  if (isNewRule && pivot !== was.slot)
    return { timeline, occurrence: findOccurrence(timeline, was.slot, now) ?? located.occurrence };
  const occurrence = findOccurrence(timeline, slot, now);
  if (!occurrence) {
    return {
      timeline,
      occurrence: findOccurrence(timeline, draft.slot, now) ?? located.occurrence,
    };
  }
  // The rule leaves one behind that is settled, or whose new time has passed.
  const goesWithRule = isNewRule && !!draft.repeat && slotOf(draft) === target;
  const hasStayed = goesWithRule && (slot !== target || !isUnsettled(occurrence));
  const isPlaced =
    slotOf(draft) !== slotOf(was) || (isNewRule && (was.repeat?.fromCompletion ?? true));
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
