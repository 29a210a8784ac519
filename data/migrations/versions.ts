import { convertTasks } from './convertTasks';
import type { Migration } from './migrate';
import { VERSION_1 } from './version1';
import { CREATE_SERIES, DROP_TASKS } from './version2';

/** Entry N takes a database from version N to N + 1. A released entry is never edited. */
export const MIGRATIONS: Migration[] = [[VERSION_1], [CREATE_SERIES, convertTasks, DROP_TASKS]];
