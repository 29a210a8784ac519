// What the user sees and does on a screen, through the services that the screen calls.
import { changesBetween } from '@/domain/changesBetween';
import { parsePhrase } from '@/domain/quickEntry/parsePhrase';
import { byDue, dateOf, dueAt, slotOf, UNDATED } from '@/domain/series/slot';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { newDraft, withDate, withTime } from '@/domain/tasks/draft';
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

export async function typePhrase(core: Core, { type, remind }: Step<'type'>) {
  const phrase = parsePhrase(type, { now: core.clock.now(), weekStart });
  const task = await addTask(core, newDraft(phrase));
  if (!remind) return task;
  if (!task.dueDate && remind.length > 0) throw new Error('A task with no date has no reminder.');
  await saveInEditor(core, task.id, (draft) => ({ ...draft, reminders: remind }));
  return task;
}

/** From the Calendar's day, or the list if `due` is null. Several if one was moved onto another. */
export async function findShown(core: Core, title: string, due: string | null) {
  const shown = due
    ? (await loadCalendar(core, { view: 'day', date: dateOf(due), weekStart }, null)).tasks
    : await loadTaskList(core, { filter: 'all', sort: 'due', limit: EVERYTHING });
  return shown.filter((task) => task.title === title && slotOf(task) === (due ?? UNDATED));
}

export function moveTask(core: Core, { id, repeat }: Task, to: string, onward = false) {
  const { dueDate, dueTime } = dueAt(to);
  // The editor asks which is meant only when there is a repeat.
  const scope = repeat && !onward ? 'once' : 'onward';
  return saveInEditor(core, id, (draft) => {
    const dated = dueDate === draft.dueDate ? draft : withDate(draft, dueDate, scope);
    return dueTime === draft.dueTime ? dated : withTime(dated, dueTime, scope);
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
