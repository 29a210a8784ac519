import { nextReminder, remindersOf } from '@/domain/reminders/taskReminders';
import { repeatInBrief } from '@/domain/repeats/repeatWords';
import { openAfter } from '@/domain/series/listing';
import type { Located } from '@/domain/series/occurrences';
import type { Due } from '@/domain/series/slot';
import { dayAndMonth, onDayAt, shortDate } from '@/domain/time/dateWords';
import type { LocalDate } from '@/domain/time/localDate';
import { momentAt } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import { capitalised } from '@/domain/words';
import type { Schedule } from './draft';
import type { Task } from './task';

/** "Tue 5 Jan 07:00" */
export const dueInWords = ({ dueDate, dueTime }: Due, today: LocalDate): string =>
  dueDate ? `${shortDate(dueDate, today)} ${dueTime ?? ''}`.trim() : 'No date';

/** The title, and for a repeat which one it is: "tablets, Tue 5 Jan 08:00". */
export const taskName = (task: Task, today: LocalDate): string =>
  task.repeat ? `${task.title}, ${dueInWords(task, today)}` : task.title;

/** "Missed", "Done at 08:05", or if that was not on its own day, "Done yesterday at 08:05". */
export function statusInWords({ status, completedAt, dueDate }: Task, now: Moment): string {
  if (status !== 'done' || !completedAt) return capitalised(status);
  const ticked = momentAt(Date.parse(completedAt), now.zone);
  return `Done ${ticked.date === dueDate ? `at ${ticked.time}` : onDayAt(ticked, now.date)}`;
}

/** The date is left out where a heading already gives it. */
export function whenInBrief(due: Due, today: LocalDate, withDate: boolean): string {
  if (!due.dueDate) return '';
  return withDate ? dueInWords(due, today) : (due.dueTime ?? 'All day');
}

/** "Tue 5 Jan 07:00 · every 2 weeks" */
export function scheduleInBrief(
  schedule: Omit<Schedule, 'slot'>,
  today: LocalDate,
  withDate: boolean,
): string {
  const when = whenInBrief(schedule, today, withDate);
  return when && schedule.repeat ? `${when} · ${repeatInBrief(schedule.repeat)}` : when;
}

/** "Then 19 Jan, 2 Feb, 16 Feb" */
export function nextDatesInWords({ timeline, occurrence }: Located, now: Moment): string {
  const dates = openAfter(timeline, occurrence, 3, now).flatMap(({ dueDate }) =>
    dueDate ? dayAndMonth(dueDate, now.date) : [],
  );
  return dates.length > 0 ? `Then ${dates.join(', ')}` : 'This is the last one';
}

/** "Rings tomorrow at 06:50" */
export function ringInWords({ timeline, occurrence }: Located, now: Moment): string {
  const { reminders } = timeline.series;
  if (occurrence.status === 'done') return 'Done, so it will not ring';
  if (occurrence.status === 'skipped') return 'Skipped, so it will not ring';
  if (!occurrence.dueDate || reminders.length === 0) return 'No reminder';
  const when = (fireAt: number): string => onDayAt(momentAt(fireAt, now.zone), now.date);
  const ahead = remindersOf(occurrence, reminders, now).filter(
    ({ fireAt }) => fireAt > now.epochMs,
  );
  if (ahead.length > 0) return `Rings ${when(Math.min(...ahead.map(({ fireAt }) => fireAt)))}`;
  const next = nextReminder(timeline, now);
  return next ? `The next one rings ${when(next.fireAt)}` : 'The time for this reminder has passed';
}
