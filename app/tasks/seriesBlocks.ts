import type { Task } from '@/domain/tasks/task';
import type { Neighbours } from '@/services/tasks/ordering';

/** Rows that are lifted as one. */
export type Block = [Task, ...Task[]];

/** A series' open rows are one block. Its done ones can be thousands, so each is its own. */
export function blocksOf(tasks: Task[]): Block[] {
  const blocks: Block[] = [];
  for (const task of tasks) {
    const last = blocks.at(-1);
    if (task.status === 'open' && last?.[0].seriesId === task.seriesId) last.push(task);
    else blocks.push([task]);
  }
  return blocks;
}

const seriesIn = (tasks: Task[]): string[] => [...new Set(tasks.map(({ seriesId }) => seriesId))];

/** The series that is `steps` below this one, or above it if negative. */
export function seriesBeside(tasks: Task[], seriesId: string, steps: number): string | undefined {
  const order = seriesIn(tasks);
  return order[order.indexOf(seriesId) + steps];
}

/** The list once all rows of a series have gone past all those of another. */
export function moveSeriesPast(
  tasks: Task[],
  seriesId: string,
  otherId: string,
): { tasks: Task[]; neighbours: Neighbours } {
  const before = seriesIn(tasks);
  const place = before.indexOf(otherId);
  const order = before.filter((id) => id !== seriesId);
  order.splice(place, 0, seriesId);
  const places = new Map(order.map((id, index) => [id, index]));
  return {
    tasks: [...tasks].sort((a, b) => places.get(a.seriesId)! - places.get(b.seriesId)!),
    neighbours: { aboveId: order[place - 1] ?? null, belowId: order[place + 1] ?? null },
  };
}
