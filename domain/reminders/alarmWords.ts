// What a notification says under its title. Never "today": it may be read a day later.
import type { Period } from '@/domain/ports/reminderScheduler';
import { ordinal } from '@/domain/repeats/repeatWords';
import type { Occurrence } from '@/domain/series/occurrences';
import { positionOf } from '@/domain/series/position';
import { positionInWords } from '@/domain/series/positionWords';
import { shortDate, weekdayName } from '@/domain/time/dateWords';
import { dayOfMonth, weekdayOf } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { timeInWords } from '@/domain/time/timeWords';
import type { TimeStyle } from '@/domain/time/timeWords';
import type { RemindedSeries } from './alarm';
import type { Cadence } from './cadence';
import { offsetInWords } from './reminderWords';

const EACH_TIME: Record<Period, (date: LocalDate) => string> = {
  daily: () => 'daily',
  weekly: (date) => weekdayName(weekdayOf(date)),
  monthly: (date) => `on the ${ordinal(dayOfMonth(date))}`,
};

const dueOn = (day: string, { dueTime }: Occurrence, details: string[], style: TimeStyle): string =>
  [`Due ${day}${dueTime ? ` at ${timeInWords(dueTime, style)}` : ''}`, ...details].join(' · ');

/** "Due Fri 8 Jan at 14:00 · dose 2 of 3 · day 4 of 7" */
export function dueInWords(
  { phases }: RemindedSeries,
  occurrence: Occurrence,
  style: TimeStyle,
): string {
  const position = positionInWords(positionOf(phases, occurrence), false);
  return dueOn(shortDate(occurrence.dueDate!), occurrence, position, style);
}

/** "Due daily at 14:00 · dose 2 of 3". It says only what is true of every ring. */
export function standingInWords(
  { phases }: RemindedSeries,
  next: Occurrence,
  { period, offsetMin }: Cadence,
  style: TimeStyle,
): string {
  const { from, repeat } = phases.at(-1)!;
  const position = positionOf(phases, next);
  const dose = position?.counts.length === 1 ? position.counts[0] : undefined;
  const isUsualDose =
    next.slot >= from &&
    dose?.total === repeat!.times.length &&
    repeat!.times[dose.nth - 1] === next.dueTime;
  const details = [
    ...(isUsualDose ? positionInWords(position, false) : []),
    ...(offsetMin > 0 ? [offsetInWords(offsetMin)] : []),
  ];
  return dueOn(EACH_TIME[period](next.dueDate!), next, details, style);
}

export const noticeInWords = (due: string): string =>
  `${due}. Open the app to keep your reminders coming`;
