import type { RepeatRule } from '@/domain/repeats/rule';
import { ruleAfterEdit, ruleAfterMove } from '@/domain/repeats/ruleEdits';
import { dateOf, slotAt, slotOf, timeOf, UNDATED } from '@/domain/series/slot';
import type { Due, Slot } from '@/domain/series/slot';
import type { LocalDate, LocalTime, Weekday } from '@/domain/time/localDate';
import type { AlertStyle, AttachedFile, Content } from './task';

export interface Schedule extends Due {
  /** Where the rule puts this occurrence. The due date and time differ after "Only this time". */
  slot: Slot;
  /** The rule from this occurrence on. */
  repeat: RepeatRule | null;
}

/** What the user can type or choose. */
export interface TaskDraft extends Schedule, Omit<Content, 'attachmentIds'> {
  reminders: number[];
  alertStyle: AlertStyle;
  /** Already copied into the attachments folder. */
  attachments: AttachedFile[];
}

/** "Only this time" or "From now on". */
export type Scope = 'once' | 'onward';

/** A task with a date is reminded at its due time unless `fields` says otherwise. */
export function newDraft(fields: Partial<TaskDraft> = {}): TaskDraft {
  const { dueDate = null, dueTime = null, repeat = null } = fields;
  return {
    title: '',
    body: '',
    color: 'violet',
    alertStyle: 'default',
    attachments: [],
    reminders: dueDate ? [0] : [],
    ...fields,
    dueDate,
    dueTime,
    slot: slotOf({ dueDate, dueTime }),
    repeat:
      repeat && dueTime && repeat.times.length === 0 ? { ...repeat, times: [dueTime] } : repeat,
  };
}

/** One that an earlier change left behind takes the rule's time too. */
function onRule(draft: TaskDraft, repeat: RepeatRule | null, dueDate: LocalDate): TaskDraft {
  const ownTime = timeOf(draft.slot);
  const time =
    !repeat || (ownTime && repeat.times.includes(ownTime)) ? ownTime : (repeat.times[0] ?? null);
  return {
    ...draft,
    repeat,
    slot: slotAt(dueDate, time),
    dueDate,
    dueTime: draft.dueTime === ownTime ? time : draft.dueTime,
    reminders: draft.dueDate || draft.reminders.length > 0 ? draft.reminders : [0],
  };
}

/** With no date there is no time or repeat either. The reminders stay, for earlier occurrences. */
export function withDate(
  draft: TaskDraft,
  dueDate: LocalDate | null,
  scope: Scope = 'onward',
): TaskDraft {
  if (!dueDate) return { ...draft, dueDate, dueTime: null, slot: UNDATED, repeat: null };
  if (scope === 'once') return { ...draft, dueDate };
  return onRule(
    draft,
    draft.repeat && ruleAfterMove(draft.repeat, dateOf(draft.slot), dueDate),
    dueDate,
  );
}

export function withTime(
  draft: TaskDraft,
  dueTime: LocalTime | null,
  scope: Scope = 'onward',
): TaskDraft {
  if (scope === 'once') return { ...draft, dueTime };
  const { slot, repeat } = draft;
  const others =
    repeat && repeat.times.length > 1 ? repeat.times.filter((time) => time !== timeOf(slot)) : [];
  const times = dueTime ? [...new Set([...others, dueTime])].sort() : [];
  return {
    ...draft,
    dueTime,
    slot: slotAt(dateOf(slot), dueTime),
    repeat: repeat && { ...repeat, times },
  };
}

export interface RepeatContext {
  today: LocalDate;
  weekStart: Weekday;
  /** The task was saved with a repeat. */
  isRunning: boolean;
}

/** The date that a new rule for the draft would count from. */
export const ruleDateOf = ({ repeat, slot, dueDate }: Schedule, today: LocalDate): LocalDate =>
  repeat ? dateOf(slot) : (dueDate ?? today);

const rhythmOf = ({ freq, interval, weekdays, monthDay }: RepeatRule): string =>
  [freq, interval, monthDay, ...weekdays].join();

/** The due date follows the rule, unless this occurrence was moved by itself. */
export function withRepeat(
  draft: TaskDraft,
  edited: RepeatRule | null,
  context: RepeatContext,
): TaskDraft {
  const { repeat: old } = draft;
  if (!edited) return { ...draft, repeat: null };
  if (old && rhythmOf(old) === rhythmOf(edited))
    return { ...draft, repeat: { ...old, until: edited.until } };

  const { rule, date } = ruleAfterEdit({
    ...context,
    old,
    edited,
    was: ruleDateOf(draft, context.today),
  });
  const repeat = { ...rule, times: old?.times ?? (draft.dueTime ? [draft.dueTime] : []) };
  const placed = onRule(draft, repeat, date);
  const isMoved = old !== null && slotOf(draft) !== draft.slot;
  return isMoved ? { ...draft, repeat, slot: placed.slot } : placed;
}
