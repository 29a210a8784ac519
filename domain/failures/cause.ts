import { Refusal } from '@/domain/errors';

/** By how SQLite, Android, iOS, Hermes and browsers word them. The first that matches counts. */
const CAUSES: [pattern: RegExp, cause: string, advice: string][] = [
  [
    /disk is full|ENOSPC|no space left|isn.t enough space|out of space|QuotaExceededError/i,
    'The phone is out of storage space',
    'Free some, then try again.',
  ],
  [
    /disk image is malformed|malformed database|is not a database/i,
    'The stored data is damaged',
    'Keep your latest backup file safe.',
  ],
  [
    /database( table)? is locked|NoModificationAllowedError|another open Access Handle/i,
    'The data is in use elsewhere',
    'Close any other copy of the app, then try again.',
  ],
  [
    /disk I\/O error|\bEIO\b|readonly database|\bEROFS\b|unable to open database/i,
    "The phone's storage could not be read or written",
    'Restart the phone, then try again.',
  ],
  [
    /\bEACCES\b|\bEPERM\b|permission deni|don.t have permission|NotAllowedError/i,
    'The phone refused access',
    "Check the app's permissions, then try again.",
  ],
  [
    /ENOENT|no such file|FileNotFound|NoSuchFile|NotFoundError|file is missing/i,
    'The file is not on the phone',
    'If it is stored online, download it first.',
  ],
  [
    /out of memory|OutOfMemory|allocation failed|invalid string length|string length exceeds/i,
    'The phone ran out of memory',
    'Close other apps, then try again.',
  ],
  [/concurrent alarms/i, 'The phone holds too many alarms', 'Restart it, then open the app.'],
  [/failed to fetch|fetch failed|network request failed/i, 'There is no connection', 'Try later.'],
  [/timed out/i, 'There was no answer in time', 'Try later.'],
];

/** Anything can be thrown, and native errors are not always instances of `Error`. */
export function partsOf(error: unknown): Record<'name' | 'code' | 'message' | 'stack', string> {
  const { name = '', code = '', message = error, stack = '' } = Object(error);
  return { name: `${name}`, code: `${code}`, message: `${message}`, stack: `${stack}` };
}

export function knownCause(error: unknown): { cause: string; advice: string } | undefined {
  const { name, code, message } = partsOf(error);
  const known = CAUSES.find(([pattern]) => pattern.test(`${name} ${code} ${message}`));
  return known && { cause: known[1], advice: known[2] };
}

const SHOWN_LENGTH = 200;

/** For the user's own screen. A cause that the app does not know is given in the error's words. */
export function causeInWords(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  const known = knownCause(error);
  if (known) return `${known.cause}. ${known.advice}`;
  // Expo puts the name of the native call first, and each deeper cause after it.
  const deepest = partsOf(error).message.split('→ Caused by: ').at(-1)!;
  return `The error was “${deepest.trim().slice(0, SHOWN_LENGTH)}”.`;
}
