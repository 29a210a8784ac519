import { anchorRule } from '@/domain/repeats/rule';
import type { Frequency } from '@/domain/repeats/rule';
import { newDraft } from '@/domain/tasks/draft';
import type { TaskDraft } from '@/domain/tasks/draft';
import type { Core } from '@/services/core';
import { addTask } from '@/services/tasks/editing';

/** Adds a task with no reminder. `every` makes it repeat. */
export function addDue(
  core: Core,
  title: string,
  dueDate: string | null,
  { every, ...fields }: Partial<TaskDraft> & { every?: Frequency } = {},
) {
  const repeat = every
    ? anchorRule({ freq: every, interval: 1, weekdays: [], until: null }, dueDate, 1)
    : null;
  return addTask(core, newDraft({ title, dueDate, reminders: [], repeat, ...fields }));
}
