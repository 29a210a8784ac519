import TextRecognition from '@react-native-ml-kit/text-recognition';
import type { TextRecogniser } from '@/domain/ports/textRecogniser';
import { discardPhotos } from './photos';

/** Android: ML Kit, with its model bundled in the app. */
export const recogniser: TextRecogniser = {
  async recognise(photoUri) {
    const { blocks } = await TextRecognition.recognize(photoUri);
    return blocks.map((block) => block.text).join('\n\n');
  },
  discardPhotos,
};
