// The times that a schedule has on each of its days, in minutes after midnight.
import { TIMES_PER_DAY } from '@/constants/limits';
import { HOUR_STEPS, nextFullHour, USUAL_TIMES } from '@/domain/repeats/times';
import { addDays, DAY_MINUTES, minuteOfDay, timeAtMinute } from '@/domain/time/localDate';
import type { LocalDate, LocalTime } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { Misfit } from './facts';
import type { DayPart, Facts } from './facts';
import { isIn, settleRange, settleTimes } from './settleTimes';

export interface DailyTimes {
  /** In order. Those after the midnight that ends the day are 1440 or more. */
  minutes: number[];
  /** The one that the words say it starts with. */
  first?: number;
}

const inOrder = (minutes: number[]): number[] => [...minutes].sort((a, b) => a - b);

const steps = (from: number, step: number, count: number): number[] =>
  Array.from({ length: count }, (_, index) => from + index * step);

function stepped(facts: Facts, step: number, given: number[], now: Moment): DailyTimes {
  const [anchor] = given;
  if (given.length > 1) return { minutes: inOrder(given) };
  const first = anchor ?? minuteOfDay(facts.isFromNow ? now.time : nextFullHour(now.time));
  if (step > 0 && step % DAY_MINUTES === 0) return { minutes: [first] };
  if (!HOUR_STEPS.includes(step / 60)) throw new Misfit('everyMinutes');
  return { minutes: steps(first % step, step, DAY_MINUTES / step), first };
}

function everyStep(facts: Facts, step: number, given: number[], now: Moment): DailyTimes {
  const times = stepped(facts, step, given, now);
  const isEven = times.minutes.every((each, index) => each === times.minutes[0]! + index * step);
  if (!isEven) throw new Misfit('everyMinutes', 'clocks');
  return times;
}

function inRange(facts: Facts, step: number, hint?: DayPart): DailyTimes {
  const [from, to] = settleRange(facts, hint);
  if (step < 1 || (to - from) / step >= TIMES_PER_DAY) throw new Misfit('everyMinutes');
  return { minutes: steps(from, step, Math.floor((to - from) / step) + 1) };
}

function listed(facts: Facts, given: number[], hint?: DayPart): DailyTimes {
  const { timesADay, startTime } = facts;
  const usual = USUAL_TIMES.find(({ length }) => length === timesADay) ?? [];
  const own = given.length > 0 ? given : usual.map(minuteOfDay);
  const starts = startTime ? settleTimes(startTime, hint) : [];
  if (own.length === 0 || !startTime) return { minutes: inOrder(own.length > 0 ? own : starts) };
  const minutes = inOrder(own);
  const dayPart = startTime.clocks ? undefined : startTime.dayParts![0];
  const first = minutes.find((each) => (dayPart ? isIn(dayPart, each) : each === starts[0]));
  if (first === undefined) throw new Misfit('startTime');
  return { minutes, first };
}

/** `hint` is a part of the day that the title names. */
export function dailyTimesOf(facts: Facts, now: Moment, hint?: DayPart): DailyTimes {
  const { everyMinutes: step, lastClock, startTime, timesADay } = facts;
  const given = lastClock ? settleRange(facts, hint).slice(0, 1) : settleTimes(facts, hint);
  let times: DailyTimes;
  if (step === undefined) times = listed(facts, given, hint);
  else if (lastClock && !startTime) times = inRange(facts, step, hint);
  else times = everyStep(facts, step, [...given, ...settleTimes(startTime ?? {}, hint)], now);
  if (timesADay !== undefined && timesADay !== (times.minutes.length || 1))
    throw new Misfit('timesADay');
  return times;
}

export function dueAtMinute(
  day: LocalDate,
  minute?: number,
): { dueDate: LocalDate; dueTime: LocalTime | null } {
  if (minute === undefined) return { dueDate: day, dueTime: null };
  return {
    dueDate: addDays(day, Math.floor(minute / DAY_MINUTES)),
    dueTime: timeAtMinute(minute % DAY_MINUTES),
  };
}
