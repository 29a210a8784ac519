import { laterOccurrences, ownOccurrence, reminderEpochMs } from '@/domain/tasks/schedule';
import type { Occurrence } from '@/domain/tasks/schedule';
import type { TaskSchedule } from '@/domain/tasks/task';
import { DAY_MS, fromDayNumber, MINUTE_MS } from '@/domain/time/localDate';

export interface Reminder {
  due: Occurrence;
  offsetMin: number;
  fireAt: number;
}

/** A task's reminders that fall after `afterMs`, soonest first. Endless unless the rule ends. */
export function* remindersAfter(
  task: TaskSchedule,
  afterMs: number,
  zone: string,
): Generator<Reminder> {
  const offsetMin = task.reminderOffsetMin;
  const ownDue = ownOccurrence(task);
  if (offsetMin === null || !ownDue) return;

  const ownFireAt = reminderEpochMs(ownDue, offsetMin, zone);
  let own = ownFireAt > afterMs ? { due: ownDue, offsetMin, fireAt: ownFireAt } : null;
  if (task.repeat) {
    const earliestDue = fromDayNumber(Math.floor((afterMs + offsetMin * MINUTE_MS) / DAY_MS) - 1);
    for (const due of laterOccurrences(task, earliestDue)) {
      const fireAt = reminderEpochMs(due, offsetMin, zone);
      // An occurrence moved onto a later one rings with it, as one.
      if (fireAt <= afterMs || fireAt === ownFireAt) continue;
      if (own && own.fireAt < fireAt) {
        yield own;
        own = null;
      }
      yield { due, offsetMin, fireAt };
    }
  }
  if (own) yield own;
}

export const nextReminder = (task: TaskSchedule, afterMs: number, zone: string): Reminder | null =>
  remindersAfter(task, afterMs, zone).next().value ?? null;
