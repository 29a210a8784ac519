import { countOrbit, firstTasksIn } from '@/data/orbit';
import { forEachPlace, placeOf, PLACES } from '@/domain/orbit/rings';
import type { Crowd, Place } from '@/domain/orbit/rings';
import type { Task } from '@/domain/tasks/task';
import type { Core } from './core';

/** More than any place has seats, so that a newcomer does not push a seated task out. */
const LOADED_PER_PLACE = 12;

export interface Orbit {
  crowds: Record<Place, Crowd>;
  doneToday: number;
}

export const loadPlace = ({ db, clock }: Core, place: Place, limit: number): Promise<Task[]> =>
  firstTasksIn(db, [place], clock.now().date, limit);

export async function loadOrbit({ db, clock }: Core): Promise<Orbit> {
  const today = clock.now().date;
  const [tasks, counts] = await Promise.all([
    firstTasksIn(db, PLACES, today, LOADED_PER_PLACE),
    countOrbit(db, today),
  ]);
  const places = tasks.map((task) => placeOf(task.dueDate, today));
  return {
    crowds: forEachPlace((place) => ({
      tasks: tasks.filter((_, index) => places[index] === place),
      total: counts[place],
    })),
    doneToday: counts.done,
  };
}
