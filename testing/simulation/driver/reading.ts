// What each screen shows, in the model's terms.
import { readBin } from '@/data/bin';
import { positionInWords } from '@/domain/series/positionWords';
import { nameIn, slotOf } from '@/domain/series/slot';
import type { Task, TaskFilter, TaskSort } from '@/domain/tasks/task';
import type { Core } from '@/services/core';
import { loadOrbit } from '@/services/orbit';
import { loadAwayReminders, loadHistory, loadTaskList } from '@/services/tasks/lists';
import { positionIn } from '@/testing/phone/ringText';
import { EVERYTHING, tasksShownOn } from '@/testing/story/screens';
import { dateText, dueFrom } from '../model/days';
import type { Row } from '../model/row';

export { dismissAwayReminders } from '@/services/reminders/overview';

const instant = (text: string | null) => text && Date.parse(text);

const rowOf = (task: Task): Row => ({
  id: task.id,
  seriesId: task.seriesId,
  slot: dueFrom(task.slot),
  due: dueFrom(slotOf(task)),
  title: task.title,
  state: task.status,
  freq: task.repeat?.freq,
  tickedAt: instant(task.completedAt),
  snoozeAt: instant(task.snoozedUntil),
  missedCount: task.missedCount,
  position: positionIn(positionInWords(task.position, false).join()),
});

export const readList = async (
  core: Core,
  filter: TaskFilter,
  sort: TaskSort,
  limit = EVERYTHING,
) => (await loadTaskList(core, { filter, sort, limit })).map(rowOf);

export const readDay = async (core: Core, day: number) =>
  (await tasksShownOn(core, dateText(day))).map(rowOf);

export async function readHistory(core: Core, seriesId: string) {
  const { tasks, counts } = await loadHistory(core, seriesId, EVERYTHING);
  return { rows: tasks.map(rowOf), counts };
}

export async function readOrbit(core: Core) {
  const { crowds, doneToday } = await loadOrbit(core);
  const totals = Object.entries(crowds).map(([place, { total }]) => [place, total]);
  return { ...Object.fromEntries(totals), done: doneToday };
}

export const readAwayList = async (core: Core) => (await loadAwayReminders(core)).map(rowOf);

/** The done occurrences of a series that were deleted one by one. */
export async function readBinned(core: Core, seriesId: string) {
  const { items } = await readBin(core.db, EVERYTHING);
  return items.flatMap(({ id }) => {
    const name = nameIn(id);
    if (name?.seriesId !== seriesId) return [];
    return { id, seriesId, slot: dueFrom(name.slot), state: 'binned' } as Row;
  });
}
