import type { File } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';

/** In the system's preview, which takes a plain path. Rejects if it cannot show the type. */
export async function openFile(file: File): Promise<void> {
  await BlobUtil.ios.openDocument(decodeURIComponent(file.uri.replace('file://', '')));
}
