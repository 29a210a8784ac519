import { occurrenceId } from '@/domain/series/slot';
import type { OccurrenceName } from '@/domain/series/slot';
import type { TaskDraft } from '@/domain/tasks/draft';
import type { TaskEdit } from '@/domain/tasks/edit';
import { remindersOfRow, ruleOfRow, slotOfRow } from './version1Rows';
import type { Version1Task } from './version1Rows';

type Version1Draft = Version1Task & Pick<TaskDraft, 'attachments'>;

export interface Version1Edit {
  task: Version1Task | null;
  initial: Version1Draft;
  draft: Version1Draft;
}

function upgradeDraft(draft: Version1Draft): TaskDraft {
  const { title, body, color, alertStyle, attachments, dueDate, dueTime } = draft;
  const schedule = { dueDate, dueTime, slot: slotOfRow(draft), repeat: ruleOfRow(draft) };
  const reminders = remindersOfRow(draft);
  return {
    title,
    body,
    color,
    alertStyle,
    attachments,
    reminders,
    keepRemindingMin: null,
    ...schedule,
  };
}

/** An editor that version 1 was ended in. `names` says what each row became, by its id. */
export function upgradeEdit(
  { task, initial, draft }: Version1Edit,
  names: Map<string, OccurrenceName>,
): TaskEdit {
  const name = task && names.get(task.id);
  return {
    task: name ? { id: occurrenceId(name), hasOwnContent: task.status === 'done' } : null,
    initial: upgradeDraft(initial),
    draft: upgradeDraft(draft),
  };
}
