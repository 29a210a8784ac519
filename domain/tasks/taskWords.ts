import { repeatInBrief } from '@/domain/repeats/repeatWords';
import { positionInWords } from '@/domain/series/positionWords';
import type { Due } from '@/domain/series/slot';
import { onDayAt, shortDate } from '@/domain/time/dateWords';
import type { LocalDate, LocalTime } from '@/domain/time/localDate';
import { momentAt } from '@/domain/time/moment';
import type { Now, Wording } from '@/domain/time/moment';
import { timeInWords } from '@/domain/time/timeWords';
import type { TimeStyle } from '@/domain/time/timeWords';
import { capitalised } from '@/domain/words';
import type { Task } from './task';

/** "Tue 5 Jan 07:00" */
export function dueInWords({ dueDate, dueTime }: Due, { date, timeStyle }: Wording): string {
  if (!dueDate) return 'No date';
  return `${shortDate(dueDate, date)}${dueTime ? ` ${timeInWords(dueTime, timeStyle)}` : ''}`;
}

/** "07:00" or "All day" */
export const dueTimeInWords = (time: LocalTime | null, style: TimeStyle): string =>
  time ? timeInWords(time, style) : 'All day';

/** Its rule has several times a day, so its date alone would not say which it is. */
export const isOneOfSeveral = ({ repeat, dueTime }: Pick<Task, 'repeat' | 'dueTime'>): boolean =>
  !!dueTime && !!repeat && repeat.times.length > 1;

/** The title, and for a repeat which one it is: "tablets, Tue 5 Jan 08:00". */
export const taskName = (task: Task, wording: Wording): string =>
  task.repeat ? `${task.title}, ${dueInWords(task, wording)}` : task.title;

/** "Missed", "Done at 08:05", or if that was not on its own day, "Done yesterday at 08:05". */
export function statusInWords({ status, completedAt, dueDate }: Task, now: Now): string {
  if (status !== 'done' || !completedAt) return capitalised(status);
  const ticked = momentAt(Date.parse(completedAt), now.zone);
  if (ticked.date !== dueDate) return `Done ${onDayAt(ticked, now)}`;
  return `Done at ${timeInWords(ticked.time, now.timeStyle)}`;
}

/** The date is left out where a heading already gives it. */
export function whenInBrief(due: Due, wording: Wording, withDate: boolean): string {
  if (!due.dueDate) return '';
  return withDate ? dueInWords(due, wording) : dueTimeInWords(due.dueTime, wording.timeStyle);
}

/** "dose 2 of 3 today", "day 4 of 7" */
export const placeInSeries = ({ position, dueDate }: Task, today: LocalDate): string[] =>
  positionInWords(position, dueDate === today);

/** "monthly", "3 of 10". A count of doses or days says "daily" by itself. */
export function seriesInBrief(task: Task, today: LocalDate): string[] {
  const { repeat, position } = task;
  if (!repeat) return [];
  const isDaily = repeat.freq === 'daily' && repeat.interval === 1 && !repeat.fromCompletion;
  const isImplied = isDaily && position?.counts.some(({ unit }) => ['dose', 'day'].includes(unit));
  return [...(isImplied ? [] : [repeatInBrief(repeat)]), ...placeInSeries(task, today)];
}

/** "Tue 5 Jan 07:00 · every 2 weeks" */
export function scheduleInBrief(task: Task, wording: Wording, withDate: boolean): string {
  const when = whenInBrief(task, wording, withDate);
  return when && [when, ...seriesInBrief(task, wording.date)].join(' · ');
}
