import { blocksOf, moveSeriesPast, seriesBeside } from './seriesBlocks';

/** A letter is a series, and a capital one of its done rows. */
const rows = (letters) =>
  [...letters].map((id) => {
    const seriesId = id.toLowerCase();
    return { id, seriesId, status: id === seriesId ? 'open' : 'done' };
  });
const letters = (tasks) => tasks.map(({ id }) => id).join('');

test("a series' open rows are lifted as one", () => {
  expect(blocksOf(rows('aaAAbC')).map(letters)).toEqual(['aa', 'A', 'A', 'b', 'C']);
});

test('a step goes over a whole series, and not off an end', () => {
  const beside = (id, steps) => seriesBeside(rows('aaAbbc'), id, steps);
  expect([beside('a', 1), beside('c', -1)]).toEqual(['b', 'b']);
  expect([beside('a', -1), beside('c', 1)]).toEqual([undefined, undefined]);
});

test.each([
  ['a', 'b', 'bbaaAc', 'b', 'c'],
  ['a', 'c', 'bbcaaA', 'c', null],
  ['c', 'b', 'aaAcbb', 'a', 'b'],
  ['b', 'a', 'bbaaAc', null, 'a'],
])('%s past %s gives %s', (id, otherId, order, aboveId, belowId) => {
  const { tasks, neighbours } = moveSeriesPast(rows('aaAbbc'), id, otherId);
  expect([letters(tasks), neighbours]).toEqual([order, { aboveId, belowId }]);
});
