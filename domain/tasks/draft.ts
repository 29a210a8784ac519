import type { RepeatRule } from '@/domain/repeats/rule';
import { slotOf } from '@/domain/series/slot';
import type { Due, Slot } from '@/domain/series/slot';
import type { AlertStyle, AttachedFile, Content } from './task';

export interface Schedule extends Due {
  /** Where the rule puts this occurrence. The due date and time differ after "Only this time". */
  slot: Slot;
  /** The rule from this occurrence on. */
  repeat: RepeatRule | null;
}

/** What the user can type or choose. */
export interface TaskDraft extends Schedule, Omit<Content, 'attachmentIds'> {
  reminders: number[];
  keepRemindingMin: number | null;
  alertStyle: AlertStyle;
  /** Already copied into the attachments folder. */
  attachments: AttachedFile[];
}

/** A task with a date is reminded at its due time unless `fields` says otherwise. */
export function newDraft(fields: Partial<TaskDraft> = {}): TaskDraft {
  const { dueDate = null, dueTime = null, repeat = null } = fields;
  return {
    title: '',
    body: '',
    color: 'violet',
    keepRemindingMin: null,
    alertStyle: 'default',
    attachments: [],
    reminders: dueDate ? [0] : [],
    ...fields,
    dueDate,
    dueTime,
    slot: slotOf({ dueDate, dueTime }),
    repeat:
      repeat && dueTime && repeat.times.length === 0 ? { ...repeat, times: [dueTime] } : repeat,
  };
}
