import { IANAZone } from 'luxon';
import type { PhraseContext } from '@/domain/phrases/facts';
import { remembered } from '@/domain/remembered';
import type { RepeatRule } from '@/domain/repeats/rule';
import { forEach } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import type { DateOrder } from '@/domain/time/dateOrder';
import { isLocalDate, MINUTE_MS, twoDigits, yearOf } from '@/domain/time/localDate';
import type { LocalDate, LocalTime } from '@/domain/time/localDate';
import { momentAt } from '@/domain/time/moment';
import type { Moment } from '@/domain/time/moment';
import { quoted } from './contents';
import type { ImportContents } from './contents';
import { cellPhrases } from './csvPhrases';
import { readDate, readTime } from './dateCell';
import type { CellDate, WrittenTime } from './dateCell';

/** The longest wait for a 29 February. */
const YEARS_AHEAD = 8;
/** The date in "every week starting 3/4", which has a say in the file's order. */
const NUMERIC_IN_WORDS = /(?<= )\d\d?\/[\d/]+/;

interface DueCells {
  date: string;
  time: string;
  zone: string;
  /** Undefined when the row does not say. */
  isAllDay: boolean | undefined;
}

export interface Due {
  dueDate: LocalDate | null;
  dueTime: LocalTime | null;
  repeat?: RepeatRule | null;
  problem?: string;
}

/** Reads the dates of one file, all in one day and month order. */
export interface FileDates {
  openDateOrder: ImportContents['openDateOrder'];
  due(cells: DueCells): Due;
  /** A date in the past, such as when a task was done. With no time it is taken at noon. */
  past(cell: string): { date: LocalDate; time: LocalTime } | null;
}

/** With no year it is the nearest such date from `today`, in the direction of `step`. */
function toLocalDate(
  { year, month, day, isNumeric }: CellDate,
  order: DateOrder,
  today: LocalDate,
  step: 1 | -1 = 1,
): LocalDate | null {
  const parts = isNumeric && order === 'monthFirst' ? [day, month] : [month, day];
  const inYear = (each: number): string => `${each}-${parts.map(twoDigits).join('-')}`;
  if (year !== null) return isLocalDate(inYear(year)) ? inYear(year) : null;
  for (let years = 0; years <= YEARS_AHEAD; years++) {
    const date = inYear(yearOf(today) + years * step);
    if (isLocalDate(date) && (step > 0 ? date >= today : date <= today)) return date;
  }
  return null;
}

/** The order that the dates settle; or, if they allow both or need both, one that is in doubt. */
function* settleOrder(
  dates: [cell: string, date: CellDate][],
  today: LocalDate,
): Steps<{ order: DateOrder } | { example: string | undefined }> {
  const needed = new Set<DateOrder>();
  let example: string | undefined;
  let monthFirstExample: string | undefined;
  yield* forEach(dates, ([cell, date]) => {
    if (!date.isNumeric || date.day === date.month) return;
    const dayFirst = toLocalDate(date, 'dayFirst', today);
    const monthFirst = toLocalDate(date, 'monthFirst', today);
    if (dayFirst && monthFirst) example ??= cell;
    else if (dayFirst) needed.add('dayFirst');
    else if (monthFirst) {
      needed.add('monthFirst');
      monthFirstExample ??= cell;
    }
  });
  const [order] = needed;
  return order && needed.size === 1 ? { order } : { example: example ?? monthFirstExample };
}

function inZone(
  date: LocalDate,
  { time, offsetMin }: WrittenTime,
  zone: string,
): Pick<Moment, 'date' | 'time'> {
  if (offsetMin === null) return { date, time };
  const moment = momentAt(Date.parse(`${date}T${time}:00Z`) - offsetMin * MINUTE_MS, zone);
  return isLocalDate(moment.date) ? moment : { date, time };
}

function leftOut(...texts: string[]): string {
  const unread = texts.filter(Boolean).join(' ');
  return unread && `${quoted(unread)} after the date was left out`;
}

export function* readFileDates(
  cells: { due: string[]; other: string[] },
  context: PhraseContext,
): Steps<FileDates> {
  const { now, dateOrder: chosenOrder = 'dayFirst' } = context;
  const written = remembered(readDate);
  const writtenTime = remembered(readTime);
  const isZone = remembered((name: string) => name !== '' && IANAZone.isValidZone(name));

  function* datesIn(column: string[]): Steps<[string, CellDate][]> {
    const dates = new Map<string, CellDate>();
    yield* forEach(column, (cell) => {
      const date = written(cell) ?? written(NUMERIC_IN_WORDS.exec(cell)?.[0] ?? '');
      if (date) dates.set(cell, date);
    });
    return [...dates];
  }

  const dueDates = yield* datesIn(cells.due);
  const settled = yield* settleOrder(dueDates.concat(yield* datesIn(cells.other)), now.date);
  const order = 'order' in settled ? settled.order : chosenOrder;
  const example = 'example' in settled ? settled.example : undefined;
  // Spreadsheets and databases write a column of plain dates with a midnight after each.
  const areAllMidnight = dueDates.every(([, { clock }]) => !clock || clock.time === '00:00');

  const phrases = cellPhrases({ ...context, dateOrder: order });

  function dueOn(day: LocalDate, date: CellDate, { time, zone, isAllDay }: DueCells): Due {
    const ownTime = writtenTime(time);
    const clock = ownTime ?? date.clock;
    if (!clock) return { dueDate: day, dueTime: null };
    const inOwnZone = isZone(zone) ? inZone(day, clock, zone) : undefined;
    const isMidnight = inOwnZone ? inOwnZone.time === '00:00' : areAllMidnight;
    if (isAllDay ?? (!ownTime && isMidnight))
      return { dueDate: inOwnZone?.date ?? day, dueTime: null };
    const local = inZone(day, clock, now.zone);
    return { dueDate: local.date, dueTime: local.time };
  }

  function due(cells: DueCells): Due {
    const date = written(cells.date);
    const ownTime = writtenTime(cells.time);
    const day = date && toLocalDate(date, order, now.date);
    if (date && day) {
      const single = dueOn(day, date, cells);
      const repeating = date.rest ? phrases.repeating(single, date.rest) : null;
      const problem = leftOut(repeating ? '' : date.rest, ownTime ? ownTime.rest : cells.time);
      return { ...(repeating ?? single), problem };
    }
    const worded =
      cells.date &&
      !date &&
      (cells.isAllDay
        ? phrases.read(cells.date, '', null)
        : phrases.read(cells.date, cells.time, ownTime));
    if (worded) return { ...worded.schedule, problem: leftOut(worded.hasTime ? '' : cells.time) };
    const cause = cells.date
      ? `${quoted(cells.date)} is not a valid date`
      : cells.time && `the time ${quoted(cells.time)} has no date`;
    return { dueDate: null, dueTime: null, problem: cause && `${cause}, so the task is undated` };
  }

  return {
    openDateOrder: example === undefined ? undefined : { example, order },
    due,
    past(cell) {
      const date = written(cell);
      const day = date && toLocalDate(date, order, now.date, -1);
      if (!day) return null;
      return date.clock ? inZone(day, date.clock, now.zone) : { date: day, time: '12:00' };
    },
  };
}
