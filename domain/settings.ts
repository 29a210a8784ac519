import type { RingStyle, TaskSort } from '@/domain/tasks/task';
import type { Weekday } from '@/domain/time/localDate';
import type { Instant } from '@/domain/time/moment';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** The PIN and its lockout are not here: they live in the phone's secure store. */
export interface Settings {
  theme: ThemeChoice;
  defaultAlert: RingStyle;
  weekStart: Weekday;
  holidaysEnabled: boolean;
  /** Null stands for the phone's region. */
  country: string | null;
  holidaysFetchedAt: Instant | null;
  taskSort: TaskSort;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  defaultAlert: 'both',
  weekStart: 1,
  holidaysEnabled: false,
  country: null,
  holidaysFetchedAt: null,
  taskSort: 'due',
};
