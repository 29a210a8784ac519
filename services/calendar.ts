import { countDueByColor, notesCreatedOn, recurringIn, timelinesOn } from '@/data/calendar';
import { holidaysIn } from '@/data/holidays';
import { markDays, tasksOfDay } from '@/domain/calendar/days';
import type { DayMarks } from '@/domain/calendar/days';
import { weeksOnShow } from '@/domain/calendar/period';
import type { Period } from '@/domain/calendar/period';
import type { Holiday } from '@/domain/holidays/holiday';
import type { NoteSummary } from '@/domain/notes/note';
import { hasSlotOn } from '@/domain/series/phases';
import type { Task } from '@/domain/tasks/task';
import type { LocalDate } from '@/domain/time/localDate';
import { query } from './core';
import type { Core } from './core';

/** A period's grid, and what the panel lists for the day that is open. */
export interface CalendarPage extends Period {
  weeks: LocalDate[][];
  marks: Map<LocalDate, DayMarks>;
  holidays: Holiday[];
  tasks: Task[];
  notes: NoteSummary[];
}

/** `country` is null when holidays are off. */
export function loadCalendar(
  core: Core,
  period: Period,
  country: string | null,
): Promise<CalendarPage> {
  const { date } = period;
  const weeks = weeksOnShow(period);
  const range = { from: weeks[0]?.[0] ?? date, to: weeks.at(-1)?.at(-1) ?? date };
  return query(core, async (sql, now) => {
    const recurring = await recurringIn(sql, range);
    const counts = await countDueByColor(sql, range);
    const marks = markDays(range, counts, recurring, await holidaysIn(sql, country, range));
    const recurringIds = recurring.flatMap(({ id, phases }) => (hasSlotOn(phases, date) ? id : []));
    return {
      ...period,
      weeks,
      marks,
      holidays: marks.get(date)?.holidays ?? [],
      tasks: tasksOfDay(date, await timelinesOn(sql, date, recurringIds), now),
      notes: await notesCreatedOn(sql, date, now.zone),
    };
  });
}
