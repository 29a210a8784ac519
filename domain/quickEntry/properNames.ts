// Schedule words that are part of a name: "Friday Night Lights", "USA Today", "Black Friday".
import { MONTH, WEEKDAY, WEEKDAYS } from '@/domain/phrases/grammar/names';
import { TASK_VERBS, wordSet } from '@/domain/phrases/wordClasses';
import { firstWordOf, isContentWord } from './items';
import type { Item } from './items';

const CAPITALISED = /^\p{Lu}\p{Ll}\D*$/u;
const NAMES_A_DAY = wordSet(
  'ash black cyber easter good holy maundy palm pancake ruby shrove super taco whit',
);
const TAKES_A_NAME = wordSet(
  'buy cancel listen play read record renew rent rewatch see stream the to watch',
);

const isAlwaysCapital = (word: string): boolean =>
  WEEKDAY.has(word) || WEEKDAYS.has(word) || MONTH.has(word);

/** `isInName` says whether the next item is. */
function opensName(item: Item, isFirst: boolean, isInName: (item: Item) => boolean): boolean {
  const { next, part } = item;
  // "Tomorrow Sam arrives"
  if (!next || !CAPITALISED.test(next.typed) || (isFirst && part!.standing === 'firm'))
    return false;
  return next.part ? isInName(next) : isContentWord(next) && !TASK_VERBS.has(next.text);
}

/** The parts that are in names. One is `sure` if it cannot also be a date before a person's name. */
export function namesIn(items: Item[]): Map<Item, 'sure' | 'likely'> {
  const names = new Map<Item, 'sure' | 'likely'>();
  const hasSmallWords = items.some(({ typed }) => /^\p{Ll}/u.test(typed));
  for (let index = items.length - 1; index >= 0; index--) {
    const item = items[index]!;
    const { part, previous, typed } = item;
    if (!part) continue;
    if (previous && NAMES_A_DAY.has(previous.text) && WEEKDAY.has(firstWordOf(item)))
      names.set(item, 'likely');
    if (!CAPITALISED.test(typed)) continue;
    const followsCapital =
      index > 1 && !!previous && !previous.part && /^\p{Lu}/u.test(previous.typed);
    const standsOut = hasSmallWords && index > 0 && !isAlwaysCapital(firstWordOf(item));
    // "Midnight in Paris", "Tuesdays with Morrie"
    const linksToName =
      !isContentWord(item.next) &&
      !item.next?.part &&
      CAPITALISED.test(item.next?.next?.typed ?? '');
    if (linksToName && !previous?.part && (standsOut || (index > 0 && WEEKDAYS.has(item.text))))
      names.set(item, 'likely');
    const isTitled = !!previous && TAKES_A_NAME.has(previous.text);
    if (
      opensName(item, index === 0, (next) => names.has(next)) ||
      (standsOut && (followsCapital || isTitled))
    )
      names.set(
        item,
        isTitled ||
          previous?.part ||
          (standsOut && followsCapital && /^\p{Lu}+$/u.test(previous.typed))
          ? 'sure'
          : 'likely',
      );
  }
  return names;
}
