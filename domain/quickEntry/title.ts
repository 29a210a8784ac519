import type { Span } from './items';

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
