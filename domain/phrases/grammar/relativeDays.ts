// "tomorrow", "next friday", "this weekend", "in 20 minutes", "a week from today"
import { tableOf } from '@/domain/phrases/cursor';
import type { Cursor } from '@/domain/phrases/cursor';
import { dateNamed } from '@/domain/phrases/dateNamed';
import { firm, unclear } from '@/domain/phrases/facts';
import type { Days, PhraseContext, Reading } from '@/domain/phrases/facts';
import { opening } from '@/domain/phrases/opening';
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
import { epochMsAt, momentAt } from '@/domain/time/moment';
import {
  followsAmount,
  minutesIn,
  readCount,
  readLength,
  readOneUnit,
  seesOtherWord,
} from './amounts';
import { readCalendarDate } from './calendarDates';
import { TODAY, TOMORROW, WORKING_DAY, WORKING_DAYS } from './names';
import type { Length } from './names';
import { MOST_YEARS_AHEAD, periodOf, readRelativePeriod } from './periods';
import { readWeekday, WEEKEND } from './weekdays';

const DAYS_AHEAD = tableOf({
  [`${TODAY}|later today`]: 0,
  [TOMORROW]: 1,
  'day after tomorrow|the day after tomorrow|day after tmrw': 2,
});
const DIRECTION = tableOf({ 'from|after|on': 1, before: -1 });
const WEEKS_AFTER = tableOf({ week: 1, fortnight: 2 });
const SATURDAY = 6;
const LONGEST_COUNT = 9999;
const MOST_WORKING_DAYS = 99;

export const readNearDay = opening([DAYS_AHEAD], (cursor): Reading | undefined => {
  const ahead = cursor.pick(DAYS_AHEAD);
  return ahead === undefined
    ? undefined
    : firm({ days: { date: addDays(cursor.context.now.date, ahead) } });
});

export const readComingDay = opening(
  ['next|nxt|this|coming|the|over'],
  (cursor): Reading | undefined => {
    const { context } = cursor;
    const today = context.now.date;
    const isNext = cursor.take('next|nxt');
    const isNamed = isNext || cursor.take('this|this coming|coming');
    const isLed = /^(?:at|on|by)$/.test(cursor.peek(-1).text);
    if (!isNamed && !cursor.take(isLed ? 'the' : 'over the')) return undefined;
    const period = isNext ? periodOf('week', 1, context) : undefined;
    if (cursor.take('weekend|wknd')) {
      const isNow = !period && WEEKEND.includes(weekdayOf(today));
      const date = isNow ? today : firstOn([SATURDAY], period?.first ?? today);
      return { facts: { days: { date } }, standing: isNamed ? 'firm' : 'noun' };
    }
    const weekday = isNamed ? readWeekday(cursor) : undefined;
    return weekday === undefined
      ? undefined
      : firm({ days: { weekdays: [weekday], ...(period && { period }) } });
  },
);

/** "Next week" is a day. "This week" and "next year" only narrow one down. */
export const readComingPeriod = opening(
  ['next|nxt|the|week|this'],
  (cursor): Reading | undefined => {
    const isAhead = cursor.sees('next|nxt|the week after next|week after next');
    const days = (isAhead || cursor.sees('this') || undefined) && readRelativePeriod(cursor);
    return days && { facts: { days }, standing: isAhead && days.period ? 'noun' : 'bound' };
  },
);

function shifted(cursor: Cursor, length: Length, from: LocalDate | 'now'): Reading | undefined {
  const { now } = cursor.context;
  const { count, unit } = length;
  if (Math.abs(count) > (unit === 'year' ? MOST_YEARS_AHEAD : LONGEST_COUNT)) return undefined;
  if (unit !== 'hour' && unit !== 'minute')
    return firm({ days: { date: addUnits(from === 'now' ? now.date : from, count, unit) } });
  if (from !== 'now') return undefined;
  const { date, time, epochMs } = momentAt(now.epochMs + minutesIn(length)! * MINUTE_MS, now.zone);
  // A time that a clock change gives twice would ring the first time.
  if (epochMs - epochMsAt(`${date}T${time}`, now.zone) >= MINUTE_MS) return unclear('firm');
  const minute = minuteOfDay(time);
  const clock = { hour: Math.floor(minute / 60), minute: minute % 60, style: '24-hour' } as const;
  return { facts: { days: { date }, clocks: [clock] }, standing: 'firm' };
}

const nextNamed = (days: Days, { now }: PhraseContext): LocalDate | undefined =>
  dateNamed(days, days.weekdays ? addDays(now.date, 1) : now.date);

/** After a day: the "week" of "friday week" or "tomorrow fortnight". */
export function readWeekAfter(cursor: Cursor, days: Days): Reading | undefined {
  const weeks = cursor.pick(WEEKS_AFTER);
  const origin = weeks && nextNamed(days, cursor.context);
  return origin
    ? { facts: { days: { date: addUnits(origin, weeks, 'week') } }, standing: 'doubtful' }
    : undefined;
}

function readOrigin(cursor: Cursor): LocalDate | undefined {
  const weekday = cursor.attempt(readWeekday);
  const days =
    weekday === undefined
      ? cursor.longest([readNearDay, readComingDay, readCalendarDate])?.facts.days
      : { weekdays: [weekday] };
  return days && nextNamed(days, cursor.context);
}

/** "in 3 days", "after 20 minutes", "2 weeks from friday", "a week today" */
export const readDelay = opening(['in|after', readOneUnit], (cursor): Reading | undefined => {
  const isLed = cursor.take('in|after');
  // "In 3D", "15mg a week"
  const isOther = isLed ? cursor.sees('3 d|2 d') : cursor.sees('a') && followsAmount(cursor);
  const length = isOther ? undefined : readLength(cursor);
  // "Omega 3 day after tomorrow"
  if (!length || (!isLed && length.count > 1 && cursor.peek(-1).text === 'day')) return undefined;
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
  cursor.attempt(() => (cursor.take("time|' time") && !seesOtherWord(cursor)) || undefined);
  const reading = shifted(cursor, length, 'now');
  return reading && { ...reading, standing: 'noun' };
});

/** "in 3 working days" */
export const readWorkingDays = opening(['in'], (cursor): Reading | undefined => {
  const count = cursor.after('in', readCount);
  if (!count || count > MOST_WORKING_DAYS || !cursor.take(`${WORKING_DAY}|${WORKING_DAYS}`))
    return undefined;
  let { date } = cursor.context.now;
  for (let left = count; left > 0; left--) date = firstOn(WORKDAYS, addDays(date, 1));
  return firm({ days: { date } });
});
