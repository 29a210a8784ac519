import isEqual from 'fast-deep-equal';
import { deleteUnlisted } from '@/data/attachments';
import { wholeTimelines } from '@/data/backup';
import { copyToBinUnless, noteStates, putNotes, setNoteState } from '@/data/notes';
import { deleteGone } from '@/data/writeTimelines';
import type { MergeCounts, MergeSummary } from '@/domain/backup/backupWords';
import type { Backup } from '@/domain/backup/format';
import { newId } from '@/domain/ids';
import { binCopies } from '@/domain/merge/binCopies';
import { mergeFiles } from '@/domain/merge/mergeFiles';
import type { FileMerge } from '@/domain/merge/mergeFiles';
import { mergeNoteState } from '@/domain/merge/mergeNoteState';
import { mergeSeries } from '@/domain/merge/mergeSeries';
import type { NoteWithText } from '@/domain/notes/note';
import type { Sql } from '@/domain/ports/database';
import type { Timeline } from '@/domain/series/series';
import { keyed, runsOf, stepThrough } from '@/domain/steps';
import type { Progress } from '@/domain/steps';
import type { Attachment } from '@/domain/tasks/task';
import { toInstant } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import { countTowards } from '@/services/progress';
import { putRecords } from '@/services/putRecords';

const RECORDS_PER_READ = 400;

interface Merging {
  tx: Sql;
  now: Moment;
  /** Lets the screen have a turn. */
  pause: Progress;
  /** Counts series or notes as dealt with. */
  advance: (count: number) => ReturnType<Progress>;
}

async function mergeTasks(
  { tx, now, pause, advance }: Merging,
  backup: Timeline[],
  files: FileMerge,
): Promise<MergeCounts> {
  const counts = { added: 0, changed: 0, binned: 0 };
  for (const page of runsOf(backup, ({ stored }) => 1 + stored.length, RECORDS_PER_READ)) {
    const onPhone = await wholeTimelines(
      tx,
      page.map(({ series }) => series.id),
    );
    const timelines = page.filter(({ series }) => !onPhone.has(series.id));
    counts.added += timelines.length;
    for (const theirs of page) {
      const before = onPhone.get(theirs.series.id);
      if (!before || isEqual(before, theirs)) continue;
      const after = await stepThrough(mergeSeries(before, theirs, files.join, now), pause);
      const copies = binCopies(before, after, files.takeOverflow(), now);
      counts.binned += copies.length;
      timelines.push(...copies);
      if (!isEqual(before, after)) {
        await deleteGone(tx, { before, after });
        timelines.push(after);
        counts.changed += 1;
      }
      await pause();
    }
    await putRecords(tx, { timelines, notes: [], attachments: [] }, pause);
    await advance(page.length);
  }
  return counts;
}

async function mergeNotes(
  { tx, now, pause, advance }: Merging,
  backup: NoteWithText[],
): Promise<MergeCounts> {
  const counts = { added: 0, changed: 0, binned: 0 };
  for (const page of runsOf(backup, () => 1, RECORDS_PER_READ)) {
    const onPhone = await stepThrough(
      keyed(
        await noteStates(
          tx,
          page.map(({ id }) => id),
        ),
        ({ id }) => id,
      ),
    );
    const notes = page.filter(({ id }) => !onPhone.has(id));
    counts.added += notes.length;
    for (const theirs of page) {
      const ours = onPhone.get(theirs.id);
      const state = ours && mergeNoteState(ours, theirs);
      if (!state || isEqual(state, ours)) continue;
      counts.changed += 1;
      if (state.editedAt === ours.editedAt) await setNoteState(tx, state);
      else {
        counts.binned += Number(await copyToBinUnless(tx, theirs, newId(), toInstant(now.epochMs)));
        await putNotes(tx, [{ ...theirs, ...state }], pause);
      }
    }
    await putRecords(tx, { timelines: [], notes, attachments: [] }, pause);
    await advance(page.length);
  }
  return counts;
}

/** `attached` are the phone's attachment records whose files it has. */
export async function mergeBackup(
  tx: Sql,
  backup: Backup,
  attached: Attachment[],
  { now, progress }: { now: Moment; progress: Progress },
): Promise<MergeSummary> {
  const advance = countTowards(backup.timelines.length + backup.notes.length, progress);
  const merging: Merging = { tx, now, advance, pause: () => progress() };
  const files = await stepThrough(mergeFiles(attached, backup.attachments), progress);
  const tasks = await mergeTasks(merging, backup.timelines, files);
  const notes = await mergeNotes(merging, backup.notes);
  await putRecords(tx, { timelines: [], notes: [], attachments: files.arriving }, merging.pause);
  await deleteUnlisted(tx);
  const known = new Set(attached.map(({ localPath }) => localPath));
  const added = new Set(
    files.arriving.flatMap(({ localPath }) => (known.has(localPath) ? [] : localPath)),
  );
  return { tasks, notes, filesAdded: added.size };
}
