/** Only iOS has to be told while the app runs. Android reads it from the manifest. */
export const keepOutOfSystemBackup = (): Promise<void> => Promise.resolve();
