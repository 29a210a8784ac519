// Schedule words that are part of a name: "Friday Night Lights", "USA Today", "Black Friday".
import { MONTH, WEEKDAY, WEEKDAYS } from '@/domain/phrases/grammar/names';
import { TASK_VERBS, wordSet } from '@/domain/phrases/wordClasses';
import { isContentWord, isPrecededBy } from './items';
import type { Item } from './items';
import { AFTERTHOUGHTS } from './qualifierWords';

/** A name is `sure` if it cannot also be a date beside a person's name: "dentist Friday Dr Patel". */
export type Names = Map<Item, 'sure' | 'likely'>;

const NAMES_A_DAY =
  'ash black cyber easter freaky good holy maundy mr mrs ms palm pancake ruby shrove super taco was whit';
const TAKES_A_NAME = 'buy cancel read record renew rewatch stream the watch';
const NAMED_HOURS = wordSet('noon midnight');
const TAKING_A_NAME = wordSet(TAKES_A_NAME);

const isCapitalised = (item: Item | undefined): boolean =>
  !!item && /^\p{Lu}\p{Ll}\D*$/u.test(item.typed);

const isAlwaysCapital = (word: string): boolean =>
  WEEKDAY.has(word) || WEEKDAYS.has(word) || MONTH.has(word);

/** "Sunday Times", but not "Tomorrow Sam arrives", "4pm Friday Dentist" or "Friday Dentist 4pm" */
function opensName(item: Item, isFirst: boolean, names: Names): boolean {
  const { previous, next, part } = item;
  if (
    !next ||
    !isCapitalised(next) ||
    (previous?.part && !(isCapitalised(previous) && WEEKDAY.has(previous.text)))
  )
    return false;
  if (isFirst && (part!.standing === 'firm' || next.next?.part?.facts.clocks)) return false;
  if (next.part) return names.has(next);
  return isContentWord(next) && !TASK_VERBS.has(next.text) && !AFTERTHOUGHTS.has(next.text);
}

/** "Midnight in Paris", "Tuesdays with Morrie" */
function linksToName({ text, previous, next }: Item): boolean {
  const canOpen = WEEKDAYS.has(text) || NAMED_HOURS.has(text);
  return (
    canOpen &&
    !!previous &&
    !previous.part &&
    !!next &&
    !next.part &&
    !isContentWord(next) &&
    isCapitalised(next.next)
  );
}

/**
 * "read USA Today", "High Noon", "Cancel Guardian Weekly", "… the World in 80 Days". A capital means
 * something only with `hasSmallWords`, where the user has not given one to every word.
 */
function endsName(item: Item, isOfAWork: boolean, hasSmallWords: boolean): boolean {
  const { text, typed, firstWord, previous, next, part } = item;
  if (/^The \p{Lu}/u.test(typed) && !isAlwaysCapital(text.split(' ')[1]!) && isCapitalised(item))
    return hasSmallWords;
  if (!previous || previous.part) return false;
  const followsCapital = /^\p{Lu}/u.test(previous.typed);
  const followsName = followsCapital && !!previous.previous;
  if (/^in \S+ (?:Minute|Hour|Day|Week)s$/.test(typed)) return followsName;
  if (!isCapitalised(item) || isAlwaysCapital(firstWord)) return false;
  if (part!.standing === 'adverb') return isOfAWork && followsName && !next;
  if (!hasSmallWords) return false;
  if (NAMED_HOURS.has(text)) return followsName || (!!next && !next.part);
  const describes = isContentWord(next) && !next!.part;
  return text === firstWord && (describes ? followsCapital : isOfAWork && followsName);
}

export function namesIn(items: Item[]): Names {
  const names: Names = new Map();
  const hasSmallWords = items.some(
    (item) => !item.part && isContentWord(item) && /^\p{Ll}/u.test(item.typed),
  );
  const isOfAWork = TAKING_A_NAME.has(items[0]?.text ?? '');
  for (const item of items.filter(({ part }) => part).reverse()) {
    if (isCapitalised(item) && opensName(item, item === items[0], names))
      names.set(item, isPrecededBy(item, TAKES_A_NAME) ? 'sure' : 'likely');
    else if (
      (WEEKDAY.has(item.firstWord) && isPrecededBy(item, NAMES_A_DAY)) ||
      (isCapitalised(item) && linksToName(item)) ||
      endsName(item, isOfAWork, hasSmallWords)
    )
      names.set(item, 'likely');
  }
  return names;
}
