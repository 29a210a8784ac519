import { countOrbit, firstTasksIn } from '@/data/orbit';
import { forEachPlace, placeOf, PLACES } from '@/domain/orbit/rings';
import type { Crowd, Place } from '@/domain/orbit/rings';
import type { Task } from '@/domain/tasks/task';
import { query } from './core';
import type { Core } from './core';

/** More than any place has seats, so that a newcomer does not push a seated task out. */
const LOADED_PER_PLACE = 12;

export interface Orbit {
  crowds: Record<Place, Crowd>;
  doneToday: number;
}

export const loadPlace = (core: Core, place: Place, limit: number): Promise<Task[]> =>
  query(core, async (sql, now) => {
    const tasks = await firstTasksIn(sql, [place], limit, now);
    return tasks.filter(({ dueDate }) => placeOf(dueDate, now.date) === place).slice(0, limit);
  });

export const loadOrbit = (core: Core): Promise<Orbit> =>
  query(core, async (sql, now) => {
    const counts = await countOrbit(sql, now.date);
    const crowds = forEachPlace((place): Crowd => ({ tasks: [], total: counts[place] }));
    for (const task of await firstTasksIn(sql, PLACES, LOADED_PER_PLACE, now)) {
      const crowd = crowds[placeOf(task.dueDate, now.date)];
      if (crowd.tasks.length < LOADED_PER_PLACE) crowd.tasks.push(task);
      if (task.hasHistory) crowd.total += 1;
    }
    return { crowds, doneToday: counts.done };
  });
