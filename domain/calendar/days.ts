import type { Holiday } from '@/domain/holidays/holiday';
import { laterOccurrences } from '@/domain/tasks/schedule';
import type { Occurrence } from '@/domain/tasks/schedule';
import type { Task, TaskColor } from '@/domain/tasks/task';
import type { LocalDate } from '@/domain/time/localDate';
import type { DateRange } from './period';

/** How many tasks of one colour are due on a day. */
export interface ColorCount {
  date: LocalDate;
  color: TaskColor;
  count: number;
}

/** What a cell of the grid shows. */
export interface DayMarks {
  taskCount: number;
  colors: Partial<Record<TaskColor, number>>;
  holidays: Holiday[];
}

export interface DayTask {
  task: Task;
  /** A later occurrence of a repeat, which cannot be ticked yet. */
  isUpcoming: boolean;
}

function laterIn(series: Task, { from, to }: DateRange): Occurrence[] {
  const found: Occurrence[] = [];
  for (const occurrence of laterOccurrences(series, from)) {
    if (occurrence.dueDate > to) break;
    found.push(occurrence);
  }
  return found;
}

/** Days with nothing on them are left out. */
export function markDays(
  range: DateRange,
  due: ColorCount[],
  repeating: Task[],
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
  for (const { date, color, count } of due) add(date, color, count);
  for (const series of repeating) {
    for (const { dueDate } of laterIn(series, range)) add(dueDate, series.color, 1);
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

function byTime({ task: a }: DayTask, { task: b }: DayTask): number {
  if (a.dueTime === b.dueTime) return a.manualOrder - b.manualOrder;
  return (a.dueTime ?? '') < (b.dueTime ?? '') ? -1 : 1;
}

/** All-day tasks first, then by time. A tick does not change the order. */
export function tasksOfDay(date: LocalDate, due: Task[], repeating: Task[]): DayTask[] {
  const upcoming = repeating.flatMap((task) =>
    laterIn(task, { from: date, to: date }).map((occurrence) => ({
      task: { ...task, ...occurrence },
      isUpcoming: true,
    })),
  );
  return [...due.map((task) => ({ task, isUpcoming: false })), ...upcoming].sort(byTime);
}
