import * as fc from 'fast-check';
import { stepThrough } from '@/domain/steps';
import { eachRow } from './csvRows';

test('rows come out as they were written, wherever the parts end', async () => {
  const cell = fc
    .array(fc.constantFrom('a', 'é🙂', ' ', ',', '"', '\n'))
    .map((parts) => `<${parts.join('')}>`);
  const table = fc.array(fc.array(cell, { minLength: 1, maxLength: 3 }));
  const written = (text) => (/[",\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text);
  const comesOut = fc.asyncProperty(
    table,
    fc.constantFrom(',', ', '),
    fc.integer({ min: 1, max: 60 }),
    async (rows, separator, partLength) => {
      const text = rows.map((cells) => cells.map(written).join(separator)).join('\n');
      const found = [];
      const take = (row, hasStrayQuote) => found.push({ ...row, hasStrayQuote }) > 0;
      await stepThrough(eachRow(text, ',', take, partLength));
      expect(found).toEqual(
        rows.map((cells, index) => ({ number: index + 1, cells, hasStrayQuote: false })),
      );
    },
  );
  await fc.assert(comesOut, { seed: 4, numRuns: 1000 });
});
