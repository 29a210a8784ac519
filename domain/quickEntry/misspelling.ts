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
/** From this length on, few words are a slip apart even in their first letter. */
const DISTINCTIVE = 7;

/** A word, and each way to leave one letter out of it. Two words a slip apart share one. */
function shapesOf(word: string): string[] {
  const shapes = [word];
  for (let at = 0; at < word.length; at++) shapes.push(word.slice(0, at) + word.slice(at + 1));
  return shapes;
}

const originsByShape = new Map<string, string[]>();
for (const word of LONG_WORDS) {
  for (const shape of shapesOf(word))
    originsByShape.set(shape, [...(originsByShape.get(shape) ?? []), word]);
}

const SHORT = new Set([...SHORT_WORDS, ...WEEKDAY.keys(), ...MONTH.keys()]);

function isLongSlip(word: string): boolean {
  const startsAlike = (origin: string): boolean =>
    origin.length >= DISTINCTIVE || origin[0] === word[0] || origin.startsWith(word[1]! + word[0]!);
  return (
    MANGLED.test(word) ||
    shapesOf(word).some((shape) => originsByShape.get(shape)?.some(startsAlike))
  );
}

const SHORT_SLIPS = new Set(
  [...SHORT].flatMap((word) =>
    Array.from(word).flatMap((letter, at) => [
      word.slice(0, at) + letter + word.slice(at),
      word.slice(0, at) + word.charAt(at + 1) + letter + word.slice(at + 2),
    ]),
  ),
);

/** For a short word whose place shows that one of `origins` would fit there: "eac day", "28 nok". */
export const isSlipFor = (word: string, origins: string[]): boolean =>
  origins.some(
    (origin) =>
      origin !== word &&
      origin[0] === word[0] &&
      shapesOf(origin).some((shape) => shapesOf(word).includes(shape)),
  );

const isReal = (word: string): boolean => LONG_WORDS.has(word) || REAL_WORDS.has(word);

export function isMisspelt(word: string): boolean {
  if (/^\d/.test(word)) return MANGLED_CLOCK.test(word);
  const isNear =
    SHORT_SLIPS.has(word) ||
    (word.length >= SHORTEST && word.length <= LONGEST && isLongSlip(word));
  return isNear && !SHORT.has(word) && !isReal(word) && !isReal(word.replace(/(?<!s)'?s$/, ''));
}
