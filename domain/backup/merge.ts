import type { LocalDate } from '@/domain/time/localDate';
import { filter, forEach, keyed, map } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import { fieldsOf } from '@/domain/tasks/draft';
import { detach } from '@/domain/tasks/series';
import { isActive } from '@/domain/tasks/task';
import type { Attachment, Task } from '@/domain/tasks/task';
import type { Instant } from '@/domain/time/moment';

interface Stamped {
  id: string;
  updatedAt: Instant;
}

const idOf = ({ id }: { id: string }): string => id;

/** Those of `theirs` that the phone lacks or has an older version of. */
export function* newerThan<Item extends Stamped>(ours: Stamped[], theirs: Item[]): Steps<Item[]> {
  const known = yield* keyed(ours, idOf);
  return yield* filter(theirs, ({ id, updatedAt }) => updatedAt > (known.get(id)?.updatedAt ?? ''));
}

/** For each series, the latest occurrence that is done. */
function* doneThrough(tasks: Task[]): Steps<Map<string, LocalDate>> {
  const latest = new Map<string, LocalDate>();
  yield* forEach(tasks, ({ status, seriesId, occurrenceDate }) => {
    if (status === 'done' && occurrenceDate && occurrenceDate > (latest.get(seriesId) ?? '')) {
      latest.set(seriesId, occurrenceDate);
    }
  });
  return latest;
}

/** Which of a series' two open tasks carries it on. Their order makes no difference. */
function leaderOf(one: Task, other: Task, doneDate: LocalDate = ''): Task {
  const dateOf = (task: Task): string => task.occurrenceDate ?? '';
  const isAhead = (task: Task): boolean => dateOf(task) > doneDate;
  if (isAhead(one) !== isAhead(other)) return isAhead(one) ? one : other;
  if (dateOf(one) === dateOf(other)) {
    if (one.pristine !== other.pristine) return one.pristine ? other : one;
    return one.updatedAt + one.id > other.updatedAt + other.id ? one : other;
  }
  const [earlier, later] = dateOf(one) < dateOf(other) ? [one, other] : [other, one];
  // As when reopening: a task changed since its tick takes back an untouched successor.
  return later.pristine && earlier.updatedAt > later.createdAt ? earlier : later;
}

/** Whether an untouched occurrence adds nothing, because `tasks` has its twin done or in the Bin. */
function* settledIn(tasks: Task[]): Steps<(task: Task) => boolean> {
  const key = (task: Task, status: Task['status']): string =>
    JSON.stringify([task.seriesId, fieldsOf(task), status]);
  const closed = yield* filter(tasks, (task) => !isActive(task));
  const settled = yield* keyed(closed, (task) => key(task, task.status));
  return (task) =>
    task.pristine &&
    // A done one may hold the last record of a file.
    (isActive(task) || task.attachmentIds.length === 0) &&
    (settled.has(key(task, 'done')) || settled.has(key(task, task.status)));
}

export interface TaskMerge {
  /** The backup's tasks to write, by id, each with the backup's attachments. */
  taken: Map<string, Task>;
  /** The phone's tasks that leave their series. */
  detached: Task[];
  /** The phone's untouched successors that the backup made redundant. */
  droppedIds: string[];
}

/**
 * The newer version of each task wins. Where that leaves a series with two open tasks, one
 * carries it on. The other goes if the app made it and nobody touched it, and otherwise stays as
 * a one-off. No `updatedAt` moves, so merging again changes nothing.
 */
export function* mergeTasks(ours: Task[], theirs: Task[]): Steps<TaskMerge> {
  const ourIds = yield* keyed(ours, idOf);
  const theirIds = yield* keyed(theirs, idOf);
  const isSettled = yield* settledIn(yield* filter(ours, (task) => !theirIds.has(task.id)));
  const newer = yield* newerThan(ours, theirs);
  const news = yield* filter(newer, (task) => ourIds.has(task.id) || !isSettled(task));
  const taken = yield* keyed(news, idOf);
  const merged = (yield* filter(ours, (task) => !taken.has(task.id))).concat(news);
  const doneDates = yield* doneThrough(merged);
  const leaders = new Map<string, Task>();
  const detached: Task[] = [];
  const droppedIds: string[] = [];

  yield* forEach(yield* filter(merged, isActive), (task) => {
    const rival = leaders.get(task.seriesId);
    const leader = rival ? leaderOf(task, rival, doneDates.get(task.seriesId)) : task;
    leaders.set(task.seriesId, leader);
    if (!rival) return;
    const loser = leader === task ? rival : task;
    // Known to both sides, it was ticked or binned on one and has been brought back since.
    const isUntouched = loser.pristine && !(ourIds.has(loser.id) && theirIds.has(loser.id));
    if (!taken.has(loser.id)) {
      if (isUntouched) droppedIds.push(loser.id);
      else detached.push(detach(loser));
    } else if (isUntouched) taken.delete(loser.id);
    else taken.set(loser.id, detach(loser));
  });
  return { taken, detached, droppedIds };
}

/**
 * Points the backup's records at the phone's copy of a file wherever the two sides have a record
 * of it in common, so that a series still keeps one copy. A record's file never changes.
 */
export function* reuseFiles(ours: Attachment[], theirs: Attachment[]): Steps<Attachment[]> {
  const ourRecords = yield* keyed(ours, idOf);
  const sameFiles = new Map<string, string>();
  yield* forEach(theirs, ({ id, localPath }) => {
    const ourFile = ourRecords.get(id)?.localPath;
    if (ourFile) sameFiles.set(localPath, ourFile);
  });
  return yield* map(theirs, (record) => ({
    ...record,
    localPath: sameFiles.get(record.localPath) ?? record.localPath,
  }));
}
