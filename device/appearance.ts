import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { ThemeChoice } from '@/domain/settings';

/** Brings what the system draws (keyboard, pickers, the window behind the app) into the theme. */
export function applyAppearance(choice: ThemeChoice, background: string): void {
  Appearance.setColorScheme(choice === 'system' ? 'auto' : choice);
  void setBackgroundColorAsync(background);
}
