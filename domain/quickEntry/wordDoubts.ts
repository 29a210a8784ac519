// What a word that is left in the title, wherever it stands, says about the schedule.
import { isNumber } from '@/domain/phrases/grammar/amounts';
import { MONTH, UNIT } from '@/domain/phrases/grammar/names';
import { FUNCTION_WORDS, MEASURES, wordSet } from '@/domain/phrases/wordClasses';
import { calendarDoubts, isCalendarWord, isDayName } from './calendarWords';
import type { Doubt } from './calendarWords';
import { isFollowedBy, isPrecededBy } from './items';
import type { Item } from './items';
import { isMisspelt, isSlipFor } from './misspelling';
import {
  ARTICLES,
  GOVERNORS,
  MOMENTS,
  PLACES,
  QUALIFIERS,
  TAKES_A_PERSON,
  ZONES,
} from './qualifierWords';

/** `describes` is whether a word of the title follows that this one could describe. */
type Rule = (item: Item, describes: boolean) => Doubt[];

const SHORT_DAYS = wordSet('mo tu th fr sa su wknd');

const SHORT_MONTHS = [...MONTH.keys()].filter((name) => name.length === 3);
const SHORT_WORD = 4;

const doubtIf = (isSo: unknown, ...doubts: Doubt[]): Doubt[] => (isSo ? doubts : []);

const objectOf = ({ next }: Item): string =>
  (next && ARTICLES.has(next.text) ? next.next : next)?.text ?? '';

const leadOf = ({ previous }: Item): string =>
  (previous && ARTICLES.has(previous.text) ? previous.previous : previous)?.text ?? '';

const isClock = (item: Item | undefined): boolean => !!item?.part?.facts.clocks;

/** Words that qualify a schedule in some company, and not in other. */
const functionWord: Rule = (item) => {
  const { text, next } = item;
  switch (text) {
    case 'if':
    case 'when':
    case 'once':
      return doubtIf(!isPrecededBy(item, 'ask check confirm decide know out see tell'), 'any');
    case 'till':
      return doubtIf(!isPrecededBy(item, 'the'), 'any');
    case 'ever':
    case 'very':
      return doubtIf(next && (next.part ?? isCalendarWord(next.text)), 'any');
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

/** What is left of a part that was not read. */
const remnant: Rule = (item, describes) => {
  const { text, previous, next } = item;
  const isCounted = /\d$/.test(previous?.text ?? '') || isNumber(previous?.text ?? '');
  if (text === 'me') return doubtIf(isPrecededBy(item, 'remind alert notify'), 'any');
  if (text === 'starting' || text === 'beginning') return ['repeat'];
  if (text === 'reminder') return doubtIf(isNumber(next?.text ?? ''), 'any');
  if (text === 'all') return doubtIf(isPrecededBy(item, 'in') && !describes, 'repeat');
  if (text === 'times')
    return doubtIf(
      isCounted || isPrecededBy(item, 'few several many') || previous?.previous?.text === 'for',
      'any',
    );
  if (text === 'sessions' || text === 'doses') return doubtIf(isCounted, 'repeat');
  if (text === 'completion')
    return doubtIf(previous && !ARTICLES.has(previous.text) && !describes, 'any');
  if (text === 'month') return doubtIf(leadOf(item) === 'of', 'repeat', 'day');
  // "Tom" is tomorrow to some people.
  const isShortDay =
    SHORT_DAYS.has(text) ||
    item.typed === 'tom' ||
    (isPrecededBy(item, 'on') && /^[mtwfs][a-z]{1,2}$/.test(text) && text !== 'tv');
  return doubtIf(isShortDay && next?.part && !TAKES_A_PERSON.has(leadOf(item)), 'day');
};

/** A moment that no clock gives: "at bedtime", and beside other times "and with dinner". */
const moment: Rule = (item) => {
  const { text, previous } = item;
  if (!MOMENTS.has(text) || PLACES.has(text) || !previous) return [];
  if ([previous, previous.previous].some((each) => each?.text === 'and')) return ['repeat', 'time'];
  const isWhen =
    isPrecededBy(item, 'at by around') ||
    (/^meals$|time/.test(text) && FUNCTION_WORDS.has(previous.text));
  return doubtIf(isWhen, 'time');
};

/** A number where a date, a time or a length would be: "on the 32nd", "for 7 dsys". */
const figure: Rule = (item, describes) => {
  const { text, next } = item;
  if ((!isNumber(text) && !/^\d/.test(text)) || MEASURES.has(next?.text ?? '')) return [];
  const lead = leadOf(item);
  if (/^\d/.test(text) && !describes && GOVERNORS.has(lead)) return ['any'];
  if (!isNumber(text)) return [];
  if (isFollowedBy(item, 'off')) return ['any'];
  if (isPrecededBy(item, 'for next')) return ['repeat'];
  return doubtIf(lead === 'on' && /^[0-3]?\d$/.test(text), 'day');
};

/** "CET 15:00", "5pm London time" */
const zone: Rule = ({ text, previous, next }) => {
  if (text !== 'time')
    return doubtIf(
      ZONES.has(text) && (isClock(previous) || (isClock(next) && text.length === 3)),
      'any',
    );
  const isOfPlace = isClock(next) && /^\p{Lu}/u.test(previous?.typed ?? '');
  return doubtIf(
    isOfPlace || isClock(previous?.previous) || isClock(previous?.previous?.previous),
    'any',
  );
};

/** A longer word that holds some of a schedule: "monday's", "mon/wde", "7pm-ish", "£9/month". */
const compound: Rule = ({ text }, describes) => {
  if (/^[a-z]+$/.test(text)) return [];
  if (text.endsWith("'s")) return doubtIf(isDayName(text.slice(0, -2)) && !describes, 'any');
  if (/^\d+-(?:day|week|month)$/.test(text)) return ['repeat'];
  const holdsTime = /\d[ap]m\b|\d:\d\d\D|^am\/pm$|^[0-2]-[0-2]-[0-2]$/.test(text);
  const holdsRate = UNIT.has(text.split('/')[1] ?? '');
  const pieces = /^(?:sun|sat)-/.test(text) ? [] : text.split(/[^a-z]+/);
  const holdsDay = pieces.some(
    (each) => isDayName(each) || each === 'every' || (SHORT_DAYS.has(each) && !/\d/.test(text)),
  );
  return doubtIf(holdsTime || holdsRate || holdsDay, 'any');
};

/** A short word that is one slip from what its neighbours call for. */
const shortSlip: Rule = (item) => {
  const { text, previous, next } = item;
  if (
    text.length > SHORT_WORD ||
    FUNCTION_WORDS.has(text) ||
    isCalendarWord(text) ||
    isNumber(text)
  )
    return [];
  const isLed = (word?: Item): boolean =>
    !!word && isPrecededBy(word, 'on by from through starting beginning');
  const isMonthsPlace = isNumber(previous?.text ?? '')
    ? isLed(previous)
    : isLed(item) && /^\d/.test(next?.text ?? '');
  const origins = [
    ...(isMonthsPlace ? SHORT_MONTHS : []),
    ...(UNIT.has(next?.text ?? '') ? ['each', 'next', 'last'] : []),
    ...(next?.firstWord === 'a' ? ['once'] : []),
  ];
  return doubtIf(isSlipFor(text, origins), 'any');
};

const RULES: Rule[] = [
  functionWord,
  remnant,
  moment,
  figure,
  zone,
  compound,
  shortSlip,
  calendarDoubts,
];

export function wordDoubts(item: Item, describes: boolean): Doubt[] {
  if (item.isLiteral) return [];
  if (QUALIFIERS.has(item.text) || isMisspelt(item.text)) return ['any'];
  return RULES.flatMap((rule) => rule(item, describes));
}
