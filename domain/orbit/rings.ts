import type { DateRange } from '@/domain/calendar/period';
import type { Task } from '@/domain/tasks/task';
import { addDays, daysBetween } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';

/** From the centre out. */
export const RINGS = ['today', 'soon', 'week', 'later'] as const;
export type Ring = (typeof RINGS)[number];

/** Every open task is on one ring or, with no date, in the tray. */
export const PLACES = [...RINGS, 'tray'] as const;
export type Place = (typeof PLACES)[number];

export const PLACE_NAMES: Record<Place, string> = {
  today: 'Today',
  soon: '3 days',
  week: 'This week',
  later: 'Later',
  tray: 'No date',
};

/** The first tasks of a place, soonest first, and how many it has in all. */
export interface Crowd {
  tasks: Task[];
  total: number;
}

/** The first and last day of each ring, counted from today. */
const SPANS: Record<Ring, [number | null, number | null]> = {
  today: [null, 0],
  soon: [1, 3],
  week: [4, 7],
  later: [8, null],
};

export function datesOnRing(ring: Ring, today: LocalDate): DateRange {
  const [first, last] = SPANS[ring];
  return {
    from: first === null ? '0000-01-01' : addDays(today, first),
    to: last === null ? '9999-12-31' : addDays(today, last),
  };
}

export function placeOf(dueDate: LocalDate | null, today: LocalDate): Place {
  if (!dueDate) return 'tray';
  const days = daysBetween(today, dueDate);
  return RINGS.find((ring) => days <= (SPANS[ring][1] ?? Infinity)) ?? 'later';
}

export const forEachPlace = <Value>(valueOf: (place: Place) => Value): Record<Place, Value> =>
  Object.fromEntries(PLACES.map((place) => [place, valueOf(place)])) as Record<Place, Value>;
