import type { Frequency } from '@/domain/repeats/rule';
import { newDraft } from '@/domain/tasks/draft';
import type { TaskDraft } from '@/domain/tasks/draft';
import { stageFile } from '@/services/attachments/attaching';
import type { Core } from '@/services/core';
import { addTask } from '@/services/tasks/editing';
import { pickedFile } from './memoryFiles';
import { repeating as repeatingFrom } from './sampleTasks';

/** Saves a task with a file for each entry of `files`, a map from name to content. */
export async function addTaskWithFiles(
  core: Core,
  fields: Partial<TaskDraft>,
  files: Record<string, string | Uint8Array> = {},
) {
  const attachments = [];
  for (const [name, content] of Object.entries(files)) {
    attachments.push(await stageFile(core, pickedFile(name, content), attachments.length));
  }
  return addTask(core, newDraft({ ...fields, attachments }));
}

export const repeating = (freq: Frequency, dueDate = '2027-01-04'): Partial<TaskDraft> => ({
  ...repeatingFrom(freq, dueDate),
  dueTime: '20:00',
});
