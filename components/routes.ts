import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TaskEdit } from '@/domain/tasks/edit';
import type { LocalDate } from '@/domain/time/localDate';

export type TabRoutes = {
  Calendar: undefined;
  Orbit: undefined;
  Tasks: undefined;
  Notes: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `resumed` is an edit that the app was ended in. */
  TaskEditor: { taskId?: string; dueDate?: LocalDate; resumed?: TaskEdit };
  Away: undefined;
  History: { seriesId: string };
  /** `scanned` is text that Scan hands back to the open note. */
  NoteEditor: { noteId?: string; scanned?: string };
  Scan: { into: 'newNote' | 'openNote' };
  Search: undefined;
  Settings: undefined;
  Reminders: undefined;
  Statistics: undefined;
  Import: undefined;
  Backup: undefined;
  Bin: undefined;
  Pin: { action: 'set' | 'change' | 'remove' };
  About: undefined;
  ErrorLog: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library is typed
    interface RootParamList extends Routes {}
  }
}
