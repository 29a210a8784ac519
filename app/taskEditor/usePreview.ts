import { useMemo } from 'react';
import type { Located } from '@/domain/series/occurrences';
import { previewEdit } from '@/domain/tasks/applyEdit';
import { newDraft } from '@/domain/tasks/draft';
import type { TaskDraft } from '@/domain/tasks/draft';
import { draftErrors } from '@/domain/tasks/draftErrors';
import { useNow } from '@/stores/now';

/** What saving would make of the schedule, or null if it has an error. Typing does not redo it. */
export function usePreview(
  saved: Located | null,
  { slot, dueDate, dueTime, repeat, reminders }: TaskDraft,
): Located | null {
  const now = useNow();
  return useMemo(() => {
    const draft = { ...newDraft(), slot, dueDate, dueTime, repeat, reminders };
    const errors = draftErrors(draft);
    if (errors.dueDate || errors.repeat || errors.reminders) return null;
    return previewEdit(saved, draft, now);
  }, [saved, slot, dueDate, dueTime, repeat, reminders, now]);
}
