import type { DayPart } from '@/domain/phrases/facts';
import { DAY_PART } from '@/domain/phrases/grammar/names';
import { isFollowedBy, isPrecededBy } from './items';
import type { Item } from './items';

const MOMENTS = new Map<string, DayPart>([
  ['wake', 'morning'],
  ['breakfast', 'morning'],
  ['dinner', 'evening'],
  ['supper', 'evening'],
  ['bed', 'night'],
  ['bedtime', 'night'],
]);
/** These are done for the evening or the meal, and not in it. */
const ERRANDS =
  /^(?:buy|book|order|get|collect|pick|plan|prep|prepare|defrost|cancel|make|change)$/;

function dayPartOf(item: Item, isLast: (item?: Item) => boolean): DayPart | undefined {
  const named = DAY_PART.get(item.text)?.find(({ value }) => value === item.text)?.value;
  // "Evening class", but not "evening primrose oil"
  if (named)
    return isLast(item) || isLast(item.next) || isFollowedBy(item, 'with at') ? named : undefined;
  const isWhen = isPrecededBy(item, 'with at before after to') || isFollowedBy(item, 'with at up');
  const isEvent = item.text === 'bedtime' || (item.text !== 'bed' && isLast(item));
  return isWhen || isEvent ? MOMENTS.get(item.text) : undefined;
}

/** The part of the day that a title puts its task in: "dinner at 7" is not in the morning. */
export function dayPartIn(title: Item[]): DayPart | undefined {
  if (ERRANDS.test(title[0]?.text ?? '')) return undefined;
  const words = new Set(title);
  const isLast = (item?: Item): boolean => !!item && !(item.next && words.has(item.next));
  return title.map((item) => dayPartOf(item, isLast)).find(Boolean);
}
