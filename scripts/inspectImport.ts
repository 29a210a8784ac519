import { createReadStream, statSync } from 'node:fs';
import { basename } from 'node:path';
import { usualFormat } from '@/domain/import/formats';
import { readContents } from '@/domain/import/readContents';
import { momentAt } from '@/domain/time/moment';
import { loadSource } from '@/services/import/loadSource';

/** What the Import screen would make of a file, now and in this computer's zone. */
export async function inspectImport(path: string): Promise<unknown> {
  const source = await loadSource(usualFormat(path), {
    name: basename(path),
    mime: 'application/octet-stream',
    sizeBytes: statSync(path).size,
    async read(take) {
      for await (const piece of createReadStream(path)) await take(piece);
    },
    discard: async () => undefined,
  });
  const now = momentAt(Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone);
  const contents = await readContents(source, now);
  const notes = contents.notes.map(({ contentJson: _, ...note }) => note);
  return { ...contents, notes };
}
