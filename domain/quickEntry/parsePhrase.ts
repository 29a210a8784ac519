import { PHRASE_MAX_LENGTH } from '@/constants/limits';
import { combine } from '@/domain/phrases/combine';
import { Cursor } from '@/domain/phrases/cursor';
import { Misfit } from '@/domain/phrases/facts';
import type { PhraseContext, PhraseSchedule } from '@/domain/phrases/facts';
import { scheduleOf } from '@/domain/phrases/schedule';
import { chooseParts } from './chooseParts';
import type { Verdicts } from './chooseParts';
import { dayPartIn } from './dayPartHint';
import { itemsOf } from './items';
import type { Item, Span } from './items';
import { unreadIn } from './leftovers';
import { isRange, markedIn } from './marks';
import { requestIn } from './request';
import type { Request } from './request';
import { settleRivals } from './rivals';
import { titleWithout } from './title';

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

interface Phrase {
  text: string;
  /** Without the request's words. */
  items: Item[];
  request: Request;
  context: PhraseContext;
}

/** Throws a `Misfit` if the parts make no schedule. An `offered` word is read, and stays in the title. */
function withSchedule(
  phrase: Phrase,
  parts: Item[],
  verdicts: Verdicts,
  offered?: Item,
): ParsedPhrase {
  const { text, items, request, context } = phrase;
  const facts = combine(parts.map(({ part }) => part!.facts));
  const marks = markedIn(items, new Set(parts));
  const taken = new Set(marks.filter((item) => item !== offered));
  const unread = unreadIn(items, taken, verdicts, facts);
  if (unread.length > 0)
    return asText(
      text,
      unread.map(({ start, end }) => text.slice(start, end)),
    );

  const schedule = scheduleOf(facts, context, dayPartIn(items.filter((item) => !taken.has(item))));
  const removed = [...taken].filter((item) => !isRange(item, facts, schedule));
  return {
    task: { title: titleWithout(text, [...removed, ...request.words]) || text.trim(), ...schedule },
    marks: marks.map(({ start, end }) => ({ start, end })),
    unread: [],
    hasTwoOrders: facts.hasTwoOrders,
  };
}

function read(phrase: Phrase, verdicts: Verdicts, offered?: Item): ParsedPhrase {
  const parts = phrase.items.filter((item) => verdicts.get(item) === 'read');
  if (parts.length === 0) {
    const { text, request } = phrase;
    return asText((request.when.length === 0 && titleWithout(text, request.words)) || text);
  }
  try {
    return withSchedule(phrase, parts, verdicts, offered);
  } catch (cause) {
    if (!(cause instanceof Misfit)) throw cause;
    const misfits = parts.filter(({ part }) => cause.facts.some((key) => key in part!.facts));
    return asText(
      phrase.text,
      (misfits.length > 0 ? misfits : parts).map(({ typed }) => typed),
    );
  }
}

function verdictsOf({ items, request }: Phrase, offered?: Item): Verdicts {
  const verdicts = chooseParts(items, offered ? [...request.when, offered] : request.when);
  settleRivals(items, verdicts, request.when);
  return verdicts;
}

/** With `takesOffer`, the word that is offered as a repeat is one. */
export function parsePhrase(
  text: string,
  context: PhraseContext,
  takesOffer = false,
): ParsedPhrase {
  if (text.length > PHRASE_MAX_LENGTH) return asText(text);
  const all = itemsOf(new Cursor(text, context));
  const request = requestIn(all);
  const phrase = {
    text,
    items: all.filter((item) => !request.words.includes(item)),
    request,
    context,
  };
  const verdicts = verdictsOf(phrase);
  const parsed = read(phrase, verdicts);

  const offered = all.find(
    (item) => item.part?.standing === 'adverb' && verdicts.get(item) !== 'read',
  );
  if (!offered || parsed.task.repeat) return parsed;
  const repeating = read(phrase, verdictsOf(phrase, offered), offered);
  if (!repeating.task.repeat) return parsed;
  return takesOffer ? repeating : { ...parsed, offer: offered.text };
}
