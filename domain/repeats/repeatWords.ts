import { dayAndMonth, monthName, shortWeekdayName } from '@/domain/time/dateWords';
import { weekdaysFrom } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { listed } from '@/domain/words';
import { LAST_DAY_OF_MONTH } from './rule';
import type { Frequency, RepeatPattern, RepeatRule } from './rule';

export const FREQUENCY_UNITS: Record<Frequency, string> = {
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
};

export function ordinal(day: number): string {
  const isTeen = day >= 11 && day <= 13;
  return `${day}${(!isTeen && ['th', 'st', 'nd', 'rd'][day % 10]) || 'th'}`;
}

const everyPeriod = ({ freq, interval }: RepeatPattern): string =>
  interval === 1 ? FREQUENCY_UNITS[freq] : `${interval} ${FREQUENCY_UNITS[freq]}s`;

/** "monthly" or "every 2 weeks", for a list row. */
export const repeatInBrief = (pattern: RepeatPattern): string =>
  pattern.interval === 1 ? pattern.freq : `every ${everyPeriod(pattern)}`;

function daysOf(rule: RepeatRule): string {
  switch (rule.freq) {
    case 'daily':
      return '';
    case 'weekly': {
      if (rule.weekdays.join() === '1,2,3,4,5') return ' on weekdays';
      const inOrder = weekdaysFrom(rule.weekStart).filter((day) => rule.weekdays.includes(day));
      return ` on ${listed(inOrder.map(shortWeekdayName))}`;
    }
    case 'monthly':
      return ` on the ${rule.monthDay === LAST_DAY_OF_MONTH ? 'last day' : ordinal(rule.monthDay)}`;
    case 'yearly':
      return ` on ${rule.monthDay} ${monthName(rule.startDate)}`;
  }
}

/** "Every 2 weeks on Tue until 1 Jun" */
export function repeatInWords(rule: RepeatRule, today: LocalDate): string {
  const end = rule.until ? ` until ${dayAndMonth(rule.until, today)}` : '';
  return `Every ${everyPeriod(rule)}${daysOf(rule)}${end}`;
}
