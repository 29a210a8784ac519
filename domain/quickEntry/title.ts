import type { Item, Span } from './items';

/**
 * The words that ask for the task and are not of it: "remind me to", and "remind me" before the
 * schedule, as in "remind me at 5pm to call".
 */
export function requestIn(items: Item[]): Item[] {
  const at = items.findIndex(({ text, next }) => text === 'remind' && next?.text === 'me');
  if (at < 0) return [];
  const words = items.slice(items[at - 1]?.text === 'please' ? at - 1 : at, at + 2);
  const after = items.findIndex((item, index) => index > at + 1 && !item.part);
  const link = items[after]?.text;
  if (after === at + 2) return link === 'to' ? [...words, items[after]!] : [];
  const to = /^(?:to|about|that|of)$/.test(link ?? '') ? [items[after]!] : [];
  const isFirstPart = items.slice(0, at).every(({ part }) => !part) && at + 2 < items.length;
  return isFirstPart ? [...words, ...to] : [];
}

/** The phrase without `spans`, nor the commas and brackets that set them apart. */
export function titleWithout(phrase: string, removed: Span[]): string {
  const spans = [...removed].sort((a, b) => a.start - b.start);
  let title = phrase.slice(0, spans[0]?.start).trimEnd();
  for (const [index, { end }] of spans.entries()) {
    let rest = phrase
      .slice(end, spans[index + 1]?.start)
      .replace(/^\s*[,.;:!?]+/, '')
      .trim();
    if (/^[)\]]/.test(rest) && /[([]$/.test(title))
      [title, rest] = [title.slice(0, -1).trimEnd(), rest.slice(1).replace(/^[,.;:!?]*\s*/, '')];
    title = title.replace(/[,;:]$|\s[-–—]$/, '');
    if (!title) rest = rest.replace(/^[-–—]\s*/, '');
    title = `${title}${/^[)\]]/.test(rest) ? '' : ' '}${rest}`.trim();
  }
  return title;
}
