import { Asset } from 'expo-asset';

/** The editor's frame shares the app's origin, so it can load the font's own file. */
export const fontAddress = async (font: number): Promise<string> => Asset.fromModule(font).uri;
