import { create } from 'zustand';
import type { ImportContents } from '@/domain/import/contents';
import type { ImportFormat } from '@/domain/import/formats';
import { readContents } from '@/domain/import/readContents';
import type { ImportSource } from '@/domain/import/readContents';
import type { Progress } from '@/domain/steps';
import type { DateOrder } from '@/domain/time/dateOrder';
import { loadSource } from '@/services/import/loadSource';
import { saveImport } from '@/services/import/saveImport';
import { paced } from '@/services/progress';
import { core, picker } from '@/services/wiring';
import { useSettings } from './settings';

export type ImportStage =
  | { name: 'choosing'; error?: string }
  | { name: 'reading' | 'saving'; fraction: number }
  | { name: 'preview'; source: ImportSource; contents: ImportContents; error?: string }
  | { name: 'summary'; fileName: string; contents: ImportContents };

export const useImportStage = create<ImportStage>(() => ({ name: 'choosing' }));

const show = (stage: ImportStage): void => useImportStage.setState(stage, true);

/** Stands for the reading under way. One that finds itself replaced stops. */
let currentReading: object | undefined;

/** Drops the file. An import that is being saved goes on, and its summary waits on the screen. */
export function resetImport(): void {
  if (useImportStage.getState().name === 'saving') return;
  currentReading = undefined;
  show({ name: 'choosing' });
}

/** Redraws only for a new percentage. */
function showProgress(name: 'reading' | 'saving', fraction: number): void {
  const stage = useImportStage.getState();
  const shown = Math.floor(fraction * 100) / 100;
  if (stage.name !== name || stage.fraction !== shown) show({ name, fraction: shown });
}

async function preview(
  load: (progress: Progress) => Promise<ImportSource>,
  dateOrder?: DateOrder,
): Promise<void> {
  const reading = (currentReading = {});
  const progress = paced(core, (fraction) => {
    if (currentReading !== reading) throw new Error('Cancelled');
    // A short file is read again, for another date order, with its preview still on show.
    if (fraction > 0) showProgress('reading', fraction);
  });

  try {
    const source = await load(progress);
    const { weekStart } = useSettings.getState();
    const contents = await readContents(source, core.clock.now(), progress, {
      dateOrder,
      weekStart,
    });
    if (currentReading === reading) show({ name: 'preview', source, contents });
  } catch (error) {
    if (currentReading !== reading) return;
    show({ name: 'choosing', error: core.failures.report("Couldn't read the file", error) });
  }
}

export async function pickImportFile(format: ImportFormat): Promise<void> {
  try {
    const [file] = await picker.pickFiles({ multiple: false });
    if (!file) return;
    show({ name: 'reading', fraction: 0 });
    await preview((progress) => loadSource(format, file, progress));
  } catch (error) {
    show({ name: 'choosing', error: core.failures.report("Couldn't open the file", error) });
  }
}

export const chooseDateOrder = (source: ImportSource, order: DateOrder): Promise<void> =>
  preview(async () => source, order);

export async function confirmImport(): Promise<void> {
  const stage = useImportStage.getState();
  // A second tap must not import the file twice.
  if (stage.name !== 'preview') return;
  show({ name: 'saving', fraction: 0 });
  try {
    await saveImport(core, stage.contents, (fraction) => showProgress('saving', fraction));
    show({ name: 'summary', fileName: stage.source.fileName, contents: stage.contents });
  } catch (error) {
    show({ ...stage, error: core.failures.report('Nothing was imported', error) });
  }
}
