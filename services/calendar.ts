import {
  countDueByColor,
  notesCreatedOn,
  repeatingTasksBefore,
  seriesBefore,
  tasksDueOn,
} from '@/data/calendar';
import { holidaysIn } from '@/data/holidays';
import { markDays, tasksOfDay } from '@/domain/calendar/days';
import type { DayMarks, DayTask } from '@/domain/calendar/days';
import type { DateRange } from '@/domain/calendar/period';
import type { Holiday } from '@/domain/holidays/holiday';
import type { NoteSummary } from '@/domain/notes/note';
import type { LocalDate } from '@/domain/time/localDate';
import type { Core } from './core';

export interface Day {
  date: LocalDate;
  holidays: Holiday[];
  tasks: DayTask[];
  notes: NoteSummary[];
}

/** The dots and holiday labels of a grid. `country` is null when holidays are off. */
export async function loadMarks(
  { db }: Core,
  range: DateRange,
  country: string | null,
): Promise<Map<LocalDate, DayMarks>> {
  const [due, repeating, holidays] = await Promise.all([
    countDueByColor(db, range),
    seriesBefore(db, range.to),
    holidaysIn(db, country, range),
  ]);
  return markDays(range, due, repeating, holidays);
}

export async function loadDay(
  { db, clock }: Core,
  date: LocalDate,
  country: string | null,
): Promise<Day> {
  const [holidays, due, repeating, notes] = await Promise.all([
    holidaysIn(db, country, { from: date, to: date }),
    tasksDueOn(db, date),
    repeatingTasksBefore(db, date),
    notesCreatedOn(db, date, clock.now().zone),
  ]);
  return { date, holidays, tasks: tasksOfDay(date, due, repeating), notes };
}
