// What the user sees and does on a screen, through the services that the screen calls.
import { changesBetween } from '@/domain/changesBetween';
import { parsePhrase } from '@/domain/quickEntry/parsePhrase';
import { byDue, dateOf, dueAt, slotOf, UNDATED } from '@/domain/series/slot';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { newDraft } from '@/domain/tasks/draft';
import { withDate, withTime } from '@/domain/tasks/scheduleEdits';
import type { TaskDraft } from '@/domain/tasks/draft';
import type { Task } from '@/domain/tasks/task';
import { wallClockAt } from '@/domain/time/moment';
import { loadCalendar } from '@/services/calendar';
import type { Core } from '@/services/core';
import { addTask, editTask, loadTask } from '@/services/tasks/editing';
import { loadHistory, loadTaskList } from '@/services/tasks/lists';
import type { Step } from './story';

/** A page that no story or simulated life fills. */
export const EVERYTHING = 1_000_000;

const { weekStart } = DEFAULT_SETTINGS;

export async function saveInEditor(
  core: Core,
  id: string,
  change: (draft: TaskDraft) => TaskDraft,
) {
  const { task, draft } = await loadTask(core, id);
  return editTask(core, id, changesBetween(draft, change(draft)), task.hasOwnContent);
}

export async function typePhrase(core: Core, { type, remind, insist }: Step<'type'>) {
  const { task: phrase } = parsePhrase(type, { now: core.clock.now(), weekStart });
  const task = await addTask(core, newDraft(phrase));
  if (!remind && insist === undefined) return task;
  if (!task.dueDate && (remind?.length || insist))
    throw new Error('A task with no date has no reminder.');
  await saveInEditor(core, task.id, (draft) => ({
    ...draft,
    reminders: remind ?? draft.reminders,
    keepRemindingMin: insist ?? null,
  }));
  return task;
}

/** The Calendar's day, or the list's tasks with no date. */
export async function tasksShownOn(core: Core, date: string | null) {
  if (date) return (await loadCalendar(core, { view: 'day', date, weekStart }, null)).tasks;
  const all = await loadTaskList(core, { filter: 'all', sort: 'due', limit: EVERYTHING });
  return all.filter(({ dueDate }) => !dueDate);
}

/** There are several if one was moved onto another. */
export async function findShown(core: Core, title: string, due: string | null) {
  const shown = await tasksShownOn(core, due && dateOf(due));
  return shown.filter((task) => task.title === title && slotOf(task) === (due ?? UNDATED));
}

export function moveTask(core: Core, id: string, to: string, onward = false) {
  const { dueDate, dueTime } = dueAt(to);
  return saveInEditor(core, id, (draft) => {
    // The editor asks which is meant only when there is a repeat.
    const scope = draft.repeat && !onward ? 'once' : 'onward';
    const dated = dueDate === draft.dueDate ? draft : withDate(draft, dueDate, scope);
    return dueTime === dated.dueTime ? dated : withTime(dated, dueTime, scope);
  });
}

const rowOf = (task: Task) => (task.dueDate ? `${slotOf(task)} ${task.title}` : task.title);

export const openRows = async (core: Core) =>
  (await loadTaskList(core, { filter: 'open', sort: 'due', limit: EVERYTHING })).map(rowOf);

export async function historyRows(core: Core, seriesIds: string[]) {
  const { zone } = core.clock.now();
  const histories = await Promise.all(seriesIds.map((id) => loadHistory(core, id, EVERYTHING)));
  return histories
    .flatMap((history) => history?.tasks ?? [])
    .sort(byDue)
    .map((task) => {
      const ticked = task.completedAt && wallClockAt(Date.parse(task.completedAt), zone);
      return `${rowOf(task)} ${task.status === 'done' ? `done ${ticked}` : task.status}`;
    });
}
