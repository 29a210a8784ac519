import type { Located } from '@/domain/series/occurrences';
import type { TaskDraft } from '@/domain/tasks/draft';
import type { DraftErrors } from '@/domain/tasks/draftErrors';
import type { LoadedTask } from '@/services/tasks/editing';

export interface RowProps {
  draft: TaskDraft;
  errors: DraftErrors;
  setDraft: (revise: (current: TaskDraft) => TaskDraft) => void;
}

export interface ScheduleRowProps extends RowProps {
  /** Null for a new task. */
  saved: LoadedTask | null;
  /** Null while the schedule has an error. */
  preview: Located | null;
}
