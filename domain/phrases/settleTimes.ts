// From clocks and parts of the day to minutes after midnight. Those of the night can pass 24:00.
import { DAY_MINUTES } from '@/domain/time/localDate';
import { Misfit } from './facts';
import type { Clock, DayPart, TimesOfDay } from './facts';

const HALF_DAY = DAY_MINUTES / 2;
const FIRST_MORNING_HOUR = 7;

/** In hours: when each is taken to be, and from when to when a time can be in it. */
const DAY_PARTS: Record<DayPart, Record<'usual' | 'from' | 'to', number>> = {
  morning: { usual: 9, from: 0, to: 12 },
  noon: { usual: 12, from: 11, to: 14 },
  afternoon: { usual: 14, from: 12, to: 19 },
  evening: { usual: 19, from: 16, to: 25 },
  night: { usual: 21, from: 17, to: 29 },
};

export function isIn(dayPart: DayPart, minutes: number): boolean {
  const { from, to } = DAY_PARTS[dayPart];
  return minutes >= from * 60 && minutes < to * 60;
}

const written = ({ hour, minute }: Clock): number => hour * 60 + minute;

/** What it could be, through the day and the night after. */
function readingsOf(clock: Clock): number[] {
  const minutes = written(clock);
  if (clock.style) return [minutes, minutes + DAY_MINUTES];
  return [0, 1, 2].map((halves) => (minutes % HALF_DAY) + halves * HALF_DAY);
}

function within(dayPart: DayPart, clock: Clock): number {
  const minutes = readingsOf(clock).find((each) => isIn(dayPart, each));
  if (minutes === undefined) throw new Misfit('clocks', 'dayParts', 'startTime');
  return minutes;
}

/** A part of the day in the title is weaker than one in the schedule: "morning pages at 3". */
function byHabit(clock: Clock, hint: DayPart | undefined): number {
  const { hour } = clock;
  const isEarly = hint === 'morning' && hour >= 4;
  const isLate = hint && hint !== 'morning' && hour < 12 && isIn(hint, written(clock) + HALF_DAY);
  return written(clock) + (isLate || (hour < FIRST_MORNING_HOUR && !isEarly) ? HALF_DAY : 0);
}

/** In the order of the words. */
export function settleTimes({ clocks, dayParts = [] }: TimesOfDay, hint?: DayPart): number[] {
  const usual = dayParts.map((dayPart) => DAY_PARTS[dayPart].usual * 60);
  if (!clocks) return usual;
  if (clocks.every(({ dayPart }) => dayPart)) {
    const own = clocks.map((clock) => within(clock.dayPart!, clock));
    return [
      ...own,
      ...usual.filter((_, index) => !own.some((each) => isIn(dayParts[index]!, each))),
    ];
  }
  if (dayParts.length > 1) {
    if (clocks.length > 1 && clocks.length !== dayParts.length) throw new Misfit('clocks');
    return dayParts.map((dayPart, index) => within(dayPart, clocks[index] ?? clocks[0]!));
  }
  const is24Hour = clocks.some(({ style }) => style === '24-hour');
  let previous = -1;
  return clocks.map((clock) => {
    const dayPart = clock.dayPart ?? dayParts[0];
    if (dayPart) return (previous = within(dayPart, clock));
    if (clock.style || is24Hour) return (previous = written(clock));
    // A list runs through the day: "at 8, 2 and 8".
    const minutes = byHabit(clock, hint);
    return (previous = minutes <= previous && minutes < HALF_DAY ? minutes + HALF_DAY : minutes);
  });
}

/** The start and end of a range, whose one "pm" can serve both: "7-9pm". */
export function settleRange(times: TimesOfDay, hint?: DayPart): [number, number] {
  const [first, last] = [times.clocks![0]!, times.lastClock!];
  const isOpen = !first.style && !first.dayPart && !times.dayParts && last.style;
  const end = last.dayPart ? within(last.dayPart, last) : written(last) || DAY_MINUTES;
  const before = readingsOf(first).filter((each) => each < end);
  const start =
    (isOpen ? (last.style === '24-hour' ? written(first) : before.at(-1)) : undefined) ??
    settleTimes(times, hint)[0]!;
  return [start, readingsOf(last).find((each) => each > start) ?? end + DAY_MINUTES];
}
