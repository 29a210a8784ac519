// Which parts of a phrase are its schedule, by where each stands.
import { isOrdinal, saysRepeat } from '@/domain/phrases/facts';
import { WEEKDAY } from '@/domain/phrases/grammar/names';
import { FUNCTION_WORDS, TASK_VERBS, wordSet } from '@/domain/phrases/wordClasses';
import { isContentWord, isFollowedBy, isPrecededBy } from './items';
import type { Item } from './items';
import { namesIn } from './properNames';
import type { Names } from './properNames';
import { AFTERTHOUGHTS, JOINERS, TOPICS } from './qualifierWords';

/**
 * - `read`: it is in the schedule.
 * - `title`: it belongs to the title.
 * - `loose`: it stays in the title, and may yet have been meant for the schedule.
 * - `unsure`: it could as well be either.
 */
export type Verdict = 'read' | 'title' | 'loose' | 'unsure';
export type Verdicts = Map<Item, Verdict>;

const DETERMINERS = wordSet('the my our your their his');
/** They take a thing, which a time can describe: "cancel 3pm appointment". */
const TAKES_A_THING = 'book cancel catch confirm if miss move reschedule';
/** A part of the day as often describes these as says when. */
const TIMED_THINGS = 'bus class cream duty feed meeting nurse run school shift shifts tea walk';
const WEEKLY_THINGS = 'best club job league market paper papers roast school service';
const OBJECTS = wordSet('a an her some up out off');

/** The part on that side, if only punctuation or an "and" comes between. */
export function partBeside(items: Item[], index: number, step: 1 | -1): Item | undefined {
  const neighbour = items[index + step];
  const beside = neighbour && JOINERS.has(neighbour.text) ? items[index + 2 * step] : neighbour;
  return beside?.part && beside;
}

/** "Call mum" opens a task, where "call" alone or "call with mum" could be what is described. */
const opensClause = ({ text, next }: Item): boolean =>
  !!next &&
  !next.part &&
  (DETERMINERS.has(next.text) ||
    (TASK_VERBS.has(text) && (OBJECTS.has(next.text) || !FUNCTION_WORDS.has(next.text))));

/** "The Friday", "Sam's 21st", "about Friday" */
function isSpokenOf(item: Item, isClosed: boolean): boolean {
  const { standing, facts } = item.part!;
  const lead = item.previous?.text ?? '';
  const isFirmRepeat = standing === 'firm' && saysRepeat(facts);
  if (DETERMINERS.has(lead) && standing !== 'firm') return true;
  if (DETERMINERS.has(lead) || item.text.startsWith('the ')) return !isClosed && !saysRepeat(facts);
  if (standing === 'adverb' && isPrecededBy(item, 'is are was were')) return true;
  if (isFirmRepeat || FUNCTION_WORDS.has(item.firstWord)) return false;
  if (facts.clocks && isPrecededBy(item, TAKES_A_THING)) return !isClosed;
  if (/^\d\/\d$/.test(item.text) && isPrecededBy(item, 'take give')) return true;
  return TOPICS.has(lead) || lead === 'of' || (isOrdinal(facts) && lead.endsWith("'s"));
}

interface Place {
  /** It does not describe the word after it. */
  isClosed: boolean;
  /** Only parts come before it. */
  opensPhrase: boolean;
  isLast: boolean;
  isAfterPart: boolean;
  isBeforePart: boolean;
}

function verdictAfterPart(item: Item, { isClosed, opensPhrase }: Place): Verdict {
  const { standing, facts } = item.part!;
  if (isClosed || (facts.days?.weekdays && standing === 'noun')) return 'read';
  // "Tomorrow 3rd floor"
  if (isOrdinal(facts) && !(opensPhrase && standing === 'noun')) return 'loose';
  // "Friday weekly review", "8am morning run"
  const before = item.previous?.part?.facts;
  if (standing === 'adverb' ? before?.days : facts.dayParts && before?.clocks) return 'loose';
  const mayDescribe =
    standing === 'adverb' || (!!facts.dayParts && isFollowedBy(item, TIMED_THINGS));
  return opensPhrase && !mayDescribe ? 'read' : 'unsure';
}

function countsAlone(item: Item, { isClosed, opensPhrase, isLast, isBeforePart }: Place): boolean {
  const { text, part, next } = item;
  const { standing, facts } = part!;
  switch (standing) {
    case 'noun':
      // "Midnight snack", "Sunday school"
      return (
        isClosed ||
        (opensPhrase &&
          (!facts.clocks || !!facts.days) &&
          !(WEEKDAY.has(text) && isFollowedBy(item, WEEKLY_THINGS)))
      );
    case 'adverb':
      return isLast || isBeforePart || (isClosed && (opensPhrase ? !next : !isContentWord(next)));
    case 'doubtful':
      return isLast || isBeforePart;
    case 'dependent':
      return isBeforePart;
    default:
      return false;
  }
}

const countsAnywhere = ({ part }: Item): boolean =>
  part!.standing === 'firm' || part!.standing === 'bound';

function verdictAt(item: Item, place: Place, names: Names): Verdict {
  const isTheSun = item.text === 'sun' && isPrecededBy(item, 'the');
  if (names.get(item) === 'sure' || isTheSun) return 'title';
  if (names.has(item) || isSpokenOf(item, place.isClosed)) return 'loose';
  if (countsAnywhere(item)) return 'read';
  if (place.isAfterPart) return verdictAfterPart(item, place);
  return countsAlone(item, place) ? 'read' : 'loose';
}

/** From the right, since a part that describes a word is itself a word to describe: "friday night dinner". */
function lookAhead(items: Item[], names: Names): Record<'closed' | 'possible', Set<Item>> {
  const closed = new Set<Item>();
  const possible = new Set<Item>();
  for (const item of [...items].reverse()) {
    const { part, next } = item;
    if (!part) continue;
    // "The first day of school", "book Friday off"
    const isOfSomething =
      next?.text === (part.facts.days?.monthDays ? 'of' : 'off') && !!part.facts.days;
    // "Friday the 13th Part 2"
    const isWord = isContentWord(next) || (!!next?.part && next.firstWord === 'the');
    const describes =
      !!next &&
      isWord &&
      !possible.has(next) &&
      !opensClause(next) &&
      !AFTERTHOUGHTS.has(next.text);
    const isClosed = !describes && !isOfSomething;
    if (isClosed) closed.add(item);
    // "Monthly on the 1st rent"
    const isLed =
      FUNCTION_WORDS.has(item.firstWord) && item.previous?.part && !item.previous.previous;
    if (
      (isClosed || isLed || countsAnywhere(item)) &&
      !names.has(item) &&
      !isSpokenOf(item, isClosed)
    )
      possible.add(item);
  }
  return { closed, possible };
}

/** `meant` are parts that the user has shown to be the schedule, wherever they stand. */
export function chooseParts(items: Item[], meant: Item[]): Verdicts {
  const names = namesIn(items);
  const { closed, possible } = lookAhead(items, names);
  const verdicts: Verdicts = new Map();
  let opensPhrase = true;
  for (const [index, item] of items.entries()) {
    if (item.part) {
      const [before, after] = [partBeside(items, index, -1), partBeside(items, index, 1)];
      const place = {
        isClosed: closed.has(item),
        opensPhrase,
        isLast: index === items.length - 1,
        isAfterPart: !!before && verdicts.get(before) === 'read',
        isBeforePart: !!after && possible.has(after),
      };
      verdicts.set(item, meant.includes(item) ? 'read' : verdictAt(item, place, names));
    }
    opensPhrase &&= verdicts.get(item) === 'read' || JOINERS.has(item.text);
  }

  const read = items.filter((item) => verdicts.get(item) === 'read');
  const needsOthers = ({ part }: Item): boolean =>
    part!.standing === 'bound' || part!.standing === 'follower';
  if (read.every(needsOthers)) read.forEach((item) => verdicts.set(item, 'loose'));
  return verdicts;
}
