import { Directory, Paths } from 'expo-file-system';

/** Where expo-camera and expo-image-manipulator write, inside the cache. */
const FOLDERS = ['Camera', 'ImageManipulator'];

/** Whole folders, so that a photo from a scan that was cut short goes too. */
export function discardPhotos(): void {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
