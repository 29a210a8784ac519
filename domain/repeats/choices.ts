// What the editor offers in one tap.
import { dayAndMonth, weekdayName } from '@/domain/time/dateWords';
import { dayOfMonth, weekdayOf } from '@/domain/time/localDate';
import type { LocalDate, LocalTime } from '@/domain/time/localDate';
import { capitalised } from '@/domain/words';
import { LAST_DAY_OF_MONTH, monthDaysOf } from './monthDays';
import type { MonthDay } from './monthDays';
import { monthDaysInWords, timesADayInWords } from './repeatWords';
import type { RepeatPattern } from './rule';
import { everyHours, HOUR_STEPS, USUAL_TIMES } from './times';

interface Choice<Value> {
  label: string;
  value: Value;
}

/** The plain repeats that fall on `date`. */
export function repeatChoices(date: LocalDate): Choice<RepeatPattern>[] {
  const isPlain = ({ nth, of }: MonthDay): boolean =>
    of === 'day'
      ? [dayOfMonth(date), LAST_DAY_OF_MONTH].includes(nth)
      : of !== 'workday' || nth === -1;
  const monthly = monthDaysOf(date)
    .filter(isPlain)
    .map((day): Choice<RepeatPattern> => ({
      label: `Monthly on ${monthDaysInWords([day])}`,
      value: { freq: 'monthly', monthDays: [day] },
    }));
  return [
    { label: 'Daily', value: { freq: 'daily' } },
    { label: `Weekly on ${weekdayName(weekdayOf(date))}`, value: { freq: 'weekly' } },
    ...monthly,
    { label: `Yearly on ${dayAndMonth(date)}`, value: { freq: 'yearly' } },
  ];
}

/** Twice to four times a day, and then every few hours from `from`. */
export const severalTimesChoices = (from: LocalTime): Choice<LocalTime[]>[] => [
  ...USUAL_TIMES.map((value) => ({ label: capitalised(timesADayInWords(value.length)), value })),
  ...[...HOUR_STEPS]
    .reverse()
    .map((hours) => ({ label: `Every ${hours} hours`, value: everyHours(hours, from) })),
];
