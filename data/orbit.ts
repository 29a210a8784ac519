import { datesOnRing, forEachPlace, PLACES } from '@/domain/orbit/rings';
import type { Place } from '@/domain/orbit/rings';
import type { Sql } from '@/domain/ports/database';
import type { Task } from '@/domain/tasks/task';
import type { LocalDate } from '@/domain/time/localDate';
import { COMPLETED } from './completions';
import { ACTIVE, selectTasks } from './tasks';

const ORDER = 'ORDER BY dueDate, dueTime, manualOrder';

/** Worded as the index is, so that it delivers the rows in order. */
const whereIn = (place: Place): string =>
  place === 'tray'
    ? `WHERE ${ACTIVE} AND (dueDate IS NULL) = 1 AND dueDate IS NULL`
    : `WHERE ${ACTIVE} AND (dueDate IS NULL) = 0 AND dueDate BETWEEN ? AND ?`;

function paramsOf(place: Place, today: LocalDate): string[] {
  if (place === 'tray') return [];
  const { from, to } = datesOnRing(place, today);
  return [from, to];
}

/** The first `limit` open tasks of each of `places`, soonest first. */
export function firstTasksIn(
  sql: Sql,
  places: readonly Place[],
  today: LocalDate,
  limit: number,
): Promise<Task[]> {
  const firsts = places.map(
    (place) => `SELECT * FROM (SELECT rowid FROM tasks ${whereIn(place)} ${ORDER} LIMIT ?)`,
  );
  return selectTasks(
    sql,
    `WHERE rowid IN (${firsts.join(' UNION ALL ')}) ${ORDER}`,
    places.flatMap((place) => [...paramsOf(place, today), limit]),
  );
}

/** The open tasks of each place, and the tasks completed today. */
export async function countOrbit(
  sql: Sql,
  today: LocalDate,
): Promise<Record<Place | 'done', number>> {
  const counts = PLACES.map(
    (place) => `(SELECT count(*) FROM tasks ${whereIn(place)}) AS ${place}`,
  );
  const [row] = await sql.all<Record<Place | 'done', number>>(
    `SELECT ${counts.join()}, (SELECT count(*) ${COMPLETED} AND completedOn = ?) AS done`,
    [...PLACES.flatMap((place) => paramsOf(place, today)), today],
  );
  return row ?? { ...forEachPlace(() => 0), done: 0 };
}
