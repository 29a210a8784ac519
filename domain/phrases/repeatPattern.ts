// From facts to the days of a rule.
import { LAST_DAY_OF_MONTH, onDates } from '@/domain/repeats/monthDays';
import type { Frequency, RepeatPattern } from '@/domain/repeats/rule';
import { DAY_MINUTES, weekdaysFrom } from '@/domain/time/localDate';
import type { Weekday } from '@/domain/time/localDate';
import { asRuleDay } from './dateNamed';
import { Misfit } from './facts';
import type { Days, Facts } from './facts';

const FIELDS: Record<Frequency, (keyof Days)[]> = {
  daily: [],
  weekly: ['weekdays'],
  monthly: ['monthDays', 'edge'],
  yearly: ['monthDays', 'edge', 'month'],
};

const fieldsOf = (days: Days): (keyof Days)[] => Object.keys(days) as (keyof Days)[];

const suit = (freq: Frequency, days: Days): boolean =>
  fieldsOf(days).every((field) => FIELDS[freq].includes(field));

/** "On the 1st" "in 2028" and "on Monday" "in March" are no dates, but days and a period. */
function apart(days: Days): [narrow: Days, wide?: Days] {
  const { month, year, ...narrow } = days;
  const isPeriod = month ? !!narrow.weekdays && !narrow.monthDays : !!year && !narrow.edge;
  return isPeriod && fieldsOf(narrow).length > 0 ? [narrow, { month, year }] : [days];
}

function paceOf({
  pace,
  eachDays,
  days,
  recurs,
  everyMinutes,
  cycle,
}: Facts): NonNullable<Facts['pace']> {
  // "Every day, Monday to Friday"
  const isNarrowed = pace?.freq === 'daily' && pace.interval === 1 && eachDays?.weekdays;
  if (pace && !isNarrowed) return pace;
  const { weekdays, month, monthDays, edge } =
    eachDays ?? (recurs && !cycle ? days : undefined) ?? {};
  if (weekdays) return { freq: 'weekly', interval: 1 };
  if (eachDays && (month || monthDays || edge))
    return { freq: month ? 'yearly' : 'monthly', interval: 1 };
  return { freq: 'daily', interval: Math.ceil((everyMinutes || 1) / DAY_MINUTES) };
}

function weekdaysOf(named: Weekday[] | undefined, without: Weekday[]): Weekday[] {
  const left = (named ?? weekdaysFrom(0)).filter((weekday) => !without.includes(weekday));
  if (left.length === 0) throw new Misfit('without');
  return left;
}

function monthDaysOf({ monthDays, edge, month }: Days, freq: Frequency): Partial<RepeatPattern> {
  if (!edge) {
    if (freq === 'yearly' && !monthDays !== !month) throw new Misfit('days', 'eachDays');
    return { monthDays: monthDays?.map(asRuleDay), month };
  }
  const isFirst = edge === 'first';
  return {
    monthDays: onDates(isFirst ? 1 : LAST_DAY_OF_MONTH),
    month: month ?? (isFirst ? 1 : 12),
  };
}

/** `rest` is any days of the phrase that are not the rule's own: its first date, or a period. */
export function patternOf(facts: Facts): { pattern: RepeatPattern; rest?: Days } {
  const { eachDays = {}, days, without, cycle, fromCompletion, daysARound, course, start } = facts;
  const { freq, interval } = paceOf(facts);
  const [narrow, wide] = days ? apart(days) : [];
  const isFree = narrow && fieldsOf(narrow).every((field) => !eachDays[field]);
  const areRules = isFree && !fromCompletion && suit(freq, narrow);
  const own = areRules ? { ...eachDays, ...narrow } : eachDays;
  const rest = areRules ? wide : days;
  const hasOwn = fieldsOf(own).length > 0;
  if (!suit(freq, own) || (hasOwn && fromCompletion)) throw new Misfit('eachDays');
  // "Every month on Friday" does not say which.
  if (rest && suit('weekly', rest) && FIELDS[freq].includes('monthDays')) throw new Misfit('days');

  const isDaily = freq === 'daily' && interval === 1 && !fromCompletion;
  if (cycle && (!isDaily || without)) throw new Misfit('cycle');
  if (fromCompletion && !facts.pace && !facts.timesADay) throw new Misfit('fromCompletion');
  // "Twice a day every other week" does not say on which days.
  if ((facts.timesADay ?? facts.everyMinutes) && freq !== 'daily' && !hasOwn)
    throw new Misfit('pace');
  if (without && !isDaily && !own.weekdays) throw new Misfit('without');
  const named = (own.weekdays ?? own.monthDays)?.length ?? 1;
  if (daysARound !== undefined && daysARound !== named) throw new Misfit('daysARound');

  const pattern = { freq, interval, cycle, fromCompletion, course };
  if (without)
    return {
      pattern: { ...pattern, freq: 'weekly', weekdays: weekdaysOf(own.weekdays, without) },
      rest,
    };
  // "Monthly from the end of March" keeps to the end.
  const { edge, monthDays } = (freq === 'monthly' && !hasOwn && (start ?? rest)) || {};
  const monthly = monthDaysOf(hasOwn ? own : { edge, monthDays }, freq);
  return { pattern: { ...pattern, weekdays: own.weekdays, ...monthly }, rest };
}
