import type { Task } from '@/domain/tasks/task';
import type { Crowd } from './rings';

export type Seat =
  /** A task that is gone keeps its seat empty. */
  | { kind: 'task'; task: Task; isGone: boolean }
  /** The "+N" that stands for the tasks without a seat. */
  | { kind: 'more' }
  | null;

const keyOf = (seat: Seat): string | undefined =>
  seat?.kind === 'task' ? seat.task.id : seat?.kind;

export const seatedTasks = (seats: Seat[]): Task[] =>
  seats.flatMap((seat) => (seat?.kind === 'task' && !seat.isGone ? [seat.task] : []));

/**
 * Gives `count` seats to the soonest tasks, and never moves one that has a seat. While
 * `isHolding`, no seat changes hands either, so a second tap cannot complete another task and Undo
 * puts a task back where it was.
 */
export function seatCrowd(before: Seat[], crowd: Crowd, count: number, isHolding: boolean): Seat[] {
  const present = crowd.tasks.map((task): Seat => ({ kind: 'task', task, isGone: false }));
  const wanted: Seat[] =
    crowd.total > count ? [...present.slice(0, count - 1), { kind: 'more' }] : present;

  const seats = Array.from({ length: count }, (_, index): Seat => {
    const seat = before[index];
    if (!seat) return null;
    const same = (isHolding ? present : wanted).find((other) => keyOf(other) === keyOf(seat));
    if (same || !isHolding) return same ?? null;
    return seat.kind === 'task' ? { ...seat, isGone: true } : seat;
  });
  const waiting = wanted.filter((seat) => !seats.some((other) => keyOf(other) === keyOf(seat)));
  return seats.map((seat) => seat ?? waiting.shift() ?? null);
}
