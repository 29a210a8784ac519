import type { RepeatRule } from '@/domain/repeats/rule';
import { addDays, DAY_MINUTES, minuteOfDay } from '@/domain/time/localDate';
import { dateOf, slotAt, timeOf } from './slot';
import type { Slot } from './slot';

/** Times that go further have moved within their day. */
const LONGEST_SHIFT_MINUTES = 6 * 60;

const isEveryDay = ({ freq, interval, cycle }: RepeatRule): boolean =>
  freq === 'daily' && interval === 1 && !cycle;

/**
 * When 07:00, 15:00 and 23:00 become 08:00, 16:00 and 00:00, one dose goes to another day, and pairing
 * day by day would double another. Gives where each slot then goes, or null if no time crosses midnight.
 */
export function pairsAcrossMidnight(
  slots: Slot[],
  old: RepeatRule,
  fresh: RepeatRule,
): Map<Slot, Slot> | null {
  const { length } = old.times;
  if (length < 2 || fresh.times.length !== length || ![old, fresh].every(isEveryDay)) return null;

  /** The new time at a place, which can be the day before's last or the next day's first. */
  const timeAt = (place: number): string => fresh.times.at(place % length)!;
  const daysTo = (place: number): number => Math.floor(place / length);
  const distances = (step: number): number[] =>
    old.times.map((time, index) => {
      const minute = daysTo(index + step) * DAY_MINUTES + minuteOfDay(timeAt(index + step));
      return Math.abs(minute - minuteOfDay(time));
    });
  const total = (step: number): number => distances(step).reduce((sum, each) => sum + each);
  const furthest = old.times.map((time) =>
    fresh.times.includes(time) ? 0 : LONGEST_SHIFT_MINUTES,
  );
  const step = [1, -1].find(
    (each) =>
      total(each) < total(0) && distances(each).every((far, index) => far <= furthest[index]!),
  );
  if (!step) return null;

  return new Map(
    slots.flatMap((slot): [Slot, Slot][] => {
      const index = old.times.indexOf(timeOf(slot) ?? '');
      if (index < 0) return [];
      return [[slot, slotAt(addDays(dateOf(slot), daysTo(index + step)), timeAt(index + step))]];
    }),
  );
}

/** Where one slot goes, if a time crosses midnight. */
export const slotAcrossMidnight = (
  slot: Slot,
  old: RepeatRule,
  fresh: RepeatRule,
): Slot | undefined => pairsAcrossMidnight([slot], old, fresh)?.get(slot);
