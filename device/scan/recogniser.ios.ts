import type { TextRecogniser } from '@/domain/ports/textRecogniser';
import { discardPhotos } from './photos';

/** The system's recogniser, because ML Kit's usage reports cannot be turned off on iOS. */
export const recogniser: TextRecogniser = {
  async recognise(photoUri) {
    // Imported here because it throws on import in a build without its native half.
    const { extractTextFromImage } = await import('expo-text-extractor');
    return (await extractTextFromImage(photoUri)).join('\n');
  },
  discardPhotos,
};
