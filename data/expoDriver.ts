import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '@/domain/ports/database';

export async function openExpoDriver(): Promise<SqlDriver> {
  const db = await openDatabaseAsync('offline-calendar-notes.db');
  // A browser has no shared memory, and without it SQLite allows WAL only to a sole connection.
  if (process.env.EXPO_OS === 'web') await db.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return {
    run: async (statement, params = []) => void (await db.runAsync(statement, params)),
    all: (query, params = []) => db.getAllAsync(query, params),
    script: (statements) => db.execAsync(statements),
    close: () => db.closeAsync(),
  };
}
