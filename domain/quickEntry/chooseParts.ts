// Which parts of a phrase are its schedule, by where each stands.
import { saysRepeat } from '@/domain/phrases/facts';
import { FUNCTION_WORDS, TASK_VERBS, wordSet } from '@/domain/phrases/wordClasses';
import { isContentWord, isFollowedBy, isPrecededBy } from './items';
import type { Item } from './items';
import { namesIn } from './properNames';
import { JOINERS, TOPICS } from './qualifierWords';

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
const TAKES_A_THING = 'cancel catch confirm if miss move reschedule';
const NIGHT_THINGS = 'bus class cream duty feed nurse school shift shifts';
const OBJECTS = wordSet('a an the my our your their his her some up out off');

/** The part on that side, if only punctuation or an "and" comes between. */
export function partBeside(items: Item[], index: number, step: 1 | -1): Item | undefined {
  const neighbour = items[index + step];
  const beside = neighbour && JOINERS.has(neighbour.text) ? items[index + 2 * step] : neighbour;
  return beside?.part && beside;
}

/** "Call mum" opens a task, where "call" alone or "call with mum" could be what is described. */
const opensClause = ({ text, next }: Item): boolean =>
  TASK_VERBS.has(text) &&
  !!next &&
  !next.part &&
  (OBJECTS.has(next.text) || !FUNCTION_WORDS.has(next.text));

/** "The Friday", "Sam's 21st", "about Friday" */
function isSpokenOf(item: Item, isClosed: boolean): boolean {
  const { standing, facts } = item.part!;
  const lead = item.previous?.text ?? '';
  const isFirmRepeat = standing === 'firm' && saysRepeat(facts);
  if (DETERMINERS.has(lead) && standing !== 'firm') return true;
  if (DETERMINERS.has(lead) || item.text.startsWith('the ')) return !isClosed && !saysRepeat(facts);
  if (isFirmRepeat || FUNCTION_WORDS.has(item.firstWord)) return false;
  if (facts.clocks && isPrecededBy(item, TAKES_A_THING)) return !isClosed;
  if (/^\d\/\d$/.test(item.text) && isPrecededBy(item, 'take give')) return true;
  const isOrdinal = !!facts.days?.monthDays && !facts.days.month;
  return TOPICS.has(lead) || lead === 'of' || (isOrdinal && lead.endsWith("'s"));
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

function verdictAt(item: Item, place: Place): Verdict {
  const { part, text, next } = item;
  const { isClosed, opensPhrase, isLast, isAfterPart, isBeforePart } = place;
  const { standing, facts } = part!;
  if (standing === 'firm' || standing === 'bound') return 'read';
  const isWeekday = !!facts.days?.weekdays;
  if (isAfterPart) {
    if (isClosed || (isWeekday && standing === 'noun')) return 'read';
    // "Tomorrow 3rd floor"
    const isOrdinal = facts.days?.monthDays && !facts.days.month;
    if (isOrdinal && !(opensPhrase && standing === 'noun')) return 'loose';
    // "Friday weekly review", "tomorrow night shift"
    return opensPhrase &&
      standing !== 'adverb' &&
      !(text === 'night' && isFollowedBy(item, NIGHT_THINGS))
      ? 'read'
      : 'unsure';
  }
  switch (standing) {
    case 'noun':
      return isClosed || (opensPhrase && (!facts.clocks || facts.days)) ? 'read' : 'loose';
    case 'adverb':
      return isLast || isBeforePart || (isClosed && !opensPhrase && !isContentWord(next))
        ? 'read'
        : 'loose';
    case 'doubtful':
      return isLast || isBeforePart ? 'read' : 'loose';
    case 'dependent':
      return isBeforePart ? 'read' : 'loose';
    case 'follower':
      return 'loose';
  }
}

/** `offered` is a word such as "weekly" that the user has said is a repeat. */
export function chooseParts(items: Item[], offered?: Item): Verdicts {
  const names = namesIn(items);
  const closed = new Set<Item>();
  const possible = new Set<Item>();
  for (const item of [...items].reverse()) {
    const { part, next } = item;
    if (!part) continue;
    // "The first day of school"
    const isOfSomething = next?.text === 'of' && !!part.facts.days?.monthDays;
    // "Friday the 13th Part 2"
    const isWord = isContentWord(next) || (!!next?.part && next.firstWord === 'the');
    const describes = !!next && isWord && !possible.has(next) && !opensClause(next);
    if (!describes && !isOfSomething) closed.add(item);
    const canCount = closed.has(item) || part.standing === 'firm' || part.standing === 'bound';
    if (canCount && !names.has(item) && !isSpokenOf(item, closed.has(item))) possible.add(item);
  }

  const verdicts: Verdicts = new Map();
  let opensPhrase = true;
  items.forEach((item, index) => {
    if (!item.part) return void (opensPhrase &&= JOINERS.has(item.text));
    const isClosed = closed.has(item);
    const [before, after] = [partBeside(items, index, -1), partBeside(items, index, 1)];
    const isAfterPart = !!before && verdicts.get(before) === 'read';
    const isBeforePart = !!after && possible.has(after);
    const place = {
      isClosed,
      opensPhrase,
      isLast: index === items.length - 1,
      isAfterPart,
      isBeforePart,
    };
    const isOrdinary = names.has(item) || isSpokenOf(item, isClosed);
    const verdict = isOrdinary
      ? names.get(item) === 'sure'
        ? 'title'
        : 'loose'
      : verdictAt(item, place);
    verdicts.set(item, verdict);
    opensPhrase &&= verdict === 'read';
  });
  if (offered) verdicts.set(offered, 'read');

  const read = [...verdicts].filter(([, verdict]) => verdict === 'read').map(([item]) => item);
  const standsAlone = read.some(
    ({ part }) => part!.standing !== 'bound' && part!.standing !== 'follower',
  );
  if (!standsAlone) read.forEach((item) => verdicts.set(item, 'loose'));
  return verdicts;
}
