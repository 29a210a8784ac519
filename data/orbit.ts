import { datesOnRing, forEachPlace, PLACES } from '@/domain/orbit/rings';
import type { Place } from '@/domain/orbit/rings';
import type { Sql } from '@/domain/ports/database';
import { endOfDay, UNDATED } from '@/domain/series/slot';
import { soonestFirst } from '@/domain/tasks/task';
import type { Task } from '@/domain/tasks/task';
import type { LocalDate } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { COMPLETED } from './completions';
import { selectTimelines } from './readTimelines';
import { OPEN_SINGLE, RUNNING, SHOWN } from './series';
import { listedTasks } from './tasks';

const IN_PLACE = `FROM series WHERE ${OPEN_SINGLE} AND openFrom BETWEEN ? AND ?`;

function boundsOf(place: Place, today: LocalDate): string[] {
  if (place === 'tray') return [UNDATED, UNDATED];
  const { from, to } = datesOnRing(place, today);
  return [from, endOfDay(to)];
}

/** The first `limit` single tasks of each of `places`, and all that repeats have listed, soonest first. */
export async function firstTasksIn(
  sql: Sql,
  places: readonly Place[],
  limit: number,
  now: Moment,
): Promise<Task[]> {
  const firsts = places.map(
    () => `SELECT * FROM (SELECT rowid ${IN_PLACE} ORDER BY openFrom, manualOrder LIMIT ?)`,
  );
  const timelines = await selectTimelines(
    sql,
    SHOWN,
    [
      `WHERE rowid IN (${firsts.join(' UNION ALL ')} UNION ALL SELECT rowid FROM series WHERE ${RUNNING})`,
      [...places.flatMap((place) => [...boundsOf(place, now.date), limit]), now.date],
    ],
    { today: now.date },
  );
  return listedTasks(timelines, now).sort(soonestFirst);
}

/** The open single tasks of each place, and the tasks completed today. */
export async function countOrbit(
  sql: Sql,
  today: LocalDate,
): Promise<Record<Place | 'done', number>> {
  const counts = PLACES.map((place) => `(SELECT count(*) ${IN_PLACE}) AS ${place}`);
  const [row] = await sql.all<Record<Place | 'done', number>>(
    `SELECT ${counts.join()}, (SELECT count(*) ${COMPLETED} AND completedOn = ?) AS done`,
    [...PLACES.flatMap((place) => boundsOf(place, today)), today],
  );
  return row ?? { ...forEachPlace(() => 0), done: 0 };
}
