import { ATTACHMENTS_PER_TASK } from '@/constants/limits';
import { isActive } from '@/domain/tasks/task';
import type { Backup } from './format';

const areDistinct = (values: string[]): boolean => new Set(values).size === values.length;

/** Whether records that are each sound also agree with one another. */
export function isConsistent({ tasks, notes, attachments }: Backup): boolean {
  const owners = new Map(attachments.map(({ id, taskId }) => [id, taskId]));
  const listed = tasks.flatMap((task) => task.attachmentIds);
  return (
    areDistinct([...tasks, ...notes].map((record) => record.id)) &&
    areDistinct(tasks.filter(isActive).map((task) => task.seriesId)) &&
    areDistinct(listed) &&
    listed.length === attachments.length &&
    tasks.every(
      ({ id, attachmentIds }) =>
        attachmentIds.length <= ATTACHMENTS_PER_TASK &&
        attachmentIds.every((attachmentId) => owners.get(attachmentId) === id),
    )
  );
}
