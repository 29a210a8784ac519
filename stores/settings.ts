import { Appearance } from 'react-native';
import { create } from 'zustand';
import { PALETTES } from '@/constants/theme';
import type { Palette } from '@/constants/theme';
import { readSettings } from '@/data/preferences';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Settings } from '@/domain/settings';
import { changeSettings } from '@/services/settings';
import { core } from '@/services/wiring';
import { attempt } from './toasts';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export async function loadSettings(): Promise<void> {
  useSettings.setState(await readSettings(core.db));
}

export const saveSettings = (changes: Partial<Settings>): Promise<boolean> =>
  attempt("Couldn't save the setting", () => changeSettings(core, changes));

// One listener for the whole app: react-native-web's `useColorScheme` subscribes anew on every
// render of every caller, and misses changes while it does.
const useSystemScheme = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState({ colorScheme }));

export function useTheme(): Palette {
  const choice = useSettings((settings) => settings.theme);
  const system = useSystemScheme(({ colorScheme }) => (colorScheme === 'dark' ? 'dark' : 'light'));
  return PALETTES[choice === 'system' ? system : choice];
}
