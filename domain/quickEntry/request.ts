import type { Item } from './items';

/** "Remind me at 5 to call" */
export interface Request {
  /** They ask for the task and are not of it. */
  words: Item[];
  /** The parts that follow "remind me", which say when. */
  when: Item[];
}

const NONE: Request = { words: [], when: [] };

export function requestIn(items: Item[]): Request {
  const at = items.findIndex(({ text, next }) => text === 'remind' && next?.text === 'me');
  if (at < 0) return NONE;
  const asking = items.slice(items[at - 1]?.text === 'please' ? at - 1 : at, at + 2);
  const rest = items.slice(at + 2);
  const link = rest.find(({ part }) => !part);
  const when = link ? rest.slice(0, rest.indexOf(link)) : rest;
  if (when.length === 0) return link?.text === 'to' ? { words: [...asking, link], when } : NONE;
  // After a part, "remind me at 2" is a second time.
  if (items.slice(0, at).some(({ part }) => part)) return NONE;
  const isLinked = !!link && /^(?:to|about|that|of)$/.test(link.text);
  return isLinked ? { words: [...asking, link], when } : { words: asking, when: when.slice(0, 1) };
}
