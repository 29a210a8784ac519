// From words for a day or a period to dates.
import { dateInMonth, LAST_DAY_OF_MONTH } from '@/domain/repeats/monthDays';
import type { MonthDay } from '@/domain/repeats/monthDays';
import {
  dayInMonth,
  dayOfMonth,
  daysBetween,
  firstOn,
  monthOf,
  toMonthNumber,
  weekdayOf,
  yearOf,
} from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import type { Days, Period } from './facts';

/** The longest wait for a 29 February. */
const MONTHS_AHEAD = 8 * 12;

export const isWeek = ({ first, last }: Period): boolean => daysBetween(first, last) < 7;

export const isPeriodAlone = ({ date, weekdays, monthDays, edge }: Days): boolean =>
  !(date ?? weekdays ?? monthDays ?? edge);

/** A month with no year is the next that has not ended by `from`. */
export function periodNamed({ period, month, year }: Days, from: LocalDate): Period | undefined {
  if (period) return period;
  if (!month) return year ? { first: `${year}-01-01`, last: `${year}-12-31` } : undefined;
  const monthNumber = (year ?? yearOf(from) + Number(month < monthOf(from))) * 12 + month - 1;
  return { first: dayInMonth(monthNumber, 1), last: dayInMonth(monthNumber, LAST_DAY_OF_MONTH) };
}

/** As a rule names it, whose 31st is the last day of any month. */
export const asRuleDay = (day: MonthDay): MonthDay =>
  day.of === 'day' && day.nth === -1 ? { nth: LAST_DAY_OF_MONTH, of: 'day' } : day;

function dayOfMonthNumber(monthNumber: number, day: MonthDay): LocalDate | undefined {
  if (day.of === 'day' && day.nth < -1) return undefined;
  const date = dateInMonth(monthNumber, asRuleDay(day));
  const isCut = day.of === 'day' && day.nth > dayOfMonth(date);
  return isCut || toMonthNumber(date) !== monthNumber ? undefined : date;
}

function firstOnMonthDay(days: Days, day: MonthDay, from: LocalDate): LocalDate | undefined {
  const { month, year, period } = days;
  // "Last Friday" and "the first day" need to say of what.
  if (!month && !period && (day.of !== 'day' || day.nth < 0)) return undefined;
  const earliest = period?.first ?? (year ? `${year}-01-01` : from);
  const first = toMonthNumber(periodNamed(days, earliest)?.first ?? earliest);
  for (let ahead = 0; ahead <= MONTHS_AHEAD; ahead += month ? 12 : 1) {
    const date = dayOfMonthNumber(first + ahead, day);
    if (date && date >= earliest) return date;
  }
  return undefined;
}

function candidate(days: Days, from: LocalDate): LocalDate | undefined {
  const { date, edge, monthDays, weekdays, period, month, year } = days;
  if (date) return date;
  if (edge) {
    const whole = periodNamed(days, from);
    const isPast = whole && !period && !year && whole[edge] < from;
    return (isPast ? periodNamed({ month, year: yearOf(from) + 1 }, from) : whole)?.[edge];
  }
  if (monthDays)
    return monthDays.length === 1 ? firstOnMonthDay(days, monthDays[0]!, from) : undefined;
  if (!weekdays) return period && period.first >= from ? period.first : undefined;
  const isOne = weekdays.length === 1 && !month && !year && (!period || isWeek(period));
  return isOne ? firstOn(weekdays, period?.first ?? from) : undefined;
}

/** The first date from `from` that the words name. Undefined if they name several, or disagree. */
export function dateNamed(days: Days, from: LocalDate): LocalDate | undefined {
  const date = candidate(days, from);
  if (!date) return undefined;
  const { weekdays, monthDays, edge, month, year, period } = days;
  const agrees =
    (!edge || periodNamed(days, date)?.[edge] === date) &&
    (!weekdays || weekdays.includes(weekdayOf(date))) &&
    (!monthDays || monthDays.every((day) => dayOfMonthNumber(toMonthNumber(date), day) === date)) &&
    (!month || month === monthOf(date)) &&
    (!year || year === yearOf(date)) &&
    (!period || (date >= period.first && date <= period.last));
  return agrees ? date : undefined;
}
