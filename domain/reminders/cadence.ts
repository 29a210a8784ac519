import { ALL_DAY_TIME } from '@/constants/reminders';
import { PERIODS } from '@/domain/ports/reminderScheduler';
import type { Period } from '@/domain/ports/reminderScheduler';
import { FREQUENCY_UNITS } from '@/domain/repeats/rule';
import { dateOf, slotAt, timeOf } from '@/domain/series/slot';
import type { OccurrenceName } from '@/domain/series/slot';
import {
  addDays,
  addUnits,
  DAY_MINUTES,
  dayOfMonth,
  firstOn,
  firstOnMonthDay,
  fromDayNumber,
  minuteOfDay,
  timeAtMinute,
  toDayNumber,
  weekdayOf,
} from '@/domain/time/localDate';
import type { LocalDate, LocalDateTime } from '@/domain/time/localDate';

/** What a standing alarm rings for: the occurrence that it names, and one every period from it. */
export interface Cadence extends OccurrenceName {
  offsetMin: number;
  period: Period;
  /** Where it was armed, unless the platform follows the local clock. */
  zone: string | null;
}

/** The phone knows a cadence by its first occurrence from this day, whichever is next. */
const NAMING_DAY = '2001-01-01';

/** Minutes since 1970 on the local clock. */
export const ringMinute = ({ slot, offsetMin }: Cadence): number =>
  toDayNumber(dateOf(slot)) * DAY_MINUTES + minuteOfDay(timeOf(slot) ?? ALL_DAY_TIME) - offsetMin;

export function ringClock(cadence: Cadence): LocalDateTime {
  const minute = ringMinute(cadence);
  return `${fromDayNumber(Math.floor(minute / DAY_MINUTES))}T${timeAtMinute(minute % DAY_MINUTES)}`;
}

const onDate = (cadence: Cadence, date: LocalDate): Cadence => ({
  ...cadence,
  slot: slotAt(date, timeOf(cadence.slot)),
});

function firstDueFrom(cadence: Cadence, from: LocalDate): Cadence {
  const date = dateOf(cadence.slot);
  if (cadence.period === 'daily') return onDate(cadence, from);
  if (cadence.period === 'weekly') return onDate(cadence, firstOn([weekdayOf(date)], from));
  return onDate(cadence, firstOnMonthDay(dayOfMonth(date), from));
}

export const periodsOn = (cadence: Cadence, count: number): Cadence =>
  onDate(cadence, addUnits(dateOf(cadence.slot), count, FREQUENCY_UNITS[cadence.period]));

/** The first that rings at or after a minute of the local clock. */
export function firstRingFrom(cadence: Cadence, minute: number): Cadence {
  const days = Math.ceil((minute - ringMinute(cadence)) / DAY_MINUTES);
  return firstDueFrom(cadence, addDays(dateOf(cadence.slot), days));
}

export function ringId({ seriesId, slot, offsetMin, period, zone }: Cadence): string {
  const id = `${seriesId}_${slot}_${offsetMin}_${period}`;
  return zone ? `${id}_${zone}` : id;
}

export const standingId = (cadence: Cadence): string => ringId(firstDueFrom(cadence, NAMING_DAY));

/** Null for the id of a single alarm. */
export function cadenceIn(id: string): Cadence | null {
  const [seriesId = '', slot = '', offset, word, ...zone] = id.split('_');
  const period = PERIODS.find((each) => each === word);
  if (!period) return null;
  return { seriesId, slot, offsetMin: Number(offset), period, zone: zone.join('_') || null };
}
