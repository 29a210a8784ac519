// From facts to a rule with its first occurrence.
import { firstDateFrom } from '@/domain/repeats/dates';
import { anchorRule } from '@/domain/repeats/rule';
import type { RepeatPattern, RepeatRule } from '@/domain/repeats/rule';
import { ruleErrors } from '@/domain/repeats/ruleError';
import {
  addDays,
  addMonths,
  DAY_MINUTES,
  monthOf,
  startOfMonth,
  timeAtMinute,
} from '@/domain/time/localDate';
import type { LocalDate, Weekday } from '@/domain/time/localDate';
import { dueAtMinute } from './dailyTimes';
import type { DailyTimes } from './dailyTimes';
import { isPeriodAlone } from './dateNamed';
import { Misfit } from './facts';
import type { Days, Facts, PhraseContext, PhraseSchedule, Until } from './facts';
import { todayFor, wakingDayFor } from './firstDay';
import type { Today } from './firstDay';
import { comesOnce, earliestDay, lastDay, mayBePast } from './repeatBounds';
import { patternOf } from './repeatPattern';

const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];

const FACTS_OF: Record<keyof ReturnType<typeof ruleErrors>, (keyof Facts)[]> = {
  interval: ['pace', 'everyMinutes'],
  cycle: ['cycle'],
  days: ['days', 'eachDays'],
  times: ['clocks', 'dayParts', 'timesADay', 'everyMinutes'],
  course: ['course'],
};

function soundRule(pattern: RepeatPattern, from: LocalDate, weekStart: Weekday): RepeatRule {
  // Every other weekend is a Saturday and the Sunday after it, whenever the user's week starts.
  const isOverWeekend =
    pattern.interval! > 1 && [SATURDAY, SUNDAY].every((day) => pattern.weekdays?.includes(day));
  const rule = anchorRule(pattern, from, isOverWeekend ? MONDAY : weekStart);
  const [fault] = Object.entries(ruleErrors(rule)).find(([, message]) => message) ?? [];
  if (fault) throw new Misfit(...FACTS_OF[fault as keyof typeof FACTS_OF]);
  return { ...rule, startDate: firstDateFrom(rule, from) };
}

/** In the first month that opens a quarter, or closes one if its days are at a month's end. */
function inQuarters(rule: RepeatRule): RepeatRule {
  const place = rule.monthDays.every(({ nth }) => nth < 0 || nth > 30) ? 0 : 1;
  const ahead = (place - monthOf(rule.startDate) + 12) % 3;
  const month = addMonths(startOfMonth(rule.startDate), ahead);
  return ahead === 0
    ? rule
    : { ...rule, startDate: firstDateFrom({ ...rule, startDate: month }, month) };
}

/** Friday at midnight is in Saturday. */
function withOvernight(rule: RepeatRule, minutes: number[]): RepeatRule {
  const overnight = minutes.filter((each) => each >= DAY_MINUTES);
  const isEveryDay = rule.freq === 'daily' && rule.interval === 1 && !rule.cycle;
  if (overnight.length === 0 || (overnight.length < minutes.length && isEveryDay)) return rule;
  if (overnight.length < minutes.length || rule.monthDays.length > 0)
    throw new Misfit('clocks', 'everyMinutes');
  return {
    ...rule,
    weekdays: rule.weekdays.map((weekday) => (weekday + 1) % 7).sort(),
    weekStart: rule.interval > 1 ? (rule.weekStart + 1) % 7 : rule.weekStart,
    until: rule.until && addDays(rule.until, 1),
  };
}

/** Days that are not the rule's own are its first date, or else the period that it runs in. */
function boundsOf(facts: Facts, rest: Days | undefined): { start?: Days; until?: Until } {
  const { start, until, course, pace, eachDays, cycle } = facts;
  if (until && course) throw new Misfit('until', 'course');
  if (!rest) return { start, until };
  if (start) throw new Misfit('days', 'start');
  if (isPeriodAlone(rest))
    return {
      start: rest,
      until: until ?? (course ? undefined : { days: rest, includesPeriod: true }),
    };
  // "Every 4 hours tomorrow" may be for that day alone.
  if (!(pace ?? eachDays ?? cycle ?? until ?? course)) throw new Misfit('days');
  return { start: rest, until };
}

function firstMinute(
  { minutes, first }: DailyTimes,
  day: LocalDate,
  today: Today,
): number | undefined {
  const open = day === today.date && today.ahead.length > 0 ? today.ahead : minutes;
  return first !== undefined && (open.includes(first) || first >= DAY_MINUTES) ? first : open[0];
}

export function repeatSchedule(
  facts: Facts,
  daily: DailyTimes,
  { now, weekStart }: PhraseContext,
): PhraseSchedule {
  const { minutes, first } = daily;
  const { pattern, rest } = patternOf(facts);
  const { start, until } = boundsOf(facts, rest);
  const today = (start ? todayFor : wakingDayFor)(minutes, now);
  if (first !== undefined && (facts.isFromNow || first >= DAY_MINUTES)) today.ahead.push(first);
  // One time today that has passed is shown as such. Of several, the first ahead is the start.
  const isOver = minutes.length > 1 && start?.date === now.date;
  const earliest = earliestDay(isOver ? undefined : start, today, minutes.length > 0);
  if (
    start &&
    pattern.freq !== 'yearly' &&
    !isPeriodAlone(start) &&
    mayBePast(start, now.date, earliest)
  )
    throw new Misfit('days', 'start');

  const times = minutes.map((each) => timeAtMinute(each % DAY_MINUTES));
  let rule = soundRule({ ...pattern, times }, earliest, weekStart);
  if (facts.isInQuarters) rule = inQuarters(rule);
  if (rest && !isPeriodAlone(rest) && rule.startDate !== earliest) throw new Misfit('days');
  if (until) rule = { ...rule, until: lastDay(until, rule, now.date) };
  if (comesOnce(rule)) throw new Misfit('until', 'course', 'days');

  const due = dueAtMinute(rule.startDate, firstMinute(daily, rule.startDate, today));
  return { ...due, repeat: { ...withOvernight(rule, minutes), startDate: due.dueDate } };
}
