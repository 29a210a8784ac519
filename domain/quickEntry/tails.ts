// Words that follow a part. They are taken for a qualifier unless they are shown to be the title's.
import { LABELS, MEASURES, TASK_VERBS, wordSet } from '@/domain/phrases/wordClasses';
import { JOINERS } from './chooseParts';
import { isContentWord } from './items';
import type { Item } from './items';
import { isCalendarWord } from './looseWords';
import { GOVERNORS, MOMENTS, PLACES, TRAILING_QUALIFIERS, ZONES } from './qualifierWords';

const TOPICS = wordSet('about re regarding');
/** What follows one of these is a person or a thing. */
const LINKS = wordSet('with w via using into at to');
/** What follows one of these can be a place or a time. */
const EITHER_WAY = wordSet('in on from for by under');

const isFigure = (item: Item | undefined): boolean => !!item && /^\d/.test(item.text);

/** "£850", "500mg", "2 tablets", "one puff" */
function isQuantity({ text, next }: Item): boolean {
  const [, figure, unit] = /^([\d.,/-]*\d|an?$|one$|two$|three$|half$)?(.*)$/.exec(text)!;
  return /^[£$€¥₹#]/.test(text) || (!!figure && MEASURES.has(unit || (next?.text ?? '')));
}

/** "Before bed" is harmless beside a time, and is judged as a word. */
const isDailyMoment = ({ text, next }: Item): boolean =>
  (text === 'before' || text === 'after') && MOMENTS.has(next?.text ?? '');

const qualifies = (item: Item): boolean =>
  !item.isLiteral &&
  (TRAILING_QUALIFIERS.has(item.text) || item.text === 'after') &&
  !isDailyMoment(item) &&
  !(item.text === 'min' && isFigure(item.previous));

function continuesTitle(run: Item[]): boolean {
  const first = run[0]!;
  const { text, next } = first;
  if (first.isLiteral || isQuantity(first) || isDailyMoment(first)) return true;
  if (TASK_VERBS.has(text) || PLACES.has(text) || LABELS.has(text)) return true;
  if (text === 'and') return run.length > 1 && continuesTitle(run.slice(1));
  if (!next || next !== run[1]) return false;
  if (isQuantity(next) || text.startsWith('w/')) return true;
  if (isFigure(next)) return text === 'with' || (text === 'at' && isContentWord(next.next));
  if (LINKS.has(text) || (text === 'for' && isContentWord(next))) return true;
  return EITHER_WAY.has(text) && run.some((item) => PLACES.has(item.text));
}

/** Whether the words that open a title after a part are more of the schedule: "not in August, swim". */
export function opensWithQualifier(run: Item[]): boolean {
  const first = run[0]!;
  const isBareFigure = /^[\d:.]+$/.test(first.text) && !(run[1] && isContentWord(first.next));
  const isVerb =
    /^(?:start|stop|finish|begin|end|remind|repeat|skip|pause)$/.test(first.text) && run.length > 1;
  return (
    (qualifies(first) && !isVerb) ||
    ZONES.has(first.text) ||
    isBareFigure ||
    (JOINERS.has(first.text) && run.length === 1)
  );
}

/** Whether words that come after both the title's start and a part could change the schedule. */
export function isQualifyingTail(run: Item[], repeats: boolean, isEnclosed: boolean): boolean {
  const topic = run.findIndex(({ text }) => TOPICS.has(text));
  const words = topic < 0 ? run : run.slice(0, topic);
  const first = words[0];
  if (!first) return false;
  if (opensWithQualifier(words) || words.some(qualifies)) return true;
  const isTime = ({ text, isLiteral }: Item): boolean => !isLiteral && isCalendarWord(text);
  if (repeats) return words.some(isTime) || !continuesTitle(words);
  if (continuesTitle(words) && !GOVERNORS.has(first.text)) return false;
  const isLoneWord = isEnclosed && run.length === 1;
  const saysWhen =
    (isTime(first) || GOVERNORS.has(first.text) || first.text === 'of') &&
    words
      .slice(0, 4)
      .some((item) => isTime(item) && !isContentWord(words[words.indexOf(item) + 1]));
  return (
    isLoneWord ||
    isTime(first) ||
    saysWhen ||
    (isFigure(first) && !/^\d+(?:st|nd|rd|th)?$/.test(first.text)) ||
    words.some(({ text }) => text === 'time' || ZONES.has(text))
  );
}
