import isEqual from 'fast-deep-equal';
import { deleteUnlisted } from '@/data/attachments';
import { wholeTimelines } from '@/data/backup';
import { copyToBinUnless, noteStates, putNotes, setNoteState } from '@/data/notes';
import { deleteGone } from '@/data/writeTimelines';
import type { MergeCounts, MergeSummary } from '@/domain/backup/backupWords';
import type { Backup } from '@/domain/backup/format';
import { newId } from '@/domain/ids';
import { binCopies } from '@/domain/merge/binCopies';
import { differenceBetween, looksAlike } from '@/domain/merge/differences';
import { allowForHiddenEdits } from '@/domain/merge/hiddenEdits';
import { mergeFiles } from '@/domain/merge/mergeFiles';
import type { FileMerge } from '@/domain/merge/mergeFiles';
import { mergeNoteState } from '@/domain/merge/mergeNoteState';
import { mergeSeries } from '@/domain/merge/mergeSeries';
import type { NoteWithText } from '@/domain/notes/note';
import type { Sql } from '@/domain/ports/database';
import { runsOf, stepThrough } from '@/domain/steps';
import type { Progress, Steps } from '@/domain/steps';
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

const idsOf = (records: { id: string }[]): string[] => records.map(({ id }) => id);

async function mergeTasks(
  { tx, now, pause, advance }: Merging,
  backup: Backup,
  files: FileMerge,
): Promise<MergeCounts> {
  const counts = { added: 0, changed: 0, binned: 0 };
  const run = <Result>(steps: Steps<Result>): Promise<Result> => stepThrough(steps, pause);
  for (const page of runsOf(
    backup.timelines,
    ({ stored }) => 1 + stored.length,
    RECORDS_PER_READ,
  )) {
    const onPhone = await wholeTimelines(tx, idsOf(page.map(({ series }) => series)));
    const timelines = page.filter(({ series }) => !onPhone.has(series.id));
    counts.added += timelines.length;
    for (const timeline of page) {
      const before = onPhone.get(timeline.series.id);
      // Most are the same on both sides, which a short one shows in one step.
      if (!before || (before.stored.length < RECORDS_PER_READ && isEqual(before, timeline)))
        continue;
      const theirs = allowForHiddenEdits(before.series, timeline, backup);
      const after = await run(mergeSeries(before, theirs, files.join, now));
      const copies = await run(binCopies(before, after, files.takeOverflow(), now));
      const difference = await run(differenceBetween(before, after));
      counts.binned += copies.length;
      counts.changed += Number(difference === 'seen');
      for (const copy of copies) timelines.push(copy);
      if (difference !== 'none') {
        await deleteGone(tx, { before, after });
        timelines.push(after);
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
    const onPhone = new Map((await noteStates(tx, idsOf(page))).map((note) => [note.id, note]));
    const notes = page.filter(({ id }) => !onPhone.has(id));
    counts.added += notes.length;
    for (const theirs of page) {
      const ours = onPhone.get(theirs.id);
      const state = ours && mergeNoteState(ours, theirs);
      if (!state || isEqual(state, ours)) continue;
      const takesText = state.editedAt !== ours.editedAt;
      const isReplaced =
        takesText && (await copyToBinUnless(tx, theirs, newId(), toInstant(now.epochMs)));
      await (takesText ? putNotes(tx, [{ ...theirs, ...state }], pause) : setNoteState(tx, state));
      counts.binned += Number(isReplaced);
      counts.changed += Number(isReplaced || !looksAlike(ours, state));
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
  const tasks = await mergeTasks(merging, backup, files);
  const notes = await mergeNotes(merging, backup.notes);
  await putRecords(tx, { timelines: [], notes: [], attachments: files.arriving }, merging.pause);
  await deleteUnlisted(tx);
  const known = new Set(attached.map(({ localPath }) => localPath));
  const added = new Set(
    files.arriving.flatMap(({ localPath }) => (known.has(localPath) ? [] : localPath)),
  );
  return { tasks, notes, filesAdded: added.size };
}
