import { changesBetween } from '@/domain/changesBetween';
import { parsePhrase } from '@/domain/quickEntry/parsePhrase';
import { anchorRule } from '@/domain/repeats/rule';
import { positionInWords } from '@/domain/series/positionWords';
import { withDate, withRepeat, withTime } from '@/domain/tasks/scheduleEdits';
import { loadCalendar } from '@/services/calendar';
import { editTask, loadTask } from '@/services/tasks/editing';
import { loadHistory, loadTaskList } from '@/services/tasks/lists';
import { addTaskWithFiles } from './records';
import { createTestCore } from './testCore';

/** "01-05 08:00". The year shows only when it is not 2027. */
export const dueOf = ({ dueDate, dueTime }) =>
  [dueDate?.replace('2027-', '') ?? 'undated', dueTime].filter(Boolean).join(' ');

function dateAndTime(due: string) {
  const [date, time = null] = due.split(' ');
  return [date.length === 5 ? `2027-${date}` : date, time];
}

/** Someone with one repeating task, who does what the screens do. Dues are written as `dueOf` does. */
export async function userWith(phrase: string, fields = {}, files = {}, core = createTestCore()) {
  /** So that the clock does not jump under a sync. */
  const synced = (work) => work.finally(core.reminders.sync);
  const { task: parsed } = parsePhrase(phrase, { now: core.clock.now(), weekStart: 1 });
  const { seriesId } = await synced(addTaskWithFiles(core, { ...parsed, ...fields }, files));

  const day = async (due: string) =>
    (await loadCalendar(core, { view: 'day', date: dateAndTime(due)[0], weekStart: 1 }, null))
      .tasks;

  async function find(due: string) {
    const task = (await day(due)).find((each) => dueOf(each) === due && each.seriesId === seriesId);
    if (!task) throw new Error(`The Calendar has nothing at ${due}`);
    return task;
  }

  async function edit(due: string, change) {
    const { task, draft } = await loadTask(core, (await find(due)).id);
    return synced(
      editTask(core, task.id, changesBetween(draft, change(draft)), task.hasOwnContent),
    );
  }

  const rows = (filter = 'open', sort = 'due') => loadTaskList(core, { filter, sort, limit: 500 });

  return {
    core,
    seriesId,
    day,
    find,
    edit,
    rows,
    at: (due: string) => core.clock.set(dateAndTime(due).join('T')),
    /** Runs a service on the occurrence that the Calendar shows at `due`. */
    act: async (service, due: string) => synced(service(core, (await find(due)).id)),
    move: (due: string, to: string, scope: 'once' | 'onward') =>
      edit(due, (draft) => {
        const [date, time] = dateAndTime(to);
        const dated = date === draft.dueDate ? draft : withDate(draft, date, scope);
        return time === draft.dueTime ? dated : withTime(dated, time, scope);
      }),
    /** `changes` of null takes the repeat off. */
    setRule: (due: string, changes) =>
      edit(due, (draft) =>
        withRepeat(draft, changes && { ...draft.repeat, ...changes }, {
          now: core.clock.now(),
          weekStart: 1,
          isRunning: !!draft.repeat,
        }),
      ),
    list: async (filter?) => (await rows(filter)).map(dueOf),
    history: async () =>
      (await loadHistory(core, seriesId, 500)).tasks.map((task) => `${dueOf(task)} ${task.status}`),
    /** Each of a day's rows: "14:00 dose 2 of 3, day 4 of 7". */
    positions: async (due: string) =>
      (await day(due)).map(({ dueDate, dueTime, position }) =>
        `${dueTime} ${positionInWords(position, dueDate === core.clock.now().date).join(', ')}`.trim(),
      ),
    /** The next alarms that are armed. */
    async rings(count: number) {
      core.scheduler.ringDue(core.clock.epochMs);
      await core.reminders.sync();
      const pending = core.scheduler.pending().sort((a, b) => a.fireAt - b.fireAt);
      return pending
        .slice(0, count)
        .map(({ fireAt }) =>
          new Date(fireAt).toLocaleString('sv', { timeZone: core.clock.zone }).slice(5, 16),
        );
    },
  };
}

/** As `userWith`, for a rule that is set in the editor. */
export function userRepeating(first: string, pattern) {
  const [dueDate, dueTime] = dateAndTime(first);
  return userWith('task', { dueDate, dueTime, repeat: anchorRule(pattern, dueDate, 1) });
}
