// Which of a round's new days, or a day's new times, stands for each of the old.
import { minuteOfDay, toDayNumber } from '@/domain/time/localDate';
import type { LocalDate, LocalTime } from '@/domain/time/localDate';

/** As many of `places` as there are `others`: the nearest to them, in their own order. */
function nearest(places: number[], others: number[]): number[] {
  const distance = (place: number): number =>
    Math.min(...others.map((other) => Math.abs(other - place)));
  const kept = [...places].sort((a, b) => distance(a) - distance(b)).slice(0, others.length);
  return kept.sort((a, b) => a - b);
}

/** What is in the same place on both sides, and then the rest in order. */
export function match<Item>(
  oldItems: Item[],
  freshItems: Item[],
  placeOf: (item: Item) => number,
): [Item, Item][] {
  const placed = (items: Item[]): Map<number, Item> =>
    new Map(items.map((item) => [placeOf(item), item]));
  const [old, fresh] = [placed(oldItems), placed(freshItems)];
  const gone = [...old.keys()].filter((place) => !fresh.has(place));
  const added = [...fresh.keys()].filter((place) => !old.has(place));
  const [leaving, arriving] =
    gone.length === added.length ? [gone, added] : [nearest(gone, added), nearest(added, gone)];
  return [...old].flatMap(([place, item]): [Item, Item][] => {
    const partner = fresh.get(place) ?? fresh.get(arriving[leaving.indexOf(place)] ?? NaN);
    return partner ? [[item, partner]] : [];
  });
}

/** One that was only taken out has no partner. */
export const pairTimes = (old: LocalTime[], fresh: LocalTime[]): Map<LocalTime, LocalTime> =>
  new Map(match(old, fresh, minuteOfDay));

export const pairDates = (old: LocalDate[], fresh: LocalDate[]): Map<LocalDate, LocalDate> =>
  new Map(match(old, fresh, toDayNumber));
