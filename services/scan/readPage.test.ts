import * as fc from 'fast-check';
import { plainText, withTextAppended } from '@/domain/notes/document';
import { isLoadableDocument } from '@/domain/notes/documentCheck';
import { newNoteDraft } from '@/domain/notes/draft';
import { EVERY_FORMAT } from '@/testing/notes';
import { readPage } from './readPage';

const seeing = (recognise) => ({ recognise, discardPhotos: jest.fn() });

test('tidies the lines and discards the photo', async () => {
  const recogniser = seeing(async () => '\n Dear Ana, \r\n\n \n\nPay 12 €\f');
  expect(await readPage(recogniser, 'photo')).toBe('Dear Ana,\n\nPay 12 €');
  expect(recogniser.discardPhotos).toHaveBeenCalled();
});

test.each(['', ' \n', '. , —\n|'])('finds no text in %j', async (text) => {
  const recogniser = seeing(async () => text);
  await expect(readPage(recogniser, 'photo')).rejects.toThrow('No text found — try more light.');
  expect(recogniser.discardPhotos).toHaveBeenCalled();
});

test('discards the photo when the recogniser fails', async () => {
  const recogniser = seeing(() => Promise.reject(new Error('not linked')));
  await expect(readPage(recogniser, 'photo')).rejects.toThrow('not linked');
  expect(recogniser.discardPhotos).toHaveBeenCalled();
});

test('any scanned text makes a document that loads, alone or after a note', () => {
  const lines = fc.array(fc.string({ unit: 'grapheme' }), { minLength: 1 });
  fc.assert(
    fc.property(lines, (scanned) => {
      const text = scanned.join('\n');
      const appended = withTextAppended(EVERY_FORMAT, text);
      expect([newNoteDraft(text).content, appended].map(isLoadableDocument)).toEqual([true, true]);
      expect(plainText(appended)).toBe(`${plainText(EVERY_FORMAT)}\n${text}`);
    }),
    { seed: 6 },
  );
});

test('scanned text takes the place of an empty note', () => {
  expect(plainText(withTextAppended(newNoteDraft().content, 'First'))).toBe('First');
});
