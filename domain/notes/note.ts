import type { Instant } from '@/domain/time/moment';

export const TYPEFACES = ['oxanium', 'inter', 'lora', 'spaceMono', 'caveat'] as const;
export type Typeface = (typeof TYPEFACES)[number];

export interface Note {
  id: string;
  title: string;
  /** A `NoteDocument` as JSON. */
  contentJson: string;
  typeface: Typeface;
  pinned: boolean;
  createdAt: Instant;
  updatedAt: Instant;
  /** The last change of title or content. */
  editedAt: Instant;
  /** The last change of pin or typeface. */
  styledAt: Instant;
  deletedAt: Instant | null;
}

/** All that can change about a note but its text. */
export type NoteState = Omit<Note, 'title' | 'contentJson' | 'createdAt'>;

export interface NoteWithText extends Note {
  /** The `plainText` of its document, from which its excerpt and search text are made. */
  text: string;
}

/** What a list shows of a note, without its content. */
export interface NoteSummary extends Omit<Note, 'contentJson' | 'editedAt' | 'styledAt'> {
  /** The start of the note's text, line breaks included. */
  excerpt: string;
}

/** An untitled note goes by its first line. */
export const noteHeading = ({ title, excerpt }: Pick<NoteSummary, 'title' | 'excerpt'>): string =>
  title.trim() || excerpt.split('\n', 1)[0] || 'Untitled note';

/** The start of the text on one line, without the line that stands in for a missing title. */
export const notePreview = ({ title, excerpt }: Pick<NoteSummary, 'title' | 'excerpt'>): string =>
  (title.trim() ? excerpt : excerpt.replace(/^.*/, '')).replace(/\s+/g, ' ').trim();
