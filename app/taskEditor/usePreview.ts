import { useMemo } from 'react';
import { Refusal } from '@/domain/errors';
import type { Located } from '@/domain/series/occurrences';
import { previewEdit } from '@/domain/tasks/applyEdit';
import { newDraft } from '@/domain/tasks/draft';
import type { TaskDraft } from '@/domain/tasks/draft';
import { draftErrors } from '@/domain/tasks/draftErrors';
import { useNow } from '@/stores/now';

interface Outcome {
  /** Null if the schedule has an error, or is refused. */
  preview: Located | null;
  /** Why the series cannot take a rule that is sound by itself. */
  refusal?: string;
}

/** What saving would make of the schedule. Typing does not redo it. */
export function usePreview(
  saved: Located | null,
  { slot, dueDate, dueTime, repeat, reminders, keepRemindingMin }: TaskDraft,
): Outcome {
  const now = useNow();
  return useMemo(() => {
    const draft = { ...newDraft(), slot, dueDate, dueTime, repeat, reminders, keepRemindingMin };
    const errors = draftErrors(draft);
    if (errors.dueDate || errors.repeat || errors.reminders) return { preview: null };
    try {
      return { preview: previewEdit(saved, draft, now) };
    } catch (error) {
      if (error instanceof Refusal) return { preview: null, refusal: error.message };
      throw error;
    }
  }, [saved, slot, dueDate, dueTime, repeat, reminders, keepRemindingMin, now]);
}
