import { unrecordedFiles } from '@/data/attachments';
import type { Core } from '@/services/core';

/** Removes those of the files that no record uses. What fails here is swept up at the next start. */
export async function releaseFiles({ db, files }: Core, names: string[]): Promise<void> {
  if (names.length === 0) return;
  const unused = await unrecordedFiles(db, names).catch(() => []);
  await Promise.allSettled(unused.map((name) => files.remove(name)));
}
