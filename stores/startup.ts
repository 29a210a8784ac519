import { create } from 'zustand';
import { readDeviceState } from '@/data/preferences';
import { causeInWords } from '@/domain/failures/cause';
import { core } from '@/services/wiring';
import { loadLock } from './lock';
import { loadSettings } from './settings';

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; reason: string }
  | { status: 'ready'; lastTab: string | null };

export const useStartup = create<Startup>(() => ({ status: 'loading' }));

/** Reads what the first frame depends on, so that nothing is drawn unlocked or in the wrong theme. */
export async function startUp(): Promise<void> {
  try {
    await loadSettings();
    await loadLock();
    const { lastTab } = await readDeviceState(core.db);
    useStartup.setState({ status: 'ready', lastTab }, true);
  } catch (error) {
    core.failures.report("Couldn't open the data", error);
    useStartup.setState({ status: 'failed', reason: causeInWords(error) }, true);
  }
}
