// What a new date, time or repeat makes of a draft.
import { pairTimes } from '@/domain/repeats/matching';
import { anchorRule, fallAlike } from '@/domain/repeats/rule';
import type { RepeatPattern, RepeatRule } from '@/domain/repeats/rule';
import { ruleAfterEdit, ruleAfterMove, ruleStartingFrom } from '@/domain/repeats/ruleEdits';
import { ruleError } from '@/domain/repeats/ruleError';
import { everyHours, hourStepOf, nextFullHour } from '@/domain/repeats/times';
import { slotAcrossMidnight } from '@/domain/series/midnight';
import { ruleSlotAfter } from '@/domain/series/phases';
import { dateOf, slotAt, slotOf, timeOf, UNDATED } from '@/domain/series/slot';
import type { Slot } from '@/domain/series/slot';
import { addDays } from '@/domain/time/localDate';
import type { LocalDate, LocalTime, Weekday } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import type { Schedule, TaskDraft } from './draft';

/** "Only this time", "From now on", or where a repeat that is not saved yet starts. */
export type Scope = 'once' | 'onward' | 'start';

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
  if (scope === 'start' && draft.repeat) {
    const started = ruleStartingFrom(draft.repeat, dueDate);
    return onRule(draft, started, slotAt(started.startDate, draft.dueTime));
  }
  const repeat = draft.repeat && ruleAfterMove(draft.repeat, dateOf(draft.slot), dueDate);
  return onRule(draft, repeat, slotAt(dueDate, ruleTimeOf(draft)));
}

/** A new repeat can start with any of its own times, and "every 8 hours" counts from its start. */
function timesWith(draft: TaskDraft, time: LocalTime, scope: Scope): LocalTime[] {
  const times = timesOf(draft);
  if (scope === 'start' && times.includes(time)) return times;
  const hours = scope === 'start' && hourStepOf(times);
  if (hours) return everyHours(hours, time);
  const own = times.indexOf(ruleTimeOf(draft) ?? '');
  return [...times.filter((_, index) => index !== own), time].sort();
}

export function withTime(
  draft: TaskDraft,
  dueTime: LocalTime | null,
  scope: Scope = 'onward',
): TaskDraft {
  if (scope === 'once') return { ...draft, dueTime };
  const { slot, repeat } = draft;
  const times = dueTime ? timesWith(draft, dueTime, scope) : [];
  return {
    ...draft,
    dueTime,
    slot: slotAt(dateOf(slot), dueTime),
    repeat: repeat && { ...repeat, times },
  };
}

/** "From now on", given a time and no date: tonight's 23:00 dose, put at 00:30, is the coming 00:30. */
export function withTimeAlone(draft: TaskDraft, dueTime: LocalTime | null): TaskDraft {
  const timed = withTime(draft, dueTime);
  const slot = draft.repeat && slotAcrossMidnight(draft.slot, draft.repeat, timed.repeat!);
  return slot ? { ...timed, slot, dueDate: dateOf(slot) } : timed;
}

export interface RepeatContext {
  now: Moment;
  weekStart: Weekday;
  /** The task was saved with a repeat. */
  isRunning: boolean;
}

/** The date that a new rule for the draft would count from. */
export const ruleDateOf = ({ repeat, slot, dueDate }: Schedule, today: LocalDate): LocalDate =>
  repeat && !repeat.fromCompletion ? dateOf(slot) : (dueDate ?? today);

/** The times that a new rule for the draft would have. */
export const timesOf = ({ repeat, dueTime }: Schedule): LocalTime[] =>
  repeat?.times ?? (dueTime ? [dueTime] : []);

/** Today it starts with the first time still ahead, and "every 8 hours" with the next full hour. */
function firstSlot({ times }: RepeatRule, date: LocalDate, now: Moment): Slot {
  if (date === now.date) return slotAt(date, times.find((time) => time > now.time) ?? times.at(-1));
  const hour = nextFullHour(now.time);
  const isFromHour = times.length > 2 && hourStepOf(times) && times.includes(hour);
  return slotAt(date, isFromHour ? hour : times[0]);
}

/**
 * The draft's slot on `date` under another rule. It keeps its time if the rule has that. Otherwise, in
 * a running series, it goes where its time went or, if that was taken out, gives way to the next.
 */
function slotUnder(
  rule: RepeatRule,
  date: LocalDate,
  draft: TaskDraft,
  { now, isRunning }: RepeatContext,
): Slot {
  const { repeat: old } = draft;
  const own = old ? ruleTimeOf(draft) : draft.dueTime;
  const slot = slotAt(date, own);
  if (!own || !old || !isRunning)
    return own && rule.times.includes(own) ? slot : firstSlot(rule, date, now);
  const partner = pairTimes(old.times, rule.times).get(own);
  const next = ruleSlotAfter({ ...rule, until: null }, slot) ?? slotAt(date, rule.times[0]);
  return slotAcrossMidnight(slot, old, rule) ?? (partner ? slotAt(date, partner) : next);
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
  if (!pattern) return { ...draft, repeat: null };
  const { repeat: old } = draft;
  const { now, weekStart } = context;
  const times = pattern.times?.length ? pattern.times : timesOf(draft);
  const isTodayOver = times.length > 0 && times.every((time) => time <= now.time);
  const was = ruleDateOf(draft, isTodayOver ? addDays(now.date, 1) : now.date);
  const edited = anchorRule({ ...pattern, times }, was, weekStart);
  if (ruleError(edited)) return { ...draft, repeat: edited };

  const { rule, date } = ruleAfterEdit({ ...context, old, edited, was });
  const isEndOnly = old && fallAlike(old, rule);
  const slot = isEndOnly ? draft.slot : slotUnder(rule, date, draft, context);
  const isMoved = old && slotOf(draft) !== draft.slot;
  return isMoved
    ? { ...draft, repeat: rule, slot }
    : { ...onRule(draft, rule, slot), dueTime: timeOf(slot) };
}
