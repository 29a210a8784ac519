import type { LocalDate } from '@/domain/time/localDate';
import { epochMsAt, wallClockAt } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import { alarmId, alarmTarget, reminderRequest } from './alarm';
import type { AlarmRecord, RemindedTask } from './alarm';
import { hasRung, indexBySeries, isStillWanted } from './records';
import { remindersAfter } from './taskReminders';

/** The latest reminder of a series that came due while the app was not open. */
export interface MissedReminder {
  seriesId: string;
  occurrenceDate: LocalDate;
  fireAt: number;
}

export type LastOpen = Pick<Moment, 'epochMs' | 'zone'>;

/** Read from the tasks as well as the records, to catch reminders that were never armed. */
export function remindersSince(
  lastOpen: LastOpen,
  now: Moment,
  tasks: RemindedTask[],
  records: AlarmRecord[],
): MissedReminder[] {
  // After a flight east, the hours that the clock jumped over count as time away.
  const sameTimeHere =
    lastOpen.zone === now.zone
      ? Infinity
      : epochMsAt(wallClockAt(lastOpen.epochMs, lastOpen.zone), now.zone);
  const since = Math.min(lastOpen.epochMs, sameTimeHere);
  const latest = new Map<string, MissedReminder>();
  const note = (seriesId: string, occurrenceDate: LocalDate, fireAt: number): void => {
    if (fireAt > (latest.get(seriesId)?.fireAt ?? -Infinity)) {
      latest.set(seriesId, { seriesId, occurrenceDate, fireAt });
    }
  };

  const rungAs = new Map(records.filter(hasRung).map(({ id, request }) => [id, request]));
  for (const task of tasks) {
    const { seriesId, snoozedUntil } = task;
    for (const { due, offsetMin, fireAt } of remindersAfter(task, since, now.zone)) {
      if (fireAt > now.epochMs) break;
      const { occurrenceDate } = due;
      const id = alarmId({ seriesId, occurrenceDate, isSnooze: false });
      // After travel, only the record knows when one that was armed came due.
      if (rungAs.get(id) !== reminderRequest(due, offsetMin))
        note(seriesId, occurrenceDate, fireAt);
    }
    const snoozeAt = snoozedUntil ? Date.parse(snoozedUntil) : Infinity;
    if (task.occurrenceDate && snoozeAt > lastOpen.epochMs && snoozeAt <= now.epochMs) {
      note(seriesId, task.occurrenceDate, snoozeAt);
    }
  }
  const tasksBySeries = indexBySeries(tasks);
  for (const record of records) {
    if (record.state !== 'rung' || record.fireAt <= lastOpen.epochMs) continue;
    const target = alarmTarget(record.id);
    if (target && isStillWanted(record, tasksBySeries)) {
      note(target.seriesId, target.occurrenceDate, record.fireAt);
    }
  }
  return [...latest.values()];
}
