import type { Migration } from './migrate';
import { VERSION_1 } from './version1';

/** Entry N takes a database from version N to N + 1. A released entry is never edited. */
export const MIGRATIONS: Migration[] = [[VERSION_1]];
