export type SqlValue = string | number | null;

export interface Sql {
  run(statement: string, params?: SqlValue[]): Promise<void>;
  all<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
}

/** One open SQLite connection. */
export interface SqlDriver extends Sql {
  /** Runs several statements that take no parameters. */
  script(statements: string): Promise<void>;
  close(): Promise<void>;
}

export interface Database extends Sql {
  /** Inside `work`, use its handle only: the database itself waits until the transaction ends. */
  transaction<Result>(work: (tx: Sql) => Promise<Result>): Promise<Result>;
  /** The same for work that only reads: nothing changes between its queries. */
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}
