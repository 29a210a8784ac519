import { getSchema } from '@tiptap/core';
import * as fc from 'fast-check';
import { isLoadableDocument } from '@/domain/notes/documentCheck';
import { EVERY_FORMAT } from '@/testing/notes';
import { EXTENSIONS } from './extensions';

jest.mock('react-native-webview', () => ({}));

const schema = getSchema([
  ...new Set(
    EXTENSIONS.flatMap((bridge) => [bridge.tiptapExtension, ...(bridge.tiptapExtensionDeps ?? [])]),
  ),
]);

function schemaAccepts(document) {
  try {
    const node = schema.nodeFromJSON(document);
    node.check();
    return node.type.name === 'doc';
  } catch {
    return false;
  }
}

const nodesOf = (node) => [node, ...(node.content ?? []).flatMap(nodesOf)];

test('the sample has every node and mark of the schema, and passes the check', () => {
  const nodes = nodesOf(EVERY_FORMAT);
  const names = (items) => new Set(items.map(({ type }) => type));
  expect(names(nodes)).toEqual(new Set(Object.keys(schema.nodes)));
  expect(names(nodes.flatMap(({ marks = [] }) => marks))).toEqual(
    new Set(Object.keys(schema.marks)),
  );
  expect([isLoadableDocument(EVERY_FORMAT), schemaAccepts(EVERY_FORMAT)]).toEqual([true, true]);
});

test("the check agrees with the editor's schema on altered documents", () => {
  const nodes = nodesOf(EVERY_FORMAT);
  const replacement = fc.constantFrom(
    ...nodes,
    ...[...Object.keys(schema.nodes), 'codeBlock', 'constructor'].map((type) => ({ type })),
    { type: 'text', text: '' },
    { type: 'paragraph', marks: [{ type: 'bold' }] },
    ...[['link'], ['bold', 'bold'], ['italic', 'bold']].map((types) => ({
      type: 'text',
      text: 'marked',
      marks: types.map((type) => ({ type })),
    })),
  );
  const verdicts = new Set();
  fc.assert(
    fc.property(fc.nat(nodes.length - 1), replacement, (index, node) => {
      const swap = (_, value) =>
        value === nodes[index] ? JSON.parse(JSON.stringify(node)) : value;
      const document = JSON.parse(JSON.stringify(EVERY_FORMAT, swap));
      verdicts.add(schemaAccepts(document));
      expect(isLoadableDocument(document)).toBe(schemaAccepts(document));
    }),
    { seed: 6, numRuns: 2000 },
  );
  expect(verdicts.size).toBe(2);
});

test.each(
  [
    null,
    'doc',
    [],
    { type: 'doc', content: {} },
    { type: 'doc', content: [null] },
    { type: 'doc', content: [{ type: 'paragraph', content: [{ type: 'text', text: 5 }] }] },
    { type: 'doc', content: [{ type: 'heading', attrs: { level: 4 } }] },
  ].map((value) => [value]),
)('%j does not pass the check', (value) => expect(isLoadableDocument(value)).toBe(false));

test('a list nested past any use is refused without overflowing the stack', () => {
  let content = [{ type: 'paragraph' }];
  for (let depth = 0; depth < 50_000; depth++) {
    const item = { type: 'listItem', content: [{ type: 'paragraph' }, ...content] };
    content = [{ type: 'bulletList', content: [item] }];
  }
  expect(isLoadableDocument({ type: 'doc', content })).toBe(false);
});
