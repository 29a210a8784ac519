import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** An address from which a web view can load a bundled font. It cannot read the app's files. */
export async function fontAddress(font: number): Promise<string> {
  const [asset] = await Asset.loadAsync(font);
  return `data:font/ttf;base64,${await new File(asset!.localUri!).base64()}`;
}
