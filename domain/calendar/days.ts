import type { Holiday } from '@/domain/holidays/holiday';
import { occurrencesOf } from '@/domain/series/occurrences';
import { forEachSlot } from '@/domain/series/phases';
import type { Series, Timeline } from '@/domain/series/series';
import type { Slot } from '@/domain/series/slot';
import { soonestFirst, TASK_COLORS } from '@/domain/tasks/task';
import type { Task, TaskColor } from '@/domain/tasks/task';
import { taskOf } from '@/domain/tasks/taskOf';
import type { ShownSeries } from '@/domain/tasks/taskOf';
import type { LocalDate } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import type { DateRange } from './period';

/** How many tasks of one colour are due on a day. */
export interface ColorCount {
  date: LocalDate;
  /** Its place in `TASK_COLORS`. */
  colorRank: number;
  count: number;
}

/** As much of a repeat as its dots need, which show no state. */
export interface Recurring extends Pick<Series, 'id' | 'color' | 'phases'> {
  /** These are counted where they are due, or not at all. */
  storedSlots: Slot[];
}

/** What a cell of the grid shows. */
export interface DayMarks {
  taskCount: number;
  colors: Partial<Record<TaskColor, number>>;
  holidays: Holiday[];
}

/** Days with nothing on them are left out. */
export function markDays(
  range: DateRange,
  due: ColorCount[],
  recurring: Recurring[],
  holidays: Holiday[],
): Map<LocalDate, DayMarks> {
  const days = new Map<LocalDate, DayMarks>();
  function marksOf(date: LocalDate): DayMarks {
    let marks = days.get(date);
    if (!marks) days.set(date, (marks = { taskCount: 0, colors: {}, holidays: [] }));
    return marks;
  }
  function add(date: LocalDate, color: TaskColor, count: number): void {
    const marks = marksOf(date);
    marks.taskCount += count;
    marks.colors[color] = (marks.colors[color] ?? 0) + count;
  }
  for (const { date, colorRank, count } of due) add(date, TASK_COLORS[colorRank]!, count);
  for (const { color, phases, storedSlots } of recurring) {
    const stored = new Set(storedSlots);
    forEachSlot(phases, range.from, range.to, (slot, date) => {
      if (stored.size === 0 || !stored.has(slot)) add(date, color, 1);
    });
  }
  for (const holiday of holidays) marksOf(holiday.date).holidays.push(holiday);
  return days;
}

/** Up to `room` dots, one for each task. Every colour gets a dot before any gets a second. */
export function dotsOf({ colors }: DayMarks, room: number): TaskColor[] {
  const counts = Object.entries(colors) as [TaskColor, number][];
  return Array.from({ length: room }, (_, round) =>
    counts.filter(([, count]) => count > round).map(([color]) => color),
  )
    .flat()
    .slice(0, room);
}

/** All-day tasks first, then by time. A tick does not change the order. */
export const tasksOfDay = (
  date: LocalDate,
  timelines: Timeline<ShownSeries>[],
  now: Moment,
): Task[] =>
  timelines
    .flatMap((timeline) =>
      Array.from(occurrencesOf(timeline, { from: date, to: date }, now), (occurrence) =>
        taskOf(timeline.series, occurrence),
      ),
    )
    .sort(soonestFirst);
