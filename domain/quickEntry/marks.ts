// Which words are marked as the schedule, and which of those leave the title.
import { saysRepeat } from '@/domain/phrases/facts';
import type { Facts, PhraseSchedule } from '@/domain/phrases/facts';
import type { Item } from './items';

/** An "and" or "then" between two parts goes with them, unless it starts a second schedule. */
function joins(word: string, first: Facts, second: Facts, hasRepeated: boolean): boolean {
  if (word === 'and') return !second.days && (!second.eachDays || !!first.eachDays);
  if (word === 'then') return !!second.until || (saysRepeat(second) && !hasRepeated);
  return word === 'but' && !!second.without;
}

/** The parts that were read, and the words that join them. */
export function markedIn(items: Item[], read: Set<Item>): Item[] {
  const factsAt = (index: number): Facts | undefined =>
    read.has(items[index]!) ? items[index]!.part!.facts : undefined;
  let hasRepeated = false;
  return items.filter((item, index) => {
    const own = factsAt(index);
    if (own && saysRepeat(own)) hasRepeated = true;
    const [first, second] = [factsAt(index - 1), factsAt(index + 1)];
    return own ?? (first && second && joins(item.text, first, second, hasRepeated));
  });
}

/** A range sets its start and stays in the title, which is the only place for its end. */
export function isRange({ part }: Item, all: Facts, { repeat }: PhraseSchedule): boolean {
  if (!part) return false;
  const { lastClock, run, until, days, start } = part.facts;
  if (lastClock) return !all.everyMinutes;
  return !repeat && !!(run ?? (all.until && (until ?? days ?? start)));
}
