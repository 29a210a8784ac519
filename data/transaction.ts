import type { Sql, SqlDriver } from '@/domain/ports/database';

export async function inTransaction<Result>(
  driver: SqlDriver,
  work: (tx: Sql) => Promise<Result>,
): Promise<Result> {
  await driver.script('BEGIN IMMEDIATE');
  try {
    const result = await work(driver);
    await driver.script('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the first error is the one to tell.
    await driver.script('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
