import isEqual from 'fast-deep-equal';
import { pairTimes } from '@/domain/repeats/matching';
import { anchorRule } from '@/domain/repeats/rule';
import type { RepeatPattern, RepeatRule } from '@/domain/repeats/rule';
import { ruleAfterEdit, ruleAfterMove } from '@/domain/repeats/ruleEdits';
import { ruleError } from '@/domain/repeats/ruleError';
import { ruleSlotAfter } from '@/domain/series/phases';
import { dateOf, slotAt, slotOf, timeOf, UNDATED } from '@/domain/series/slot';
import type { Due, Slot } from '@/domain/series/slot';
import { addDays } from '@/domain/time/localDate';
import type { LocalDate, LocalTime, Weekday } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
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

/** The draft with a rule that puts it at `slot`. A time that it was moved to by itself stays. */
function onRule(draft: TaskDraft, repeat: RepeatRule | null, slot: Slot): TaskDraft {
  return {
    ...draft,
    repeat,
    slot,
    dueDate: dateOf(slot),
    dueTime: draft.dueTime === timeOf(draft.slot) ? timeOf(slot) : draft.dueTime,
    reminders: draft.dueDate || draft.reminders.length > 0 ? draft.reminders : [0],
  };
}

/** Which of its rule's times is the draft's. One that an earlier change left behind takes the nearest. */
function ruleTimeOf({ slot, repeat }: Schedule): LocalTime | null {
  const own = timeOf(slot);
  if (!repeat) return own;
  return (own && pairTimes([own], repeat.times).get(own)) ?? repeat.times[0] ?? null;
}

/** With no date there is no time or repeat either. The reminders stay, for earlier occurrences. */
export function withDate(
  draft: TaskDraft,
  dueDate: LocalDate | null,
  scope: Scope = 'onward',
): TaskDraft {
  if (!dueDate) return { ...draft, dueDate, dueTime: null, slot: UNDATED, repeat: null };
  if (scope === 'once') return { ...draft, dueDate };
  const repeat = draft.repeat && ruleAfterMove(draft.repeat, dateOf(draft.slot), dueDate);
  return onRule(draft, repeat, slotAt(dueDate, ruleTimeOf(draft)));
}

export function withTime(
  draft: TaskDraft,
  dueTime: LocalTime | null,
  scope: Scope = 'onward',
): TaskDraft {
  if (scope === 'once') return { ...draft, dueTime };
  const { slot, repeat } = draft;
  const own = repeat?.times.indexOf(ruleTimeOf(draft) ?? '');
  const others = repeat?.times.filter((_, index) => index !== own) ?? [];
  const times = dueTime ? [...others, dueTime].sort() : [];
  return {
    ...draft,
    dueTime,
    slot: slotAt(dateOf(slot), dueTime),
    repeat: repeat && { ...repeat, times },
  };
}

export interface RepeatContext {
  now: Moment;
  weekStart: Weekday;
  /** The task was saved with a repeat. */
  isRunning: boolean;
}

/** The date that a new rule for the draft would count from. */
export const ruleDateOf = ({ repeat, slot, dueDate }: Schedule, today: LocalDate): LocalDate =>
  repeat ? dateOf(slot) : (dueDate ?? today);

/** The times that a new rule for the draft would have. */
export const timesOf = ({ repeat, dueTime }: Schedule): LocalTime[] =>
  repeat?.times ?? (dueTime ? [dueTime] : []);

const RHYTHM_FIELDS = [
  'freq',
  'interval',
  'fromCompletion',
  'cycle',
  'weekdays',
  'monthDays',
  'month',
] as const;

/**
 * The draft's slot on `date` under a rule with other times. In a running series its own time follows
 * or, if that was taken out, gives way to the next. A new one starts with the first still ahead.
 */
function slotUnder(
  rule: RepeatRule,
  date: LocalDate,
  draft: TaskDraft,
  { now, isRunning }: RepeatContext,
): Slot {
  const own = draft.repeat ? ruleTimeOf(draft) : draft.dueTime;
  if (rule.times.length === 0 || (own && rule.times.includes(own))) return slotAt(date, own);
  const nextAfter = (time: LocalTime): Slot =>
    ruleSlotAfter({ ...rule, until: null }, slotAt(date, time)) ?? slotAt(date, rule.times[0]);
  if (!own || !draft.repeat || !isRunning)
    return date === now.date ? nextAfter(now.time) : slotAt(date, rule.times[0]);
  const partner = pairTimes(draft.repeat.times, rule.times).get(own);
  return partner ? slotAt(date, partner) : nextAfter(own);
}

/**
 * The due date and time follow the rule, unless this occurrence was moved by itself. A pattern with no
 * times keeps the draft's.
 */
export function withRepeat(
  draft: TaskDraft,
  pattern: RepeatPattern | null,
  context: RepeatContext,
): TaskDraft {
  const { repeat: old } = draft;
  if (!pattern) return { ...draft, repeat: null };
  const was = ruleDateOf(draft, context.now.date);
  const times = pattern.times?.length ? pattern.times : timesOf(draft);
  const edited = anchorRule({ ...pattern, times }, was, context.weekStart);
  if (ruleError(edited)) return { ...draft, repeat: edited };

  const { until, course } = edited;
  const kept = old && RHYTHM_FIELDS.every((field) => isEqual(old[field], edited[field])) && old;
  if (kept && isEqual(kept.times, edited.times))
    return { ...draft, repeat: { ...kept, until, course } };
  const { rule, date } = kept
    ? { rule: { ...kept, until, course, times: edited.times }, date: was }
    : ruleAfterEdit({ ...context, old, edited, was });

  const slot = slotUnder(rule, date, draft, context);
  // With all of today's times gone, a new series counts from tomorrow.
  if (!context.isRunning && dateOf(slot) > date)
    return withRepeat(withDate(draft, addDays(date, 1)), edited, context);
  if (old && slotOf(draft) !== draft.slot) return { ...draft, repeat: rule, slot };
  return { ...onRule(draft, rule, slot), dueTime: timeOf(slot) };
}
