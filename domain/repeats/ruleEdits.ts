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
import type { LocalDate, Weekday } from '@/domain/time/localDate';
import { nextDates, startingFrom } from './dates';
import { restartRule } from './rule';
import type { RepeatRule } from './rule';

/** A rule with more dates left is no course, and its end stays where it is. */
const LONGEST_COURSE = 1000;

/** Where the days of a course have only moved, its end moves too if it would gain or lose one. */
function withSameLength(
  rule: RepeatRule,
  old: RepeatRule,
  from: LocalDate,
  to: LocalDate,
): RepeatRule {
  const paceOf = ({ freq, interval, weekdays, until }: RepeatRule): string =>
    [freq, interval, weekdays.length, until].join();
  if (!old.until || paceOf(old) !== paceOf(rule)) return rule;
  const { length } = [from, ...nextDates(old, from, LONGEST_COURSE)];
  const eve = addDays(from < to ? from : to, -1);
  if (length > LONGEST_COURSE || nextDates(rule, eve, length + 1).length === length) return rule;
  return { ...rule, until: nextDates({ ...rule, until: null }, eve, length).at(-1)! };
}

/** "From now on". A move of under a week leaves the other weekdays that it passes. */
export function ruleAfterMove(rule: RepeatRule, from: LocalDate, to: LocalDate): RepeatRule {
  const isShort = from < to && daysBetween(from, to) < 7;
  const moved = startingFrom(restartRule(rule, from, to), isShort ? addDays(from, 1) : to);
  return withSameLength(moved, rule, from, to);
}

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
  if (removed.length === 0) return date;
  return datesOn(added)[removed.indexOf(date)] ?? datesOn(added).at(-1)!;
}

interface RuleEdit {
  old: RepeatRule | null;
  edited: RepeatRule;
  /** The date of the occurrence that it is edited from. */
  was: LocalDate;
  weekStart: Weekday;
  isRunning: boolean;
}

/** A rule with another rhythm, and the date that it gives that occurrence. */
export function ruleAfterEdit({ old, edited, was, isRunning, ...settings }: RuleEdit): {
  rule: RepeatRule;
  date: LocalDate;
} {
  const hasSameWeeks = old?.freq === 'weekly' && old.interval === edited.interval;
  const { weekStart } = hasSameWeeks ? old : settings;
  const date = dateUnder({ ...edited, weekStart }, isRunning ? old : null, was);
  const counted = { ...edited, startDate: date, weekStart };
  // Other weekdays alone leave the start, so that one which is added comes round at once.
  const rule = hasSameWeeks
    ? startingFrom(counted, date !== was && date < old.startDate ? date : old.startDate)
    : counted;
  return { rule: old && isRunning ? withSameLength(rule, old, was, date) : rule, date };
}
