import { readBin } from '@/data/bin';
import { changesBetween } from '@/domain/changesBetween';
import { withRepeat } from '@/domain/tasks/scheduleEdits';
import { stageFile } from '@/services/attachments/attaching';
import { loadCalendar } from '@/services/calendar';
import { openNote, saveNote } from '@/services/notes/editing';
import { editTask, loadTask } from '@/services/tasks/editing';
import { loadTaskList } from '@/services/tasks/lists';
import { pickedFile } from '@/testing/memoryFiles';
import { createTestCore } from '@/testing/testCore';

/** It arms no alarms, which would only make a long history slow. */
export function quietCore(parts = {}) {
  const core = createTestCore(parts);
  const nothing = async () => {};
  return { ...core, reminders: { ...core.reminders, sync: nothing, askPermissionOnce: nothing } };
}

export const tasksOn = async (core, date) =>
  (await loadCalendar(core, { view: 'day', date, weekStart: 1 }, null)).tasks;

export const tasksIn = (core, filter, sort = 'due') =>
  loadTaskList(core, { filter, sort, limit: 1000 });

export const binOf = async (core) => (await readBin(core.db, 1000)).items;

/** "01-05 08:00 Tablets done" */
export const inWords = (tasks) =>
  tasks.map(({ dueDate, dueTime, title, status }) =>
    [dueDate?.slice(5), dueTime, title, status].filter(Boolean).join(' '),
  );

/** What the editor does. `change` gives the new draft, or is the fields to set in it. */
export async function edit(core, id, change) {
  const { task, draft } = await loadTask(core, id);
  const edited = typeof change === 'function' ? await change(draft) : { ...draft, ...change };
  return editTask(core, id, changesBetween(draft, edited), task.hasOwnContent);
}

/** A change for `edit`. Each file holds its own name. */
export const attaching = (core, names) => async (draft) => {
  const attachments = [...draft.attachments];
  for (const name of names) {
    attachments.push(await stageFile(core, pickedFile(name, name), attachments.length));
  }
  return { ...draft, attachments };
};

/** A change for `edit`, as the Repeat sheet makes it. */
export const repeatingBy = (core, pattern) => (draft) =>
  withRepeat(draft, pattern, { now: core.clock.now(), weekStart: 1, isRunning: !!draft.repeat });

/** A change for `edit` of some parts of a rule, if there is one. */
export const withRuleParts = (core, parts) => (draft) =>
  repeatingBy(core, draft.repeat && { ...draft.repeat, ...parts })(draft);

export const fileNamesOf = async (core, id) =>
  (await loadTask(core, id)).draft.attachments.map(({ fileName }) => fileName);

export const editNote = async (core, id, fields) =>
  saveNote(core, { ...(await openNote(core, id)), ...fields }, false);
