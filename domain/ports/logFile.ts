/** Apart from the database, which may be what failed. Synchronous, so that a crash is recorded. */
export interface LogFile {
  /** Empty if nothing has been written. */
  read(): string;
  write(text: string): void;
}
