import { Refusal } from '@/domain/errors';
import type { Sql, SqlDriver } from '@/domain/ports/database';
import { inTransaction } from '@/data/transaction';

/** Steps in order: SQL statements, or code for what SQL cannot work out. */
export type Migration = (string | ((tx: Sql) => Promise<void>))[];

async function requireWholeReferences(sql: Sql): Promise<void> {
  const [broken] = await sql.all<{ table: string; parent: string }>('PRAGMA foreign_key_check');
  if (broken) throw new Error(`The upgrade would leave ${broken.table} without ${broken.parent}.`);
}

/**
 * All the way in one transaction, so that a failure or a kill leaves the old version whole.
 * `furnish` runs last in it, and only if the database is new.
 */
export async function migrate(
  driver: SqlDriver,
  migrations: Migration[],
  furnish: (tx: Sql) => Promise<void>,
): Promise<void> {
  const [row] = await driver.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version === migrations.length) return;
  if (version > migrations.length) {
    throw new Refusal('It was written by a newer version of the app. Update the app to open it.');
  }
  // With foreign keys on, dropping a table to rebuild it deletes the rows that cascade from it.
  // The pragma does nothing inside a transaction.
  await driver.script('PRAGMA foreign_keys = OFF');
  await inTransaction(driver, async (tx) => {
    for (const step of migrations.slice(version).flat()) {
      await (typeof step === 'string' ? driver.script(step) : step(tx));
    }
    if (version === 0) await furnish(tx);
    await requireWholeReferences(tx);
    await driver.script(`PRAGMA user_version = ${migrations.length}`);
  });
  await driver.script('PRAGMA foreign_keys = ON');
}
