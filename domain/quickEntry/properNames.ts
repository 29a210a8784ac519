// Schedule words that are part of a name: "Friday Night Lights", "USA Today", "Black Friday".
import { MONTH, WEEKDAY, WEEKDAYS } from '@/domain/phrases/grammar/names';
import { TASK_VERBS } from '@/domain/phrases/wordClasses';
import { isContentWord, isPrecededBy } from './items';
import type { Item } from './items';

/** A name is `sure` if it cannot also be a date beside a person's name: "dentist Friday Dr Patel". */
export type Names = Map<Item, 'sure' | 'likely'>;

const NAMES_A_DAY =
  'ash black cyber easter good holy maundy mr mrs ms palm pancake ruby shrove super taco whit';
const TAKES_A_NAME =
  'buy cancel listen play read record renew rent rewatch see stream the to watch';
const OPENS_WITH_A_WORK = /^(?:read|watch|rewatch|stream|cancel|renew)$/;

const isCapitalised = (item: Item | undefined): boolean =>
  !!item && /^\p{Lu}\p{Ll}\D*$/u.test(item.typed);

const followsCapital = ({ previous }: Item): boolean =>
  !!previous?.previous && !previous.part && /^\p{Lu}/u.test(previous.typed);

const isAlwaysCapital = (word: string): boolean =>
  WEEKDAY.has(word) || WEEKDAYS.has(word) || MONTH.has(word);

/** "Sunday Times", but not "Tomorrow Sam arrives" */
function opensName(item: Item, isFirst: boolean, names: Names): boolean {
  const { next, part } = item;
  if (!next || !isCapitalised(next) || (isFirst && part!.standing === 'firm')) return false;
  return next.part ? names.has(next) : isContentWord(next) && !TASK_VERBS.has(next.text);
}

/** "Midnight in Paris", "Tuesdays with Morrie" */
const linksToName = ({ previous, next }: Item): boolean =>
  !previous?.part && !!next && !next.part && !isContentWord(next) && isCapitalised(next.next);

/** "Around the World in 80 Days", "Guardian Weekly" */
function endsName(item: Item): boolean {
  const { typed, part } = item;
  const hasCapitalUnit = /^in \S+ (?:Minute|Hour|Day|Week)s$/.test(typed);
  return (
    followsCapital(item) && (hasCapitalUnit || (part!.standing === 'adverb' && isCapitalised(item)))
  );
}

function nameOf(
  item: Item,
  items: Item[],
  hasSmallWords: boolean,
  names: Names,
): 'sure' | 'likely' | undefined {
  const isFirst = item === items[0];
  const word = item.firstWord;
  if (WEEKDAY.has(word) && isPrecededBy(item, NAMES_A_DAY)) return 'likely';
  if (OPENS_WITH_A_WORK.test(items[0]!.text) && endsName(item)) return 'sure';
  if (!isCapitalised(item)) return undefined;
  const isTitled = isPrecededBy(item, TAKES_A_NAME);
  if (opensName(item, isFirst, names)) return isTitled || item.previous?.part ? 'sure' : 'likely';
  // A capital means something only where the user has not given one to every word.
  const standsOut = hasSmallWords && !isFirst && !isAlwaysCapital(word);
  if (standsOut && (isTitled || followsCapital(item)))
    return isTitled || /^\p{Lu}+$/u.test(item.previous!.typed) ? 'sure' : 'likely';
  return (standsOut || (!isFirst && WEEKDAYS.has(item.text))) && linksToName(item)
    ? 'likely'
    : undefined;
}

export function namesIn(items: Item[]): Names {
  const names: Names = new Map();
  const hasSmallWords = items.some(({ typed }) => /^\p{Ll}/u.test(typed));
  for (const item of [...items].reverse()) {
    const name = item.part && nameOf(item, items, hasSmallWords, names);
    if (name) names.set(item, name);
  }
  return names;
}
