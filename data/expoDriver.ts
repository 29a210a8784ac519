import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '@/domain/ports/database';

export async function openExpoDriver(): Promise<SqlDriver> {
  const db = await openDatabaseAsync('offline-calendar-notes.db');
  return {
    run: async (statement, params = []) => void (await db.runAsync(statement, params)),
    all: (query, params = []) => db.getAllAsync(query, params),
    script: (statements) => db.execAsync(statements),
    close: () => db.closeAsync(),
  };
}
