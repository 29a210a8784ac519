/** The folder that holds attached files, each under a name that the app made. */
export interface FileStore {
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
}
