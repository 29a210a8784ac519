import { deleteTask } from '@/services/tasks/binning';
import { completeTask } from '@/services/tasks/completion';
import { storeNote } from '@/testing/notes';
import { add } from '@/testing/sampleTasks';
import { createTestCore } from '@/testing/testCore';
import { FIRST_PAGE, search } from './search';

let core;
beforeEach(() => (core = createTestCore()));

const find = (text, limits = FIRST_PAGE) => search(core, { text, limits });
async function titles(text) {
  const { tasks, notes } = await find(text);
  return [tasks, notes].map(({ hits }) => hits.map(({ item }) => item.title));
}

test('needs every word, in the title or the text, also inside longer words', async () => {
  await add(core, { title: 'Send invoices', body: 'To the plumber' });
  await add(core, { title: 'Send flowers' });
  await storeNote(core, 'Invoice 12\nis unpaid', { title: 'Plumber' });
  expect(await titles(' plumb  VOICE ')).toEqual([['Send invoices'], ['Plumber']]);
  expect(await titles('paragraph')).toEqual([[], []]);
  expect(await titles(' \u0301')).toEqual([[], []]);
});

test.each([
  ['Café', 'CAFE'],
  ['cafe', 'cafe\u0301'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['Søren', 'soren'],
  ['İstanbul ılık', 'istanbul ILIK'],
  ['Λογαριασμός', 'ΛΟΓΑΡΙΑΣ'],
  ['Ёлка', 'елк'],
  ['Tiếng Việt đẹp', 'tieng viet dep'],
  ['שָׁלוֹם', 'שלום'],
  ['مُحَمَّد', 'محمد'],
  ['請求書ＡＢＣ', '求書abc'],
  ['회의 자료', '회의'],
  ["Mum's", 'mum’s'],
])('%s is found by %s', async (title, query) => {
  await add(core, { title });
  await storeNote(core, title, { title: 'Note' });
  expect(await titles(query)).toEqual([[title], ['Note']]);
});

test('a Hindi vowel sign is part of the word', async () => {
  await add(core, { title: 'कम' });
  expect(await titles('काम')).toEqual([[], []]);
});

test.each(['%', '_', "'", '"', '\\', '*', '?', '[x]'])('%s is text', async (sign) => {
  await add(core, { title: `a${sign}b` });
  await add(core, { title: 'axb' });
  expect(await titles(sign)).toEqual([[`a${sign}b`], []]);
});

test('leaves out the Bin, and puts open tasks and pinned notes first', async () => {
  await add(core, { title: 'rent open' });
  await completeTask(core, (await add(core, { title: 'rent done' })).id);
  await deleteTask(core, (await add(core, { title: 'rent binned' })).id);
  await storeNote(core, 'rent', { title: 'pinned', pinned: true });
  await storeNote(core, 'rent', { title: 'newer', updatedAt: '2027-02-01T00:00:00.000Z' });
  await storeNote(core, 'rent', { title: 'binned', deletedAt: '2027-01-01T00:00:00.000Z' });
  expect(await titles('rent')).toEqual([
    ['rent open', 'rent done'],
    ['pinned', 'newer'],
  ]);
});

test('each group says whether it has more', async () => {
  for (const title of ['a', 'ab']) {
    await add(core, { title });
    await storeNote(core, title);
  }
  expect(await find('a', { tasks: 1, notes: 2 })).toMatchObject({
    tasks: { hits: [{}], hasMore: true },
    notes: { hits: [{}, {}], hasMore: false },
  });
});

test('the excerpt shows a match deep in a note, and not the line that is its heading', async () => {
  await storeNote(core, `Boiler\n${'Größe ﬁx '.repeat(500)}\nthe Café code`);
  expect((await find('cafe')).notes.hits[0].excerpt).toBe('…Größe ﬁx Größe ﬁx the Café code');
  expect((await find('boiler')).notes.hits[0].excerpt).toMatch(/^Größe/);
});
