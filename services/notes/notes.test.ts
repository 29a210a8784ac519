import { NOTE_MAX_BYTES } from '@/constants/limits';
import { findNote, listNotes } from '@/data/notes';
import { documentFromText, plainText } from '@/domain/notes/document';
import { newNoteDraft } from '@/domain/notes/draft';
import { noteHeading, notePreview } from '@/domain/notes/note';
import { EVERY_FORMAT, storeNote } from '@/testing/notes';
import { createTestCore } from '@/testing/testCore';
import { createAutosave } from './autosave';
import { binNote, restoreNote } from './binning';
import { openNote, saveNote, UNLOADABLE } from './editing';

let core;
beforeEach(() => {
  jest.useFakeTimers();
  core = createTestCore();
});
afterEach(() => jest.useRealTimers());

const excerpts = async () => (await listNotes(core.db, 10)).map((note) => note.excerpt);
const holding = (text) => jest.fn(async () => documentFromText(text));

describe('saving', () => {
  test('keeps every format and the creation time, and moves the update time', async () => {
    const draft = { ...newNoteDraft(), content: EVERY_FORMAT, typeface: 'lora', pinned: true };
    await saveNote(core, draft, true);
    core.clock.set('2027-01-05T08:00');
    await saveNote(core, { ...draft, title: "Zoë's" }, false);
    expect(await openNote(core, draft.id)).toEqual({ ...draft, title: "Zoë's" });
    expect(await findNote(core.db, draft.id)).toMatchObject({
      createdAt: '2027-01-04T10:00:00.000Z',
      updatedAt: '2027-01-05T08:00:00.000Z',
    });
  });

  test('drops a new note that was emptied, but not an older one', async () => {
    const draft = newNoteDraft('words');
    const emptied = { ...draft, title: ' ', content: documentFromText(' \n') };
    await saveNote(core, draft, true);
    await saveNote(core, emptied, false);
    expect((await listNotes(core.db, 10)).map(noteHeading)).toEqual(['Untitled note']);
    await saveNote(core, emptied, true);
    expect(await findNote(core.db, draft.id)).toBeUndefined();
  });

  test('refuses what is too long or would not load again, and keeps what was stored', async () => {
    const draft = newNoteDraft('safe');
    await saveNote(core, draft, true);
    const save = (content) => saveNote(core, { ...draft, content }, false);
    await expect(save(documentFromText('é'.repeat(NOTE_MAX_BYTES / 2 + 1)))).rejects.toThrow(
      '5 MB',
    );
    await expect(save({ type: 'doc', content: [{ type: 'image' }] })).rejects.toThrow('formatting');
    expect(await excerpts()).toEqual(['safe']);
  });
});

test.each(['{"type":"doc","content":[{"type":"horizontalRule"}]}', '{"type":"do', 'null'])(
  'a note holding %s is not opened, and goes through the Bin unchanged',
  async (contentJson) => {
    const { id } = await storeNote(core, 'text');
    await core.db.run('UPDATE notes SET contentJson = ?', [contentJson]);
    await expect(openNote(core, id)).rejects.toThrow(UNLOADABLE);
    expect([await binNote(core, id), await binNote(core, id)]).toEqual([true, false]);
    expect(await excerpts()).toEqual([]);
    await restoreNote(core, id);
    expect(await findNote(core.db, id)).toMatchObject({
      contentJson,
      deletedAt: null,
      updatedAt: '2027-01-04T10:00:00.002Z',
    });
  },
);

test('the list has pinned notes first, and an untitled note goes by its first line', async () => {
  await storeNote(core, '\nWifi\nhunter 2', { pinned: true });
  core.clock.set('2027-01-05T08:00');
  await storeNote(core, 'eggs\nmilk', { title: 'Shop' });
  core.clock.set('2027-01-06T08:00');
  await storeNote(core, 'Latest');
  expect((await listNotes(core.db, 10)).map((n) => [noteHeading(n), notePreview(n)])).toEqual([
    ['Wifi', 'hunter 2'],
    ['Latest', ''],
    ['Shop', 'eggs milk'],
  ]);
});

describe('autosave', () => {
  let autosave;
  beforeEach(() => void (autosave = createAutosave(core, newNoteDraft(), true)));

  test('reads the editor once, a second after typing stops', async () => {
    const read = holding('ab');
    for (let key = 0; key < 3; key++) {
      autosave.typed(read);
      await jest.advanceTimersByTimeAsync(999);
    }
    expect(await excerpts()).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    expect(await excerpts()).toEqual(['ab']);
    expect(read).toHaveBeenCalledTimes(1);
    expect(autosave.state().isUnsaved).toBe(false);
  });

  test('a key pressed during a save is stored before the save reports success', async () => {
    autosave.typed(async () => {
      autosave.typed(holding('ab'));
      return documentFromText('a');
    });
    expect(await autosave.save()).toBe(true);
    expect(await excerpts()).toEqual(['ab']);
  });

  test('a key pressed during a timed save gets a save of its own', async () => {
    autosave.typed(async () => {
      autosave.typed(holding('ab'));
      return documentFromText('a');
    });
    await jest.advanceTimersByTimeAsync(1000);
    expect(await excerpts()).toEqual(['a']);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await excerpts()).toEqual(['ab']);
  });

  test('keeps the text through a failed save', async () => {
    await core.db.run('PRAGMA query_only = 1');
    autosave.typed(holding('rent is due'));
    expect(await autosave.save()).toBe(false);
    expect(autosave.state()).toMatchObject({
      isUnsaved: true,
      failure: expect.stringMatching(/^Couldn't save the note/),
    });
    expect(plainText(autosave.state().draft.content)).toBe('rent is due');

    await core.db.run('PRAGMA query_only = 0');
    expect(await autosave.save()).toBe(true);
    expect(autosave.state().failure).toBeNull();
    expect(await excerpts()).toEqual(['rent is due']);
  });
});
