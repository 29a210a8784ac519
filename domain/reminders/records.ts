import { nextOccurrence } from '@/domain/repeats/occurrences';
import { ownOccurrence } from '@/domain/tasks/schedule';
import type { Occurrence } from '@/domain/tasks/schedule';
import { addDays, DAY_MS } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { alarmTarget, reminderRequest } from './alarm';
import type { AlarmRecord, RemindedTask } from './alarm';

/** No two zones' clocks are further apart than this. */
export const WIDEST_ZONE_GAP_MS = 26 * 3_600_000;

export const hasRung = (record: AlarmRecord): boolean =>
  record.state === 'rung' || record.state === 'cleared';

/** The occurrence of an open task that falls on `date` in its series, if it is still to be done. */
function pendingOccurrence(task: RemindedTask, date: LocalDate): Occurrence | null {
  if (!task.occurrenceDate || date < task.occurrenceDate) return null;
  if (date === task.occurrenceDate) return ownOccurrence(task);
  const isInRule = task.repeat && nextOccurrence(task.repeat, addDays(date, -1)) === date;
  return isInRule ? { occurrenceDate: date, dueDate: date, dueTime: task.occurrenceTime } : null;
}

export const indexBySeries = (tasks: RemindedTask[]): Map<string, RemindedTask> =>
  new Map(tasks.map((task) => [task.seriesId, task]));

/** False once the record's task was completed, deleted or moved. */
export function isStillWanted(
  record: AlarmRecord,
  tasksBySeries: Map<string, RemindedTask>,
): boolean {
  const target = alarmTarget(record.id);
  const task = target && tasksBySeries.get(target.seriesId);
  if (!task) return false;
  if (target.isSnooze) {
    return record.request === task.snoozedUntil && target.occurrenceDate === task.occurrenceDate;
  }
  const due = pendingOccurrence(task, target.occurrenceDate);
  const offsetMin = task.reminderOffsetMin;
  return due !== null && offsetMin !== null && record.request === reminderRequest(due, offsetMin);
}

/** By then no zone can put the record's occurrence ahead again. */
export const isForgettable = (record: AlarmRecord, now: Moment): boolean =>
  record.fireAt < now.epochMs - 3 * DAY_MS;
