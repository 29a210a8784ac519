import { Directory, Paths } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import { attachmentsFolder, ensured, logFolder } from '@/device/files/folders';

/** Marks the folders, which covers whatever is put in them later. */
export async function keepOutOfSystemBackup(): Promise<void> {
  const databaseFolder = new Directory(Paths.document, 'SQLite');
  for (const folder of [databaseFolder, attachmentsFolder(), logFolder()]) {
    // The library puts the scheme back and parses the result, so the escapes must stay.
    await BlobUtil.ios.excludeFromBackupKey(ensured(folder).uri.replace('file://', ''));
  }
}
