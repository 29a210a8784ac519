// What a word that is left in the title says about the schedule beside it.
import { saysDay, saysRepeat, saysTime } from '@/domain/phrases/facts';
import {
  DAY_PARTS,
  EVERYDAY_MONTHS,
  MONTH,
  TODAY,
  TOMORROW,
  TONIGHT,
  WEEKDAY,
  WEEKDAYS,
} from '@/domain/phrases/grammar/names';
import { FUNCTION_WORDS, wordSet } from '@/domain/phrases/wordClasses';
import { firstWordOf, isContentWord } from './items';
import type { Item } from './items';
import { isMisspelt, isShortSlip } from './misspelling';
import {
  ASKING,
  CONDITIONS,
  GOVERNORS,
  HOLIDAYS,
  MOMENTS,
  PLACES,
  QUALIFIERS,
  SEASONS,
  UNITS,
  ZONES,
} from './qualifierWords';

/** It could change any schedule, one that repeats, one that names no day, or one that names no time. */
export type Doubt = 'any' | 'repeat' | 'day' | 'time';

const NEAR_DAYS = wordSet([TODAY, TOMORROW, TONIGHT].join('|').replaceAll('|', ' '));
const DETERMINERS = wordSet('a an the my our your his her their any');
const TAKES_A_PERSON = wordSet(
  'and ask call email for from meet message pay phone ring see tell text to up visit with',
);
const GOVERNOR_REACH = 3;

const isDayName = (word: string): boolean =>
  WEEKDAY.has(word) || WEEKDAYS.has(word) || (NEAR_DAYS.has(word) && word.startsWith('t'));

const singular = (word: string): string => word.replace(/s$/, '');

export const isCalendarWord = (word: string): boolean =>
  [word, singular(word)].some(
    (each) => UNITS.has(each) || SEASONS.has(each) || HOLIDAYS.has(each),
  ) ||
  MONTH.has(word) ||
  /..days?$/.test(word);

/** "In the summer", "on school days". `directly` allows only a "the" or the like between. */
function isGoverned(item: Item, reach?: 'directly'): boolean {
  let { previous } = item;
  for (let step = 0; previous && !previous.part && step < GOVERNOR_REACH; step++) {
    const { text } = previous;
    if (GOVERNORS.has(text)) return true;
    if (!DETERMINERS.has(text) && (reach || FUNCTION_WORDS.has(text))) return false;
    ({ previous } = previous);
  }
  return false;
}

const isClock = (item: Item | undefined): boolean => !!item?.part?.facts.clocks;

/** "CET 15:00", "5pm London time" */
function isZone({ text, previous, next }: Item): boolean {
  if (text !== 'time')
    return ZONES.has(text) && (isClock(previous) || (isClock(next) && text.length === 3));
  return (
    isClock(previous?.previous) ||
    isClock(previous?.previous?.previous) ||
    (isClock(next) && /^\p{Lu}/u.test(previous?.typed ?? ''))
  );
}

const objectOf = ({ next }: Item): string | undefined =>
  (next && DETERMINERS.has(next.text) ? next.next : next)?.text;

function calendarDoubt(item: Item, describes: boolean): Doubt[] {
  const { text, previous, next } = item;
  const isCounted = !!previous && /^\d+$/.test(previous.text);
  if (isGoverned(item) && !describes) return ['repeat', 'day'];
  if (HOLIDAYS.has(text)) return ['day'];
  if (MONTH.has(text)) {
    const isBesideNumber = isCounted || (!next?.part && /^\d/.test(next?.text ?? ''));
    const isPerson =
      EVERYDAY_MONTHS.test(text) &&
      (TAKES_A_PERSON.has(previous?.text ?? '') || next?.text === 'and');
    return isBesideNumber || !(describes || isPerson) ? ['day'] : [];
  }
  if (describes) return [];
  const isUnit = UNITS.has(singular(text)) && !DAY_PARTS.has(text);
  if (isUnit && (text.endsWith('s') || isCounted || previous?.text === 'a')) return ['any'];
  return /days?$|^weekend$/.test(text) && !SEASONS.has(text) ? ['day'] : [];
}

/** A longer word that holds a day or a time: "today's", "mon/wde", "7pm-ish". */
function compoundDoubt({ text }: Item, describes: boolean): Doubt[] {
  if (text.endsWith("'s")) return isDayName(text.slice(0, -2)) && !describes ? ['any'] : [];
  const pieces = text.split(/[^a-z]+/);
  const holdsTime = /\d[ap]m\b|\d:\d\d/.test(text) && !/^[\d:]+$/.test(text);
  const holdsDay =
    pieces.length > 1 &&
    !/^(?:sun|sat)-/.test(text) &&
    pieces.some((each) => isDayName(each) || each === 'every');
  return holdsTime || holdsDay ? ['any'] : [];
}

/** `describes` is whether a word of the title follows that it could describe. */
export function wordDoubts(item: Item, describes: boolean): Doubt[] {
  const { text, previous, next } = item;
  if (item.isLiteral) return [];
  if (QUALIFIERS.has(text) || isMisspelt(text)) return ['any'];
  if (CONDITIONS.has(text)) return ASKING.has(previous?.text ?? '') ? [] : ['any'];
  if (text === 'each') return PLACES.has(objectOf(item) ?? '') ? [] : ['any'];
  if (text === 'as')
    return /^(?:needed|required|necessary|directed|and|long|often|soon)$/.test(next?.text ?? '')
      ? ['any']
      : [];
  if (text === 'after' || text === 'before') {
    if (previous?.text === 'look') return [];
    return MOMENTS.has(objectOf(item) ?? '') ? ['time'] : ['repeat', 'day'];
  }
  if (MOMENTS.has(text)) {
    const saysWhen = /^(?:at|by|around)$/.test(previous?.text ?? '') && !PLACES.has(text);
    return saysWhen ||
      (/^meal(?:time)?s$|time$/.test(text) && !!previous && FUNCTION_WORDS.has(previous.text))
      ? ['time']
      : [];
  }
  if (/^\d/.test(text) && !describes && isGoverned(item, 'directly')) return ['any'];
  if (isZone(item)) return ['any'];
  // "Tom" is tomorrow to some people.
  if (item.typed === 'tom' && next?.part && !TAKES_A_PERSON.has(previous?.text ?? ''))
    return ['day'];
  if (/^[ap]m$/.test(text) && !describes && previous?.part) return ['any'];
  if ((previous?.part ?? next?.part ?? /^\d/.test(previous?.text ?? '')) && isShortSlip(text))
    return ['any'];
  const compound = compoundDoubt(item, describes);
  return compound.length === 0 && isCalendarWord(text) ? calendarDoubt(item, describes) : compound;
}

/** For a part that was not read. */
export function partDoubts(item: Item): Doubt[] {
  const { facts, standing } = item.part!;
  const isLed = FUNCTION_WORDS.has(firstWordOf(item)) && !item.text.startsWith('the ');
  const describes = isContentWord(item.next);
  // The preview offers it instead.
  if (standing === 'adverb') return [];
  if (facts.isUnclear) return describes && !isLed ? [] : ['any'];
  if (saysRepeat(facts) || facts.course)
    return describes && !facts.eachDays && !isLed ? [] : ['any'];
  const [day] = facts.days?.monthDays ?? [];
  // "2nd dose", "first day"
  if (day && day.nth <= 3 && !facts.days!.month && !isLed && describes) return [];
  if (saysDay(facts)) return facts.start ? ['repeat', 'day'] : ['day'];
  if (!saysTime(facts)) return ['any'];
  if (facts.dayParts) return isLed ? ['time'] : [];
  if (standing === 'noun' || (standing !== 'firm' && !isLed && describes)) return [];
  if (standing !== 'firm') return ['any'];
  // "Cancel the 3pm meeting"
  return describes && DETERMINERS.has(item.previous?.text ?? '') ? [] : ['time'];
}
