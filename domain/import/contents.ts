import { NOTE_MAX_BYTES } from '@/constants/limits';
import type { NoteWithText } from '@/domain/notes/note';
import type { Task } from '@/domain/tasks/task';
import type { DateOrder } from '@/domain/time/dateOrder';
import type { Instant } from '@/domain/time/moment';

export type ImportedTask = Pick<
  Task,
  'title' | 'body' | 'dueDate' | 'dueTime' | 'repeat' | 'status' | 'completedAt' | 'completedOn'
>;

export interface ImportedNote extends Pick<
  NoteWithText,
  'title' | 'contentJson' | 'text' | 'pinned'
> {
  binned: boolean;
  /** Null when the file does not say. */
  createdAt: Instant | null;
  updatedAt: Instant | null;
}

/** What a file would add to the app. */
export interface ImportContents {
  tasks: ImportedTask[];
  notes: ImportedNote[];
  /** A sentence for each thing that was left out or changed, starting with its row or note. */
  problems: string[];
  /** Set when a CSV's own dates do not settle their order: one of them, and the order taken. */
  openDateOrder?: { example: string; order: DateOrder };
  /** The headings of the CSV columns that hold something and are not read. */
  unusedColumns?: string[];
}

export const inMegabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;

export const inThousands = (count: number): string => count.toLocaleString('en');

export const OVER_NOTE_LIMIT = `is over the limit of ${inMegabytes(NOTE_MAX_BYTES)} for one note`;

export const onOneLine = (title: string): string => title.replace(/[\r\n]\s*/g, ' ').trim();

const QUOTED_LENGTH = 40;

/** A value from the file, short enough for a message. */
export function quoted(value: string): string {
  const letters = [...value.slice(0, QUOTED_LENGTH * 2).replace(/\s+/g, ' ')];
  const isCut = letters.length > QUOTED_LENGTH;
  return `“${letters.slice(0, QUOTED_LENGTH).join('')}${isCut ? '…' : ''}”`;
}
