// What the user can do, through the services that the screens call.
import { Refusal } from '@/domain/errors';
import { anchorRule } from '@/domain/repeats/rule';
import type { RepeatPattern } from '@/domain/repeats/rule';
import { newDraft } from '@/domain/tasks/draft';
import { withRepeat, withTime } from '@/domain/tasks/scheduleEdits';
import type { Core } from '@/services/core';
import { addTask } from '@/services/tasks/editing';
import { moveTask, saveInEditor } from '@/testing/story/screens';
import { dateText, dueText, timeText } from '../model/days';
import type { Due } from '../model/days';
import type { Rule } from '../model/rule';

export type { Core, Ports } from '@/services/core';
export { changeSettings } from '@/services/settings';
export { undoChange, undoRevisions } from '@/services/tasks/acting';
export type { TaskChange } from '@/services/tasks/acting';
export { deleteSeriesOf, deleteTask, restoreTask } from '@/services/tasks/binning';
export {
  completeAll,
  completeTask,
  reopenTask,
  skipAll,
  skipTask,
} from '@/services/tasks/completion';
export { reorderSeries } from '@/services/tasks/ordering';
export { snoozeTask } from '@/services/tasks/snoozing';

const MONDAY = 1;

/** What the Repeat sheet hands over. It is not told what the model expects the rule to count from. */
const chosen = ({ countsFrom: _, times, until, ...choices }: Rule) =>
  ({
    ...choices,
    times: times.flatMap((time) => timeText(time) ?? []),
    until: dateText(until),
  }) as RepeatPattern;

export function create(core: Core, fields: object, { day, time }: Due, rule: Rule | null) {
  const dueDate = dateText(day);
  const repeat = rule && anchorRule(chosen(rule), dueDate, MONDAY);
  return addTask(core, newDraft({ ...fields, dueDate, dueTime: timeText(time), repeat }));
}

export const setFields = (fields: object) => (core: Core, id: string) =>
  saveInEditor(core, id, (draft) => ({ ...draft, ...fields }));

export const setDate = (due: Due, isOnward: boolean) => (core: Core, id: string) =>
  moveTask(core, id, dueText(due), isOnward);

/** With `time`, that is changed from now on in the same save. */
export const setRepeat = (rule: Rule | null, time?: number | null) => (core: Core, id: string) =>
  saveInEditor(core, id, (loaded) => {
    const draft = time === undefined ? loaded : withTime(loaded, timeText(time));
    const context = { now: core.clock.now(), weekStart: MONDAY, isRunning: draft.repeat !== null };
    return withRepeat(draft, rule && chosen(rule), context);
  });

export const isRefusal = (error: unknown) => error instanceof Refusal;
