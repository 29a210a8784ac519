import JSZip from 'jszip';
import { plainText } from '@/domain/notes/document';
import { isLoadableDocument } from '@/domain/notes/documentCheck';
import { keepNote, zipOf } from '@/testing/importFiles';
import { readKeepArchive } from './keepArchive';

async function read(files) {
  const { notes, problems } = await readKeepArchive(await zipOf(files), () => undefined);
  const documents = notes.map((note) => JSON.parse(note.contentJson));
  expect(documents.every(isLoadableDocument)).toBe(true);
  return { notes, problems, documents, texts: documents.map(plainText) };
}
const readOne = (fields) => read({ 'Takeout/Keep/a.json': keepNote(fields) });

test('notes are found by their JSON, and other files are passed over', async () => {
  const { notes, problems } = await read({
    'Takeout/Notizen/Packen.json': keepNote({ title: 'Two\nlines' }),
    'Takeout/Notizen/Packen.html': '<html>',
    '__MACOSX/Takeout/Notizen/._Packen.json': '\0\u0005',
    'Takeout/Fotos/photo.json': { title: 'photo.jpg' },
  });
  expect(notes).toMatchObject([{ title: 'Two lines' }]);
  expect(problems).toEqual([]);
});

test('pins and the trash are kept, and archived notes are ordinary', async () => {
  const { notes } = await read({
    'a.json': keepNote({ isPinned: true }),
    'b.json': keepNote({ isTrashed: true }),
    'c.json': keepNote({ isArchived: true }),
  });
  expect(notes.map(({ pinned, binned }) => [pinned, binned])).toEqual([
    [true, false],
    [false, true],
    [false, false],
  ]);
});

const [created, edited] = ['2024-03-01T08:00:00.000Z', '2025-06-02T09:30:00.000Z'];
test.each([
  [{}, created, edited],
  [{ createdTimestampUsec: 0 }, edited, edited],
  [{ userEditedTimestampUsec: undefined }, created, created],
  [{ createdTimestampUsec: null, userEditedTimestampUsec: 1e30 }, null, null],
])('dates with %j', async (fields, createdAt, updatedAt) => {
  expect((await readOne(fields)).notes).toMatchObject([{ createdAt, updatedAt }]);
});

test('a list keeps its ticks, and labels and links are the last line', async () => {
  const { documents, texts } = await readOne({
    textContent: undefined,
    listContent: [{ text: 'Socks', isChecked: true }, { text: '' }],
    labels: [{ name: 'trip' }, { name: 'home' }],
    annotations: [{ url: 'https://example.com', source: 'WEBLINK' }],
  });
  expect(documents[0].content[0].content.map((item) => item.attrs.checked)).toEqual([true, false]);
  expect(texts).toEqual(['Socks\n\nLabels: trip, home · Links: https://example.com']);
});

test('each image and recording is reported', async () => {
  const { notes, problems } = await readOne({
    textContent: '',
    attachments: [
      { filePath: 'map.png', mimetype: 'image/png' },
      { filePath: 'memo.3gp', mimetype: 'audio/3gp' },
    ],
  });
  expect(notes).toHaveLength(1);
  expect(problems).toEqual([
    '“Packing”: the image “map.png” was left out.',
    '“Packing”: the recording “memo.3gp” was left out.',
  ]);
});

test('bad notes are reported and do not stop the rest', async () => {
  const { notes, problems } = await read({
    'cut.json': '{"title": "Cut',
    'latin.json': Buffer.from('{"textContent":"é"}', 'latin1'),
    'odd.json': keepNote({ listContent: 'none' }),
    'list.json': [],
    'blank.json': keepNote({ title: '', textContent: ' ' }),
    'long.json': keepNote({ textContent: 'a'.repeat(6 * 2 ** 20) }),
    'good.json': keepNote(),
  });
  expect(notes).toHaveLength(1);
  expect(problems).toEqual([
    'cut.json: skipped, because it is not valid JSON.',
    'latin.json: skipped, because it is not UTF-8 text.',
    'odd.json: skipped, because its “listContent” is not as Keep writes it.',
    'list.json: skipped, because it is not a Keep note.',
    'blank.json: skipped, because it has no text.',
    'long.json: skipped, because it is over the limit of 5 MB for one note.',
  ]);
});

test('an archive with no notes, or cut short, is refused', async () => {
  await expect(read({ 'photo.png': 'x' })).rejects.toThrow('has no Keep notes');
  const cut = (await zipOf({ 'a.json': keepNote() })).subarray(0, 100);
  await expect(readKeepArchive(cut, () => undefined)).rejects.toThrow('cut short');
});

/** Notes "a" and "b", written by Python's zipfile with every size and offset in its 64-bit form. */
const ZIP_64 = `
UEsDBC0AAAAIAABQJF4dLv85//////////8GABQAYS5qc29uAQAQABMAAAAAAAAAFQAAAAAAAACrVipJrShxzs8rSc0rUbJS
SlSqBQBQSwMELQAAAAgAAFAkXkSQuTv//////////wYAFABiLmpzb24BABAAEwAAAAAAAAAVAAAAAAAAAKtWKkmtKHHOzytJ
zStRslJKUqoFAFBLAQItAy0AAAAIAABQJF4dLv85//////////8GABQAAAAAAAAAAACAAQAAAABhLmpzb24BABAAEwAAAAAA
AAAVAAAAAAAAAFBLAQItAy0AAAAIAABQJF5EkLk7//////////8GABwAAAAAAAAAAACAAf////9iLmpzb24BABgAEwAAAAAA
AAAVAAAAAAAAAE0AAAAAAAAAUEsGBiwAAAAAAAAALQAtAAAAAAAAAAAAAgAAAAAAAAACAAAAAAAAAJgAAAAAAAAAmgAAAAAA
AABQSwYHAAAAADIBAAAAAAAAAQAAAFBLBQYAAAAAAgACAJgAAACaAAAAAAA=`;

function twoNotes(options = {}) {
  const zip = new JSZip().file('a.json', '{"textContent":"a"}', { comment: 'First' });
  zip.file('photo.jpg', 'PK\u0005\u0006').file('b.json', '{"textContent":"b"}');
  return zip.generateAsync({ type: 'nodebuffer', ...options });
}
const FIRST_ENTRY = 'PK\u0001\u0002';

test.each([
  ['a comment', () => twoNotes({ comment: 'Exported' })],
  ['sizes after the data', () => twoNotes({ streamFiles: true, compression: 'DEFLATE' })],
  ['bytes before it', async () => Buffer.concat([Buffer.alloc(99), await twoNotes()])],
  ['64-bit fields', () => Buffer.from(ZIP_64, 'base64')],
])('an archive with %s is read', async (_, make) => {
  const { notes, problems } = await readKeepArchive(await make(), () => undefined);
  expect(notes).toMatchObject([{ text: 'a' }, { text: 'b' }]);
  expect(problems).toEqual([]);
});

test('a note whose place in the archive is damaged does not stop the rest', async () => {
  const bytes = (await twoNotes()).fill(0xff, 0, 30);
  expect(await readKeepArchive(bytes, () => undefined)).toMatchObject({
    notes: [{ text: 'b' }],
    problems: ['a.json: skipped, because it is damaged.'],
  });
});

test('an archive with a password is refused', async () => {
  const bytes = await twoNotes();
  bytes[bytes.indexOf(FIRST_ENTRY) + 8] |= 1;
  await expect(readKeepArchive(bytes, () => undefined)).rejects.toThrow('has a password');
});

test('a note is held to the limit even if the archive calls it small', async () => {
  const long = keepNote({ textContent: 'a'.repeat(6 * 2 ** 20) });
  const bytes = await zipOf({ 'long.json': long, 'good.json': keepNote() });
  bytes.writeUInt32LE(10, bytes.indexOf(FIRST_ENTRY) + 24);
  const { problems } = await readKeepArchive(bytes, async () => {});
  expect(problems).toEqual([expect.stringMatching(/^long.json: .* over the limit of 5 MB/)]);
});

test('too many notes are refused before any is read', async () => {
  const files = Object.fromEntries(Array.from({ length: 50_001 }, (_, at) => [`${at}.json`, '']));
  const progress = jest.fn();
  await expect(readKeepArchive(await zipOf(files, 'STORE'), progress)).rejects.toThrow(
    'limit of 50,000 notes',
  );
  expect(progress).not.toHaveBeenCalledWith(expect.any(Number));
});
