import { findActiveInSeries, findTask, putTasks } from '@/data/tasks';
import { detach } from '@/domain/tasks/series';
import { stampAfter, toInstant } from '@/domain/time/moment';
import { commit } from '@/services/core';
import type { Core } from '@/services/core';

export const binTask = (core: Core, id: string): Promise<void> =>
  commit(core, ['tasks'], async (tx, now) => {
    const task = await findTask(tx, id);
    if (!task || task.deletedAt) return;
    const updatedAt = stampAfter(task.updatedAt, now);
    await putTasks(tx, [
      { ...task, deletedAt: toInstant(now.epochMs), snoozedUntil: null, updatedAt },
    ]);
  });

export const restoreTask = (core: Core, id: string): Promise<void> =>
  commit(core, ['tasks'], async (tx, now) => {
    const task = await findTask(tx, id);
    if (!task?.deletedAt) return;
    const restored = { ...task, deletedAt: null, updatedAt: stampAfter(task.updatedAt, now) };
    const hasRival = task.status === 'open' && (await findActiveInSeries(tx, task.seriesId));
    await putTasks(tx, [hasRival ? detach(restored) : restored]);
  });
