import type { LogFile } from '@/domain/ports/logFile';

const KEY = 'errors';

export const logFile: LogFile = {
  read: () => localStorage.getItem(KEY) ?? '',
  write: (text) => localStorage.setItem(KEY, text),
};
