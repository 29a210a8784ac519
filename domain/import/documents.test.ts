import * as fc from 'fast-check';
import { plainText } from '@/domain/notes/document';
import { isLoadableDocument } from '@/domain/notes/documentCheck';
import { stepThrough } from '@/domain/steps';
import { documentFromMarkdown } from './markdownDocument';
import { documentFromPlainText } from './textDocument';

/** A document in brief: `taskList(x(Milk))`. */
function sketch(node) {
  if (node.text)
    return (node.marks ?? []).reduce((text, { type }) => `${type}(${text})`, node.text);
  if (node.type === 'hardBreak') return '⏎';
  const parts = (node.content ?? []).map(sketch);
  if (node.type === 'paragraph') return parts.join('');
  if (node.type === 'doc') return parts.join(' | ');
  if (node.type === 'heading') return `h${node.attrs.level}(${parts.join('')})`;
  const name =
    { taskItem: node.attrs?.checked ? 'x' : 'o', listItem: 'li' }[node.type] ?? node.type;
  return `${name}${node.attrs?.start ?? ''}(${parts.join(' ')})`;
}

test.each([
  ['# One\n## Two\n##### Five', 'h1(One) | h2(Two) | h3(Five)'],
  ['**Bold** *it* ***both***\nnext', 'bold(Bold) italic(it) italic(bold(both))⏎next'],
  ['- A\n  - B', 'bulletList(li(A bulletList(li(B))))'],
  ['- [ ] A\r\n  - [X] **B**\r\n- [x]', 'taskList(o(A taskList(x(bold(B)))) x())'],
  ['- A\n- [x] B\n- C', 'bulletList(li(A)) | taskList(x(B)) | bulletList(li(C))'],
  ['3. A\n4. [ ] B\n5. C', 'orderedList3(li(A)) | taskList(o(B)) | orderedList5(li(C))'],
  ['- \\[x] A\n- [x](y)', 'bulletList(li([x] A) li(x (y)))'],
  ['| a | b |\n|---|---|\n| 1 | 2 |', '| a | b |⏎|---|---|⏎| 1 | 2 |'],
  ['```js\nlet a = *b*;\n\n  c\n```\nand `d`', 'let a = *b*; |  |   c | and d'],
  [
    '[Menu](https://example.com/é) <https://example.org>',
    'Menu (https://example.com/é) https://example.org',
  ],
  ['![Map](map.png)\n\n[1]: https://example.com', 'Map (map.png) | [1]: https://example.com'],
  ['> Quoted\n\n***\n\n~~old~~', 'Quoted | --- | ~~old~~'],
  ['<script>a</script> &amp;', '<script>a</script> &'],
  ['---\ntags: home\n---\nText', '--- | tags: home | --- | Text'],
])('Markdown %j', async (source, expected) => {
  expect(sketch(await stepThrough(documentFromMarkdown(source)))).toBe(expected);
});

test('Markdown nested too deeply to parse keeps its text', async () => {
  expect(plainText(await stepThrough(documentFromMarkdown(`${'> '.repeat(150)}deep`)))).toContain(
    'deep',
  );
});

test.each([
  ['# Not a heading\r\n\r\n  *as typed*\n', '# Not a heading |  |   *as typed*'],
  ['- [ ] A\n\t* [x] B\n- [ ]\n- C', 'taskList(o(A taskList(x(B))) o()) | - C'],
  ['  - [ ] A\n- [x] B\nText\n- [ ] C', 'taskList(o(A) x(B)) | Text | taskList(o(C))'],
])('plain text %j', async (source, expected) => {
  expect(sketch(await stepThrough(documentFromPlainText(source)))).toBe(expected);
});

const markdownInTinyParts = (text) => documentFromMarkdown(text, 24);

test.each([documentFromMarkdown, markdownInTinyParts, documentFromPlainText])(
  '%p always makes a document that the editor loads, with every word in it',
  async (toDocument) => {
    const pieces =
      '\n|\n\n|\n  |\t|- |- [ ] |- [x]|1. |# |> |*|**|_|`|\n```\n|---|[|](a)|![|<b>|\\| WORD ';
    const source = fc.array(fc.constantFrom(...pieces.split('|')), { size: 'medium' });
    const count = (text) => text.split('WORD').length;
    await fc.assert(
      fc.asyncProperty(source, async (parts) => {
        const document = await stepThrough(toDocument(parts.join('')));
        expect(isLoadableDocument(document)).toBe(true);
        expect(count(plainText(document))).toBe(count(parts.join('')));
      }),
      { seed: 6, numRuns: 1500 },
    );
  },
);

test('Markdown read in parts is what it is when read whole, however its lists nest', async () => {
  const line = fc.tuple(
    fc.constantFrom('', '', '  ', '   ', '    ', '      ', '\t'),
    fc.constantFrom('- a', '* **b**', '- [x] c', '7. d', '1) e', '- - f', '# g', 'h\n', '', '***'),
  );
  const source = fc
    .array(line, { size: 'medium' })
    .map((lines) => lines.map((parts) => parts.join('')).join('\n'));
  const isSame = fc.asyncProperty(source, async (text) => {
    const whole = await stepThrough(documentFromMarkdown(text, Infinity));
    expect(await stepThrough(documentFromMarkdown(text, 150))).toEqual(whole);
  });
  await fc.assert(isSame, { seed: 7, numRuns: 500 });
});

test.each([
  ['```\n*a*\n- b\n\n# c\n*d*\n- e\n```\n*f*', '*a* | - b |  | # c | *d* | - e | italic(f)'],
  ['- a\n  ```\n  *b*\n  *c*\n  *d*\n  ```\n- *e*', 'bulletList(li(a *b* *c* *d*) li(italic(e)))'],
  ['one\ntwo\nthree\nfour\nfive', 'one⏎two⏎three | four⏎five'],
  ['one two three four five', 'one two three | four five'],
])('a block longer than a part goes on in the next: %j', async (source, expected) => {
  expect(sketch(await stepThrough(documentFromMarkdown(source, 16)))).toBe(expected);
});
