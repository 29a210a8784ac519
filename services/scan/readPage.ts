import { Refusal } from '@/domain/errors';
import type { TextRecogniser } from '@/domain/ports/textRecogniser';

const tidy = (text: string): string =>
  text
    .split(/\r\n|[\r\n\f]/)
    .map((line) => line.trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/** The text on a photographed page. The photo is not kept, whatever the outcome. */
export async function readPage(recogniser: TextRecogniser, photoUri: string): Promise<string> {
  try {
    const text = tidy(await recogniser.recognise(photoUri));
    // Specks and shadows are read as punctuation.
    if (!/[\p{L}\p{N}]/u.test(text)) throw new Refusal('No text found — try more light.');
    return text;
  } finally {
    recogniser.discardPhotos();
  }
}
