import { lazy } from 'react';
import type { ComponentType } from 'react';
import { CalendarScreen } from '@/app/calendar/CalendarScreen';
import { OrbitScreen } from '@/app/orbit/OrbitScreen';
import { BinScreen } from '@/app/bin/BinScreen';
import { NotesScreen } from '@/app/notes/NotesScreen';
import { PinScreen } from '@/app/lock/PinScreen';
import { AboutScreen } from '@/app/settings/AboutScreen';
import { SearchScreen } from '@/app/search/SearchScreen';
import { RemindersScreen } from '@/app/settings/RemindersScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { StatisticsScreen } from '@/app/statistics/StatisticsScreen';
import { TaskEditorScreen } from '@/app/taskEditor/TaskEditorScreen';
import { TasksScreen } from '@/app/tasks/TasksScreen';
import type { Routes, ScreenProps, TabRoutes } from '@/components/routes';

/** In the order of the tab bar. */
export const TAB_SCREENS: Partial<Record<keyof TabRoutes, ComponentType>> = {
  Calendar: CalendarScreen,
  Orbit: OrbitScreen,
  Tasks: TasksScreen,
  Notes: NotesScreen,
};

export const STACK_SCREENS: { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> } = {
  TaskEditor: TaskEditorScreen,
  NoteEditor: lazy(() => import('@/app/notes/NoteEditorScreen')),
  Scan: lazy(() => import('@/app/scan/ScanScreen')),
  Settings: SettingsScreen,
  Reminders: RemindersScreen,
  Pin: PinScreen,
  About: AboutScreen,
  Statistics: StatisticsScreen,
  Backup: lazy(() => import('@/app/backup/BackupScreen')),
  Bin: BinScreen,
  Search: SearchScreen,
  Import: lazy(() => import('@/app/import/ImportScreen')),
};
