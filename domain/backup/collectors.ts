import * as v from 'valibot';
import { textOf } from '@/domain/notes/longDocument';
import type { Note, NoteWithText } from '@/domain/notes/note';
import type { Series, StoredOccurrence, Timeline } from '@/domain/series/series';
import { BEGINNING, occurrenceId } from '@/domain/series/slot';
import { forEach, keyed, map } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import type { Attachment, Content } from '@/domain/tasks/task';
import { must } from './format';
import type { Backup } from './format';
import { upgradeTasks } from './upgradeTasks';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import * as version1 from './version1';
import * as version2 from './version2';
import { fitsHead } from './version2Phases';

/** Gathers a file's records as those of one version. Each method throws if they are not. */
export interface Collector {
  version: number;
  take(list: string, record: unknown): void;
  /** Gives the backup in today's records. */
  end(envelope: unknown, attachments: Attachment[]): Steps<Backup>;
}

function* withText(notes: Note[]): Steps<NoteWithText[]> {
  const read: NoteWithText[] = [];
  for (const note of notes) {
    read.push({ ...note, text: yield* textOf(yield* version1.outlineOf(note.contentJson)) });
    yield;
  }
  return read;
}

function collectVersion1(): Collector {
  const tasks: version1.Records['tasks'] = [];
  const notes: version1.Records['notes'] = [];
  return {
    version: 1,
    take(list, record) {
      if (list === 'tasks') tasks.push(v.parse(version1.TaskRecord, record));
      if (list === 'notes') notes.push(v.parse(version1.NoteRecord, record));
    },
    *end(envelope, files) {
      const { createdAt, settings: chosen } = v.parse(version1.Envelope, envelope);
      const settings = { ...DEFAULT_SETTINGS, ...chosen };
      must(yield* version1.isConsistent({ tasks, notes, attachments: files }));
      const { names: _names, ...upgraded } = yield* upgradeTasks(tasks, files);
      const stamped = yield* map(notes, (note) => ({
        ...note,
        editedAt: note.updatedAt,
        styledAt: note.updatedAt,
      }));
      return { createdAt, settings, ...upgraded, notes: yield* withText(stamped) };
    },
  };
}

function collectVersion2(): Collector {
  const tasks: Series[] = [];
  const occurrences: StoredOccurrence[] = [];
  const notes: Note[] = [];
  return {
    version: 2,
    take(list, record) {
      if (list === 'tasks') tasks.push(v.parse(version2.SeriesRecord, record));
      if (list === 'occurrences') occurrences.push(v.parse(version2.OccurrenceRecord, record));
      if (list === 'notes') notes.push(v.parse(version2.NoteRecord, record));
    },
    *end(envelope, attachments) {
      const { createdAt, settings } = v.parse(version2.Envelope, envelope);
      const timelines = yield* map(tasks, (series): Timeline => ({
        series,
        stored: [],
        from: BEGINNING,
      }));
      const files = yield* keyed(attachments, ({ id }) => id);
      const bySeries = yield* keyed(timelines, ({ series }) => series.id);
      const [ids, listed] = [new Set<string>(), new Set<string>()];
      function check(id: string, content?: Content | null): void {
        must(!ids.has(id));
        ids.add(id);
        for (const file of content?.attachmentIds ?? []) {
          must(files.has(file));
          listed.add(file);
        }
      }
      yield* forEach(notes, ({ id }) => check(id));
      yield* forEach(timelines, ({ series }) => check(series.id, series));
      yield* forEach(occurrences, (record) => {
        check(occurrenceId(record), record.own);
        const timeline = bySeries.get(record.seriesId);
        must(timeline !== undefined && fitsHead(record, timeline.series.phases));
        timeline.stored.push(record);
      });
      must(listed.size === attachments.length);
      return { createdAt, settings, timelines, attachments, notes: yield* withText(notes) };
    },
  };
}

export const createCollectors = (): Collector[] => [collectVersion1(), collectVersion2()];
