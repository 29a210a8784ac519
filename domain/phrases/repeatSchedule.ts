// From facts to a rule with its first occurrence and its end.
import { fallsOn, firstDateFrom, nextDate } from '@/domain/repeats/dates';
import { anchorRule } from '@/domain/repeats/rule';
import type { RepeatPattern, RepeatRule } from '@/domain/repeats/rule';
import { ruleErrors } from '@/domain/repeats/ruleError';
import { spanEnd } from '@/domain/series/courseSpan';
import { later } from '@/domain/series/slot';
import {
  addDays,
  addMonths,
  DAY_MINUTES,
  daysBetween,
  minuteOfDay,
  monthOf,
  startOfMonth,
  timeAtMinute,
} from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import type { DailyTimes } from './dailyTimes';
import { dateNamed, isPeriodAlone, periodNamed } from './dateNamed';
import { Misfit } from './facts';
import type { Days, Facts, PhraseContext } from './facts';
import { firstDayNamed } from './firstDay';
import { patternOf } from './repeatPattern';
import type { PhraseSchedule } from './schedule';

const MONDAY = 1;
/** An end that only follows the start by being almost a year later is a slip. */
const LONGEST_WRAP_DAYS = 330;

const FACTS_OF: Record<keyof ReturnType<typeof ruleErrors>, (keyof Facts)[]> = {
  interval: ['pace', 'everyMinutes'],
  cycle: ['cycle'],
  days: ['days', 'eachDays'],
  times: ['clocks', 'dayParts', 'timesADay', 'everyMinutes'],
  course: ['course'],
};

function checked(rule: RepeatRule): RepeatRule {
  const [fault] = Object.entries(ruleErrors(rule)).find(([, message]) => message) ?? [];
  if (fault) throw new Misfit(...FACTS_OF[fault as keyof typeof FACTS_OF]);
  return rule;
}

function lastDay(
  { days, includesPeriod }: NonNullable<Facts['until']>,
  first: LocalDate,
  today: LocalDate,
): LocalDate | undefined {
  const from = later(first, addDays(today, 1));
  if (isPeriodAlone(days)) {
    if (includesPeriod) return periodNamed(days, first)?.last;
    const period = periodNamed(days, addMonths(startOfMonth(first), 1));
    return period && addDays(period.first, -1);
  }
  const date = dateNamed(days, days.weekdays ? from : first);
  const hasWrapped =
    date && date !== dateNamed(days, today) && daysBetween(first, date) > LONGEST_WRAP_DAYS;
  return hasWrapped ? undefined : date;
}

/** The first month from `from` that opens a quarter, or closes one for a day at a month's end. */
function inQuarter({ monthDays = [] }: RepeatPattern, from: LocalDate): LocalDate {
  const place = monthDays.every(({ nth }) => nth < 0 || nth > 30) ? 0 : 1;
  const ahead = (place - monthOf(from) + 12) % 3;
  return ahead === 0 ? from : addMonths(startOfMonth(from), ahead);
}

/** Friday at midnight is in Saturday. */
function dayLater(rule: RepeatRule): RepeatRule {
  if (rule.monthDays.length > 0) throw new Misfit('clocks');
  return {
    ...rule,
    weekdays: rule.weekdays.map((weekday) => (weekday + 1) % 7).sort(),
    weekStart: rule.interval > 1 ? (rule.weekStart + 1) % 7 : rule.weekStart,
    startDate: addDays(rule.startDate, 1),
    until: rule.until && addDays(rule.until, 1),
  };
}

/** "For 5 days" and "until Friday" on a weekly rule mean something other than its end. */
function comesOnce(rule: RepeatRule): boolean {
  const { startDate, course, times, fromCompletion } = rule;
  if (fromCompletion || times.length > 1) return false;
  const next = nextDate(rule, startDate);
  return !next || (!!course && next >= spanEnd(startDate, course));
}

export function repeatSchedule(
  facts: Facts,
  daily: DailyTimes,
  context: PhraseContext,
): PhraseSchedule {
  const { now } = context;
  const { pattern, rest } = patternOf(facts);
  const during = rest && isPeriodAlone(rest) ? rest : undefined;
  const until =
    facts.until ?? (during && !facts.course ? { days: during, includesPeriod: true } : undefined);
  // "Every 4 hours tomorrow" may be for that day alone.
  const isOneDay =
    rest && !during && !facts.pace && !facts.eachDays && !facts.cycle && !until && !facts.course;
  if ((rest && facts.start) || isOneDay) throw new Misfit('days');
  if (facts.until && facts.course) throw new Misfit('until', 'course');

  const isEveryDay = pattern.freq === 'daily' && pattern.interval === 1 && !pattern.cycle;
  const overnight = daily.minutes.filter((each) => each >= DAY_MINUTES).length;
  const isAllOvernight = overnight > 0 && overnight === daily.minutes.length;
  if (overnight > 0 && !isAllOvernight && !isEveryDay) throw new Misfit('clocks', 'everyMinutes');
  const times = daily.minutes.map((each) => timeAtMinute(each % DAY_MINUTES));
  // So that a Saturday and its Sunday are in one week.
  const weekStart =
    pattern.interval! > 1 && pattern.weekdays?.includes(0) && pattern.weekdays.includes(6)
      ? MONDAY
      : context.weekStart;
  const ruleFrom = (date: LocalDate): RepeatRule =>
    checked(anchorRule({ ...pattern, times }, date, weekStart));
  const firstFrom = (date: LocalDate): LocalDate => {
    const first = firstDateFrom(ruleFrom(date), date);
    const aligned = facts.isInQuarters ? inQuarter(pattern, first) : first;
    return aligned === first ? first : firstFrom(aligned);
  };

  const nowMinute = minuteOfDay(now.time) - Number(!!facts.isFromNow && !!facts.everyMinutes);
  const ahead = daily.minutes.filter((each) => each > nowMinute);
  const named: Days | undefined = facts.start ?? rest;
  const isAhead = daily.minutes.length === 0 || ahead.length > 0;
  const period = named && isPeriodAlone(named) ? periodNamed(named, now.date) : undefined;
  const isBegun = !named || (period && period.first <= now.date);
  const earliest = isBegun
    ? addDays(now.date, Number(!isAhead))
    : (period?.first ?? firstDayNamed(named, ahead.length > 0, now.date));
  if (!earliest) throw new Misfit('days', 'start');
  const startDate = firstFrom(earliest);
  if (rest && !during && !fallsOn(ruleFrom(startDate), earliest)) throw new Misfit('days');

  const last = until && lastDay(until, startDate, now.date);
  const rule = { ...ruleFrom(startDate), until: last ?? null };
  if (until && (!last || last < startDate)) throw new Misfit('until', 'days');
  if (comesOnce(rule)) throw new Misfit('until', 'course', 'days');

  const open = startDate === now.date && ahead.length > 0 ? ahead : daily.minutes;
  const hasPassed = startDate === now.date && ahead.length === 0;
  const minute = [daily.first!].find((each) => open.includes(each)) ?? open.at(hasPassed ? -1 : 0);
  const repeat = isAllOvernight ? dayLater(rule) : rule;
  if (minute === undefined) return { dueDate: startDate, dueTime: null, repeat };
  const dueDate = addDays(startDate, Math.floor(minute / DAY_MINUTES));
  return {
    dueDate,
    dueTime: timeAtMinute(minute % DAY_MINUTES),
    repeat: { ...repeat, startDate: dueDate },
  };
}
