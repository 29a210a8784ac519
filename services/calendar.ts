import { countDueByColor, notesCreatedOn, tasksDueOn, tasksRepeatingBy } from '@/data/calendar';
import { holidaysIn } from '@/data/holidays';
import { markDays, tasksOfDay } from '@/domain/calendar/days';
import type { DayMarks, DayTask } from '@/domain/calendar/days';
import { weeksOnShow } from '@/domain/calendar/period';
import type { Period } from '@/domain/calendar/period';
import type { Holiday } from '@/domain/holidays/holiday';
import type { NoteSummary } from '@/domain/notes/note';
import type { LocalDate } from '@/domain/time/localDate';
import type { Core } from './core';

/** A period's grid, and what the panel lists for the day that is open. */
export interface CalendarPage extends Period {
  weeks: LocalDate[][];
  marks: Map<LocalDate, DayMarks>;
  holidays: Holiday[];
  tasks: DayTask[];
  notes: NoteSummary[];
}

/** `country` is null when holidays are off. */
export async function loadCalendar(
  { db, clock }: Core,
  period: Period,
  country: string | null,
): Promise<CalendarPage> {
  const { date } = period;
  const weeks = weeksOnShow(period);
  const range = { from: weeks[0]?.[0] ?? date, to: weeks.at(-1)?.at(-1) ?? date };
  const [counts, repeating, holidays, due, notes] = await Promise.all([
    countDueByColor(db, range),
    tasksRepeatingBy(db, range.to),
    holidaysIn(db, country, range),
    tasksDueOn(db, date),
    notesCreatedOn(db, date, clock.now().zone),
  ]);
  const marks = markDays(range, counts, repeating, holidays);
  return {
    ...period,
    weeks,
    marks,
    holidays: marks.get(date)?.holidays ?? [],
    tasks: tasksOfDay(date, due, repeating),
    notes,
  };
}
