import { keepUnchanged } from './keepUnchanged';

const page = (...titles) => ({ tasks: titles.map((title) => ({ id: title[0], title })) });

test('an equal answer is the one already shown', () => {
  const shown = page('apples', 'bread');
  expect(keepUnchanged(shown, page('apples', 'bread'))).toBe(shown);
});

test('a row that only changed place is kept, and one that was edited is not', () => {
  const shown = page('apples', 'bread', 'cheese');
  const kept = keepUnchanged(shown, page('cheese', 'beans'));
  expect(kept).toEqual(page('cheese', 'beans'));
  expect(kept.tasks[0]).toBe(shown.tasks[2]);
});

test.each([
  [{ marks: new Map([['a', 1]]) }, { marks: new Map([['a', 2]]) }],
  [{ repeat: { freq: 'daily' } }, { repeat: null }],
  [{ repeat: null }, { repeat: { freq: 'daily' } }],
  [{ a: 1, b: 2 }, { a: 1 }],
  [undefined, []],
])('%p gives way to %p', (shown, fresh) => {
  expect(keepUnchanged(shown, fresh)).toStrictEqual(fresh);
});
