import { textOf } from '@/domain/notes/longDocument';
import type { Steps } from '@/domain/steps';
import type { Backup } from './format';
import * as version1 from './version1';

/** The one way from a version 1 file to today's records. A change to those is made up for here. */
export function* upgradeVersion1(file: version1.Contents): Steps<Backup> {
  const notes: Backup['notes'] = [];
  for (const note of file.notes) {
    notes.push({ ...note, text: yield* textOf(yield* version1.outlineOf(note.contentJson)) });
    yield;
  }
  return { ...file, notes };
}
