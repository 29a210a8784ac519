import { startingFrom } from '@/domain/repeats/dates';
import { restartRule } from '@/domain/repeats/rule';
import type { RepeatRule } from '@/domain/repeats/rule';
import { dateOf, earlier, slotAt, slotOf, timeOf, UNDATED } from '@/domain/series/slot';
import type { Due, Slot } from '@/domain/series/slot';
import {
  addDays,
  dayInMonth,
  daysBetween,
  firstOn,
  firstOnMonthDay,
  startOfWeek,
  toMonthNumber,
  weekdayOf,
} from '@/domain/time/localDate';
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

/** A move of under a week leaves the other weekdays that it passes. */
function ruleAfterMove(rule: RepeatRule, from: LocalDate, to: LocalDate): RepeatRule {
  const isShort = from < to && daysBetween(from, to) < 7;
  return startingFrom(restartRule(rule, from, to), isShort ? addDays(from, 1) : to);
}

/** With no date there is no time or repeat either. The reminders stay, for earlier occurrences. */
export function withDate(
  draft: TaskDraft,
  dueDate: LocalDate | null,
  scope: Scope = 'onward',
): TaskDraft {
  if (!dueDate) return { ...draft, dueDate, dueTime: null, slot: UNDATED, repeat: null };
  if (scope === 'once') return { ...draft, dueDate };
  return {
    ...draft,
    dueDate,
    slot: slotAt(dueDate, timeOf(draft.slot)),
    reminders: draft.dueDate || draft.reminders.length > 0 ? draft.reminders : [0],
    repeat: draft.repeat && ruleAfterMove(draft.repeat, dateOf(draft.slot), dueDate),
  };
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

/**
 * Where a rule puts the occurrence that was on `date`. In a running series it stays in its week or
 * month, so that none of those gets two or none.
 */
function dateUnder(rule: RepeatRule, running: RepeatRule | null, date: LocalDate): LocalDate {
  const isSameKind = running?.freq === rule.freq;
  if (rule.freq === 'monthly') {
    return isSameKind
      ? dayInMonth(toMonthNumber(date), rule.monthDay)
      : firstOnMonthDay(rule.monthDay, date);
  }
  if (rule.weekdays.length === 0 || rule.weekdays.includes(weekdayOf(date))) return date;
  if (!isSameKind || running.interval !== rule.interval) return firstOn(rule.weekdays, date);
  const added = rule.weekdays.filter((day) => !running.weekdays.includes(day));
  if (added.length === 0) return startingFrom({ ...rule, startDate: date }, date).startDate;
  const datesOn = (weekdays: Weekday[]): LocalDate[] =>
    weekdays.map((day) => firstOn([day], startOfWeek(date, rule.weekStart))).sort();
  const removed = datesOn(running.weekdays.filter((day) => !rule.weekdays.includes(day)));
  return datesOn(added)[removed.indexOf(date)] ?? datesOn(added).at(-1)!;
}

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

  const { today, isRunning } = context;
  const hasSameWeeks = old?.freq === 'weekly' && old.interval === edited.interval;
  const { weekStart } = hasSameWeeks ? old : context;
  const was = ruleDateOf(draft, today);
  const date = dateUnder({ ...edited, weekStart }, isRunning ? old : null, was);
  const time = old ? timeOf(draft.slot) : draft.dueTime;
  const times = old?.times ?? (time ? [time] : []);
  const counted = { ...edited, times, startDate: date, weekStart };
  // Other weekdays alone leave the start, so that one which is added comes round at once.
  const repeat = hasSameWeeks ? startingFrom(counted, earlier(old.startDate, date)) : counted;
  const isMoved = old !== null && slotOf(draft) !== draft.slot;
  return { ...(isMoved ? draft : withDate(draft, date)), repeat, slot: slotAt(date, time) };
}
