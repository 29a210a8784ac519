import { File } from 'expo-file-system';
import type { LogFile } from '@/domain/ports/logFile';
import { ensured, logFolder } from './folders';

const stored = (): File => new File(ensured(logFolder()), 'errors.txt');

export const logFile: LogFile = {
  read: () => (stored().exists ? stored().textSync() : ''),
  write: (text) => stored().writeSync(text),
};
