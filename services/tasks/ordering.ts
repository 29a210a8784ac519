import { orderAfter, orderOf, renumberTasks, setOrder } from '@/data/taskOrder';
import type { Sql } from '@/domain/ports/database';
import { orderBetween } from '@/domain/tasks/manualOrder';
import type { Core } from '@/services/core';

export interface Neighbours {
  aboveId: string | null;
  belowId: string | null;
}

async function placeBetween(tx: Sql, { aboveId, belowId }: Neighbours): Promise<number | null> {
  const above = aboveId ? await orderOf(tx, aboveId) : null;
  if (belowId) return orderBetween(above, await orderOf(tx, belowId));
  // The last row on screen may not be the last task: more load on scrolling.
  return orderBetween(above, above === null ? null : await orderAfter(tx, above));
}

/** The ids are those of series, whose rows move together. */
export async function reorderSeries(core: Core, id: string, neighbours: Neighbours): Promise<void> {
  await core.db.transaction(async (tx) => {
    let order = await placeBetween(tx, neighbours);
    if (order === null) {
      await renumberTasks(tx);
      order = await placeBetween(tx, neighbours);
    }
    if (order !== null) await setOrder(tx, id, order);
  });
  core.changes.announce('tasks');
}
