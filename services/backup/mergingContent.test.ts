import { listNotes } from '@/data/notes';
import { mergeInWords } from '@/domain/backup/backupWords';
import { documentFromText } from '@/domain/notes/document';
import { restoreFromBin } from '@/services/bin';
import { binNote } from '@/services/notes/binning';
import { completeTask, reopenTask } from '@/services/tasks/completion';
import {
  attaching,
  binOf,
  edit,
  editNote,
  fileNamesOf,
  inWords,
  tasksIn,
} from '@/testing/backup/phones';
import { twoPhones } from '@/testing/backup/twoPhones';
import { backupOf, everythingIn, restore } from '@/testing/backups';
import { storeNote } from '@/testing/notes';
import { addTaskWithFiles } from '@/testing/records';
import { repeating } from '@/testing/sampleTasks';

const RENT = { title: 'Rent', ...repeating('monthly', '2027-02-01') };

const editing = (change) => (core, id) => edit(core, id, change);
const noting = (fields) => (core, id) => editNote(core, id, fields);
const adding = (names) => (core, id) => edit(core, id, attaching(core, names));

const filesOfEach = async (core) =>
  Promise.all(
    (await tasksIn(core, 'all')).map(async ({ id }) => (await fileNamesOf(core, id)).sort()),
  );

async function restoreAll(core) {
  for (const item of await binOf(core)) await restoreFromBin(core, item);
}

describe.each(['A', 'B'])('merged into %s', (into) => {
  test('the files of both sides are kept, each once', async () => {
    const { A, B, merged } = await twoPhones(RENT, { lease: 'lease' });
    await A.on('02-01', completeTask, adding(['receipt']));
    await B.on('02-01', completeTask, adding(['statement']));
    await A.on('03-01', adding(['notice']));
    await B.on('03-01', editing({ attachments: [] }), adding(['map']));
    const core = await merged(into);
    expect(await filesOfEach(core)).toEqual([
      ['lease', 'map', 'notice'],
      ['lease', 'receipt', 'statement'],
    ]);
    expect(core.files.contents.size).toBe(5);
  });

  test('a later untick keeps the text and files that the other phone gave the done one', async () => {
    const { A, B, merged } = await twoPhones(RENT);
    await A.on('02-01', completeTask, adding(['receipt']), editing({ title: 'Rent, in cash' }));
    await B.on('02-01', completeTask, reopenTask);
    const core = await merged(into);
    expect(inWords(await tasksIn(core, 'all'))).toEqual(['02-01 Rent, in cash open']);
    expect(await filesOfEach(core)).toEqual([['receipt']]);
  });

  test('a later tick does not put old text back on a done one', async () => {
    const { A, B, merged } = await twoPhones(RENT);
    await A.on('02-01', completeTask, editing({ title: 'Rent, in cash' }));
    await B.on('02-01', completeTask);
    expect(inWords(await tasksIn(await merged(into), 'all'))).toEqual([
      '03-01 Rent open',
      '02-01 Rent, in cash done',
    ]);
  });

  test('a later pin does not put old text back, and holds', async () => {
    const { A, B, noteId, merged } = await twoPhones(RENT);
    await A.act(noteId, noting({ content: documentFromText('Paint it green') }));
    await B.act(noteId, noting({ pinned: true }));
    const { db } = await merged(into);
    expect(await listNotes(db, 10)).toMatchObject([{ excerpt: 'Paint it green', pinned: true }]);
  });

  test('a note deleted later on the other phone goes to the Bin with its newer text', async () => {
    const { A, B, noteId, merged } = await twoPhones(RENT);
    await A.act(noteId, noting({ title: 'Plans' }));
    await B.act(noteId, binNote);
    const bin = await binOf(await merged(into));
    expect(bin.find(({ id }) => id === noteId).title).toBe('Plans');
  });
});

test("files past a task's ten go to the Bin on a copy", async () => {
  const { A, B, merged } = await twoPhones(RENT);
  await A.on('02-01', adding([...'abcdefg']));
  await B.on('02-01', adding([...'hijklm']));
  const core = await merged('A');
  expect(await filesOfEach(core)).toEqual([[...'abcdefghij']]);
  await restoreAll(core);
  expect(inWords(await tasksIn(core, 'all'))).toEqual(['02-01 Rent open', 'Rent open']);
  expect((await filesOfEach(core))[1]).toEqual([...'klm']);
});

test('a file that the phone has lost comes back', async () => {
  const { A, merged } = await twoPhones(RENT, { lease: 'lease' });
  A.core.files.contents.clear();
  expect((await everythingIn(await merged('A'))).attachments).toMatchObject([
    { content: btoa('lease') },
  ]);
});

test("text on the phone that the backup's replaces goes to the Bin as a copy", async () => {
  const { A, B, noteId, merged } = await twoPhones(RENT);
  for (const [phone, sum] of [
    [A, '£800'],
    [B, '£850'],
  ]) {
    await phone.on('02-01', completeTask, editing({ body: `Paid ${sum}` }));
    await phone.on('03-01', editing({ body: sum }));
    await phone.act(noteId, noting({ content: documentFromText(`Save ${sum}`) }));
  }
  const core = await merged('A');
  const texts = async () =>
    [...(await tasksIn(core, 'all')), ...(await listNotes(core.db, 10))]
      .map((each) => each.body ?? each.excerpt)
      .sort();
  expect(await texts()).toEqual(['Paid £850', 'Save £850', '£850']);
  await restoreAll(core);
  expect(await texts()).toEqual([
    'Paid £800',
    'Paid £850',
    'Save £800',
    'Save £850',
    '£800',
    '£850',
  ]);
});

describe('what Merge says', () => {
  const wordsFor = async (phone, other) =>
    mergeInWords(await restore(phone.core, await backupOf(other.core), 'merge'));

  test('it counts what it added, changed and put in the Bin, and then finds nothing new', async () => {
    const { A, B, noteId } = await twoPhones(RENT, { lease: 'lease' });
    await B.on('02-01', completeTask);
    await B.act(noteId, noting({ title: 'Plans' }));
    await addTaskWithFiles(B.core, { title: 'Boiler' }, { manual: 'manual' });
    await addTaskWithFiles(B.core, { title: 'Gate' });
    await storeNote(B.core, 'Recipe');
    expect(await wordsFor(A, B)).toBe(
      'Merged. Added 2 tasks, 1 note and 1 file. Changed 1 task and 1 note. ' +
        'What had to make way is in the Bin, as 1 note.',
    );
    expect(await wordsFor(A, B)).toBe('Merged. Nothing in the backup was new.');
  });

  test('the same edit on both phones is not news', async () => {
    const { A, B, noteId } = await twoPhones(RENT);
    for (const phone of [A, B]) {
      await phone.on('02-01', editing({ body: '£850' }));
      await phone.act(noteId, noting({ title: 'Plans' }));
    }
    expect(await wordsFor(A, B)).toBe('Merged. Nothing in the backup was new.');
  });
});
