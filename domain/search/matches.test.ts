import * as fc from 'fast-check';
import { foldText } from '@/domain/searchText';
import { excerptFor, markMatches, searchWords } from './matches';

const marked = (text, query) =>
  markMatches(text, searchWords(query))
    .map((span) => (span.isMatch ? `[${span.text}]` : span.text))
    .join('');

test.each([
  ['Invoice for invoices', 'invoice', '[Invoice] for [invoice]s'],
  ['Cafe\u0301 Café', 'cafe', '[Cafe\u0301] [Café]'],
  ['Große Straße 5', 'ss 5', 'Gro[ß]e Stra[ß]e [5]'],
  ['banana', 'ana ba', '[banana]'],
  ['🙂 회의 (a.b)', '회 (a.', '🙂 [회]의 [(a.]b)'],
])('%s searched for %s', (text, query, expected) => expect(marked(text, query)).toBe(expected));

test('the excerpt prefers a word that the heading does not show', () => {
  const body = `rent ${'and so on '.repeat(30)}landlord`;
  expect(excerptFor('Rent', body, ['rent', 'landlord'])).toBe('…on and so on and so on landlord');
});

test('whatever comes before a match, the excerpt holds it and splits no character', () => {
  const filler = fc.string({ unit: fc.constantFrom(...'aß ﬃ한🙂𝐀é\u0301\n'), size: 'medium' });
  fc.assert(
    fc.property(filler, filler, (before, after) => {
      const excerpt = excerptFor('', `${before}Zoë${after}`, ['zoe']);
      expect(foldText(excerpt)).toContain('zoe');
      expect(excerpt).not.toMatch(/\p{Surrogate}/u);
    }),
    { seed: 7, numRuns: 500 },
  );
});
