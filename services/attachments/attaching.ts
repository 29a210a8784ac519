import { ATTACHMENT_MAX_BYTES, ATTACHMENTS_PER_TASK } from '@/constants/limits';
import { sizeInWords } from '@/domain/attachments/files';
import { Refusal } from '@/domain/errors';
import type { PickedFile } from '@/domain/ports/filePicker';
import type { AttachedFile } from '@/domain/tasks/task';
import type { Core } from '@/services/core';
import { createStaging } from './staging';

export const NO_ROOM = `A task can have up to ${ATTACHMENTS_PER_TASK} files.`;

function requireWithinLimit(name: string, sizeBytes: number): void {
  if (sizeBytes <= ATTACHMENT_MAX_BYTES) return;
  throw new Refusal(`${name} is over the limit of ${sizeInWords(ATTACHMENT_MAX_BYTES)} a file.`);
}

/**
 * Copies a picked file into the app's folder, for a draft that has `count` files already. Saving
 * the draft records it; otherwise it is the caller's to release. A failure leaves nothing.
 */
export async function stageFile(
  core: Core,
  picked: PickedFile,
  count: number,
): Promise<AttachedFile> {
  const staging = createStaging(core);
  try {
    if (count >= ATTACHMENTS_PER_TASK) throw new Refusal(NO_ROOM);
    requireWithinLimit(picked.name, picked.sizeBytes ?? 0);
    const { name, writer } = await staging.begin();
    let sizeBytes = 0;
    await picked.read((piece) => {
      sizeBytes += piece.length;
      requireWithinLimit(picked.name, sizeBytes);
      return writer.write(piece);
    });
    await staging.end();
    return { fileName: picked.name, mime: picked.mime, sizeBytes, localPath: name };
  } catch (error) {
    await staging.release();
    throw error;
  } finally {
    await picked.discard();
  }
}

/** Stages what `pick` gives, handing each file to `add`. Gives the reasons for any left out. */
export async function stageFiles(
  core: Core,
  pick: () => Promise<PickedFile[]>,
  count: number,
  add: (file: AttachedFile) => void,
): Promise<string[]> {
  const problems = new Set<string>();
  const picks = await pick().catch((error) => {
    problems.add(core.failures.report("Couldn't get the file", error));
    return [];
  });
  let total = count;
  for (const picked of picks) {
    try {
      add(await stageFile(core, picked, total));
      total += 1;
    } catch (error) {
      const problem = core.failures.report("Couldn't attach the file", error);
      problems.add(error instanceof Refusal ? problem : `${picked.name}: ${problem}`);
    }
  }
  return [...problems];
}
