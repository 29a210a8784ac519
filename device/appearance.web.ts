import type { ThemeChoice } from '@/domain/settings';

export function applyAppearance(choice: ThemeChoice, background: string): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
  document.body.style.backgroundColor = background;
}
