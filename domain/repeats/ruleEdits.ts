import { addDays, daysBetween, monthOf, weekdayOf } from '@/domain/time/localDate';
import type { LocalDate, Weekday } from '@/domain/time/localDate';
import { daysIntoCycle, firstDateFrom, nextDates, startingFrom } from './dates';
import { pairDates } from './matching';
import { monthDayLike, namesDate } from './monthDays';
import { datesInRound, isNamedDay } from './rounds';
import { anchorRule, daysPerRound, haveSamePace, haveSameRhythm } from './rule';
import type { RepeatRule } from './rule';

/** The end of a series with more dates left stays where it is when its days move. */
export const MOST_DATES_RECOUNTED = 1000;

const SHORTEST_ROUND_DAYS = { daily: 1, weekly: 7, monthly: 28, yearly: 365 };

/** Where a rule's days have only moved, its last date moves too if it would gain or lose one. */
function withSameLength(
  rule: RepeatRule,
  old: RepeatRule,
  from: LocalDate,
  to: LocalDate,
): RepeatRule {
  const hasOnlyMoved = old.until === rule.until && haveSamePace(old, rule);
  if (!old.until || old.fromCompletion || !hasOnlyMoved) return rule;
  const { length } = [from, ...nextDates(old, from, MOST_DATES_RECOUNTED)];
  const eve = addDays(from < to ? from : to, -1);
  if (length > MOST_DATES_RECOUNTED || nextDates(rule, eve, length + 1).length === length)
    return rule;
  return { ...rule, until: nextDates({ ...rule, until: null }, eve, length).at(-1)! };
}

/** The rule's days, with `to` in the place of the one that gave `from`. */
function withDayMoved(rule: RepeatRule, from: LocalDate, to: LocalDate): RepeatRule {
  if (daysPerRound(rule) === 0 || isNamedDay(rule, to)) return rule;
  const isOnly = daysPerRound(rule) === 1;
  if (rule.freq === 'weekly') {
    const others = rule.weekdays.filter((day) => !isOnly && day !== weekdayOf(from));
    return { ...rule, weekdays: [...others, weekdayOf(to)] };
  }
  const moved = rule.monthDays.find((day) => isOnly || namesDate(day, from));
  const others = rule.monthDays.filter((day) => day !== moved);
  const day = monthDayLike(moved ?? others[0]!, to);
  return { ...rule, monthDays: [...others, day], month: monthOf(to) };
}

/**
 * "From now on". A cycle goes on from the day that it had reached, and a move of under a round leaves
 * the rule's other days that it passes.
 */
export function ruleAfterMove(rule: RepeatRule, from: LocalDate, to: LocalDate): RepeatRule {
  const cycleOffset = rule.cycle ? startingFrom(rule, from).cycleOffset : 0;
  const moved = { ...anchorRule(withDayMoved(rule, from, to), to, rule.weekStart), cycleOffset };
  const passesOthers =
    daysPerRound(rule) > 1 && from < to && daysBetween(from, to) < SHORTEST_ROUND_DAYS[rule.freq];
  const started = passesOthers ? startingFrom(moved, addDays(from, 1)) : moved;
  return withSameLength(started, rule, from, to);
}

/** A new rule's other start. Days that only came from its first date follow it, and chosen ones stay. */
export function ruleStartingFrom(rule: RepeatRule, date: LocalDate): RepeatRule {
  const isFromDate = daysPerRound(rule) <= 1 && rule.monthDays.every(({ of }) => of === 'day');
  return isFromDate
    ? anchorRule(withDayMoved(rule, rule.startDate, date), date, rule.weekStart)
    : { ...rule, startDate: firstDateFrom(rule, date) };
}

/**
 * Where a rule puts the occurrence that was on its start date. In a running series it stays in its
 * week, month or year, so that none of those gets two or none.
 */
function dateUnder(rule: RepeatRule, running: RepeatRule | null): LocalDate {
  const date = rule.startDate;
  const dates = datesInRound(rule, date);
  const isComparable =
    running?.freq === rule.freq && (rule.freq !== 'weekly' || running.interval === rule.interval);
  const had = isComparable ? datesInRound(running, date) : [];
  if (dates.length === 0 || had.length === 0 || dates.includes(date))
    return firstDateFrom(rule, date);
  if (had.length < dates.length && had.every((each) => dates.includes(each))) return date;
  // One that an earlier change left behind goes as the nearest of the rule's days does.
  const own = pairDates([date], had).get(date)!;
  return pairDates(had, dates).get(own) ?? startingFrom(rule, date).startDate;
}

interface RuleEdit {
  old: RepeatRule | null;
  edited: RepeatRule;
  /** The date of the occurrence that it is edited from. */
  was: LocalDate;
  weekStart: Weekday;
  isRunning: boolean;
}

/** A cycle of other lengths goes on from the day that it had reached, or rests if that is past them. */
function cycleOffsetAfter({ old, edited: { cycle }, was }: RuleEdit): number {
  return old?.cycle && cycle ? Math.min(daysIntoCycle(old, was), cycle.on) : 0;
}

/** The edited rule with what it now counts from, and the date that it gives that occurrence. */
export function ruleAfterEdit(edit: RuleEdit): { rule: RepeatRule; date: LocalDate } {
  const { old, edited, was, isRunning } = edit;
  if (old && haveSameRhythm(old, edited)) {
    const { times, until, course } = edited;
    return { rule: { ...old, times, until, course }, date: was };
  }
  const hasSameRounds =
    old?.freq === edited.freq &&
    old.interval === edited.interval &&
    daysPerRound(old) * daysPerRound(edited) > 0;
  const { weekStart } = hasSameRounds ? old : edit;
  const asked = { ...edited, startDate: was, weekStart, cycleOffset: cycleOffsetAfter(edit) };
  const date = dateUnder(asked, isRunning ? old : null);
  const counted = date === was ? asked : { ...asked, startDate: date, cycleOffset: 0 };
  // Other days alone leave the start, so that one which is added comes round at once.
  const rule = hasSameRounds
    ? startingFrom(counted, date !== was && date < old.startDate ? date : old.startDate)
    : counted;
  return { rule: old && isRunning ? withSameLength(rule, old, was, date) : rule, date };
}
