import { FORMS } from './grammar';
import type { Meaning, PhraseContext } from './grammar';
import { withTimeLists } from './timeLists';

export interface Span {
  start: number;
  end: number;
}

export interface Part extends Span, Meaning {
  /** The start of a range, whose end has nowhere else to go. */
  staysInTitle?: boolean;
}

const WORD_START = /(?:^|[\s(])(?=[a-z\d])/g;
const LEAD = /(?:due\s+)?(on|at|by|due)\s+/y;
/** After one of these, a day's name describes something and sets no date. */
const DESCRIBING = /(?:^|\s)(?:the|last|except|good|black|easter)\s+$/;
const UNTIL = /\b(?:until|till?)\s+$/;
const RANGE = /^\s*(?:to|until|till?|[-–])\s*$/;
const ONLY_PUNCTUATION = /^[\s,.;:!?()]*$/;

/** A match that means nothing still has an `end`, so that no piece of it is read again. */
function matchAt(
  text: string,
  start: number,
  context: PhraseContext,
): { end: number; meaning: Meaning | null } | null {
  LEAD.lastIndex = start;
  const [leadText = '', lead = ''] = LEAD.exec(text) ?? [];
  for (const { pattern, read } of FORMS) {
    pattern.lastIndex = start + leadText.length;
    const match = pattern.exec(text);
    if (match)
      return { end: pattern.lastIndex, meaning: read(match.slice(1), lead, { ...context, text }) };
  }
  return null;
}

function candidatesIn(text: string, context: PhraseContext): Part[] {
  const parts: Part[] = [];
  let readUpTo = 0;
  for (const word of text.matchAll(WORD_START)) {
    const start = word.index + word[0].length;
    const match = start >= readUpTo ? matchAt(text, start, context) : null;
    if (!match) continue;
    const { end, meaning } = match;
    readUpTo = end;
    const couldDescribe = meaning?.isDoubtful || meaning?.weekday !== undefined;
    if (meaning && !(couldDescribe && DESCRIBING.test(text.slice(0, start))))
      parts.push({ start, end, ...meaning });
  }
  return parts;
}

const slotsOf = (part: Part): boolean[] => [
  part.date !== undefined || part.weekday !== undefined,
  part.time !== undefined,
  part.repeat !== undefined,
  part.until !== undefined,
];

const areAlike = (a: Part, b: Part): boolean =>
  slotsOf(a).some((taken, slot) => taken && slotsOf(b)[slot]);

/** A date after "until" ends a repeat, and the far end of a range is no due date or time. */
function withEnds(candidates: Part[], text: string): Part[] {
  const repeats = candidates.some((part) => part.repeat);
  const parts: Part[] = [];
  for (const part of candidates) {
    const previous = parts.at(-1);
    const until = repeats && slotsOf(part)[0] && UNTIL.exec(text.slice(0, part.start));
    if (until) parts.push({ start: until.index, end: part.end, until: part });
    else if (
      previous &&
      areAlike(previous, part) &&
      RANGE.test(text.slice(previous.end, part.start))
    ) {
      previous.staysInTitle = true;
    } else parts.push(part);
  }
  return parts;
}

/** The date, time and repeat in a phrase, in the order typed. Of two alike, the later one counts. */
export function findParts(phrase: string, context: PhraseContext): Part[] {
  // ASCII only: lower-casing other letters can change the length and so the positions.
  const text = phrase.replace(/[A-Z]+/g, (letters) => letters.toLowerCase());
  const candidates = withEnds(withTimeLists(candidatesIn(text, context), text), text).reverse();
  const chosen: Part[] = [];

  const touch = (end: number, start: number): boolean =>
    end <= start && ONLY_PUNCTUATION.test(text.slice(end, start));
  const isFree = (part: Part): boolean => chosen.every((other) => !areAlike(other, part));
  const isSupported = (part: Part): boolean =>
    touch(part.end, text.length) ||
    chosen.some((other) => touch(part.end, other.start) || touch(other.end, part.start));
  const next = (): Part | undefined =>
    candidates.find((part) => !part.isDoubtful && isFree(part)) ??
    candidates.find((part) => isFree(part) && isSupported(part));

  for (let part = next(); part; part = next()) chosen.push(part);
  return chosen.sort((a, b) => a.start - b.start);
}
