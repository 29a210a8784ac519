import type { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';

const GRANT_READ_URI_PERMISSION = 1;

/** Android: in whichever app the user keeps for the type. Rejects if there is none. */
export async function openFile(file: File, mime: string): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: mime,
    flags: GRANT_READ_URI_PERMISSION,
  });
}
