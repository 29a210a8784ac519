// Words that are one slip away from a schedule's: "tomorow", "evrey", "3pn".
import { MONTH, WEEKDAY } from '@/domain/phrases/grammar/names';
import { wordSet } from '@/domain/phrases/wordClasses';

/** A word, and each way to leave one letter out of it. Two words a slip apart share one. */
const shapesOf = (word: string): string[] => [
  word,
  ...Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1)),
];

const LONG_WORDS = wordSet(`
  today tonight tomorrow tmrw every everyday daily nightly weekly monthly yearly hourly annually
  quarterly fortnight fortnightly weekday weekdays weekend weekends morning afternoon evening
  midnight midday until starting except twice remind minutes month months weeks
  monday tuesday wednesday thursday friday saturday sunday january february august september october
  november december`);

/** Real words that are as near. */
const REAL_WORDS = wordSet(`
  augusta corning daisy dairy dally dimly doily emery ever excerpt exempt freida frieda hurley
  lightly manually midway minute moaning monet mont monte monty mooring moth moths mount mounts
  mourning mouth mouths nighty remain rewind rightly staring starling starring starving stating
  sundae sundry tightly toddy twine untie vending venting very weeds week`);

const originsByShape = new Map<string, string[]>();
for (const word of LONG_WORDS)
  for (const shape of shapesOf(word))
    originsByShape.set(shape, [...(originsByShape.get(shape) ?? []), word]);

const SHORTEST = 4;
const LONGEST = 12;
/** From this length on, few words are a slip apart even in their first letter. */
const DISTINCTIVE = 7;
const MANGLED =
  /^(?:to?m+[oa]*r+[oa]*w+|(?:w[ed]|thu|tu|te|sat)[a-z]{1,6}d[ae]ys?|feb[ru]{1,2}[ae]ry)$/;
const MANGLED_CLOCK =
  /^\d\d?(?:[:.;]\d\d?)?(?:[ap]m[a-z]|[ap][njk,]|[oqsl]m|m[ap]|[ap]{2}m|-?ish)$|^\d\d?[:;]\d*[a-z]/;

export function isMisspelt(word: string): boolean {
  if (MANGLED_CLOCK.test(word)) return true;
  if (word.length < SHORTEST || word.length > LONGEST || REAL_WORDS.has(word)) return false;
  if (LONG_WORDS.has(word) || LONG_WORDS.has(word.replace(/'?s$/, ''))) return false;
  const isAlike = (origin: string): boolean =>
    origin.length >= DISTINCTIVE ||
    origin[0] === word[0] ||
    (origin[0] === word[1] && origin[1] === word[0]);
  return (
    MANGLED.test(word) || shapesOf(word).some((shape) => originsByShape.get(shape)?.some(isAlike))
  );
}

const SHORT_WORDS = wordSet('next each day days week year noon night other march april june july');

/** Short words have too many neighbours, so only two letters changing places is taken for a slip. */
export function isShortSlip(word: string): boolean {
  return Array.from(word.slice(1, 5)).some((letter, index) => {
    const swapped = word.slice(0, index) + letter + word[index] + word.slice(index + 2);
    return (
      swapped !== word && (SHORT_WORDS.has(swapped) || WEEKDAY.has(swapped) || MONTH.has(swapped))
    );
  });
}
