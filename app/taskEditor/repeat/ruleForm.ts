import type { MonthDay } from '@/domain/repeats/monthDays';
import { anchorRule } from '@/domain/repeats/rule';
import type { Course, Cycle, Frequency, RepeatRule } from '@/domain/repeats/rule';
import type { LocalDate, LocalTime, Weekday } from '@/domain/time/localDate';
import { readWholeNumber } from '@/domain/words';

export const USUAL_CYCLE: Cycle = { on: 21, off: 7 };

/**
 * What the sheet holds. Numbers are as they were typed, and what another kind of repeat has no use
 * for is kept, so that trying one loses nothing.
 */
export interface RuleForm {
  basis: 'calendar' | 'cycle' | 'completion';
  freq: Frequency;
  interval: string;
  daysOn: string;
  daysOff: string;
  weekdays: Weekday[];
  monthDays: MonthDay[];
  month: number;
  times: LocalTime[];
  end: 'never' | 'date' | Course['unit'];
  until: LocalDate | null;
  /** Null until one is typed. */
  count: string | null;
}

export interface RuleRowProps {
  form: RuleForm;
  change: (changes: Partial<RuleForm>) => void;
  error: string | undefined;
}

const USUAL_COUNTS = { time: 10, day: 7, week: 4, month: 6, year: 1 };

export const countOf = ({ count }: RuleForm, unit: Course['unit']): string =>
  count ?? `${USUAL_COUNTS[unit]}`;

/** Days that the rule does not have are those of `date`. */
export function formOf(rule: RepeatRule, date: LocalDate): RuleForm {
  const { freq, interval, fromCompletion, cycle, times, until, course } = rule;
  const as = (other: Frequency): RepeatRule =>
    anchorRule({ ...rule, freq: other, fromCompletion: false }, date, rule.weekStart);
  const { on, off } = cycle ?? USUAL_CYCLE;
  const { monthDays, month } = as('yearly');
  return {
    basis: fromCompletion ? 'completion' : cycle ? 'cycle' : 'calendar',
    freq,
    interval: `${interval}`,
    daysOn: `${on}`,
    daysOff: `${off}`,
    weekdays: as('weekly').weekdays,
    monthDays,
    month: month!,
    times,
    end: course?.unit ?? (until ? 'date' : 'never'),
    until,
    count: course && `${course.count}`,
  };
}

/** It may have errors. */
export function ruleOf(form: RuleForm, date: LocalDate, weekStart: Weekday): RepeatRule {
  const { basis, freq, weekdays, monthDays, month, times, end } = form;
  const cycle = { on: readWholeNumber(form.daysOn), off: readWholeNumber(form.daysOff) };
  const isCourse = end !== 'never' && end !== 'date';
  const pattern = {
    ...(basis === 'cycle' ? { freq: 'daily' as const, cycle } : { freq }),
    fromCompletion: basis === 'completion',
    interval: readWholeNumber(form.interval),
    weekdays,
    monthDays,
    month,
    times,
    until: end === 'date' ? form.until : null,
    course: isCourse ? { unit: end, count: readWholeNumber(countOf(form, end)) } : null,
  };
  const rule = anchorRule(pattern, date, weekStart);
  // Anchoring would fill in a weekday that the user has just taken off.
  return weekdays.length > 0 ? rule : { ...rule, weekdays };
}
