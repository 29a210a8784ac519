import { NativeModules, Platform } from 'react-native';

const mockCache = new Set();
const PHOTO = 'file:///cache/Camera/page.jpg';

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    constructor(...parts) {
      this.files = [...mockCache].filter((uri) => uri.startsWith(`${parts.join('/')}/`));
      this.exists = this.files.length > 0;
    }
    delete() {
      if (!this.exists) throw new Error('path does not exist');
      this.files.forEach((uri) => mockCache.delete(uri));
    }
  },
}));
jest.mock('expo-image-manipulator', () => {
  const uri = 'file:///cache/ImageManipulator/upright.jpg';
  const image = { saveAsync: async () => mockCache.add(uri) && { uri } };
  return { ImageManipulator: { manipulate: () => ({ renderAsync: async () => image }) } };
});
jest.mock('expo-text-extractor', () => {
  if (require('react-native').Platform.OS !== 'ios') throw new Error('Cannot find native module');
  return {
    extractTextFromImage: async (uri) =>
      uri.includes('upright') ? ['Dear Ana,', 'Rent is due', 'on Friday.'] : [],
  };
});

if (Platform.OS === 'android') {
  const blocks = [{ text: 'Dear Ana,' }, { text: 'Rent is due\non Friday.' }];
  NativeModules.TextRecognition = {
    recognize: async (uri, script) => ({
      blocks: uri === PHOTO && script === 'Latin' ? blocks : [],
    }),
  };
}

test("reads with the platform's own recogniser, then leaves no photo", async () => {
  const { recogniser } = require('./recogniser');
  const others = 'file:///cache/ImagePicker/attachment.jpg';
  [PHOTO, 'file:///cache/Camera/interrupted.jpg', others].forEach((uri) => mockCache.add(uri));

  expect(await recogniser.recognise(PHOTO)).toMatch(/^Dear Ana,\n+Rent is due\non Friday\.$/);
  recogniser.discardPhotos();
  expect([...mockCache]).toEqual([others]);
});
