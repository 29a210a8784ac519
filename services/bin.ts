import { deleteBinned } from '@/data/bin';
import type { BinItem } from '@/domain/bin';
import { releaseFiles } from './attachments/releaseFiles';
import { store } from './core';
import type { Core } from './core';
import { restoreNote } from './notes/binning';
import { restoreTask } from './tasks/binning';

export const restoreFromBin = (core: Core, { kind, id }: BinItem): Promise<void> =>
  kind === 'task' ? restoreTask(core, id) : restoreNote(core, id);

/** Records go first: a kill before the files go leaves strays, which the next start sweeps up. */
async function purge(core: Core, id?: string): Promise<void> {
  await releaseFiles(
    core,
    await store(core, ['tasks', 'notes'], (tx, now) => deleteBinned(tx, now.date, id)),
  );
}

export const deleteForever = (core: Core, id: string): Promise<void> => purge(core, id);

export const emptyBin = (core: Core): Promise<void> => purge(core);
