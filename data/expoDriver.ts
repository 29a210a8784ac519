import { openDatabaseAsync } from 'expo-sqlite';
import type { SQLiteExecuteAsyncResult } from 'expo-sqlite';
import type { SqlDriver, SqlValue } from '@/domain/ports/database';

export async function openExpoDriver(): Promise<SqlDriver> {
  const db = await openDatabaseAsync('offline-calendar-notes.db');
  // A browser has no shared memory, and without it SQLite allows WAL only to a sole connection.
  if (process.env.EXPO_OS === 'web') await db.execAsync('PRAGMA locking_mode = EXCLUSIVE');

  async function execute<Row, Result>(
    source: string,
    params: SqlValue[],
    read: (result: SQLiteExecuteAsyncResult<Row>) => Promise<Result>,
  ): Promise<Result> {
    const statement = await db.prepareAsync(source);
    try {
      return await read(await statement.executeAsync<Row>(params));
    } finally {
      // This fails after a statement that did, and the library's shortcuts then lose the cause.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    run: (statement, params = []) => execute(statement, params, async () => undefined),
    all: <Row>(query: string, params: SqlValue[] = []) =>
      execute<Row, Row[]>(query, params, (result) => result.getAllAsync()),
    script: (statements) => db.execAsync(statements),
    close: () => db.closeAsync(),
  };
}
