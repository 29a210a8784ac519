// "tomorrow", "next friday", "this weekend", "in 20 minutes", "a week from today"
import { tableOf } from '@/domain/phrases/cursor';
import type { Cursor } from '@/domain/phrases/cursor';
import { dateNamed } from '@/domain/phrases/dateNamed';
import type { Days, Reading } from '@/domain/phrases/facts';
import { WORKDAYS } from '@/domain/repeats/monthDays';
import {
  addDays,
  addUnits,
  firstOn,
  MINUTE_MS,
  minuteOfDay,
  weekdayOf,
} from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { momentAt } from '@/domain/time/moment';
import { minutesIn, readCount, readLength } from './amounts';
import { readCalendarDate } from './calendarDates';
import { TODAY, TOMORROW, WORKING_DAY, WORKING_DAYS } from './names';
import type { Length } from './names';
import { periodOf, readRelativePeriod } from './periods';
import { readWeekday, WEEKEND } from './weekdays';

const DAYS_AHEAD = tableOf({
  [`${TODAY}|later today`]: 0,
  [TOMORROW]: 1,
  'day after tomorrow|the day after tomorrow|day after tmrw': 2,
});
const DIRECTION = tableOf({ 'from|after|on': 1, before: -1 });
const SATURDAY = 6;
const LONGEST_COUNT = 9999;
const MOST_WORKING_DAYS = 99;

const firm = (days: Days): Reading => ({ facts: { days }, standing: 'firm' });

export function readNearDay(cursor: Cursor): Reading | undefined {
  const ahead = cursor.pick(DAYS_AHEAD);
  return ahead === undefined ? undefined : firm({ date: addDays(cursor.context.now.date, ahead) });
}

export function readComingDay(cursor: Cursor): Reading | undefined {
  const { context } = cursor;
  const today = context.now.date;
  const isNext = cursor.take('next|nxt');
  const isNamed = isNext || cursor.take('this|this coming|coming');
  if (!isNamed && !cursor.take('at the|on the|over the|by the')) return undefined;
  const period = isNext ? periodOf('week', 1, context) : undefined;
  if (cursor.take('weekend|wknd')) {
    const isNow = !period && WEEKEND.includes(weekdayOf(today));
    const date = isNow ? today : firstOn([SATURDAY], period?.first ?? today);
    return { facts: { days: { date } }, standing: 'noun' };
  }
  const weekday = isNamed ? readWeekday(cursor) : undefined;
  return weekday === undefined
    ? undefined
    : firm({ weekdays: [weekday], ...(period && { period }) });
}

/** "Next week" is a day. "This week" and "next year" only narrow one down. */
export function readComingPeriod(cursor: Cursor): Reading | undefined {
  const isAhead = cursor.sees('next|nxt|the week after next|week after next');
  const days = (isAhead || cursor.sees('this') || undefined) && readRelativePeriod(cursor);
  return days && { facts: { days }, standing: isAhead && days.period ? 'noun' : 'bound' };
}

function shifted(cursor: Cursor, length: Length, from: LocalDate | 'now'): Reading | undefined {
  const { now } = cursor.context;
  const { count, unit } = length;
  if (Math.abs(count) > LONGEST_COUNT) return undefined;
  if (unit !== 'hour' && unit !== 'minute')
    return firm({ date: addUnits(from === 'now' ? now.date : from, count, unit) });
  if (from !== 'now') return undefined;
  const { date, time } = momentAt(now.epochMs + minutesIn(length)! * MINUTE_MS, now.zone);
  const minute = minuteOfDay(time);
  const clock = { hour: Math.floor(minute / 60), minute: minute % 60, style: '24-hour' } as const;
  return { facts: { days: { date }, clocks: [clock] }, standing: 'firm' };
}

function readOrigin(cursor: Cursor): LocalDate | undefined {
  const weekday = cursor.attempt(readWeekday);
  const days =
    weekday === undefined
      ? cursor.longest([readNearDay, readComingDay, readCalendarDate])?.facts.days
      : { weekdays: [weekday] };
  const today = cursor.context.now.date;
  return days && dateNamed(days, days.weekdays ? addDays(today, 1) : today);
}

/** "in 3 days", "after 20 minutes", "2 weeks from friday", "a week today" */
export function readDelay(cursor: Cursor): Reading | undefined {
  const isLed = cursor.take('in|after');
  const isFilm = cursor.sees('3 d|2 d');
  const length = isFilm ? undefined : readLength(cursor);
  if (!length) return undefined;
  if (cursor.take('from now')) return shifted(cursor, length, 'now');
  // Only weeks are counted "on" a day: "3 days on Friday" is no date.
  const isWeeks = length.unit === 'week';
  const fromDay = cursor.attempt(() => {
    const isIdiom = cursor.sees('on') || !DIRECTION.has(cursor.peek().text);
    const count = length.count * (cursor.pick(DIRECTION) ?? 1);
    const origin = isIdiom && (!isWeeks || isLed) ? undefined : readOrigin(cursor);
    return origin === undefined ? undefined : shifted(cursor, { ...length, count }, origin);
  });
  if (fromDay || !isLed) return fromDay;
  cursor.take("time|' time");
  const reading = shifted(cursor, length, 'now');
  return reading && { ...reading, standing: 'noun' };
}

/** "in 3 working days" */
export function readWorkingDays(cursor: Cursor): Reading | undefined {
  const count = cursor.after('in', readCount);
  if (!count || count > MOST_WORKING_DAYS || !cursor.take(`${WORKING_DAY}|${WORKING_DAYS}`))
    return undefined;
  let { date } = cursor.context.now;
  for (let left = count; left > 0; left--) date = firstOn(WORKDAYS, addDays(date, 1));
  return firm({ date });
}

/** "friday week", "tomorrow fortnight" */
export function readWeekAfter(cursor: Cursor): Reading | undefined {
  const origin = readOrigin(cursor);
  const weeks = origin && (cursor.take('week') ? 1 : cursor.take('fortnight') && 2);
  return weeks
    ? { facts: { days: { date: addUnits(origin, weeks, 'week') } }, standing: 'doubtful' }
    : undefined;
}
