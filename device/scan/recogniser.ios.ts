import type { TextRecogniser } from '@/domain/ports/textRecogniser';
import { discardPhotos } from './photos';

/** The system's recogniser, because ML Kit's usage reports cannot be turned off on iOS. */
export const recogniser: TextRecogniser = {
  async recognise(photoUri) {
    // Imported here because they throw on import in a build without their native halves.
    const { ImageManipulator } = await import('expo-image-manipulator');
    const { extractTextFromImage } = await import('expo-text-extractor');
    // The camera stores a page sideways with a tag, which the extractor ignores. Rendering turns it.
    const upright = await ImageManipulator.manipulate(photoUri).renderAsync();
    const { uri } = await upright.saveAsync();
    return (await extractTextFromImage(uri)).join('\n');
  },
  discardPhotos,
};
