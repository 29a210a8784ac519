import { openDatabaseAsync } from 'expo-sqlite';
import type { SQLiteStatement } from 'expo-sqlite';
import type { SqlDriver, SqlValue } from '@/domain/ports/database';

/** Preparing and finalizing are each a trip to SQLite's thread, so the latest statements are kept. */
const KEPT_STATEMENTS = 50;

// This fails after a statement that did, and the library's shortcuts then lose the cause.
const discard = (statement: SQLiteStatement): Promise<void> =>
  statement.finalizeAsync().catch(() => undefined);

export async function openExpoDriver(): Promise<SqlDriver> {
  const db = await openDatabaseAsync('offline-calendar-notes.db');
  // A browser has no shared memory, and without it SQLite allows WAL only to a sole connection.
  if (process.env.EXPO_OS === 'web') await db.execAsync('PRAGMA locking_mode = EXCLUSIVE');

  const idle = new Map<string, SQLiteStatement>();

  async function keep(source: string, statement: SQLiteStatement): Promise<void> {
    if (idle.has(source)) return discard(statement);
    idle.set(source, statement);
    if (idle.size <= KEPT_STATEMENTS) return;
    const [oldest, unused] = idle.entries().next().value!;
    idle.delete(oldest);
    await discard(unused);
  }

  /** Steps to the end, so that a kept statement holds no lock. */
  async function execute<Row>(source: string, params: SqlValue[]): Promise<Row[]> {
    const kept = idle.get(source);
    idle.delete(source);
    const statement = kept ?? (await db.prepareAsync(source));
    try {
      const rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
      await keep(source, statement);
      return rows;
    } catch (error) {
      await discard(statement);
      throw error;
    }
  }

  return {
    run: async (statement, params = []) => void (await execute(statement, params)),
    all: (query, params = []) => execute(query, params),
    script: (statements) => db.execAsync(statements),
    async close() {
      for (const statement of idle.values()) await discard(statement);
      await db.closeAsync();
    },
  };
}
