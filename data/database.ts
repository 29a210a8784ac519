import type { Database, SqlDriver } from '@/domain/ports/database';
import type { Settings } from '@/domain/settings';
import { migrate } from './migrations/migrate';
import type { Migration } from './migrations/migrate';
import { MIGRATIONS } from './migrations/versions';
import { writeSettings } from './preferences';
import { inTransaction } from './transaction';

// expo-sqlite sets none of these. FULL makes a commit survive a flat battery.
const PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY;
`;

interface DatabaseOptions {
  /** What a new install starts with. One that is upgraded never asks. */
  firstSettings?: () => Partial<Settings>;
  migrations?: Migration[];
}

async function prepare(
  driver: SqlDriver,
  { firstSettings, migrations = MIGRATIONS }: DatabaseOptions,
): Promise<SqlDriver> {
  try {
    await driver.script(PRAGMAS);
    await migrate(driver, migrations, (tx) => writeSettings(tx, firstSettings?.() ?? {}));
    return driver;
  } catch (error) {
    await driver.close();
    throw error;
  }
}

/**
 * One connection behind a queue, so that no query lands inside someone else's transaction.
 * It opens on first use; if that fails, the file is left as it is and the next use tries again.
 */
export function createDatabase(
  open: () => Promise<SqlDriver>,
  options: DatabaseOptions = {},
): Database {
  let connection: SqlDriver | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(work: (driver: SqlDriver) => Promise<Result>): Promise<Result> {
    const result = queue.then(async () =>
      work((connection ??= await prepare(await open(), options))),
    );
    queue = result.catch(() => undefined);
    return result;
  }

  return {
    run: (statement, params) => enqueue((driver) => driver.run(statement, params)),
    all: (query, params) => enqueue((driver) => driver.all(query, params)),
    transaction: (work) => enqueue((driver) => inTransaction(driver, work)),
    read: enqueue,
  };
}
