import { useState } from 'react';
import { changesBetween } from '@/domain/changesBetween';
import type { TaskDraft } from '@/domain/tasks/draft';
import type { TaskEdit } from '@/domain/tasks/edit';
import type { RowProps } from './rowProps';

/**
 * An edit as it goes on. If what is stored changes meanwhile, the user's changes are laid over that,
 * just as saving will lay them.
 */
export function useDraft(
  opened: TaskEdit,
  stored: TaskDraft | undefined,
): [TaskEdit, RowProps['setDraft']] {
  const [edit, setEdit] = useState(opened);
  if (stored && stored !== edit.initial) {
    const draft = { ...stored, ...changesBetween(edit.initial, edit.draft) };
    setEdit({ ...edit, initial: stored, draft });
  }
  return [edit, (revise) => setEdit((current) => ({ ...current, draft: revise(current.draft) }))];
}
