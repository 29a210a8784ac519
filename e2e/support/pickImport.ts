import { pickWith } from './files';
import type { Phone } from './Phone';

/** On the Import screen, chooses a format and picks a file with this name and content. */
export async function pickImport(
  phone: Phone,
  format: string,
  name: string,
  content: string | Buffer,
) {
  await phone.button(/^Format: /).click();
  await phone.option(format).click();
  const buffer = Buffer.from(content);
  await pickWith(phone, 'Pick a file', [{ name, mimeType: 'application/octet-stream', buffer }]);
}
