import type { RingStyle, TaskSort } from '@/domain/tasks/task';
import type { DateOrder } from '@/domain/time/dateOrder';
import type { Weekday } from '@/domain/time/localDate';
import type { Instant } from '@/domain/time/moment';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** The PIN and its lockout are not here: they live in the phone's secure store. */
export interface Settings {
  theme: ThemeChoice;
  defaultAlert: RingStyle;
  snoozeMinutes: number;
  /** Android only. An alarm clock is never held back, and shows its icon in the status bar. */
  usesAlarmClock: boolean;
  /** A new install takes the phone's. */
  weekStart: Weekday;
  /** How quick entry reads 3/4. */
  dateOrder: DateOrder;
  holidaysEnabled: boolean;
  /** Null stands for the phone's region. */
  country: string | null;
  holidaysFetchedAt: Instant | null;
  taskSort: TaskSort;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  defaultAlert: 'both',
  snoozeMinutes: 10,
  usesAlarmClock: true,
  weekStart: 1,
  dateOrder: 'dayFirst',
  holidaysEnabled: false,
  country: null,
  holidaysFetchedAt: null,
  taskSort: 'due',
};

/** The only ones that a reminder sync reads. */
export const ALARM_SETTINGS = ['defaultAlert', 'snoozeMinutes', 'usesAlarmClock'] as const;
export type AlarmSettings = Pick<Settings, (typeof ALARM_SETTINGS)[number]>;
