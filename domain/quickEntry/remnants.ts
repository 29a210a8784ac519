// What is left in a title of a part that the grammar could not read.
import { isNumber } from '@/domain/phrases/grammar/amounts';
import { MONTH, UNIT } from '@/domain/phrases/grammar/names';
import { FUNCTION_WORDS, MEASURES, STREETS, wordSet } from '@/domain/phrases/wordClasses';
import { isCalendarWord, isDayName } from './calendarWords';
import { doubtIf } from './doubt';
import type { Rule } from './doubt';
import { isFollowedBy, isPrecededBy } from './items';
import type { Item } from './items';
import { isSlipFor } from './misspelling';
import { ARTICLES, GOVERNORS, TAKES_A_PERSON } from './qualifierWords';

const SHORT_DAYS = wordSet('mo tu th fr sa su wknd');
const SHORT_MONTHS = [...MONTH.keys()].filter((name) => name.length === 3);
const SHORT_WORD = 4;

const leadOf = ({ previous }: Item): string =>
  (previous && ARTICLES.has(previous.text) ? previous.previous : previous)?.text ?? '';

/** A word that is seldom outside a schedule. */
export const keyword: Rule = (item, describes) => {
  const { text, previous, next } = item;
  const isCounted = (): boolean =>
    !!previous && (/\d$/.test(previous.text) || isNumber(previous.text));
  if (text === 'me') return doubtIf(isPrecededBy(item, 'remind alert notify'), 'any');
  if (text === 'starting' || text === 'beginning') return ['repeat'];
  if (text === 'advance') return doubtIf(isPrecededBy(item, 'in'), 'any');
  if (text === 'same') return doubtIf(next && isCalendarWord(next.text), 'any');
  if (text === 'reminder') return doubtIf(isNumber(next?.text ?? ''), 'any');
  if (text === 'all') return doubtIf(isPrecededBy(item, 'in') && !describes, 'repeat');
  if (text === 'times')
    return doubtIf(
      isCounted() || isPrecededBy(item, 'few several many') || previous?.previous?.text === 'for',
      'any',
    );
  if (text === 'sessions' || text === 'doses') return doubtIf(isCounted(), 'repeat');
  if (text === 'completion')
    return doubtIf(previous && !ARTICLES.has(previous.text) && !describes, 'any');
  if (text === 'month') return doubtIf(leadOf(item) === 'of', 'repeat', 'day');
  // "On the fifteeth"
  if (text.endsWith('th') && leadOf(item) === 'on') return doubtIf(!describes, 'day');
  // "Tom" is tomorrow to some people.
  const isShortDay =
    SHORT_DAYS.has(text) ||
    item.typed === 'tom' ||
    (isPrecededBy(item, 'on') && /^[mtwfs][a-z]{1,2}$/.test(item.typed) && text !== 'tv');
  return doubtIf(isShortDay && next?.part && !TAKES_A_PERSON.has(leadOf(item)), 'day');
};

/** A number where a date, a time or a length would be: "on the 32nd", "for 7 dsys". */
const figure: Rule = (item, describes) => {
  const { text, next } = item;
  if (!isNumber(text) && !/^\d/.test(text)) return [];
  // "Every night at 10 meds"
  const followsPart = item.previous?.text === 'at' && !!item.previous.previous?.part;
  if (followsPart && Number(text) <= 12 && !STREETS.has(next?.next?.text ?? '')) return ['any'];
  if (
    MEASURES.has(next?.text ?? '') ||
    (item.previous?.text === 'at' && /^[3-9]\d$|^1[6-9]0$/.test(text))
  )
    return [];
  const lead = leadOf(item);
  const isPhoneNumber = /^\d{5}/.test(text) || /^\d{3}/.test(next?.text ?? '');
  if (/^\d/.test(text) && !describes && !isPhoneNumber && GOVERNORS.has(lead)) return ['any'];
  if (!isNumber(text)) return [];
  if (isFollowedBy(item, 'off')) return ['any'];
  if (isPrecededBy(item, 'for next')) return ['repeat'];
  return doubtIf(lead === 'on' && /^[0-3]?\d$/.test(text), 'day');
};

/** A longer word that holds some of a schedule: "monday's", "mon/wde", "7pm-ish", "£9/month". */
const compound: Rule = ({ text, previous, next }, describes) => {
  if (/^[a-z]+$/.test(text)) return [];
  if (text.endsWith("'s")) return doubtIf(isDayName(text.slice(0, -2)) && !describes, 'any');
  if (/^\d+-(?:day|week|month)$/.test(text))
    return doubtIf(!previous || !next?.next || next.next.part, 'repeat');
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

export const REMNANT_RULES = [figure, compound, shortSlip];
