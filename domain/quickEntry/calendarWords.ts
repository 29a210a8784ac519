// Words for days and stretches of time that are left in a title.
import { isNumber } from '@/domain/phrases/grammar/amounts';
import { EVERYDAY_MONTHS, MONTH, WEEKDAY, WEEKDAYS } from '@/domain/phrases/grammar/names';
import { FUNCTION_WORDS, wordSet } from '@/domain/phrases/wordClasses';
import type { Doubt } from './doubt';
import { isFollowedBy, isPrecededBy } from './items';
import type { Item } from './items';
import {
  ARTICLES,
  EVENTS,
  GOVERNORS,
  HOLIDAYS,
  SEASONS,
  TAKES_A_PERSON,
  UNITS,
} from './qualifierWords';

const NEAR_DAYS = wordSet('today tonight tomorrow tmrw');
const GOVERNOR_REACH = 3;

export const isDayName = (word: string): boolean =>
  WEEKDAY.has(word) || WEEKDAYS.has(word) || NEAR_DAYS.has(word);

const singular = (word: string): string => word.replace(/s$/, '');

const CALENDAR_WORDS = new Set(
  [UNITS, SEASONS, EVENTS, HOLIDAYS].flatMap((words) =>
    [...words].flatMap((word) => [word, `${word}s`]),
  ),
);

export const isCalendarWord = (word: string): boolean =>
  CALENDAR_WORDS.has(word) || MONTH.has(word) || word.endsWith('day') || word.endsWith('days');

/** "In the summer", "on school days" */
export function isGoverned(item: Item): boolean {
  let { previous } = item;
  for (let step = 0; previous && !previous.part && step < GOVERNOR_REACH; step++) {
    if (GOVERNORS.has(previous.text)) return true;
    if (FUNCTION_WORDS.has(previous.text) && !ARTICLES.has(previous.text)) return false;
    ({ previous } = previous);
  }
  return false;
}

function monthDoubts(item: Item, describes: boolean): Doubt[] {
  const { text, previous, next } = item;
  const isBesideNumber = [previous, next].some(
    (each) => each && !each.part && /^\d/.test(each.text),
  );
  const isPerson =
    EVERYDAY_MONTHS.test(text) &&
    (TAKES_A_PERSON.has(previous?.text ?? '') || isFollowedBy(item, 'and'));
  return isBesideNumber || !(describes || isPerson) ? ['day'] : [];
}

function unitDoubts(item: Item, describes: boolean): Doubt[] {
  const { text, previous, next } = item;
  const isCounted = isNumber(previous?.text ?? '');
  // "6 week physio course" says how long a repeat lasts, and "the 7 day pill box" does not.
  const isCourse =
    !previous?.previous ||
    text.endsWith('s') ||
    [next, next?.next].some((each) => each?.text === 'course');
  if (describes) return isCounted && isCourse ? ['repeat'] : [];
  // "PE kit week A", "pill first week"
  if (
    text === 'week' &&
    (/^(?:[ab]|\d+)$/.test(next?.text ?? '') ||
      (isPrecededBy(item, 'first second last') && !isFollowedBy(item, 'of in')))
  )
    return ['repeat', 'day'];
  const isRate = isPrecededBy(item, 'a per') && !isFollowedBy(item, 'off out');
  const isWhich =
    isPrecededBy(item, 'first second third fourth last') &&
    isFollowedBy(item, 'of in') &&
    text !== 'day';
  if (isCounted || isRate || isWhich || text.endsWith('s')) return ['any'];
  return text.endsWith('day') || text === 'weekend' ? ['day'] : [];
}

export function calendarDoubts(item: Item, describes: boolean): Doubt[] {
  const { text } = item;
  if (!isCalendarWord(text)) return [];
  if (SEASONS.has(singular(text)) && !describes)
    return isGoverned(item) ? ['repeat', 'day'] : ['repeat'];
  const isWhen = isGoverned(item) && !describes;
  // "This time tomorrow"
  const governed: Doubt[] = isWhen ? ['repeat', text === 'time' ? 'time' : 'day'] : [];
  if (HOLIDAYS.has(text) || text === 'holidays') return [...governed, 'day'];
  if (MONTH.has(text)) return [...governed, ...monthDoubts(item, describes)];
  if (UNITS.has(singular(text))) return [...governed, ...unitDoubts(item, describes)];
  return EVENTS.has(singular(text)) || !text.includes('day') || describes
    ? governed
    : [...governed, 'day'];
}
