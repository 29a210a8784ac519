import { Refusal } from '@/domain/errors';
import type { NoteWithText } from '@/domain/notes/note';
import type { Timeline } from '@/domain/series/series';
import type { Settings } from '@/domain/settings';
import type { Attachment } from '@/domain/tasks/task';
import { toInstant, wallClockAt } from '@/domain/time/moment';
import type { Instant, Moment } from '@/domain/time/moment';

export const BACKUP_FORMAT = 'app-backup';
export const BACKUP_VERSION = 2;
export const BACKUP_MIME = 'application/json';

/** A backup that has been read and checked, without the contents of its files. */
export interface Backup {
  createdAt: Instant;
  settings: Settings;
  timelines: Timeline[];
  notes: NoteWithText[];
  attachments: Attachment[];
  /** Version 1 only: when the row that each series had got to was created, by the series' id. */
  lastRowsCreatedAt?: Map<string, Instant>;
}

export const unreadableBackup = (): Refusal => new Refusal("This backup can't be read.");

export function must(isSound: boolean): asserts isSound {
  if (!isSound) throw unreadableBackup();
}

/** "offline-calendar-notes-2027-01-04-100000.json" */
export function backupFileName({ epochMs, zone }: Moment): string {
  const minute = wallClockAt(epochMs, zone).replace('T', '-').replace(':', '');
  return `offline-calendar-notes-${minute}${toInstant(epochMs).slice(17, 19)}.json`;
}

const paddingOf = (piece: string): number =>
  piece.endsWith('==') ? 2 : Number(piece.endsWith('='));

/** The phones' decoders skip what they do not know, so a piece is checked before they see it. */
export const isBase64 = (piece: unknown): piece is string =>
  typeof piece === 'string' &&
  piece.length % 4 === 0 &&
  !/[^A-Za-z0-9+/]/.test(piece.slice(0, piece.length - paddingOf(piece)));

/** How many bytes a piece decodes to. */
export const base64Size = (piece: string): number => (piece.length / 4) * 3 - paddingOf(piece);
