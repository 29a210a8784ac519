import type { Dispatch, SetStateAction } from 'react';
import type { DraftErrors, TaskDraft } from '@/domain/tasks/draft';

export interface RowProps {
  draft: TaskDraft;
  errors: DraftErrors;
  setDraft: Dispatch<SetStateAction<TaskDraft>>;
}
