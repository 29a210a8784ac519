// Words that follow a part. They are taken for a qualifier unless they are shown to be the title's.
import { LABELS, MEASURES, TASK_VERBS, wordSet } from '@/domain/phrases/wordClasses';
import { isCalendarWord } from './calendarWords';
import { isContentWord, isFollowedBy } from './items';
import type { Item } from './items';
import {
  GOVERNORS,
  JOINERS,
  MOMENTS,
  PLACES,
  TOPICS,
  TRAILING_QUALIFIERS,
  ZONES,
} from './qualifierWords';

/** What follows one of these is a person or a thing. */
const LINKS = wordSet('with w via using into at to');
/** What follows one of these can be a place or a time. */
const EITHER_WAY = wordSet('in on from for by under');
/** Qualifiers that can also open a title: "every Monday start the boiler". */
const VERBS = wordSet('start stop finish begin end remind repeat skip pause post');
/** Up to this length, a word alone may be a slip for a day. */
const SHORT_WORD = 4;

const isFigure = (item: Item | undefined): boolean => !!item && /^\d/.test(item.text);

const isTime = ({ text, isLiteral }: Item): boolean => !isLiteral && isCalendarWord(text);

const isMoment = ({ text }: Item): boolean => MOMENTS.has(text) && !PLACES.has(text);

/** "£850", "500mg", "2 tablets", "one puff" */
function isQuantity({ text, next }: Item): boolean {
  const [, figure, unit] = /^([\d.,/-]*\d|an?$|one$|two$|three$|half$)?(.*)$/.exec(text)!;
  return /^[£$€¥₹#]/.test(text) || (!!figure && MEASURES.has(unit || (next?.text ?? '')));
}

/** "Before bed" is harmless beside a time, and is judged as a word. */
const isDailyMoment = ({ text, next }: Item): boolean =>
  (text === 'before' || text === 'after') && MOMENTS.has(next?.text ?? '');

const qualifies = (item: Item): boolean =>
  TRAILING_QUALIFIERS.has(item.text) &&
  !isFollowedBy(item, 'thing') &&
  !isDailyMoment(item) &&
  !isQuantity(item.previous ?? item);

/** "Blood pressure", "(green)". A qualifier needs a small word, a number, an adverb or a participle. */
const isNounPhrase = (words: Item[]): boolean =>
  words.every(
    (item) =>
      isContentWord(item) && !isMoment(item) && !/(?:ing|[^e]ed|ly|al|ble|ive)$/.test(item.text),
  ) &&
  (words.length > 1 || words[0]!.text.length > SHORT_WORD);

/** With `isEnclosed`, a part follows, which a new clause would claim: "daily, review in 2 weeks". */
function continuesTitle(words: Item[], isEnclosed: boolean): boolean {
  const first = words[0]!;
  const { text, next } = first;
  if (first.isLiteral || isQuantity(first) || isDailyMoment(first)) return true;
  if (PLACES.has(text) || LABELS.has(text) || text === 'please' || text === 'pls') return true;
  if (TASK_VERBS.has(text) || isNounPhrase(words)) return !isEnclosed;
  if (!next || next !== words[1]) return text.startsWith('w/') && !/^w\/[oc]$/.test(text);
  if (text === 'and') return continuesTitle(words.slice(1), isEnclosed);
  if (isQuantity(next)) return true;
  if (isFigure(next)) return text === 'with' || (text === 'at' && isContentWord(next.next));
  if (LINKS.has(text) || (text === 'for' && isContentWord(next) && !isEnclosed)) return true;
  return EITHER_WAY.has(text) && words.some((item) => PLACES.has(item.text));
}

export const opensWithPreposition = ([first]: Item[]): boolean =>
  [GOVERNORS, EITHER_WAY, LINKS].some((words) => words.has(first!.text)) ||
  (qualifies(first!) && !isContentWord(first));

/** Whether the first word after a part is more of the schedule, wherever the title is. */
export function opensWithQualifier(words: Item[]): boolean {
  const first = words[0]!;
  const isAlone = words.length === 1;
  const isBareFigure = /^[\d:.]+$/.test(first.text) && (isAlone || !isContentWord(first.next));
  const isVerb = VERBS.has(first.text) && !isAlone;
  return (
    (qualifies(first) && !isVerb) ||
    isBareFigure ||
    (isAlone && ZONES.has(first.text)) ||
    (JOINERS.has(first.text) && (isAlone || isFigure(first.next) || words.some(isMoment)))
  );
}

/** Few words can move one date, so here it is they that must show themselves. */
function movesDate(words: Item[], isEnclosed: boolean): boolean {
  const first = words[0]!;
  const saysWhen = GOVERNORS.has(first.text) || first.text === 'of';
  if (saysWhen)
    return words.some((item, index) => isTime(item) && !isContentWord(words[index + 1]));
  if (isTime(first) || words.some(({ text }) => text === 'time')) return true;
  if (continuesTitle(words, false)) return false;
  // "Mon wef fri", "tomorrow 3pn"
  return (
    (isEnclosed && words.length === 1) ||
    (isFigure(first) && !/^\d+(?:st|nd|rd|th)?$/.test(first.text))
  );
}

/**
 * Whether words that come after both the title's start and a part could change the schedule. One that
 * `isOpen`, being a repeat or a time with no day, can be narrowed or placed by almost anything.
 */
export function isQualifyingTail(run: Item[], isOpen: boolean, isEnclosed: boolean): boolean {
  const topic = run.findIndex(({ text }) => TOPICS.has(text));
  const words = topic < 0 ? run : run.slice(0, topic);
  if (words.length === 0) return false;
  if (opensWithQualifier(words) || words.some(qualifies)) return true;
  return isOpen
    ? words.some(isTime) || !continuesTitle(words, isEnclosed)
    : movesDate(words, isEnclosed);
}
