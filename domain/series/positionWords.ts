import type { Count, Position } from './position';

function countInWords({ unit, nth, total }: Count, isToday: boolean, isAlone: boolean): string {
  const place = `${nth} of ${total}`;
  if (unit === 'time') return isAlone ? place : `${place} in all`;
  return `${unit} ${place}${unit === 'dose' && isToday ? ' today' : ''}`;
}

/** "dose 2 of 3 today", "day 7 of 7", "last one" */
export function positionInWords(position: Position | null, isToday: boolean): string[] {
  if (!position) return [];
  const { counts, isLast } = position;
  const words = counts.map((count) => countInWords(count, isToday, counts.length === 1));
  return isLast ? [...words, 'last one'] : words;
}
