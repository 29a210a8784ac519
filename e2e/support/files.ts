import { readFileSync } from 'node:fs';
import type { Phone } from './Phone';

export interface Upload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Contents, or paths. */
type Picks = Upload[] | string[];

/** Presses a button that opens the picker, and picks `files` in it. */
export async function pickWith(phone: Phone, button: string, files: Picks) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button(button).click();
  await (await chooser).setFiles(files);
}

export async function attach(phone: Phone, files: Picks, source = 'Choose files') {
  await phone.button('Attach a photo or file').click();
  await pickWith(phone, source, files);
}

/** Presses a button that hands over a file, and gives that file. */
export async function downloadWith(phone: Phone, button: string): Promise<Upload> {
  const started = phone.page.waitForEvent('download');
  await phone.button(button).click();
  const download = await started;
  const buffer = readFileSync(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}

/** The size of each file in the app's attachments folder, smallest first. */
export const storedSizes = (phone: Phone) =>
  phone.page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('attachments', { create: true });
    const sizes = [];
    for await (const handle of folder.values()) {
      // The app may remove a file while this looks.
      sizes.push((await handle.getFile().catch(() => null))?.size);
    }
    return sizes.sort((a, b) => a - b);
  });
