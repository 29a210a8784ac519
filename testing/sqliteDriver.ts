import Sqlite from 'better-sqlite3';
import type { SqlDriver } from '@/domain/ports/database';

/** Under Jest the addon's arrays and objects are another realm's, and so equal to none of ours. */
const inThisRealm = (rows: Iterable<unknown>) =>
  rows instanceof Array ? rows : Array.from(rows, (row) => ({ ...(row as object) }));

/** Real SQLite behind the interface that expo-sqlite fulfils in the app. */
export function sqliteDriver(
  source: string | Buffer = ':memory:',
): SqlDriver & { raw: Sqlite.Database } {
  const raw = new Sqlite(source);
  // Jest does not always recognise the addon's own error class as an Error.
  const call = async <Result>(work: () => Result): Promise<Result> => {
    try {
      return work();
    } catch (error) {
      throw new Error((error as Error).message);
    }
  };
  return {
    raw,
    run: (statement, params = []) => call(() => void raw.prepare(statement).run(params)),
    all: (query, params = []) => call(() => inThisRealm(raw.prepare(query).all(params)) as never),
    script: (statements) => call(() => void raw.exec(statements)),
    close: () => call(() => void raw.close()),
  };
}
