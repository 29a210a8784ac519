import { topOrder } from '@/data/taskOrder';
import { newId } from '@/domain/ids';
import type { ImportContents, ImportedNote, ImportedTask } from '@/domain/import/contents';
import { TYPEFACES } from '@/domain/notes/note';
import type { NoteWithText } from '@/domain/notes/note';
import { untouched } from '@/domain/series/series';
import type { Timeline } from '@/domain/series/series';
import { map, stepThrough } from '@/domain/steps';
import { newTimeline } from '@/domain/tasks/applyEdit';
import { newDraft } from '@/domain/tasks/draft';
import { toInstant } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import { commit, store } from '@/services/core';
import type { Core } from '@/services/core';
import { paced } from '@/services/progress';
import type { OnProgress } from '@/services/progress';
import { putRecords } from '@/services/putRecords';

/** A file of all-day tasks would otherwise ring in a heap at 09:00. */
const isReminded = (task: ImportedTask): boolean => task.status === 'open' && task.dueTime !== null;

function toTimeline(imported: ImportedTask, manualOrder: number, now: Moment): Timeline {
  const { status, completedAt, completedOn } = imported;
  const draft = newDraft({ ...imported, reminders: isReminded(imported) ? [0] : [] });
  const timeline = newTimeline(draft, { id: newId(), attachmentIds: [], manualOrder }, now);
  if (status !== 'done') return timeline;
  const { id: seriesId, updatedAt } = timeline.series;
  const tick = { status, completedAt, completedOn, updatedAt, tickedAt: updatedAt };
  return { ...timeline, stored: [{ ...untouched({ seriesId, slot: draft.slot }), ...tick }] };
}

function toNote(
  { binned, createdAt, updatedAt, ...imported }: ImportedNote,
  now: Moment,
): NoteWithText {
  const stamp = toInstant(now.epochMs);
  return {
    ...imported,
    id: newId(),
    typeface: TYPEFACES[0],
    createdAt: createdAt ?? stamp,
    updatedAt: updatedAt ?? stamp,
    editedAt: updatedAt ?? stamp,
    styledAt: updatedAt ?? stamp,
    deletedAt: binned ? stamp : null,
  };
}

/** All or nothing. The tasks go to the top of the manual order, in the order of the file. */
export async function saveImport(
  core: Core,
  { tasks, notes }: ImportContents,
  onProgress: OnProgress = () => undefined,
): Promise<void> {
  const progress = paced(core, onProgress);
  const hasReminders = tasks.some(isReminded);
  const save = hasReminders ? commit : store;
  await save(core, ['tasks', 'notes'], async (tx, now) => {
    const firstOrder = (await topOrder(tx)) - tasks.length + 1;
    const newTasks = map(tasks, (task, index) => toTimeline(task, firstOrder + index, now));
    const newNotes = map(notes, (note) => toNote(note, now));
    const records = {
      timelines: await stepThrough(newTasks, progress),
      notes: await stepThrough(newNotes, progress),
      attachments: [],
    };
    await putRecords(tx, records, progress);
  });
  if (hasReminders) void core.reminders.askPermissionOnce();
}
