// Words that are one slip away from a schedule's: "tomorow", "evrey", "3pn".
import { MONTH, WEEKDAY } from '@/domain/phrases/grammar/names';
import { wordSet } from '@/domain/phrases/wordClasses';

const LONG_WORDS = wordSet(`
  today tonight tomorrow tmrw every everyday daily nightly weekly monthly yearly hourly annually
  quarterly fortnight fortnightly weekday weekdays weekend weekends morning afternoon evening
  midnight midday until through starting beginning ending except twice remind reminder repeat before
  minutes month months sessions completion after second fourth working business april monday mondays tuesday tuesdays wednesday wednesdays
  thursday thursdays friday fridays saturday saturdays sunday sundays january february august
  september october november december`);

/** They have so many neighbours that only a doubled letter, or two that change places, is a slip. */
const SHORT_WORDS = wordSet(`
  next last each day days week weeks year years hour hours times noon night other once for from
  till alert and the`);

/** Real words and names that are as near. */
const REAL_WORDS = wordSet(`
  afar alter amy aster ariel augusta avril completing complexion corning cot dairy daisy dally dimly doily
  edging emery enduing ever excerpt exempt fir form forth freida frieda fro hurley lightly
  manually midway minute moaning monet mont monte monty moon mooring moth moths mount mounts
  mourning mouth mouths nighty par reheat reindeer remain remainder reminded repaint repast repeal
  repent rewind rightly seep session staring starling starring starving stating sundae sundry
  thorough though thought thru tightly toddy trough twine untie vending venting very weed weeds
  woking wording worming`);

/** Slips of more than one letter. */
const MANGLED =
  /^(?:to?m+[oa]*r+[oa]*w+|(?:w[ed]|thu|tu|te|sat)[a-z]{1,6}d[ae]ys?|feb[ru]{1,2}[ae]ry)$/;
const MANGLED_CLOCK =
  /^\d\d?(?:[:.;]\d\d?)?(?:[ap]m[a-z]|[ap][njk,]|[oqsl]m|m[ap]|[ap]{2}m|-?ish)$|^\d\d?[:;]\d*[a-z]/;

const SHORTEST = 4;
const LONGEST = 12;
const LONGEST_SHORT = 6;
/** From this length on, few words are a slip apart even in their first letter. */
const DISTINCTIVE = 7;

/** A word, and each way to leave one letter out of it. Two words a slip apart share one. */
const shapesOf = (word: string): string[] => [
  word,
  ...Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1)),
];

const originsByShape = new Map<string, string[]>();
for (const word of LONG_WORDS) {
  for (const shape of shapesOf(word))
    originsByShape.set(shape, [...(originsByShape.get(shape) ?? []), word]);
}

const isShortWord = (word: string): boolean =>
  SHORT_WORDS.has(word) || WEEKDAY.has(word) || MONTH.has(word);

function isLongSlip(word: string): boolean {
  const startsAlike = (origin: string): boolean =>
    origin.length >= DISTINCTIVE || origin[0] === word[0] || origin.startsWith(word[1]! + word[0]!);
  return (
    MANGLED.test(word) ||
    shapesOf(word).some((shape) => originsByShape.get(shape)?.some(startsAlike))
  );
}

const isShortSlip = (word: string): boolean =>
  Array.from(word.slice(1)).some((letter, index) => {
    const mended = letter === word[index] ? letter : letter + word[index];
    return isShortWord(word.slice(0, index) + mended + word.slice(index + 2));
  });

/** For a short word whose place shows that one of `origins` would fit there: "eac day", "28 nok". */
export const isSlipFor = (word: string, origins: string[]): boolean =>
  origins.some(
    (origin) =>
      origin !== word &&
      origin[0] === word[0] &&
      shapesOf(origin).some((shape) => shapesOf(word).includes(shape)),
  );

export function isMisspelt(word: string): boolean {
  if (/^\d/.test(word)) return MANGLED_CLOCK.test(word);
  const stem = word.replace(/(?<!s)'?s$/, '');
  const isReal =
    isShortWord(word) || [word, stem].some((each) => LONG_WORDS.has(each) || REAL_WORDS.has(each));
  if (isReal || word.length > LONGEST) return false;
  return (
    (word.length >= SHORTEST && isLongSlip(word)) ||
    (word.length <= LONGEST_SHORT && isShortSlip(word))
  );
}
