import { combine } from '@/domain/phrases/combine';
import { Cursor } from '@/domain/phrases/cursor';
import { Misfit, saysRepeat } from '@/domain/phrases/facts';
import type { Facts, PhraseContext, PhraseSchedule } from '@/domain/phrases/facts';
import { scheduleOf } from '@/domain/phrases/schedule';
import { LONGEST_PHRASE } from '@/domain/phrases/wholeSchedule';
import { chooseParts } from './chooseParts';
import type { Verdicts } from './chooseParts';
import { dayPartIn } from './dayPartHint';
import { itemsOf } from './items';
import type { Item, Span } from './items';
import { unreadIn } from './leftovers';
import { JOINERS } from './qualifierWords';
import { settleRivals } from './rivals';
import { requestIn, titleWithout } from './title';

export interface ParsedPhrase {
  task: PhraseSchedule & { title: string };
  /** Where the words are that gave the schedule. */
  marks: Span[];
  /** The words because of which nothing is set. */
  unread: string[];
  /** A word of the title that could have been a repeat: "weekly". */
  offer?: string;
  /** A date such as 3/4 was read, whose day and month could be the other way round. */
  hasTwoOrders?: boolean;
}

export const asText = (text: string, unread: string[] = []): ParsedPhrase => ({
  task: { title: text.trim(), dueDate: null, dueTime: null, repeat: null },
  marks: [],
  unread,
});

/** An "and" or "then" between two parts goes with them, unless it starts a second schedule. */
function joinsParts(items: Item[], index: number, isRead: (item?: Item) => boolean): boolean {
  const [before, { text }, after] = [items[index - 1], items[index]!, items[index + 1]];
  if (!JOINERS.has(text) || !isRead(before) || !isRead(after)) return false;
  const [first, second] = [before!.part!.facts, after!.part!.facts];
  if (text === 'but') return !!second.without;
  if (text === 'then')
    return (
      !!second.until ||
      (saysRepeat(second) &&
        !items.slice(0, index).some((item) => isRead(item) && saysRepeat(item.part!.facts)))
    );
  return !second.days && (!second.eachDays || !!first.eachDays);
}

/** A range sets its start and stays in the title, which is the only place for its end. */
function isRange(facts: Facts, all: Facts, { repeat }: PhraseSchedule): boolean {
  if (facts.lastClock) return !all.everyMinutes;
  return !repeat && !!(facts.run ?? (all.until && (facts.until ?? facts.days ?? facts.start)));
}

function read(
  phrase: string,
  items: Item[],
  verdicts: Verdicts,
  context: PhraseContext,
  dropped: Item[],
  offered?: Item,
): ParsedPhrase {
  const isRead = (item?: Item): boolean => !!item && verdicts.get(item) === 'read';
  const typed = ({ start, end }: Span): string => phrase.slice(start, end);
  const parts = items.filter(isRead);
  const marks = items.filter((item, index) => isRead(item) || joinsParts(items, index, isRead));
  try {
    const facts = combine(parts.map(({ part }) => part!.facts));
    const marked = new Set(marks);
    const unread = unreadIn(
      items,
      new Set(marks.filter((item) => item !== offered)),
      verdicts,
      facts,
    );
    if (unread.length > 0) return asText(phrase, unread.map(typed));
    const schedule = scheduleOf(
      facts,
      context,
      dayPartIn(items.filter((item) => !marked.has(item))),
    );
    const taken = marks.filter(
      (item) => item !== offered && !(item.part && isRange(item.part.facts, facts, schedule)),
    );
    const title = titleWithout(
      phrase,
      [...taken, ...dropped].sort((a, b) => a.start - b.start),
    );
    const task = { title: title || phrase.trim(), ...schedule };
    return {
      task,
      marks: marks.map(({ start, end }) => ({ start, end })),
      unread: [],
      hasTwoOrders: facts.hasTwoOrders,
    };
  } catch (cause) {
    if (!(cause instanceof Misfit)) throw cause;
    const misfits = parts.filter(({ part }) =>
      cause.facts.some((key) => part!.facts[key] !== undefined),
    );
    return asText(phrase, (misfits.length > 0 ? misfits : parts).map(typed));
  }
}

/** With `takesOffer`, the word that is offered as a repeat is one, and stays in the title too. */
export function parsePhrase(
  phrase: string,
  context: PhraseContext,
  takesOffer = false,
): ParsedPhrase {
  if (phrase.length > LONGEST_PHRASE) return asText(phrase);
  const all = itemsOf(new Cursor(phrase, context));
  const request = requestIn(all);
  const items = all.filter((item) => !request.includes(item));
  const readWith = (offered?: Item): [ParsedPhrase, Verdicts] => {
    const verdicts = chooseParts(items, offered);
    settleRivals(items, verdicts, request);
    if ([...verdicts.values()].includes('read'))
      return [read(phrase, items, verdicts, context, request, offered), verdicts];
    const isRequest = request.at(-1)?.text === 'to' && request.at(-1)!.previous?.text === 'me';
    return [asText((isRequest && titleWithout(phrase, request)) || phrase), verdicts];
  };
  const [parsed, verdicts] = readWith();
  const offered = items.find(
    (item) => item.part?.standing === 'adverb' && verdicts.get(item) !== 'read',
  );
  const [repeating] = offered && !parsed.task.repeat ? readWith(offered) : [];
  if (!repeating?.task.repeat) return parsed;
  return takesOffer ? repeating : { ...parsed, offer: offered!.text };
}
