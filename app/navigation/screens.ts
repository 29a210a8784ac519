import { lazy } from 'react';
import type { ComponentType } from 'react';
import { AwayScreen } from '@/app/away/AwayScreen';
import { BinScreen } from '@/app/bin/BinScreen';
import { CalendarScreen } from '@/app/calendar/CalendarScreen';
import { HistoryScreen } from '@/app/history/HistoryScreen';
import { PinScreen } from '@/app/lock/PinScreen';
import { NotesScreen } from '@/app/notes/NotesScreen';
import { OrbitScreen } from '@/app/orbit/OrbitScreen';
import { SearchScreen } from '@/app/search/SearchScreen';
import { AboutScreen } from '@/app/settings/AboutScreen';
import { ErrorLogScreen } from '@/app/settings/ErrorLogScreen';
import { RemindersScreen } from '@/app/settings/RemindersScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { StatisticsScreen } from '@/app/statistics/StatisticsScreen';
import { TaskEditorScreen } from '@/app/taskEditor/TaskEditorScreen';
import { TasksScreen } from '@/app/tasks/TasksScreen';
import type { Routes, ScreenProps, TabRoutes } from '@/components/routes';

/** In the order of the tab bar. */
export const TAB_SCREENS: Record<keyof TabRoutes, ComponentType> = {
  Calendar: CalendarScreen,
  Orbit: OrbitScreen,
  Tasks: TasksScreen,
  Notes: NotesScreen,
};

type StackScreens = { [Name in Exclude<keyof Routes, 'Tabs'>]: ComponentType<ScreenProps<Name>> };

export const STACK_SCREENS: StackScreens = {
  TaskEditor: TaskEditorScreen,
  Away: AwayScreen,
  History: HistoryScreen,
  Search: SearchScreen,
  Settings: SettingsScreen,
  Reminders: RemindersScreen,
  Statistics: StatisticsScreen,
  Bin: BinScreen,
  Pin: PinScreen,
  About: AboutScreen,
  ErrorLog: ErrorLogScreen,
  // These load on first use, so that their libraries do not run at start-up.
  NoteEditor: lazy(() => import('@/app/notes/NoteEditorScreen')),
  Scan: lazy(() => import('@/app/scan/ScanScreen')),
  Import: lazy(() => import('@/app/import/ImportScreen')),
  Backup: lazy(() => import('@/app/backup/BackupScreen')),
};
