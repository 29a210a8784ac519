// What a word that is left in the title, wherever it stands, says about the schedule.
import { isNumber } from '@/domain/phrases/grammar/amounts';
import { FUNCTION_WORDS } from '@/domain/phrases/wordClasses';
import { calendarDoubts, isCalendarWord } from './calendarWords';
import { doubtIf } from './doubt';
import type { Doubt, Rule } from './doubt';
import { isContentWord, isFollowedBy, isPrecededBy } from './items';
import type { Item } from './items';
import { isMisspelt } from './misspelling';
import { ARTICLES, MOMENTS, PLACES, QUALIFIERS, ZONES } from './qualifierWords';
import { keyword, REMNANT_RULES } from './remnants';

const ASKING = 'ask check confirm decide know out see tell';

const objectOf = ({ next }: Item): string =>
  (next && ARTICLES.has(next.text) ? next.next : next)?.text ?? '';

const isClock = (item: Item | undefined): boolean => !!item?.part?.facts.clocks;

/** Words that qualify a schedule in some company, and not in other. */
const functionWord: Rule = (item) => {
  const { text, next } = item;
  switch (text) {
    case 'if':
    case 'when':
    case 'once':
      return doubtIf(
        ![item, item.previous].some((each) => each && isPrecededBy(each, ASKING)),
        'any',
      );
    case 'till':
      return doubtIf(!isPrecededBy(item, 'the'), 'any');
    case 'ever':
    case 'very':
      return doubtIf(
        next && (next.part ?? (isCalendarWord(next.text) || isNumber(next.text))),
        'any',
      );
    case 'at':
      // "Every day at high tide"
      return doubtIf(
        item.previous?.part &&
          isContentWord(next) &&
          /^[a-z]+$/.test(next!.typed) &&
          !PLACES.has(next!.text),
        'time',
      );
    case 'subject':
    case 'ahead':
      return doubtIf(isFollowedBy(item, 'to of'), 'any');
    case 'next':
      // "Next wek"
      return doubtIf(next && !next.part && (!next.next || next.next.part), 'day');
    case 'not':
      return ['repeat'];
    case 'up':
      return doubtIf(isFollowedBy(item, 'to'), 'repeat');
    case 'each':
      return doubtIf(!PLACES.has(objectOf(item)), 'any');
    case 'as':
      return doubtIf(
        isFollowedBy(item, 'needed required necessary directed and long often soon'),
        'any',
      );
    case 'or':
      return doubtIf(isFollowedBy(item, 'so more less') || isNumber(objectOf(item)), 'any');
    case 'after':
    case 'before':
      if (isPrecededBy(item, 'look')) return [];
      return MOMENTS.has(objectOf(item)) ? ['time'] : ['repeat', 'day'];
    default:
      return [];
  }
};

/** A moment that no clock gives: "at bedtime", and beside other times "and with dinner". */
const moment: Rule = (item) => {
  const { text, previous } = item;
  if (!MOMENTS.has(text) || PLACES.has(text) || !previous) return [];
  const joiner = [previous, previous.previous].find((each) => each?.text === 'and')?.previous;
  if (
    joiner &&
    (joiner.part ?? (MOMENTS.has(joiner.text) && isPrecededBy(joiner, 'with at before after')))
  )
    return ['repeat', 'time'];
  const isWhen =
    isPrecededBy(item, 'at by around') ||
    (/^meals$|time/.test(text) && FUNCTION_WORDS.has(previous.text));
  return doubtIf(isWhen, 'time');
};

/** "CET 15:00", "5pm London time" */
const zone: Rule = ({ text, typed, previous, next }) => {
  if (text !== 'time')
    return doubtIf(
      ZONES.has(text) && (isClock(previous) || (isClock(next) && text.length === 3)),
      'any',
    );
  const isOfPlace = /^(?:\p{Lu}|(?:local|her|his|their|my|our|uk|us)$)/u.test(
    previous?.typed ?? '',
  );
  const isBesideClock = [next, previous?.previous, previous?.previous?.previous].some(isClock);
  return doubtIf(isOfPlace && (isBesideClock || (typed === text && previous?.previous)), 'any');
};

const slip: Rule = ({ text }) => doubtIf(isMisspelt(text), 'any');

const FUNCTION_WORD_RULES = [functionWord, keyword];
const RULES = [...FUNCTION_WORD_RULES, slip, moment, zone, ...REMNANT_RULES, calendarDoubts];

export function wordDoubts(item: Item, describes: boolean): Doubt[] {
  if (item.isLiteral) return [];
  const { text } = item;
  if (QUALIFIERS.has(text)) return ['any'];
  const rules = FUNCTION_WORDS.has(text) ? FUNCTION_WORD_RULES : RULES;
  return rules.reduce<Doubt[]>((doubts, rule) => doubts.concat(rule(item, describes)), []);
}
